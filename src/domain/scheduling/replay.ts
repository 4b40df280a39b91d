import { DAY, HOUR, MINUTE } from '@/domain/time';

import {
  memoryAfter,
  type MemoryModel,
  memoryModel,
  TARGET_RETENTION,
  type Weights,
} from './memoryModel';
import { AGAIN, type CardState, GOOD, type ReviewLog } from './records';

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

/** All that an answer changes but the due time, in place: for folds that own their card. */
export function absorbAnswer(card: CardState, answer: Answer, model: MemoryModel): void {
  const { rating, reviewedAt } = answer;
  const { stability, difficulty } = memoryAfter(model, card, rating, reviewedAt);
  const isFirst = card.state === 'new';
  card.stability = stability;
  card.difficulty = difficulty;
  card.reps++;
  if (rating === AGAIN) card.lapses++;
  card.state = rating === AGAIN ? 'relearning' : isFirst ? 'learning' : 'review';
  if (isFirst) card.firstReview = reviewedAt;
  card.lastReview = card.updatedAt = reviewedAt;
}

/** The card after one more answer, which must not be older than its last. */
export function stepCard(
  card: CardState,
  answer: Answer,
  model: MemoryModel = memoryModel(),
): CardState {
  const next = { ...card };
  absorbAnswer(next, answer, model);
  next.due = dueAfter(card, answer, next.stability);
  return next;
}

function isInReplayOrder(logs: readonly Answer[]): boolean {
  const ids = new Set<string>();
  let latest = -Infinity;
  for (let index = 0; index < logs.length; index++) {
    const { id, reviewedAt } = logs[index]!;
    if (reviewedAt <= latest) return false;
    latest = reviewedAt;
    ids.add(id);
  }
  return ids.size === logs.length;
}

/** By time, then id, each id once. */
export function inReplayOrder<Log extends Answer>(logs: readonly Log[]): Log[] {
  // Most histories come in order, and a phone's engine pays for every call of a comparison.
  if (isInReplayOrder(logs)) return logs.slice();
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
  const last = answers.length - 1;
  if (last < 0) return card;
  // Only the last answer's due time survives, so the others' is not worked out.
  const model = memoryModel(weights);
  const draft = { ...card };
  for (let index = 0; index < last; index++) absorbAnswer(draft, answers[index]!, model);
  return stepCard(draft, answers[last]!, model);
}

/** One item's state from all of its logs, given in any order. */
export function replay(logs: readonly Answer[], weights?: Weights | null): CardState {
  return stepThrough(unseenCard(logs[0]?.itemId ?? ''), inReplayOrder(logs), weights);
}
