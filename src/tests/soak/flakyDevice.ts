import { type AccountApi, type Backend, BackendError } from '@/domain/ports/backend';
import type { Clock } from '@/domain/ports/platform';
import { type App, createApp } from '@/shell/createApp';
import type { FakeBackend } from '@/tests/support/fakeBackend';
import { MemoryStore } from '@/tests/support/memoryStore';
import { type TestPlatform, testPlatform } from '@/tests/support/testPlatform';

interface World {
  backend: FakeBackend;
  clock: Clock;
  random(): number;
  newId(): string;
}

/** The real app on a device whose network, clock and power cannot be trusted. */
export class FlakyDevice {
  isOffline = false;
  faultRate = 0;
  skew = 0;
  hasCrashed = false;
  platform!: TestPlatform;
  session!: App['session'];
  private store = new MemoryStore();

  constructor(
    private readonly world: World,
    private readonly deviceId: string,
  ) {}

  get account() {
    const state = this.session.store.getState();
    if (state.phase !== 'signedIn') throw new Error(`${this.deviceId} is ${state.phase}`);
    return state.account;
  }

  get isSignedIn(): boolean {
    return this.session.store.getState().phase === 'signedIn';
  }

  /** Only what was stored survives: the old process can neither write nor send. */
  async restart(): Promise<void> {
    const { backend, clock, newId } = this.world;
    this.store.failAfter(0);
    const store = (this.store = new MemoryStore(new Map(this.store.values)));
    await this.session?.suspend();
    this.hasCrashed = false;
    const isAlive = () => this.store === store && !this.hasCrashed;
    const network: Backend = {
      createSession: (request) => backend.createSession(request),
      wasDeleted: (userId) => backend.wasDeleted(userId),
      as: (token, onUnauthorized) => this.overNetwork(backend.as(token, onUnauthorized), isAlive),
    };
    const skewed = { now: () => clock.now() + this.skew, monotonic: clock.monotonic };
    this.platform = testPlatform({ backend, store, clock: skewed, deviceId: this.deviceId });
    this.session = createApp({ ...this.platform, backend: network, newId }).session;
    await this.session.resume();
  }

  crashAfter(writes: number): void {
    this.store.beforeChange = () => {
      if (writes-- <= 0) this.hasCrashed = true;
      if (this.hasCrashed) throw new Error('Crashed');
    };
  }

  private overNetwork(api: AccountApi, isAlive: () => boolean): AccountApi {
    const isUnlucky = () => this.world.random() < this.faultRate;
    return new Proxy(api, {
      get:
        (target, route: keyof AccountApi) =>
        async (...inputs: unknown[]) => {
          const send = () => Reflect.apply(target[route], target, inputs);
          if (!isAlive() || this.isOffline || isUnlucky()) throw new BackendError('unreachable');
          if (isUnlucky()) await send();
          const reply = await send();
          // A slow reply lets other devices and the learner act meanwhile.
          while (isUnlucky()) await new Promise(setImmediate);
          if (isUnlucky()) throw new BackendError('unreachable');
          return reply;
        },
    });
  }
}
