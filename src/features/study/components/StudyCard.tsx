import { memo, useCallback, useDeferredValue, useState } from 'react';

import type { Item } from '@/domain/content/items';
import type { Moment } from '@/domain/round/turns';
import { answerWithHaptic } from '@/features/study/answerWithHaptic';
import type { ReadingAids } from '@/features/study/hooks/useReadingAids';
import { useRounds } from '@/features/study/hooks/useRound';
import { strings } from '@/strings';

import { CardBack } from './CardBack';
import { CardCaption, type Mark } from './CardCaption';
import { CardFace } from './CardFace';
import { CardFront } from './CardFront';
import { SwipeCard } from './SwipeCard';

interface Look {
  moment: Moment;
  showsBack: boolean;
  mark?: Mark;
  misses: number;
}

interface Props extends Look {
  turnId: string;
  item: Item;
  exampleTurn: number;
  aids: ReadingAids;
  exit: number;
  isInHand: boolean;
  /** Its back has been seen. */
  wasFlipped: boolean;
}

/** A card flies off looking as it did. */
function useLookInHand(look: Look, hasGone: boolean): Look {
  const [kept, keep] = useState(look);
  const hasChanged = (Object.keys(look) as (keyof Look)[]).some((key) => look[key] !== kept[key]);
  if (hasChanged && !hasGone) keep(look);
  return hasGone ? kept : look;
}

export const StudyCard = memo(function StudyCard(props: Props) {
  const { turnId, item, exampleTurn, aids, exit, isInHand, wasFlipped, ...look } = props;
  const { moment, showsBack, mark, misses } = useLookInHand(look, exit !== 0);
  const rounds = useRounds();
  const isHeld = moment === 'held';

  // Each closure does one thing, so that a second event for the swipe that missed cannot go on.
  const swipe = useCallback(
    async (known: boolean) => {
      if (!isHeld) return answerWithHaptic(rounds, turnId, known);
      rounds.goOn();
      return true;
    },
    [rounds, turnId, isHeld],
  );
  const tap = useCallback(() => (isHeld ? rounds.goOn() : rounds.flip()), [rounds, isHeld]);
  const isBackUp = showsBack || isHeld;
  // The back is drawn while the learner reads the front, so that a flip only has to show it.
  const isBackReady = useDeferredValue(isInHand, false);
  const shared = { item, exampleTurn, aids };
  const caption = <CardCaption item={item} mark={mark} misses={misses} />;

  return (
    <SwipeCard
      name={item.id}
      exit={exit}
      staysOnMiss={!wasFlipped && !isHeld && moment !== 'check'}
      stamps={isHeld ? undefined : strings.round.answers[moment]}
      showsBack={showsBack}
      onSwipe={swipe}
    >
      {moment !== 'held' && (
        <CardFace item={item} caption={caption} isUp={!isBackUp} onFlip={tap}>
          <CardFront {...shared} moment={moment} onFlip={tap} onAnswer={swipe} />
        </CardFace>
      )}
      {(isBackUp || isBackReady) && (
        <CardFace item={item} caption={caption} isUp={isBackUp} onFlip={tap}>
          <CardBack {...shared} mark={mark} />
        </CardFace>
      )}
    </SwipeCard>
  );
});
