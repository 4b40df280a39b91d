import { FSRS4Algorithm, FSRS4_MODEL_BOUNDS, forgettingCurve } from 'ts-fsrs/models/fsrs-4';

import { memoize } from '@/domain/memoize';
import { DAY, HOUR } from '@/domain/time';

import type { CardState } from './records';

export type Weights = readonly number[];

/** FSRS v4 as published. The library's own defaults differ in the first four. */
export const DEFAULT_WEIGHTS: Weights = [
  0.4, 0.6, 2.4, 5.8, 4.93, 0.94, 0.86, 0.01, 1.49, 0.14, 0.94, 2.18, 0.05, 0.34, 1.26, 0.29, 2.61,
];
export const TARGET_RETENTION = 0.9;
/** An answer sooner than this after the last one shows short-term memory only. */
export const RECALL_TEST_GAP = 4 * HOUR;
/** With fewer tests of memory than this, a fit does worse than the defaults. */
export const TESTS_NEEDED_TO_TUNE = 1000;

const BOUNDS = { ...FSRS4_MODEL_BOUNDS, sMin: 0.1 };
const defaultModel = new FSRS4Algorithm([...DEFAULT_WEIGHTS], BOUNDS);
const tunedModel = memoize((weights: Weights) => new FSRS4Algorithm([...weights], BOUNDS));

export function memoryModel(weights?: Weights | null): FSRS4Algorithm {
  return weights ? tunedModel(weights) : defaultModel;
}

/** The chance of recalling the card at `now`. */
export function retrievability(
  card: Pick<CardState, 'stability' | 'lastReview'>,
  now: number,
): number {
  return forgettingCurve(Math.max(0, now - card.lastReview) / DAY, card.stability);
}
