import { itemIdOf } from '@/domain/collections';
import { type Level, LEVELS } from '@/domain/content/levels';
import { decksOfLevel, isLevelInstalled, type Shelf } from '@/domain/content/shelf';

import type { StudyPool } from './selection';

/** The kana deck begins with them, and a few words can be read once they are known. */
export const BASIC_HIRAGANA = 46;

/** Decks are merged by how far through each an item is. That spreads grammar among the words. */
export const placeInLevel = (index: number, deckSize: number): number => (index + 0.5) / deckSize;

/** Where an item stands in its level. Of two with the same place, the earlier deck's comes first. */
export interface Position {
  place: number;
  deck: number;
}

export const isLater = (one: Position, other: Position): boolean =>
  one.place > other.place || (one.place === other.place && one.deck > other.deck);

/** The first `limit` unseen items of one level's decks that come after a position. */
export function unseenIn(
  decks: Shelf,
  cards: StudyPool['cards'],
  limit: number,
  after?: Position,
): string[] {
  const unseen: { itemId: string; place: number }[] = [];
  decks.forEach(({ itemIds }, deck) => {
    const enough = unseen.length + limit;
    itemIds.some((itemId, index) => {
      if (cards.has(itemId)) return false;
      const place = placeInLevel(index, itemIds.length);
      if (!after || isLater({ place, deck }, after)) unseen.push({ itemId, place });
      return unseen.length >= enough;
    });
  });
  return unseen
    .sort((a, b) => a.place - b.place)
    .slice(0, limit)
    .map(itemIdOf);
}

/** How many kana are still to come before the first word. */
function kanaAhead({ cards, shelf }: StudyPool): number {
  const basics = decksOfLevel(shelf, 'KANA')[0]?.itemIds.slice(0, BASIC_HIRAGANA) ?? [];
  const unseen = basics.filter((itemId) => !cards.has(itemId)).length;
  // Each card that is met passes the turn, so it holds across rounds, days and devices.
  return unseen + ((cards.size + unseen) % 2);
}

/** The next new cards: levels in order, with kana taking turns with them after its basics. */
export function nextNewItems(pool: StudyPool, count: number): string[] {
  const { cards, shelf, settings } = pool;
  const unseenOf = (level: Level): string[] =>
    settings.activeLevels.includes(level) && isLevelInstalled(shelf, level)
      ? unseenIn(decksOfLevel(shelf, level), cards, count)
      : [];
  // An item that has moved to another deck is in both until both are updated.
  const words = new Set<string>();
  for (const level of LEVELS) {
    if (level !== 'KANA' && words.size < count) unseenOf(level).forEach((id) => words.add(id));
  }
  const kana = unseenOf('KANA');
  const order = kana.splice(0, kanaAhead(pool));
  for (const word of words) order.push(word, ...kana.splice(0, 1));
  return [...order, ...kana].slice(0, count);
}

export interface LevelInQueue {
  level: Level;
  unseen: number;
  /** How many new cards come before this level's first. */
  ahead: number;
}

/** The active levels that still have new cards, on the device or not, in the order they begin. */
export function levelQueue(pool: StudyPool): LevelInQueue[] {
  const queue = LEVELS.filter((level) => pool.settings.activeLevels.includes(level))
    .map((level) => {
      let unseen = 0;
      for (const { itemIds } of decksOfLevel(pool.shelf, level))
        itemIds.forEach((itemId) => (unseen += Number(!pool.cards.has(itemId))));
      return { level, unseen };
    })
    .filter(({ unseen }) => unseen);
  const kana = queue.find(({ level }) => level === 'KANA')?.unseen ?? 0;
  const leadingKana = kanaAhead(pool);
  let words = 0;
  return queue.map(({ level, unseen }) => {
    if (level === 'KANA') return { level, unseen, ahead: 0 };
    const ahead = words + Math.min(kana, leadingKana + words);
    words += unseen;
    return { level, unseen, ahead };
  });
}
