import { likeliestWeights } from './likeliestWeights';
import { TESTS_NEEDED_TO_TUNE, type Weights } from './memoryModel';
import { countRecallTests, historiesOf, sampleOf, thinned } from './recallSample';
import type { Answer } from './replay';

/** Bounds the time of a fit. Seventeen weights gain little from more. */
const MAX_ANSWERS_FITTED = 40_000;
const REFIT_GROWTH = 0.2;
const MOST_TESTS_BETWEEN_FITS = 5000;

/** A learner's own weights from all of their logs, in any order; null while there are too few. */
export function fitWeights(logs: readonly Answer[]): Weights | null {
  const histories = historiesOf(logs);
  if (countRecallTests(histories) < TESTS_NEEDED_TO_TUNE) return null;
  return likeliestWeights(sampleOf(thinned(histories, MAX_ANSWERS_FITTED)));
}

/** How many tests of memory the history must hold before it is worth fitting again. */
export function testsForNextFit(testsAtLastFit: number): number {
  const growth = Math.min(Math.ceil(testsAtLastFit * REFIT_GROWTH), MOST_TESTS_BETWEEN_FITS);
  return Math.max(TESTS_NEEDED_TO_TUNE, testsAtLastFit + growth);
}
