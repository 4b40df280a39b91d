import { toHiragana } from 'wanakana';

import { keyboardReadings } from './searchPatterns';

/** Patterns are listed in the plain form, and have no class to inflect by. */
const PLAIN_ENDINGS: [RegExp, string][] = [
  [/(?:あり)?ません$/, 'ない'],
  [/りません$/, 'らない'],
  [/きません$/, 'かない'],
  [/いません$/, 'わない'],
  [/り?ます$/, 'る'],
  [/します$/, 'する'],
  [/きます$/, 'く'],
  [/います$/, 'う'],
  [/です$/, 'だ'],
  [/(?<=い)です$/, ''],
];
/** The word within what is typed around it. */
const BARE_WORDS: [RegExp, string][] = [
  // お水, 学校に, 子供たち.
  [/^[おご]?([ァ-ー一-鿿々]+)(?:たち)?(?:[はがをにへでともの]{1,2}|から|まで|です)?$/, '$1'],
  [/^\d+(?=[ァ-鿿])/, ''],
  // E-mail, bigger, happily, cheapest.
  [/(?<=[a-z])-(?=[a-z])/g, ''],
  [/(\w)\1(?:er|est)$/, '$1'],
  [/i(?:er|est|ly)$/, 'y'],
  [/(?<=\w{3})(?:er|est|ly)$/, ''],
];

const rewritten = (text: string, rules: [RegExp, string][]): string[] =>
  rules.map((rule) => text.replace(...rule)).filter((result) => result !== text);

/** What to look for, in turn, when a query finds nothing. These would crowd one that does. */
export function retriesOf(query: string): string[] {
  const isMixed = /[ぁ-鿿]/.test(query) && /[a-z]/.test(query);
  if (isMixed) return [query.replace(/[a-z][a-z'-]*/g, (romaji) => toHiragana(romaji))];
  const japanese = keyboardReadings(query)[0]?.kana ?? query;
  return [...rewritten(japanese, PLAIN_ENDINGS), ...rewritten(query, BARE_WORDS)];
}
