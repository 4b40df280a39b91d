import { scheduleOf } from '@/domain/study/schedule';
import type { Account } from '@/features/account/services/account';
import { AppSession } from '@/features/account/services/appSession';
import { homeOverview } from '@/features/study/services/homeOverview';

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
  session: AppSession;

  constructor(
    public platform: TestPlatform,
    readonly clock: TestClock,
  ) {
    this.session = new AppSession(platform);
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
    return homeOverview(this.data, this.clock.now())!;
  }
  get rounds() {
    return this.account.rounds;
  }

  async start() {
    await this.rounds.start();
    this.rounds.setPaused('offScreen', false);
    return this.rounds.store.getState().items.map(({ id }) => id);
  }

  swipe(known = true, afterMs = 4000) {
    this.clock.advance(afterMs);
    return this.rounds.answer(this.rounds.itemInHand!, known);
  }

  async study(count: number, known = true) {
    await this.start();
    for (let done = 0; done < count && this.rounds.itemInHand; done++) await this.swipe(known);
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
    this.session = new AppSession(this.platform);
    await this.session.resume();
    // Past the pause before the first sync.
    jest.advanceTimersByTime(500);
    await settle();
  }
}
