import type { Level } from '@/domain/content/levels';
import { useRounds } from '@/features/study/hooks/useRound';
import { useScreens } from '@/hooks/navigation';

/** Opens a round of what is due, or of a level's check. */
export function useStartRound(): (checkOf?: Level) => Promise<void> {
  const rounds = useRounds();
  const screens = useScreens();
  return async (checkOf) => {
    if (await rounds.start(checkOf)) screens.navigate('round');
  };
}
