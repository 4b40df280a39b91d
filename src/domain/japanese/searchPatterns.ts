import { toHiragana } from 'wanakana';

import { escapeRegExp, GAP, inHiragana, inKatakana } from './script';

/** How closely a text matches; lower is better. */
export const Match = { exact: 0, close: 1, start: 2, wordStart: 3, inside: 4 } as const;

export interface Matcher {
  /** Finds every text that `rank` would accept, also among many joined by line breaks. */
  finder: RegExp;
  /** A `Match` for a text that `finder` has found. */
  rank: (text: string) => number;
}

/** The rank of a text that is not matched after all. */
export const NO_MATCH = Match.inside + 1;

/** The same matcher for weaker evidence, which never ranks above `best`. */
export const atBest = (best: number, matcher: Matcher | undefined): Matcher | undefined =>
  matcher && { ...matcher, rank: (text) => Math.max(best, matcher.rank(text)) };

const FILLER = `[ ~'・、${GAP}]*`;

/** Matches a spelling: `exact` to the letter, `loose` with the slips that learners make. */
function spellingMatcher(exact: readonly string[], loose: readonly string[]): Matcher {
  const source = loose.join(FILLER);
  const start = new RegExp(`^${FILLER}${source}`, 'i');
  const close = new RegExp(`^${FILLER}${source}${FILLER}$`, 'i');
  const whole = new RegExp(`^${exact.join(' ?')}$`, 'i');
  const rank = (text: string): number => {
    if (!start.test(text)) return Match.inside;
    if (whole.test(text)) return Match.exact;
    return close.test(text) ? Match.close : Match.start;
  };
  return { finder: new RegExp(source, 'gi'), rank };
}

/** Kana by their vowel, with the kana that make it long. */
const VOWEL_ROWS = [
  ['あかがさざただなはばぱまやらわぁゃ', 'あ'],
  ['いきぎしじちぢにひびぴみりぃ', 'い'],
  ['うくぐすずつづぬふぶぷむゆるゔぅゅ', 'う'],
  ['えけげせぜてでねへべぺめれぇ', 'えい'],
  ['おこごそぞとどのほぼぽもよろぉょ', 'おう'],
] as const;
/** Kana that sound alike, which learners type for each other: ウィルス for ウイルス, uo for ウォ. */
const SAME_SOUND: Record<string, string> = Object.fromEntries(
  'あぁ いぃ うぅ えぇ おぉを ぁあ ぃい ぅう ぇえ ぉお ずづ じぢ'
    .split(' ')
    .map((kana) => [kana.charAt(0), kana]),
);
/** は and へ sound so only as particles, which start no word: わか is not 墓. */
const PARTICLES: Record<string, string> = { わ: 'は', え: 'へ' };
/** Most loanwords spell ヴ and its small vowel with one of these. */
const V_AS_B: Record<string, string> = { ぁ: 'バ', ぃ: 'ビ', ぇ: 'ベ', ぉ: 'ボ' };

const eitherScript = (kana: string): string => `[${kana}${inKatakana(kana)}]`;

const isKana = (letter: string): boolean => /[ぁ-ゔー]/.test(letter);
const lengthenersOf = (kana = '?'): string =>
  VOWEL_ROWS.find(([row]) => row.includes(kana))?.[1] ?? '';

const exactKana = (letters: readonly string[]): string[] =>
  letters.map((letter) => (isKana(letter) ? eitherScript(letter) : escapeRegExp(letter)));

const looseKana = (letters: readonly string[]): string[] =>
  letters.map((letter, index) => {
    if (!isKana(letter)) return escapeRegExp(letter);
    const lengtheners = lengthenersOf(letters[index - 1]);
    if (letter === 'ー') return eitherScript(letter + lengtheners);
    const mark = lengtheners.includes(letter) ? 'ー' : '';
    if (letter === 'ゔ') return eitherScript(letter + (V_AS_B[letters[index + 1] ?? ''] ?? 'ブ'));
    const [alike, particle = ''] = [SAME_SOUND[letter] ?? letter, PARTICLES[letter]];
    if (particle && !index) return `(?:${eitherScript(alike)}|${GAP} ?${particle})`;
    const source = eitherScript(alike + particle + mark);
    return letters[index - 1] === 'ゔ' && letter in V_AS_B ? `${source}?` : source;
  });

/** Matches Japanese text in either kana script, with a long vowel spelt either way. */
export function japaneseMatcher(query: string): Matcher {
  const letters = [...inHiragana(query).replace(/ /g, '')];
  return spellingMatcher(exactKana(letters), looseKana(letters));
}

const LONG_VOWELS: Record<string, string> = { a: 'aa', i: 'ii', u: 'uu', e: 'e[ei]', o: 'o[ou]' };
/** A vowel with a macron, a circumflex or a keyboard's hyphen, or any other letter. */
const ROMAJI_LETTER = /[aeiou][\u0304\u0302-]|[a-z']/g;

/** Matches stored romaji, whichever way the query spells long vowels and ん. */
export function romajiMatcher(query: string): Matcher | undefined {
  const decomposed = query.normalize('NFD');
  if (!/^[a-z][a-z' \u0304\u0302-]*$/.test(decomposed)) return undefined;
  const hepburn = decomposed.replace(/m(?=[bpm])|nn(?![aeiouy])/g, 'n').replace(/cch/g, 'tch');
  const letters: string[] = hepburn.match(ROMAJI_LETTER) ?? [];
  const exact = letters.map((letter) => (letter[1] && LONG_VOWELS[letter.charAt(0)]) || letter);
  // Learners leave long vowels short (seiyu), mix up oo and ou, and are taught ee for ei.
  const loose = exact.map((letter, index) => {
    if (letters[index - 1] === 'o' && /^[ou]$/.test(letter)) return '[ou]';
    if (letters[index - 1] === 'e' && letter === 'e') return '[ei]';
    return letter in LONG_VOWELS ? `${LONG_VOWELS[letter]}?` : letter;
  });
  return spellingMatcher(exact, loose);
}

interface TypedKana {
  kana: string;
  /** A half syllable that is left. */
  consonants: string;
}

/**
 * Romaji as a Japanese keyboard takes it (si, tuduku, konnichiha). Many type ん as nn, so kinnen
 * has a second reading, きんえん.
 */
export function keyboardReadings(query: string): TypedKana[] {
  // Alone, n starts な or に, and is not ん. A last ly is English, and not half of a small ゃ.
  if (query === 'n' || query.endsWith('ly')) return [];
  const keys = query
    .normalize('NFD')
    .replace(/[\u0304\u0302]/g, '-')
    // An n that ends a word is ん, whatever follows.
    .replace(/n (?=[aeiouy])|m(?=[bp])/g, "n'")
    .replace(/tch/g, 'cch')
    .replace(/[ /,]/g, '');
  return [...new Set([keys, keys.replace(/nn'?/g, "n'")])].flatMap((each) => {
    const [, kana, consonants = ''] = /^([ぁ-ゔー]+)([a-z]{0,2})$/.exec(toHiragana(each)) ?? [];
    return kana && !kana.includes('んん') ? { kana, consonants } : [];
  });
}

/** Matches kana with what a keyboard made of romaji, whose long vowels may be left short. */
export function keyboardMatcher({ kana, consonants }: TypedKana): Matcher {
  const letters = [...kana];
  const loose = looseKana(letters).map(
    (source, index) => source + (lengthenersOf(letters[index]).includes('う') ? '[うー]?' : 'ー?'),
  );
  if (!consonants) return spellingMatcher(exactKana(letters), loose);

  const nextKana = [...'aiueo'].map((vowel) => toHiragana(consonants + vowel).charAt(0)).join('');
  const { finder } = spellingMatcher([], [...loose, eitherScript(nextKana)]);
  // Half a syllable is weak evidence: the query may as well be English.
  return { finder, rank: () => Match.inside };
}
