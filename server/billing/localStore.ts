import { eq } from 'drizzle-orm';

import type { Entitlement, Plan } from '@/domain/account/entitlement';
import {
  afterCancelling,
  afterPurchase,
  entitlementOf,
  type Subscription,
} from '@/domain/account/subscription';

import type { LockedAccount } from '../account/accountTransaction';
import type { Database } from '../database/connection';
import { subscriptions } from '../database/schema';

async function subscriptionOf(db: Database, userId: string): Promise<Subscription | null> {
  const [row] = await db.select().from(subscriptions).where(eq(subscriptions.userId, userId));
  return row ?? null;
}

async function save({ tx, userId }: LockedAccount, subscription: Subscription): Promise<void> {
  await tx
    .insert(subscriptions)
    .values({ ...subscription, userId })
    .onConflictDoUpdate({ target: subscriptions.userId, set: subscription });
}

export async function readEntitlement(
  db: Database,
  userId: string,
  now: number,
): Promise<Entitlement | null> {
  const subscription = await subscriptionOf(db, userId);
  return subscription && entitlementOf(subscription, now);
}

export async function purchase(account: LockedAccount, plan: Plan): Promise<Entitlement> {
  const { tx, userId, now } = account;
  const subscription = afterPurchase(await subscriptionOf(tx, userId), plan, now);
  await save(account, subscription);
  return entitlementOf(subscription, now);
}

export async function cancelSubscription(account: LockedAccount): Promise<void> {
  const subscription = await subscriptionOf(account.tx, account.userId);
  if (subscription) await save(account, afterCancelling(subscription, account.now));
}
