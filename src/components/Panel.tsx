import { shadows } from '@/theme/sizes';

import { Box, type BoxProps } from './primitives';

export function Panel({ className = '', ...box }: BoxProps) {
  return (
    <Box
      className={`gap-3 rounded-2xl border border-border bg-surface p-4 ${className}`}
      style={shadows.panel}
      {...box}
    />
  );
}
