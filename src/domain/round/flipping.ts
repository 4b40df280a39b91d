import { AGAIN } from '@/domain/scheduling/records';

import type { RoundAnswer } from './round';

const LEAST_SWIPES_TO_JUDGE = 5;

/** Most right swipes were flipped first. A first meeting is meant to be, so it does not count. */
export function flipsWhatIsKnown(answers: readonly RoundAnswer[]): boolean {
  const known = answers.filter(({ log, card }) => log.rating !== AGAIN && card.reps > 1);
  const flipped = known.filter(({ log }) => log.flipped);
  return known.length >= LEAST_SWIPES_TO_JUDGE && flipped.length > known.length / 2;
}
