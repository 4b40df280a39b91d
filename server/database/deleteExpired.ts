import { lte } from 'drizzle-orm';

import type { Database } from './connection';
import {
  longCodes,
  mailQuotas,
  manageLinks,
  returnCodes,
  sessions,
  signInAttempts,
} from './schema';

/** Only tidies: every reader checks `expiresAt` itself. */
export async function deleteExpired(db: Database, now: number): Promise<void> {
  for (const table of [sessions, signInAttempts, longCodes, returnCodes, manageLinks, mailQuotas]) {
    await db.delete(table).where(lte(table.expiresAt, now));
  }
}
