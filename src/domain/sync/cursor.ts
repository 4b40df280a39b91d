import { z } from 'zod';

/** Every record that an account stores takes the account's next revision. A cursor names one. */
export const cursorSchema = z.string().regex(/^\d{1,15}$/, 'Not a cursor from this server');

/** A cursor ahead of the account, as after a restored backup, starts from the beginning. */
export function revisionAfter(since: string | null | undefined, latest: number): number {
  const revision = Number(since ?? 0);
  return revision > latest ? 0 : revision;
}

export interface Revised<Value> {
  revision: number;
  record: Value;
}

type Records<Kinds> = { [Kind in keyof Kinds]: Kinds[Kind][] };

/**
 * Cuts one page from the oldest changes of several kinds. Each list is in revision order, and
 * holds over `size` changes if that many exist.
 */
export function cutPage<Kinds>(
  changes: { [Kind in keyof Kinds]: Revised<Kinds[Kind]>[] },
  size: number,
  latest: number,
): Records<Kinds> & { cursor: string; more: boolean } {
  const lists = Object.entries<Revised<unknown>[]>(changes);
  const revisions = lists.flatMap(([, list]) => list.map(({ revision }) => revision));
  const more = revisions.length > size;
  const last = more ? revisions.sort((a, b) => a - b)[size - 1]! : latest;
  const records = lists.map(([kind, list]) => [
    kind,
    list.filter(({ revision }) => revision <= last).map(({ record }) => record),
  ]);
  return { ...(Object.fromEntries(records) as Records<Kinds>), cursor: String(last), more };
}
