import { and, eq, lte, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { mailQuotas } from '../database/schema';
import { hashOf } from './secrets';

// Counted in the database, so that a guesser gains nothing from there being several processes.

const quotaOf = (key: string) => eq(mailQuotas.keyHash, hashOf(key));

/** Counts one use of `allowed` in each `span`. Returns how long the next must wait, or 0. */
export async function spendQuota(
  db: Database,
  key: string,
  { allowed, span }: { allowed: number; span: number },
  now: number,
): Promise<number> {
  await db.delete(mailQuotas).where(and(quotaOf(key), lte(mailQuotas.expiresAt, now)));
  const [quota] = await db
    .insert(mailQuotas)
    .values({ keyHash: hashOf(key), used: 1, expiresAt: now + span })
    .onConflictDoUpdate({ target: mailQuotas.keyHash, set: { used: sql`${mailQuotas.used} + 1` } })
    .returning();
  return quota!.used > allowed ? quota!.expiresAt - now : 0;
}

export async function refundQuota(db: Database, key: string): Promise<void> {
  await db
    .update(mailQuotas)
    .set({ used: sql`${mailQuotas.used} - 1` })
    .where(quotaOf(key));
}

export async function forgetQuota(db: Database, key: string): Promise<void> {
  await db.delete(mailQuotas).where(quotaOf(key));
}
