// Android cannot read a row of over 2 MB, so cards and history are spread over keys by item.
export const CARD_SHARDS = 16;
/** A multiple of CARD_SHARDS, so that a card shard can be rebuilt from its own history shards. */
export const HISTORY_SHARDS = 256;

export const UNSYNCED_PREFIX = 'unsynced/';
/** Where release 1.0 kept the answers that the server had refused. */
export const REFUSED_PREFIX = 'refused/';
export const cardsKey = (shard: number): string => `cards/${shard}`;
export const historyKey = (shard: number): string => `history/${shard}`;
export const shardNumbers = (count: number): number[] =>
  Array.from({ length: count }, (_, shard) => shard);

/** Part of the stored format: changing it needs a migration. */
export function shardOf(itemId: string, count: number): number {
  let hash = 0;
  for (let index = 0; index < itemId.length; index++)
    hash = (hash * 31 + itemId.charCodeAt(index)) % 65_521;
  return hash % count;
}
