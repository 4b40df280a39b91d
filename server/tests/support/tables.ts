import { getTableName, sql } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import * as schema from '../../database/schema';

/** Every row of every table, as JSON, by table name. */
export async function dumpTables(db: Database): Promise<Record<string, string>> {
  const dump: Record<string, string> = {};
  for (const table of Object.values(schema)) {
    dump[getTableName(table)] = JSON.stringify(await db.select().from(table));
  }
  return dump;
}

/** Copies every table. Resolves with the function that puts the copies back. */
export async function backUpTables(db: Database): Promise<() => Promise<void>> {
  // The other tables refer to this one.
  const tables = [...new Set([schema.users, ...Object.values(schema)])];
  const copyOf = (table: (typeof tables)[number]) =>
    sql.identifier(`backup_${getTableName(table)}`);
  for (const table of tables) {
    await db.execute(sql`drop table if exists ${copyOf(table)}`);
    await db.execute(sql`create table ${copyOf(table)} as table ${table}`);
  }
  return () =>
    db.transaction(async (tx) => {
      await tx.execute(sql`truncate ${sql.join(tables, sql`, `)}`);
      for (const table of tables)
        await tx.execute(sql`insert into ${table} table ${copyOf(table)}`);
    });
}

export async function tablesMentioning(db: Database, text: string): Promise<string[]> {
  const tables = Object.entries(await dumpTables(db));
  return tables
    .filter(([, rows]) => rows.includes(text))
    .map(([name]) => name)
    .sort();
}
