import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, Pressable, ScrollView } from 'react-native';

import { isSecondTap } from '@/components/doubleTap';

const TAP_SLOP = 10;

/** A face of a card: it scrolls when long, and a tap anywhere on it flips the card. */
export function FlipSurface({ onFlip, children }: { onFlip(): void; children: ReactNode }) {
  const pressedAt = useRef(0);
  // With a mouse, a drag that springs back ends in a click too.
  const flipUnlessDragged = ({ nativeEvent, timeStamp }: GestureResponderEvent): void => {
    const wasDragged = Math.abs(nativeEvent.pageX - pressedAt.current) > TAP_SLOP;
    if (!wasDragged && !isSecondTap(nativeEvent, timeStamp)) onFlip();
  };
  return (
    <ScrollView nestedScrollEnabled className="web:touch-pan-y" contentContainerClassName="grow">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPointerDown={({ nativeEvent }) => (pressedAt.current = nativeEvent.pageX)}
        onPressIn={({ nativeEvent }) => (pressedAt.current = nativeEvent.pageX)}
        onPress={flipUnlessDragged}
        className="grow justify-center p-4 web:outline-none"
      >
        {children}
      </Pressable>
    </ScrollView>
  );
}
