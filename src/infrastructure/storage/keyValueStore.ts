/** A single key is written whole or not at all. Several keys may be cut off between two. */
export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  read(keys: string[]): Promise<(string | null | undefined)[]>;
  write(entries: [string, string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** The part of `store` whose keys start with `prefix`. Calls with nothing to do stop here. */
export function scopedStore(store: KeyValueStore, prefix: string): KeyValueStore {
  const full = (keys: string[]): string[] => keys.map((key) => prefix + key);
  return {
    keys: async () =>
      (await store.keys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    read: async (keys) => (keys.length ? store.read(full(keys)) : []),
    write: async (entries) => {
      if (entries.length) await store.write(entries.map(([key, value]) => [prefix + key, value]));
    },
    remove: async (keys) => {
      if (keys.length) await store.remove(full(keys));
    },
  };
}
