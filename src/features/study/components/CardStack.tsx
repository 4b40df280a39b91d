import { useDeferredValue } from 'react';

import { View } from '@/components/primitives';
import { isMiss } from '@/domain/round/result';
import { isOnScreen, type Round } from '@/domain/round/round';
import { isNewIn, momentOf, positionOf, type Turn, turnsOf } from '@/domain/round/turns';
import { isTricky } from '@/domain/study/tricky';
import type { ReadingAids } from '@/features/study/hooks/useReadingAids';
import { useRound } from '@/features/study/hooks/useRound';

import type { Mark } from './CardCaption';
import { StudyCard } from './StudyCard';

/** The miss that makes a card tricky is the first to be taught so. */
function standingOf(round: Round, turn: Turn): { mark?: Mark; misses: number } {
  const card = turn.answer?.card ?? turn.card;
  const misses = card.lapses;
  if (isNewIn(round, turn)) return { mark: 'new', misses };
  if (isTricky(card)) return { mark: 'tricky', misses };
  return { mark: round.isSecondTry ? 'secondTry' : undefined, misses };
}

/** The card in hand, the one flying off above it, and the next, already drawn underneath. */
export function CardStack({ aids }: { aids: ReadingAids }) {
  const { round, items } = useRound((state) => state);
  const position = round ? positionOf(round) : 0;
  // Its back and its neighbours come just after the card in hand has shown, so they never delay it.
  const settled = useDeferredValue(round && isOnScreen(round) ? position : -Infinity, -Infinity);
  if (!round) return null;
  return turnsOf(round).map((turn, index, turns) => {
    const item = items.get(turn.itemId);
    const isInHand = index === position;
    if (!item || (!isInHand && Math.abs(index - settled) > 1)) return null;
    return (
      <View
        key={turn.id}
        testID={isInHand ? 'card' : undefined}
        aria-hidden={!isInHand}
        pointerEvents={isInHand ? 'auto' : 'none'}
        className="absolute inset-0"
        style={{ zIndex: turns.length - index }}
      >
        <StudyCard
          turnId={turn.id}
          item={item}
          exampleTurn={turn.card.reps}
          aids={aids}
          moment={momentOf(round, turn)}
          {...standingOf(round, turn)}
          exit={turn.answer && !isInHand ? (isMiss(turn.answer) ? -1 : 1) : 0}
          preparesBack={index === settled}
          showsBack={isInHand && round.showsBack}
          wasFlipped={round.attempts[turn.id]?.flipped === true}
        />
      </View>
    );
  });
}
