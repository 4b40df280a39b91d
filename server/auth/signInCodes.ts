import { randomInt } from 'node:crypto';

import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { RETURN_CODE_LIFE, SIGN_IN_CODE_LIFE, SIGN_IN_CODE_TRIES } from '../config/limits';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { returnCodes, signInAttempts } from '../database/schema';
import { forgetQuota, refundQuota, spendQuota } from './mailQuota';
import { hashOf, newSecret } from './secrets';

export const CODE_DIGITS = 6;

/** Six digits alone could be found from their hash. Only the browser holds `attempt`. */
const codeHashOf = (attempt: string, code: string): string => hashOf(`${attempt}:${code}`);

export type Mailing =
  | { outcome: 'sent'; attempt: string }
  | { outcome: 'limited'; waitMs: number }
  | { outcome: 'failed'; error: unknown };

/** Never looks at the accounts, so nothing in its result or timing tells whether one exists. */
export async function mailCode(
  { db, mailer, config: { rateLimits }, now }: Context,
  { email, challenge, ip }: { email: string; challenge: string; ip: string },
): Promise<Mailing> {
  const waitMs =
    (await spendQuota(db, ip, rateLimits.codesPerIpPerHour, now())) ||
    (await spendQuota(db, email, rateLimits.codesPerEmailPerHour, now()));
  if (waitMs) return { outcome: 'limited', waitMs };

  const attempt = newSecret();
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  try {
    await mailer.sendCode(email, code);
  } catch (error) {
    await refundQuota(db, email);
    return { outcome: 'failed', error };
  }
  await db.insert(signInAttempts).values({
    tokenHash: hashOf(attempt),
    codeHash: codeHashOf(attempt, code),
    email,
    challenge,
    expiresAt: now() + SIGN_IN_CODE_LIFE,
  });
  return { outcome: 'sent', attempt };
}

export async function withdrawCode(db: Database, attempt: string): Promise<void> {
  await db.delete(signInAttempts).where(eq(signInAttempts.tokenHash, hashOf(attempt)));
}

export type CodeCheck =
  | { outcome: 'right'; returnCode: string }
  | { outcome: 'wrong'; triesLeft: number }
  | { outcome: 'expired' };

export function checkCode({ db, now }: Context, attempt: string, code: string): Promise<CodeCheck> {
  return db.transaction(async (tx) => {
    // The try is counted before it is judged, so guesses sent together get no extra ones.
    const [tried] = await tx
      .update(signInAttempts)
      .set({ tries: sql`${signInAttempts.tries} + 1` })
      .where(
        and(
          eq(signInAttempts.tokenHash, hashOf(attempt)),
          gt(signInAttempts.expiresAt, now()),
          lt(signInAttempts.tries, SIGN_IN_CODE_TRIES),
        ),
      )
      .returning();
    if (!tried) return { outcome: 'expired' };
    if (tried.codeHash !== codeHashOf(attempt, code)) {
      return { outcome: 'wrong', triesLeft: SIGN_IN_CODE_TRIES - tried.tries };
    }

    const returnCode = newSecret();
    await withdrawCode(tx, attempt);
    await forgetQuota(tx, tried.email);
    await tx.insert(returnCodes).values({
      codeHash: hashOf(returnCode),
      email: tried.email,
      challenge: tried.challenge,
      expiresAt: now() + RETURN_CODE_LIFE,
    });
    return { outcome: 'right', returnCode };
  });
}

/** The address that the code proves, once, and only to the app that holds the verifier. */
export async function redeemReturnCode(
  db: Database,
  { code, verifier }: { code: string; verifier: string },
  now: number,
): Promise<string | undefined> {
  const [redeemed] = await db
    .delete(returnCodes)
    .where(
      and(
        eq(returnCodes.codeHash, hashOf(code)),
        eq(returnCodes.challenge, hashOf(verifier)),
        gt(returnCodes.expiresAt, now),
      ),
    )
    .returning();
  return redeemed?.email;
}

export async function forgetSignIns(db: Database, email: string): Promise<void> {
  await db.delete(signInAttempts).where(eq(signInAttempts.email, email));
  await db.delete(returnCodes).where(eq(returnCodes.email, email));
  await forgetQuota(db, email);
}
