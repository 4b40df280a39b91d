import { Copy } from './Copy';
import { View } from './primitives';

const DOT_CLASS = { primary: 'bg-primary', teal: 'bg-teal', border: 'bg-border' };

/** Names the colours of a chart or a bar. */
export function Legend({
  entries,
}: {
  entries: { label: string; color: keyof typeof DOT_CLASS }[];
}) {
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {entries.map(({ label, color }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <View className={`h-2 w-2 rounded-full ${DOT_CLASS[color]}`} />
          <Copy variant="secondary" tone="muted">
            {label}
          </Copy>
        </View>
      ))}
    </View>
  );
}
