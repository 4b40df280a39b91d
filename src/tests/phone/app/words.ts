import type { VocabRecord, DeckFile } from '@/domain/content/decks';

const noun = (meaning: string, kanji: string, kana: string, romaji: string): VocabRecord => ({
  id: meaning,
  level: 'N5',
  kanji,
  kana,
  romaji,
  meaning,
  partOfSpeech: ['noun'],
  exampleJa: `${kanji}です。`,
  exampleRuby: `*${kanji}[${kana}]* です。`,
  exampleEn: `It is a ${meaning}.`,
});

const WORDS = [
  noun('cat', '猫', 'ねこ', 'neko'),
  noun('dog', '犬', 'いぬ', 'inu'),
  noun('bird', '鳥', 'とり', 'tori'),
  noun('fish', '魚', 'さかな', 'sakana'),
];

export const N5_DECK: DeckFile = {
  format: 1,
  id: 'n5-vocab',
  level: 'N5',
  version: 1,
  kind: 'vocab',
  items: WORDS,
};
