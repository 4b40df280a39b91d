import { createStore } from 'zustand/vanilla';

import type { User } from '@/domain/account/user';
import type { AccountApi } from '@/domain/ports/backend';
import type { AppPlatform } from '@/domain/ports/platform';
import { NewerFormatError } from '@/domain/ports/storage';
import { serialQueue } from '@/domain/serialQueue';
import type { SessionReply } from '@/domain/sync/api';
import type { LearnerReader } from '@/state/learner';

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

export type SessionState<Account> =
  | { phase: 'starting' }
  | { phase: 'unreadable'; isNewerFormat: boolean }
  | { phase: 'signedOut'; notice?: 'expired' | 'deleted' | 'failed' }
  | { phase: 'signedIn'; account: Account };

/** Who is signed in on this device. */
export class AppSession<Account extends OpenAccount = OpenAccount> {
  readonly store = createStore<SessionState<Account>>(() => ({ phase: 'starting' }));
  private readonly inTurn = serialQueue();

  constructor(
    private readonly platform: AppPlatform,
    private readonly openAccount: (user: User, api: AccountApi) => Promise<Account>,
  ) {}

  /** Opens from local data alone. The network waits for `wake`. */
  resume(): Promise<void> {
    return this.inTurn(async () => {
      try {
        const session = await this.platform.vault.read();
        if (session) return void this.enter(await this.open(session));
        this.show({ phase: 'signedOut' });
        // A widget has nothing to draw until the app has published once.
        await this.platform.widgets?.publish(null).catch(() => undefined);
      } catch (error) {
        this.show({ phase: 'unreadable', isNewerFormat: error instanceof NewerFormatError });
      }
    });
  }

  /** For when the first screen has been drawn. */
  readonly wake = async (): Promise<void> => this.account?.wake();

  /** Stops all background work when the app's root goes away. The learner stays signed in. */
  suspend(): Promise<void> {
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
        const session = await backend.createSession({ code, verifier, timezone });
        await vault.write(session);
        const account = await this.open(session);
        // Read before any screen shows, so that a subscriber never sees the Paywall. Restore covers a failure.
        await account.membership.check().catch(() => undefined);
        this.enter(account).wake();
      } catch {
        this.show({ phase: 'signedOut', notice: 'failed' });
      }
    });
  }

  async signOut(): Promise<void> {
    const { account } = this;
    if (!account) return;
    await this.leave(account);
    // Offline, the token is gone from the device and expires on the server by itself.
    await account.api.signOut().catch(() => undefined);
  }

  /** Rejects, with nothing changed, when the server cannot be reached. */
  async deleteAccount(): Promise<void> {
    const { account, platform } = this;
    if (!account) return;
    await account.api.deleteAccount();
    await this.leave(account);
    await platform.archiveFor(account.user.id).wipe();
    for (const { installed } of account.learner.data.shelf)
      if (installed) await platform.deckFiles.remove(installed.localPath);
    this.show({ phase: 'signedOut', notice: 'deleted' });
  }

  private get account(): Account | null {
    const state = this.store.getState();
    return state.phase === 'signedIn' ? state.account : null;
  }

  private async open({ token, user }: SessionReply): Promise<Account> {
    const api = this.platform.backend.as(token, () => this.leave(account, 'expired'));
    const account: Account = await this.openAccount(user, api);
    return account;
  }

  private enter(account: Account): Account {
    this.show({ phase: 'signedIn', account });
    return account;
  }

  private leave(account: Account, notice?: 'expired'): Promise<void> {
    return this.inTurn(async () => {
      if (this.account !== account) return;
      await account.close();
      await this.platform.vault.write(null);
      this.show({ phase: 'signedOut', notice });
    });
  }

  private show(state: SessionState<Account>): void {
    this.store.setState(state, true);
  }
}
