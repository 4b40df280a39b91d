import { getTableColumns } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { bookmarks, cardStates, reviewLogs, studyDays } from '../database/schema';

/** The columns that make up the domain's record. */
function recordColumns<Table extends PgTable>(table: Table) {
  const { userId, revision, ...columns } = getTableColumns(table);
  return columns;
}

export const logColumns = recordColumns(reviewLogs);
export const cardColumns = recordColumns(cardStates);
export const dayColumns = recordColumns(studyDays);
export const bookmarkColumns = recordColumns(bookmarks);
