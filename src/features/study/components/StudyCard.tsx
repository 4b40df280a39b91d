import { memo, useCallback, useMemo, useState } from 'react';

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
  /** Has the back drawn while the learner reads the front, so that a flip only has to show it. */
  preparesBack: boolean;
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
  const { turnId, item, exampleTurn, aids, exit, preparesBack, wasFlipped, ...look } = props;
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

  // Each face keeps its element, so that turning or answering the card does not redraw it.
  const face = useMemo(
    () => ({ item, caption: <CardCaption item={item} mark={mark} misses={misses} />, onFlip: tap }),
    [item, mark, misses, tap],
  );
  const lesson = useMemo(() => ({ item, exampleTurn, aids }), [item, exampleTurn, aids]);
  const front = useMemo(
    () =>
      moment !== 'held' && (
        <CardFace {...face}>
          <CardFront {...lesson} moment={moment} onFlip={tap} onAnswer={swipe} />
        </CardFace>
      ),
    [face, lesson, moment, tap, swipe],
  );
  const back = useMemo(
    () => (
      <CardFace {...face}>
        <CardBack {...lesson} mark={mark} />
      </CardFace>
    ),
    [face, lesson, mark],
  );

  return (
    <SwipeCard
      name={item.id}
      exit={exit}
      staysOnMiss={!wasFlipped && !isHeld && moment !== 'check'}
      stamps={isHeld ? undefined : strings.round.answers[moment]}
      showsBack={showsBack}
      front={front}
      back={(showsBack || preparesBack) && back}
      onSwipe={swipe}
    />
  );
});
