import { groupBy } from '@/domain/collections';
import { type Item, readingOf, writtenForm } from '@/domain/content/items';
import { plainSentence } from '@/domain/japanese/ruby';

import { type Entry, examplesOf, type PlacedExample } from './entries';
import { describePlace, type Fault, faultAt } from './faults';
import type { Row } from './sheet';

/** A sentence that fits more words than this says nothing about any of them. */
const MAX_USES_OF_FRAME = 3;

const hintOf = (item: Item): string | undefined => (item.kind === 'kana' ? undefined : item.hint);
const frontOf = ({ deck, item }: Entry): string => `${deck.kind} ${writtenForm(item)}`;

/** What tells an item from every other, apart from its id. */
export const identityOf = ({ deck, item }: Entry): string =>
  [deck.kind, writtenForm(item), readingOf(item), hintOf(item)].filter(Boolean).join(' ');

/** A fault for each entry past the `allowed` ones with its key. Entries without a key are free. */
function repeats<Placed extends { row: Row }>(
  entries: readonly Placed[],
  keyOf: (entry: Placed) => string,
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
  entry.item.kind === 'vocab' && entry.item.kanji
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
  const examples = examplesOf(entries);
  const sentenceOf = ({ example }: PlacedExample): string => plainSentence(example.ruby);
  const frameOf = ({ example }: PlacedExample): string =>
    plainSentence(example.ruby.replace(/\*[^*]+\*/g, '＿'));
  const noteOf = ({ item }: Entry): string => (item.kind !== 'kana' && item.note) || '';
  return [
    ...repeats(
      entries,
      ({ row }) => row.cell('id'),
      'empty the id of a copied row; this one is at',
    ),
    ...repeats(entries, wordOf, 'already listed at'),
    ...sharedFronts(entries),
    ...repeats(entries, noteOf, 'the note is already used at'),
    ...repeats(examples, sentenceOf, 'the example is already used at'),
    ...repeats(examples, frameOf, 'the example is an overused frame, first at', MAX_USES_OF_FRAME),
  ];
}
