import { DAY, HOUR, MINUTE } from '@/domain/time';

import { memoryModel, RECALL_TEST_GAP, TARGET_RETENTION, type Weights } from './memoryModel';
import { AGAIN, type CardState, GOOD, type ReviewLog } from './records';

export const RELEARN_DELAY = 10 * MINUTE;
export const MAX_INTERVAL_DAYS = 365;
export const DUE_HOUR = 4;

/** The part of a log that the schedule depends on. */
export type Answer = Omit<ReviewLog, 'responseMs' | 'flipped' | 'deviceId'>;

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

function dueAfter(answer: Answer, state: CardState['state'], stability: number): number {
  if (answer.rating === AGAIN) return answer.reviewedAt + RELEARN_DELAY;
  const days = state === 'learning' && answer.rating === GOOD ? 1 : intervalDays(stability);
  const midnight = localDayNumber(answer) * DAY - answer.utcOffsetMin * MINUTE;
  // Someone who studies before the hour at which cards come due would always meet them a day late.
  const isAtNight = answer.reviewedAt - midnight < DUE_HOUR * HOUR;
  return midnight + days * DAY + (isAtNight ? 0 : DUE_HOUR * HOUR);
}

/**
 * Steps on from `card` through answers that are in replay order and follow its last. `onRecall`
 * hears the chance of recall at each answer that updates the memory.
 */
export function stepThrough(
  card: CardState,
  answers: readonly Answer[],
  weights?: Weights | null,
  onRecall?: (chance: number, index: number) => void,
): CardState {
  const count = answers.length;
  if (!count) return card;
  const model = memoryModel(weights);
  // Locals and the model's single formulas: without a JIT, an object for each answer is costly.
  let { stability, difficulty, lapses, state, firstReview, lastReview } = card;
  for (let index = 0; index < count; index++) {
    const { rating, reviewedAt } = answers[index]!;
    const elapsed = reviewedAt - lastReview;
    const missed = rating === AGAIN;
    if (state === 'new') {
      stability = model.init_stability(rating);
      difficulty = model.init_difficulty(rating);
      firstReview = reviewedAt;
    } else if (state !== 'relearning' || elapsed >= RECALL_TEST_GAP) {
      if (elapsed < 0 || stability <= 0) throw new RangeError(`Cannot step on ${card.itemId}`);
      const chance = model.forgetting_curve(elapsed / DAY, stability);
      onRecall?.(chance, index);
      stability = missed
        ? Math.min(model.next_forget_stability(difficulty, stability, chance), stability)
        : model.next_recall_stability(difficulty, stability, chance, rating);
      difficulty = model.next_difficulty(difficulty, rating);
    }
    if (missed) lapses++;
    state = missed ? 'relearning' : state === 'new' ? 'learning' : 'review';
    lastReview = reviewedAt;
  }
  const after: CardState = {
    ...card,
    stability,
    difficulty,
    reps: card.reps + count,
    lapses,
    state,
    firstReview,
    lastReview,
    due: dueAfter(answers[count - 1]!, state, stability),
    updatedAt: lastReview,
  };
  if (card.state === 'new' && answers[0]!.checked) after.checked = true;
  return after;
}

/** The card after one more answer, which must not be older than its last. */
export const stepCard = (card: CardState, answer: Answer, weights?: Weights | null): CardState =>
  stepThrough(card, [answer], weights);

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

/** One item's state from all of its logs, given in any order. */
export function replay(logs: readonly Answer[], weights?: Weights | null): CardState {
  return stepThrough(unseenCard(logs[0]?.itemId ?? ''), inReplayOrder(logs), weights);
}
