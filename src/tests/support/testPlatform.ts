import { randomUUID } from 'node:crypto';

import type { AppPlatform, Clock, DeviceEvent } from '@/domain/ports/platform';
import type { WidgetSnapshot } from '@/domain/ports/widgets';
import { localBilling } from '@/infrastructure/billing/localBilling';
import { scopedStore } from '@/infrastructure/storage/keyValueStore';
import { openLearnerArchive, storedUserIds } from '@/infrastructure/storage/learnerArchive';

import { FakeBackend } from './fakeBackend';
import { MemoryStore } from './memoryStore';
import { RecordingNotifier } from './recordingNotifier';
import { TestClock } from './testClock';
import { TEST_DECKS } from './testDecks';

export const TEST_EMAIL = 'mika@example.com';

export interface TestPlatform extends AppPlatform {
  backend: FakeBackend;
  notifier: RecordingNotifier;
  /** All that outlives the app: the archives, the deck files under `files/`, and the session. */
  store: MemoryStore;
  /** Who signs in on the hosted page. Null closes the page instead. */
  email: string | null;
  published: (WidgetSnapshot | null)[];
  /** Resolves once the app has dealt with the event. */
  emit(event: DeviceEvent): Promise<void>;
}

interface Parts {
  clock?: Clock;
  /** Share one to have two devices of the same account. */
  backend?: FakeBackend;
  /** Pass an earlier platform's to restart on the same device. */
  store?: MemoryStore;
  deviceId?: string;
}

/** One device, with the real archive and billing over stand-ins for the hardware and the server. */
export function testPlatform({
  clock = new TestClock(),
  backend = new FakeBackend({ now: () => clock.now(), decks: TEST_DECKS }),
  store = new MemoryStore(),
  deviceId = 'phone',
}: Parts = {}): TestPlatform {
  const files = scopedStore(store, 'files/');
  const listeners = new Set<(event: DeviceEvent) => void>();
  let verifier: string | null = null;

  const platform: TestPlatform = {
    backend,
    clock,
    store,
    email: TEST_EMAIL,
    published: [],
    notifier: new RecordingNotifier(),
    billingFor: localBilling,
    archiveFor: (userId) => openLearnerArchive(store, userId),
    storedUserIds: () => storedUserIds(store),
    claimStorage: async () => undefined,
    deckFiles: {
      read: async (path) => (await files.read([path]))[0] ?? Promise.reject(new Error('No file')),
      write: (path, text) => files.write([[path, text]]),
      remove: (path) => files.remove([path]),
    },
    vault: {
      read: async () => JSON.parse(store.values.get('session') ?? 'null'),
      write: (session) =>
        session ? store.write([['session', JSON.stringify(session)]]) : store.remove(['session']),
      readUnrevoked: async () => JSON.parse(store.values.get('unrevoked') ?? '[]'),
      writeUnrevoked: (tokens) => store.write([['unrevoked', JSON.stringify(tokens)]]),
    },
    signInPage: {
      open: async () => {
        verifier = 'v'.repeat(43);
        return platform.email && backend.issueReturnCode(platform.email);
      },
      takeVerifier: async () => {
        const taken = verifier;
        verifier = null;
        return taken;
      },
      handOverToOpener: () => false,
    },
    widgets: { publish: async (snapshot) => void platform.published.push(snapshot) },
    speaker: { hasJapaneseVoice: async () => true, speak: async () => true },
    newId: randomUUID,
    deviceId: async () => deviceId,
    onDeviceEvent: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: async (event) => void (await Promise.all([...listeners].map((hear) => hear(event)))),
  };
  return platform;
}

/** Gives the account a monthly subscription, as if bought on another device. */
export async function subscribe(backend: FakeBackend, email = TEST_EMAIL): Promise<void> {
  await backend.as(backend.signIn(email).token).recordPurchase('monthly');
}
