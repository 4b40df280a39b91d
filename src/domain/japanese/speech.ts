import { type Example, type Item, type VocabItem, writtenForm } from '@/domain/content/items';
import type { Level } from '@/domain/content/levels';

import { HOMOGRAPHS, WORDS_READ_TWO_WAYS } from './homographs';
import { soundOut } from './particles';
import { itemRuby, kanaOf, parseWords, type RubySegment, textOf } from './ruby';
import { GAP, inKatakana } from './script';

/** A voice's own dictionary can be trusted to hold these levels' words. */
const COMMON_LEVELS: readonly Level[] = ['N5', 'N4', 'N3'];

const isHomograph = ({ text, reading }: RubySegment): boolean =>
  reading !== undefined && HOMOGRAPHS.has(text);

/** Kanji give a voice the pitch that tells 箸 from 橋, but a right reading matters more. */
function isSafeAsWritten({ level, kanji = '' }: Pick<VocabItem, 'level' | 'kanji'>): boolean {
  return (
    COMMON_LEVELS.includes(level) &&
    /^[ぁ-ヿ一-鿿々]+$/.test(kanji) &&
    !WORDS_READ_TWO_WAYS.has(kanji)
  );
}

/** A voice may take any hiragana は or へ for the particle, but never a katakana one. */
function unambiguousKana(word: readonly RubySegment[]): string {
  const kana = kanaOf(word);
  return /[はへ]/.test(kana) ? inKatakana(soundOut(word)).replace(/ /g, '') : kana;
}

/** The text that makes a Japanese voice say the item by its stored reading. */
export function spokenReading(item: Item): string {
  if (item.kind === 'kana') return inKatakana(item.char);
  const words =
    item.kind === 'vocab'
      ? [itemRuby(item)]
      : item.patternKana.split(/\s+/).map((text) => [{ text, marked: false }]);
  // A voice would say the gap aloud, or lengthen the vowel before it.
  return words.map(unambiguousKana).join('').split(GAP).filter(Boolean).join('、');
}

/** The item as a voice should get it: a common word as written, and all else by its reading. */
export function spokenWord(item: Item): string {
  const keepsKanji =
    item.kind === 'vocab' && isSafeAsWritten(item) && !itemRuby(item).some(isHomograph);
  return keepsKanji ? writtenForm(item) : spokenReading(item);
}

/**
 * The example with any homograph in kana, and the studied word too unless it is common. Other words
 * keep their kanji, from which a voice gets word breaks and pitch.
 */
export function spokenSentence({ ruby, word: studied }: Example): string {
  const keepsKanji = studied !== undefined && isSafeAsWritten(studied);
  const mustSpellOut = (segment: RubySegment): boolean =>
    isHomograph(segment) || (segment.marked && segment.reading !== undefined && !keepsKanji);
  return parseWords(ruby)
    .map((word) => (word.some(mustSpellOut) ? unambiguousKana(word) : textOf(word)))
    .join('');
}
