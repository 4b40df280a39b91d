import { and, eq, gt } from 'drizzle-orm';

import type { LockedAccount } from '../account/accountTransaction';
import { hashOf, newSecret } from '../auth/secrets';
import { MANAGE_LINK_LIFE } from '../config/limits';
import type { Database } from '../database/connection';
import { manageLinks, users } from '../database/schema';

export const MANAGE_PATH = '/billing/manage';

/** The link opens in a browser, which has no session. A new link replaces the last. */
export async function issueManageToken({ tx, userId, now }: LockedAccount): Promise<string> {
  const token = newSecret();
  const link = { tokenHash: hashOf(token), expiresAt: now + MANAGE_LINK_LIFE };
  await tx
    .insert(manageLinks)
    .values({ ...link, userId })
    .onConflictDoUpdate({ target: manageLinks.userId, set: link });
  return token;
}

export async function holderOfManageToken(
  db: Database,
  token: string,
  now: number,
): Promise<{ userId: string; email: string; timezone: string } | undefined> {
  const [holder] = await db
    .select({ userId: users.id, email: users.email, timezone: users.timezone })
    .from(manageLinks)
    .innerJoin(users, eq(users.id, manageLinks.userId))
    .where(and(eq(manageLinks.tokenHash, hashOf(token)), gt(manageLinks.expiresAt, now)));
  return holder;
}
