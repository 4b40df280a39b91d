import { useCallback } from 'react';

import { OnceShown } from '@/components/OnceShown';
import { hasArrived } from '@/domain/study/learnerData';
import { useRound, useRounds } from '@/features/study/hooks/useRound';
import { useScreens } from '@/hooks/navigation';
import { useLearner } from '@/hooks/useLearner';

/** Deals the next round and has it and the top of Progress drawn, so that a tap only shows them. */
export function HomePrefetch() {
  const screens = useScreens();
  const rounds = useRounds();
  const shelf = useLearner((data) => (hasArrived(data) ? data.shelf : null));
  const isWanted = useRound(({ round }) => round === null);
  const prefetch = useCallback(async () => {
    if (!shelf) return;
    if (await rounds.prepare()) screens.preload('round');
    screens.preload('progress');
  }, [screens, rounds, shelf]);
  return isWanted ? <OnceShown run={prefetch} /> : null;
}
