import { memoize } from '@/domain/memoize';

import type { Round, RoundAnswer } from './round';

/** One showing of a card. */
export interface Turn {
  /** The same before and after an answer or an undo, and shared with no other turn. */
  id: string;
  itemId: string;
  answer?: RoundAnswer;
}

/** The cards still to come, in order. */
function waitingIds({ itemIds, answers }: Round): string[] {
  const answered = new Set(answers.map(({ log }) => log.itemId));
  return itemIds.filter((itemId) => !answered.has(itemId));
}

/** The turns taken, then those to come. Being derived, an undo only has to drop an answer. */
export const turnsOf = memoize((round: Round): readonly Turn[] => {
  const showings = new Map<string, number>();
  const itemIds = [...round.answers.map(({ log }) => log.itemId), ...waitingIds(round)];
  return itemIds.map((itemId, position) => {
    const showing = (showings.get(itemId) ?? 0) + 1;
    showings.set(itemId, showing);
    return { id: `${round.serial}/${itemId}/${showing}`, itemId, answer: round.answers[position] };
  });
});

export const turnInHand = (round: Round): Turn | undefined => turnsOf(round)[round.answers.length];
