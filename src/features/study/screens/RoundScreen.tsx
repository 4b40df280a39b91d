import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { Copy } from '@/components/Copy';
import { Waiting } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { isFinished, openAnswer } from '@/domain/round/round';
import { captionOf } from '@/features/items/caption';
import { ItemAnswer } from '@/features/items/components/ItemAnswer';
import { useAccount } from '@/features/shell/hooks/useSession';
import { goBack } from '@/features/shell/navigation';
import { answerWithHaptic } from '@/features/study/answerWithHaptic';
import { AnswerStrip } from '@/features/study/components/AnswerStrip';
import { Guide } from '@/features/study/components/Guide';
import { RoundPlay } from '@/features/study/components/RoundPlay';
import { RoundSummary } from '@/features/study/components/RoundSummary';
import { useReadingAids } from '@/features/study/hooks/useReadingAids';
import { useRoundKeys } from '@/features/study/hooks/useRoundKeys';
import { strings } from '@/strings';

const { guide } = strings.round;

/** The round and its Summary are one route, so that Undo can go from one back to the other. */
export function RoundScreen() {
  const { rounds } = useAccount();
  const { round, items, serial, saveFailed } = useStore(rounds.store);
  const aids = useReadingAids();
  const isFocused = useIsFocused();
  const [sheet, setSheet] = useState<'guide' | 'lastAnswer' | null>(null);

  const start = useCallback(async () => (await rounds.start()) || goBack(), [rounds]);
  useEffect(() => {
    // Home starts the round before it navigates. A link straight here has not.
    if (!rounds.store.getState().round) start();
    return () => void rounds.leave();
  }, [rounds, start]);
  useEffect(() => rounds.setPaused('offScreen', !isFocused), [rounds, serial, isFocused]);
  useEffect(() => rounds.setPaused('sheet', sheet !== null), [rounds, sheet]);

  const answer = useCallback(
    (known: boolean) => {
      const itemId = rounds.itemInHand;
      if (itemId) answerWithHaptic(rounds, itemId, known);
    },
    [rounds],
  );
  const expand = useCallback(() => setSheet('lastAnswer'), []);
  const isPlaying = round !== null && !isFinished(round);
  useRoundKeys(isFocused && !sheet, {
    ...(isPlaying && {
      arrowright: () => answer(true),
      arrowleft: () => answer(false),
      ' ': () => rounds.flip(),
    }),
    z: () => rounds.undo(),
    w: () => rounds.markWrong(),
  });

  if (!round)
    return (
      <Screen>
        <Waiting />
      </Screen>
    );
  const last = round.answers.at(-1);
  const lastItem = items[round.answers.length - 1];
  const strip = last && lastItem && (
    <AnswerStrip
      item={lastItem}
      answer={last}
      isOpen={openAnswer(round) !== undefined}
      onExpand={expand}
    />
  );
  const shared = { round, items, saveFailed, strip };

  return (
    <>
      {isPlaying ? (
        <RoundPlay
          key={serial}
          {...shared}
          aids={aids}
          onAnswer={answer}
          onHelp={() => setSheet('guide')}
        />
      ) : (
        <RoundSummary {...shared} onNextRound={start} />
      )}
      {sheet === 'guide' && (
        <Sheet title={guide.title} onClose={() => setSheet(null)}>
          <Guide />
          {Platform.OS === 'web' && (
            <Copy variant="secondary" tone="muted">
              {guide.keys}
            </Copy>
          )}
        </Sheet>
      )}
      {sheet === 'lastAnswer' && lastItem && (
        <Sheet title={captionOf(lastItem)} onClose={() => setSheet(null)}>
          <ItemAnswer item={lastItem} showsRomaji={aids.showsRomaji} />
        </Sheet>
      )}
    </>
  );
}
