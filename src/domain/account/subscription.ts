import { DAY } from '@/domain/time';

import type { Entitlement, Plan } from './entitlement';

const PERIOD_LENGTH: Record<Plan['period'], number> = { month: 30 * DAY, year: 365 * DAY };

/** The local store's record of a purchase. It renews by the passing of time alone. */
export interface Subscription {
  productId: string;
  period: Plan['period'];
  /** Still to come after a change of plan, while the time paid for earlier runs out. */
  startedAt: number;
  /** Set by cancelling. */
  endsAt: number | null;
}

export function entitlementOf(subscription: Subscription, now: number): Entitlement {
  const { productId, period, startedAt, endsAt } = subscription;
  const periodsBegun = Math.max(0, Math.floor((now - startedAt) / PERIOD_LENGTH[period]) + 1);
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

/** Paid time is never shortened: the plan begins when it ends, and a cancellation is taken back. */
export function afterPurchase(current: Subscription | null, plan: Plan, now: number): Subscription {
  const startedAt = Math.max(now, current ? entitlementOf(current, now).expiresAt : 0);
  return { productId: plan.productId, period: plan.period, startedAt, endsAt: null };
}

export function afterCancelling(current: Subscription, now: number): Subscription {
  return { ...current, endsAt: entitlementOf(current, now).expiresAt };
}
