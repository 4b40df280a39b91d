import type { Glyph } from '@/theme/glyphs';
import type { Accent } from '@/theme/palettes';

import { Copy } from './Copy';
import { GlyphChip } from './GlyphChip';
import { View } from './primitives';

export interface Point {
  glyph: Glyph;
  accent: Accent;
  text: string;
}

export function PointList({ points, small }: { points: readonly Point[]; small?: boolean }) {
  return (
    <View className={small ? 'gap-2' : 'gap-4'}>
      {points.map(({ glyph, accent, text }) => (
        <View key={text} className="flex-row items-center gap-3">
          <GlyphChip glyph={glyph} accent={accent} />
          <Copy variant={small ? 'secondary' : 'body'} className="flex-1">
            {text}
          </Copy>
        </View>
      ))}
    </View>
  );
}
