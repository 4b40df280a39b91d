import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { AccountApi } from '@/domain/ports/backend';
import { createHttpBackend } from '@/infrastructure/http/httpBackend';

let respond: RequestListener;
let api: AccountApi;
const standIn = createServer((request, response) => respond(request, response));

beforeAll(async () => {
  await once(standIn.listen(0, '127.0.0.1'), 'listening');
  api = createHttpBackend(`http://127.0.0.1:${(standIn.address() as AddressInfo).port}/`).as('t');
});
afterAll(() => {
  standIn.close().closeAllConnections();
});

it.each([
  [400, 'refused'],
  [401, 'unauthorized'],
  [403, 'refused'],
  [429, 'unreachable'],
  [500, 'unreachable'],
  [503, 'unreachable'],
])("reads the backend's %i as %s", async (status, failure) => {
  respond = (_request, response) => response.writeHead(status).end('{"message":"The cause"}');
  await expect(api.listDecks()).rejects.toMatchObject({ failure, message: 'The cause' });
});

it.each([200, 401, 404])(
  "reads somebody else's page with status %i as unreachable",
  async (status) => {
    respond = (_request, response) => response.writeHead(status).end('<h1>Hotel Wi-Fi</h1>');
    await expect(api.getEntitlement()).rejects.toMatchObject({ failure: 'unreachable' });
    await expect(api.deleteAccount()).rejects.toMatchObject({ failure: 'unreachable' });
  },
);

it('passes on no reply of the wrong shape', async () => {
  respond = (_request, response) => response.end('{"decks":[{"id":1}]}');
  await expect(api.listDecks()).rejects.toMatchObject({ failure: 'unreachable' });
});

it('reads a download that breaks off as unreachable', async () => {
  respond = (_request, response) => {
    response.writeHead(200, { 'content-length': 100 }).write('{"format"', () => response.destroy());
  };
  const deck = {
    id: 'a',
    level: 'N5',
    kind: 'vocab',
    version: 1,
    itemCount: 1,
    sizeBytes: 100,
  } as const;
  const progress: number[] = [];
  await expect(api.getDeckFile(deck, (share) => progress.push(share))).rejects.toMatchObject({
    failure: 'unreachable',
  });
  expect(progress).not.toContain(1);
});
