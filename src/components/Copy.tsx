import { Platform } from 'react-native';

import { type Tone, TONE_CLASS } from '@/theme/classes';

import { Text, type TextProps } from './primitives';

const VARIANT_CLASS = {
  page: 'text-3xl font-bold',
  hero: 'text-2xl font-bold',
  section: 'text-xl font-bold',
  large: 'text-xl',
  strong: 'text-base font-semibold',
  body: 'text-base',
  label: 'text-sm font-semibold',
  secondary: 'text-sm',
  caption: 'text-xs',
};

const JAPANESE_FONT = Platform.select({ ios: { fontFamily: 'Hiragino Sans' } });

interface Props extends TextProps {
  variant?: keyof typeof VARIANT_CLASS;
  tone?: Tone;
  /** Without a language, an English device draws 直 and 曜 in their Chinese shapes. */
  japanese?: boolean;
}

/** All text in the app. */
export function Copy({
  variant = 'body',
  tone = 'text',
  japanese,
  className = '',
  style,
  ...words
}: Props) {
  return (
    <Text
      accessibilityLanguage={japanese ? 'ja' : undefined}
      className={`${VARIANT_CLASS[variant]} ${TONE_CLASS[tone]} ${className}`}
      style={japanese && JAPANESE_FONT ? { ...JAPANESE_FONT, ...style } : style}
      {...words}
    />
  );
}
