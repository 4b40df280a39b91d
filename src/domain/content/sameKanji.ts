import { kanjiIn } from '@/domain/japanese/script';

import type { Item, VocabItem } from './items';

export interface KanjiFamily {
  kanji: string;
  words: VocabItem[];
}

/** For each kanji of the word, the others of `items` that have it, in their given order. */
export function sameKanji(word: VocabItem, items: readonly Item[]): KanjiFamily[] {
  return kanjiIn(word.kanji ?? '')
    .map((kanji) => ({
      kanji,
      words: items.filter(
        (other): other is VocabItem =>
          other.kind === 'vocab' && other.id !== word.id && Boolean(other.kanji?.includes(kanji)),
      ),
    }))
    .filter(({ words }) => words.length > 0);
}
