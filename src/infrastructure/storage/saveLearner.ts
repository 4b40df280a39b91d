import { groupBy } from '@/domain/collections';
import type { CardState, ReviewLog } from '@/domain/scheduling/records';
import type { LearnerData } from '@/domain/study/learnerData';

import { encodeCards, encodeLog } from './encoding';
import type { KeyValueStore } from './keyValueStore';
import { CARD_SHARDS, cardsKey, shardOf, UNSYNCED_PREFIX } from './layout';

type Entry = [string, string];

function changedShards(before: LearnerData['cards'], after: LearnerData['cards']): Entry[] {
  if (before === after) return [];
  const shardOfCard = ({ itemId }: CardState): number => shardOf(itemId, CARD_SHARDS);
  const changed = [
    ...[...after.values()].filter((card) => card !== before.get(card.itemId)),
    ...[...before.values()].filter(({ itemId }) => !after.has(itemId)),
  ];
  const shards = groupBy(after.values(), shardOfCard);
  return [...new Set(changed.map(shardOfCard))].map((shard) => [
    cardsKey(shard),
    encodeCards(shards.get(shard) ?? []),
  ]);
}

/** A key for each log, so that an answer costs one small write. */
export const outboxEntry = (log: ReviewLog): Entry => [UNSYNCED_PREFIX + log.id, encodeLog(log)];

/**
 * An answer leaves the outbox only once its card is stored, and a cursor moves only once what it
 * covers is stored. So a crash at any point repeats work and loses none.
 */
export async function saveLearner(
  store: KeyValueStore,
  before: LearnerData,
  after: LearnerData,
): Promise<void> {
  const lists = (['days', 'bookmarks', 'shelf'] as const).filter(
    (key) => before[key] !== after[key],
  );
  const stored = new Set(before.unsynced);
  await store.write([
    ...after.unsynced.filter((log) => !stored.has(log)).map(outboxEntry),
    ...changedShards(before.cards, after.cards),
    ...lists.map((key): Entry => [key, JSON.stringify([...after[key].values()])]),
  ]);

  const waiting = new Set(after.unsynced.map(({ id }) => id));
  await store.remove(
    before.unsynced.filter(({ id }) => !waiting.has(id)).map(({ id }) => UNSYNCED_PREFIX + id),
  );
  if (before.profile !== after.profile)
    await store.write([['profile', JSON.stringify(after.profile)]]);
}
