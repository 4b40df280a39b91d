import { groupBy } from '@/domain/collections';
import { DamagedHistoryError } from '@/domain/ports/storage';
import type { ReviewLog } from '@/domain/scheduling/records';

import { decodeLogs, encodeLog, parseList } from './encoding';
import type { KeyValueStore } from './keyValueStore';
import { HISTORY_SHARDS, historyKey, shardNumbers, shardOf } from './layout';

/** Each item's logs as lines of one string, so that adding to a shard decodes none of them. */
type HistoryShard = Map<string, string>;

/** Keeps each write, and so each pause of the screen, short. */
const SHARDS_PER_WRITE = 16;
const READS_PER_SAMPLE = 16;

/** Damage drops the whole history, since it can only be fetched again from its start. */
async function readShards(store: KeyValueStore, shards: number[]): Promise<HistoryShard[]> {
  const keys = shards.map(historyKey);
  const parsed = (await store.read(keys)).map((text) => parseList<[string, string]>(text ?? '[]'));
  if (parsed.every((entries) => entries?.every(Array.isArray)))
    return parsed.map((entries) => new Map(entries));
  await store.remove(shardNumbers(HISTORY_SHARDS).map(historyKey));
  throw new DamagedHistoryError();
}

export async function addToHistory(
  store: KeyValueStore,
  logs: readonly ReviewLog[],
): Promise<void> {
  const groups = [...groupBy(logs, ({ itemId }) => shardOf(itemId, HISTORY_SHARDS))];
  while (groups.length) {
    const batch = groups.splice(0, SHARDS_PER_WRITE);
    const shards = await readShards(
      store,
      batch.map(([shard]) => shard),
    );
    const changed = batch.flatMap(([number, added], index): [string, string][] => {
      const shard = shards[index] as HistoryShard;
      const unseen = added.filter(({ id, itemId }) => !shard.get(itemId)?.includes(id));
      for (const log of unseen)
        shard.set(log.itemId, `${shard.get(log.itemId) ?? ''}${encodeLog(log)}\n`);
      return unseen.length ? [[historyKey(number), JSON.stringify([...shard])]] : [];
    });
    await store.write(changed);
  }
}

export async function historyOfItem(store: KeyValueStore, itemId: string): Promise<ReviewLog[]> {
  const [shard] = await readShards(store, [shardOf(itemId, HISTORY_SHARDS)]);
  return decodeLogs(shard?.get(itemId)?.split('\n') ?? []);
}

/** The logs of every item in these shards, a list for each item. */
export async function historiesInShards(
  store: KeyValueStore,
  shards: number[],
): Promise<ReviewLog[][]> {
  return (await readShards(store, shards)).flatMap((shard) =>
    [...shard.values()].map((lines) => decodeLogs(lines.split('\n'))),
  );
}

/** The first shards, in several reads so that decoding never holds the screen for long. */
export async function sampleOfHistory(store: KeyValueStore, share: number): Promise<ReviewLog[][]> {
  const shards = shardNumbers(Math.ceil(HISTORY_SHARDS * Math.min(share, 1)));
  const shardsPerRead = Math.ceil(shards.length / READS_PER_SAMPLE);
  const histories: ReviewLog[][] = [];
  while (shards.length)
    histories.push(...(await historiesInShards(store, shards.splice(0, shardsPerRead))));
  return histories;
}
