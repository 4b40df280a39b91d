import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Actions by `KeyboardEvent.key`, in lower case. Only the web build receives key presses. */
export function useRoundKeys(
  isListening: boolean,
  actions: Partial<Record<string, () => unknown>>,
): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const key = event.key.toLowerCase();
    const action = actions[key];
    const isShortcut = event.altKey || ((event.ctrlKey || event.metaKey) && key !== 'z');
    if (!action || isShortcut) return;
    // Taken before a focused button sees it, so that Space always flips. Enter presses buttons.
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) action();
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isListening) return;
    const listener = (event: KeyboardEvent): void => onKey(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, [isListening]);
}
