import type { Entitlement, Plan } from '@/domain/account/entitlement';

/** Each method rejects when the store fails or cannot be reached. */
export interface BillingService {
  getPlans(): Promise<readonly Plan[]>;
  purchase(productId: string): Promise<Entitlement | 'cancelled'>;
  restore(): Promise<Entitlement | 'none'>;
  getEntitlement(): Promise<Entitlement | null>;
}
