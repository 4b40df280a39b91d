import type { KeyValueStore } from '@/infrastructure/storage/keyValueStore';

/** The device's storage. As on a phone, a call with several keys can be cut off between two. */
export class MemoryStore implements KeyValueStore {
  /** Runs before each key is written or removed. Throwing stands for a full disk or a crash. */
  beforeChange: (key: string) => void = () => undefined;

  constructor(readonly values = new Map<string, string>()) {}

  async keys() {
    return [...this.values.keys()];
  }

  async read(keys: string[]) {
    return keys.map((key) => this.values.get(key) ?? null);
  }

  async write(entries: [string, string][]) {
    for (const [key, value] of entries) {
      this.beforeChange(key);
      this.values.set(key, value);
    }
  }

  async remove(keys: string[]) {
    for (const key of keys) {
      this.beforeChange(key);
      this.values.delete(key);
    }
  }

  /** Fails every change after the first `allowed`, until `mend`. */
  failAfter(allowed = 0): void {
    this.beforeChange = () => {
      if (allowed-- <= 0) throw new Error('The device could not store this');
    };
  }

  mend(): void {
    this.beforeChange = () => undefined;
  }
}
