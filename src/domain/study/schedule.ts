import { groupBy, itemIdOf, withValues } from '@/domain/collections';
import { memoize } from '@/domain/memoize';
import type { CardState, ReviewLog } from '@/domain/scheduling/records';
import { inReplayOrder, stepThrough, unseenCard } from '@/domain/scheduling/replay';
import { tallyAnswers } from '@/domain/scheduling/studyDays';

import type { LearnerData } from './learnerData';

export type Schedule = Pick<LearnerData, 'cards' | 'days'>;

/** A log at or before the stored card's last answer is left to the server, which has the history. */
function stepsFrom(
  data: LearnerData,
  itemId: string,
  logs: readonly ReviewLog[],
): [CardState, ReviewLog[]] {
  const stored = data.cards.get(itemId) ?? unseenCard(itemId);
  return [stored, inReplayOrder(logs).filter(({ reviewedAt }) => reviewedAt > stored.lastReview)];
}

/** One card as it stands now, at a cost that does not grow with the history. */
export function cardOf(data: LearnerData, itemId: string): CardState {
  const logs = data.unsynced.filter((log) => log.itemId === itemId);
  return stepThrough(...stepsFrom(data, itemId, logs), data.profile.tuning.weights);
}

/**
 * The server's cards and days with this device's unsynced answers stepped on top. Being derived,
 * it survives a crash, an undo and a sync's reply without anything to repair.
 */
export const scheduleOf = memoize((data: LearnerData): Schedule => {
  const days = new Map(data.days);
  const stepped = [...groupBy(data.unsynced, itemIdOf)].map(([itemId, logs]) => {
    const [stored, answers] = stepsFrom(data, itemId, logs);
    tallyAnswers(days, stored, answers);
    return stepThrough(stored, answers, data.profile.tuning.weights);
  });
  return {
    cards: withValues(
      data.cards,
      stepped.filter(({ reps }) => reps),
      itemIdOf,
    ),
    days,
  };
});
