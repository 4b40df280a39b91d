import type { Level } from '@/domain/content/levels';
import { deckByItem } from '@/domain/content/shelf';
import { useLearner } from '@/hooks/useLearner';

/** Known even when the level is not on the device. Undefined for a removed item. */
export function useLevelOfItem(itemId: string): Level | undefined {
  return useLearner(({ shelf }) => deckByItem(shelf).get(itemId)?.latest.level);
}
