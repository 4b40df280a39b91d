import type { Example, GrammarItem, VocabItem } from '@/domain/content/items';
import type { ExplainedWord } from '@/domain/content/wordByWord';
import { GAP } from '@/domain/japanese/script';

import { hasLabel } from './candidates';
import { glossesOfCard, withoutGaps } from './glosses';
import type { Lexicon, Match } from './lexicon';
import { joined, type Token } from './tokens';

/** Only these endings are spaced from their word: 勉強 します, 高く ない, 行きません でした. */
export function isSpacedEnding(match: Match, tokens: readonly Token[]): boolean {
  const { text } = tokens.at(-1)!;
  if (match.forms.at(-1) === 'politePastNegative' && text === 'でした') return true;
  if (match.inflectedAs === 'i-adjective')
    return (
      /^(な[いかくけ]|ありません)/.test(text) &&
      tokens.length === 2 &&
      match.spelt.length <= tokens[0]!.text.length
    );
  return match.inflectedAs === 'suru-verb' && joined(tokens.slice(0, -1)).text === match.spelt;
}

/** The runs of tokens from `at` that no punctuation breaks, the longest first. */
export function runsFrom(
  tokens: readonly Token[],
  at: number,
  goesOn: (run: Token[]) => boolean,
): Token[][] {
  const runs = [tokens.slice(at, at + 1)];
  while (at + runs.length < tokens.length && !runs[0]!.at(-1)!.stop && goesOn(runs[0]!)) {
    runs.unshift(tokens.slice(at, at + runs.length + 1));
  }
  return runs;
}

/** The studied word from the marked token at `at`: always its own card, in the example's sense. */
export function studiedWord(
  card: VocabItem,
  example: Example,
  tokens: readonly Token[],
  at: number,
  lexicon: Lexicon,
): { run: Token[]; match: Match } {
  const own = glossesOfCard(card)[card.examples.indexOf(example)]!;
  const runs = runsFrom(tokens, at, (run) => run.slice(0, -2).every(({ isMarked }) => isMarked));
  for (const run of runs) {
    const { text, reading } = joined(run);
    const isOneWord = (match: Match): boolean =>
      run.length === 1 ||
      run.at(-1)!.isAttached ||
      isSpacedEnding(match, run) ||
      (run.at(-1)!.isMarked && joined(run.slice(0, -1)).text.length < match.spelt.length);
    const match = lexicon
      .lookUp(text, reading)
      .find((each) => each.gloss.card === card && isOneWord(each));
    if (match) return { run, match: { ...match, gloss: own } };
  }
  const run = runs.find((each) => each.every(({ isMarked }) => isMarked))!;
  return { run, match: { gloss: own, spelt: withoutGaps(own.word), isExact: true, forms: [] } };
}

/** The marked tokens that are the pattern itself, and not a word that it is attached to. */
export function patternTokens(
  pattern: GrammarItem,
  tokens: readonly Token[],
  lexicon: Lexicon,
): Set<Token> {
  const names = [
    pattern.pattern,
    pattern.patternKana.replaceAll(' ', ''),
    ...(pattern.spellings ?? []),
  ];
  const isInPattern = (text: string): boolean => names.some((name) => name.includes(text));
  const own = new Set<Token>();
  let hasBegun = false;
  for (const token of tokens) {
    const matches = lexicon.lookUp(token.text, token.reading);
    const isOwn: boolean =
      token.isParticle ||
      isInPattern(token.text) ||
      matches.some(
        (match) =>
          hasLabel(match, 'copula') || (match.spelt.length > 1 && isInPattern(match.spelt)),
      ) ||
      // Once the pattern has begun, kana are its own in some other form: もん じゃ ありません.
      (token.text === token.reading &&
        (hasBegun ||
          (!matches.some(({ isExact }) => isExact) && isInPattern(token.text.slice(0, 2)))));
    if (token.isMarked && isOwn) own.add(token);
    hasBegun =
      token.isMarked &&
      (hasBegun || (isOwn && !token.isParticle) || (!isOwn && /[てで]$/.test(token.text)));
  }
  return own;
}

/** All that is marked, glossed by its pattern. The parts of a two-part pattern are joined by 〜. */
export function patternWord(pattern: GrammarItem, tokens: readonly Token[]): ExplainedWord {
  const spans = tokens.flatMap((token, at) => {
    if (!token.isMarked) return [];
    const resumes =
      !tokens[at - 1]?.isMarked && tokens.slice(0, at).some(({ isMarked }) => isMarked);
    return resumes ? [{ text: GAP, reading: GAP }, token] : [token];
  });
  return {
    ...joined(spans),
    dictionaryForm: pattern.pattern,
    dictionaryReading: pattern.patternKana.replaceAll(' ', ''),
    label: 'pattern',
    meaning: pattern.meaning,
    forms: [],
    itemId: pattern.id,
  };
}
