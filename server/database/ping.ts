import { once } from 'node:events';

import { sql } from 'drizzle-orm';

import { HEALTH_CHECK_TIME } from '../config/limits';
import type { Database } from './connection';

/** Also rejects when the database is frozen, and so neither answers nor drops the connection. */
export async function ping(db: Database): Promise<void> {
  const deadline = AbortSignal.timeout(HEALTH_CHECK_TIME);
  await Promise.race([db.execute(sql`select 1`), once(deadline, 'abort')]);
  deadline.throwIfAborted();
}
