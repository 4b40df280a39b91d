import { getTableColumns, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Revised } from '@/domain/sync/cursor';

import type { Database } from '../database/connection';
import { prepared } from '../database/prepared';
import type { studyDays } from '../database/schema';
import { bookmarks, cardStates, reviewLogs } from '../database/schema';

/** The tables whose rows take revisions, and so sync. */
export type RecordTable =
  typeof reviewLogs | typeof cardStates | typeof studyDays | typeof bookmarks;
/** A column that is null is left out, as its field is optional. */
export type RecordOf<Table extends RecordTable> = {
  [Key in keyof Omit<Table['$inferInsert'], 'userId' | 'revision'>]: Exclude<
    Table['$inferInsert'][Key],
    null
  >;
};

/** A row as the domain's record. As one JSON value, it decodes much faster than by column. */
export function recordOf<Table extends RecordTable>(table: Table): SQL<RecordOf<Table>> {
  const { userId, revision, ...columns } = getTableColumns<RecordTable>(table);
  const fields = Object.entries(columns).map(
    ([key, column]) => sql`${column} as ${sql.identifier(key)}`,
  );
  return sql`(select json_strip_nulls(row_to_json(fields)) from (select ${sql.join(fields, sql`, `)}) fields)`;
}

/**
 * The subquery hides the account from the planner, which takes an account missing from its
 * statistics for empty, and would then read all of it through whichever index is smallest.
 */
export const isOwnedBy = (table: RecordTable, userId: string | Placeholder): SQL =>
  sql`${table.userId} = (select ${userId}::uuid)`;

/**
 * The oldest records after a revision. With `size` hidden too, the planner walks the index in order;
 * otherwise it expects an account of less than a page, and sorts all the rest for each one.
 */
export function recordsAfter<Table extends RecordTable>(
  db: Database,
  userId: string,
  table: Table,
  revision: number,
  size: number,
): Promise<Revised<RecordOf<Table>>[]> {
  return db.select({
    revision: sql`revision`.mapWith(Number),
    record: sql<RecordOf<Table>>`record`,
  }).from(sql`(
      select ${table.revision}, ${recordOf(table)} as record from ${table}
      where ${isOwnedBy(table, userId)} and ${table.revision} > ${revision}
      order by ${table.revision} limit (select ${size}::integer)
    ) as page order by revision`);
}

/**
 * Probes the index once for each key; `offset 0` stops the planner from making a join of that.
 * With `= any(keys)` it expects a small account, and may read through all of a large one.
 */
function lookUp<Table extends RecordTable>(name: string, table: Table, column: PgColumn) {
  const select = prepared(name, (db) =>
    db.select({ record: sql<RecordOf<Table>>`record` }).from(sql`
      unnest(${sql.placeholder('keys')}::${sql.raw(column.getSQLType())}[]) as wanted,
      lateral (
        select ${recordOf(table)} as record from ${table}
        where ${isOwnedBy(table, sql.placeholder('userId'))} and ${column} = wanted
        offset 0
      ) as found`),
  );
  return async (db: Database, userId: string, keys: string[]): Promise<RecordOf<Table>[]> =>
    (await select(db, { userId, keys: [...new Set(keys)] })).map(({ record }) => record);
}

export const logsWithIds = lookUp('logs_with_ids', reviewLogs, reviewLogs.id);
export const logsOfItems = lookUp('logs_of_items', reviewLogs, reviewLogs.itemId);
export const cardsOfItems = lookUp('cards_of_items', cardStates, cardStates.itemId);
export const bookmarksOfItems = lookUp('bookmarks_of_items', bookmarks, bookmarks.itemId);
