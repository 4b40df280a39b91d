import { groupBy, inChunks } from '@/domain/collections';
import { DamagedHistoryError } from '@/domain/ports/storage';
import type { ReviewLog } from '@/domain/scheduling/records';

import { decodeLogs, encodeLog, parseList } from './encoding';
import type { KeyValueStore } from './keyValueStore';
import { HISTORY_SHARDS, historyKey, shardNumbers, shardOf } from './layout';
import { isText } from './shapes';

/** Each item's logs as lines of one string, so that adding to a shard decodes none of them. */
type HistoryShard = Map<string, string>;

/** Keeps each write, and so each pause of the screen, short. */
const SHARDS_PER_WRITE = 16;

/** A part has about 31,000 logs when the account is at its cap. */
const PARTS = inChunks(shardNumbers(HISTORY_SHARDS), 4);

const isEntry = (entry: unknown): boolean =>
  Array.isArray(entry) && isText(entry[0]) && isText(entry[1]);

/** Drops the damaged shards and no others, which a restored server may yet need. */
async function readShards(store: KeyValueStore, shards: number[]): Promise<HistoryShard[]> {
  const keys = shards.map(historyKey);
  const parsed = (await store.read(keys)).map((text) => parseList<[string, string]>(text ?? '[]'));
  const damaged = keys.filter((_, index) => !parsed[index]?.every(isEntry));
  if (!damaged.length) return parsed.map((entries) => new Map(entries));
  await store.remove(damaged);
  throw new DamagedHistoryError('Some of the history on this device was damaged.');
}

/** False when the log was there as it is. A restored server may have stored it with another time. */
function putInShard(shard: HistoryShard, log: ReviewLog): boolean {
  const line = `${encodeLog(log)}\n`;
  const lines = shard.get(log.itemId) ?? '';
  const start = lines.indexOf(log.id);
  if (start >= 0 && lines.startsWith(line, start)) return false;
  const others =
    start < 0
      ? lines
      : lines
          .split(/^/m)
          .filter((other) => !other.startsWith(log.id))
          .join('');
  shard.set(log.itemId, others + line);
  return true;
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
      const unseen = added.filter((log) => putInShard(shard, log));
      return unseen.length ? [[historyKey(number), JSON.stringify([...shard])]] : [];
    });
    await store.write(changed);
  }
}

export async function historyOfItem(store: KeyValueStore, itemId: string): Promise<ReviewLog[]> {
  const [shard] = await readShards(store, [shardOf(itemId, HISTORY_SHARDS)]);
  return decodeLogs(shard?.get(itemId)?.split('\n') ?? []);
}

function* decodeHistories(shards: readonly HistoryShard[]): Generator<ReviewLog[]> {
  for (const shard of shards)
    for (const lines of shard.values()) yield decodeLogs(lines.split('\n'));
}

/** The logs of every item in these shards, a list for each item. */
export async function historiesInShards(
  store: KeyValueStore,
  shards: number[],
): Promise<ReviewLog[][]> {
  return [...decodeHistories(await readShards(store, shards))];
}

/** The first shards. An item's logs are decoded when they are reached, so the reader can pause. */
export async function sampleOfHistory(
  store: KeyValueStore,
  share: number,
): Promise<Iterable<ReviewLog[]>> {
  const shards = shardNumbers(Math.ceil(HISTORY_SHARDS * Math.min(share, 1)));
  return decodeHistories(await readShards(store, shards));
}

export async function historyPart(store: KeyValueStore, part: number): Promise<ReviewLog[] | null> {
  const shards = PARTS[part];
  return shards ? (await historiesInShards(store, shards)).flat() : null;
}
