import { View } from './primitives';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  /** A further share, drawn after the first in a second colour. */
  underWay?: number;
}

export function Meter({ label, share, underWay = 0 }: Props) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      className="h-2 flex-row overflow-hidden rounded-full bg-border"
    >
      <View
        className={`h-2 bg-primary ${underWay ? '' : 'rounded-full'} ${share ? 'min-w-2' : ''}`}
        style={{ width: `${share * 100}%` }}
      />
      {underWay > 0 && (
        <View
          className="h-2 min-w-2 rounded-r-full bg-teal"
          style={{ width: `${underWay * 100}%` }}
        />
      )}
    </View>
  );
}
