import { setImmediate as letRequestsThrough } from 'node:timers/promises';

import { and, eq, gt } from 'drizzle-orm';

import { itemIdOf } from '@/domain/collections';
import type { Weights } from '@/domain/scheduling/memoryModel';
import type { CardState, Tuning } from '@/domain/scheduling/records';

import type { LockedAccount } from '../account/accountTransaction';
import type { Database } from '../database/connection';
import { cardStates, users } from '../database/schema';
import { isOwnedBy, logsOfItems } from '../sync/readRecords';
import { storeRecords } from '../sync/storeRecords';
import { replayAll } from './replayAll';

/** Few enough that parsing their logs holds up other requests only for a moment. */
const CARDS_AT_A_TIME = 200;

/** Cards that were replayed beforehand, from at least the logs up to a revision. */
export interface Replayed {
  cards: CardState[];
  revision: number;
}

async function* inBatches<Value>(values: Value[]): AsyncGenerator<Value[]> {
  for (let start = 0; start < values.length; start += CARDS_AT_A_TIME) {
    yield values.slice(start, start + CARDS_AT_A_TIME);
    await letRequestsThrough();
  }
}

/** Replays the cards that have changed since a revision; all of them since 0. */
export async function replaySince(
  db: Database,
  userId: string,
  revision: number,
  weights: Weights | null,
): Promise<CardState[]> {
  const changed = await db
    .select({ itemId: cardStates.itemId })
    .from(cardStates)
    .where(and(isOwnedBy(cardStates, userId), gt(cardStates.revision, revision)));
  const cards: CardState[] = [];
  for await (const itemIds of inBatches(changed.map(itemIdOf))) {
    cards.push(...replayAll(await logsOfItems(db, userId, itemIds), weights));
  }
  return cards;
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
  for await (const cards of inBatches([...latest.values()])) await storeRecords(account, { cards });
}
