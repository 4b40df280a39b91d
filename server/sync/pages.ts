import { and, eq, gt } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Bookmark } from '@/domain/account/bookmarks';
import type { CardState, ReviewLog, StudyDay } from '@/domain/scheduling/records';
import { type ChangesPage, type HistoryPage, PAGE_SIZE } from '@/domain/sync/api';
import { cutPage, type Revised, revisionAfter } from '@/domain/sync/cursor';

import type { Account } from '../account/accountTransaction';
import { bookmarks, cardStates, reviewLogs, studyDays } from '../database/schema';
import { bookmarkColumns, cardColumns, dayColumns, logColumns } from './recordColumns';

async function changesSince<Value>(
  { tx, userId, revision: latest }: Account,
  since: string | undefined,
  table: typeof cardStates | typeof studyDays | typeof bookmarks | typeof reviewLogs,
  record: Record<keyof Value, PgColumn>,
): Promise<Revised<Value>[]> {
  const after = revisionAfter(since, latest);
  if (after === latest) return [];
  const rows = await tx
    .select({ revision: table.revision, record: record as Record<string, PgColumn> })
    .from(table)
    .where(and(eq(table.userId, userId), gt(table.revision, after)))
    .orderBy(table.revision)
    .limit(PAGE_SIZE + 1);
  return rows as Revised<Value>[];
}

export async function changesPage(account: Account, since?: string): Promise<ChangesPage> {
  const changes = {
    cards: await changesSince<CardState>(account, since, cardStates, cardColumns),
    days: await changesSince<StudyDay>(account, since, studyDays, dayColumns),
    bookmarks: await changesSince<Bookmark>(account, since, bookmarks, bookmarkColumns),
  };
  const { settings, tuning, revision } = account;
  return { ...cutPage(changes, PAGE_SIZE, revision), settings, tuning };
}

export async function historyPage(account: Account, since?: string): Promise<HistoryPage> {
  const logs = await changesSince<ReviewLog>(account, since, reviewLogs, logColumns);
  return cutPage({ logs }, PAGE_SIZE, account.revision);
}
