import type { SessionReply } from '@/domain/sync/api';

import type { AccountApi, Backend } from './backend';
import type { BillingService } from './billing';
import type { Notifier } from './notifier';
import type { Speaker } from './speaker';
import type { DeckFileStore, LearnerArchive } from './storage';
import type { WidgetBoard } from './widgets';

export interface Clock {
  now(): number;
  /** For durations: setting the device's clock does not move it. */
  monotonic(): number;
}

export interface SessionVault {
  /** Rejects when there may be a session that cannot be read just now. */
  read(): Promise<SessionReply | null>;
  write(session: SessionReply | null): Promise<void>;
  /** Tokens that were signed out of while the server could not be told. */
  readUnrevoked(): Promise<string[]>;
  writeUnrevoked(tokens: string[]): Promise<void>;
}

export interface SignInPage {
  /** Shows the hosted page. Resolves with the return link's code, or null if it was closed. */
  open(): Promise<string | null>;
  /** The PKCE verifier of every `open` since it was last taken. It outlives the app being closed. */
  takeVerifier(): Promise<string | null>;
  /** True in the web build's pop-up, which hands its code to the window that opened it. */
  handOverToOpener(): boolean;
}

/** `covered` is a passing interruption, such as iOS's Control Centre. */
export type DeviceEvent = 'reconnected' | 'foreground' | 'covered' | 'background';

/** Everything outside the app, wired in by the root layout. */
export interface AppPlatform {
  backend: Backend;
  billingFor(api: AccountApi): BillingService;
  archiveFor(userId: string): LearnerArchive;
  /** The accounts that have data on this device. */
  storedUserIds(): Promise<string[]>;
  /** Makes this the one copy of the app that writes. `onLost` is called when another takes over. */
  claimStorage(onLost: () => void): Promise<void>;
  deckFiles: DeckFileStore;
  vault: SessionVault;
  signInPage: SignInPage;
  notifier: Notifier;
  /** Null in a browser, which has none. */
  widgets: WidgetBoard | null;
  speaker: Speaker;
  clock: Clock;
  newId(): string;
  deviceId(): Promise<string>;
  /** Returns a function that stops listening. */
  onDeviceEvent(listener: (event: DeviceEvent) => void): () => void;
}
