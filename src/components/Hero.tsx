import type { Glyph } from '@/theme/glyphs';
import { shadows } from '@/theme/sizes';

import { Copy } from './Copy';
import { Icon } from './Icon';
import { View, Pressable } from './primitives';

export interface HeroProps {
  glyph: Glyph;
  title: string;
  detail: string;
  onPress?(): void;
}

const LAYOUT = 'flex-row items-center gap-4 rounded-2xl bg-primary p-5';

/** The one solid block of a screen. */
export function Hero({ glyph, title, detail, onPress }: HeroProps) {
  const content = (
    <>
      <View className="h-14 w-14 items-center justify-center rounded-2xl bg-surface">
        <Icon glyph={glyph} tone="primary" size={28} />
      </View>
      <View className="flex-1 gap-1">
        <Copy variant="hero" tone="on-primary">
          {title}
        </Copy>
        <Copy variant="label" tone="on-primary">
          {detail}
        </Copy>
      </View>
    </>
  );
  if (!onPress)
    return (
      <View className={LAYOUT} style={shadows.raised}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${LAYOUT} active:opacity-80`}
      style={shadows.raised}
    >
      {content}
      <Icon glyph="onward" tone="on-primary" size={26} />
    </Pressable>
  );
}
