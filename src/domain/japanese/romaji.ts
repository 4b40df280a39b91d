import { toRomaji } from 'wanakana';

import { soundOut } from './particles';
import { alignReading, parseWords, type RubySegment } from './ruby';
import { inHiragana } from './script';

/** Sounds of loanwords, which wanakana spells kana by kana (ふぁ as fua). */
const LOAN_SOUNDS: Record<string, string> = {
  いぇ: 'ye',
  うぃ: 'wi',
  うぇ: 'we',
  うぉ: 'wo',
  ゔぁ: 'va',
  ゔぃ: 'vi',
  ゔぇ: 've',
  ゔぉ: 'vo',
  くぁ: 'kwa',
  くぃ: 'kwi',
  くぇ: 'kwe',
  くぉ: 'kwo',
  ぐぁ: 'gwa',
  しぇ: 'she',
  じぇ: 'je',
  すぃ: 'si',
  ずぃ: 'zi',
  ちぇ: 'che',
  つぁ: 'tsa',
  つぃ: 'tsi',
  つぇ: 'tse',
  つぉ: 'tso',
  てぃ: 'ti',
  てゅ: 'tyu',
  でぃ: 'di',
  でゅ: 'dyu',
  とぅ: 'tu',
  どぅ: 'du',
  ふぁ: 'fa',
  ふぃ: 'fi',
  ふぇ: 'fe',
  ふぉ: 'fo',
  ふゅ: 'fyu',
};
const LOAN_SOUND = new RegExp(`(っ?)(${Object.keys(LOAN_SOUNDS).join('|')})`, 'g');

function spellLoanSound(_match: string, stop: string, kana: string): string {
  const sound = LOAN_SOUNDS[kana] ?? kana;
  if (!stop) return sound;
  return (sound.startsWith('ch') ? 't' : sound.charAt(0)) + sound;
}

function hepburn(kana: string): string {
  return toRomaji(inHiragana(kana).replace(LOAN_SOUND, spellLoanSound))
    .replace(/([aeiou])(-+)/g, (_match, vowel: string, marks: string) =>
      vowel.repeat(marks.length + 1),
    )
    .replace(/n-/g, 'nn');
}

const spell = (word: readonly RubySegment[]): string => hepburn(soundOut(word));

/**
 * Hepburn with long vowels spelt out. A last は or へ is taken for the particle unless `written`
 * shows it to be a kanji's reading, as in 歯 and 流派.
 */
export function wordRomaji(kana: string, written: string = kana): string {
  const words = kana.trim().split(/\s+/);
  if (words.length === 1) return spell(alignReading(written, kana));
  return words.map((text) => spell([{ text, marked: false }])).join(' ');
}

export function sentenceRomaji(exampleRuby: string): string {
  return parseWords(exampleRuby)
    .map(spell)
    .join(' ')
    .replace(/‘/g, '“')
    .replace(/’/g, '”')
    .replace(/[.,!?”](?=[a-z“])|[a-z](?=“)/g, '$& ')
    .replace(/ (?=[.,!?”])/g, '');
}
