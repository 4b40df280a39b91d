// Backs up and restores as docs/deployment.md says: by a copy of the folder, or with pg_dump.
import { execFile, spawnSync } from 'node:child_process';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { DAY } from '@/domain/time';
import { createHttpBackend } from '@/infrastructure/http/httpBackend';
import { Phone } from '@/tests/support/phoneUnderTest';
import { TestClock } from '@/tests/support/testClock';
import { wordDeck } from '@/tests/support/testDecks';
import { testPlatform } from '@/tests/support/testPlatform';

import { EDITOR_TOKEN, START } from './support/fixtures';
import { allCards, allLogs, call } from './support/requests';
import { signIn } from './support/signInFlow';
import { createStorage, DATABASES, type Storage } from './support/storage';
import { TestServer } from './support/testServer';

const run = promisify(execFile);
const hasPgDump = !spawnSync('pg_dump', ['--version']).error;

describe.each(hasPgDump ? DATABASES : (['PGlite'] as const))('a backup of %s', (kind) => {
  const server = new TestServer();
  const clock = new TestClock(START);
  let original: Storage;
  let restored: Storage;
  let port = 0;
  let phone: Phone;

  async function startOn(storage: Storage): Promise<void> {
    server.storage = storage;
    await server.start({ port, now: clock.now });
    port = Number(new URL(server.url).port);
  }

  async function backUpInto({ dataDir, databaseUrl }: Storage): Promise<void> {
    if (databaseUrl) {
      const dump = path.join(dataDir, 'jlpt.dump');
      await run('pg_dump', ['--format=custom', `--file=${dump}`, original.databaseUrl!]);
      await run('pg_restore', [
        '--no-owner',
        '--single-transaction',
        `--dbname=${databaseUrl}`,
        dump,
      ]);
    } else {
      await server.stop();
      await cp(original.dataDir, dataDir, { recursive: true });
      await startOn(original);
    }
  }

  beforeAll(async () => {
    [original, restored] = [await createStorage(kind), await createStorage(kind)];
    await startOn(original);
    const body = { decks: [wordDeck('N5', 30)] };
    await call(server, 'POST /editor/decks', { token: EDITOR_TOKEN, body });
    const { api, ...session } = await signIn(server);
    await api.recordPurchase('monthly');

    const platform = { ...testPlatform({ clock }), backend: createHttpBackend(server.url) };
    await platform.vault.write(session);
    phone = new Phone(platform, clock);
    await phone.session.resume();
    await phone.sync();
    const { transfers } = phone.account.downloads;
    while (!phone.data.shelf[0].installed) await new Promise(transfers.subscribe);
  });
  afterAll(async () => {
    await phone.session.suspend();
    await server.stop();
    await Promise.all([original.remove(), restored.remove()]);
  });

  it('gets back from a device all that is newer than it', async () => {
    const { api, bookmarks, settings, sync } = phone.account;
    await phone.study(5);
    await phone.sync();
    await backUpInto(restored);

    clock.advance(DAY);
    await phone.study(10);
    await bookmarks.set('n5-word-3', true);
    await settings.change(() => ({ romajiDefault: true }));
    await phone.sync();
    const [logs, cards] = [await allLogs(api), await allCards(api)];
    expect(logs).toHaveLength(15);

    await startOn(restored);
    expect(await allLogs(api)).toHaveLength(5);
    await phone.sync();
    const changes = await api.getChanges(null);
    expect(sync.status.getState()).toMatchObject({ failed: [], refused: [] });
    expect(new Set(await allLogs(api))).toEqual(new Set(logs));
    expect(new Set(changes.cards)).toEqual(new Set(cards));
    expect(new Set(phone.cards.values())).toEqual(new Set(cards));
    expect(changes.bookmarks).toMatchObject([{ itemId: 'n5-word-3', deleted: false }]);
    expect(changes.settings.romajiDefault).toBe(true);
    const [deck] = await api.listDecks();
    expect(JSON.parse(await api.getDeckFile(deck, () => {}))).toEqual(wordDeck('N5', 30));
  });
});
