import { once } from 'node:events';
import { createServer } from 'node:http';

import { createProxyServer } from 'http-proxy-3';

import { Failure } from '../lib/run.mjs';
import { SERVER_PATHS } from '../lib/serverPaths.mjs';

/** Replaces the worker that `npm start` left at this address, which would serve its build for ever. */
const RETIRING_WORKER = `
skipWaiting();
onactivate = (event) => event.waitUntil((async () => {
  const kept = await caches.keys();
  await Promise.all([registration.unregister(), ...kept.map((name) => caches.delete(name))]);
  if (kept.length) for (const tab of await clients.matchAll()) tab.navigate(tab.url);
})());`;

/** Stands in front of both, so that an API restart leaves fast refresh connected. Returns its address. */
export async function openGateway({ api, metro }) {
  const host = process.env.HOST || '127.0.0.1';
  const port = Number(process.env.PORT || 4280);
  // A tab that closes resets its socket, which is no fault.
  const proxy = createProxyServer().on('error', () => undefined);
  const server = createServer();
  await once(server.listen(port, host), 'listening').catch(({ message }) => {
    throw new Failure(`Cannot listen on port ${port}: ${message}. Check HOST and PORT.`);
  });
  const url = new URL(process.env.PUBLIC_URL || `http://127.0.0.1:${server.address().port}`);

  server.on('request', (request, response) => {
    if (request.url === '/sw.js') {
      return response.writeHead(200, { 'content-type': 'text/javascript' }).end(RETIRING_WORKER);
    }
    const isForApi = SERVER_PATHS.test(request.url);
    // Sign-in returns to one address only.
    if (!isForApi && request.headers.host !== url.host) {
      return response.writeHead(307, { location: url.origin + request.url }).end();
    }
    proxy.web(request, response, { target: isForApi ? api : metro }, () => {
      if (response.headersSent) response.destroy();
      else response.writeHead(503, { refresh: 1 }).end('Starting.');
    });
  });
  server.on('upgrade', (request, socket, head) =>
    proxy.ws(request, socket, head, { target: metro }, () => socket.destroy()),
  );
  return url.origin;
}
