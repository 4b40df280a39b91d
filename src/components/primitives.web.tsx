// Bare elements, styled in public/index.html. react-native-web's own run a dozen hooks each, and
// turn class names into styles and back, which slows every screen as it opens.
import type { CSSProperties } from 'react';

import type { BoxProps, TappableProps, WordsProps } from './primitives';

export function Box({
  className = '',
  style,
  testID,
  accessible,
  pointerEvents,
  ...aria
}: BoxProps) {
  return (
    <div
      {...aria}
      inert={pointerEvents === 'none'}
      data-testid={testID}
      className={`box ${className}`}
      style={style as CSSProperties}
    />
  );
}

export function Words({
  className = '',
  style,
  accessibilityLanguage,
  allowFontScaling,
  ...aria
}: WordsProps) {
  return (
    <span
      aria-level={aria.role === 'heading' ? 1 : undefined}
      {...aria}
      lang={accessibilityLanguage}
      className={`words ${className}`}
      style={style && ({ ...style, lineHeight: `${style.lineHeight}px` } as CSSProperties)}
    />
  );
}

export function Tappable({
  className = '',
  style,
  onPress,
  accessibilityHint,
  ...aria
}: TappableProps) {
  return (
    <button
      {...aria}
      className={`box ${className}`}
      style={style as CSSProperties}
      onClick={(event) => {
        // As on a phone, only the innermost of nested targets takes a tap.
        event.stopPropagation();
        onPress();
      }}
    />
  );
}
