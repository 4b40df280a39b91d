import { useStore } from 'zustand';

import { type Moment, momentOf, turnInHand } from '@/domain/round/turns';
import type { RoundSession, RoundState } from '@/features/study/services/roundSession';
import { serviceContext } from '@/hooks/serviceContext';

export const [RoundsContext, useRounds] = serviceContext<RoundSession>();

/** Each part of the screen reads only what it shows, so that an answer redraws little. */
export function useRound<Value>(select: (state: RoundState) => Value): Value {
  return useStore(useRounds().store, select);
}

export function useMoment(): Moment {
  return useRound(({ round }) => {
    const turn = round && turnInHand(round);
    return turn ? momentOf(round, turn) : 'recall';
  });
}
