import { shadows } from '@/theme/sizes';

import { View, type ViewProps } from './primitives';

export function Panel({ className = '', ...box }: ViewProps) {
  return (
    <View
      className={`gap-3 rounded-2xl border border-border bg-surface p-4 ${className}`}
      style={shadows.panel}
      {...box}
    />
  );
}
