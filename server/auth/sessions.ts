import { and, eq, gt, sql } from 'drizzle-orm';

import { DAY } from '@/domain/time';

import { SESSION_LIFE } from '../config/limits';
import type { Database } from '../database/connection';
import { prepared } from '../database/prepared';
import { sessions } from '../database/schema';
import { hashOf, newSecret } from './secrets';

export async function openSession(db: Database, userId: string, now: number): Promise<string> {
  const token = newSecret();
  await db
    .insert(sessions)
    .values({ tokenHash: hashOf(token), userId, expiresAt: now + SESSION_LIFE });
  return token;
}

export async function revokeSession(db: Database, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashOf(token)));
}

const selectLiveSession = prepared('live_session', (db) =>
  db
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    ),
);

/** Also keeps a session that is in use from expiring. */
export async function userIdOfSession(
  db: Database,
  token: string,
  now: number,
): Promise<string | undefined> {
  const tokenHash = hashOf(token);
  const [session] = await selectLiveSession(db, { tokenHash, now });
  const expiresAt = now + SESSION_LIFE;
  // At most one write a day, rather than one a request.
  if (session && expiresAt - session.expiresAt > DAY) {
    await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
  }
  return session?.userId;
}
