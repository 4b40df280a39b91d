import { useIsFocused } from 'expo-router';
import { useDeferredValue, useState } from 'react';

/** False while the screen is only drawn ahead, and true from just after it first shows. */
export function useHasBeenInFront(): boolean {
  const [hasBeen, setHasBeen] = useState(false);
  if (useIsFocused() && !hasBeen) setHasBeen(true);
  return useDeferredValue(hasBeen, false);
}
