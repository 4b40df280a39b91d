import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Item } from '@/domain/content/items';
import { useLibrary } from '@/features/decks/hooks/useLibrary';
import { useLearner } from '@/hooks/useLearner';

/** The named items that are on the device, or all of them. Undefined while files are being read. */
export function useItems(itemIds?: readonly string[], isWanted = true): Item[] | undefined {
  const library = useLibrary();
  const files = useLearner(({ shelf }) =>
    shelf.map(({ installed }) => installed?.localPath).join(),
  );
  const { data } = useQuery({
    enabled: isWanted,
    queryKey: ['items', files, itemIds],
    queryFn: () => library.find(itemIds),
    initialData: () => library.atHand(itemIds),
    staleTime: Infinity,
    gcTime: 0,
    placeholderData: keepPreviousData,
    // Comparing thousands of items would cost more than rendering the few in view.
    structuralSharing: false,
  });
  return isWanted ? data : undefined;
}
