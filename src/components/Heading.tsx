import type { ReactNode } from 'react';

import { strings } from '@/strings';

import { Copy } from './Copy';
import { GlyphButton } from './GlyphButton';
import { View } from './primitives';

interface Props {
  title: string;
  onBack?(): void;
  /** Actions, at the end of the row. */
  children?: ReactNode;
}

export function Heading({ title, onBack, children }: Props) {
  return (
    <View className="min-h-11 flex-row flex-wrap items-center gap-x-2">
      {onBack && <GlyphButton glyph="back" label={strings.common.back} onPress={onBack} />}
      <Copy variant={onBack ? 'section' : 'page'} role="heading" className="grow">
        {title}
      </Copy>
      {children}
    </View>
  );
}
