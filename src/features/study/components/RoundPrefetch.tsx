import { useCallback } from 'react';

import { OnceShown } from '@/components/OnceShown';
import { useRounds } from '@/features/study/hooks/useRound';
import { useLearner } from '@/hooks/useLearner';

/** Opens the next round's decks once the screen has shown, so that Start need not. */
export function RoundPrefetch() {
  const rounds = useRounds();
  const shelf = useLearner((data) => data.shelf);
  return <OnceShown run={useCallback(() => shelf.length && rounds.prepare(), [rounds, shelf])} />;
}
