import { toHiragana, toKatakana } from 'wanakana';

/** Stands for the rest of a word or sentence, in affixes and grammar patterns. */
export const GAP = '〜';

const KANJI = '\\u3400-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{3ffff}々〆〇ヶヵ';
const DIGITS = '0-9０-９';

/** The source of a `u` regular expression for a run of kanji, digits or Latin letters. */
export const NEEDS_READING = `(?:[${DIGITS}][.,](?=[${DIGITS}])|[${KANJI}${DIGITS}A-Za-zＡ-Ｚａ-ｚ%％])+`;

/** Changes katakana only: ー, kanji, Latin letters and punctuation stay. */
export const inHiragana = (text: string): string =>
  text.replace(/[ァ-ヴ]+/g, (run) => toHiragana(run));

/** Changes hiragana only. */
export const inKatakana = (text: string): string =>
  text.replace(/[ぁ-ゔ]+/g, (run) => toKatakana(run));

export const escapeRegExp = (text: string): string => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

const ONE_KANJI = new RegExp(`(?![々〆〇ヶヵ])[${KANJI}]`, 'gu');

/** Each different kanji of the text, without the signs that only stand among them. */
export const kanjiIn = (text: string): string[] => [...new Set(text.match(ONE_KANJI))];
