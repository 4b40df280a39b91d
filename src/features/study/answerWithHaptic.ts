import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { RoundSession } from './services/roundSession';

/** For every way of answering: swipe, button, key or screen-reader action. */
export function answerWithHaptic(
  rounds: RoundSession,
  turnId: string,
  known: boolean,
): Promise<boolean> {
  // Not every device can vibrate.
  impactAsync(known ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Medium).catch(
    () => undefined,
  );
  return rounds.answer(turnId, known);
}
