import { DAY, HOUR, MINUTE } from '@/domain/time';

import {
  memoryAfter,
  type MemoryModel,
  memoryModel,
  TARGET_RETENTION,
  type Weights,
} from './memoryModel';
import { AGAIN, type CardState, GOOD, type Rating, type ReviewLog } from './records';

export const RELEARN_DELAY = 10 * MINUTE;
export const MAX_INTERVAL_DAYS = 365;
export const DUE_HOUR = 4;

/** The part of a log that the schedule depends on. */
export type Answer = Pick<ReviewLog, 'id' | 'itemId' | 'rating' | 'reviewedAt' | 'utcOffsetMin'>;

export function unseenCard(itemId: string): CardState {
  return {
    itemId,
    stability: 0,
    difficulty: 0,
    reps: 0,
    lapses: 0,
    state: 'new',
    firstReview: 0,
    lastReview: 0,
    due: 0,
    updatedAt: 0,
  };
}

/** Days since 1970 on the calendar of the place where the answer was given. */
export function localDayNumber({
  reviewedAt,
  utcOffsetMin,
}: Pick<Answer, 'reviewedAt' | 'utcOffsetMin'>): number {
  return Math.floor((reviewedAt + utcOffsetMin * MINUTE) / DAY);
}

/** The weights play no part here: they shape stability, and the curve is fixed. */
export function intervalDays(stability: number): number {
  return Math.min(memoryModel().next_interval(stability, TARGET_RETENTION), MAX_INTERVAL_DAYS);
}

function dueAfter(card: CardState, answer: Answer, stability: number): number {
  if (answer.rating === AGAIN) return answer.reviewedAt + RELEARN_DELAY;
  const days = card.state === 'new' && answer.rating === GOOD ? 1 : intervalDays(stability);
  return (localDayNumber(answer) + days) * DAY + DUE_HOUR * HOUR - answer.utcOffsetMin * MINUTE;
}

export function phaseAfter(phase: CardState['state'], rating: Rating): CardState['state'] {
  if (rating === AGAIN) return 'relearning';
  return phase === 'new' ? 'learning' : 'review';
}

/** The card after one more answer, which must not be older than its last. */
export function stepCard(
  card: CardState,
  answer: Answer,
  model: MemoryModel = memoryModel(),
): CardState {
  const { rating, reviewedAt } = answer;
  const { stability, difficulty } = memoryAfter(model, card, rating, reviewedAt);
  return {
    itemId: card.itemId,
    stability,
    difficulty,
    reps: card.reps + 1,
    lapses: card.lapses + (rating === AGAIN ? 1 : 0),
    state: phaseAfter(card.state, rating),
    firstReview: card.state === 'new' ? reviewedAt : card.firstReview,
    lastReview: reviewedAt,
    due: dueAfter(card, answer, stability),
    updatedAt: reviewedAt,
  };
}

/** By time, then id, each id once. */
export function inReplayOrder<Log extends Answer>(logs: readonly Log[]): Log[] {
  const seen = new Set<string>();
  return [...logs]
    .sort((a, b) => a.reviewedAt - b.reviewedAt || (a.id < b.id ? -1 : 1))
    .filter(({ id }) => seen.size !== seen.add(id).size);
}

/** Steps on from `card` through answers that are in replay order and follow its last. */
export function stepThrough(
  card: CardState,
  answers: readonly Answer[],
  weights?: Weights | null,
): CardState {
  const model = memoryModel(weights);
  return answers.reduce((before, answer) => stepCard(before, answer, model), card);
}

/** One item's state from all of its logs, given in any order. */
export function replay(logs: readonly Answer[], weights?: Weights | null): CardState {
  return stepThrough(unseenCard(logs[0]?.itemId ?? ''), inReplayOrder(logs), weights);
}
