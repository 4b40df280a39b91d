import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { DeckFile } from '@/domain/content/decks';

import { deckVersions } from '../database/schema';
import { aDeck, EDITOR_TOKEN } from './support/fixtures';
import { call } from './support/requests';
import { signIn } from './support/signInFlow';
import { DATABASES } from './support/storage';
import { useServer } from './support/testServer';

describe.each(DATABASES)('publishing on %s', (kind) => {
  const server = useServer(kind);
  const publish = (decks: unknown[], allowRemovals = false) =>
    call(server, 'POST /editor/decks', { token: EDITOR_TOKEN, body: { decks, allowRemovals } });
  const published = async (): Promise<DeckFile[]> =>
    (await call(server, 'GET /editor/decks', { token: EDITOR_TOKEN })).body.decks;
  const one = aDeck('one', ['a', 'b'], 2);
  const two = aDeck('two', ['c']);

  beforeEach(async () => {
    await server.db.delete(deckVersions);
    await publish([one, two]);
  });

  it('takes the identical deck again, in any key order, as a no-op', async () => {
    const { status, body } = await publish([Object.fromEntries(Object.entries(one).reverse())]);
    expect(status).toBe(200);
    expect(body.decks).toMatchObject([{ id: 'one', version: 2, itemCount: 2 }, { id: 'two' }]);
    expect(await published()).toEqual([one, two]);
  });

  it.each<[string, DeckFile[]]>([
    ['already published with other content', [aDeck('one', ['a', 'b'], 2, 'other')]],
    ['older than the published version 2', [aDeck('one', ['a', 'b'], 1)]],
    ['Item c is in two decks', [aDeck('one', ['a', 'b', 'c'], 3)]],
    ['Item a is in one twice', [aDeck('one', ['a', 'b', 'a'], 3)]],
    ['would remove b', [aDeck('one', ['a'], 3)]],
    ['one was sent twice', [one, one]],
    ['cannot change level or kind', [{ ...one, version: 3, level: 'N1' }]],
  ])('publishes nothing, and says "%s"', async (cause, decks) => {
    const { status, body } = await publish([aDeck('sound', ['z']), ...decks]);
    expect([status, body.message]).toEqual([409, expect.stringContaining(cause)]);
    expect(await published()).toEqual([one, two]);
  });

  it('removes items when that is allowed', async () => {
    await publish([aDeck('one', ['a'], 3)], true);
    expect(await published()).toEqual([aDeck('one', ['a'], 3), two]);
  });

  it('does not count a move between decks as a removal', async () => {
    const moved = [aDeck('one', ['a'], 3), aDeck('two', ['c', 'b'], 2)];
    await publish(moved);
    expect(await published()).toEqual(moved);
  });

  it('lets one of two editors have a version', async () => {
    const replies = await Promise.all(
      ['x', 'y'].map((text) => publish([aDeck('two', ['c'], 2, text)])),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('names the place of a fault in a file', async () => {
    const { status, body } = await publish([aDeck('three', ['d'], 1, '')]);
    expect([status, body.message]).toEqual([
      400,
      expect.stringContaining('decks/0/items/0/romaji'),
    ]);
  });

  it("keeps the editor's token and a learner's apart", async () => {
    const { token } = await signIn(server);
    expect((await call(server, 'GET /editor/decks', { token })).status).toBe(401);
    expect((await call(server, 'GET /decks', { token: EDITOR_TOKEN })).status).toBe(401);
  });

  it.each([
    ['br, gzip', 'br'],
    ['gzip', 'gzip'],
    ['identity', null],
  ])('serves a deck of over a megabyte to a client that accepts %s', async (accepted, encoding) => {
    const ids = Array.from({ length: 2500 }, (_, index) => `large-${index}`);
    const large = aDeck('large', ids, 1, 'a'.repeat(400));
    await publish([large]);
    const { token, api } = await signIn(server);
    await api.recordPurchase('monthly');

    const headers = { 'accept-encoding': accepted };
    const reply = await call(server, 'GET /decks/large/file?version=1', { token, headers });
    expect(reply.headers.get('content-encoding')).toBe(encoding);
    expect(JSON.stringify(reply.body)).toBe(JSON.stringify(large));
  });

  it('takes up shipped decks at start, and never replaces what was published', async () => {
    await publish([aDeck('clash', ['e'])]);
    const folder = path.join(server.storage.dataDir, 'decks');
    const [newer, fresh] = [aDeck('two', ['d'], 2), aDeck('unseen', ['f'])];
    await mkdir(folder);
    await writeFile(path.join(folder, 'torn.json'), '{"format":');
    for (const deck of [aDeck('one', ['a'], 1), aDeck('clash', ['e'], 1, 'other'), newer, fresh]) {
      await writeFile(path.join(folder, `${deck.id}.json`), JSON.stringify(deck));
    }

    await server.start();
    expect(await published()).toEqual([aDeck('clash', ['e']), one, newer, fresh]);
    expect(server.log).toContain('torn.json');
    expect(server.log).toContain('clash version 1 is already published');
  });

  it.each([1, 2])(
    "names the editor's deck that keeps out all shipped ones, at version %i, and the way out",
    async (version) => {
      const decksDir = path.join(server.storage.dataDir, `moved-${version}`);
      await mkdir(decksDir);
      for (const deck of [aDeck('one', ['a'], version), aDeck('two', ['c', 'b'], 2)]) {
        await writeFile(path.join(decksDir, `${deck.id}.json`), JSON.stringify(deck));
      }

      server.log = '';
      await server.start({ decksDir });
      expect(await published()).toEqual([one, two]);
      expect(server.log).toMatch(
        /Item b is in two decks: one and two.*your published one version 2.*decks:publish/,
      );
    },
  );
});
