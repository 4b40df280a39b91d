import { groupBy } from '@/domain/collections';
import type { ReviewLog } from '@/domain/scheduling/records';
import type { LearnerData } from '@/domain/study/learnerData';

import { encodeCards, encodeLog } from './encoding';
import type { KeyValueStore } from './keyValueStore';
import { CARD_SHARDS, cardsKey, REFUSED_PREFIX, shardOf, UNSYNCED_PREFIX } from './layout';

type Entry = [string, string];

function changedShards(before: LearnerData['cards'], after: LearnerData['cards']): Entry[] {
  if (before === after) return [];
  return [...groupBy(after.values(), ({ itemId }) => shardOf(itemId, CARD_SHARDS))]
    .filter(([, cards]) => cards.some((card) => card !== before.get(card.itemId)))
    .map(([shard, cards]) => [cardsKey(shard), encodeCards(cards)]);
}

/** A key for each log, so that an answer costs one small write. */
function addedLogs(
  prefix: string,
  before: readonly ReviewLog[],
  after: readonly ReviewLog[],
): Entry[] {
  const stored = new Set(before);
  return after.filter((log) => !stored.has(log)).map((log) => [prefix + log.id, encodeLog(log)]);
}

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
  await store.write([
    ...addedLogs(UNSYNCED_PREFIX, before.unsynced, after.unsynced),
    ...addedLogs(REFUSED_PREFIX, before.refused, after.refused),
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
