import { startTransition, useEffect, useState } from 'react';

import { Box } from '@/components/primitives';
import type { Item } from '@/domain/content/items';
import { useAccount, useLearner } from '@/features/shell/hooks/useSession';
import { useReadingAids } from '@/features/study/hooks/useReadingAids';

import { StudyCard } from './StudyCard';

/** Long enough for a frame to be drawn. */
const PAUSE_MS = 50;

/**
 * Makes Start quick. Once Home has shown, it opens the next round's decks and briefly draws its
 * first card unseen, which loads the gesture and animation code and the Japanese font.
 */
export function RoundWarmUp() {
  const { rounds } = useAccount();
  const shelf = useLearner((data) => data.shelf);
  const aids = useReadingAids();
  const [item, setItem] = useState<Item>();

  useEffect(() => {
    const timer = setTimeout(async () => {
      if (rounds.itemInHand) return;
      const [first] = await rounds.prepare();
      // Under another id, nothing done to it could answer the real card.
      startTransition(() => setItem(first && { ...first, id: 'warm-up' }));
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [rounds, shelf]);
  useEffect(() => {
    if (!item) return;
    const timer = setTimeout(() => setItem(undefined), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [item]);

  if (!item) return null;
  return (
    <Box aria-hidden pointerEvents="none" className="absolute inset-0 opacity-0">
      <StudyCard item={item} aids={aids} exit={0} isFlipped={false} />
    </Box>
  );
}
