import { readFileSync } from 'node:fs';

import type { VocabRecord } from '@/domain/content/decks';

export const N5_WORDS: VocabRecord[] = JSON.parse(
  readFileSync('dist/decks/n5-vocab.json', 'utf8'),
).items;

export function n5Word(written: string): VocabRecord {
  const word = N5_WORDS.find(({ kanji, kana }) => (kanji ?? kana) === written);
  if (!word) throw new Error(`${written} is not in the N5 deck`);
  return word;
}

/** The card that a new learner sees first. */
export const FIRST_WORD = N5_WORDS[0]!;
