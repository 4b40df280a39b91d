import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';

import { aLog } from './support/fixtures';
import { call } from './support/requests';
import { ServerProcess } from './support/serverProcess';
import { signIn } from './support/signInFlow';
import { createStorage, hasPostgres } from './support/storage';

/** Stands before the database. Frozen, it keeps its connections open and passes nothing on. */
async function freezableLink(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: net.Socket[] = [];
  let isFrozen = false;
  const relay = net.createServer({ allowHalfOpen: true }, (near) => {
    const far = net.connect(target);
    near.pipe(far).pipe(near);
    for (const socket of [near, far]) {
      sockets.push(socket.on('error', () => {}));
      if (isFrozen) socket.cork();
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return {
    databaseUrl: url.href,
    setFrozen(frozen: boolean) {
      isFrozen = frozen;
      for (const socket of sockets) socket[frozen ? 'cork' : 'uncork']();
    },
    close() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

(hasPostgres ? it : it.skip)(
  'reports a frozen database, recovers, and stops in spite of one',
  async () => {
    const storage = await createStorage('PostgreSQL');
    const link = await freezableLink(storage.databaseUrl!);
    const server = new ServerProcess({ ...storage, databaseUrl: link.databaseUrl });
    const health = async () => (await call(server, 'GET /health')).status;
    try {
      const { api } = await signIn(await server.ready());
      link.setFrozen(true);
      expect(await health()).toBe(503);
      link.setFrozen(false);
      expect(await health()).toBe(200);

      link.setFrozen(true);
      const stuck = api.uploadReviews([aLog()]).catch((error) => error);
      await health();
      expect(await server.stop('SIGTERM')).toBe(1);
      expect(server.output).toContain('Stopped without waiting');
      expect(await stuck).toMatchObject({ failure: 'unreachable' });
    } finally {
      await server.stop('SIGKILL');
      link.close();
      await storage.remove();
    }
  },
);
