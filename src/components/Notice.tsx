import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { strings } from '@/strings';
import type { Glyph } from '@/theme/glyphs';
import { usePalette } from '@/theme/usePalette';

import { Copy } from './Copy';
import { GlyphChip } from './GlyphChip';
import { Panel } from './Panel';
import { View } from './primitives';

interface Props {
  glyph: Glyph;
  title: string;
  detail?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** An empty or failed state. */
export function Notice({ glyph, title, detail, children }: Props) {
  return (
    <Panel>
      <View className="items-center gap-2 py-2">
        <GlyphChip glyph={glyph} />
        <Copy variant="strong" className="text-center">
          {title}
        </Copy>
        {Boolean(detail) && (
          <Copy variant="secondary" tone="muted" className="text-center">
            {detail}
          </Copy>
        )}
      </View>
      {children}
    </Panel>
  );
}

export function Waiting({ label = strings.common.loading }: { label?: string }) {
  const { primary } = usePalette();
  return (
    <View role="status" className="items-center gap-3 p-8">
      <ActivityIndicator aria-hidden color={primary} />
      <Copy variant="secondary" tone="muted" className="text-center">
        {label}
      </Copy>
    </View>
  );
}

export function Problem({ message }: { message: string }) {
  return (
    <View role="alert" className="rounded-xl bg-red-tint p-3">
      <Copy variant="label" tone="red">
        {message}
      </Copy>
    </View>
  );
}
