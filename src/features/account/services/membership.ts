import { type QueryClient, queryOptions } from '@tanstack/react-query';

import type { Entitlement, Plan } from '@/domain/account/entitlement';
import type { User } from '@/domain/account/user';
import type { AccountApi } from '@/domain/ports/backend';
import type { BillingService } from '@/domain/ports/billing';
import type { Learner } from '@/state/learner';

interface MembershipServices {
  learner: Learner;
  api: Pick<AccountApi, 'createManageLink'>;
  billing: BillingService;
  queries: QueryClient;
  onUnlock(): void;
}

/** Who the learner is to the store, and the cached entitlement that follows from it. */
export class Membership {
  readonly entitlementQuery = queryOptions({
    queryKey: ['entitlement'],
    queryFn: async ({ signal }) => {
      const { billing, learner } = this.services;
      const entitlement = await billing.getEntitlement();
      if (!signal.aborted) await learner.updateProfile({ entitlement });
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
    await this.services.queries.fetchQuery(this.entitlementQuery);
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

  private async unlock<Refusal extends string>(
    result: Entitlement | Refusal,
  ): Promise<Entitlement | Refusal> {
    if (typeof result === 'string') return result;
    const { learner, queries, onUnlock } = this.services;
    // A check that began before the purchase would bring older news.
    queries.setQueryData(this.entitlementQuery.queryKey, result);
    await queries.cancelQueries(this.entitlementQuery);
    await learner.updateProfile({ entitlement: result });
    onUnlock();
    return result;
  }
}
