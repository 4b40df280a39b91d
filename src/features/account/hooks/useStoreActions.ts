import { useMutation } from '@tanstack/react-query';

import { failedAs } from '@/domain/ports/backend';
import { useMembership } from '@/features/account/hooks/useMembership';
import { strings } from '@/strings';

const OUTCOMES = { cancelled: strings.paywall.cancelled, none: strings.paywall.noneFound };

const causeOf = (error: Error): string =>
  failedAs(error, 'refused') ? error.message : strings.paywall.storeError;

interface StoreActions {
  purchase(productId: string): void;
  restore(): void;
  running: 'purchase' | 'restore' | null;
  /** Why the last action did not unlock the app. */
  problem: string | null;
  hasUnlocked: boolean;
}

export function useStoreActions(): StoreActions {
  const membership = useMembership();
  const action = useMutation({
    mutationFn: async (productId: string | null) => {
      const result = await (productId ? membership.purchase(productId) : membership.restore());
      return typeof result === 'string' ? OUTCOMES[result] : null;
    },
  });
  return {
    purchase: (productId) => action.mutate(productId),
    restore: () => action.mutate(null),
    running: action.isPending ? (action.variables ? 'purchase' : 'restore') : null,
    problem: action.isError ? causeOf(action.error) : (action.data ?? null),
    hasUnlocked: action.data === null,
  };
}
