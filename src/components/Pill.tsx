import { TINT_CLASS } from '@/theme/classes';
import type { Accent } from '@/theme/palettes';

import { Copy } from './Copy';
import { View } from './primitives';

export function Pill({ label, accent = 'primary' }: { label: string; accent?: Accent }) {
  return (
    <View className={`shrink rounded-full px-3 py-1 ${TINT_CLASS[accent]}`}>
      <Copy variant="label" tone={accent}>
        {label}
      </Copy>
    </View>
  );
}
