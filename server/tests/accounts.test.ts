import { sql } from 'drizzle-orm';

import { settingsSchema } from '@/domain/account/schemas';
import { DEFAULT_SETTINGS } from '@/domain/account/settings';
import { replay } from '@/domain/scheduling';
import {
  bookmarkReceiptSchema,
  changesPageSchema,
  historyPageSchema,
  reviewReceiptSchema,
} from '@/domain/sync/api';
import { DAY, MINUTE } from '@/domain/time';

import { aBookmark, aLog, manyLogs, START } from './support/fixtures';
import { allLogs, call, cancelAt } from './support/requests';
import { type Learner, signIn, SignInFlow } from './support/signInFlow';
import { DATABASES } from './support/storage';
import { tablesMentioning } from './support/tables';
import { useServer } from './support/testServer';

describe.each(DATABASES)('accounts on %s', (kind) => {
  const server = useServer(kind);
  const log = aLog({ reviewedAt: START - DAY });

  async function establishedLearner(): Promise<Learner> {
    const learner = await signIn(server);
    const { api } = learner;
    await api.recordPurchase('yearly');
    await api.uploadReviews([log]);
    await api.putBookmarks([aBookmark()]);
    await api.putSettings({ ...DEFAULT_SETTINGS, dailyNewLimit: 42, updatedAt: START });
    await api.createManageLink();
    return learner;
  }

  const viewOf = ({ api }: Learner) =>
    Promise.all([api.getChanges(null), api.getHistory(null), api.getEntitlement()]);

  describe('isolation', () => {
    it('closes every documented route but three to a caller without a valid token', async () => {
      const { paths } = (await call(server, 'GET /openapi.json')).body;
      const routes = Object.entries<object>(paths).flatMap(([path, methods]) =>
        Object.keys(methods).map(
          (method) => `${method.toUpperCase()} ${path.slice('/api'.length)}`,
        ),
      );
      const open = new Set<string>();
      for (const route of routes) {
        for (const token of [undefined, 'not-a-token']) {
          const { status } = await call(server, route.replace('{id}', 'kana'), { token });
          if (status !== 401) open.add(route);
        }
      }
      expect(routes.length).toBeGreaterThanOrEqual(18);
      expect([...open].sort()).toEqual([
        'GET /health',
        'POST /auth/deletion-check',
        'POST /auth/session',
      ]);
    });

    it("shows one learner nothing of another's, even when asked by id", async () => {
      const { user } = await establishedLearner();
      const { token } = await signIn(server);
      const read = async (path: string) =>
        (await call(server, `GET ${path}?since=0&userId=${user.id}`, { token })).body;

      expect(await read('/sync')).toMatchObject({ cards: [], days: [], bookmarks: [] });
      expect(await read('/reviews')).toMatchObject({ logs: [] });
      expect(await read('/settings')).toEqual(DEFAULT_SETTINGS);
      expect(await read('/entitlement')).toEqual({ entitlement: null });
    });

    it("lets nothing that one learner does touch another's records", async () => {
      const owner = await establishedLearner();
      const before = await viewOf(owner);
      const { api } = await signIn(server);
      const claim = { userId: owner.user.id };

      // The same log id, item and day as the owner's, then an earlier log that forces a replay.
      const twin = { ...log, rating: 1 as const };
      const earlier = aLog({ reviewedAt: log.reviewedAt - 1 });
      expect(await api.uploadReviews([{ ...twin, ...claim }])).toMatchObject({
        logs: [twin],
        days: [{ reviews: 1 }],
      });
      expect((await api.uploadReviews([earlier])).cards).toEqual([replay([earlier, twin])]);
      const removal = aBookmark({ deleted: true, updatedAt: START - 1 });
      expect((await api.putBookmarks([{ ...removal, ...claim }])).bookmarks).toEqual([removal]);
      await api.putSettings({ ...DEFAULT_SETTINGS, updatedAt: START + 1, ...claim });
      await api.recordPurchase('monthly');
      await cancelAt(await api.createManageLink());
      await api.deleteAccount();

      expect(await viewOf(owner)).toEqual(before);
    });
  });

  const extra = { userId: 'someone', revision: 1 };
  it.each([
    ['GET /sync', undefined, changesPageSchema],
    ['GET /reviews', undefined, historyPageSchema],
    ['POST /reviews', { logs: [log, { ...aLog(), ...extra }] }, reviewReceiptSchema],
    [
      'PUT /bookmarks',
      { bookmarks: [{ ...aBookmark({ updatedAt: START + 1 }), ...extra }] },
      bookmarkReceiptSchema,
    ],
    ['PUT /settings', { ...DEFAULT_SETTINGS, updatedAt: START + 1, ...extra }, settingsSchema],
  ])('replies to %s with the documented fields and no others', async (route, body, schema) => {
    const reply = await call(server, route, { token: (await establishedLearner()).token, body });
    expect(reply.body).toEqual(schema.parse(reply.body));
  });

  describe('deletion', () => {
    it('leaves no row that names the learner', async () => {
      const { user, api } = await establishedLearner();
      await new SignInFlow(server).complete(user.email);
      await new SignInFlow(server).sendCode(user.email);
      expect(await tablesMentioning(server.db, user.id)).toHaveLength(9);

      await api.deleteAccount();
      expect(await tablesMentioning(server.db, user.id)).toEqual([]);
      expect(await tablesMentioning(server.db, user.email)).toEqual([]);
    });

    it('leaves none either when uploads are under way', async () => {
      const { user, token } = await signIn(server);
      const upload = () => call(server, 'POST /reviews', { token, body: { logs: [aLog()] } });
      const replies = await Promise.all([
        ...[1, 2, 3].map(upload),
        call(server, 'DELETE /account', { token }),
        ...[1, 2, 3].map(upload),
      ]);
      expect(replies.filter(({ status }) => ![200, 204, 401].includes(status))).toEqual([]);
      expect(await tablesMentioning(server.db, user.id)).toEqual([]);
    });
  });

  describe('uploads', () => {
    it('stores nothing of a batch whose last write fails, and tells nothing of the cause', async () => {
      const { api, token } = await signIn(server);
      const logs = manyLogs(3, () => ({ deviceId: 'private-device' }));
      await server.db.execute(
        sql`alter table study_days add constraint broken check (false) not valid`,
      );
      const { status, body } = await call(server, 'POST /reviews', { token, body: { logs } });
      await server.db.execute(sql`alter table study_days drop constraint broken`);

      expect([status, body]).toEqual([500, { message: expect.stringContaining('on our side') }]);
      expect(server.log).toContain('violates check constraint');
      expect(server.log).not.toContain('recallTests');
      expect(await allLogs(api)).toEqual([]);
      expect((await api.uploadReviews(logs)).days).toMatchObject([{ reviews: 3 }]);
    });

    it('shows a device what was written after a backup was restored', async () => {
      const { user, api } = await signIn(server);
      await api.uploadReviews(manyLogs(5, () => ({})));
      const { cursor } = await api.getHistory(null);
      await server.db.execute(sql`delete from review_logs where user_id = ${user.id}`);
      await server.db.execute(sql`update users set revision = 0 where id = ${user.id}`);

      server.now += MINUTE;
      const { logs } = await api.uploadReviews(manyLogs(20, () => ({ itemId: 'later' })));
      expect((await api.getHistory(cursor)).logs).toEqual(logs);
    });
  });

  describe('the manage page', () => {
    it('cancels by its button, not by being opened', async () => {
      const { api } = await establishedLearner();
      const link = await api.createManageLink();
      expect(await (await fetch(link)).text()).toMatch(/February 29, 2028.*Cancel subscription/s);
      expect(await api.getEntitlement()).toMatchObject({ renews: true });

      expect(await (await cancelAt(link)).text()).toContain('Subscription cancelled');
      expect(await api.getEntitlement()).toMatchObject({ active: true, renews: false });
      expect(await api.recordPurchase('yearly')).toMatchObject({ renews: true });
    });

    it('resumes and changes the plan, and keeps the paid time', async () => {
      const { api } = await establishedLearner();
      const link = await api.createManageLink();
      const { expiresAt } = await api.getEntitlement();
      const choose = async (productId) =>
        (await fetch(link, { method: 'POST', body: new URLSearchParams({ productId }) })).text();

      expect(await (await cancelAt(link)).text()).toMatch(/Change to\s+monthly.*Resume\s+yearly/s);
      await choose('yearly');
      expect(await api.getEntitlement()).toMatchObject({ renews: true, expiresAt });
      expect(await choose('monthly')).toMatch(/February 29, 2028.*renews\s+monthly/s);
      expect(await api.getEntitlement()).toMatchObject({ productId: 'monthly', expiresAt });
    });

    it('stops working after 15 minutes', async () => {
      const { api } = await establishedLearner();
      const link = await api.createManageLink();
      server.now += 15 * MINUTE;
      expect((await cancelAt(link)).status).toBe(410);
      expect(await api.getEntitlement()).toMatchObject({ renews: true });
    });

    it('says when there is nothing to cancel', async () => {
      const { api } = await signIn(server);
      const page = await cancelAt(await api.createManageLink());
      expect(await page.text()).toContain('No active subscription');
    });
  });
});
