import { memo, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View as NativeView } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Copy } from '@/components/Copy';
import { DrawnLater } from '@/components/DrawnLater';
import { View } from '@/components/primitives';
import { commitDistance } from '@/domain/round/swipe';
import { type Swipe, type SwipeOptions, useSwipe } from '@/features/study/hooks/useSwipe';
import { shadows } from '@/theme/sizes';

const TILT_DEGREES = 12;
const TURN_MS = 160;

const Stamp = memo(function Stamp({
  side,
  label,
  offset,
  cardWidth,
}: {
  side: 1 | -1;
  label: string;
  offset: SharedValue<number>;
  cardWidth: number;
}) {
  const fade = useAnimatedStyle(() => ({
    opacity: Math.min(
      1,
      Math.max(0, ((side * offset.get()) / commitDistance(cardWidth) - 0.3) / 0.7),
    ),
  }));
  const isKnown = side > 0;
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, fade]}>
      <View
        className={`flex-1 rounded-2xl border-2 p-4 ${isKnown ? 'items-start border-green' : 'items-end border-red'}`}
      >
        <View className={`rounded-xl px-4 py-2 ${isKnown ? 'bg-green-tint' : 'bg-red-tint'}`}>
          <Copy variant="hero" tone={isKnown ? 'green' : 'red'}>
            {label}
          </Copy>
        </View>
      </View>
    </Animated.View>
  );
});

function Side({ isUp, children }: { isUp: boolean; children: ReactNode }) {
  return (
    <View
      testID={isUp ? 'face' : undefined}
      aria-hidden={!isUp}
      pointerEvents={isUp ? 'auto' : 'none'}
      className={`absolute inset-0 ${isUp ? 'visible' : 'invisible'}`}
    >
      {children}
    </View>
  );
}

interface Face {
  showsBack: boolean;
  /** What each swipe says. Absent when a swipe answers nothing. */
  stamps?: { known: string; missed: string };
  front: ReactNode;
  back: ReactNode;
}

const MovingCard = memo(function MovingCard({
  pan,
  offset,
  cardWidth,
  showsBack,
  stamps,
  front,
  back,
}: Swipe & Face) {
  const tilt = useReducedMotion() ? 0 : TILT_DEGREES;

  // The new face is there at once and swings into place, so the turn never delays an answer.
  const turn = useSharedValue(0);
  const shownFace = useRef(showsBack);
  useEffect(() => {
    if (shownFace.current === showsBack) return;
    shownFace.current = showsBack;
    turn.set(showsBack ? -70 : 70);
    turn.set(withTiming(0, { duration: TURN_MS }));
  }, [showsBack, turn]);

  const movement = useAnimatedStyle(() => ({
    transform: [
      { perspective: 1200 },
      { translateX: offset.get() },
      { rotateZ: `${(offset.get() / cardWidth) * tilt}deg` },
      { rotateY: `${turn.get()}deg` },
    ],
  }));

  // The gesture is on a still view, so that a card standing on edge can be swiped anywhere.
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <NativeView collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, movement]}>
          <View
            className="flex-1 overflow-hidden rounded-2xl border border-border bg-surface"
            style={shadows.raised}
          >
            <Side isUp={!showsBack}>{front}</Side>
            <Side isUp={showsBack}>{back}</Side>
          </View>
          {stamps && (
            <DrawnLater>
              <Stamp side={1} label={stamps.known} offset={offset} cardWidth={cardWidth} />
              <Stamp side={-1} label={stamps.missed} offset={offset} cardWidth={cardWidth} />
            </DrawnLater>
          )}
        </Animated.View>
      </NativeView>
    </GestureDetector>
  );
});

/** A card that follows the finger, flies off and turns over. Flying off redraws nothing. */
export function SwipeCard({ name, exit, staysOnMiss, onSwipe, ...face }: SwipeOptions & Face) {
  return <MovingCard {...useSwipe({ name, exit, staysOnMiss, onSwipe })} {...face} />;
}
