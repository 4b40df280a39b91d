import {
  type GrammarItem,
  type Item,
  type KanaItem,
  levelOf,
  type VocabItem,
} from '@/domain/content/items';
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
type AnyItem = Partial<VocabItem & GrammarItem & KanaItem>;

/** Calls `onMatch` for each item whose field the matcher finds. */
type FieldSearch = (
  matcher: Matcher | undefined,
  onMatch: (index: number, rank: number) => void,
) => void;

/** One pass over the field's texts, joined when first needed, beats a call for each item. */
function searchField(
  items: readonly AnyItem[],
  textOf: (item: AnyItem) => string | undefined,
): FieldSearch {
  let texts: (string | undefined)[] | undefined;
  let joined = '';
  return (matcher, onMatch) => {
    if (!matcher) return;
    if (!texts) {
      texts = items.map(textOf);
      joined = texts.join('\n');
    }
    const { finder, rank } = matcher;
    let index = -1;
    let nextLine = 0;
    finder.lastIndex = 0;
    while (finder.test(joined)) {
      for (const end = finder.lastIndex; nextLine < end;)
        nextLine += (texts[++index]?.length ?? 0) + 1;
      onMatch(index, rank(texts[index] ?? ''));
      finder.lastIndex = nextLine;
    }
  };
}

/**
 * Finds items by kanji, kana, romaji or English: best match first, then easiest level, then the
 * given order. A blank query gives every item. The query is turned into patterns that run over the
 * texts as they are stored, so there is no index to wait for.
 */
export function createSearch(items: readonly Item[]): (query: string) => Item[] {
  const inWritten = searchField(items, (item) => item.kanji ?? item.pattern);
  const inPlainForm = searchField(items, (item) => item.plainForm);
  const inReading = searchField(items, (item) => item.kana ?? item.patternKana ?? item.char);
  const inRomaji = searchField(items, (item) => item.romaji);
  const inMeaning = searchField(items, (item) => item.meaning);

  return (typed) => {
    const query = normalize(typed);
    if (!query) return [...items];

    // Holes stand for items that do not match, and forEach passes over them.
    const ranks = new Array<number>(items.length);
    const keepBest = (index: number, rank: number): void => {
      ranks[index] = Math.min(ranks[index] ?? rank, rank);
    };
    const japanese = japaneseMatcher(query);
    inWritten(japanese, keepBest);
    if (/[\u3000-\uffff]/.test(query)) {
      inReading(japanese, keepBest);
      if (/.(する?|だ)$/.test(query)) inPlainForm(japanese, keepBest);
    } else {
      inReading(keyboardMatcher(query), keepBest);
      inRomaji(romajiMatcher(query), keepBest);
      inMeaning(meaningMatcher(query), keepBest);
    }

    const groups = Array.from({ length: (Match.inside + 1) * LEVELS.length }, (): Item[] => []);
    ranks.forEach((rank, index) => {
      const item = items[index];
      if (item) groups[rank * LEVELS.length + LEVELS.indexOf(levelOf(item))]?.push(item);
    });
    return ([] as Item[]).concat(...groups);
  };
}
