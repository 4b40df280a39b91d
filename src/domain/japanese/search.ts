import {
  type GrammarItem,
  type Item,
  type KanaItem,
  levelOf,
  type VocabItem,
} from '@/domain/content/items';
import { LEVELS } from '@/domain/content/levels';
import { once } from '@/domain/memoize';

import { baseFormMatcher, meaningMatcher } from './searchEnglish';
import { searchForms } from './searchForms';
import {
  atBest,
  japaneseMatcher,
  keyboardMatcher,
  keyboardReadings,
  Match,
  type Matcher,
  NO_MATCH,
  romajiMatcher,
} from './searchPatterns';
import { retriesOf } from './searchRetries';

/** Longer than any word or meaning that is searched for; it bounds the patterns' size. */
const MAX_QUERY_LENGTH = 60;
const EVERYDAY_LEVELS = ['N5', 'N4'];
const JAPANESE = /[\u3000-\uffff]/;
/** What comes along when a word is pasted. Brackets are part of English meanings, so they stay. */
const PUNCTUATION = /[、。「」『』【】〈〉《》“”"\u200b]|^[ '.・]+|[ '.,:;!?・]+(?=["”]?$)/g;
/** As in "by oneself (自分で)", which is English. */
const JAPANESE_ASIDE = /(?<=[a-z] )\([^)]*[\u3000-\uffff][^)]*\)/g;

function normalize(typed: string): string {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(JAPANESE_ASIDE, '');
  return (
    (JAPANESE.test(text) ? text.replace(/[()[\]!?]/g, ' ') : text)
      .replace(PUNCTUATION, ' ')
      .replace(/[\s~〜]+/g, ' ')
      .trim()
      // A Japanese keyboard shows the consonant of a kana that is still being typed.
      .replace(/([ぁ-ヶー])[b-df-hj-np-tv-z]{1,2}$/, '$1')
      .slice(0, MAX_QUERY_LENGTH)
  );
}

/** Reading an absent field is quicker than asking each item for its kind. */
type AnyItem = Partial<
  Omit<VocabItem, 'kind' | 'examples'> &
    Pick<GrammarItem, 'pattern' | 'patternKana'> &
    Pick<KanaItem, 'char'>
>;

/** Between them, these read every field and build wanakana's tables, a few at a time. */
export const WARM_UP_QUERIES = ['#', 'q', '読', 's', 'kaka', 'shimasu'];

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
  textsOf: (item: AnyItem) => string | string[] | undefined,
): FieldSearch {
  const lines = once(() => {
    const [texts, owners, ends]: [string[], number[], number[]] = [[], [], []];
    let end = 0;
    const add = (text: string, owner: number): void => {
      texts.push(text);
      owners.push(owner);
      ends.push((end += text.length + 1));
    };
    items().forEach((item, owner) => {
      const own = textsOf(item);
      if (typeof own === 'string') add(own, owner);
      else own?.forEach((text) => add(text, owner));
    });
    return { texts, owners, ends, joined: texts.join('\n') };
  });
  return (matcher, ranks) => {
    if (!matcher) return;
    const { texts, owners, ends, joined } = lines();
    const { finder, rank } = matcher;
    for (let line = 0; finder.test(joined); finder.lastIndex = ends[line++]!) {
      for (const end = finder.lastIndex; ends[line]! < end;) line++;
      const owner = owners[line]!;
      ranks[owner] = Math.min(ranks[owner]!, rank(texts[line]!));
    }
  };
}

/**
 * Finds items by any spelling, form or sense, in kanji, kana, romaji or English: best match first,
 * then easiest level, then the given order. A blank query gives every item. The query is turned
 * into patterns that run over the texts as they are stored, so there is no index to wait for.
 */
export function createSearch(items: readonly Item[]): (query: string) => Item[] {
  const byLevel = once(() => {
    const levels = items.map((item) => LEVELS.indexOf(levelOf(item)));
    return sortedByKey(items, levels, LEVELS.length);
  });
  const inWritten = searchField(byLevel, (item) => item.kanji ?? item.pattern);
  const inReading = searchField(byLevel, (item) => item.kana ?? item.patternKana ?? item.char);
  const inSpellings = searchField(byLevel, ({ spellings, counts }) =>
    counts ? counts.flat().concat(spellings ?? []) : spellings,
  );
  const inRomaji = searchField(byLevel, (item) => item.romaji);
  const inFirstSense = searchField(byLevel, (item) => item.senses?.[0]?.meaning ?? item.meaning);
  const inOtherSenses = searchField(byLevel, ({ senses, meaning = '' }) =>
    senses?.map((sense, index) => (index ? sense.meaning : meaning)),
  );
  const inForms = searchForms(byLevel);

  function rankBySound(japanese: string, matcher: Matcher, ranks: Uint8Array): void {
    inReading(matcher, ranks);
    inSpellings(atBest(Match.close, matcher), ranks);
    if (japanese.length > 1) inForms(japanese, matcher, ranks);
  }

  function rankByMeaning(matcher: Matcher | undefined, ranks: Uint8Array): void {
    inFirstSense(matcher, ranks);
    inOtherSenses(atBest(Match.close, matcher), ranks);
  }

  function find(query: string): Item[] {
    const ranks = new Uint8Array(items.length).fill(NO_MATCH);
    const asWritten = japaneseMatcher(query);
    inWritten(asWritten, ranks);
    if (JAPANESE.test(query)) {
      rankBySound(query, asWritten, ranks);
    } else {
      keyboardReadings(query).forEach((keys, index) => {
        const best = index ? Match.close : Match.exact;
        rankBySound(keys.kana, atBest(best, keyboardMatcher(keys))!, ranks);
      });
      inSpellings(atBest(Match.close, asWritten), ranks);
      inRomaji(romajiMatcher(query), ranks);
      rankByMeaning(meaningMatcher(query), ranks);
      // "News" is an everyday word as it stands, but "eating" is more likely a form of "eat".
      const literal = byLevel()[ranks.indexOf(Match.exact)];
      const isEveryday = literal && EVERYDAY_LEVELS.includes(levelOf(literal));
      rankByMeaning(atBest(isEveryday ? Match.close : Match.exact, baseFormMatcher(query)), ranks);
    }
    return sortedByKey(byLevel(), ranks, NO_MATCH);
  }

  return (typed) => {
    const query = normalize(typed);
    if (!query) return typed.trim() ? [] : [...items];
    const found = find(query);
    if (found.length) return found;
    return retriesOf(query).reduce((first, retry) => (first.length ? first : find(retry)), found);
  };
}
