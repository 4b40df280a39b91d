import { toHiragana, toRomaji } from 'wanakana';

import { escapeRegExp, GAP, inHiragana, inKatakana } from './script';

/** How closely a text matches; lower is better. */
export const Match = { exact: 0, close: 1, start: 2, wordStart: 3, inside: 4, none: 5 } as const;
export type Matcher = (text: string) => number;

const FILLER = `[ ~'${GAP}]*`;

/** Matches a spelling: `exact` to the letter, `loose` with the slips that learners make. */
function spellingMatcher(exact: readonly string[], loose: readonly string[]): Matcher {
  const source = loose.join(FILLER);
  const inside = new RegExp(source, 'i');
  const start = new RegExp(`^${FILLER}${source}`, 'i');
  const close = new RegExp(`^${FILLER}${source}${FILLER}$`, 'i');
  const whole = new RegExp(`^${exact.join(' ?')}$`, 'i');
  return (text) => {
    if (!inside.test(text)) return Match.none;
    if (!start.test(text)) return Match.inside;
    if (whole.test(text)) return Match.exact;
    return close.test(text) ? Match.close : Match.start;
  };
}

const LENGTHENERS: Record<string, string> = { a: 'あ', i: 'い', u: 'う', e: 'えい', o: 'おう' };
/** Kana that sound alike, which learners type for each other. */
const SAME_SOUND: Record<string, string> = { わ: 'は', え: 'へ', お: 'を', ず: 'づ', じ: 'ぢ' };

const eitherScript = (kana: string): string => `[${kana}${inKatakana(kana)}]`;

const isKana = (letter: string): boolean => /[ぁ-ゔー]/.test(letter);
const lengthenersOf = (kana = ''): string => LENGTHENERS[toRomaji(kana).slice(-1)] ?? '';

/**
 * Matches Japanese text in either kana script, with a long vowel spelt either way. A query that
 * came from romaji (`fromRomaji`) may also have left a long vowel short.
 */
export function japaneseMatcher(query: string, { fromRomaji = false } = {}): Matcher {
  const letters = [...inHiragana(query).replace(/\s/g, '')];
  const exact = letters.map((letter) =>
    isKana(letter) ? eitherScript(letter) : escapeRegExp(letter),
  );
  const loose = letters.map((letter, index) => {
    if (!isKana(letter)) return escapeRegExp(letter);
    const lengtheners = lengthenersOf(letters[index - 1]);
    if (letter === 'ー') return eitherScript(letter + lengtheners);
    const alike = letter + (SAME_SOUND[letter] ?? '') + (lengtheners.includes(letter) ? 'ー' : '');
    const mayBeLong = fromRomaji && /^[うお]/.test(lengthenersOf(letter));
    return eitherScript(alike) + (mayBeLong ? 'う?' : '');
  });
  return spellingMatcher(exact, loose);
}

const LONG_VOWELS: Record<string, string> = { a: 'aa', i: 'ii', u: 'uu', e: 'e[ei]', o: 'o[ou]' };
/** A vowel with a macron, a circumflex or a keyboard's hyphen, or any other letter. */
const ROMAJI_LETTER = /[aeiou][\u0304\u0302-]|[a-z']/g;

/** Matches stored romaji, whichever way the query spells long vowels and ん. */
export function romajiMatcher(query: string): Matcher | undefined {
  const decomposed = query.normalize('NFD');
  if (!/^[a-z][a-z' \u0304\u0302-]*$/.test(decomposed)) return undefined;
  const hepburn = decomposed.replace(/m(?=[bpm])/g, 'n').replace(/cch/g, 'tch');
  const letters: string[] = hepburn.match(ROMAJI_LETTER) ?? [];
  const exact = letters.map((letter) => (letter[1] && LONG_VOWELS[letter.charAt(0)]) || letter);
  // Learners leave long vowels short (seiyu), and mix up oo and ou.
  const loose = exact.map((letter, index) => {
    if (letters[index - 1] === 'o' && /^[ou]$/.test(letter)) return '[ou]';
    return letter in LONG_VOWELS ? `${LONG_VOWELS[letter]}?` : letter;
  });
  return spellingMatcher(exact, loose);
}

/** Matches kana with romaji as a Japanese keyboard takes it: si, tuduku, konnichiha. */
export function keyboardMatcher(query: string): Matcher | undefined {
  const keys = query
    .normalize('NFD')
    .replace(/[\u0304\u0302]/g, '-')
    .replace(/ /g, '');
  const [, kana, unfinished] = /^([ぁ-ゔー]+)([a-z]{0,2})$/.exec(toHiragana(keys)) ?? [];
  if (!kana) return undefined;
  const match = japaneseMatcher(kana, { fromRomaji: true });
  // Half a syllable is weak evidence: the query may as well be English.
  return unfinished ? (text) => Math.max(match(text), Match.inside) : match;
}

const ASIDE = '(?: ?\\([^)]*\\) ?)?';

/** Matches English from the start of a word. "wake up" is all of "to wake (someone) up". */
export function meaningMatcher(query: string): Matcher {
  const source = query.replace(/^to /, '').split(' ').map(escapeRegExp).join(`${ASIDE} `);
  const sense = `${ASIDE}(?:to (?:be )?|an? |the )?${source}[.!?]?${ASIDE}(?:$|[;,])`;
  const wordStart = new RegExp(`\\b${source}`, 'i');
  const word = new RegExp(`\\b${source}\\b`, 'i');
  const firstSense = new RegExp(`^${sense}`, 'i');
  const laterSense = new RegExp(`[;,] ${sense}`, 'i');
  return (meaning) => {
    if (!wordStart.test(meaning)) return Match.none;
    if (firstSense.test(meaning)) return Match.exact;
    if (laterSense.test(meaning)) return Match.close;
    return word.test(meaning) ? Match.start : Match.wordStart;
  };
}
