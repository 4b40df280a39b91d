import { useDeferredValue } from 'react';

import { View } from '@/components/primitives';
import { turnsOf } from '@/domain/round/turns';
import { AGAIN } from '@/domain/scheduling/records';
import type { ReadingAids } from '@/features/study/hooks/useReadingAids';
import { useRound } from '@/features/study/hooks/useRound';

import { StudyCard } from './StudyCard';

/** The card in hand, the one flying off above it, and the next, already drawn underneath. */
export function CardStack({ aids }: { aids: ReadingAids }) {
  const { round, items } = useRound((state) => state);
  const turns = round ? turnsOf(round) : [];
  const position = round?.answers.length ?? 0;
  // Its neighbours come and go just after the card in hand has shown, so they never delay it.
  const settled = useDeferredValue(position, -Infinity);
  return (
    <View className="min-h-[17rem] grow">
      {turns.map(({ id, itemId, answer }, index) => {
        const item = items.get(itemId);
        const isInHand = index === position;
        if (!item || (!isInHand && Math.abs(index - settled) > 1)) return null;
        return (
          <View
            key={id}
            testID={isInHand ? 'card' : undefined}
            aria-hidden={!isInHand}
            pointerEvents={isInHand ? 'auto' : 'none'}
            className="absolute inset-0"
            style={{ zIndex: turns.length - index }}
          >
            <StudyCard
              turnId={id}
              item={item}
              aids={aids}
              exit={answer ? (answer.log.rating === AGAIN ? -1 : 1) : 0}
              isFlipped={isInHand && round?.showsBack === true}
            />
          </View>
        );
      })}
    </View>
  );
}
