import { TINT_CLASS } from '@/theme/classes';
import type { Glyph } from '@/theme/glyphs';
import type { Accent } from '@/theme/palettes';

import { Icon } from './Icon';
import { View } from './primitives';

export function GlyphChip({ glyph, accent = 'primary' }: { glyph: Glyph; accent?: Accent }) {
  return (
    <View className={`h-9 w-9 items-center justify-center rounded-full ${TINT_CLASS[accent]}`}>
      <Icon glyph={glyph} tone={accent} size={18} />
    </View>
  );
}
