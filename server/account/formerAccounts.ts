import { eq } from 'drizzle-orm';

import { MAX_FORMER_ACCOUNTS } from '../config/limits';
import { hashOf } from '../auth/secrets';
import { formerAccounts, users } from '../database/schema';
import type { LockedAccount } from './accountTransaction';
import { wasDeleted } from './users';

/**
 * True when the account may take over a device's records of `formerId`, which a restore has lost.
 * Deleting the account then also counts as deleting that one, so no other device brings it back.
 */
export async function adoptFormerAccount(
  { tx, userId }: LockedAccount,
  formerId: string,
): Promise<boolean> {
  const isLost =
    !(await tx.$count(users, eq(users.id, formerId))) && !(await wasDeleted(tx, formerId));
  const adopted = await tx.$count(formerAccounts, eq(formerAccounts.userId, userId));
  if (!isLost || adopted >= MAX_FORMER_ACCOUNTS) return false;
  await tx
    .insert(formerAccounts)
    .values({ userId, idHash: hashOf(formerId) })
    .onConflictDoNothing();
  return true;
}
