import { eq } from 'drizzle-orm';

import { type Entitlement, LOCAL_STORE_PLANS, type Plan } from '@/domain/account/entitlement';
import {
  afterCancelling,
  afterPurchase,
  entitlementOf,
  type Subscription,
} from '@/domain/account/subscription';

import type { LockedAccount } from '../account/accountTransaction';
import type { Config } from '../config/config';
import type { Database } from '../database/connection';
import { subscriptions } from '../database/schema';
import { HttpError } from '../http/HttpError';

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

export function planOnSale({ localStorePurchases }: Config, productId: string): Plan {
  if (!localStorePurchases) throw new HttpError(403, 'Purchases are turned off on this server.');
  const plan = LOCAL_STORE_PLANS.find((each) => each.productId === productId);
  if (!plan) throw new HttpError(400, `There is no plan "${productId}".`);
  return plan;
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
