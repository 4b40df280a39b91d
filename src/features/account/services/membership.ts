import { CancelledError, type QueryClient, queryOptions } from '@tanstack/react-query';

import type { Entitlement, Plan } from '@/domain/account/entitlement';
import type { User } from '@/domain/account/user';
import type { AccountApi } from '@/domain/ports/backend';
import type { BillingService } from '@/domain/ports/billing';
import type { Clock } from '@/domain/ports/platform';
import { DAY, MINUTE } from '@/domain/time';
import type { Learner } from '@/state/learner';

interface MembershipServices {
  learner: Learner;
  api: Pick<AccountApi, 'createManageLink'>;
  billing: BillingService;
  queries: QueryClient;
  clock: Clock;
  /** A sync checks the entitlement, and tries again by itself when it cannot. */
  requestSync(): void;
}

/** Who the learner is to the store, and the cached entitlement that follows from it. */
export class Membership {
  private recheck?: ReturnType<typeof setTimeout>;
  readonly entitlementQuery = queryOptions({
    queryKey: ['entitlement'],
    queryFn: async ({ signal }) => {
      const entitlement = await this.services.billing.getEntitlement();
      if (!signal.aborted) await this.keep(entitlement);
      return entitlement;
    },
  });

  constructor(
    readonly user: User,
    private readonly services: MembershipServices,
  ) {}

  plans(): Promise<readonly Plan[]> {
    return this.services.billing.getPlans();
  }

  async check(): Promise<void> {
    await this.services.queries.fetchQuery(this.entitlementQuery).catch((error) => {
      // A purchase, or leaving the Paywall, calls the check off once newer news is stored.
      if (!(error instanceof CancelledError)) throw error;
    });
  }

  async purchase(productId: string): Promise<Entitlement | 'cancelled'> {
    return this.unlock(await this.services.billing.purchase(productId));
  }

  async restore(): Promise<Entitlement | 'none'> {
    return this.unlock(await this.services.billing.restore());
  }

  manageLink(): Promise<string> {
    return this.services.api.createManageLink();
  }

  stop(): void {
    clearTimeout(this.recheck);
  }

  /** An app left open checks again at the period's end. A timer cannot wait for months. */
  private async keep(entitlement: Entitlement | null): Promise<void> {
    const { learner, clock, requestSync } = this.services;
    await learner.updateProfile({ entitlement });
    clearTimeout(this.recheck);
    if (!entitlement?.active) return;
    const untilEnd = entitlement.expiresAt - clock.now();
    this.recheck = setTimeout(requestSync, Math.min(Math.max(untilEnd, MINUTE), DAY));
  }

  private async unlock<Refusal extends string>(
    result: Entitlement | Refusal,
  ): Promise<Entitlement | Refusal> {
    if (typeof result === 'string') return result;
    const { queries, requestSync } = this.services;
    // A check that began before the purchase would bring older news.
    queries.setQueryData(this.entitlementQuery.queryKey, result);
    await queries.cancelQueries(this.entitlementQuery);
    await this.keep(result);
    requestSync();
    return result;
  }
}
