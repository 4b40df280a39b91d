import { randomInt } from 'node:crypto';

import { HOUR } from '@/domain/time';

import { LONG_CODE_LIFE, SIGN_IN_CODE_LIFE } from '../config/limits';
import type { Context } from '../context';
import { longCodes, signInAttempts } from '../database/schema';
import { rationMail, refundMail } from './mailRation';
import { spendQuota } from './quotas';
import { hashOf, newSecret } from './secrets';
import { CODE_DIGITS, codeHashOf, LONG_CODE_DIGITS } from './signInCodes';

export type Mailing =
  | { outcome: 'sent'; attempt: string }
  /** Only a long code will do, from this request's mail or an earlier one. */
  | { outcome: 'crowded' }
  | { outcome: 'limited'; waitMs: number }
  | { outcome: 'failed'; error: unknown };

const digits = (length: number): string => Array.from({ length }, () => randomInt(10)).join('');

/** The outcome is the same whether or not the address has an account. */
export async function mailCode(
  context: Context,
  { email, challenge, ip }: { email: string; challenge: string; ip: string },
): Promise<Mailing> {
  const { db, mailer, config, now } = context;
  const perIp = { allowed: config.rateLimits.codesPerIpPerHour, span: HOUR };
  const waitMs = await spendQuota(db, ip, perIp, now());
  if (waitMs) return { outcome: 'limited', waitMs };
  const { isCrowded, mayMail } = await rationMail(context, email);
  if (!mayMail) return { outcome: 'crowded' };

  const code = isCrowded ? undefined : digits(CODE_DIGITS);
  const longCode = digits(LONG_CODE_DIGITS);
  try {
    await mailer.sendCodes(email, { code, longCode });
  } catch (error) {
    await refundMail(db, email);
    return { outcome: 'failed', error };
  }
  await db
    .insert(longCodes)
    .values({ codeHash: codeHashOf(email, longCode), email, expiresAt: now() + LONG_CODE_LIFE });
  if (!code) return { outcome: 'crowded' };

  const attempt = newSecret();
  await db.insert(signInAttempts).values({
    tokenHash: hashOf(attempt),
    codeHash: codeHashOf(attempt, code),
    email,
    challenge,
    expiresAt: now() + SIGN_IN_CODE_LIFE,
  });
  return { outcome: 'sent', attempt };
}
