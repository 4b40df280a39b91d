import { type Column, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

// These keep a statement's text the same for any number of rows. Building and parsing a
// parameter for every value costs several times as much as running the statement.

/** For `insert(table).select(…)`: whole rows, sent as one JSON parameter. */
export function rowsOf<Table extends PgTable>(table: Table, rows: Table['$inferSelect'][]): SQL {
  const columns = Object.entries(getTableColumns(table)).map(
    ([key, column]) => `"${key}" ${column.getSQLType()}`,
  );
  const shape = sql.raw(columns.join(', '));
  return sql`select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as sent(${shape})`;
}

export function isAnyOf(column: Column, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** For `onConflictDoUpdate`: the value of a column in the row that was sent. */
export const sent = (key: string): SQL => sql.raw(`excluded."${toSnakeCase(key)}"`);

/** For `onConflictDoUpdate`: the sent row replaces the stored one. */
export function replaceRow(table: PgTable): Record<string, SQL> {
  return Object.fromEntries(Object.keys(getTableColumns(table)).map((key) => [key, sent(key)]));
}
