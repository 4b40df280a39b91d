import { groupBy, itemIdOf } from '@/domain/collections';
import type { Weights } from '@/domain/scheduling/memoryModel';
import type { CardState } from '@/domain/scheduling/records';
import { type Answer, replay } from '@/domain/scheduling/replay';

/** The card of every item among `answers`, which must hold those items' whole histories. */
export function replayAll(answers: readonly Answer[], weights: Weights | null): CardState[] {
  return [...groupBy(answers, itemIdOf).values()].map((history) => replay(history, weights));
}
