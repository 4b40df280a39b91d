import { shadows } from '@/theme/sizes';

import { View, type ViewProps } from './primitives';

/** A `flush` one leaves its padding to what it holds. */
export function Panel({ className = '', flush, ...box }: ViewProps & { flush?: boolean }) {
  return (
    <View
      className={`gap-3 rounded-2xl border border-border bg-surface ${flush ? '' : 'p-4'} ${className}`}
      style={shadows.panel}
      {...box}
    />
  );
}
