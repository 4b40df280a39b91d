import { useCallback, useSyncExternalStore } from 'react';

import { unlockedUntil } from '@/domain/account/entitlement';
import { MINUTE } from '@/domain/time';

import type { Account } from './account';

/** Also turns false by itself, when the offline grace runs out with the app open. */
export function useIsUnlocked(account: Account | null): boolean {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, MINUTE);
      const unsubscribe = account?.learner.store.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe?.();
      };
    },
    [account],
  );
  return useSyncExternalStore(
    subscribe,
    () =>
      account !== null &&
      unlockedUntil(account.learner.data.profile.entitlement) > account.clock.now(),
  );
}
