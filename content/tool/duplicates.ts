import { groupBy } from '@/domain/collections';
import { isKana, isVocab, type Item, readingOf, writtenForm } from '@/domain/content/items';
import { plainSentence } from '@/domain/japanese/ruby';

import type { Entry } from './entries';
import { describePlace, type Fault, faultAt } from './faults';

/** A sentence that fits more words than this says nothing about any of them. */
const MAX_USES_OF_FRAME = 3;

const hintOf = (item: Item): string | undefined => (isKana(item) ? undefined : item.hint);
const frontOf = ({ deck, item }: Entry): string => `${deck.kind} ${writtenForm(item)}`;

/** What tells an item from every other, apart from its id. */
export const identityOf = ({ deck, item }: Entry): string =>
  [deck.kind, writtenForm(item), readingOf(item), hintOf(item)].filter(Boolean).join(' ');

/** A fault for each entry past the `allowed` ones with its key. Entries without a key are free. */
function repeats(
  entries: readonly Entry[],
  keyOf: (entry: Entry) => string,
  cause: string,
  allowed = 1,
): Fault[] {
  return [...groupBy(entries, keyOf)].flatMap(([key, [first, ...others]]) =>
    key && first
      ? others
          .slice(allowed - 1)
          .map(({ row }) => faultAt(row, `${cause} ${describePlace(first.row)}`))
      : [],
  );
}

/** Kanji and reading settle a word; only one in kana can be two words that hints tell apart. */
const wordOf = (entry: Entry): string =>
  isVocab(entry.item) && entry.item.kanji
    ? `${entry.item.kanji} ${entry.item.kana}`
    : identityOf(entry);

function sharedFronts(entries: readonly Entry[]): Fault[] {
  return [...groupBy(entries, frontOf).values()].flatMap((group) =>
    group.flatMap((entry) => {
      const hint = hintOf(entry.item);
      const rival = group.find(
        (other) => wordOf(other) !== wordOf(entry) && (!hint || hintOf(other.item) === hint),
      );
      if (!rival) return [];
      const shared = `${writtenForm(entry.item)} is also the front of ${describePlace(rival.row)}`;
      return faultAt(entry.row, `${shared}; give each a hint of its own`);
    }),
  );
}

export function duplicateFaults(entries: readonly Entry[]): Fault[] {
  const exampleOf = ({ item }: Entry): string => (isKana(item) ? '' : item.exampleJa);
  const frameOf = ({ item }: Entry): string =>
    isKana(item) ? '' : plainSentence(item.exampleRuby.replace(/\*[^*]+\*/g, '＿'));
  return [
    ...repeats(entries, ({ item }) => item.id, 'empty the id of a copied row; this one is at'),
    ...repeats(entries, wordOf, 'already listed at'),
    ...sharedFronts(entries),
    ...repeats(entries, exampleOf, 'the example is already used at'),
    ...repeats(entries, frameOf, 'the example is an overused frame, first at', MAX_USES_OF_FRAME),
  ];
}
