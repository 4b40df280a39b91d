import type { Rating } from '@/domain/scheduling/records';
import { DAY } from '@/domain/time';

import type { Learner } from '../../server/tests/support/signInFlow';
import { aLog } from './fixtures';
import { NOON } from './server';

export type PastAnswer = [item: { id: string }, rating: Rating, daysAgo: number];

/** Answers that the learner gave on another device. */
export async function answeredBefore({ api }: Learner, past: PastAnswer[]): Promise<void> {
  await api.uploadReviews(
    past.map(([{ id }, rating, days]) =>
      aLog({ itemId: id, rating, reviewedAt: NOON - days * DAY }),
    ),
  );
}
