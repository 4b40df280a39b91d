import { groupBy } from '@/domain/collections';
import { type Item, readingOf, writtenForm } from '@/domain/content/items';
import { inHiragana } from '@/domain/japanese/script';

import type { Entry } from './entries';

/** The entry that a row means, or why there is none. */
export type FindEntry = (id: string, name: string, kind?: Item['kind']) => Entry | string;

/** 開く あく, 開く/あく and 開く（あく） are one name, and a pattern may lose its 〜. */
const loosely = (name: string): string =>
  inHiragana(name.normalize('NFKC')).replace(/[\s〜~/()[\]・]/g, '');

function namesOf(item: Item): string[] {
  const [written, reading] = [writtenForm(item), readingOf(item)];
  const others = item.kind === 'kana' ? [] : [...(item.spellings ?? []), item.hint ?? ''];
  return [written, reading, written + reading, ...others].filter(Boolean).map(loosely);
}

const describe = ({ item }: Entry): string => `${item.id} ${writtenForm(item)} ${readingOf(item)}`;

/** Side sheets name an item by its id and its name. The name alone serves, for a new row. */
export function entryFinder(entries: readonly Entry[]): FindEntry {
  const taught = entries.filter(({ item }) => item.kind !== 'kana');
  const byId = new Map(taught.map((entry) => [entry.item.id, entry]));
  const byName = groupBy(
    taught.flatMap((entry) => [...new Set(namesOf(entry.item))].map((name) => ({ name, entry }))),
    ({ name }) => name,
  );
  return (id, name, kind) => {
    const named = (byName.get(loosely(name)) ?? []).map(({ entry }) => entry);
    if (id) {
      const entry = byId.get(id);
      if (!entry) return `no word or pattern has the id ${id}; remove the row, or empty the id`;
      if (!name || named.includes(entry)) return entry;
      return `${id} is ${writtenForm(entry.item)}, not ${name}; correct the name, or empty the id`;
    }
    const ofKind = named.filter(({ item }) => !kind || item.kind === kind);
    const exact = ofKind.filter(({ item }) => writtenForm(item) === name);
    const [entry, ...rivals] = exact.length ? exact : ofKind;
    if (!entry) return `${name} is in no deck`;
    if (!rivals.length) return entry;
    return `${name} could be ${[entry, ...rivals].map(describe).join(' or ')}; add its reading or id`;
  };
}
