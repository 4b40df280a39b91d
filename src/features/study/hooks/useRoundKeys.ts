import { useEffect } from 'react';
import { Platform } from 'react-native';

import { isSecondKeyPress } from '@/components/doubleTap';

/** Actions by `KeyboardEvent.key`, in lower case. Only the web build receives key presses. */
export function useRoundKeys(
  isListening: boolean,
  actions: Partial<Record<string, () => unknown>>,
): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !isListening) return;
    const onKey = (event: KeyboardEvent): void => {
      const key = event.key.toLowerCase();
      const action = actions[key];
      const isShortcut = event.altKey || ((event.ctrlKey || event.metaKey) && key !== 'z');
      if (!action || isShortcut) return;
      // Taken before a focused button sees it, so that Space always flips. Enter presses buttons.
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat && !isSecondKeyPress(key, event.timeStamp)) action();
    };
    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  }, [isListening, actions]);
}
