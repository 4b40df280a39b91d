import { type ChangesPage, type HistoryPage, type MissingLogs, PAGE_SIZE } from '@/domain/sync/api';
import { cutPage, type Revised, revisionAfter } from '@/domain/sync/cursor';

import type { Account } from '../account/accountTransaction';
import { bookmarks, cardStates, reviewLogs, studyDays } from '../database/schema';
import { logsWithIds, type RecordOf, recordsAfter, type RecordTable } from './readRecords';

async function changesSince<Table extends RecordTable>(
  { tx, userId, revision: latest }: Account,
  since: string | undefined,
  table: Table,
): Promise<Revised<RecordOf<Table>>[]> {
  const after = revisionAfter(since, latest);
  return after === latest ? [] : recordsAfter(tx, userId, table, after, PAGE_SIZE + 1);
}

export async function changesPage(account: Account, since?: string): Promise<ChangesPage> {
  const changes = {
    cards: await changesSince(account, since, cardStates),
    days: await changesSince(account, since, studyDays),
    bookmarks: await changesSince(account, since, bookmarks),
  };
  const { settings, settingsChangedAt, tuning, revision, mark } = account;
  return { ...cutPage(changes, PAGE_SIZE, revision), settings, settingsChangedAt, tuning, mark };
}

export async function historyPage(account: Account, since?: string): Promise<HistoryPage> {
  const logs = await changesSince(account, since, reviewLogs);
  return { ...cutPage({ logs }, PAGE_SIZE, account.revision), mark: account.mark };
}

export async function missingLogs(
  { tx, userId, mark }: Account,
  ids: string[],
): Promise<MissingLogs> {
  const held = new Set((await logsWithIds(tx, userId, ids)).map(({ id }) => id));
  return { ids: ids.filter((id) => !held.has(id)), mark };
}
