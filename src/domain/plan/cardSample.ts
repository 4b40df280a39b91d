import { deckByItem } from '@/domain/content/shelf';
import { type CardState } from '@/domain/scheduling/records';
import { unseenCard } from '@/domain/scheduling/replay';
import type { StudyPool } from '@/domain/study/selection';

import type { Work } from './work';

/** In each group that is sampled. It bounds the time of a plan, however many cards there are. */
const SAMPLE_SIZE = 200;
const ITEMS_AT_A_TIME = 1000;

export interface SampledCard {
  card: CardState;
  /** How many cards it stands for. */
  weight: number;
  isInActiveLevel: boolean;
}

function evenlyFrom(group: readonly SampledCard[]): SampledCard[] {
  const length = Math.min(group.length, SAMPLE_SIZE);
  const weight = group.length / length;
  return Array.from({ length }, (_, index) => ({
    ...group[Math.floor((index + 0.5) * weight)]!,
    weight,
  }));
}

/**
 * The learner's cards, taken in the decks' order, which every device shares. Those due before
 * `soon` are sampled apart, since the first days' figures rest on them alone.
 */
export function* sampleOfCards(
  { cards, shelf, settings }: StudyPool,
  soon: number,
): Work<SampledCard[]> {
  const decks = deckByItem(shelf);
  const dueSoon: SampledCard[] = [];
  const dueLater: SampledCard[] = [];
  for (const deck of shelf) {
    const isInActiveLevel = settings.activeLevels.includes(deck.latest.level);
    for (let start = 0; start < deck.itemIds.length; start += ITEMS_AT_A_TIME) {
      deck.itemIds.slice(start, start + ITEMS_AT_A_TIME).forEach((itemId) => {
        const card = cards.get(itemId);
        if (card && decks.get(itemId) === deck)
          (card.due < soon ? dueSoon : dueLater).push({ card, weight: 1, isInActiveLevel });
      });
      yield;
    }
  }
  return [...evenlyFrom(dueSoon), ...evenlyFrom(dueLater)];
}

/** Together they stand for one new card. */
export function sampleOfNewCards(): SampledCard[] {
  return Array.from({ length: SAMPLE_SIZE }, () => ({
    card: unseenCard(''),
    weight: 1 / SAMPLE_SIZE,
    isInActiveLevel: true,
  }));
}
