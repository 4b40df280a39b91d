import type { CardState, TuningChange } from '@/domain/scheduling/records';
import { intervalDays } from '@/domain/scheduling/replay';

import { isMastered } from './progress';

function medianInterval(cards: readonly CardState[]): number {
  const stabilities = Float64Array.from(cards, ({ stability }) => stability).sort();
  return intervalDays(stabilities[Math.floor(stabilities.length / 2)] ?? 0);
}

/** The same cards under the weights that a fit replaced, and under its own. */
export function tuningChange(
  before: readonly CardState[],
  after: readonly CardState[],
): TuningChange {
  return {
    mastered: { before: before.filter(isMastered).length, after: after.filter(isMastered).length },
    intervalDays: { before: medianInterval(before), after: medianInterval(after) },
  };
}
