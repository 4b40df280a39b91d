import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, Pressable } from 'react-native';

import { isSecondTap } from '@/components/doubleTap';

const TAP_SLOP = 10;

interface Props {
  className: string;
  onFlip(): void;
  children: ReactNode;
}

/** A part of a card's face, where a tap on anything but a control flips the card. */
export function FlipSurface({ className, onFlip, children }: Props) {
  const pressedAt = useRef(0);
  // With a mouse, a drag that springs back ends in a click too.
  const flipUnlessDragged = ({ nativeEvent, timeStamp }: GestureResponderEvent): void => {
    const wasDragged = Math.abs(nativeEvent.pageX - pressedAt.current) > TAP_SLOP;
    if (!wasDragged && !isSecondTap(nativeEvent, timeStamp)) onFlip();
  };
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPointerDown={({ nativeEvent }) => (pressedAt.current = nativeEvent.pageX)}
      onPressIn={({ nativeEvent }) => (pressedAt.current = nativeEvent.pageX)}
      onPress={flipUnlessDragged}
      className={`web:outline-none ${className}`}
    >
      {children}
    </Pressable>
  );
}
