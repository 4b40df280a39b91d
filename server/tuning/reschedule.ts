import { setImmediate as letRequestsThrough } from 'node:timers/promises';

import { eq } from 'drizzle-orm';

import { inChunks } from '@/domain/collections';
import type { Weights } from '@/domain/scheduling/memoryModel';
import type { CardState, Tuning } from '@/domain/scheduling/records';

import type { LockedAccount } from '../account/accountTransaction';
import type { Database } from '../database/connection';
import { users } from '../database/schema';
import { storeRecords } from '../sync/storeRecords';
import { cardsSince, replayCards } from './histories';

/** Few enough that storing them holds up other requests only for a moment. */
const CARDS_AT_A_TIME = 200;

/** Cards that were replayed beforehand, from at least the logs up to a revision. */
export interface Replayed {
  cards: CardState[];
  revision: number;
}

/** Replays the cards that have changed since a revision; all of them since 0. */
export async function replaySince(
  db: Database,
  userId: string,
  revision: number,
  weights: Weights | null,
): Promise<CardState[]> {
  return replayCards(db, userId, await cardsSince(db, userId, revision), weights);
}

/** Stores the tuning together with the cards that follow from it, so both sync down. */
export async function reschedule(
  account: LockedAccount,
  tuning: Tuning,
  replayed: Replayed = { cards: [], revision: 0 },
): Promise<void> {
  const { tx, userId } = account;
  const keepsDefaults = !account.tuning.weights && !tuning.weights;
  await tx.update(users).set({ tuning }).where(eq(users.id, userId));
  account.tuning = tuning;
  if (keepsDefaults) return;

  const newer = await replaySince(tx, userId, replayed.revision, tuning.weights);
  const latest = new Map([...replayed.cards, ...newer].map((card) => [card.itemId, card]));
  for (const cards of inChunks([...latest.values()], CARDS_AT_A_TIME)) {
    await storeRecords(account, { cards });
    await letRequestsThrough();
  }
}
