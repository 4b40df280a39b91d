import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { DAY } from '@/domain/time';

import { RETURN_CODE_LIFE, SIGN_IN_CODE_TRIES, WRONG_CODES_PER_DAY } from '../config/limits';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { longCodes, returnCodes, signInAttempts } from '../database/schema';
import { forgetMails } from './mailRation';
import { refundQuota, spendQuota } from './quotas';
import { hashOf, newSecret } from './secrets';

export const CODE_DIGITS = 6;
/** Too many to guess, so its tries need no cap that a stranger could use up. */
export const LONG_CODE_DIGITS = 16;

/** Six digits alone could be found from their hash, so theirs is salted with the browser's `attempt`. */
export const codeHashOf = (salt: string, code: string): string => hashOf(`${salt}:${code}`);

export async function withdrawCode(db: Database, attempt: string): Promise<void> {
  await db.delete(signInAttempts).where(eq(signInAttempts.tokenHash, hashOf(attempt)));
}

export type CodeCheck =
  | { outcome: 'right'; returnCode: string }
  | { outcome: 'wrong'; triesLeft: number }
  | { outcome: 'expired' | 'overGuessed' | 'wrongLongCode' };

interface Claim {
  email: string;
  challenge: string;
}

async function accept(tx: Database, { email, challenge }: Claim, now: number): Promise<CodeCheck> {
  const returnCode = newSecret();
  await tx.delete(longCodes).where(eq(longCodes.email, email));
  await forgetMails(tx, email);
  await tx
    .insert(returnCodes)
    .values({ codeHash: hashOf(returnCode), email, challenge, expiresAt: now + RETURN_CODE_LIFE });
  return { outcome: 'right', returnCode };
}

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
    const guesses = `guesses ${tried.email}`;
    if (await spendQuota(tx, guesses, { allowed: WRONG_CODES_PER_DAY, span: DAY }, now()))
      return { outcome: 'overGuessed' };
    if (tried.codeHash !== codeHashOf(attempt, code)) {
      return { outcome: 'wrong', triesLeft: SIGN_IN_CODE_TRIES - tried.tries };
    }

    await refundQuota(tx, guesses);
    await withdrawCode(tx, attempt);
    return accept(tx, tried, now());
  });
}

export function checkLongCode(
  { db, now }: Context,
  claim: Claim,
  code: string,
): Promise<CodeCheck> {
  return db.transaction(async (tx) => {
    const [used] = await tx
      .delete(longCodes)
      .where(
        and(eq(longCodes.codeHash, codeHashOf(claim.email, code)), gt(longCodes.expiresAt, now())),
      )
      .returning();
    return used ? accept(tx, claim, now()) : { outcome: 'wrongLongCode' };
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
  for (const table of [signInAttempts, longCodes, returnCodes])
    await db.delete(table).where(eq(table.email, email));
  await forgetMails(db, email);
}
