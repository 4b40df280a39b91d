import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useRound, useRounds } from '@/features/study/hooks/useRound';
import { useRoundKeys } from '@/features/study/hooks/useRoundKeys';

interface Props {
  hasSheet: boolean;
  onStart(): unknown;
  /** Absent once the round is finished. */
  onAnswer?(known: boolean): void;
}

/**
 * Runs the answer timer and takes keys while the round is in front. It draws nothing, so that
 * opening another screen does not redraw the round.
 */
export function RoundFocus({ hasSheet, onStart, onAnswer }: Props) {
  const rounds = useRounds();
  const dealt = useRound(({ round }) => round?.itemIds);
  const isFocused = useIsFocused();
  useEffect(() => {
    // Home starts the round before it navigates. A link straight here has not.
    if (isFocused && !rounds.isInPlay) onStart();
  }, [rounds, isFocused, onStart]);
  useEffect(() => rounds.setPaused('offScreen', !isFocused), [rounds, dealt, isFocused]);
  useEffect(() => rounds.setPaused('sheet', hasSheet), [rounds, hasSheet]);
  const isHeld = useRound(({ round }) => round?.holdsMiss === true);
  const goOn = (): void => rounds.goOn();
  useRoundKeys(isFocused && !hasSheet, {
    ...(onAnswer && {
      arrowright: () => onAnswer(true),
      arrowleft: () => onAnswer(false),
      ' ': () => rounds.flip(),
    }),
    ...(isHeld && { arrowright: goOn, arrowleft: goOn, ' ': goOn }),
    z: () => rounds.undo(),
    w: () => rounds.markWrong(),
  });
  return null;
}
