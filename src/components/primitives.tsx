import type { ComponentType, ReactNode } from 'react';
import {
  Pressable as NativePressable,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
  View as NativeView,
  type ViewProps as NativeViewProps,
  type ViewStyle,
} from 'react-native';

import { isSecondTap } from './doubleTap';

// The props are narrowed to those that the web twin also honours, or can do without.
type Aria = 'label' | 'hidden' | 'live' | 'busy' | 'checked' | 'expanded' | 'selected';

interface SharedProps extends Pick<NativeViewProps, 'role' | `aria-${Aria}`> {
  className?: string;
  children?: ReactNode;
}

export interface ViewProps
  extends
    SharedProps,
    Pick<
      NativeViewProps,
      | 'testID'
      | 'accessible'
      | 'pointerEvents'
      | `aria-value${'min' | 'max' | 'now'}`
      | 'accessibilityLanguage'
      | 'accessibilityActions'
      | 'onAccessibilityAction'
    > {
  style?: Pick<
    ViewStyle,
    | 'aspectRatio'
    | 'boxShadow'
    | 'height'
    | 'paddingBottom'
    | 'paddingTop'
    | 'top'
    | 'width'
    | 'zIndex'
  >;
}

export interface TextProps
  extends SharedProps, Pick<NativeTextProps, 'accessibilityLanguage' | 'allowFontScaling'> {
  'aria-level'?: number;
  style?: Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight' | 'marginBottom'>;
}

export interface PressableProps
  extends SharedProps, Pick<NativeViewProps, 'accessibilityHint' | 'tabIndex'> {
  style?: Pick<ViewStyle, 'boxShadow'>;
  disabled?: boolean;
  /** Every tap counts, however quick, as on a stepper. Otherwise a double tap acts once. */
  repeats?: boolean;
  onPress(): void;
}

export const View = NativeView as ComponentType<ViewProps>;
export const Text = NativeText as ComponentType<TextProps>;

export function Pressable({ repeats, onPress, ...pressable }: PressableProps) {
  return (
    <NativePressable
      {...pressable}
      onPress={({ nativeEvent, timeStamp }) => {
        if (repeats || !isSecondTap(nativeEvent, timeStamp)) onPress();
      }}
    />
  );
}
