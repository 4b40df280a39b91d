import { useDeferredValue } from 'react';

import { Box } from '@/components/primitives';
import { AGAIN } from '@/domain/scheduling/records';
import type { ReadingAids } from '@/features/study/hooks/useReadingAids';
import { useRound } from '@/features/study/hooks/useRound';

import { StudyCard } from './StudyCard';

/** The card in hand, the one flying off above it, and the next, already drawn underneath. */
export function CardStack({ aids }: { aids: ReadingAids }) {
  const { round, items } = useRound((state) => state);
  const position = round?.answers.length ?? 0;
  // Its neighbours come and go just after the card in hand has shown, so they never delay it.
  const settled = useDeferredValue(position, -Infinity);
  return (
    <Box className="min-h-[17rem] grow">
      {items.map((item, index) => {
        const isInHand = index === position;
        if (!isInHand && Math.abs(index - settled) > 1) return null;
        const log = round?.answers[index]?.log;
        return (
          <Box
            key={item.id}
            testID={isInHand ? 'card' : undefined}
            aria-hidden={!isInHand}
            pointerEvents={isInHand ? 'auto' : 'none'}
            className="absolute inset-0"
            style={{ zIndex: items.length - index }}
          >
            <StudyCard
              item={item}
              aids={aids}
              exit={log ? (log.rating === AGAIN ? -1 : 1) : 0}
              isFlipped={isInHand && round?.showsBack === true}
            />
          </Box>
        );
      })}
    </Box>
  );
}
