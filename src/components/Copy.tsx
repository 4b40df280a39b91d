import { Platform, Text, type TextProps } from 'react-native';

import { type Tone, TONE_CLASS } from '@/theme/classes';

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

// Without a language, an English device draws 直 and 曜 in their Chinese shapes.
const JAPANESE = Platform.select<object>({
  web: { lang: 'ja' },
  default: { accessibilityLanguage: 'ja' },
});
const JAPANESE_FONT = Platform.select({ ios: { fontFamily: 'Hiragino Sans' } });

export interface CopyProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASS;
  tone?: Tone;
  japanese?: boolean;
}

/** All text in the app. */
export function Copy({
  variant = 'body',
  tone = 'text',
  japanese,
  className = '',
  style,
  ...text
}: CopyProps) {
  return (
    <Text
      {...(japanese && JAPANESE)}
      className={`web:min-w-0 web:max-w-full ${VARIANT_CLASS[variant]} ${TONE_CLASS[tone]} ${className}`}
      style={[japanese && JAPANESE_FONT, style]}
      {...text}
    />
  );
}
