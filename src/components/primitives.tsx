import type { ComponentType, ReactNode } from 'react';
import {
  Pressable,
  Text,
  type TextProps,
  type TextStyle,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

// The props are narrowed to those that the web twin also honours, or can do without.
type Aria = 'label' | 'hidden' | 'live' | 'busy' | 'checked' | 'expanded' | 'selected';

interface SharedProps extends Pick<ViewProps, 'role' | `aria-${Aria}`> {
  className?: string;
  children?: ReactNode;
}

export interface BoxProps
  extends
    SharedProps,
    Pick<
      ViewProps,
      'testID' | 'accessible' | 'pointerEvents' | `aria-value${'min' | 'max' | 'now'}`
    > {
  style?: Pick<
    ViewStyle,
    'aspectRatio' | 'boxShadow' | 'paddingBottom' | 'paddingTop' | 'top' | 'width' | 'zIndex'
  >;
}

export interface WordsProps
  extends SharedProps, Pick<TextProps, 'accessibilityLanguage' | 'allowFontScaling'> {
  'aria-level'?: number;
  style?: Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'>;
}

export interface TappableProps extends SharedProps, Pick<ViewProps, 'accessibilityHint'> {
  style?: Pick<ViewStyle, 'boxShadow'>;
  disabled?: boolean;
  onPress(): void;
}

export const Box = View as ComponentType<BoxProps>;
export const Words = Text as ComponentType<WordsProps>;
export const Tappable = Pressable as ComponentType<TappableProps>;
