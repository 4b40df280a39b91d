import { useStore } from 'zustand';

import type { RoundSession, RoundState } from '@/features/study/services/roundSession';
import { serviceContext } from '@/hooks/serviceContext';

export const [RoundsContext, useRounds] = serviceContext<RoundSession>();

/** Each part of the screen reads only what it shows, so that an answer redraws little. */
export function useRound<Value>(select: (state: RoundState) => Value): Value {
  return useStore(useRounds().store, select);
}
