import { useStore } from 'zustand';

import type { Level } from '@/domain/content/levels';
import { decksOfLevel, isWorthFetching, type ShelfEntry } from '@/domain/content/shelf';
import { useDownloads } from '@/features/decks/hooks/useDownloads';
import { useSync } from '@/features/sync/hooks/useSync';
import { useLearner } from '@/hooks/useLearner';

/** Those of the wanted `levels` with a first download under way, or about to be started by a sync. */
export function useArrivingLevels(levels: readonly Level[]): Level[] {
  const shelf = useLearner((data) => data.shelf);
  const transfers = useStore(useDownloads().transfers);
  // Retries do not count, or offline the wait would come back with each of them.
  const isSyncing = useStore(
    useSync().status,
    ({ isRunning, failures }) => levels.length > 0 && isRunning && !failures,
  );
  const isArriving = (deck: ShelfEntry): boolean => {
    if (deck.installed) return false;
    const transfer = transfers[deck.latest.id];
    if (transfer !== undefined) return transfer !== 'failed';
    return isSyncing && !deck.removed && isWorthFetching(deck);
  };
  return levels.filter((level) => decksOfLevel(shelf, level).some(isArriving));
}
