import { sql } from 'drizzle-orm';

import { MAX_BATCH, PAGE_SIZE } from '@/domain/sync/api';

import { readAccount } from '../account/accountTransaction';
import { historyPage } from '../sync/pages';
import { cardsOfItems, logsOfItems, logsWithIds } from '../sync/readRecords';
import { itemIds, manyLogs, START } from './support/fixtures';
import { signIn } from './support/signInFlow';
import { DATABASES } from './support/storage';
import { useServer } from './support/testServer';

const BATCHES = 16;
const ITEM_GROUPS = 4;

describe.each(DATABASES)('a large account that the statistics of %s have not met', (kind) => {
  const server = useServer(kind);
  let userId, lastLog;

  async function addLearner(batches) {
    const { api, user } = await signIn(server);
    await api.recordPurchase('monthly');
    for (let batch = 0; batch < batches; batch++) {
      const logs = manyLogs(MAX_BATCH, (index) => ({
        itemId: `item-${(batch % ITEM_GROUPS) * MAX_BATCH + index}`,
        reviewedAt: START - batches + batch,
      }));
      await api.uploadReviews(logs);
      lastLog = logs.at(-1);
    }
    return user.id;
  }

  beforeAll(async () => {
    await server.allowItems(itemIds(ITEM_GROUPS * MAX_BATCH));
    for (let learner = 0; learner < 20; learner++) await addLearner(1);
    await server.db.execute(sql`analyze`);
    userId = await addLearner(BATCHES);
  }, 60_000);

  async function rowsReadSoFar(tx) {
    const [{ rows }] = await tx
      .select({ rows: sql`sum(seq_tup_read + idx_tup_fetch)`.mapWith(Number) })
      .from(sql`pg_stat_xact_user_tables`);
    return rows;
  }

  it.each([
    ['a log', ({ tx }) => logsWithIds(tx, userId, [lastLog.id]), 1],
    [
      "an item's logs",
      ({ tx }) => logsOfItems(tx, userId, [lastLog.itemId]),
      BATCHES / ITEM_GROUPS,
    ],
    ['a card', ({ tx }) => cardsOfItems(tx, userId, [lastLog.itemId]), 1],
    ['a page of logs', async (account) => (await historyPage(account)).logs, PAGE_SIZE],
  ])('finds %s without reading the rest', (_, find, count) =>
    readAccount(server.db, userId, async (account) => {
      // As for a connection's first few calls.
      await account.tx.execute(sql`set local plan_cache_mode = force_custom_plan`);
      const before = await rowsReadSoFar(account.tx);
      expect(await find(account)).toHaveLength(count);
      expect((await rowsReadSoFar(account.tx)) - before).toBeLessThan(count + 10);
    }),
  );
});
