import { readFileSync } from 'node:fs';

import type { GrammarRecord, KanaRecord, VocabRecord } from '@/domain/content/decks';

const itemsOf = (deckId: string) =>
  JSON.parse(readFileSync(`dist/decks/${deckId}.json`, 'utf8')).items;

export const N5_WORDS: VocabRecord[] = itemsOf('n5-vocab');
export const N5_PATTERNS: GrammarRecord[] = itemsOf('n5-grammar');
export const N1_PATTERNS: GrammarRecord[] = itemsOf('n1-grammar');
export const KANA: KanaRecord[] = itemsOf('kana');

export function n5Word(written: string): VocabRecord {
  const word = N5_WORDS.find(({ kanji, kana }) => (kanji ?? kana) === written);
  if (!word) throw new Error(`${written} is not in the N5 deck`);
  return word;
}

/** The card that a new learner sees first. */
export const FIRST_WORD = N5_WORDS[0]!;
