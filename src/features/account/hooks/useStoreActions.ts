import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/features/shell/hooks/useSession';
import { strings } from '@/strings';

const OUTCOMES = { cancelled: strings.paywall.cancelled, none: strings.paywall.noneFound };

interface StoreActions {
  purchase(productId: string): void;
  restore(): void;
  running: 'purchase' | 'restore' | null;
  /** Why the last action did not unlock the app. */
  problem: string | null;
  hasUnlocked: boolean;
}

export function useStoreActions(): StoreActions {
  const account = useAccount();
  const action = useMutation({
    mutationFn: async (productId: string | null) => {
      const result = await (productId
        ? account.billing.purchase(productId)
        : account.billing.restore());
      if (typeof result === 'string') return OUTCOMES[result];
      await account.unlock(result);
      return null;
    },
  });
  return {
    purchase: (productId) => action.mutate(productId),
    restore: () => action.mutate(null),
    running: action.isPending ? (action.variables ? 'purchase' : 'restore') : null,
    problem: action.isError ? strings.paywall.storeError : (action.data ?? null),
    hasUnlocked: action.data === null,
  };
}
