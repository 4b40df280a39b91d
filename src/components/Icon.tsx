// The family's own entry point: the package's index would ship all 19 fonts.
import Feather from '@expo/vector-icons/Feather';

import { type Tone, TONE_COLOR } from '@/theme/classes';
import { type Glyph, glyphs } from '@/theme/glyphs';
import { usePalette } from '@/theme/usePalette';

import { View } from './primitives';

interface Props {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}

/** Keeps its room while the font loads, so that nothing moves when it arrives. */
export function Icon({ glyph, tone = 'text', size = 20 }: Props) {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={glyphs[glyph]} size={size} color={palette[TONE_COLOR[tone]]} />
    </View>
  );
}
