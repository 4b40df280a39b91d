import type { QueryClient } from '@tanstack/react-query';

import type { User } from '@/domain/account/user';
import type { AccountApi } from '@/domain/ports/backend';
import type { AppPlatform, DeviceEvent } from '@/domain/ports/platform';
import { adoptLostAccounts } from '@/features/account/services/adoption';
import type { OpenAccount } from '@/features/account/services/appSession';
import { Membership } from '@/features/account/services/membership';
import { BookmarkEditor } from '@/features/bookmarks/services/bookmarkEditor';
import { DeckDownloads } from '@/features/decks/services/deckDownloads';
import { ItemLibrary } from '@/features/decks/services/itemLibrary';
import { Planner } from '@/features/plan/services/planner';
import { ReminderKeeper } from '@/features/reminder/services/reminderKeeper';
import { SettingsEditor } from '@/features/settings/services/settingsEditor';
import { watchForTuning } from '@/features/settings/services/tuningWatch';
import { RoundSession } from '@/features/study/services/roundSession';
import { syncPasses } from '@/features/sync/services/syncPass';
import { SyncRunner } from '@/features/sync/services/syncRunner';
import { WidgetKeeper } from '@/features/widgets/services/widgetKeeper';
import { Learner } from '@/state/learner';
import { TrueClock } from '@/state/trueClock';

/** Wires together the services that work on a signed-in learner's data, until `close`. */
export class Account implements OpenAccount {
  readonly clock: TrueClock;
  readonly membership: Membership;
  readonly settings: SettingsEditor;
  readonly bookmarks: BookmarkEditor;
  readonly downloads: DeckDownloads;
  readonly library: ItemLibrary;
  readonly rounds: RoundSession;
  readonly planner: Planner;
  readonly reminder: ReminderKeeper;
  readonly widgets: WidgetKeeper;
  readonly sync: SyncRunner;
  private readonly subscriptions: (() => void)[];

  private constructor(
    platform: AppPlatform,
    private readonly queries: QueryClient,
    readonly user: User,
    readonly api: AccountApi,
    readonly learner: Learner,
    deviceId: string,
  ) {
    const { newId, deckFiles } = platform;
    const requestSync = (): void => void this.sync.request();
    const clock = (this.clock = new TrueClock(platform.clock, learner, requestSync));
    this.membership = new Membership(user, {
      learner,
      api,
      billing: platform.billingFor(api),
      queries,
      clock,
      requestSync,
    });
    this.settings = new SettingsEditor(learner, clock, requestSync);
    this.bookmarks = new BookmarkEditor(learner, clock, requestSync);
    this.downloads = new DeckDownloads(learner, api, user.id, { deckFiles, clock, queries });
    this.library = new ItemLibrary(learner, deckFiles, (deckId) =>
      this.downloads.discard(deckId).catch(() => undefined),
    );
    this.rounds = new RoundSession({
      learner,
      library: this.library,
      clock,
      newId,
      deviceId,
      onRelease: () => {
        requestSync();
        this.widgets.refreshSoon();
      },
    });
    this.planner = new Planner(learner, clock);
    this.reminder = new ReminderKeeper(learner, platform.notifier, clock);
    this.widgets = new WidgetKeeper(learner, this.library, {
      widgets: platform.widgets,
      clock,
      isMidRound: () => this.rounds.canUndo,
    });
    const link = { learner, api, email: user.email };
    this.sync = new SyncRunner(
      syncPasses({
        ...link,
        clock,
        releasedAnswers: () => this.rounds.releasedAnswers(),
        adoptLostAccounts: () => adoptLostAccounts(platform, user.id, link),
        checkClock: () => clock.check(api.getTime),
        checkEntitlement: () => this.membership.check(),
        downloads: this.downloads,
      }),
    );
    this.subscriptions = [
      platform.onDeviceEvent((event) => this.handle(event)),
      watchForTuning(learner, this.sync),
      () => this.planner.stop(),
      learner.store.subscribe(() => {
        this.reminder.refresh();
        this.widgets.refreshSoon();
      }),
    ];
  }

  static async open(
    platform: AppPlatform,
    queries: QueryClient,
    user: User,
    api: AccountApi,
  ): Promise<Account> {
    const [learner, deviceId] = await Promise.all([
      Learner.open(platform.archiveFor(user.id)),
      platform.deviceId(),
    ]);
    return new Account(platform, queries, user, api, learner, deviceId);
  }

  async wake(): Promise<void> {
    this.widgets.refreshSoon();
    await Promise.allSettled([this.reminder.readPermission(), this.sync.request()]);
  }

  async suspend(): Promise<void> {
    this.sync.stop();
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    await this.rounds.leave();
    await this.widgets.refresh();
    await this.learner.close();
    this.membership.stop();
    // Nothing read for this account may show to the next.
    this.queries.removeQueries();
  }

  async close(): Promise<void> {
    await Promise.all([this.reminder.stop(), this.widgets.stop(), this.suspend()]);
  }

  private async handle(event: DeviceEvent): Promise<void> {
    if (event !== 'reconnected') this.rounds.setPaused('background', event !== 'foreground');
    if (event === 'covered') return;
    if (event === 'foreground') return this.wake();
    await this.rounds.release();
    await (event === 'reconnected' ? this.sync.request() : this.widgets.refresh());
  }
}
