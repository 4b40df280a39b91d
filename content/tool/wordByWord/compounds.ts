import type { WordLabel } from '@/domain/content/labels';
import { GAP } from '@/domain/japanese/script';

import { endsIn, hasLabel, isFree, type Piece, pieceOf, preferring, TITLE } from './candidates';
import type { Lexicon, Match } from './lexicon';
import { numberMatch } from './numbers';
import { type Span, type Token, unvoiced } from './tokens';

/** What a part of a word is, which limits what may follow it. */
export type Role = 'start' | 'prefix' | 'number' | 'counter' | 'noun' | 'stem' | 'suffix';

export interface Part extends Piece {
  role: Role;
}

export const LABEL_OF_ROLE: Partial<Record<Role, WordLabel>> = {
  prefix: 'prefix',
  counter: 'counter',
  suffix: 'suffix',
};

interface Cut {
  text: number;
  reading: number;
}

/** Where a token can be cut. A run of kanji has one reading, which may part anywhere. */
function cutsOf({ segments }: Token): Cut[] {
  const cuts: Cut[] = [];
  const start = { text: 0, reading: 0 };
  for (const { text, reading } of segments) {
    for (let at = 1; at <= text.length; at++) {
      const sounds = !reading
        ? [at]
        : at === text.length
          ? [reading.length]
          : [...Array(reading.length).keys()].slice(1);
      cuts.push(
        ...sounds.map((sound) => ({ text: start.text + at, reading: start.reading + sound })),
      );
    }
    start.text += text.length;
    start.reading += (reading ?? text).length;
  }
  return cuts;
}

const isSuffix = (match: Match): boolean =>
  match.gloss.word.startsWith(GAP) || hasLabel(match, 'suffix');
const isPrefix = (match: Match): boolean =>
  match.gloss.word.endsWith(GAP) || hasLabel(match, 'prefix');
const isNoun = (match: Match): boolean =>
  isFree(match) &&
  !match.forms.length &&
  hasLabel(match, 'noun', 'name', 'pronoun', 'na-adjective', 'no-adjective', 'number');
const followsStem = (match: Match): boolean =>
  match.inflectedAs
    ? match.inflectedAs !== 'suru-verb'
    : /^〜(方|かけ|放題|たて|っぱなし)$/.test(match.gloss.word);

/** Each role that `span` can have after `previous`, with what it can then be. */
function* partsOf(
  span: Span,
  previous: Part | Role,
  rest: string,
  lexicon: Lexicon,
): Generator<Part> {
  const after = typeof previous === 'string' ? previous : previous.role;
  const before = typeof previous === 'string' ? '' : previous.text;
  const isFirst = after === 'start' || after === 'prefix';
  // Inside a word, the first sound may be voiced: 三本, 保育所.
  const readings = new Set([
    span.reading,
    after === 'start' ? span.reading : unvoiced(span.reading),
  ]);
  const all = [...readings].flatMap((reading) => lexicon.lookUp(span.text, reading));
  const exact = all.filter(({ isExact }) => isExact);
  const isShort = span.text.length < 2;
  function* as(role: Role, matches: readonly Match[], isDoubtful = false): Generator<Part> {
    const piece = pieceOf(span, matches);
    if (matches.length) yield { ...piece, role, isDoubtful: isDoubtful || piece.isDoubtful };
  }

  const number = after !== 'number' && after !== 'stem' && numberMatch(span);
  if (number) return yield* as('number', [number]);
  if (after === 'number') {
    const counters = exact.filter((match) => hasLabel(match, 'counter'));
    const others = preferring(
      exact.filter((match) => isSuffix(match) || isNoun(match)),
      isSuffix,
    );
    return yield* counters.length ? as('counter', counters) : as('counter', others, true);
  }
  if (after === 'stem')
    return yield* as(
      'suffix',
      exact.filter((match) => isSuffix(match) && followsStem(match)),
    );
  if (after === 'start') yield* as('prefix', exact.filter(isPrefix));
  if (isFirst)
    yield* as(
      'stem',
      exact.filter((match) => isFree(match) && endsIn(match, 'stem')),
    );

  const suffixes = isFirst ? [] : exact.filter(isSuffix);
  const uncounted = suffixes.filter((match) => match.gloss.labels.join() !== 'counter');
  if (uncounted.length)
    return yield* as(
      'suffix',
      preferring(uncounted, (match) => hasLabel(match, 'suffix')),
    );

  const isPolite = after === 'prefix' && /^[おご]$/.test(before);
  const hasTitle = TITLE.test(rest);
  const nouns = preferring(
    (span.text.length > 2 ? all : exact).filter(
      (match) => isNoun(match) || (isPolite && isFree(match)),
    ),
    (match) => hasLabel(match, 'name') === hasTitle,
  );
  const isName = nouns.some((match) => hasLabel(match, 'name'));
  // A kanji in a compound seldom means just what it does alone, and 森さん is no forest.
  const standsAlone = isPolite || isName || after === 'counter' || /^[ぁ-ゔ]/.test(rest);
  if (!isShort || standsAlone) yield* as('noun', nouns, hasTitle && !isName);
}

/**
 * A word that is not listed, as the fewest parts that are: affixes, a number and its counter, and
 * nouns. Undefined when there is no such way, or more than one. `after` and `rest` tell of the
 * studied word, where the mark cuts through this one.
 */
export function splitCompound(
  token: Token,
  lexicon: Lexicon,
  after: Role,
  rest: string,
): Part[] | undefined {
  const cuts = cutsOf(token);
  const ways: Part[][] = [];
  function extend(parts: Part[], from: Cut): void {
    if (from.text === token.text.length) {
      const isLeftOpen = parts.at(-1)?.role === 'prefix' && !rest;
      const isWhole =
        parts.length === 1 && after === 'start' && !rest && parts[0]?.role !== 'number';
      if (!isLeftOpen && !isWhole) ways.push(parts);
      return;
    }
    for (const to of cuts.filter(
      ({ text, reading }) => text > from.text && reading > from.reading,
    )) {
      const span = {
        text: token.text.slice(from.text, to.text),
        reading: token.reading.slice(from.reading, to.reading),
      };
      const following = token.text.slice(to.text) + rest;
      for (const part of partsOf(span, parts.at(-1) ?? after, following, lexicon))
        extend([...parts, part], to);
    }
  }
  extend([], { text: 0, reading: 0 });

  // 一時間 is one and 時間, not 一時 and 間.
  const counted = ways.filter(([, second]) => second?.role === 'counter' && !second.isDoubtful);
  const likely = counted.length ? counted : ways;
  const fewest = Math.min(...likely.map(({ length }) => length));
  const [best, ...rivals] = likely.filter(({ length }) => length === fewest);
  const cutsLike = (way: Part[]): boolean =>
    way.every(({ text, reading }, at) => text === best?.[at]?.text && reading === best[at].reading);
  if (!best || !rivals.every(cutsLike)) return undefined;
  return best.map((part, at) => {
    const alike = [part, ...rivals.map((way) => way[at]!)];
    return {
      ...part,
      candidates: [
        ...new Map(
          alike
            .flatMap(({ candidates }) => candidates)
            .map((match) => [
              match.gloss.labels[0] === 'number' ? match.spelt : match.gloss,
              match,
            ]),
        ).values(),
      ],
      isDoubtful: alike.some(({ isDoubtful }) => isDoubtful),
    };
  });
}
