import { sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { prepared } from '../database/prepared';
import { publishedItems } from '../database/schema';

export async function addPublishedItems(db: Database, itemIds: string[]): Promise<void> {
  await db
    .insert(publishedItems)
    .select(sql`select unnest(${sql.param(itemIds)}::text[])`)
    .onConflictDoNothing();
}

const selectPublished = prepared('published_items', (db) =>
  db
    .select()
    .from(publishedItems)
    .where(sql`${publishedItems.id} = any(${sql.placeholder('itemIds')}::text[])`),
);

export async function publishedAmong(db: Database, itemIds: string[]): Promise<Set<string>> {
  const rows = itemIds.length ? await selectPublished(db, { itemIds }) : [];
  return new Set(rows.map(({ id }) => id));
}
