import { router } from 'expo-router';

import type { Level } from '@/domain/content/levels';
import { useRounds } from '@/features/study/hooks/useRound';

/** Opens a round of what is due, or of a level's check. */
export function useStartRound(): (checkOf?: Level) => Promise<void> {
  const rounds = useRounds();
  return async (checkOf) => {
    if (await rounds.start(checkOf)) router.navigate('/round');
  };
}
