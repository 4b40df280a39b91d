import { type Entitlement, unlockedUntil } from '@/domain/account/entitlement';
import type { Settings } from '@/domain/account/settings';
import type { User } from '@/domain/account/user';
import { itemIdOf, withValues } from '@/domain/collections';
import { type AccountApi, failedAs } from '@/domain/ports/backend';
import type { BillingService } from '@/domain/ports/billing';
import type { AppPlatform, DeviceEvent } from '@/domain/ports/platform';
import { hasArrived } from '@/domain/study/learnerData';
import type { SessionReply } from '@/domain/sync/api';
import { editStamp } from '@/domain/sync/lastWrite';
import { DeckDownloads } from '@/features/decks/services/deckDownloads';
import { ItemLibrary } from '@/features/decks/services/itemLibrary';
import { ReminderKeeper } from '@/features/reminder/services/reminderKeeper';
import { RoundSession } from '@/features/study/services/roundSession';
import { exchangeChanges, pullHistoryPage } from '@/features/sync/services/exchange';
import { SyncRunner } from '@/features/sync/services/syncRunner';
import { WidgetKeeper } from '@/features/widgets/services/widgetKeeper';
import { Learner } from '@/state/learner';

const FIRST_SCREEN_MS = 500;

/** The same routes, with every 401 also reported to `onUnauthorized`. */
function watchedApi(api: AccountApi, onUnauthorized: () => void): AccountApi {
  return new Proxy(api, {
    get:
      (target, route: keyof AccountApi) =>
      (...inputs: unknown[]) =>
        (Reflect.apply(target[route], target, inputs) as Promise<unknown>).catch(
          (error: unknown) => {
            if (failedAs(error, 'unauthorized')) onUnauthorized();
            throw error;
          },
        ),
  });
}

/** A signed-in learner, and the services that work on their data until `close`. */
export class Account {
  readonly billing: BillingService;
  readonly downloads: DeckDownloads;
  readonly library: ItemLibrary;
  readonly rounds: RoundSession;
  readonly reminder: ReminderKeeper;
  readonly widgets: WidgetKeeper;
  readonly sync = new SyncRunner(() => this.syncPass());
  private readonly subscriptions: (() => void)[];

  private constructor(
    private readonly platform: AppPlatform,
    readonly user: User,
    readonly api: AccountApi,
    readonly learner: Learner,
    deviceId: string,
  ) {
    const { clock, newId } = platform;
    this.billing = platform.billingFor(api);
    this.downloads = new DeckDownloads(learner, api, user.id, platform);
    this.library = new ItemLibrary(learner, platform.deckFiles, (deckId) =>
      this.downloads.discard(deckId).catch(() => undefined),
    );
    this.reminder = new ReminderKeeper(learner, platform.notifier, clock);
    this.widgets = new WidgetKeeper(learner, this.library, platform);
    const onRelease = (): void => {
      this.sync.request();
      this.widgets.refreshSoon();
    };
    this.rounds = new RoundSession({
      learner,
      library: this.library,
      clock,
      newId,
      deviceId,
      onRelease,
    });
    this.subscriptions = [
      platform.onDeviceEvent((event) => this.handle(event)),
      learner.store.subscribe(() => {
        this.reminder.refresh();
        this.widgets.refreshSoon();
      }),
    ];
  }

  static async open(
    platform: AppPlatform,
    { token, user }: SessionReply,
    onUnauthorized: () => void,
  ): Promise<Account> {
    const [learner, deviceId] = await Promise.all([
      Learner.open(platform.archiveFor(user.id)),
      platform.deviceId(),
    ]);
    return new Account(
      platform,
      user,
      watchedApi(platform.backend.as(token), onUnauthorized),
      learner,
      deviceId,
    );
  }

  /** When there is something to show, the first screen does not wait for the sync's code to load. */
  wakeOnceShown(): void {
    const { data } = this.learner;
    const isLocked = unlockedUntil(data.profile.entitlement) <= this.platform.clock.now();
    if (isLocked || !hasArrived(data)) return void this.wake();
    const timer = setTimeout(() => this.wake(), FIRST_SCREEN_MS);
    this.subscriptions.push(() => clearTimeout(timer));
  }

  /** What the app does on starting and on coming back to the foreground. */
  async wake(): Promise<void> {
    this.widgets.refreshSoon();
    await Promise.allSettled([this.reminder.readPermission(), this.sync.request()]);
  }

  async changeSettings(change: (settings: Settings) => Partial<Settings>): Promise<void> {
    await this.learner.update(({ profile }) => {
      const updatedAt = editStamp(profile.settings, this.platform.clock.now());
      const settings = { ...profile.settings, ...change(profile.settings), updatedAt };
      return { profile: { ...profile, settings, settingsUnsent: true } };
    });
    this.sync.request();
  }

  async setBookmarked(itemId: string, isBookmarked: boolean): Promise<void> {
    await this.learner.update(({ bookmarks }) => {
      const replaced = bookmarks.get(itemId);
      const now = this.platform.clock.now();
      const createdAt = replaced && !isBookmarked ? replaced.createdAt : now;
      const bookmark = {
        itemId,
        createdAt,
        updatedAt: editStamp(replaced, now),
        deleted: !isBookmarked,
        unsent: true as const,
      };
      return { bookmarks: withValues(bookmarks, [bookmark], itemIdOf) };
    });
    this.sync.request();
  }

  async refreshEntitlement(): Promise<void> {
    const cached = this.learner.data.profile.entitlement;
    const entitlement = await this.billing.getEntitlement();
    // A purchase made while this was being read is the newer truth.
    await this.learner.update(({ profile }) =>
      profile.entitlement === cached ? { profile: { ...profile, entitlement } } : {},
    );
  }

  /** For the result of a purchase or a restore. */
  async unlock(entitlement: Entitlement): Promise<void> {
    await this.learner.updateProfile({ entitlement });
    this.sync.request();
  }

  /** Stops working, and leaves the reminders and widgets as they are. */
  async suspend(): Promise<void> {
    this.sync.stop();
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    await this.rounds.leave();
    await this.widgets.refresh();
    await this.learner.close();
  }

  /** Also cancels the reminders and wipes the widgets. Stored answers stay for the next sign-in. */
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

  /** History comes last and a page at a time, so that new answers never queue behind it. */
  private async syncPass(): Promise<boolean> {
    const { learner, api, downloads } = this;
    const steps = await Promise.allSettled([
      exchangeChanges(learner, api),
      this.refreshEntitlement(),
      downloads.refreshShelf(),
    ]);
    for (const step of steps) if (step.status === 'rejected') throw step.reason;
    await learner.updateProfile({ lastSyncAt: this.platform.clock.now() });
    downloads.downloadWanted();
    return pullHistoryPage(learner, api);
  }
}
