// The family's own entry point: the package's index would ship all 19 fonts.
import Feather from '@expo/vector-icons/Feather';

import type { Tone } from '@/theme/classes';
import { type Glyph, glyphs } from '@/theme/glyphs';
import { usePalette } from '@/theme/usePalette';

interface Props {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}

export function Icon({ glyph, tone = 'text', size = 20 }: Props) {
  const palette = usePalette();
  const color =
    tone === 'text' || tone === 'muted' || tone === 'on-primary'
      ? palette[tone]
      : palette[`${tone}-ink`];
  return <Feather aria-hidden name={glyphs[glyph]} size={size} color={color} />;
}
