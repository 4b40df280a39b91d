import {
  type GrammarItem,
  type Item,
  type KanaItem,
  type PartOfSpeech,
  type VocabItem,
} from '@/domain/content/items';
import type { Level } from '@/domain/content/levels';
import { plainFormOf } from '@/domain/japanese/conjugation';
import { wordRomaji } from '@/domain/japanese/romaji';
import { plainSentence } from '@/domain/japanese/ruby';
import { GAP } from '@/domain/japanese/script';

import type { DeckIdentity } from './catalog';
import type { Row } from './sheet';

/** A source row and the item derived from it, whose id is empty until it is given one. */
export interface Entry {
  deck: DeckIdentity;
  row: Row;
  item: Item;
}

/** Keyboards give ～ or ~ for 〜, depending on the system. */
const withStandardGaps = (text: string): string => text.replace(/[~～]/g, GAP);

/** A Japanese keyboard types full-width letters, and a spreadsheet curls apostrophes. */
const inPlainLatin = (text: string): string => text.normalize('NFKC').replace(/[‘’]/g, "'");

type TaughtFields = Pick<VocabItem, 'meaning' | 'hint' | 'exampleJa' | 'exampleRuby' | 'exampleEn'>;

const taughtFields = ({ cell }: Row): TaughtFields => ({
  meaning: cell('meaning'),
  hint: cell('hint') || undefined,
  exampleJa: plainSentence(cell('example')),
  exampleRuby: cell('example'),
  exampleEn: cell('translation'),
});

function toWord(row: Row, level: Level): VocabItem {
  const written = withStandardGaps(row.cell('word'));
  const kana = withStandardGaps(row.cell('reading'));
  const labels =
    inPlainLatin(row.cell('labels'))
      .toLowerCase()
      .match(/[^ ,;、]+/g) ?? [];
  const word = {
    kanji: written === kana ? undefined : written,
    kana,
    // Labels are checked with the rest of the row, before any deck is built.
    partOfSpeech: [...new Set(labels)] as PartOfSpeech[],
  };
  return {
    id: row.cell('id'),
    level,
    ...word,
    romaji: inPlainLatin(row.cell('romaji')) || wordRomaji(kana, written),
    plainForm: plainFormOf(word),
    ...taughtFields(row),
  };
}

const toPattern = (row: Row, level: Level): GrammarItem => ({
  id: row.cell('id'),
  level,
  pattern: withStandardGaps(row.cell('pattern')),
  patternKana: withStandardGaps(row.cell('reading')),
  structure: row.cell('structure'),
  ...taughtFields(row),
});

const toKana = ({ cell }: Row): KanaItem => ({
  id: cell('id'),
  script: /[ァ-ヶ]/.test(cell('char')) ? 'katakana' : 'hiragana',
  char: cell('char'),
  romaji: inPlainLatin(cell('romaji')).toLowerCase(),
});

const CONVERTERS = { vocab: toWord, grammar: toPattern, kana: toKana };

export const toEntry = (deck: DeckIdentity, row: Row): Entry => ({
  deck,
  row,
  item: CONVERTERS[deck.kind](row, deck.level),
});
