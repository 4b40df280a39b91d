import { deckByItem } from '@/domain/content/shelf';
import type { CardState } from '@/domain/scheduling/records';

import { isMastered } from './progress';
import type { StudyPool } from './selection';

export const TRICKY_MISSES = 5;

export const isTricky = (card: CardState): boolean =>
  card.lapses >= TRICKY_MISSES && !isMastered(card);

/** The most missed first. */
export function trickyCards({ cards, shelf }: Pick<StudyPool, 'cards' | 'shelf'>): CardState[] {
  const decks = deckByItem(shelf);
  const tricky: CardState[] = [];
  cards.forEach((card) => {
    if (isTricky(card) && decks.has(card.itemId)) tricky.push(card);
  });
  return tricky.sort((a, b) => b.lapses - a.lapses || (a.itemId < b.itemId ? -1 : 1));
}
