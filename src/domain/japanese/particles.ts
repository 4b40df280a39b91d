import type { RubySegment } from './ruby';
import { inKatakana } from './script';

const WORD_END = '(?![ぁ-ヿ])|(?=・)';
/** Laughter and the like, where a last は or へ is only a syllable. */
const NOT_AFTER = '(?<!^[あわ]|[はへ]|いろ|^え|^て(?=へ))';
const SET_PHRASES = [
  '(?<=[でて])は(?=ない|なく|なかっ|あり|ある|いけ|なら|いられ|また)',
  '(?<=と)は(?=いえ|いう|かぎら)',
  '(?<=に)は(?=いか|いられ|およば)',
  '(?<=それ|これ)は',
];
const PARTICLE = new RegExp(
  [`${NOT_AFTER}[はへ](?:${WORD_END})`, ...SET_PHRASES, '(?<=[ぁ-ヶ]{2})は(?=[ァ-ヶ])'].join('|'),
  'g',
);

/**
 * One word's kana with the particles は, へ and を respelt as they sound, and a space on each side
 * of one that parts two words (気をつける). The reading of a kanji is never a particle, so readings
 * come back in katakana.
 */
export function soundOut(word: readonly RubySegment[]): string {
  return word
    .map(({ text, reading }) => (reading ? inKatakana(reading) : text))
    .join('')
    .replace(PARTICLE, (particle: string, at: number, kana: string) => {
      const sound = particle === 'は' ? 'わ' : 'え';
      return /[ぁ-ヶ]/.test(kana.charAt(at + 1)) ? ` ${sound} ` : sound;
    })
    .replace(/[をヲ]/g, ' お ')
    .replace(/(^|[〜「『（]) | (?![ぁ-ヶ])/g, '$1');
}
