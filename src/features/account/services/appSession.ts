import { createStore } from 'zustand/vanilla';

import type { AppPlatform } from '@/domain/ports/platform';
import { NewerFormatError } from '@/domain/ports/storage';
import { serialQueue } from '@/domain/serialQueue';
import type { SessionReply } from '@/domain/sync/api';

import { Account } from './account';

export type SessionState =
  | { phase: 'starting' }
  | { phase: 'unreadable'; isNewerFormat: boolean }
  | { phase: 'signedOut'; notice?: 'expired' | 'deleted' | 'failed' }
  | { phase: 'signedIn'; account: Account };

/** Who is signed in on this device. */
export class AppSession {
  readonly store = createStore<SessionState>(() => ({ phase: 'starting' }));
  private readonly inTurn = serialQueue();

  constructor(readonly platform: AppPlatform) {}

  /** Opens from local data alone. The network is tried afterwards. */
  resume(): Promise<void> {
    return this.inTurn(async () => {
      try {
        const session = await this.platform.vault.read();
        if (session) return this.enter(await this.open(session)).wakeOnceShown();
        this.show({ phase: 'signedOut' });
        // A widget has nothing to draw until the app has published once.
        await this.platform.widgets?.publish(null).catch(() => undefined);
      } catch (error) {
        this.show({ phase: 'unreadable', isNewerFormat: error instanceof NewerFormatError });
      }
    });
  }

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
        await account.refreshEntitlement().catch(() => undefined);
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

  private async open(session: SessionReply): Promise<Account> {
    const account: Account = await Account.open(this.platform, session, () =>
      this.leave(account, 'expired'),
    );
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

  private show(state: SessionState): void {
    this.store.setState(state, true);
  }
}
