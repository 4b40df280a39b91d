import { groupBy, itemIdOf } from '@/domain/collections';
import type { ReviewLog } from '@/domain/scheduling/records';
import { inReplayOrder } from '@/domain/scheduling/replay';
import type { LearnerData } from '@/domain/study/learnerData';
import { scheduleOf } from '@/domain/study/schedule';
import { poolOf } from '@/domain/study/selection';

import { habitsOf } from './habits';
import { makePlan, type Plan } from './plan';
import type { Work } from './work';

const ANSWERS_SAMPLED = 6000;

/** How much of the stored history a plan needs, so that its cost does not grow with the years. */
export function historyShareOf({ days }: Pick<LearnerData, 'days'>): number {
  const answers = [...days.values()].reduce((count, { reviews }) => count + reviews, 0);
  return answers && Math.min(1, ANSWERS_SAMPLED / answers);
}

/** The plan of an account, given that share of its synced history. */
export function* planOf(
  data: LearnerData,
  sample: Iterable<readonly ReviewLog[]>,
  now: number,
): Work<Plan> {
  const { cards, days } = scheduleOf(data);
  const {
    settings,
    tuning: { weights },
  } = data.profile;
  const byItem = groupBy(data.unsynced, itemIdOf);
  for (const synced of sample) {
    const itemId = synced[0]?.itemId;
    if (itemId) byItem.set(itemId, [...synced, ...(byItem.get(itemId) ?? [])]);
    yield;
  }
  const histories: ReviewLog[][] = [];
  for (const itemId of [...byItem.keys()].sort()) {
    const history = inReplayOrder(byItem.get(itemId)!);
    // A partial history is never replayed.
    if (history.length === cards.get(itemId)?.reps) histories.push(history);
    yield;
  }
  const habits = yield* habitsOf(histories, weights);
  const { examDate } = settings;
  return yield* makePlan({ pool: poolOf(data), days, weights, habits, examDate, now });
}
