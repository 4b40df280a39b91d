import { randomInt } from 'node:crypto';

import { identityOf } from './duplicates';
import type { Entry } from './entries';
import { type Fault, faultAt } from './faults';
import type { Manifest } from './manifest';

type Ledger = Pick<Manifest, 'ids' | 'retiredIds'>;

const ID_LENGTH = 8;
// With no vowel and a letter first, no spreadsheet takes an id for a number or a date.
const LETTERS = 'bcdfghjkmnpqrstvwxz';
const CHARACTERS = `${LETTERS}23456789`;

function randomId(): string {
  const pick = (from: string): string => from.charAt(randomInt(from.length));
  return Array.from({ length: ID_LENGTH }, (_, at) => pick(at ? CHARACTERS : LETTERS)).join('');
}

const idsByIdentity = (ids: Record<string, string>): Map<string, string> =>
  new Map(Object.entries(ids).map(([id, identity]) => [identity, id]));

/** Learners' progress hangs on ids, so one must never pass to another item. */
export function idFaults(entries: readonly Entry[], { ids, retiredIds }: Ledger): Fault[] {
  const given = idsByIdentity(ids);
  const retired = new Map(Object.entries(retiredIds));
  return entries.flatMap((entry) => {
    const { id } = entry.item;
    const identity = identityOf(entry);
    const [ownId, formerItem] = [given.get(identity), retired.get(id)];
    if (id && ownId && ownId !== id) {
      return faultAt(entry.row, `this item's id is ${ownId}, not ${id}; ids never change`);
    }
    if (formerItem && formerItem !== identity) {
      return faultAt(entry.row, `${id} was the id of the removed "${formerItem}"; empty the cell`);
    }
    return [];
  });
}

/** Gives an id to each entry without one: the id that the item had before, or else a new one. */
export function withIds(entries: readonly Entry[], { ids, retiredIds }: Ledger): Entry[] {
  const known = { ...retiredIds, ...ids };
  const earlier = idsByIdentity(known);
  const inUse = new Set(entries.map(({ item }) => item.id));
  return entries.map((entry) => {
    if (entry.item.id) return { ...entry, item: { ...entry.item } };
    let id = earlier.get(identityOf(entry));
    if (!id || inUse.has(id)) {
      do id = randomId();
      while (id in known || inUse.has(id));
    }
    inUse.add(id);
    return { ...entry, item: { ...entry.item, id } };
  });
}

const sortedById = (pairs: [string, string][]): Record<string, string> =>
  Object.fromEntries(pairs.sort(([a], [b]) => (a < b ? -1 : 1)));

export function recordIds(entries: readonly Entry[], before: Ledger): Ledger {
  const current = new Map(entries.map((entry) => [entry.item.id, identityOf(entry)]));
  const everGiven = Object.entries({ ...before.retiredIds, ...before.ids });
  return {
    ids: sortedById([...current]),
    retiredIds: sortedById(everGiven.filter(([id]) => !current.has(id))),
  };
}
