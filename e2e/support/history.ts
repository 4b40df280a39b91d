import type { Rating } from '@/domain/scheduling/records';
import { ROUND_SIZE } from '@/domain/study/selection';
import { DAY } from '@/domain/time';

import type { Learner } from '../../server/tests/support/signInFlow';
import type { Device } from './device';
import { aLog, expect } from './fixtures';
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

export async function startWithDue(app: Device, due: number): Promise<void> {
  await expect(app.start).toContainText(`${due} due · 10 new`);
  await app.startRound(Math.min(due + 10, ROUND_SIZE));
}
