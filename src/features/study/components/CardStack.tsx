import { memo, useCallback, useDeferredValue } from 'react';
import { View } from 'react-native';

import type { Item } from '@/domain/content/items';
import type { Round } from '@/domain/round/round';
import { AGAIN } from '@/domain/scheduling/records';
import { ItemAnswer } from '@/features/items/components/ItemAnswer';
import { useAccount } from '@/features/shell/hooks/useSession';
import type { ReadingAids } from '@/features/study/hooks/useReadingAids';
import { answerWithHaptic } from '@/features/study/answerWithHaptic';

import { CardFront } from './CardFront';
import { FlipSurface } from './FlipSurface';
import { SwipeCard } from './SwipeCard';

interface CardProps {
  item: Item;
  aids: ReadingAids;
  isInHand: boolean;
  exit: number;
  showsBack: boolean;
}

const StudyCard = memo(function StudyCard({ item, aids, isInHand, exit, showsBack }: CardProps) {
  const { rounds } = useAccount();
  const answer = useCallback(
    (known: boolean) => answerWithHaptic(rounds, item.id, known),
    [rounds, item.id],
  );
  const flip = (): void => rounds.flip();
  return (
    <SwipeCard isInHand={isInHand} exit={exit} showsBack={showsBack} onSwipe={answer}>
      <FlipSurface key={String(showsBack)} onFlip={flip}>
        {showsBack ? (
          <ItemAnswer item={item} showsRomaji={aids.showsRomaji} />
        ) : (
          <CardFront item={item} aids={aids} isInHand={isInHand} onFlip={flip} onAnswer={answer} />
        )}
      </FlipSurface>
    </SwipeCard>
  );
});

interface Props {
  round: Round;
  items: readonly Item[];
  aids: ReadingAids;
}

/** The card in hand, the one flying off above it, and the next, already drawn underneath. */
export function CardStack({ round, items, aids }: Props) {
  const position = round.answers.length;
  // The card underneath is drawn just after the one in hand has shown, so it never delays that.
  const settled = useDeferredValue(position, -1);
  const first = Math.max(0, position - 1);
  return (
    <View className="min-h-[17rem] grow">
      {items.slice(first, position + (settled === position ? 2 : 1)).map((item, offset) => {
        const log = round.answers[first + offset]?.log;
        const isInHand = first + offset === position;
        const exit = log ? (log.rating === AGAIN ? -1 : 1) : 0;
        return (
          <StudyCard
            key={item.id}
            item={item}
            aids={aids}
            isInHand={isInHand}
            exit={exit}
            showsBack={isInHand && round.showsBack}
          />
        );
      })}
    </View>
  );
}
