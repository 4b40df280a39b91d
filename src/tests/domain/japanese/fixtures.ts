import fc from 'fast-check';

import type { GrammarItem, KanaItem, PartOfSpeech, VocabItem } from '@/domain/content/items';
import { wordRomaji } from '@/domain/japanese/romaji';

export const SEEDED = { seed: 20_270_106, numRuns: 300 };

export const shownBy = (ruby: string): Pick<VocabItem, 'examples'> => ({
  examples: [{ ruby, translation: 'Ah.' }],
});
const example = shownBy('*あ*。');

/** `spelling` is a word and its reading, or a word in kana. */
export function word(spelling: string, fields: Partial<VocabItem> = {}): VocabItem {
  const [written = '', kana = written] = spelling.split(' ');
  return {
    kind: 'vocab',
    id: spelling,
    level: 'N5',
    kanji: written === kana ? undefined : written,
    kana,
    romaji: wordRomaji(kana, written),
    meaning: '-',
    partOfSpeech: ['noun'],
    ...example,
    ...fields,
  };
}

export const labelled = (spelling: string, ...partOfSpeech: PartOfSpeech[]): VocabItem =>
  word(spelling, { partOfSpeech });

export const pattern = (text: string, patternKana: string, meaning = '-'): GrammarItem => ({
  kind: 'grammar',
  id: text,
  level: 'N4',
  pattern: text,
  patternKana,
  meaning,
  structure: '-',
  ...example,
});

export const kana = (char: string, romaji: string): KanaItem => ({
  kind: 'kana',
  examples: [],
  id: char,
  script: 'hiragana',
  char,
  romaji,
});

const runOf = (units: string[], maxLength: number) =>
  fc.string({ unit: fc.constantFrom(...units), minLength: 1, maxLength });

export const anyKana = runOf(
  'あ い う え お か ぎ し つ づ に の ぱ み や れ わ きょ しゅ ちゃ っと かん りん'.split(' '),
  4,
);
export const anyKanji = runOf([...'食物人日々本𠮟'], 3);
