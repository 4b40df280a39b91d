import type { z } from 'zod';

import { DAY } from '@/domain/time';

import type { entitlementSchema } from './schemas';

const OFFLINE_GRACE = 3 * DAY;

export type Entitlement = z.infer<typeof entitlementSchema>;

/** When a cached entitlement stops unlocking the app, unless the server is heard from first. */
export function unlockedUntil(entitlement: Entitlement | null): number {
  return entitlement?.active ? entitlement.expiresAt + OFFLINE_GRACE : 0;
}

/** The store has probably renewed it since it was cached. */
export const isRenewalExpected = (entitlement: Entitlement | null): boolean =>
  entitlement !== null && entitlement.active && entitlement.renews;

/** `grace` and `lapsed` are past the cached period's end, with the store not heard from since. */
export type Standing = 'none' | 'renews' | 'ends' | 'grace' | 'lapsed';

export function standingAt(entitlement: Entitlement | null, now: number): Standing {
  if (!entitlement?.active) return 'none';
  if (now < entitlement.expiresAt) return entitlement.renews ? 'renews' : 'ends';
  return now < unlockedUntil(entitlement) ? 'grace' : 'lapsed';
}

export interface Plan {
  productId: string;
  period: 'month' | 'year';
  /** As the store formats it. */
  price: string;
}

export const LOCAL_STORE_PLANS: readonly Plan[] = [
  { productId: 'monthly', period: 'month', price: '$4.99' },
  { productId: 'yearly', period: 'year', price: '$39.99' },
];
