import { getTableName } from 'drizzle-orm';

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

export async function tablesMentioning(db: Database, text: string): Promise<string[]> {
  const tables = Object.entries(await dumpTables(db));
  return tables
    .filter(([, rows]) => rows.includes(text))
    .map(([name]) => name)
    .sort();
}
