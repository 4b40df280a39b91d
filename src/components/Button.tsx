import { ActivityIndicator } from 'react-native';

import { TINT_CLASS } from '@/theme/classes';
import type { Glyph } from '@/theme/glyphs';
import type { Accent } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

import { Copy } from './Copy';
import { Icon } from './Icon';
import { Pressable } from './primitives';

interface Props {
  label: string;
  onPress(): void;
  /** Read aloud in place of a label that needs its surroundings. */
  spokenLabel?: string;
  look?: 'solid' | 'tinted' | 'plain';
  accent?: Accent;
  glyph?: Glyph;
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  spokenLabel,
  look = 'solid',
  accent = 'primary',
  glyph,
  compact,
  disabled,
  busy,
  className = '',
}: Props) {
  const palette = usePalette();
  const fill = { solid: 'bg-primary', tinted: TINT_CLASS[accent], plain: '' }[look];
  const tone = look === 'solid' ? 'on-primary' : accent;
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={`flex-row flex-wrap content-center items-center justify-center gap-x-2 rounded-xl py-2 active:opacity-70 ${
        compact ? 'min-h-11 px-3' : 'min-h-14 px-1'
      } ${fill} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        glyph && <Icon glyph={glyph} tone={tone} size={18} />
      )}
      <Copy variant={compact ? 'label' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </Copy>
    </Pressable>
  );
}
