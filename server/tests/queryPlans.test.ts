import { sql } from 'drizzle-orm';

import { MAX_BATCH } from '@/domain/sync/api';

import { readAccount } from '../account/accountTransaction';
import { historyPage } from '../sync/pages';
import { cardsOfItems, logsOfItems, logsWithIds } from '../sync/readRecords';
import { manyLogs, START } from './support/fixtures';
import { signIn } from './support/signInFlow';
import { DATABASES } from './support/storage';
import { useServer } from './support/testServer';

describe.each(DATABASES)('an account that is newer than the statistics of %s', (kind) => {
  const server = useServer(kind);
  let userId, lastLog, cursor;

  async function learnerWith(batches) {
    const { api, user } = await signIn(server);
    await api.recordPurchase('monthly');
    for (let batch = 0; batch < batches; batch++) {
      const logs = manyLogs(MAX_BATCH, (index) => ({
        itemId: `word-${batch % 4}-${index}`,
        reviewedAt: START - batches + batch,
      }));
      await api.uploadReviews(logs);
      lastLog = logs.at(-1);
    }
    return { api, user };
  }

  beforeAll(async () => {
    await learnerWith(20);
    await server.db.execute(sql`analyze`);
    const { api, user } = await learnerWith(8);
    userId = user.id;
    ({ cursor } = await api.getHistory(null));
    await api.uploadReviews(manyLogs(1, () => ({ itemId: 'latest', reviewedAt: START })));
  }, 60_000);

  async function rowsReadSoFar(tx) {
    const [{ rows }] = await tx
      .select({ rows: sql`sum(seq_tup_read + idx_tup_fetch)`.mapWith(Number) })
      .from(sql`pg_stat_xact_user_tables`);
    return rows;
  }

  it.each([
    ['a log', ({ tx }) => logsWithIds(tx, userId, [lastLog.id]), 1],
    ["an item's logs", ({ tx }) => logsOfItems(tx, userId, [lastLog.itemId]), 2],
    ['a card', ({ tx }) => cardsOfItems(tx, userId, [lastLog.itemId]), 1],
    ['its newest logs', async (account) => (await historyPage(account, cursor)).logs, 1],
  ])('finds %s without reading through its history', (_, find, count) =>
    readAccount(server.db, userId, async (account) => {
      // As for a connection's first few calls.
      await account.tx.execute(sql`set local plan_cache_mode = force_custom_plan`);
      const before = await rowsReadSoFar(account.tx);
      expect(await find(account)).toHaveLength(count);
      expect((await rowsReadSoFar(account.tx)) - before).toBeLessThan(10);
    }),
  );
});
