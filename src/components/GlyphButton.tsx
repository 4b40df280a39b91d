import type { Glyph } from '@/theme/glyphs';

import { Icon } from './Icon';
import { Pressable } from './primitives';

interface Props {
  glyph: Glyph;
  label: string;
  onPress(): void;
  look?: 'plain' | 'tinted' | 'solid';
  disabled?: boolean;
  repeats?: boolean;
}

const LOOKS = {
  plain: { fill: '', tone: 'text' },
  tinted: { fill: 'bg-primary-tint', tone: 'primary' },
  solid: { fill: 'bg-primary', tone: 'on-primary' },
} as const;

export function GlyphButton({ glyph, label, onPress, look = 'plain', disabled, repeats }: Props) {
  const { fill, tone } = LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${fill} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon glyph={glyph} tone={tone} size={22} />
    </Pressable>
  );
}
