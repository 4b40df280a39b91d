import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Client } from 'pg';

export type DatabaseKind = 'PGlite' | 'PostgreSQL';

const adminUrl = process.env.TEST_DATABASE_URL;
export const hasPostgres = Boolean(adminUrl);
export const DATABASES: DatabaseKind[] = hasPostgres ? ['PGlite', 'PostgreSQL'] : ['PGlite'];
/** For tests that do not depend on the database: the one that starts sooner. */
export const ANY_DATABASE = DATABASES.at(-1)!;

export interface Storage {
  dataDir: string;
  databaseUrl?: string;
  remove(): Promise<void>;
}

export async function runSql(statement: string, connectionString = adminUrl): Promise<unknown[]> {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** An empty data folder and, for PostgreSQL, an empty database. */
export async function createStorage(kind: DatabaseKind): Promise<Storage> {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'jlpt-server-'));
  const removeFolder = () => rm(dataDir, { recursive: true, force: true });
  if (kind === 'PGlite') return { dataDir, remove: removeFolder };

  const name = `jlpt_test_${randomUUID().replaceAll('-', '')}`;
  await runSql(`create database ${name}`);
  const url = new URL(adminUrl!);
  url.pathname = name;
  return {
    dataDir,
    databaseUrl: url.href,
    async remove() {
      await runSql(`drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
