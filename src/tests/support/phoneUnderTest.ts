import type { Level } from '@/domain/content/levels';
import { scheduleOf } from '@/domain/study/schedule';
import { homeOverview } from '@/features/home/services/homeOverview';
import type { Account } from '@/shell/account';
import { type App, createApp } from '@/shell/createApp';

import { MemoryStore } from './memoryStore';
import { TestClock } from './testClock';
import { subscribe, testPlatform, type TestPlatform } from './testPlatform';

/** Lets every promise that is not waiting on a timer finish. */
export const settle = (): Promise<void> => new Promise((resolve) => setImmediate(resolve));

/** Retries and idle timers then fire only when a test moves them on. */
export function withStillTimers(): void {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'Date'] }),
  );
  afterEach(async () => {
    // A sync still under way would otherwise set a real timer, which keeps Jest's worker alive.
    await settle();
    jest.useRealTimers();
  });
}

/** The app's real services on a test platform, driven as its screens drive them. */
export class Phone {
  session: App['session'];

  constructor(
    public platform: TestPlatform,
    readonly clock: TestClock,
  ) {
    this.session = createApp(platform).session;
  }

  /** The subscriber's first phone, or another that shares `other`'s server and clock. */
  static async signedIn(other?: Phone, clock = other?.clock ?? new TestClock()): Promise<Phone> {
    const phone = new Phone(testPlatform({ clock, backend: other?.backend }), clock);
    if (!other) await subscribe(phone.backend);
    await phone.session.signIn();
    await settle();
    return phone;
  }

  get backend() {
    return this.platform.backend;
  }
  get account() {
    return (this.session.store.getState() as { account: Account }).account;
  }
  get data() {
    return this.account.learner.data;
  }
  get cards() {
    return scheduleOf(this.data).cards;
  }
  get home() {
    return homeOverview(this.data, this.account.clock.now())!;
  }
  get rounds() {
    return this.account.rounds;
  }

  async start(checkOf?: Level) {
    await this.rounds.start(checkOf);
    this.rounds.setPaused('offScreen', false);
    return [...this.rounds.store.getState().items.keys()];
  }

  /** Answers the card in hand, and goes on past a held miss. */
  async swipe(known = true, afterMs = 4000) {
    this.clock.advance(afterMs);
    const wasStored = await this.rounds.answer(this.rounds.turn!.id, known);
    this.rounds.goOn();
    return wasStored;
  }

  async study(count: number, known = true) {
    await this.start();
    for (let done = 0; done < count && this.rounds.turn; done++) await this.swipe(known);
    await this.rounds.leave();
    await settle();
  }

  async sync() {
    await this.account.sync.request();
    await settle();
  }

  /** The old process gets no chance to tidy up, and can write nothing more. */
  async restart() {
    const { store, backend } = this.platform;
    this.account?.sync.stop();
    store.failAfter(0);
    this.platform = testPlatform({
      clock: this.clock,
      backend,
      store: new MemoryStore(store.values),
    });
    this.session = createApp(this.platform).session;
    await this.session.resume();
    this.session.wake();
    await settle();
  }
}
