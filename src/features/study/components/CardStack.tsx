import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react';

import { Box } from '@/components/primitives';
import type { Item } from '@/domain/content/items';
import { AGAIN } from '@/domain/scheduling/records';
import { ItemAnswer } from '@/features/items/components/ItemAnswer';
import { useAccount } from '@/features/shell/hooks/useSession';
import { answerWithHaptic } from '@/features/study/answerWithHaptic';
import type { ReadingAids } from '@/features/study/hooks/useReadingAids';
import { useRound } from '@/features/study/hooks/useRound';

import { CardFront } from './CardFront';
import { FlipSurface } from './FlipSurface';
import { SwipeCard } from './SwipeCard';

interface CardProps {
  item: Item;
  aids: ReadingAids;
  exit: number;
  isFlipped: boolean;
}

const StudyCard = memo(function StudyCard({ item, aids, exit, isFlipped }: CardProps) {
  const { rounds } = useAccount();
  // A card flies off with the face that it had.
  const [showsBack, setShowsBack] = useState(isFlipped);
  if (!exit && showsBack !== isFlipped) setShowsBack(isFlipped);

  const answer = useCallback(
    (known: boolean) => answerWithHaptic(rounds, item.id, known),
    [rounds, item.id],
  );
  const face = useMemo(() => {
    const flip = (): void => rounds.flip();
    return (
      <FlipSurface key={String(showsBack)} onFlip={flip}>
        {showsBack ? (
          <ItemAnswer item={item} showsRomaji={aids.showsRomaji} />
        ) : (
          <CardFront item={item} aids={aids} onFlip={flip} onAnswer={answer} />
        )}
      </FlipSurface>
    );
  }, [rounds, item, aids, showsBack, answer]);

  return (
    <SwipeCard name={item.id} exit={exit} showsBack={showsBack} onSwipe={answer}>
      {face}
    </SwipeCard>
  );
});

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
