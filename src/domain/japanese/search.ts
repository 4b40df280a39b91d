import {
  type GrammarItem,
  type Item,
  type KanaItem,
  levelOf,
  type VocabItem,
} from '@/domain/content/items';
import { LEVELS } from '@/domain/content/levels';
import { once } from '@/domain/memoize';

import {
  japaneseMatcher,
  keyboardMatcher,
  Match,
  type Matcher,
  meaningMatcher,
  romajiMatcher,
} from './searchPatterns';

/** Longer than any word or meaning that is searched for; it bounds the patterns' size. */
const MAX_QUERY_LENGTH = 60;

const normalize = (query: string): string =>
  query
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[\s~〜]+/g, ' ')
    .trim()
    // A Japanese keyboard shows the consonant of a kana that is still being typed.
    .replace(/([ぁ-ヶー])[b-df-hj-np-tv-z]{1,2}$/, '$1')
    .slice(0, MAX_QUERY_LENGTH);

/** Reading an absent field is quicker than asking each item for its kind. */
type AnyItem = Partial<
  Omit<VocabItem, 'kind' | 'examples'> &
    Pick<GrammarItem, 'pattern' | 'patternKana'> &
    Pick<KanaItem, 'char'>
>;

/** The rank of an item that no field has matched. */
const NO_MATCH = Match.inside + 1;
/** Between them, these read every field and build wanakana's tables. */
const WARM_UP_QUERIES = ['s', 'ka', '愛する'];

/** The items whose key is under `limit`, by key and then in their given order. */
function sortedByKey(items: readonly Item[], keys: ArrayLike<number>, limit: number): Item[] {
  const groups = Array.from({ length: limit }, (): Item[] => []);
  for (let index = 0, count = items.length; index < count; index++) {
    const key = keys[index]!;
    if (key < limit) groups[key]!.push(items[index]!);
  }
  return ([] as Item[]).concat(...groups);
}

/** Improves the rank of each item whose field the matcher finds. */
type FieldSearch = (matcher: Matcher | undefined, ranks: Uint8Array) => void;

/** One pass over the field's texts, joined when first needed, beats a call for each item. */
function searchField(
  items: () => readonly AnyItem[],
  textOf: (item: AnyItem) => string,
): FieldSearch {
  const lines = once(() => {
    const texts = items().map(textOf);
    let end = 0;
    return {
      texts,
      joined: texts.join('\n'),
      ends: texts.map(({ length }) => (end += length + 1)),
    };
  });
  return (matcher, ranks) => {
    if (!matcher) return;
    const { texts, joined, ends } = lines();
    const { finder, rank } = matcher;
    for (let line = 0; finder.test(joined); finder.lastIndex = ends[line++]!) {
      for (const end = finder.lastIndex; ends[line]! < end;) line++;
      const found = rank(texts[line]!);
      if (found < ranks[line]!) ranks[line] = found;
    }
  };
}

export interface Search {
  (query: string): Item[];
  /** Does the set-up that would otherwise slow the first keystrokes. For an idle moment. */
  prepare(): void;
}

/**
 * Finds items by kanji, kana, romaji or English: best match first, then easiest level, then the
 * given order. A blank query gives every item. The query is turned into patterns that run over the
 * texts as they are stored, so there is no index to wait for.
 */
export function createSearch(items: readonly Item[]): Search {
  const byLevel = once(() => {
    const levels = items.map((item) => LEVELS.indexOf(levelOf(item)));
    return sortedByKey(items, levels, LEVELS.length);
  });
  const inWritten = searchField(byLevel, (item) => item.kanji ?? item.pattern ?? '');
  const inPlainForm = searchField(byLevel, (item) => item.plainForm ?? '');
  const inReading = searchField(
    byLevel,
    (item) => item.kana ?? item.patternKana ?? item.char ?? '',
  );
  const inRomaji = searchField(byLevel, (item) => item.romaji ?? '');
  const inMeaning = searchField(byLevel, (item) => item.meaning ?? '');

  function search(typed: string): Item[] {
    const query = normalize(typed);
    if (!query) return [...items];

    const ranks = new Uint8Array(items.length).fill(NO_MATCH);
    const japanese = japaneseMatcher(query);
    inWritten(japanese, ranks);
    if (/[\u3000-\uffff]/.test(query)) {
      inReading(japanese, ranks);
      if (/.(する?|だ)$/.test(query)) inPlainForm(japanese, ranks);
    } else {
      inReading(keyboardMatcher(query), ranks);
      inRomaji(romajiMatcher(query), ranks);
      inMeaning(meaningMatcher(query), ranks);
    }
    return sortedByKey(byLevel(), ranks, NO_MATCH);
  }

  return Object.assign(search, { prepare: once(() => WARM_UP_QUERIES.map(search)) });
}
