import { failedAs } from '@/domain/ports/backend';
import type { Clock } from '@/domain/ports/platform';
import { DamagedHistoryError } from '@/domain/ports/storage';
import type { ReviewLog } from '@/domain/scheduling/records';

import type { Link } from './link';
import { pullChanges, pullHistoryPage } from './pull';
import { pushAnswers, pushBookmarks, pushSettings } from './push';
import { inRecovery, recover } from './recovery';
import { type RecordKind, type Refused, SetAside } from './setAside';

export interface SyncServices extends Link {
  clock: Clock;
  /** The outbox, less the answers that can still be undone. */
  releasedAnswers(): Promise<ReviewLog[]>;
  adoptLostAccounts(): Promise<void>;
  checkClock(): Promise<void>;
  checkEntitlement(): Promise<void>;
  downloads: { refreshShelf(): Promise<void>; downloadWanted(): Promise<void> };
}

export type SyncStep =
  RecordKind | 'recovery' | 'changes' | 'history' | 'clock' | 'entitlement' | 'decks';

export interface StepFailure {
  step: SyncStep;
  error: unknown;
}

export interface PassResult {
  failed: StepFailure[];
  refused: Refused[];
  /** Another pass should follow at once. */
  hasMore: boolean;
}

/** One go at every step of a sync. A step that fails holds up no other. */
class SyncPass {
  readonly failed: StepFailure[] = [];
  hasMore = false;
  /** The server has lost records, or the device some of its history. */
  foundLoss = false;

  constructor(
    private readonly services: SyncServices,
    private readonly setAside: SetAside,
    /** So that a loss that is found again and again waits for the backoff. */
    private readonly followsLoss: boolean,
  ) {}

  async run(): Promise<void> {
    const { learner, clock, checkClock, checkEntitlement, downloads } = this.services;
    await Promise.all([
      this.attempt('clock', checkClock),
      this.exchange(),
      this.attempt('entitlement', checkEntitlement),
      this.attempt('decks', () => downloads.refreshShelf()),
    ]);
    if (!this.failed.some(({ step }) => step === 'decks')) downloads.downloadWanted();
    if (this.isRecovering) return;

    if (!this.failed.length) {
      await this.attempt('changes', () => learner.updateProfile({ lastSyncAt: clock.now() }));
    }
    // Last and a page at a time, so that new answers never queue behind it.
    await this.attempt('history', async () => {
      if (await pullHistoryPage(this.services)) this.hasMore = true;
    });
  }

  private get isRecovering(): boolean {
    return this.services.learner.data.profile.isRecovering;
  }

  /** In turn, since each step sends the mark that the one before was given. */
  private async exchange(): Promise<void> {
    const { services: link, setAside } = this;
    await this.attempt('recovery', link.adoptLostAccounts);
    await this.attempt('recovery', () => recover(link));
    await this.attempt('answers', async () =>
      pushAnswers(link, setAside, await link.releasedAnswers()),
    );
    await this.attempt('settings', () => pushSettings(link, setAside));
    await this.attempt('bookmarks', () => pushBookmarks(link, setAside));
    if (this.isRecovering) return;

    await this.attempt('changes', async () => {
      const wereUnsent = link.learner.data.profile.settingsUnsent;
      await pullChanges(link);
      if (link.learner.data.profile.settingsUnsent && !wereUnsent) this.hasMore = true;
    });
  }

  private async attempt(step: SyncStep, work: () => Promise<void>): Promise<void> {
    try {
      await work();
    } catch (error) {
      const isRestored = failedAs(error, 'restored');
      const isLoss = isRestored || error instanceof DamagedHistoryError;
      if (isRestored) await this.attempt(step, () => this.services.learner.update(inRecovery));
      this.foundLoss ||= isLoss;
      if (isLoss && !this.followsLoss) this.hasMore = true;
      else this.failed.push({ step, error });
    }
  }
}

/** The function that runs one account's next pass. */
export function syncPasses(
  services: SyncServices,
): (offersRefused: boolean) => Promise<PassResult> {
  const setAside = new SetAside(services.clock);
  let last: SyncPass | undefined;
  return async (offersRefused) => {
    if (offersRefused) setAside.clear();
    const pass = (last = new SyncPass(services, setAside, last?.foundLoss ?? false));
    await pass.run();
    return { failed: pass.failed, refused: setAside.summary(), hasMore: pass.hasMore };
  };
}
