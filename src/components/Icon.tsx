// The family's own entry point: the package's index would ship all 19 fonts.
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

import { type Tone, TONE_CLASS } from '@/theme/classes';
import { type Glyph, glyphs } from '@/theme/glyphs';

import { Words } from './primitives';

/** True once icons may be drawn. A browser redraws them when the font arrives; a phone does not. */
export function useIconFont(): boolean {
  const [isLoaded, failure] = useFonts(Feather.font);
  return isLoaded || failure !== null || Platform.OS === 'web';
}

interface Props {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}

export function Icon({ glyph, tone = 'text', size = 20 }: Props) {
  return (
    <Words
      aria-hidden
      allowFontScaling={false}
      className={`web:select-none ${TONE_CLASS[tone]}`}
      style={{ fontFamily: Feather.getFontFamily(), fontSize: size, lineHeight: size }}
    >
      {String.fromCodePoint(Number(Feather.glyphMap[glyphs[glyph]]))}
    </Words>
  );
}
