import type {
  Example,
  GrammarItem,
  Item,
  KanaItem,
  PartOfSpeech,
  TaughtItem,
  VocabItem,
} from '@/domain/content/items';
import type { Level } from '@/domain/content/levels';
import { plainSentence } from '@/domain/japanese/ruby';

import type { DeckIdentity } from './catalog';
import { inPlainLatin, keywordsIn, listIn, unlessEmpty, withStandardGaps } from './cells';
import { headwordRomaji, plainFormOf } from './headwords';
import type { Row } from './sheet';

/** A source row and the item derived from it, whose id is empty until it is given one. */
export interface Entry {
  deck: DeckIdentity;
  row: Row;
  item: Item;
  /** The rows of a word's senses, which match its examples one to one. */
  senseRows?: Row[];
}

export const exampleIn = ({ cell }: Row, number = ''): Example => ({
  ruby: cell(`example${number}`),
  translation: cell(`translation${number}`),
});

type Shared = 'id' | 'meaning' | 'hint' | 'hintRuby' | 'register' | 'spellings' | 'note';

function sharedFields({ cell }: Row): Pick<TaughtItem, Shared> {
  const hint = cell('hint') || undefined;
  const hintRuby = hint && /[[\]*]/.test(hint) ? hint : undefined;
  return {
    id: cell('id'),
    meaning: cell('meaning'),
    hint: hintRuby ? plainSentence(hintRuby) : hint,
    hintRuby,
    register: unlessEmpty(keywordsIn(cell('register'))),
    spellings: unlessEmpty([...new Set(listIn(cell('spellings')))]),
    note: cell('note') || undefined,
  };
}

const countsIn = (cell: string): string[][] =>
  listIn(cell).map((count) => (/^[-－ー–—×x]$/.test(count) ? [] : count.split(/[/／]/)));

function toWord(row: Row, level: Level): VocabItem {
  const written = withStandardGaps(row.cell('word'));
  const kana = withStandardGaps(row.cell('reading'));
  const example = exampleIn(row);
  const word = {
    kanji: written === kana ? undefined : written,
    kana,
    partOfSpeech: keywordsIn<PartOfSpeech>(row.cell('labels')),
  };
  return {
    kind: 'vocab',
    level,
    ...sharedFields(row),
    ...word,
    romaji: inPlainLatin(row.cell('romaji')) || headwordRomaji(word, example.ruby),
    plainForm: plainFormOf(word, example.ruby),
    particles: unlessEmpty(listIn(row.cell('particles'))),
    forms: unlessEmpty(keywordsIn(row.cell('forms'))),
    counts: unlessEmpty(countsIn(row.cell('counts'))),
    examples: [example],
  };
}

const toPattern = (row: Row, level: Level): GrammarItem => ({
  kind: 'grammar',
  level,
  ...sharedFields(row),
  pattern: withStandardGaps(row.cell('pattern')),
  patternKana: withStandardGaps(row.cell('reading')),
  structure: row.cell('structure'),
  examples: [
    exampleIn(row),
    ...['2', '3']
      .map((number) => exampleIn(row, number))
      .filter(({ ruby, translation }) => ruby || translation),
  ],
});

const toKana = ({ cell }: Row): KanaItem => ({
  kind: 'kana',
  id: cell('id'),
  script: /[ァ-ヶ]/.test(cell('char')) ? 'katakana' : 'hiragana',
  char: cell('char'),
  romaji: inPlainLatin(cell('romaji')).toLowerCase(),
  examples: [],
});

const CONVERTERS = { vocab: toWord, grammar: toPattern, kana: toKana };

export const toEntry = (deck: DeckIdentity, row: Row): Entry => ({
  deck,
  row,
  item: CONVERTERS[deck.kind](row, deck.level),
});

export interface PlacedExample {
  item: TaughtItem;
  example: Example;
  /** The row that it is written in. */
  row: Row;
}

export const examplesOf = (entries: readonly Entry[]): PlacedExample[] =>
  entries.flatMap(({ item, row, senseRows }) =>
    item.kind === 'kana'
      ? []
      : item.examples.map((example, at) => ({
          item,
          example,
          row: (at && senseRows?.[at]) || row,
        })),
  );
