import { execFile } from 'node:child_process';
import { join } from 'node:path';

import { EDITOR_TOKEN as TOKEN } from '../../server/tests/support/fixtures';
import { ServerProcess } from '../../server/tests/support/serverProcess';
import { connectEditorApi } from '../tool/editorApi';
import { COFFEE, EAT, HEADER, OPEN, tsv, withoutRow, wordFolder, WORDS } from './contentFolder';

const TOOL = ['--import', 'tsx', 'content/tool/main.ts'];
const ROOT = join(__dirname, '../..');

const folder = wordFolder(EAT, COFFEE);
const servers: ServerProcess[] = [];
let url: string;

async function startServer(name: string, EDITOR_TOKEN: string): Promise<string> {
  const server = new ServerProcess({ dataDir: join(folder.dir, '..', name) }, { EDITOR_TOKEN });
  servers.push(server);
  return (await server.ready()).url;
}

const stopServers = () => Promise.all(servers.splice(0).map((server) => server.stop()));

/** Runs the command as an editor does. */
function publish(options: string[] = ['--server', url], EDITOR_TOKEN = TOKEN) {
  const command = [...TOOL, 'publish', '--content', folder.dir, ...options];
  const env = { NODE_ENV: 'test', EDITOR_TOKEN } as const;
  return new Promise<{ ok: boolean; output: string }>((resolve) =>
    execFile(process.execPath, command, { cwd: ROOT, env }, (error, stdout, stderr) =>
      resolve({ ok: !error, output: stdout + stderr }),
    ),
  );
}

const saying = (ok: boolean, text: string) => ({ ok, output: expect.stringContaining(text) });
const published = () => connectEditorApi(url, TOKEN).publishedDecks();

// Each test carries on from the one before, as an editor's work does.
describe('publishing to the real server', () => {
  beforeAll(async () => {
    url = await startServer('server', TOKEN);
  });
  afterAll(stopServers);

  it('refuses sources that were not built', async () => {
    expect(await publish()).toEqual(saying(false, 'run "npm run decks:build"'));
  });

  it('needs an address and the right token', async () => {
    folder.build();
    expect(await publish([])).toEqual(saying(false, '--server'));
    expect(await publish(undefined, '')).toEqual(saying(false, 'Set EDITOR_TOKEN'));
    expect(await publish(undefined, 'wrong')).toEqual(saying(false, 'does not accept'));
  });

  it('only shows the changes in a dry run', async () => {
    expect(await publish(['--server', url, '--dry-run'])).toEqual(saying(true, '2 added'));
    expect(await published()).toEqual([]);
  });

  it('publishes a new deck, once', async () => {
    expect(await publish()).toEqual(saying(true, 'n5-vocab new → v1: 2 added'));
    expect(await published()).toEqual(folder.build());
    expect(await publish()).toEqual(saying(true, 'already has these decks'));
  });

  it('publishes no deck at all until removals are allowed', async () => {
    const before = await published();
    folder.edit(WORDS, (text) => withoutRow('コーヒー')(text).replace('to eat', 'to dine'));
    folder.write('sources/n4-vocab/01.tsv', tsv(HEADER, OPEN));
    const decks = folder.build();

    const { ok, output } = await publish();
    expect(ok).toBe(false);
    expect(output).toMatch(/~ \w+ 食べる[^]*- \w+ コーヒー[^]*\+ \w+ 開く[^]*--allow-removals/);
    expect(await published()).toEqual(before);

    expect(await publish(['--server', url, '--allow-removals'])).toEqual(saying(true, 'Published'));
    expect(await published()).toEqual(decks);
  });

  it('does not count a move to another level as a removal', async () => {
    folder.write('sources/n5-vocab/02.tsv', folder.read('sources/n4-vocab/01.tsv'));
    folder.write('sources/n4-vocab/01.tsv', tsv(HEADER));
    const decks = folder.build();
    expect(await publish()).toEqual(
      saying(true, 'n5-vocab v2 → v3: 0 added, 1 changed, 0 removed'),
    );
    expect(await published()).toEqual(decks);
  });

  it('refuses a version that another editor has published with other content', async () => {
    const manifest = folder.read('manifest.json');
    folder.edit(WORDS, (text) => text.replace('to dine', 'to feed'));
    folder.build();
    await publish();
    folder.write('manifest.json', manifest);
    folder.edit(WORDS, (text) => text.replace('to feed', 'to munch'));
    const decks = folder.build();

    expect(await publish()).toEqual(saying(false, 'a published version never changes'));
    // The server is the judge when two editors publish at the same moment.
    await expect(connectEditorApi(url, TOKEN).publish(decks, false)).rejects.toThrow(
      /\(409\): n5-vocab version 4/,
    );
  });

  it('does not blame the token for a wrong address', async () => {
    expect(await publish(['--server', `${url}/api`])).toEqual(saying(false, "is not the app's"));
  });

  it('says when a server has publishing off, or is not running', async () => {
    const options = ['--server', await startServer('without-token', '')];
    expect(await publish(options)).toEqual(saying(false, 'Publishing is off'));
    await stopServers();
    expect(await publish(options)).toEqual(saying(false, 'No answer from'));
  });
});
