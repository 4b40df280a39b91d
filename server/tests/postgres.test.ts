import { sql } from 'drizzle-orm';
import type { Pool } from 'pg';

import { hasPostgres } from './support/storage';
import { useServer } from './support/testServer';

(hasPostgres ? describe : describe.skip)('the pool of connections', () => {
  const server = useServer('PostgreSQL', { databasePoolSize: 1 });

  it('replaces one that is lost just as a transaction begins', async () => {
    const selectOne = () => server.db.transaction((tx) => tx.execute(sql`select 1`));
    // Once this has had the only connection, the tuner's first look for a job is over.
    await selectOne();
    const pool = (server.db as unknown as { $client: Pool }).$client;
    pool.once('acquire', (client) => void client.end());

    await expect(selectOne()).rejects.toThrow('begin');
    await expect(selectOne()).resolves.toMatchObject({ rowCount: 1 });
  });
});
