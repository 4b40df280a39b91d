import { replay, type ReviewLog } from '@/domain/scheduling';
import { DAY } from '@/domain/time';
import { createHttpBackend } from '@/infrastructure/http/httpBackend';

import { version } from '../../package.json';
import { lockFolder } from '../database/folderLock';
import { aDeck, EDITOR_TOKEN, itemIds, manyLogs, newEmail } from './support/fixtures';
import { allCards, allLogs, call, sortedIds } from './support/requests';
import { ServerProcess } from './support/serverProcess';
import { signIn, SignInFlow } from './support/signInFlow';
import { createStorage, DATABASES, hasPostgres, type Storage } from './support/storage';

const started: ServerProcess[] = [];
const storages: Storage[] = [];

function run(...args: ConstructorParameters<typeof ServerProcess>): ServerProcess {
  started.push(new ServerProcess(...args));
  return started.at(-1)!;
}
async function newStorage(...args: Parameters<typeof createStorage>): Promise<Storage> {
  storages.push(await createStorage(...args));
  return storages.at(-1)!;
}
afterAll(async () => {
  await Promise.all(started.map((server) => server.stop('SIGKILL')));
  await Promise.all(storages.map((storage) => storage.remove()));
});

/** Answers on five items, out of order, so that uploads keep replaying each other's cards. */
const aRound = (): ReviewLog[] =>
  manyLogs(10, (index) => ({
    itemId: `item-${index % 5}`,
    reviewedAt: Date.now() - Math.floor(Math.random() * 30 * DAY),
  }));
const cardsFrom = (logs: ReviewLog[]) =>
  new Set(
    [0, 1, 2, 3, 4].map((item) => replay(logs.filter((log) => log.itemId === `item-${item}`))),
  );

describe('the command', () => {
  it('answers --help and --version, and refuses an unknown flag', async () => {
    const [help, shown, unknown] = ['--help', '--version', '--prot'].map((flag) =>
      run({}, {}, [flag]),
    );
    expect(await Promise.all([help!.exitCode, shown!.exitCode, unknown!.exitCode])).toEqual([
      0, 0, 1,
    ]);
    expect(help!.output).toMatch(/^Usage: jlpt-flashcard.*PORT.*DATABASE_URL/s);
    expect(help!.output).not.toContain('undefined');
    expect(shown!.output).toBe(`${version}\n`);
    expect(unknown!.output).toContain('--help');
  });

  it('names DATABASE_URL, and not the password that breaks it', async () => {
    const server = run({ databaseUrl: 'postgres://jlpt:se/cret@127.0.0.1/jlpt' });
    expect(await server.exitCode).toBe(1);
    expect(server.output).toBe('Cannot connect to the database at DATABASE_URL: Invalid URL\n');
  });
});

describe.each(DATABASES)('a process on %s', (kind) => {
  let storage: Storage;
  let server: ServerProcess;
  beforeAll(async () => {
    storage = await newStorage(kind);
    server = await run(storage).ready();
    await server.allowItems(itemIds(5));
  });

  it(
    kind === 'PGlite' ? 'keeps a second one off its folder' : 'has its port to itself',
    async () => {
      const second = run(storage, kind === 'PGlite' ? {} : { PORT: new URL(server.url).port });
      expect(await second.exitCode).toBe(1);
      expect(second.output).toMatch(
        kind === 'PGlite' ? /already using/ : /Port \d+ is already in use/,
      );
      expect(second.output).not.toContain('    at ');
      expect((await call(server, 'GET /health')).status).toBe(200);
    },
  );

  it.each([
    ['SIGKILL', null],
    ['SIGTERM', 0],
  ] as const)('loses nothing that it acknowledged to a %s', async (signal, exitCode) => {
    const { token, api } = await signIn(server);
    const sent: ReviewLog[][] = [];
    const acknowledged: ReviewLog[] = [];
    async function uploadUntilStopped(): Promise<void> {
      while (sent.length < 500) {
        sent.push(aRound());
        acknowledged.push(...(await api.uploadReviews(sent.at(-1)!)).logs);
        if (acknowledged.length === 150) void server.stop(signal);
      }
    }
    const uploaders = await Promise.allSettled([1, 2, 3, 4].map(uploadUntilStopped));
    expect(uploaders).toMatchObject(Array(4).fill({ reason: { failure: 'unreachable' } }));
    expect(await server.exitCode).toBe(exitCode);

    server = await run(storage).ready();
    const after = createHttpBackend(server.url).as(token);
    const survivors = await allLogs(after);
    expect(sortedIds(survivors)).toEqual(expect.arrayContaining(sortedIds(acknowledged)));
    expect(new Set(await allCards(after))).toEqual(cardsFrom(survivors));

    for (const round of sent) await after.uploadReviews(round);
    expect(sortedIds(await allLogs(after))).toEqual(sortedIds(sent.flat()));
  });
});

describe.each(['linux', 'darwin'] as const)('the folder lock as on %s', (platform) => {
  const canRun =
    platform === process.platform || (platform === 'darwin' && process.platform === 'linux');
  (canRun ? it : it.skip)('has one holder at a time, however the path is spelled', async () => {
    const { dataDir } = await newStorage('PGlite');
    const unlock = await lockFolder(dataDir, platform);
    await expect(lockFolder(`${dataDir}/.`, platform)).rejects.toThrow('already using');
    await unlock();
    await (
      await lockFolder(dataDir, platform)
    )();
  });
});

(hasPostgres ? describe : describe.skip)('two processes on one PostgreSQL', () => {
  let first: ServerProcess;
  let second: ServerProcess;
  beforeAll(async () => {
    // Both meet an empty database, and race to migrate it.
    const storage = await newStorage('PostgreSQL');
    const start = () => run(storage).ready();
    [first, second] = await Promise.all([start(), start()]);
  });

  it('finishes on one a sign-in begun on the other, and revokes on both', async () => {
    const flow = new SignInFlow(first);
    await flow.sendCode(newEmail());
    flow.server = second;
    expect((await flow.typeCode(await first.codeFor(flow.email))).status).toBe(303);

    const { token, api } = await signIn(first);
    expect((await call(second, 'GET /decks', { token })).status).toBe(200);
    await api.signOut();
    expect((await call(second, 'GET /decks', { token })).status).toBe(401);
  });

  it('shares the limit on codes', async () => {
    const email = newEmail();
    const servers = [first, second, first, second, first, second, first, second];
    const pages = await Promise.all(servers.map((each) => new SignInFlow(each).sendCode(email)));
    expect(pages.filter(({ text }) => text.includes('We sent'))).toHaveLength(5);
  });

  it('serves from one a deck published on the other', async () => {
    const body = { decks: [aDeck('kana', ['a'])] };
    await call(first, 'POST /editor/decks', { token: EDITOR_TOKEN, body });
    expect(await (await signIn(second)).api.listDecks()).toMatchObject([{ id: 'kana' }]);
  });

  it('lets no cursor skip a log while both take uploads', async () => {
    await first.allowItems(itemIds(5));
    const { token, api } = await signIn(first);
    const devices = [api, createHttpBackend(second.url).as(token)];
    const rounds = Array.from({ length: 40 }, aRound);
    let uploading = true;
    const uploads = Promise.all(
      rounds.map((round, index) => devices[index % 2]!.uploadReviews(round)),
    ).finally(() => (uploading = false));

    const seen: ReviewLog[] = [];
    let cursor: string | null = null;
    for (let last = false; !last;) {
      last = !uploading;
      const page = await devices[seen.length % 20 ? 0 : 1]!.getHistory(cursor);
      seen.push(...page.logs);
      cursor = page.cursor;
    }
    await uploads;
    expect(sortedIds(seen)).toEqual(sortedIds(rounds.flat()));
    expect(new Set(await allCards(api))).toEqual(cardsFrom(seen));
  });
});
