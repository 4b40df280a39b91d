import { dailyRank } from '@/domain/study/dailyRank';

import { isMiss, needsSecondTry } from './result';
import type { Round, RoundAnswer } from './round';

const CARDS_BETWEEN_REPEATS = 3;

/** Shuffled, so that no card is known by its neighbour, and with the one just seen last. */
export function pickSecondTry(answers: readonly RoundAnswer[]): string[] {
  const placeOf = (answer: RoundAnswer): number =>
    answer === answers.at(-1) ? 1 : dailyRank(answer.log.itemId, answer.log.reviewedAt);
  return answers
    .filter(needsSecondTry)
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map(({ log }) => log.itemId);
}

/** The cards of a second try that have yet to be known once, in the order that they will come. */
export function stillToKnow({ itemIds, answers }: Round): string[] {
  const queue = [...itemIds];
  for (const answer of answers) {
    const { itemId } = answer.log;
    if (itemId !== queue[0]) continue;
    queue.shift();
    if (isMiss(answer)) queue.splice(CARDS_BETWEEN_REPEATS, 0, itemId);
  }
  return queue;
}

/** When the only card left has just been missed, the one seen longest ago comes between. */
export function waitingInSecondTry(round: Round): string[] {
  const queue = stillToKnow(round);
  const shown = round.answers.map(({ log }) => log.itemId);
  if (!queue.length || queue[0] !== shown.at(-1)) return queue;
  const others = (round.itemIds.length > 1 ? round.itemIds : [...round.cards.keys()])
    .filter((itemId) => itemId !== queue[0])
    .sort((a, b) => shown.lastIndexOf(a) - shown.lastIndexOf(b));
  return [...others.slice(0, 1), ...queue];
}
