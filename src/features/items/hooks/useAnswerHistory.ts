import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { ReviewLog } from '@/domain/scheduling/records';
import { inReplayOrder } from '@/domain/scheduling/replay';
import { useLearner, useLearnerReader } from '@/hooks/useLearner';

export type PastAnswer = ReviewLog & { synced: boolean };

/** The item's answers that are on this device, oldest first. Undefined while they are read. */
export function useAnswerHistory(itemId: string): PastAnswer[] | undefined {
  const learner = useLearnerReader();
  const unsynced = useLearner((data) => data.unsynced);
  const historyCursor = useLearner(({ profile }) => profile.historyCursor);
  const { data: synced, isError } = useQuery({
    queryKey: ['history', itemId, historyCursor, unsynced.length],
    queryFn: () => learner.syncedHistoryOf(itemId),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (!synced && !isError) return undefined;
  return inReplayOrder([
    ...(synced ?? []).map((log) => ({ ...log, synced: true })),
    ...unsynced.filter((log) => log.itemId === itemId).map((log) => ({ ...log, synced: false })),
  ]);
}
