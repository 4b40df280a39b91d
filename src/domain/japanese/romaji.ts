import { toRomaji } from 'wanakana';

import { soundOut } from './particles';
import { alignReading, kanaOf, parseWords, type RubySegment, textOf } from './ruby';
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

/** A last っ doubles the next word's first letter, so no space can follow it: jukkiro. */
function spellWords(words: readonly (readonly RubySegment[])[]): string {
  const joined: RubySegment[][] = [];
  for (const word of words) {
    const last = joined[joined.length - 1];
    if (last && /[っッ]$/.test(kanaOf(last))) last.push(...word);
    else joined.push([...word]);
  }
  return joined.map(spell).join(' ');
}

/**
 * Hepburn with long vowels spelt out. A last は or へ is taken for the particle unless `written`
 * shows it to be a kanji's reading, as in 歯 and 流派. A phrase is parted where `spaced` parts it,
 * which may end in another form of its last word.
 */
export function wordRomaji(
  kana: string,
  written: string = kana,
  spaced: readonly RubySegment[][] = [],
): string {
  const words = kana.trim().split(/\s+/);
  if (words.length > 1) return spellWords(words.map((text) => [{ text, marked: false }]));
  const leading: RubySegment[][] = [];
  for (const word of spaced.slice(0, -1)) {
    const [text, sound] = [textOf(word), kanaOf(word)];
    if (!written.startsWith(text) || !kana.startsWith(sound) || kana === sound) break;
    leading.push(word);
    [written, kana] = [written.slice(text.length), kana.slice(sound.length)];
  }
  return spellWords([...leading, alignReading(written, kana)]);
}

export function sentenceRomaji(exampleRuby: string): string {
  return spellWords(parseWords(exampleRuby))
    .replace(/‘/g, '“')
    .replace(/’/g, '”')
    .replace(/[.,!?”](?=[a-z“])|[a-z](?=“)/g, '$& ')
    .replace(/ (?=[.,!?”])/g, '');
}
