import { eq } from 'drizzle-orm';

import { DEFAULT_SETTINGS } from '@/domain/account/settings';
import type { User } from '@/domain/account/user';
import { UNTUNED } from '@/domain/scheduling/records';

import { hashOf } from '../auth/secrets';
import { forgetSignIns } from '../auth/signInCodes';
import type { Database } from '../database/connection';
import { deletedAccounts, formerAccounts, users } from '../database/schema';

/** The account takes the time zone of its latest sign-in. */
export async function findOrCreateUser(
  db: Database,
  email: string,
  timezone: string,
  now: number,
): Promise<User> {
  const [user] = await db
    .insert(users)
    .values({ email, timezone, createdAt: now, settings: DEFAULT_SETTINGS, tuning: UNTUNED })
    .onConflictDoUpdate({ target: users.email, set: { timezone } })
    .returning({
      id: users.id,
      email: users.email,
      createdAt: users.createdAt,
      timezone: users.timezone,
    });
  return user!;
}

/** The foreign keys take the account's records and sessions with it. */
export function deleteUser(db: Database, userId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const former = await tx
      .select({ idHash: formerAccounts.idHash })
      .from(formerAccounts)
      .where(eq(formerAccounts.userId, userId));
    const [user] = await tx.delete(users).where(eq(users.id, userId)).returning();
    if (!user) return;
    await forgetSignIns(tx, user.email);
    await tx
      .insert(deletedAccounts)
      .values([{ idHash: hashOf(userId) }, ...former])
      .onConflictDoNothing();
  });
}

/** False for an account that is merely missing, as after a restore. */
export async function wasDeleted(db: Database, userId: string): Promise<boolean> {
  return (await db.$count(deletedAccounts, eq(deletedAccounts.idHash, hashOf(userId)))) > 0;
}
