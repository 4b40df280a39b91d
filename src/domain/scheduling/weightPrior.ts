import { clipFSRS4Parameters } from 'ts-fsrs/models/fsrs-4';

import { DEFAULT_WEIGHTS, type Weights } from './memoryModel';

/**
 * How far each weight lies from its default, in units of how much learners plausibly differ in
 * it. The fit works in these, so the pull toward the defaults is the same in every direction.
 */
export type Offsets = readonly number[];

interface Scale {
  weightAt(offset: number, usual: number): number;
  offsetOf(weight: number, usual: number): number;
}

const times = (factor: number): Scale => ({
  weightAt: (offset, usual) => usual * factor ** offset,
  offsetOf: (weight, usual) => Math.log(weight / usual) / Math.log(factor),
});
const plus = (step: number): Scale => ({
  weightAt: (offset, usual) => usual + step * offset,
  offsetOf: (weight, usual) => (weight - usual) / step,
});

const SCALES: readonly Scale[] = [
  times(3), // first stability after Again
  times(3), // … Hard
  times(3), // … Good
  times(3), // … Easy
  plus(1), // first difficulty
  times(1.6), // how the first rating shifts it
  times(2), // how later ratings shift it
  plus(0.05), // its drift back to the middle
  plus(0.4), // growth of stability, as a logarithm
  times(1.5), // slower growth of stable memories
  times(1.4), // faster growth after a close call
  times(1.5), // stability after a lapse
  times(2), // … by difficulty
  times(1.4), // … by the stability before
  times(1.5), // … by how overdue the card was
  times(2), // growth after Hard
  times(1.6), // growth after Easy
];

const offsetsOfBound = (side: number): Offsets =>
  clipFSRS4Parameters(DEFAULT_WEIGHTS.map(() => side)).map((bound, index) =>
    SCALES[index]!.offsetOf(bound, DEFAULT_WEIGHTS[index]!),
  );

export const NO_OFFSETS: Offsets = DEFAULT_WEIGHTS.map(() => 0);
export const LOWEST_OFFSETS = offsetsOfBound(-Infinity);
export const HIGHEST_OFFSETS = offsetsOfBound(Infinity);

export function weightsAt(offsets: Offsets): Weights {
  return offsets.map((offset, index) => SCALES[index]!.weightAt(offset, DEFAULT_WEIGHTS[index]!));
}

/** Four decimals, as weights are published, and within the library's bounds. */
export function publishable(weights: Weights): Weights {
  return clipFSRS4Parameters(weights.map((weight) => Number(weight.toFixed(4))));
}
