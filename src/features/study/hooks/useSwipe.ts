import { useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { swipeDirection } from '@/domain/round/swipe';
import { COLUMN_WIDTH } from '@/theme/sizes';

const SIDEWAYS_SLOP = 10;
const SCROLL_SLOP = 24;
// Reanimated makes these jump to their end when the system asks for reduced motion.
const FLY = { duration: 200, easing: Easing.out(Easing.quad) };
const SPRING = { damping: 26, stiffness: 320, mass: 1 };

export interface SwipeOptions {
  /** Finds the gesture in tests. */
  name: string;
  /** 1 or -1 once the card is answered, however that was done. */
  exit: number;
  /** A left swipe turns the card over where it is, so it must not fly off. */
  staysOnMiss: boolean;
  /** Resolves false when the answer was not stored. */
  onSwipe(known: boolean): Promise<boolean>;
}

export interface Swipe {
  pan: PanGesture;
  offset: SharedValue<number>;
  cardWidth: number;
}

/** Moves a card with the finger, on the UI thread. */
export function useSwipe({ name, exit, staysOnMiss, onSwipe }: SwipeOptions): Swipe {
  const { width } = useWindowDimensions();
  const cardWidth = Math.min(width, COLUMN_WIDTH);
  const away = width + cardWidth / 2;
  const offset = useSharedValue(exit * away);
  // A key or button can answer a card in the middle of a drag, which must not bring it back.
  const rest = useSharedValue(exit * away);
  // The side that the card left by. A correction, or going on to the right, must not change it.
  const side = useSharedValue(exit);

  useEffect(() => {
    const target = exit && (side.get() || exit);
    if (target || offset.get()) offset.set(withTiming(target * away, FLY));
    side.set(target);
    rest.set(target * away);
  }, [exit, away, offset, rest, side]);

  const pan = useMemo(() => {
    const commit = async (known: boolean): Promise<void> => {
      if (await onSwipe(known)) return;
      side.set(Math.sign(rest.get()));
      offset.set(withSpring(rest.get(), SPRING));
    };
    return Gesture.Pan()
      .withTestId(name)
      .activeOffsetX([-SIDEWAYS_SLOP, SIDEWAYS_SLOP])
      .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP])
      .onUpdate(({ translationX }) => {
        if (!rest.get()) offset.set(translationX);
      })
      .onEnd(({ translationX, translationY, velocityX }, wasReleased) => {
        if (rest.get()) return;
        const direction = wasReleased
          ? swipeDirection({ x: translationX, y: translationY, speedX: velocityX }, cardWidth)
          : 0;
        const flies = direction > 0 || (direction < 0 && !staysOnMiss);
        side.set(flies ? direction : 0);
        offset.set(flies ? withTiming(direction * away, FLY) : withSpring(0, SPRING));
        if (direction) scheduleOnRN(commit, direction > 0);
      });
  }, [name, staysOnMiss, onSwipe, offset, rest, side, cardWidth, away]);

  return { pan, offset, cardWidth };
}
