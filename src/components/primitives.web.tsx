// Bare elements, styled in public/index.html. react-native-web's own run a dozen hooks each, and
// turn class names into styles and back, which slows every screen as it opens.
import type { CSSProperties } from 'react';

import { isSecondTap } from './doubleTap';
import type { ViewProps, PressableProps, TextProps } from './primitives';

export function View({
  className = '',
  style,
  testID,
  accessible,
  accessibilityLanguage,
  accessibilityActions,
  onAccessibilityAction,
  pointerEvents,
  ...aria
}: ViewProps) {
  return (
    <div
      {...aria}
      inert={pointerEvents === 'none'}
      data-testid={testID}
      className={`view ${className}`}
      style={style as CSSProperties}
    />
  );
}

export function Text({
  className = '',
  style,
  accessibilityLanguage,
  allowFontScaling,
  ...aria
}: TextProps) {
  return (
    <span
      aria-level={aria.role === 'heading' ? 1 : undefined}
      {...aria}
      lang={accessibilityLanguage}
      className={`text ${className}`}
      style={style && ({ ...style, lineHeight: `${style.lineHeight}px` } as CSSProperties)}
    />
  );
}

export function Pressable({
  className = '',
  style,
  repeats,
  onPress,
  accessibilityHint,
  ...aria
}: PressableProps) {
  return (
    <button
      {...aria}
      className={`view ${className}`}
      style={style as CSSProperties}
      onClick={(event) => {
        // As on a phone, only the innermost of nested targets takes a tap.
        event.stopPropagation();
        if (repeats || !isSecondTap(event, event.timeStamp)) onPress();
      }}
    />
  );
}
