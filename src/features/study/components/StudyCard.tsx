import { memo, useCallback, useMemo, useState } from 'react';

import type { Item } from '@/domain/content/items';
import { ItemAnswer } from '@/features/items/components/ItemAnswer';
import { answerWithHaptic } from '@/features/study/answerWithHaptic';
import type { ReadingAids } from '@/features/study/hooks/useReadingAids';
import { useRounds } from '@/features/study/hooks/useRound';

import { CardFront } from './CardFront';
import { FlipSurface } from './FlipSurface';
import { SwipeCard } from './SwipeCard';

interface Props {
  turnId: string;
  item: Item;
  aids: ReadingAids;
  exit: number;
  isFlipped: boolean;
}

export const StudyCard = memo(function StudyCard({ turnId, item, aids, exit, isFlipped }: Props) {
  const rounds = useRounds();
  // A card flies off with the face that it had.
  const [showsBack, setShowsBack] = useState(isFlipped);
  if (!exit && showsBack !== isFlipped) setShowsBack(isFlipped);

  const answer = useCallback(
    (known: boolean) => answerWithHaptic(rounds, turnId, known),
    [rounds, turnId],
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
