import { randomUUID } from 'node:crypto';

import { and, eq, isNull, lte, type Placeholder, type SQL, sql } from 'drizzle-orm';

import { testsForNextFit } from '@/domain/scheduling/fitWeights';
import { MINUTE } from '@/domain/time';

import type { Account, LockedAccount } from '../account/accountTransaction';
import type { Database } from '../database/connection';
import { prepared } from '../database/prepared';
import { fitJobs, studyDays, users } from '../database/schema';

/** A job whose process died or failed is taken again after this long. */
export const CLAIM_LIFE = 10 * MINUTE;

export const MAX_TRIES = 3;

export interface Claim {
  userId: string;
  token: string;
  /** This one included. */
  tries: number;
}

const isHeldBy = ({ userId, token }: Claim): SQL | undefined =>
  and(eq(fitJobs.userId, userId), eq(fitJobs.claimToken, token));

function selectRecallTests(db: Database, userId: string | Placeholder) {
  return db
    .select({ count: sql`coalesce(sum(${studyDays.recallTests}), 0)`.mapWith(Number) })
    .from(studyDays)
    .where(eq(studyDays.userId, userId));
}

export async function recallTestsOf(db: Database, userId: string): Promise<number> {
  const [tests] = await selectRecallTests(db, userId);
  return tests!.count;
}

export async function addJob({ tx, userId }: Account): Promise<void> {
  await tx.insert(fitJobs).values({ userId, testsNeeded: testsForNextFit(0) });
}

/** Also voids the claim of a fit under way. */
export async function removeJob({ tx, userId }: Account): Promise<void> {
  await tx.delete(fitJobs).where(eq(fitJobs.userId, userId));
}

const queueGrownJob = prepared('queue_grown_job', (db) => {
  const userId = sql.placeholder('userId');
  const hasGrown = lte(fitJobs.testsNeeded, selectRecallTests(db, userId));
  return db
    .update(fitJobs)
    .set({ runAt: sql`${sql.placeholder('now')}` })
    .where(and(eq(fitJobs.userId, userId), isNull(fitJobs.runAt), hasGrown))
    .returning({ userId: fitJobs.userId });
});

/** Queues the account's job if its history has grown enough, and says whether it did. */
export async function queueIfDue({ tx, userId, now }: LockedAccount): Promise<boolean> {
  const queued = await queueGrownJob(tx, { userId, now });
  return queued.length > 0;
}

/** Takes the job that has waited longest, which no other process then sees as waiting. */
export async function claimJob(db: Database, now: number): Promise<Claim | undefined> {
  const token = randomUUID();
  const oldest = db
    .select({ userId: fitJobs.userId })
    .from(fitJobs)
    .where(lte(fitJobs.runAt, now))
    .orderBy(fitJobs.runAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const [job] = await db
    .update(fitJobs)
    .set({ runAt: now + CLAIM_LIFE, claimToken: token, tries: sql`${fitJobs.tries} + 1` })
    .where(eq(fitJobs.userId, oldest))
    .returning({ userId: fitJobs.userId, tries: fitJobs.tries });
  return job && { ...job, token };
}

export async function releaseJob(db: Database, claim: Claim, now: number): Promise<void> {
  await db
    .update(fitJobs)
    .set({ runAt: now, claimToken: null, tries: claim.tries - 1 })
    .where(isHeldBy(claim));
}

/** No fit runs for the account again until its learner turns tuning off and on. */
export async function abandonJob(account: LockedAccount, claim: Claim): Promise<void> {
  const { tx, userId, now } = account;
  const removed = await tx.delete(fitJobs).where(isHeldBy(claim)).returning();
  if (!removed.length) return;
  account.tuning = { ...account.tuning, failedAt: now };
  await tx.update(users).set({ tuning: account.tuning }).where(eq(users.id, userId));
}

/** Gives a fit that was abandoned new tries. The weights in use stay until it ends. */
export async function reviveJob(account: LockedAccount): Promise<void> {
  const { failedAt, ...tuning } = account.tuning;
  if (!failedAt) return;
  account.tuning = tuning;
  await account.tx.update(users).set({ tuning }).where(eq(users.id, account.userId));
  await addJob(account);
}

/** False if the claim is void: tuning was turned off meanwhile, or another process took over. */
export async function finishJob(tx: Database, claim: Claim, testsFitted: number): Promise<boolean> {
  const finished = await tx
    .update(fitJobs)
    .set({ runAt: null, claimToken: null, tries: 0, testsNeeded: testsForNextFit(testsFitted) })
    .where(isHeldBy(claim))
    .returning({ userId: fitJobs.userId });
  return finished.length > 0;
}
