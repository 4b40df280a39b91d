import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  test as base,
} from '@playwright/test';

import { type Learner, signIn } from '../../server/tests/support/signInFlow';
import { Device } from './device';
import { AppServer, NOON } from './server';

export { expect };
export { aLog, newEmail } from '../../server/tests/support/fixtures';
export { allCards, allLogs } from '../../server/tests/support/requests';

interface DeviceOptions extends BrowserContextOptions {
  /** Starts signed in as this learner, without the pop-up. */
  as?: Learner;
  /** Playwright's clock also replaces the times of events, from which a flick's speed is read. */
  realClock?: boolean;
}

interface Fixtures {
  /** A new account, with a subscription unless told otherwise. */
  newLearner(options?: { subscribed?: boolean }): Promise<Learner>;
  /** A fresh install, in a browser context of its own. */
  openDevice(options?: DeviceOptions): Promise<Device>;
  learner: Learner;
  /** The app of `learner`, on Home with N5 downloaded. */
  app: Device;
}

export const test = base.extend<Fixtures & { clockAtNoon: void }, { server: AppServer }>({
  server: [
    async ({}, use) => {
      const server = new AppServer();
      await server.start();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  clockAtNoon: [
    async ({ server }, use) => {
      server.now = NOON;
      await use();
    },
    { auto: true },
  ],

  newLearner: ({ server }, use) =>
    use(async ({ subscribed = true } = {}) => {
      const learner = await signIn(server);
      if (subscribed) await learner.api.recordPurchase('monthly');
      return learner;
    }),

  openDevice: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await use(async ({ as, realClock, ...options } = {}) => {
      const localStorage = as
        ? [{ name: 'session', value: JSON.stringify({ token: as.token, user: as.user }) }]
        : [];
      const context = await browser.newContext({
        baseURL: server.url,
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (failure) => pageErrors.push(String(failure.error().stack)));
      if (!realClock) await context.clock.install({ time: server.now });
      const page = await context.newPage();
      await page.goto('/');
      return new Device(page, server);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  learner: async ({ newLearner }, use) => use(await newLearner()),

  app: async ({ openDevice, learner }, use) => {
    const app = await openDevice({ as: learner });
    await expect(app.start).toBeVisible();
    await use(app);
  },
});
