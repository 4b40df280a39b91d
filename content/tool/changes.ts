import { isDeepStrictEqual } from 'node:util';

import type { DeckFile } from '@/domain/content/decks';
import { type Item, meaningOf, writtenForm } from '@/domain/content/items';
import { itemsOf } from '@/domain/content/readDeck';
import { wordByWord } from '@/domain/content/wordByWord';

export interface DeckChanges {
  deck: DeckFile;
  publishedVersion?: number;
  added: Item[];
  changed: Item[];
  /** Gone from every deck. An item that moves to another level is changed, not removed. */
  removed: Item[];
}

/** Additions and changes past this many are only counted. Removals are always listed. */
const MAX_LISTED = 20;

const itemsById = (decks: readonly DeckFile[]): Map<string, Item> =>
  new Map(decks.flatMap(itemsOf).map((item) => [item.id, item]));

/** What a card shows. The places of its words in the deck's table shift when other cards change. */
const contentOf = (item?: Item): unknown =>
  item &&
  JSON.parse(
    JSON.stringify({ ...item, words: item.examples.map(wordByWord) }, (key, value: unknown) =>
      /^(exampleWords|wordIndexes|wordTable)$/.test(key) ? undefined : value,
    ),
  );

/** The changes to each built deck that is not exactly the published one. */
export function compareDecks(
  published: readonly DeckFile[],
  built: readonly DeckFile[],
): DeckChanges[] {
  const [before, after] = [itemsById(published), itemsById(built)];
  return built.flatMap((deck) => {
    const current = published.find(({ id }) => id === deck.id);
    if (isDeepStrictEqual(current, deck)) return [];
    const [items, currentItems] = [itemsOf(deck), current ? itemsOf(current) : []];
    return {
      deck,
      publishedVersion: current?.version,
      added: items.filter(({ id }) => !before.has(id)),
      changed: items.filter(
        (item) =>
          before.has(item.id) &&
          !isDeepStrictEqual(contentOf(before.get(item.id)), contentOf(item)),
      ),
      removed: currentItems.filter(({ id }) => !after.has(id)),
    };
  });
}

function list(sign: string, items: readonly Item[], limit: number): string[] {
  const lines = items
    .slice(0, limit)
    .map((item) => `  ${sign} ${item.id} ${writtenForm(item)} (${meaningOf(item)})`);
  return items.length > limit ? [...lines, `  ${sign} and ${items.length - limit} more`] : lines;
}

export function describeChanges(changes: DeckChanges): string {
  const { deck, publishedVersion, added, changed, removed } = changes;
  const versions = `${publishedVersion ? `v${publishedVersion}` : 'new'} → v${deck.version}`;
  return [
    `${deck.id} ${versions}: ${added.length} added, ${changed.length} changed, ${removed.length} removed`,
    ...list('+', added, MAX_LISTED),
    ...list('~', changed, MAX_LISTED),
    ...list('-', removed, Infinity),
  ].join('\n');
}
