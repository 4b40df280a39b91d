import { TINT_CLASS } from '@/theme/classes';
import type { Accent } from '@/theme/palettes';

import { Copy } from './Copy';
import { View } from './primitives';

interface Props {
  label: string;
  accent?: Accent;
  small?: boolean;
}

export function Pill({ label, accent = 'primary', small }: Props) {
  return (
    <View className={`shrink rounded-full py-1 ${small ? 'px-2' : 'px-3'} ${TINT_CLASS[accent]}`}>
      <Copy variant={small ? 'caption' : 'label'} tone={accent} className="font-semibold">
        {label}
      </Copy>
    </View>
  );
}
