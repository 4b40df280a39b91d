import type { Weights } from './memoryModel';
import { predictRecall, type RecallSample, surprises } from './recallSample';
import {
  HIGHEST_OFFSETS,
  LOWEST_OFFSETS,
  NO_OFFSETS,
  type Offsets,
  publishable,
  weightsAt,
} from './weightPrior';

const MAX_STEPS = 15;
/** In log-likelihood. A step that gains less than this is far inside the noise of the answers. */
const LEAST_GAIN = 0.1;
/** Small beside an offset of 1, and large beside the library's rounding to 8 decimals. */
const NUDGE = 1e-3;
/** Tried in turn until a step lowers the cost. More damping makes a shorter, safer step. */
const DAMPINGS = [0, 3, 30, 300, 3000];
const SOLVER_SWEEPS = 300;

interface Candidate {
  offsets: Offsets;
  chances: Float64Array;
  /** Log loss over all tests, plus the pull toward the defaults. */
  cost: number;
}

/** The cost near a candidate, as a quadratic. */
interface Bowl {
  slope: number[];
  curvature: number[][];
}

function dot(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += a[index]! * b[index]!;
  return sum;
}

function candidateAt(sample: RecallSample, offsets: Offsets): Candidate {
  const chances = predictRecall(sample, weightsAt(offsets));
  const loss = surprises(sample, chances).reduce((sum, surprise) => sum + surprise, 0);
  return { offsets, chances, cost: loss + dot(offsets, offsets) / 2 };
}

/**
 * Slopes come from nudging each weight and replaying, so no formula of the model is repeated
 * here. The curvature is the Fisher information, which needs no further replays.
 */
function bowlAround(sample: RecallSample, { offsets, chances }: Candidate): Bowl {
  const spreads = chances.map((chance) => Math.sqrt(chance * (1 - chance)));
  const errors = chances.map(
    (chance, test) => (chance - Number(sample.recalled[test])) / spreads[test]!,
  );
  const effects = offsets.map((_, nudged) => {
    const moved = offsets.map((offset, index) => (index === nudged ? offset + NUDGE : offset));
    return predictRecall(sample, weightsAt(moved)).map(
      (chance, test) => (chance - chances[test]!) / NUDGE / spreads[test]!,
    );
  });
  return {
    slope: effects.map((effect, index) => dot(effect, errors) + offsets[index]!),
    curvature: effects.map((a) => effects.map((b) => dot(a, b) + Number(a === b))),
  };
}

/** The bowl's lowest point within the bounds, found one weight at a time. */
function bottomOf({ slope, curvature }: Bowl, from: Offsets, damping: number): Offsets {
  const move = from.map(() => 0);
  for (let sweep = 0; sweep < SOLVER_SWEEPS; sweep++) {
    curvature.forEach((row, index) => {
      const tilt = slope[index]! + dot(row, move) + damping * move[index]!;
      const best = from[index]! + move[index]! - tilt / (row[index]! + damping);
      const allowed = Math.min(Math.max(best, LOWEST_OFFSETS[index]!), HIGHEST_OFFSETS[index]!);
      move[index] = allowed - from[index]!;
    });
  }
  return from.map((offset, index) => offset + move[index]!);
}

function improved(sample: RecallSample, current: Candidate): Candidate {
  const bowl = bowlAround(sample, current);
  for (const damping of DAMPINGS) {
    const next = candidateAt(sample, bottomOf(bowl, current.offsets, damping));
    if (next.cost < current.cost) return next;
  }
  return current;
}

/** The weights that best explain the sample, by damped Fisher scoring from the defaults. */
export function likeliestWeights(sample: RecallSample): Weights {
  let best = candidateAt(sample, NO_OFFSETS);
  for (let step = 0; step < MAX_STEPS; step++) {
    const before = best;
    best = improved(sample, before);
    if (before.cost - best.cost < LEAST_GAIN) break;
  }
  return publishable(weightsAt(best.offsets));
}
