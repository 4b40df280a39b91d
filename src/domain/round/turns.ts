import { memoize } from '@/domain/memoize';
import type { CardState } from '@/domain/scheduling/records';

import type { Round, RoundAnswer } from './round';
import { waitingInSecondTry } from './secondTry';

/** One showing of a card. */
export interface Turn {
  /** The same before and after an answer or an undo, and shared with no other turn. */
  id: string;
  itemId: string;
  /** As it stood when it was dealt. */
  card: CardState;
  answer?: RoundAnswer;
}

/** The cards still to come, in order. */
function waitingIds(round: Round): string[] {
  if (round.isSecondTry) return waitingInSecondTry(round);
  const answered = new Set(round.answers.map(({ log }) => log.itemId));
  return round.itemIds.filter((itemId) => !answered.has(itemId));
}

/** The turns taken, then those to come. Being derived, an undo only has to drop an answer. */
export const turnsOf = memoize((round: Round): readonly Turn[] => {
  const showings = new Map<string, number>();
  const itemIds = [...round.answers.map(({ log }) => log.itemId), ...waitingIds(round)];
  return itemIds.map((itemId, position) => {
    const showing = (showings.get(itemId) ?? 0) + 1;
    showings.set(itemId, showing);
    return {
      id: `${round.serial}/${itemId}/${showing}`,
      itemId,
      card: round.cards.get(itemId) as CardState,
      answer: round.answers[position],
    };
  });
});

/** A held miss is answered, but still in hand. */
export const positionOf = ({ answers, holdsMiss }: Round): number =>
  answers.length - Number(holdsMiss);

export const turnInHand = (round: Round): Turn | undefined => turnsOf(round)[positionOf(round)];

/** What the learner is being asked. A new card is a `meeting`, and once flipped a `lesson`. */
export type Moment = 'meeting' | 'lesson' | 'recall' | 'check' | 'held';

export const isNewIn = ({ checkOf, isSecondTry }: Round, { card }: Turn): boolean =>
  card.state === 'new' && !checkOf && !isSecondTry;

export function momentOf(round: Round, turn: Turn): Moment {
  if (round.holdsMiss && turn === turnInHand(round)) return 'held';
  if (round.checkOf) return 'check';
  if (!isNewIn(round, turn)) return 'recall';
  return round.attempts[turn.id]?.flipped ? 'lesson' : 'meeting';
}
