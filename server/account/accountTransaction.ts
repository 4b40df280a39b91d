import { eq } from 'drizzle-orm';

import type { Settings } from '@/domain/account/settings';
import type { Tuning } from '@/domain/scheduling/records';

import type { Database } from '../database/connection';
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

export interface LockedAccount extends Account {
  /** Makes rows of the records, each with the account's next revision. */
  revise<Value>(records: Value[]): (Value & { userId: string; revision: number })[];
}

function selectAccount(tx: Database, userId: string) {
  const { settings, tuning, revision } = users;
  return tx.select({ settings, tuning, revision }).from(users).where(eq(users.id, userId));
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
  return db.transaction(async (tx) => {
    const [row] = await selectAccount(tx, userId).for('no key update');
    if (!row) throw notSignedIn();

    // Keeping up with the clock puts what is written after a restored backup beyond the cursors
    // that devices were given before it.
    let revision = row.revision;
    const revise: LockedAccount['revise'] = (records) =>
      records.map((record) => {
        revision = Math.max(revision + 1, Math.floor(now));
        return { ...record, userId, revision };
      });

    const result = await work({ ...row, tx, userId, revise });
    if (revision > row.revision)
      await tx.update(users).set({ revision }).where(eq(users.id, userId));
    return result;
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
      const [row] = await selectAccount(tx, userId);
      if (!row) throw notSignedIn();
      return work({ ...row, tx, userId });
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
