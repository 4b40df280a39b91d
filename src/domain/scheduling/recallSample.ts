import { groupBy, itemIdOf } from '@/domain/collections';

import { RECALL_TEST_GAP, type Weights } from './memoryModel';
import { AGAIN } from './records';
import { type Answer, inReplayOrder, stepThrough, unseenCard } from './replay';

/** One item's answers, in replay order. */
export type History = readonly Answer[];

/** Whole histories, and whether each test of memory within them was passed, in the same order. */
export interface RecallSample {
  histories: readonly History[];
  recalled: readonly boolean[];
}

/** No answer is certain, or one slip of the thumb could outweigh a thousand answers. */
const LEAST_CHANCE = 1e-4;

export function isRecallTest(answer: Answer, index: number, history: History): boolean {
  return index > 0 && answer.reviewedAt - history[index - 1]!.reviewedAt >= RECALL_TEST_GAP;
}

/** Ordered by item, so that nothing depends on the order of `logs`. */
export function historiesOf<Log extends Answer>(logs: readonly Log[]): Log[][] {
  const byItem = groupBy(logs, itemIdOf);
  return [...byItem.keys()].sort().map((itemId) => inReplayOrder(byItem.get(itemId)!));
}

export function countRecallTests(histories: readonly History[]): number {
  return histories.reduce((count, history) => count + history.filter(isRecallTest).length, 0);
}

/**
 * At most `maxAnswers`, from items spread evenly over the list. Choosing by anything that
 * follows from the answers, such as the latest review, would favour the items often missed.
 */
export function thinned(histories: readonly History[], maxAnswers: number): History[] {
  const tested = histories.filter((history) => history.some(isRecallTest));
  const share = maxAnswers / tested.reduce((count, { length }) => count + length, 0);
  const kept: History[] = [];
  let passed = 0;
  let taken = 0;
  for (const history of tested) {
    if (taken <= passed * share) {
      const part = history.slice(0, maxAnswers - taken);
      kept.push(part);
      taken += part.length;
    }
    passed += history.length;
  }
  return kept;
}

export function sampleOf(histories: readonly History[]): RecallSample {
  const recalled = histories
    .flatMap((history) => history.filter(isRecallTest))
    .map(({ rating }) => rating !== AGAIN);
  return { histories, recalled };
}

/** The chance of recall that `weights` give each test, knowing only the answers before it. */
export function predictRecall(
  { histories, recalled }: RecallSample,
  weights: Weights,
): Float64Array {
  const unseen = unseenCard('');
  const chances = new Float64Array(recalled.length);
  let count = 0;
  for (const history of histories) {
    stepThrough(unseen, history, weights, (chance, index) => {
      if (isRecallTest(history[index]!, index, history)) {
        chances[count++] = LEAST_CHANCE + (1 - 2 * LEAST_CHANCE) * chance;
      }
    });
  }
  return chances;
}

/** The log loss of each test. */
export function surprises({ recalled }: RecallSample, chances: Float64Array): number[] {
  return recalled.map((wasRecalled, index) => {
    const chance = chances[index]!;
    return -Math.log(wasRecalled ? chance : 1 - chance);
  });
}
