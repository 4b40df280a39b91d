import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Bookmark } from '@/domain/account/bookmarks';
import type { CardState, ReviewLog, StudyDay } from '@/domain/scheduling/records';

import type { LockedAccount } from '../account/accountTransaction';
import { prepared } from '../database/prepared';
import { bookmarks, cardStates, pastMarks, reviewLogs, studyDays, users } from '../database/schema';
import { markAfter, slotOf } from './marks';
import { recordOf, type RecordTable } from './readRecords';

interface Changes {
  /** Added. */
  logs?: ReviewLog[];
  /** Replace the stored ones, as `bookmarks` do. */
  cards?: CardState[];
  /** Added to the stored counts. */
  days?: StudyDay[];
  bookmarks?: Bookmark[];
}

/**
 * The rows for one kind of change, which arrives as JSON, so that the statement is the same for
 * any number of them. Their revisions follow the placeholder `<kind>After`.
 */
function sentRows(table: RecordTable, kind: keyof Changes): SQL {
  const { userId, revision, ...columns } = getTableColumns(table);
  const keys = Object.keys(columns).map((key) => `"${key}"`);
  const shape = Object.values(columns).map((column, at) => `${keys[at]} ${column.getSQLType()}`);
  return sql`
    select
      ${sql.placeholder('userId')}::uuid,
      ${sql.placeholder(`${kind}After`)}::bigint + ordinality,
      ${sql.raw(keys.join(', '))}
    from rows from (
      json_to_recordset(${sql.placeholder(kind)}::text::json) as (${sql.raw(shape.join(', '))})
    ) with ordinality`;
}

/** In a conflict, a column's value in the row that was sent. */
const sent = (key: string): SQL => sql.raw(`excluded."${toSnakeCase(key)}"`);

function replacing(table: typeof cardStates | typeof bookmarks) {
  const { userId, itemId, ...values } = getTableColumns(table);
  const set = Object.fromEntries(Object.keys(values).map((key) => [key, sent(key)]));
  return { target: [userId, itemId] as PgColumn[], set };
}

const given = (name: string): SQL => sql`${sql.placeholder(name)}`;

const total = (count: Exclude<keyof StudyDay, 'date'>): SQL =>
  sql`${studyDays[count]} + ${sent(count)}`;

// One statement for all six tables, since a round trip costs more than its rows do.
const store = prepared('store_records', (db) => {
  const addLogs = db.insert(reviewLogs).select(sentRows(reviewLogs, 'logs'));
  const replaceCards = db
    .insert(cardStates)
    .select(sentRows(cardStates, 'cards'))
    .onConflictDoUpdate(replacing(cardStates));
  const replaceBookmarks = db
    .insert(bookmarks)
    .select(sentRows(bookmarks, 'bookmarks'))
    .onConflictDoUpdate(replacing(bookmarks));
  const moveAccount = db
    .update(users)
    .set({ revision: given('revision'), mark: given('mark'), logCount: given('logCount') })
    .where(eq(users.id, sql.placeholder('userId')));
  const keepMark = db
    .insert(pastMarks)
    .values({ userId: given('userId'), slot: given('pastSlot'), mark: given('pastMark') })
    .onConflictDoUpdate({
      target: [pastMarks.userId, pastMarks.slot],
      set: { mark: sent('mark') },
    });

  return db
    .with(
      db.$with('add_logs').as(addLogs),
      db.$with('replace_cards').as(replaceCards),
      db.$with('replace_bookmarks').as(replaceBookmarks),
      db.$with('move_account').as(moveAccount),
      db.$with('keep_mark').as(keepMark),
    )
    .insert(studyDays)
    .select(sentRows(studyDays, 'days'))
    .onConflictDoUpdate({
      target: [studyDays.userId, studyDays.date],
      set: {
        revision: sent('revision'),
        reviews: total('reviews'),
        recallTests: total('recallTests'),
        recalled: total('recalled'),
      },
    })
    .returning({ day: recordOf(studyDays) });
});

/** Stores each record with the account's next revision. Returns the changed days' totals. */
export async function storeRecords(account: LockedAccount, changes: Changes): Promise<StudyDay[]> {
  if (!Object.values(changes).some(({ length }) => length)) return [];

  // Keeping up with the clock puts what is written after a restored backup beyond the cursors
  // that devices were given before it.
  let revision = Math.max(account.revision, Math.floor(account.now) - 1);
  const placeholders: Record<string, unknown> = { userId: account.userId };
  for (const kind of ['logs', 'cards', 'days', 'bookmarks'] as const) {
    const records = changes[kind] ?? [];
    placeholders[kind] = JSON.stringify(records);
    placeholders[`${kind}After`] = revision;
    revision += records.length;
  }
  const logCount = account.logCount + (changes.logs?.length ?? 0);
  const moved = { revision, logCount, mark: markAfter(account.mark) };
  const past = { pastMark: account.mark, pastSlot: slotOf(account.mark) };
  const totals = await store(account.tx, { ...placeholders, ...moved, ...past });
  Object.assign(account, moved);
  return totals.map(({ day }) => day);
}
