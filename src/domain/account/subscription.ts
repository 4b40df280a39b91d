import { DAY } from '@/domain/time';

import type { Entitlement, Plan } from './entitlement';

const PERIOD_LENGTH: Record<Plan['period'], number> = { month: 30 * DAY, year: 365 * DAY };

/** The local store's record of a purchase. It renews by the passing of time alone. */
export interface Subscription {
  productId: string;
  period: Plan['period'];
  startedAt: number;
  /** Set by cancelling. */
  endsAt: number | null;
}

export function entitlementOf(subscription: Subscription, now: number): Entitlement {
  const { productId, period, startedAt, endsAt } = subscription;
  const periodsBegun = Math.floor(Math.max(0, now - startedAt) / PERIOD_LENGTH[period]) + 1;
  const expiresAt = endsAt ?? startedAt + periodsBegun * PERIOD_LENGTH[period];
  return {
    active: now < expiresAt,
    productId,
    expiresAt,
    renews: endsAt === null,
    source: 'store',
    checkedAt: now,
  };
}

/** Buying the running plan again keeps its dates, and takes back a cancellation. */
export function afterPurchase(current: Subscription | null, plan: Plan, now: number): Subscription {
  const resumes = current?.productId === plan.productId && entitlementOf(current, now).active;
  const startedAt = resumes ? current.startedAt : now;
  return { productId: plan.productId, period: plan.period, startedAt, endsAt: null };
}

export function afterCancelling(current: Subscription, now: number): Subscription {
  return { ...current, endsAt: entitlementOf(current, now).expiresAt };
}
