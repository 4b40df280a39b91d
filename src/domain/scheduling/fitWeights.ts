import { likeliestWeights } from './likeliestWeights';
import { DEFAULT_WEIGHTS, TESTS_NEEDED_TO_TUNE, type Weights } from './memoryModel';
import {
  countRecallTests,
  historiesOf,
  predictRecall,
  type RecallSample,
  sampleOf,
  surprises,
  thinned,
} from './recallSample';
import type { Answer } from './replay';

/** Bounds the time of a fit. Seventeen weights gain little from more. */
const MAX_ANSWERS_FITTED = 40_000;
const HELD_OUT_SHARE = 0.2;
/** By luck alone, a gain of this many standard errors comes about one time in forty. */
const CLEAR_MARGIN = 2;
const REFIT_GROWTH = 0.2;
const MOST_TESTS_BETWEEN_FITS = 5000;

/** When the most recent tests begin, which the fit must not see. */
function startOfHeldOut({ tests }: RecallSample): number {
  const times = Float64Array.from(tests, ({ reviewedAt }) => reviewedAt).sort();
  return times[Math.floor(times.length * (1 - HELD_OUT_SHARE))] ?? Infinity;
}

function clearlyBeatsDefaults(weights: Weights, sample: RecallSample, since: number): boolean {
  const lossesWith = (tried: Weights): number[] => surprises(sample, predictRecall(sample, tried));
  const tunedLosses = lossesWith(weights);
  const gains = lossesWith(DEFAULT_WEIGHTS)
    .map((loss, test) => loss - tunedLosses[test]!)
    .filter((_, test) => sample.tests[test]!.reviewedAt >= since);
  const total = gains.reduce((sum, gain) => sum + gain, 0);
  const scatter = gains.reduce((sum, gain) => sum + (gain - total / gains.length) ** 2, 0);
  return total > CLEAR_MARGIN * Math.sqrt(scatter);
}

/** A learner's own weights from all of their logs, in any order; null if the defaults should stay. */
export function fitWeights(logs: readonly Answer[]): Weights | null {
  const histories = historiesOf(logs);
  if (countRecallTests(histories) < TESTS_NEEDED_TO_TUNE) return null;

  const sample = sampleOf(thinned(histories, MAX_ANSWERS_FITTED));
  const heldOutFrom = startOfHeldOut(sample);
  const earlier = sample.histories.map((history) =>
    history.filter(({ reviewedAt }) => reviewedAt < heldOutFrom),
  );
  const weights = likeliestWeights(sampleOf(earlier));
  return clearlyBeatsDefaults(weights, sample, heldOutFrom) ? weights : null;
}

/** How many tests of memory the history must hold before it is worth fitting again. */
export function testsForNextFit(testsAtLastFit: number): number {
  const growth = Math.min(Math.ceil(testsAtLastFit * REFIT_GROWTH), MOST_TESTS_BETWEEN_FITS);
  return Math.max(TESTS_NEEDED_TO_TUNE, testsAtLastFit + growth);
}
