import type { Glyph } from '@/theme/glyphs';
import type { Accent } from '@/theme/palettes';

import { Copy } from './Copy';
import { GlyphChip } from './GlyphChip';
import { Panel } from './Panel';
import { View } from './primitives';

export interface Figure {
  label: string;
  value: string | number;
  glyph: Glyph;
  accent: Accent;
}

/** Tiles, two to a row. */
export function Figures({ figures }: { figures: readonly Figure[] }) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {figures.map(({ label, value, glyph, accent }) => (
        <Panel
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="min-w-[8rem] grow basis-[40%]"
        >
          <GlyphChip glyph={glyph} accent={accent} />
          <View>
            <Copy variant="hero">{value}</Copy>
            <Copy variant="secondary" tone="muted">
              {label}
            </Copy>
          </View>
        </Panel>
      ))}
    </View>
  );
}
