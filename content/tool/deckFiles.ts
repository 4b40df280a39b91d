import { createHash } from 'node:crypto';

import { DECK_FORMAT, type DeckFile, type WordRecord } from '@/domain/content/decks';
import type { Example, Item } from '@/domain/content/items';
import { type ExplainedWord, toWordRecord } from '@/domain/content/wordByWord';
import { plainSentence } from '@/domain/japanese/ruby';

import { DECKS } from './catalog';
import { unlessEmpty } from './cells';
import type { Entry } from './entries';
import type { Manifest } from './manifest';

export type WordsByExample = ReadonlyMap<Example, readonly ExplainedWord[]>;

/** The items as a file holds them, and the table that their examples' words share. */
function toRecords(
  items: readonly Item[],
  explained: WordsByExample,
): { items: object[]; words?: WordRecord[] } {
  const words: WordRecord[] = [];
  const places = new Map<string, number>();
  const placeOf = (word: ExplainedWord): number => {
    const record = toWordRecord(word);
    const key = record.join('\t');
    const place = places.get(key) ?? words.push(record) - 1;
    places.set(key, place);
    return place;
  };
  const toStored = (example: Example): object => ({
    exampleRuby: example.ruby,
    exampleEn: example.translation,
    exampleWords: unlessEmpty(explained.get(example)?.map(placeOf) ?? []),
  });

  const records = items.map(({ kind, examples, ...fields }) => {
    const [own, ...more] = examples;
    if (!own) return fields;
    const record = { ...fields, exampleJa: plainSentence(own.ruby), ...toStored(own) };
    if (kind === 'grammar') return { ...record, moreExamples: unlessEmpty(more.map(toStored)) };
    const senses = own.sense && examples.map((each) => ({ ...each.sense, ...toStored(each) }));
    return { ...record, senses };
  });
  return { items: records, words: unlessEmpty(words) };
}

/** A deck's version rises when its content differs from that of the last build. */
export function toDeckFiles(
  entries: readonly Entry[],
  explained: WordsByExample,
  before: Manifest['decks'],
): { decks: DeckFile[]; versions: Manifest['decks'] } {
  const decks: DeckFile[] = [];
  const versions: Manifest['decks'] = {};
  for (const deck of DECKS) {
    const own = entries.filter((entry) => entry.deck === deck).map(({ item }) => item);
    const last = before[deck.id];
    if (!own.length && !last) continue;
    const content = toRecords(own, explained);
    const json = JSON.stringify(content.items) + (JSON.stringify(content.words) ?? '');
    const hash = createHash('sha256').update(json).digest('hex');
    const version = last?.hash === hash ? last.version : (last?.version ?? 0) + 1;
    versions[deck.id] = { version, hash };
    // Through JSON, which drops the fields that are undefined.
    decks.push({ format: DECK_FORMAT, ...deck, version, ...JSON.parse(JSON.stringify(content)) });
  }
  return { decks, versions };
}
