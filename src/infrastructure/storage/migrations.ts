import { NewerFormatError } from '@/domain/ports/storage';

import type { KeyValueStore } from './keyValueStore';
import { CARD_SHARDS, cardsKey, shardNumbers } from './layout';

/** May be cut off and run again, so it must be safe to repeat. */
export type MigrationStep = (store: KeyValueStore) => Promise<void>;

/** Step n takes format n - 1 to n. Add steps at the end; never edit a released one. */
const STEPS: readonly MigrationStep[] = [
  // 1: the lists exist from the start, so that a missing one is known to be damaged.
  async (store) => {
    const existing = new Set(await store.keys());
    const lists = ['days', 'bookmarks', ...shardNumbers(CARD_SHARDS).map(cardsKey)];
    await store.write(lists.filter((key) => !existing.has(key)).map((key) => [key, '[]']));
  },
];

export async function upgradeFormat(store: KeyValueStore, steps = STEPS): Promise<void> {
  const [stored] = await store.read(['format']);
  const format = Number(stored) || 0;
  if (format > steps.length) throw new NewerFormatError();
  for (const [offset, step] of steps.slice(format).entries()) {
    await step(store);
    await store.write([['format', String(format + offset + 1)]]);
  }
}
