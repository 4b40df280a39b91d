import { memo, useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { Copy } from '@/components/Copy';
import { Waiting } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import type { Item } from '@/domain/content/items';
import type { Level } from '@/domain/content/levels';
import { isFinished } from '@/domain/round/round';
import { captionOf } from '@/features/items/caption';
import { ItemAnswer } from '@/features/items/components/ItemAnswer';
import { FollowsLinksContext } from '@/features/items/components/ItemLink';
import { answerWithHaptic } from '@/features/study/answerWithHaptic';
import { CheckGuide } from '@/features/study/components/CheckGuide';
import { Guide } from '@/features/study/components/Guide';
import { RoundEnd } from '@/features/study/components/RoundEnd';
import { RoundFocus } from '@/features/study/components/RoundFocus';
import { RoundPlay } from '@/features/study/components/RoundPlay';
import { useReadingAids } from '@/features/study/hooks/useReadingAids';
import { useRound, useRounds } from '@/features/study/hooks/useRound';
import { goBack } from '@/hooks/navigation';
import { strings } from '@/strings';

const { guide } = strings.round;

/**
 * The round and its Summary are one route, so that Undo can go from one back to the other. Without
 * `memo`, the router would draw the prefetched screen again at Start.
 */
export const RoundScreen = memo(function RoundScreen() {
  const rounds = useRounds();
  const serial = useRound(({ round }) => round?.serial);
  const finished = useRound(({ round }) => round !== null && isFinished(round));
  const checkOf = useRound(({ round }) => round?.checkOf);
  const aids = useReadingAids();
  const [sheet, setSheet] = useState<'guide' | Item | null>(null);

  const start = useCallback(
    async (level?: Level) => (await rounds.start(level)) || goBack(),
    [rounds],
  );
  useEffect(() => () => void (rounds.isInPlay && rounds.leave()), [rounds]);

  const answer = (known: boolean): void => {
    if (rounds.turn) answerWithHaptic(rounds, rounds.turn.id, known);
  };

  const focus = (
    <RoundFocus
      hasSheet={sheet !== null}
      onStart={start}
      onAnswer={finished ? undefined : answer}
    />
  );
  if (!serial)
    return (
      <>
        {focus}
        <Screen>
          <Waiting />
        </Screen>
      </>
    );

  return (
    <>
      {focus}
      {finished ? (
        <RoundEnd aids={aids} onExpand={setSheet} onStart={start} />
      ) : (
        <FollowsLinksContext value={false}>
          <RoundPlay
            key={serial}
            aids={aids}
            onAnswer={answer}
            onExpand={setSheet}
            onHelp={() => setSheet('guide')}
          />
        </FollowsLinksContext>
      )}
      {sheet === 'guide' && (
        <Sheet title={guide.title} onClose={() => setSheet(null)}>
          {checkOf ? <CheckGuide /> : <Guide />}
          {Platform.OS === 'web' && (
            <Copy variant="secondary" tone="muted">
              {guide.keys}
            </Copy>
          )}
        </Sheet>
      )}
      {sheet && sheet !== 'guide' && (
        <Sheet title={captionOf(sheet)} onClose={() => setSheet(null)}>
          <FollowsLinksContext value={false}>
            <ItemAnswer
              whole
              item={sheet}
              showsFurigana={aids.showsFurigana}
              showsRomaji={aids.showsRomaji}
            />
          </FollowsLinksContext>
        </Sheet>
      )}
    </>
  );
});
