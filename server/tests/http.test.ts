import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { EDITOR_TOKEN, manyLogs, newEmail } from './support/fixtures';
import { call } from './support/requests';
import { signIn, SignInFlow } from './support/signInFlow';
import { ANY_DATABASE } from './support/storage';
import { useServer } from './support/testServer';

describe('the server', () => {
  const server = useServer(ANY_DATABASE);

  describe('the API', () => {
    it('is healthy, and describes itself from its schemas', async () => {
      expect((await call(server, 'GET /health')).body).toEqual({ status: 'ok' });
      const { paths } = (await call(server, 'GET /openapi.json')).body;
      const settings = paths['/api/settings'].put.requestBody.content['application/json'].schema;
      expect(settings.properties.dailyNewLimit).toMatchObject({ minimum: 0, maximum: 50 });
    });

    it.each([
      ['POST /reviews', '{"logs":', 400, 'not valid JSON'],
      ['POST /reviews', {}, 400, 'body/logs'],
      ['POST /reviews', { logs: Array(501).fill(0) }, 400, '500'],
      ['PUT /settings', { dailyNewLimit: 5 }, 400, 'body/updatedAt'],
      ['POST /reviews', { logs: ['x'.repeat(1024 * 1024)] }, 413, 'limit of 1048576 bytes'],
      ['GET /decks/kana/item-ids?version=99999999999', undefined, 400, 'version'],
      ['GET /decks/%00/item-ids', undefined, 400, 'params/id'],
      ['GET /decks/none/item-ids', undefined, 404, 'no such deck'],
      ['GET /decks/none/file', undefined, 403, 'subscription'],
      ['GET /nothing', undefined, 404, 'no such route'],
      ['POST /nothing', {}, 404, 'no such route'],
    ])('refuses bad input to %s (case %#) with its cause', async (route, body, status, cause) => {
      const reply = await call(server, route, { token: (await signIn(server)).token, body });
      expect([reply.status, reply.body]).toEqual([
        status,
        { message: expect.stringContaining(cause) },
      ]);
    });

    it('compresses a large reply, and lets none be cached', async () => {
      const { token, api } = await signIn(server);
      await api.uploadReviews(manyLogs(200, () => ({})));
      const { headers, body } = await call(server, 'GET /reviews', { token });
      expect(body.logs).toHaveLength(200);
      expect(headers.get('content-encoding')).toBe('gzip');
      expect(headers.get('cache-control')).toBe('no-store');
    });
  });

  describe('the web build', () => {
    const SCRIPT = '/_expo/static/js/entry-0a1b.js';
    const get = (address: string, encoding = 'identity') =>
      fetch(server.url + address, { headers: { 'accept-encoding': encoding } });

    it('says when it has not been built', async () => {
      expect(await (await get('/')).text()).toContain('has not been built');
    });

    describe('once built', () => {
      beforeAll(async () => {
        const web = path.join(server.storage.dataDir, 'web');
        await mkdir(path.dirname(web + SCRIPT), { recursive: true });
        await writeFile(`${web}/index.html`, 'the app');
        await writeFile(web + SCRIPT, 'plain');
        await writeFile(`${web + SCRIPT}.br`, brotliCompressSync('packed'));
        await writeFile(`${web}/../private.txt`, 'private');
      });

      it.each(['/', '/browse', '/item/v1/', '/signed-in?code=a.b'])(
        'opens at %s',
        async (address) => {
          const reply = await get(address, 'br');
          expect([reply.status, await reply.text()]).toEqual([200, 'the app']);
          expect(reply.headers.get('cache-control')).toBe('no-cache');
        },
      );

      it('serves hashed files for good, pre-compressed where that is accepted', async () => {
        const reply = await get(SCRIPT, 'br');
        expect(await reply.text()).toBe('packed');
        expect(reply.headers.get('content-type')).toContain('javascript');
        expect(reply.headers.get('cache-control')).toContain('immutable');
        expect(await (await get(SCRIPT, 'gzip')).text()).toBe('plain');
      });

      it.each(['/_expo/static/js/gone.js', '/assets/gone', '/api/gone', '/..%2fprivate.txt'])(
        'has nothing at %s',
        async (address) => {
          const reply = await get(address);
          expect([403, 404]).toContain(reply.status);
          expect(reply.headers.get('cache-control') ?? '').not.toContain('immutable');
        },
      );
    });
  });

  describe('settings', () => {
    const from = (address: string) => ({ 'x-forwarded-for': address });
    async function codeStatuses(addresses: string[]): Promise<number[]> {
      const statuses = [];
      for (const address of addresses) {
        const flow = Object.assign(new SignInFlow(server), { headers: from(address) });
        statuses.push((await flow.sendCode(newEmail())).status);
      }
      return statuses;
    }

    it('has no publishing routes without an editor token', async () => {
      await server.start({ editorToken: undefined });
      for (const route of ['GET /editor/decks', 'POST /editor/decks']) {
        expect((await call(server, route, { token: EDITOR_TOKEN })).status).toBe(404);
      }
    });

    it('limits each learner apart, and says for how long', async () => {
      await server.start({ rateLimits: { requestsPerUserPerMinute: 2 } });
      const [{ token, api }, other] = [await signIn(server), await signIn(server)];
      await Promise.all([api.listDecks(), api.getEntitlement()]);

      const { status, headers, body } = await call(server, 'GET /decks', { token });
      expect([status, body.message]).toEqual([429, expect.stringContaining('2 requests a minute')]);
      expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
      await expect(other.api.listDecks()).resolves.toEqual([]);
    });

    it('limits an address whatever it claims to be forwarded for', async () => {
      await server.start({ rateLimits: { requestsPerIpPerMinute: 1 } });
      const statusFrom = async (address: string) =>
        (await call(server, 'GET /decks', { headers: from(address) })).status;
      expect([await statusFrom('192.0.2.1'), await statusFrom('192.0.2.2')]).toEqual([401, 429]);
    });

    it('tells apart the clients of a trusted proxy, but not those of one IPv6 network', async () => {
      await server.start({ trustProxy: '127.0.0.1', rateLimits: { codesPerIpPerHour: 1 } });
      expect(await codeStatuses(['192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1'])).toEqual([
        200, 200, 429,
      ]);
      expect(await codeStatuses(['2001:db8::1', '2001:db8::2'])).toEqual([200, 429]);
    });
  });
});
