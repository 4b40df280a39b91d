import { setImmediate as letRequestsThrough } from 'node:timers/promises';

import { and, gt, lte } from 'drizzle-orm';

import { groupBy, itemIdOf } from '@/domain/collections';
import type { Weights } from '@/domain/scheduling/memoryModel';
import type { CardState, ReviewLog } from '@/domain/scheduling/records';
import { replay } from '@/domain/scheduling/replay';
import { inReplayGroups, MAX_LOGS_PER_ITEM } from '@/domain/sync/limits';

import type { Database } from '../database/connection';
import { cardStates } from '../database/schema';
import { isOwnedBy, logsOfItems, recordOf } from '../sync/readRecords';

/** Those changed since a revision, but for any that passed the cap before there was one. */
export async function cardsSince(
  db: Database,
  userId: string,
  revision: number,
): Promise<CardState[]> {
  const isChanged = gt(cardStates.revision, revision);
  const isWithinCap = lte(cardStates.reps, MAX_LOGS_PER_ITEM);
  const rows = await db
    .select({ card: recordOf(cardStates) })
    .from(cardStates)
    .where(and(isOwnedBy(cardStates, userId), isChanged, isWithinCap))
    .orderBy(cardStates.itemId);
  return rows.map(({ card }) => card);
}

/** The cards' logs, a few whole histories at a time. */
export async function* logsInGroups(
  db: Database,
  userId: string,
  cards: CardState[],
): AsyncGenerator<ReviewLog[]> {
  for (const group of inReplayGroups(cards)) {
    yield await logsOfItems(db, userId, group.map(itemIdOf));
    await letRequestsThrough();
  }
}

export async function replayCards(
  db: Database,
  userId: string,
  cards: CardState[],
  weights: Weights | null,
  signal?: AbortSignal,
): Promise<CardState[]> {
  const replayed: CardState[] = [];
  for await (const logs of logsInGroups(db, userId, cards)) {
    signal?.throwIfAborted();
    for (const history of groupBy(logs, itemIdOf).values()) replayed.push(replay(history, weights));
  }
  return replayed;
}
