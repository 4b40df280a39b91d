import { DECK_FORMAT, DECK_KINDS, type DeckFile, type VocabRecord, type WordRecord } from './decks';
import type { Example, Item, Sense } from './items';
import { deckFileSchema } from './schemas';

/** The file was made for a later version of the app, so fetching it again cannot help. */
export class UnknownDeckFormat extends Error {}

export interface ReadDeck {
  id: string;
  version: number;
  items: Item[];
}

type StoredExample = Pick<VocabRecord, 'exampleRuby' | 'exampleEn' | 'exampleWords'>;

const toExample = (
  stored: StoredExample,
  wordTable?: WordRecord[],
  sense?: Sense,
  word?: VocabRecord,
): Example => ({
  ruby: stored.exampleRuby,
  translation: stored.exampleEn,
  word,
  sense,
  wordIndexes: stored.exampleWords,
  wordTable,
});

export function itemsOf(file: DeckFile): Item[] {
  switch (file.kind) {
    case 'kana':
      return file.items.map((kana) => ({ ...kana, kind: 'kana', examples: [] }));
    case 'grammar':
      return file.items.map((pattern) => {
        const more = pattern.moreExamples?.map((stored) => toExample(stored, file.words)) ?? [];
        return { ...pattern, kind: 'grammar', examples: [toExample(pattern, file.words), ...more] };
      });
    case 'vocab':
      return file.items.map((word) => {
        const [first, ...others] = word.senses ?? [];
        const more = others.map((sense) => toExample(sense, file.words, sense, word));
        return {
          ...word,
          kind: 'vocab',
          examples: [toExample(word, file.words, first, word), ...more],
        };
      });
  }
}

/**
 * Throws `UnknownDeckFormat`, or any other error when the file is damaged. Checking every field is
 * slow, so it is done once, when the file arrives.
 */
export function readDeck(text: string, source: 'downloaded' | 'stored'): ReadDeck {
  const json = JSON.parse(text) as { format?: unknown };
  if (typeof json.format === 'number' && json.format > DECK_FORMAT) {
    throw new UnknownDeckFormat(`Deck format ${json.format} needs a later version of the app`);
  }
  const file = source === 'downloaded' ? deckFileSchema.parse(json) : (json as DeckFile);
  if (!DECK_KINDS.includes(file.kind)) throw new Error('The file is not a deck');
  return { id: file.id, version: file.version, items: itemsOf(file) };
}
