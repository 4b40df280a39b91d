import { View, type ViewProps } from 'react-native';

import { shadows } from '@/theme/sizes';

export function Panel({ className = '', ...view }: ViewProps) {
  return (
    <View
      className={`gap-3 rounded-2xl border border-border bg-surface p-4 ${className}`}
      style={shadows.panel}
      {...view}
    />
  );
}
