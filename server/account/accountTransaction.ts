import { eq, sql } from 'drizzle-orm';

import type { Tuning } from '@/domain/scheduling/records';
import { storedSettings, type TimedSettings } from '@/domain/sync/timedSettings';

import type { Database } from '../database/connection';
import { prepared } from '../database/prepared';
import { users } from '../database/schema';
import { notSignedIn } from '../http/HttpError';

/** One account, inside a transaction. */
export interface Account extends TimedSettings {
  tx: Database;
  userId: string;
  tuning: Tuning;
  revision: number;
  mark: string;
  logCount: number;
}

/** Whatever changes the account's row changes these fields with it. */
export interface LockedAccount extends Account {
  /** When the write began. */
  now: number;
}

function accountRow(db: Database) {
  const { id, settings, settingsChangedAt, tuning, revision, mark, logCount } = users;
  return db
    .select({ settings, settingsChangedAt, tuning, revision, mark, logCount })
    .from(users)
    .where(eq(id, sql.placeholder('userId')));
}

const selectAccount = prepared('select_account', accountRow);
const lockAccount = prepared('lock_account', (db) => accountRow(db).for('no key update'));

async function accountFrom(
  select: typeof selectAccount,
  tx: Database,
  userId: string,
): Promise<Account> {
  const [row] = await select(tx, { userId });
  if (!row) throw notSignedIn();
  return { ...row, ...storedSettings(row.settings, row.settingsChangedAt), tx, userId };
}

/**
 * Writers of one account take turns on its row, in every process. So revisions become visible in
 * the order in which they were given, and no cursor passes a record that is yet to commit.
 */
export function writeAccount<Result>(
  db: Database,
  userId: string,
  now: number,
  work: (account: LockedAccount) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) =>
    work({ ...(await accountFrom(lockAccount, tx, userId)), now }),
  );
}

/** Everything that `work` reads comes from one snapshot. */
export function readAccount<Result>(
  db: Database,
  userId: string,
  work: (account: Account) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => work(await accountFrom(selectAccount, tx, userId)), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
