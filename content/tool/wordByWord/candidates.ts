import type { WordLabel } from '@/domain/content/labels';
import { LEVELS } from '@/domain/content/levels';
import { GAP } from '@/domain/japanese/script';

import type { Lexicon, Match } from './lexicon';
import { type Span, type Token, unvoiced } from './tokens';

/** A stretch of a sentence that is to have one gloss. */
export interface Piece extends Span {
  /** What it can be in this place. */
  candidates: readonly Match[];
  /** Even a lone candidate is only a guess, which a sheet must confirm. */
  isDoubtful: boolean;
}

export const hasLabel = ({ gloss }: Match, ...labels: WordLabel[]): boolean =>
  labels.some((label) => gloss.labels.includes(label));

export const endsIn = ({ forms }: Match, ...last: string[]): boolean =>
  last.includes(forms.at(-1) ?? '');

/** It stands by itself, and only in the places where any word may. */
export const isFree = (match: Match): boolean =>
  !match.gloss.word.includes(GAP) &&
  !hasLabel(match, 'helper') &&
  !match.gloss.labels.every((label) => /^(counter|suffix|prefix)$/.test(label));

/** Those that pass the test, unless none does. */
export function preferring(
  matches: readonly Match[],
  test: (match: Match) => boolean,
): readonly Match[] {
  const preferred = matches.filter(test);
  return preferred.length ? preferred : matches;
}

const rankOf = ({ gloss: { card } }: Match): number => LEVELS.indexOf(card?.level ?? 'N1');

/** A word spelt as listed beats one that only sounds the same, unless that is as common and alike. */
export function pieceOf(span: Span, matches: readonly Match[]): Piece {
  const exact = matches.filter(({ isExact }) => isExact);
  const isRival = (loose: Match): boolean =>
    Boolean(loose.gloss.card) &&
    exact.every(
      (match) =>
        /^[ぁ-ゔ]+$/.test(span.text) &&
        !hasLabel(match, 'helper', 'copula', 'particle') &&
        rankOf(loose) <= rankOf(match) &&
        loose.gloss.labels[0] === match.gloss.labels[0] &&
        loose.forms.join() === match.forms.join(),
    );
  const candidates = exact.length
    ? matches.filter((match) => match.isExact || isRival(match))
    : matches;
  return { text: span.text, reading: span.reading, candidates, isDoubtful: !exact.length };
}

export const TITLE = /^(さん|くん|君|ちゃん|様|さま|氏|先生|部長|課長|社長|教授|選手)/;
const MOTION = /^(行|来|出|帰|戻|寄|伺|参|い|き|おいで)/;
const AFTER_NOUN = /^(が|を|の|は|も|で|と|へ|から|まで|や|より|だ|だった|です|でした)$/;

function isTeForm(token: Token | undefined, lexicon: Lexicon): boolean {
  if (!token || token.stop || token.isParticle || !/.[てで]$/.test(token.text)) return false;
  const exact = lexicon.lookUp(token.text, token.reading).filter(({ isExact }) => isExact);
  const isVerb = (match: Match): boolean =>
    endsIn(match, 'te', 'naide') && !match.inflectedAs?.endsWith('adjective');
  return !exact.length || exact.some(isVerb);
}

/** The matches of the token at `at` that its neighbours allow. */
export function pieceInPlace(tokens: readonly Token[], at: number, lexicon: Lexicon): Piece {
  const [token, before] = [tokens[at]!, tokens[at - 1]];
  const next = token.stop ? '' : (tokens[at + 1]?.text ?? '');
  const asRead = lexicon.lookUp(token.text, token.reading);
  // The second word of a compound may be voiced, even after a space: 保険 会社.
  const all =
    asRead.length || token.text === token.reading
      ? asRead
      : lexicon.lookUp(token.text, unvoiced(token.reading));
  if (token.isParticle) {
    return pieceOf(
      token,
      all.filter((match) => match.isExact && hasLabel(match, 'particle')),
    );
  }

  const helpers = preferring(
    all.filter((match) => match.isExact && hasLabel(match, 'helper')),
    (match) => !endsIn(match, 'imperative'),
  );
  const followsTe = helpers.length > 0 && isTeForm(before, lexicon);
  // やる is as often the main verb: 率先して やる.
  if (followsTe && helpers[0]?.spelt !== 'やる') return pieceOf(token, helpers);
  // 〜て は いる, but not 〜て は いけない.
  const mayHelp =
    followsTe ||
    (helpers.some(({ forms }) => forms[0] !== 'potential') &&
      /^(は|も|ばかり|さえ)$/.test(before?.text ?? '') &&
      isTeForm(tokens[at - 2], lexicon));

  const fitsHere = (match: Match): boolean => {
    if (endsIn(match, 'stem')) return !AFTER_NOUN.test(next) || match.forms.includes('sugiru');
    return !endsIn(match, 'imperative') || /^(と|って|よ|)$/.test(next);
  };
  let matches: readonly Match[] = all.filter((match) => isFree(match) && fitsHere(match));
  if (mayHelp) matches = [...helpers, ...matches];
  // ごろ and ぶり are affixes, which the annotation may yet space.
  if (!matches.some(({ isExact }) => isExact)) {
    const affixes = all.filter((match) => match.isExact && match.gloss.word.includes(GAP));
    if (affixes.length) return { ...pieceOf(token, []), candidates: [...affixes, ...matches] };
  }

  matches = pieceOf(token, matches).candidates;
  matches = preferring(matches, (match) => hasLabel(match, 'name') === TITLE.test(next));
  // 高さ, 広がる and 休み are the listed words, unless the place is one for a verb's stem.
  const takesStem =
    token.stop.startsWith('、') || (next === 'に' && MOTION.test(tokens[at + 2]?.text ?? ''));
  matches = preferring(
    matches,
    (match) => !/^(sa|garu)$/.test(match.forms[0] ?? '') && (takesStem || !endsIn(match, 'stem')),
  );
  if (next === 'な')
    matches = preferring(matches, (match) => hasLabel(match, 'na-adjective', 'noun'));
  const piece = pieceOf(token, matches);
  return mayHelp ? { ...piece, isDoubtful: true } : piece;
}

/** Of a word's labels, the one that it has in this place. */
export function labelInPlace(
  { gloss: { labels }, inflectedAs }: Match,
  next = '',
  role?: WordLabel,
): WordLabel {
  const fitting: (WordLabel | false | undefined)[] = [
    'helper',
    'copula',
    'pattern',
    inflectedAs,
    role,
    next === 'な' && 'na-adjective',
    next === 'の' && labels[0] === 'na-adjective' && 'no-adjective',
    /^(が|を)$/.test(next) && labels[0] !== 'pronoun' && labels[0] !== 'number' && 'noun',
    labels.find((label) => !/^(suru-verb|(in)?transitive)$/.test(label)),
  ];
  return (
    fitting.find((label): label is WordLabel => Boolean(label && labels.includes(label))) ??
    labels[0]!
  );
}
