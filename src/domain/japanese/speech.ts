import type { Example, Item } from '@/domain/content/items';

import { soundOut } from './particles';
import { itemRuby, kanaOf, parseWords, type RubySegment, textOf } from './ruby';
import { GAP, inKatakana } from './script';

/** Spellings with several everyday readings, between which a voice can only guess. */
const HOMOGRAPHS = new Set(
  `方 何 後 中 間 角 風 空 表 金 実 生 家 他 上 下 辛 開 止 入 描 通 弾 臭 注 汚 一日 十分 上手 下手
  人気 市場 大分 一行 最中 色紙 工夫 生物 寒気 目下 一目 見物 何人 一時`.split(/\s+/),
);

/** A voice may take any hiragana は or へ for the particle, but never a katakana one. */
function unambiguousKana(word: readonly RubySegment[]): string {
  const kana = kanaOf(word);
  return /[はへ]/.test(kana) ? inKatakana(soundOut(word)).replace(/ /g, '') : kana;
}

/** The text that makes a Japanese voice say the item by its stored reading. */
export function spokenWord(item: Item): string {
  if (item.kind === 'kana') return inKatakana(item.char);
  const words =
    item.kind === 'vocab'
      ? [itemRuby(item)]
      : item.patternKana.split(/\s+/).map((text) => [{ text, marked: false }]);
  // A voice would say the gap aloud, or lengthen the vowel before it.
  return words.map(unambiguousKana).join('').split(GAP).filter(Boolean).join('、');
}

/**
 * The example with the studied word and any homograph in kana. Other words keep their kanji, from
 * which a voice gets word breaks and pitch.
 */
export function spokenSentence({ ruby }: Example): string {
  const mustSpellOut = ({ text, reading, marked }: RubySegment): boolean =>
    reading !== undefined && (marked || HOMOGRAPHS.has(text));
  return parseWords(ruby)
    .map((word) => (word.some(mustSpellOut) ? unambiguousKana(word) : textOf(word)))
    .join('');
}
