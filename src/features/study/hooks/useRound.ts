import { useStore } from 'zustand';

import { useAccount } from '@/features/shell/hooks/useSession';
import type { RoundState } from '@/features/study/services/roundSession';

/** Each part of the screen reads only what it shows, so that an answer redraws little. */
export function useRound<Value>(select: (state: RoundState) => Value): Value {
  return useStore(useAccount().rounds.store, select);
}
