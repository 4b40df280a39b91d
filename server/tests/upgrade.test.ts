import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { eq, sql } from 'drizzle-orm';

import { bookmarkedIds } from '@/domain/account/bookmarks';
import { DEFAULT_SETTINGS } from '@/domain/account/settings';
import { replay } from '@/domain/scheduling';
import { createHttpBackend } from '@/infrastructure/http/httpBackend';
import { createApp } from '@/shell/createApp';
import device101 from '@/tests/releases/1.0.1/device.json';
import tables101 from '@/tests/releases/1.0.1/server.json';
import device110 from '@/tests/releases/1.1.0/device.json';
import tables110 from '@/tests/releases/1.1.0/server.json';
import { MemoryStore } from '@/tests/support/memoryStore';
import { TestClock } from '@/tests/support/testClock';
import { testPlatform } from '@/tests/support/testPlatform';

import { resolveConfig } from '../config/config';
import { openDatabase } from '../database/connection';
import { users } from '../database/schema';
import { aLog } from './support/fixtures';
import { allLogs, call } from './support/requests';
import { SignInFlow } from './support/signInFlow';
import { createStorage, type DatabaseKind, DATABASES, type Storage } from './support/storage';
import { TestServer } from './support/testServer';

const MIGRATIONS = 'server/database/migrations';
const FROZEN_AT = Date.UTC(2027, 2, 2, 14);

const RELEASE_101 = {
  migrations: 2,
  tables: tables101,
  device: device101,
  unsent: { taken: 1, refused: [{ count: 1 }] },
};
const RELEASE_110 = {
  migrations: 7,
  tables: tables110,
  device: device110,
  unsent: { taken: 2, refused: [] },
};
type Release = typeof RELEASE_101 | typeof RELEASE_110;

/** The release's migrations, and then its rows. */
async function storeAsReleased(
  { dataDir, databaseUrl }: Storage,
  { migrations, tables }: Release,
): Promise<void> {
  await cp(MIGRATIONS, path.join(dataDir, MIGRATIONS), { recursive: true });
  const journalFile = path.join(dataDir, MIGRATIONS, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalFile, 'utf8'));
  await writeFile(
    journalFile,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrations) }),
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

function useUpgradedServer(kind: DatabaseKind, release: Release): TestServer {
  const server = new TestServer();
  beforeAll(async () => {
    server.now = FROZEN_AT;
    server.storage = await createStorage(kind);
    await storeAsReleased(server.storage, release);
    // An upgrade may queue a new fit, which would replace the stored weights.
    await server.start({ fitWorkerFile: 'none' });
  });
  afterAll(async () => {
    await server.stop();
    await server.storage.remove();
  });
  return server;
}

function itOpensWhole(server: TestServer, { tables, device, unsent }: Release): void {
  const { token, user } = JSON.parse(device.session);
  const connect = () => createHttpBackend(server.url);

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
    expect([logs, cards, days, bookmarks].map(({ length }) => length)).toEqual(
      [tables.review_logs, tables.card_states, tables.study_days, tables.bookmarks].map(
        ({ length }) => length,
      ),
    );
    expect((await api.getChanges(String(tables.users[0].revision))).cards).toEqual([]);
    expect(await api.getEntitlement()).toMatchObject({ active: true, productId: 'yearly' });
    const [deck] = await api.listDecks();
    expect(JSON.parse(await api.getDeckFile(deck, () => {})).items).toHaveLength(
      tables.deck_versions[1].item_count,
    );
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
    expect(sync.status.getState()).toMatchObject({ failed: [], refused: unsent.refused });
    expect(await allLogs(api)).toHaveLength(tables.review_logs.length + unsent.taken);
    expect(new Set(learner.data.cards.values())).toEqual(new Set(cards));
    expect(settings).toMatchObject({
      dailyNewLimit: tables.users[0].settings.dailyNewLimit,
      romajiDefault: true,
    });
    expect(learner.data.profile).toMatchObject({ settings, hasHistory: true, email: user.email });
    expect(bookmarkedIds(learner.data.bookmarks)).toEqual(['n5-word-3', 'n5-word-1']);
  });

  it('counts the items of its earlier deck versions as published', async () => {
    const log = aLog({ itemId: 'n5-word-7' });
    expect((await connect().as(token).uploadReviews([log])).logs).toEqual([log]);
  });
}

describe.each(DATABASES)('what release 1.0.1 stored in %s', (kind) => {
  itOpensWhole(useUpgradedServer(kind, RELEASE_101), RELEASE_101);
});

describe.each(DATABASES)('what release 1.1.0 stored in %s', (kind) => {
  const server = useUpgradedServer(kind, RELEASE_110);
  const { token } = JSON.parse(device110.session);
  const [account] = tables110.users;

  it("keeps its marks, its checked answers and each setting's time", async () => {
    for (const { mark } of [account, ...tables110.past_marks]) {
      const { status, body } = await call(server, `GET /sync?mark=${mark}`, { token });
      expect([status, body.settingsChangedAt]).toEqual([200, account.settings_changed_at]);
      expect(body.cards.map(({ checked }) => checked)).toEqual([true, undefined]);
    }
  });

  it('still proves a deletion, and takes a long code that was mailed', async () => {
    // The tables hold only the hashes of these.
    const body = { userId: 'b6c41cda-096c-4202-807e-758db023e07d' };
    const longCode = '1148 9684 2774 1932';
    const flow = new SignInFlow(server);
    await flow.sendCode(tables110.long_codes[0].email);
    expect((await flow.typeCode(longCode)).status).toBe(303);
    expect((await call(server, 'POST /auth/deletion-check', { body })).body.deleted).toBe(true);
  });

  itOpensWhole(server, RELEASE_110);
});
