import { isFirstMeeting, isMiss } from './result';
import type { RoundAnswer } from './round';

const LEAST_SWIPES_TO_JUDGE = 5;

/** Most right swipes were flipped first. A first meeting is meant to be, so it does not count. */
export function flipsWhatIsKnown(answers: readonly RoundAnswer[]): boolean {
  const known = answers.filter((answer) => !isMiss(answer) && !isFirstMeeting(answer));
  const flipped = known.filter(({ log }) => log.flipped);
  return known.length >= LEAST_SWIPES_TO_JUDGE && flipped.length > known.length / 2;
}
