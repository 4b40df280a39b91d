import type { VocabItem } from '@/domain/content/items';

import { GAP, inHiragana } from './script';

export interface Count {
  count: number | 'howMany';
  /** The usual one first. One is irregular unless it is the plain number and the plain counter. */
  readings: { kana: string; isIrregular: boolean }[];
}

const NUMBERS = 'いち に さん よん ご ろく なな はち きゅう じゅう なん'.split(' ');

/** A counter's readings from one to ten and "how many", without those that are not used. */
export function countsOf({ counts = [], kana: counter }: VocabItem): Count[] {
  return counts.flatMap((readings, index): Count[] => {
    const regular = inHiragana(NUMBERS[index] + counter.replace(GAP, ''));
    if (!readings.length) return [];
    return [
      {
        count: index === NUMBERS.length - 1 ? 'howMany' : index + 1,
        readings: readings.map((kana) => ({ kana, isIrregular: inHiragana(kana) !== regular })),
      },
    ];
  });
}
