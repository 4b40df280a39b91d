import { createStore } from 'zustand/vanilla';

import type { User } from '@/domain/account/user';
import { type AccountApi, failedAs } from '@/domain/ports/backend';
import type { AppPlatform, DeviceEvent } from '@/domain/ports/platform';
import { NewerFormatError } from '@/domain/ports/storage';
import { serialQueue } from '@/domain/serialQueue';
import type { SessionReply } from '@/domain/sync/api';
import type { LearnerReader } from '@/state/learner';

import { deletedUserIds, revokeLeftSessions, wipeAccount } from './formerAccounts';
import type { Membership } from './membership';

/** What a session needs of the services that run while a learner is signed in. */
export interface OpenAccount {
  user: User;
  api: AccountApi;
  learner: LearnerReader;
  membership: Membership;
  /** What the app does on starting and on coming back to the foreground. */
  wake(): Promise<void>;
  /** Stops working, and leaves the reminders and widgets as they are. */
  suspend(): Promise<void>;
  /** Also cancels the reminders and wipes the widgets. Stored answers stay for the next sign-in. */
  close(): Promise<void>;
}

type SignOutCause = 'expired' | 'deleted';

export type SessionState<Account> =
  | { phase: 'starting' }
  | { phase: 'unreadable'; isNewerFormat: boolean }
  /** Another tab of the browser has taken over. */
  | { phase: 'elsewhere' }
  | { phase: 'signedOut'; notice?: SignOutCause | 'late' | 'failed' }
  | { phase: 'signedIn'; account: Account };

/** Who is signed in on this device. */
export class AppSession<Account extends OpenAccount = OpenAccount> {
  readonly store = createStore<SessionState<Account>>(() => ({ phase: 'starting' }));
  private readonly inTurn = serialQueue();
  private stopListening?: () => void;

  constructor(
    private readonly platform: AppPlatform,
    private readonly openAccount: (user: User, api: AccountApi) => Promise<Account>,
  ) {}

  /** Opens from local data alone. The network waits for `wake`. */
  resume(): Promise<void> {
    this.stopListening ??= this.platform.onDeviceEvent((event) => this.handle(event));
    return this.inTurn(() => this.openStored());
  }

  /** For when the first screen has been drawn. */
  readonly wake = async (): Promise<void> => {
    await Promise.all([this.account?.wake(), this.settleFormerAccounts()]);
  };

  /** Stops all background work when the app's root goes away. The learner stays signed in. */
  suspend(): Promise<void> {
    this.stopListening?.();
    this.stopListening = undefined;
    return this.inTurn(() => this.account?.suspend());
  }

  async signIn(): Promise<void> {
    try {
      const code = await this.platform.signInPage.open();
      if (code) await this.redeem(code);
    } catch {
      this.show({ phase: 'signedOut', notice: 'failed' });
    }
  }

  /** True in the web build's pop-up, which hands its code to the window that opened it. */
  handOverToOpener(): boolean {
    return this.platform.signInPage.handOverToOpener();
  }

  /** Android delivers the return link twice, to `signIn` and as a route. The second finds no verifier. */
  redeem(code: string): Promise<void> {
    return this.inTurn(async () => {
      const { signInPage, backend, vault } = this.platform;
      const verifier = await signInPage.takeVerifier();
      if (!verifier || this.account) return;
      try {
        const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
        await vault.write(await backend.createSession({ code, verifier, timezone }));
      } catch (error) {
        return this.show({
          phase: 'signedOut',
          notice: failedAs(error, 'refused') ? 'late' : 'failed',
        });
      }
      // Read before any screen shows, so that a subscriber never sees the Paywall. That says if this fails.
      await this.openStored((account) => account.membership.check().catch(() => undefined));
      this.wake();
    });
  }

  async canReachServer(): Promise<boolean> {
    return Boolean(await this.account?.api.getTime().catch(() => false));
  }

  /** The token is kept until the server has revoked it, which offline is later. */
  async signOut(): Promise<void> {
    const { account, platform } = this;
    const session = await platform.vault.read();
    if (!account || !session) return;
    await platform.vault.writeUnrevoked([...(await platform.vault.readUnrevoked()), session.token]);
    await this.leave(account);
    await this.settleFormerAccounts();
  }

  /** Rejects unless the deletion is certain. If only its reply was lost, the next sync finds out. */
  async deleteAccount(): Promise<void> {
    const { account } = this;
    if (!account) return;
    await account.api.deleteAccount().catch(async (error) => {
      if (!(await this.isProvenDeleted(account))) throw error;
    });
    await this.leave(account, 'deleted');
  }

  private get account(): Account | null {
    const state = this.store.getState();
    return state.phase === 'signedIn' ? state.account : null;
  }

  private async handle(event: DeviceEvent): Promise<void> {
    if (event === 'reconnected') await this.settleFormerAccounts();
    if (event !== 'foreground') return;
    // iOS may start the app while the phone, and so its keychain, is locked.
    await this.inTurn(async () => {
      if (this.store.getState().phase === 'unreadable') await this.openStored();
    });
  }

  private async openStored(beforeShowing?: (account: Account) => Promise<void>): Promise<void> {
    try {
      const session = await this.platform.vault.read();
      if (session) {
        const account = await this.open(session);
        await beforeShowing?.(account);
        return this.show({ phase: 'signedIn', account });
      }
      this.show({ phase: 'signedOut' });
      // A widget has nothing to draw until the app has published once.
      await this.platform.widgets?.publish(null).catch(() => undefined);
    } catch (error) {
      this.show({ phase: 'unreadable', isNewerFormat: error instanceof NewerFormatError });
    }
  }

  private async open({ token, user }: SessionReply): Promise<Account> {
    let account: Account | undefined = undefined;
    await this.platform.claimStorage(() => this.inTurn(() => this.giveWay(account)));
    const api = this.platform.backend.as(token, () => account && this.turnAway(account));
    return (account = await this.openAccount(user, api));
  }

  private async giveWay(account?: Account): Promise<void> {
    if (this.account !== account) return;
    await account.suspend();
    this.show({ phase: 'elsewhere' });
  }

  /** The server no longer takes the account's token. */
  private async turnAway(account: Account): Promise<void> {
    await this.leave(account, (await this.isProvenDeleted(account)) ? 'deleted' : 'expired');
  }

  private isProvenDeleted({ user }: Account): Promise<boolean> {
    return this.platform.backend.wasDeleted(user.id).catch(() => false);
  }

  private leave(account: Account, notice?: SignOutCause): Promise<void> {
    return this.inTurn(async () => {
      if (this.account !== account) return;
      await account.close();
      await this.platform.vault.write(null).catch((error) => {
        // A token that the server has turned away does no harm where it is.
        if (!notice) throw error;
      });
      // The account is closed by now, so it cannot stay on screen. A failed wipe is taken up later.
      if (notice === 'deleted')
        await wipeAccount(this.platform, account.user.id).catch(() => undefined);
      this.show({ phase: 'signedOut', notice });
    });
  }

  /** What could not be done on leaving an account. A failure is tried again when next online. */
  private async settleFormerAccounts(): Promise<void> {
    const wipeDeleted = async (): Promise<void> => {
      for (const userId of await deletedUserIds(this.platform, this.account?.user.id)) {
        await this.inTurn(() => wipeAccount(this.platform, userId));
        if (this.store.getState().phase === 'signedOut')
          this.show({ phase: 'signedOut', notice: 'deleted' });
      }
    };
    await Promise.allSettled([revokeLeftSessions(this.platform), wipeDeleted()]);
  }

  private show(state: SessionState<Account>): void {
    this.store.setState(state, true);
  }
}
