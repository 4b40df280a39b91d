import { act } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { wait } from './phone';

/** Drags an item's card and lets go. `events` over 1 repeats the gesture before anything is drawn. */
export async function swipe(itemId: string, translationX: number, events = 1): Promise<void> {
  const drag = { translationX, translationY: 0, velocityX: 0 };
  act(() => {
    for (let event = 0; event < events; event++) {
      fireGestureHandler(getByGestureTestId(itemId), [
        { state: State.BEGAN },
        { state: State.ACTIVE, ...drag },
        { state: State.END, ...drag },
      ]);
    }
  });
  await wait();
}
