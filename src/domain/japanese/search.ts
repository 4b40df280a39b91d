import { groupBy } from '@/domain/collections';
import { isGrammar, isVocab, type Item, levelOf } from '@/domain/content/items';
import { LEVELS } from '@/domain/content/levels';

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

const never: Matcher = () => Match.none;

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

function rankerFor(query: string): (item: Item) => number {
  const isLatin = !/[\u3000-\uffff]/.test(query);
  const written = japaneseMatcher(query);
  const reading = isLatin ? (keyboardMatcher(query) ?? never) : written;
  const romaji = romajiMatcher(query) ?? never;
  const meaning = isLatin ? meaningMatcher(query) : never;
  return (item) => {
    if (isVocab(item)) {
      return Math.min(
        item.kanji ? written(item.kanji) : Match.none,
        item.plainForm ? written(item.plainForm) : Match.none,
        reading(item.kana),
        romaji(item.romaji),
        meaning(item.meaning),
      );
    }
    return isGrammar(item)
      ? Math.min(written(item.pattern), reading(item.patternKana), meaning(item.meaning))
      : Math.min(reading(item.char), romaji(item.romaji));
  };
}

/**
 * Finds items by kanji, kana, romaji or English: best match first, then easiest level first. A
 * blank query gives every item. The query is turned into patterns that run over the items as they
 * are stored, so there is no index to wait for.
 */
export function createSearch(items: readonly Item[]): (query: string) => Item[] {
  const byLevel = groupBy(items, levelOf);
  const easiestFirst = LEVELS.map((level) => byLevel.get(level) ?? []);
  return (typed) => {
    const query = normalize(typed);
    if (!query) return [...items];
    const rank = rankerFor(query);
    const ranks = Array.from({ length: Match.none }, (): Item[] => []);
    for (const level of easiestFirst) for (const item of level) ranks[rank(item)]?.push(item);
    return ([] as Item[]).concat(...ranks);
  };
}
