import { setTimeout as sleep } from 'node:timers/promises';

import { eq, sql } from 'drizzle-orm';

import { MAX_BOOKMARKS, MAX_LOGS_PER_ACCOUNT, REFUSALS } from '@/domain/sync/limits';

import { writeAccount } from '../account/accountTransaction';
import { REQUESTS_AT_ONCE } from '../config/limits';
import { pastMarks, users } from '../database/schema';
import { MARKS_KEPT } from '../sync/marks';
import { storeRecords } from '../sync/storeRecords';
import { aBookmark, aLog, itemIds, manyLogs, START } from './support/fixtures';
import { allLogs, call } from './support/requests';
import { signIn } from './support/signInFlow';
import { ANY_DATABASE, hasPostgres } from './support/storage';
import { useServer } from './support/testServer';

describe('one account', () => {
  const server = useServer(ANY_DATABASE, { databasePoolSize: 3 });

  it('takes logs up to its cap, and after that only those that it holds', async () => {
    const { api, user } = await signIn(server);
    await server.db
      .update(users)
      .set({ logCount: MAX_LOGS_PER_ACCOUNT - 2 })
      .where(eq(users.id, user.id));
    const logs = manyLogs(3, () => ({}));
    const refused = [{ index: 2, reason: REFUSALS.accountFull }];
    expect(await api.uploadReviews(logs)).toMatchObject({ logs: [{}, {}], refused });
    expect(await api.uploadReviews(logs)).toMatchObject({ logs: [{}, {}], refused });
  });

  it('takes bookmarks up to its cap, and after that only changes to them', async () => {
    const { api, user } = await signIn(server);
    const bookmarks = itemIds(MAX_BOOKMARKS - 1).map((itemId) => aBookmark({ itemId }));
    await writeAccount(server.db, user.id, START, (account) =>
      storeRecords(account, { bookmarks }),
    );
    await server.allowItems(['one-more']);

    const removal = aBookmark({ itemId: 'item-0', deleted: true, updatedAt: START + 1 });
    expect(
      await api.putBookmarks([aBookmark(), aBookmark({ itemId: 'one-more' }), removal]),
    ).toMatchObject({
      bookmarks: [removal, aBookmark()],
      refused: [{ index: 1, reason: REFUSALS.bookmarksFull }],
    });
  });

  it('keeps its marks in a ring', async () => {
    const { api, user } = await signIn(server);
    const { mark: first } = await api.getChanges(null);
    await api.uploadReviews([aLog()]);
    const last = `${MARKS_KEPT - 1}.last`;
    await server.db.update(users).set({ mark: last }).where(eq(users.id, user.id));
    for (const log of manyLogs(2, () => ({}))) await api.uploadReviews([log], last);

    await expect(api.getChanges(null, first)).rejects.toMatchObject({ failure: 'restored' });
    expect(await server.db.$count(pastMarks, eq(pastMarks.userId, user.id))).toBe(2);
  });

  (hasPostgres ? it : it.skip)('leaves the pool to others while its writers wait', async () => {
    const [{ token, user, api }, other] = [await signIn(server), await signIn(server)];
    const send = () => call(server, 'POST /reviews', { token, body: { logs: [aLog()] } });
    const { replies } = await server.db.transaction(async (tx) => {
      await tx.execute(sql`select from ${users} where id = ${user.id} for no key update`);
      const replies = Array.from({ length: REQUESTS_AT_ONCE + 1 }, send);
      expect(await Promise.race(replies)).toMatchObject({ status: 429 });
      expect((await other.api.uploadReviews([aLog()])).logs).toHaveLength(1);
      return { replies };
    });
    await Promise.all(replies);
    expect(await allLogs(api)).toHaveLength(REQUESTS_AT_ONCE);
  });

  it('gets back the places of requests that were refused or broken off', async () => {
    const { token, api } = await signIn(server);
    for (let tries = 0; tries <= REQUESTS_AT_ONCE; tries++) {
      expect((await call(server, 'POST /reviews', { token, body: '{' })).status).toBe(400);
      const leaving = new AbortController();
      const headers = { authorization: `Bearer ${token}` };
      const left = fetch(`${server.url}/api/sync`, { headers, signal: leaving.signal });
      await Promise.all([
        left.catch(() => undefined),
        sleep(tries % 4).then(() => leaving.abort()),
      ]);
    }
    expect((await api.uploadReviews([aLog()])).logs).toHaveLength(1);
  });
});
