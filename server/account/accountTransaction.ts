import { eq, sql } from 'drizzle-orm';

import type { Settings } from '@/domain/account/settings';
import type { Tuning } from '@/domain/scheduling/records';

import type { Database } from '../database/connection';
import { prepared } from '../database/prepared';
import { users } from '../database/schema';
import { notSignedIn } from '../http/HttpError';

/** One account, inside a transaction. */
export interface Account {
  tx: Database;
  userId: string;
  settings: Settings;
  tuning: Tuning;
  revision: number;
}

/** Whatever changes the account's row changes these fields with it. */
export interface LockedAccount extends Account {
  /** When the write began. */
  now: number;
}

function accountRow(db: Database) {
  const { id, settings, tuning, revision } = users;
  return db
    .select({ settings, tuning, revision })
    .from(users)
    .where(eq(id, sql.placeholder('userId')));
}

const selectAccount = prepared('select_account', accountRow);
const lockAccount = prepared('lock_account', (db) => accountRow(db).for('no key update'));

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
  return db.transaction(async (tx) => {
    const [row] = await lockAccount(tx, { userId });
    if (!row) throw notSignedIn();
    return work({ ...row, tx, userId, now });
  });
}

/** Everything that `work` reads comes from one snapshot. */
export function readAccount<Result>(
  db: Database,
  userId: string,
  work: (account: Account) => Promise<Result>,
): Promise<Result> {
  return db.transaction(
    async (tx) => {
      const [row] = await selectAccount(tx, { userId });
      if (!row) throw notSignedIn();
      return work({ ...row, tx, userId });
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
