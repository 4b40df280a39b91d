import type { GrammarRecord, VocabRecord, DeckFile } from '@/domain/content/decks';
import type { Level } from '@/domain/content/levels';

const example = {
  exampleJa: '水を飲みます。',
  exampleRuby: '水[みず] を 飲[の]みます。',
  exampleEn: 'I drink water.',
};
const numbered = <Value>(count: number, make: (number: number) => Value): Value[] =>
  Array.from({ length: count }, (_, index) => make(index + 1));

/** Its items are `n5-word-1` and so on, meaning "N5 word 1". */
export function wordDeck(level: Level, count: number, version = 1): DeckFile {
  const prefix = level.toLowerCase();
  const items = numbered<VocabRecord>(count, (number) => ({
    id: `${prefix}-word-${number}`,
    level,
    kanji: '水',
    kana: 'みず',
    romaji: 'mizu',
    meaning: `${level} word ${number}`,
    partOfSpeech: ['noun'],
    ...example,
  }));
  return { format: 1, id: `${prefix}-vocab`, level, version, kind: 'vocab', items };
}

/** Its items are `n5-pattern-1` and so on. */
function grammarDeck(level: Level, count: number): DeckFile {
  const prefix = level.toLowerCase();
  const items = numbered<GrammarRecord>(count, (number) => ({
    id: `${prefix}-pattern-${number}`,
    level,
    pattern: '〜ます',
    patternKana: '〜ます',
    structure: 'Verb stem + ます',
    meaning: `${level} pattern ${number}`,
    ...example,
  }));
  return { format: 1, id: `${prefix}-grammar`, level, version: 1, kind: 'grammar', items };
}

const KANA_DECK: DeckFile = {
  format: 1,
  id: 'kana',
  level: 'KANA',
  version: 1,
  kind: 'kana',
  items: [
    { id: 'kana-a', script: 'hiragana', char: 'あ', romaji: 'a' },
    { id: 'kana-i', script: 'hiragana', char: 'い', romaji: 'i' },
    { id: 'kana-u', script: 'hiragana', char: 'う', romaji: 'u' },
  ],
};

export const TEST_DECKS = [KANA_DECK, wordDeck('N5', 30), grammarDeck('N5', 3), wordDeck('N4', 5)];
