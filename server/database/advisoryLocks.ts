import { type SQL, sql } from 'drizzle-orm';

/** Held until the connection ends. */
export const MIGRATION_LOCK: SQL = sql`select pg_advisory_lock(4280, 1)`;
/** Held until the transaction ends. */
export const PUBLISHING_LOCK: SQL = sql`select pg_advisory_xact_lock(4280, 2)`;
