import { StorageError } from '@/domain/ports/storage';

/** A single key is written whole or not at all. Several keys may be cut off between two. */
export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  read(keys: string[]): Promise<(string | null | undefined)[]>;
  write(entries: [string, string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

function fail(cause: Error): never {
  throw new StorageError(cause.message, { cause });
}

/** The part of `store` whose keys start with `prefix`. It fails with a StorageError. */
export function scopedStore(store: KeyValueStore, prefix: string): KeyValueStore {
  const full = (keys: string[]): string[] => keys.map((key) => prefix + key);
  return {
    keys: async () =>
      (await store.keys().catch(fail))
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    read: async (keys) => (keys.length ? store.read(full(keys)).catch(fail) : []),
    write: async (entries) => {
      if (entries.length)
        await store.write(entries.map(([key, value]) => [prefix + key, value])).catch(fail);
    },
    remove: async (keys) => {
      if (keys.length) await store.remove(full(keys)).catch(fail);
    },
  };
}
