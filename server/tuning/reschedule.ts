import { setImmediate as letRequestsThrough } from 'node:timers/promises';

import { and, eq, gt } from 'drizzle-orm';

import { itemIdOf } from '@/domain/collections';
import type { Weights } from '@/domain/scheduling/memoryModel';
import type { CardState, Tuning } from '@/domain/scheduling/records';

import type { LockedAccount } from '../account/accountTransaction';
import { cardStates, users } from '../database/schema';
import { reviewLedgerOf, saveCards } from '../sync/reviewLedger';
import { replayAll } from './replayAll';

/** Few enough that parsing their logs holds up other requests only for a moment. */
const CARDS_AT_A_TIME = 200;

/** Cards that were replayed beforehand, from the logs up to a revision. */
export interface Replayed {
  cards: CardState[];
  revision: number;
}

async function inBatches<Value>(
  values: Value[],
  work: (batch: Value[]) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < values.length; start += CARDS_AT_A_TIME) {
    await work(values.slice(start, start + CARDS_AT_A_TIME));
    await letRequestsThrough();
  }
}

async function rewriteCards(
  account: LockedAccount,
  weights: Weights | null,
  { cards, revision }: Replayed,
): Promise<void> {
  const changedSince = await account.tx
    .select({ itemId: cardStates.itemId })
    .from(cardStates)
    .where(and(eq(cardStates.userId, account.userId), gt(cardStates.revision, revision)));
  const outdated = new Set(changedSince.map(itemIdOf));
  const ledger = reviewLedgerOf(account);

  const current = cards.filter(({ itemId }) => !outdated.has(itemId));
  await inBatches(current, (batch) => saveCards(account, batch));
  await inBatches([...outdated], async (itemIds) =>
    saveCards(account, replayAll(await ledger.logsOfItems(itemIds), weights)),
  );
}

/** Stores the tuning together with the cards that follow from it, so both sync down. */
export async function reschedule(
  account: LockedAccount,
  tuning: Tuning,
  replayed: Replayed = { cards: [], revision: 0 },
): Promise<void> {
  await account.tx.update(users).set({ tuning }).where(eq(users.id, account.userId));
  const keepsDefaults = !account.tuning.weights && !tuning.weights;
  if (!keepsDefaults) await rewriteCards(account, tuning.weights, replayed);
}
