import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useRound, useRounds } from '@/features/study/hooks/useRound';
import { useRoundKeys } from '@/features/study/hooks/useRoundKeys';

interface Props {
  hasSheet: boolean;
  /** Absent once the round is finished. */
  onAnswer?(known: boolean): void;
}

/**
 * Runs the answer timer and takes keys while the round is in front. It draws nothing, so that
 * opening another screen does not redraw the round.
 */
export function RoundFocus({ hasSheet, onAnswer }: Props) {
  const rounds = useRounds();
  const serial = useRound(({ round }) => round?.serial);
  const isFocused = useIsFocused();
  useEffect(() => rounds.setPaused('offScreen', !isFocused), [rounds, serial, isFocused]);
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
