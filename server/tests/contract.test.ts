import { eq } from 'drizzle-orm';

import { createHttpBackend } from '@/infrastructure/http/httpBackend';
import { FakeBackend } from '@/tests/support/fakeBackend';

import { users } from '../database/schema';
import { backendContract } from './support/backendContract';
import { aLog, EDITOR_TOKEN, START } from './support/fixtures';
import { call, cancelAt } from './support/requests';
import { newPkce, SignInFlow } from './support/signInFlow';
import { DATABASES } from './support/storage';
import { backUpTables } from './support/tables';
import { useServer } from './support/testServer';

describe('the fake backend', () => {
  let now = START;
  const fake = new FakeBackend({ now: () => now });
  backendContract({
    backend: () => fake,
    setClock: (time) => (now = time),
    async proveAddress(email) {
      const { verifier, challenge } = newPkce();
      return { code: fake.issueReturnCode(email, challenge), verifier, timezone: 'Asia/Tokyo' };
    },
    publish: async (deck) => fake.publish(deck),
    allowItems: async (itemIds) => itemIds.forEach((id) => fake.publishedItems.add(id)),
    backUp: async () => fake.backUp(),
    cancelSubscription: async (email) => fake.cancelSubscription(email),
    setWeights: async (email, weights) => fake.setWeights(email, weights),
  });
});

describe.each(DATABASES)('the HTTP client and the server on %s', (kind) => {
  const server = useServer(kind);
  backendContract({
    backend: () => createHttpBackend(server.url),
    setClock: (time) => (server.now = time),
    proveAddress: (email) => new SignInFlow(server).complete(email),
    async publish(deck) {
      await call(server, 'POST /editor/decks', {
        token: EDITOR_TOKEN,
        body: { decks: [deck], allowRemovals: true },
      });
    },
    allowItems: (itemIds) => server.allowItems(itemIds),
    backUp: () => backUpTables(server.db),
    async cancelSubscription(_email, api) {
      await cancelAt(await api.createManageLink());
    },
    async setWeights(email, weights) {
      const tuning = { weights, fittedAt: START };
      await server.db.update(users).set({ tuning }).where(eq(users.email, email));
    },
  });
});

describe("the fake's switches", () => {
  const EMAIL = 'learner@example.com';
  const setUp = () => {
    const fake = new FakeBackend({ now: () => START });
    return { fake, api: fake.as(fake.signIn(EMAIL).token) };
  };

  it.each([
    ['offline', 'unreachable'],
    ['unauthorized', 'unauthorized'],
  ] as const)('stores nothing while %s', async (name, failure) => {
    const { fake, api } = setUp();
    fake[name] = true;
    await expect(api.uploadReviews([aLog()])).rejects.toMatchObject({ failure });
    expect(fake.recordsOf(EMAIL).logs).toEqual([]);
  });

  it('holds a call for the delay', async () => {
    jest.useFakeTimers();
    const { fake, api } = setUp();
    fake.delayMs = 500;
    void api.uploadReviews([aLog()]);
    await jest.advanceTimersByTimeAsync(499);
    const early = fake.recordsOf(EMAIL).logs;
    await jest.advanceTimersByTimeAsync(1);
    jest.useRealTimers();
    expect([early.length, fake.recordsOf(EMAIL).logs.length]).toEqual([0, 1]);
  });

  it('pages by pageSize, and replies with copies', async () => {
    const { fake, api } = setUp();
    fake.pageSize = 1;
    (await api.uploadReviews([aLog()])).cards[0]!.reps = 99;
    expect(await api.getChanges(null)).toMatchObject({
      more: true,
      cards: [{ reps: 1 }],
      days: [],
    });
  });
});
