import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { FastifyBaseLogger } from 'fastify';
import { Client, Pool } from 'pg';

import { SECOND } from '@/domain/time';

import { StartupError } from '../config/StartupError';
import { MIGRATION_LOCK } from './advisoryLocks';
import type { Connection } from './connection';

const connectionTimeoutMillis = 10 * SECOND;

/** Processes that start together take turns, and all but the first find nothing to do. */
async function migrateAlone(connectionString: string, migrationsFolder: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis });
  await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot connect to the database at DATABASE_URL: ${message || code}`);
  });
  try {
    const db = drizzle(client);
    await db.execute(MIGRATION_LOCK);
    await migrate(db, { migrationsFolder });
  } finally {
    await client.end();
  }
}

export async function openPostgres(
  connectionString: string,
  poolSize: number,
  migrationsFolder: string,
  log: FastifyBaseLogger,
): Promise<Connection> {
  await migrateAlone(connectionString, migrationsFolder);
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis,
    max: poolSize,
    // A process that hangs must not keep an account locked for the others.
    idle_in_transaction_session_timeout: 60 * SECOND,
  });
  // Unheard, a dropped connection would end the process. The pool replaces it.
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'Lost a database connection')),
  );
  pool.on('error', () => {});
  return { db: drizzle(pool, { casing: 'snake_case' }), close: () => pool.end() };
}
