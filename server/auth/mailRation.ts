import { eq } from 'drizzle-orm';

import { HOUR } from '@/domain/time';

import type { Context } from '../context';
import type { Database } from '../database/connection';
import { users } from '../database/schema';
import { forgetQuota, refundQuota, spendQuota } from './quotas';

/** `name+1@` and `name+2@` reach one inbox, and at Gmail so does `n.ame@`. */
export function inboxOf(email: string): string {
  const [local = '', domain = ''] = email.split('@');
  const [name = ''] = local.split('+');
  return /^(gmail|googlemail)\.com$/.test(domain)
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${domain}`;
}

const quotaKeysOf = (email: string) => [`inbox ${inboxOf(email)}`, `address ${email}`] as const;

export interface Ration {
  /** The inbox has had its mails for the hour. This never depends on the accounts. */
  isCrowded: boolean;
  mayMail: boolean;
}

/**
 * Anyone can use up an inbox's mails. So its own address, and each that has an account, also has a
 * ration that only mail to that very address spends: its owner always holds a long code.
 */
export async function rationMail({ db, config, now }: Context, email: string): Promise<Ration> {
  const hourly = { allowed: config.rateLimits.codesPerEmailPerHour, span: HOUR };
  const [inboxKey, addressKey] = quotaKeysOf(email);
  const isCrowded = (await spendQuota(db, inboxKey, hourly, now())) > 0;
  const isSpent = (await spendQuota(db, addressKey, hourly, now())) > 0;
  if (isSpent || !isCrowded) return { isCrowded: isCrowded || isSpent, mayMail: !isSpent };
  const hasOwnRation =
    email === inboxOf(email) || (await db.$count(users, eq(users.email, email))) > 0;
  return { isCrowded, mayMail: hasOwnRation };
}

export async function refundMail(db: Database, email: string): Promise<void> {
  for (const key of quotaKeysOf(email)) await refundQuota(db, key);
}

export async function forgetMails(db: Database, email: string): Promise<void> {
  for (const key of quotaKeysOf(email)) await forgetQuota(db, key);
}
