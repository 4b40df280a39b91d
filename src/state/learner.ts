import { createStore, type StoreApi } from 'zustand/vanilla';

import { DamagedHistoryError, type LearnerArchive } from '@/domain/ports/storage';
import type { ReviewLog } from '@/domain/scheduling/records';
import { serialQueue } from '@/domain/serialQueue';
import type { LearnerData, Profile } from '@/domain/study/learnerData';

export type LearnerReader = Pick<Learner, 'store' | 'data' | 'syncedHistoryOf'>;

/** One account's data, in memory and on the device. A change shows only once it is stored. */
export class Learner {
  readonly store: StoreApi<LearnerData>;
  private readonly changes = serialQueue();
  // Apart from the changes, so that an answer never waits behind a page of history.
  private readonly historyAccess = serialQueue();
  private isClosed = false;

  private constructor(
    private readonly archive: LearnerArchive,
    data: LearnerData,
  ) {
    this.store = createStore(() => data);
  }

  static async open(archive: LearnerArchive): Promise<Learner> {
    return new Learner(archive, await archive.load());
  }

  get data(): LearnerData {
    return this.store.getState();
  }

  /** `change` sees every earlier change, so a sync's reply cannot overwrite a newer answer. */
  update(change: (data: LearnerData) => Partial<LearnerData>): Promise<void> {
    return this.changes(async () => {
      this.requireOpen();
      const before = this.data;
      const after = { ...before, ...change(before) };
      await this.archive.save(before, after);
      this.store.setState(after, true);
    });
  }

  updateProfile(change: Partial<Profile>): Promise<void> {
    return this.update(({ profile }) => ({ profile: { ...profile, ...change } }));
  }

  addHistory(logs: readonly ReviewLog[]): Promise<void> {
    return this.withHistory(() => this.archive.addHistory(logs));
  }

  /** The item's logs that the server has acknowledged. */
  syncedHistoryOf(itemId: string): Promise<ReviewLog[]> {
    return this.withHistory(() => this.archive.historyOf(itemId));
  }

  syncedHistorySample(share: number): Promise<Iterable<ReviewLog[]>> {
    return this.withHistory(() => this.archive.historySample(share));
  }

  /** Hands over the whole history, a part at a time. */
  async readHistory(take: (logs: ReviewLog[]) => Promise<void>): Promise<void> {
    for (let part = 0; ; part++) {
      const logs = await this.withHistory(() => this.archive.historyPart(part));
      if (!logs) return;
      await take(logs);
    }
  }

  /** Resolves once nothing more can be written. */
  async close(): Promise<void> {
    await this.changes(() => (this.isClosed = true));
    await this.historyAccess(() => undefined);
  }

  private withHistory<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.historyAccess(async () => {
      this.requireOpen();
      try {
        return await task();
      } catch (error) {
        if (error instanceof DamagedHistoryError)
          await this.updateProfile({ historyCursor: null, hasHistory: false });
        throw error;
      }
    });
  }

  private requireOpen(): void {
    if (this.isClosed) throw new Error('This account is no longer open');
  }
}
