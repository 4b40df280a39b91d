import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { FastifyBaseLogger } from 'fastify';
import { Client, Pool, type PoolClient } from 'pg';

import { MINUTE, SECOND } from '@/domain/time';

import { StartupError } from '../config/StartupError';
import { MIGRATION_LOCK } from './advisoryLocks';
import type { Connection, Database } from './connection';

const connectionTimeoutMillis = 10 * SECOND;

async function connect(connectionString: string): Promise<Client> {
  try {
    // The constructor throws on an address that it cannot parse.
    const client = new Client({ connectionString, connectionTimeoutMillis });
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot connect to the database at DATABASE_URL: ${message || code}`);
  }
}

/** Processes that start together take turns, and all but the first find nothing to do. */
async function migrateAlone(connectionString: string, migrationsFolder: string): Promise<void> {
  const client = await connect(connectionString);
  try {
    const db = drizzle(client);
    await db.execute(MIGRATION_LOCK);
    await migrate(db, { migrationsFolder });
  } finally {
    await client.end();
  }
}

/**
 * Drizzle's own transaction on a pool never gives back a connection that fails at `begin`, and
 * makes a new session each time, in which no statement is prepared yet.
 */
function databaseOn(pool: Pool): Database {
  const open = (client: Pool | PoolClient): Database => drizzle(client, { casing: 'snake_case' });
  const byClient = new WeakMap<PoolClient, Database>();
  const db = open(pool);
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      if (!byClient.has(client)) byClient.set(client, open(client));
      return await byClient.get(client)!.transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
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
    // Reconnecting is slow, and would fall in the very burst that needs the connection.
    idleTimeoutMillis: MINUTE,
    // A process that hangs must not keep an account locked for the others.
    idle_in_transaction_session_timeout: MINUTE,
  });
  // Unheard, a dropped connection would end the process. The pool replaces it.
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'Lost a database connection')),
  );
  pool.on('error', () => {});
  return { db: databaseOn(pool), close: () => pool.end() };
}
