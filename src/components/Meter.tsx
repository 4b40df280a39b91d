import { View } from './primitives';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
}

export function Meter({ label, share }: Props) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <View
        className={`h-2 rounded-full bg-primary ${share ? 'min-w-2' : ''}`}
        style={{ width: `${share * 100}%` }}
      />
    </View>
  );
}
