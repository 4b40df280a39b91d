import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { eq, sql } from 'drizzle-orm';

import { bookmarkedIds } from '@/domain/account/bookmarks';
import { DEFAULT_SETTINGS } from '@/domain/account/settings';
import { replay } from '@/domain/scheduling';
import { createHttpBackend } from '@/infrastructure/http/httpBackend';
import { createApp } from '@/shell/createApp';
import device from '@/tests/releases/1.0.1/device.json';
import tables from '@/tests/releases/1.0.1/server.json';
import { MemoryStore } from '@/tests/support/memoryStore';
import { TestClock } from '@/tests/support/testClock';
import { testPlatform } from '@/tests/support/testPlatform';

import { resolveConfig } from '../config/config';
import { openDatabase } from '../database/connection';
import { users } from '../database/schema';
import { aLog } from './support/fixtures';
import { allLogs } from './support/requests';
import { createStorage, DATABASES, type Storage } from './support/storage';
import { TestServer } from './support/testServer';

const MIGRATIONS = 'server/database/migrations';
const FROZEN_AT = Date.UTC(2027, 2, 2, 14);
const { token, user } = JSON.parse(device.session);

/** The release's two migrations, and then its rows. */
async function storeAsReleased({ dataDir, databaseUrl }: Storage): Promise<void> {
  await cp(MIGRATIONS, path.join(dataDir, MIGRATIONS), { recursive: true });
  const journalFile = path.join(dataDir, MIGRATIONS, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalFile, 'utf8'));
  await writeFile(
    journalFile,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, 2) }),
  );

  const config = resolveConfig({
    dataDir,
    databaseUrl,
    migrationsDir: path.join(dataDir, MIGRATIONS),
  });
  const { db, close } = await openDatabase(config, console as never);
  for (const [name, rows] of Object.entries(tables)) {
    const table = sql.identifier(name);
    await db.execute(
      sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)}::text::json)`,
    );
  }
  await close();
}

describe.each(DATABASES)('what release 1.0.1 stored in %s', (kind) => {
  const server = new TestServer();
  const connect = () => createHttpBackend(server.url);
  beforeAll(async () => {
    server.now = FROZEN_AT;
    server.storage = await createStorage(kind);
    await storeAsReleased(server.storage);
    // The upgrade queues a new fit, which would replace the stored weights.
    await server.start({ fitWorkerFile: 'none' });
  });
  afterAll(async () => {
    await server.stop();
    await server.storage.remove();
  });

  it('is served whole, to its session and from its cursors', async () => {
    const api = connect().as(token);
    const { settings, tuning, cards, days, bookmarks } = await api.getChanges(null);
    const logs = await allLogs(api);
    expect(settings).toEqual({ ...DEFAULT_SETTINGS, ...tables.users[0].settings });
    expect(tuning).toEqual(tables.users[0].tuning);
    expect(cards).toEqual(
      tables.card_states.map(({ item_id }) =>
        replay(
          logs.filter(({ itemId }) => itemId === item_id),
          tuning.weights,
        ),
      ),
    );
    expect([logs, cards, days, bookmarks].map(({ length }) => length)).toEqual([5, 3, 2, 2]);
    expect((await api.getChanges(String(tables.users[0].revision))).cards).toEqual([]);
    expect(await api.getEntitlement()).toMatchObject({ active: true, productId: 'yearly' });
    const [deck] = await api.listDecks();
    expect(JSON.parse(await api.getDeckFile(deck, () => {})).items).toHaveLength(6);
    expect(await server.db.$count(users, eq(users.logCount, logs.length))).toBe(1);
  });

  it('takes what its device had yet to send, and both then agree', async () => {
    const clock = new TestClock(FROZEN_AT);
    const store = new MemoryStore(new Map(Object.entries(device)));
    const { session } = createApp({ ...testPlatform({ clock, store }), backend: connect() });
    await session.resume();
    await session.wake();
    const { learner, api, sync } = session.store.getState().account;
    await session.suspend();

    const { settings, cards } = await api.getChanges(null);
    expect(sync.status.getState()).toMatchObject({ failed: [], refused: [{ count: 1 }] });
    expect(await allLogs(api)).toHaveLength(6);
    expect(new Set(learner.data.cards.values())).toEqual(new Set(cards));
    expect(settings).toMatchObject({ dailyNewLimit: 2, romajiDefault: true });
    expect(learner.data.profile).toMatchObject({ settings, hasHistory: true, email: user.email });
    expect(bookmarkedIds(learner.data.bookmarks)).toEqual(['n5-word-3', 'n5-word-1']);
  });

  it('counts the items of its earlier deck versions as published', async () => {
    const log = aLog({ itemId: 'n5-word-7' });
    expect((await connect().as(token).uploadReviews([log])).logs).toEqual([log]);
  });
});
