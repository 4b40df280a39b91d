import { DAY, HOUR } from '@/domain/time';

import { retrievability, type Weights } from './memoryModel';
import type { CardState } from './records';
import {
  type Answer,
  DUE_HOUR,
  intervalDays,
  MAX_INTERVAL_DAYS,
  stepCard,
  stepThrough,
  unseenCard,
} from './replay';

const POINTS_PER_FALL = 16;

export type DueReason =
  { kind: 'missed' | 'firstGood' | 'longest' } | { kind: 'fades'; days: number };

/** Which rule set the card's next review. */
export function dueReason(card: CardState): DueReason {
  if (card.state === 'relearning') return { kind: 'missed' };
  const days = intervalDays(card.stability);
  // Sooner than the formula could make it, even for an answer given just before midnight.
  if (card.state === 'learning' && card.due - card.lastReview <= (days - 1) * DAY + DUE_HOUR * HOUR)
    return { kind: 'firstGood' };
  return days === MAX_INTERVAL_DAYS ? { kind: 'longest' } : { kind: 'fades', days };
}

export interface CurvePoint {
  time: number;
  recall: number;
}

/** The chance of recall from the first of `answers`, which are in replay order, to `until`. */
export function recallOverTime(
  answers: readonly Answer[],
  until: number,
  weights: Weights | null,
): CurvePoint[] {
  let card = unseenCard('');
  return answers.flatMap((answer, index) => {
    const after = (card = stepCard(card, answer, weights));
    const span = (answers[index + 1]?.reviewedAt ?? until) - answer.reviewedAt;
    return Array.from({ length: POINTS_PER_FALL + 1 }, (_, step) => {
      const time = answer.reviewedAt + (span * step) / POINTS_PER_FALL;
      return { time, recall: retrievability(after, time) };
    });
  });
}

/**
 * The first answer, and each that tested the memory, at the chance of recall that it met. A retry
 * soon after a miss tests nothing.
 */
export function testsOverTime<Log extends Answer>(
  answers: readonly Log[],
  weights: Weights | null,
): { answer: Log; recall: number }[] {
  const tests = answers.slice(0, 1).map((answer) => ({ answer, recall: 1 }));
  stepThrough(unseenCard(''), answers, weights, (recall, index) =>
    tests.push({ answer: answers[index]!, recall }),
  );
  return tests;
}
