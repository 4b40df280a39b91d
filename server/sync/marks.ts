// A mark names an account's records as one write left them. A restored backup does not know the
// marks of the writes that it lost, however much has been written since.
import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import type { Account } from '../account/accountTransaction';
import { pastMarks } from '../database/schema';
import { HttpError } from '../http/HttpError';

/** Years of use. A device that is further behind only checks its records for nothing. */
export const MARKS_KEPT = 10_000;

export const slotOf = (mark: string): number => Number(/^\d{1,4}/.exec(mark)?.[0] ?? 0);

export const markAfter = (mark: string): string =>
  `${(slotOf(mark) + 1) % MARKS_KEPT}.${randomUUID()}`;

export async function requireKnownMark(account: Account, mark?: string): Promise<void> {
  if (!mark || mark === account.mark) return;
  const [past] = await account.tx
    .select({ mark: pastMarks.mark })
    .from(pastMarks)
    .where(and(eq(pastMarks.userId, account.userId), eq(pastMarks.slot, slotOf(mark))));
  if (past?.mark !== mark) {
    throw new HttpError(412, 'The server has lost records that it had. Upload them again.');
  }
}
