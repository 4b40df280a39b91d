import { router } from 'expo-router';
import { useCallback } from 'react';

import { OnceShown } from '@/components/OnceShown';
import { useRound, useRounds } from '@/features/study/hooks/useRound';
import { useLearner } from '@/hooks/useLearner';

/** Deals the next round and has the router draw its screen, so that Start only has to show it. */
export function RoundPrefetch() {
  const rounds = useRounds();
  const shelf = useLearner((data) => data.shelf);
  const isWanted = useRound(({ round }) => round === null);
  const prefetch = useCallback(async () => {
    if (shelf.length && (await rounds.prepare())) router.prefetch('/round');
  }, [rounds, shelf]);
  return isWanted ? <OnceShown run={prefetch} /> : null;
}
