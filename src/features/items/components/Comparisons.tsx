import { Copy } from '@/components/Copy';
import { View } from '@/components/primitives';
import type { Item } from '@/domain/content/items';
import { strings } from '@/strings';

/** The items that learners mix up with this one, and how to choose. */
export function Comparisons({ item }: { item: Item }) {
  if (item.kind === 'kana' || !item.compare?.length) return null;
  return (
    <View className="gap-2">
      <Copy variant="label" tone="muted">
        {strings.item.compare[item.kind]}
      </Copy>
      {item.compare.map(({ id, name, difference }) => (
        <View key={id}>
          <Copy japanese variant="large">
            {name}
          </Copy>
          <Copy variant="secondary">{difference}</Copy>
        </View>
      ))}
    </View>
  );
}
