import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Plan } from '@/domain/account/entitlement';
import type { Settings } from '@/domain/account/settings';
import type { DeckKind } from '@/domain/content/decks';
import type { Level } from '@/domain/content/levels';
import type { CardState, Rating, Tuning } from '@/domain/scheduling/records';
import type { SettingTimes } from '@/domain/sync/timedSettings';

/** Epoch milliseconds, as in the domain. */
const instant = () => bigint({ mode: 'number' });
const revision = () => bigint({ mode: 'number' }).notNull();
const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value.buffer, value.byteOffset, value.byteLength),
});
/** Deleting the user deletes every row that has this column. */
const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: instant().notNull(),
  timezone: text().notNull(),
  /** Lacks the settings that are newer than the row. `storedSettings` reads both columns. */
  settings: jsonb().$type<Partial<Settings>>().notNull(),
  settingsChangedAt: jsonb().$type<SettingTimes>(),
  tuning: jsonb().$type<Tuning>().notNull(),
  /** The highest revision given to any of the account's records. */
  revision: revision().default(0),
  /** Changes with every write of records: see sync/marks.ts. */
  mark: text()
    .notNull()
    .default(sql`'0.' || gen_random_uuid()`),
  logCount: integer().notNull().default(0),
});

/** A ring of the marks that an account had before. */
export const pastMarks = pgTable(
  'past_marks',
  { userId: owner(), slot: smallint().notNull(), mark: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.slot] })],
);

export const reviewLogs = pgTable(
  'review_logs',
  {
    userId: owner(),
    revision: revision(),
    id: uuid().notNull(),
    itemId: text().notNull(),
    rating: smallint().$type<Rating>().notNull(),
    responseMs: integer().notNull(),
    flipped: boolean().notNull(),
    reviewedAt: instant().notNull(),
    utcOffsetMin: smallint().notNull(),
    deviceId: text().notNull(),
    checked: boolean(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('review_logs_by_revision').on(table.userId, table.revision),
    index('review_logs_by_item').on(table.userId, table.itemId),
  ],
);

export const cardStates = pgTable(
  'card_states',
  {
    userId: owner(),
    revision: revision(),
    itemId: text().notNull(),
    stability: doublePrecision().notNull(),
    difficulty: doublePrecision().notNull(),
    reps: integer().notNull(),
    lapses: integer().notNull(),
    state: text().$type<CardState['state']>().notNull(),
    firstReview: instant().notNull(),
    lastReview: instant().notNull(),
    due: instant().notNull(),
    updatedAt: instant().notNull(),
    checked: boolean(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.itemId] }),
    index('card_states_by_revision').on(table.userId, table.revision),
  ],
);

export const studyDays = pgTable(
  'study_days',
  {
    userId: owner(),
    revision: revision(),
    date: text().notNull(),
    reviews: integer().notNull(),
    recallTests: integer().notNull(),
    recalled: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);

export const bookmarks = pgTable(
  'bookmarks',
  {
    userId: owner(),
    revision: revision(),
    itemId: text().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    deleted: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.itemId] })],
);

/** One for each account that has tuning on. */
export const fitJobs = pgTable(
  'fit_jobs',
  {
    userId: owner().primaryKey(),
    testsNeeded: integer().notNull(),
    /** From when a process may take the job; null until the history has grown enough. */
    runAt: instant(),
    claimToken: uuid(),
    /** Claims since the last fit that ended. Counted beforehand, since a crash cannot count. */
    tries: smallint().notNull().default(0),
  },
  (table) => [index('fit_jobs_by_run_at').on(table.runAt)],
);

export const subscriptions = pgTable('subscriptions', {
  userId: owner().primaryKey(),
  productId: text().notNull(),
  period: text().$type<Plan['period']>().notNull(),
  startedAt: instant().notNull(),
  endsAt: instant(),
});

export const manageLinks = pgTable('manage_links', {
  userId: owner().primaryKey(),
  tokenHash: text().notNull().unique(),
  expiresAt: instant().notNull(),
});

/** Accounts that a restore lost, and whose records this one took over from a device. */
export const formerAccounts = pgTable(
  'former_accounts',
  { userId: owner(), idHash: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.idHash] })],
);

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: owner(), expiresAt: instant().notNull() },
  (table) => [index('sessions_by_user').on(table.userId)],
);

/** A code that was mailed and has not been typed yet. */
export const signInAttempts = pgTable('sign_in_attempts', {
  tokenHash: text().primaryKey(),
  codeHash: text().notNull(),
  email: text().notNull(),
  challenge: text().notNull(),
  tries: integer().notNull().default(0),
  expiresAt: instant().notNull(),
});

/** The long code of a mail, which works on any sign-in page for that address. */
export const longCodes = pgTable('long_codes', {
  codeHash: text().primaryKey(),
  email: text().notNull(),
  expiresAt: instant().notNull(),
});

/** Lets a device learn that its account was deleted. The hash of a random id names nobody. */
export const deletedAccounts = pgTable('deleted_accounts', { idHash: text().primaryKey() });

/** A proven address, on its way back to the app that began the sign-in. */
export const returnCodes = pgTable('return_codes', {
  codeHash: text().primaryKey(),
  email: text().notNull(),
  challenge: text().notNull(),
  expiresAt: instant().notNull(),
});

export const mailQuotas = pgTable('mail_quotas', {
  keyHash: text().primaryKey(),
  used: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** Every item of every version in `deckVersions`. */
export const publishedItems = pgTable('published_items', { id: text().primaryKey() });

/** Every version ever published. A row never changes. */
export const deckVersions = pgTable(
  'deck_versions',
  {
    id: text().notNull(),
    version: integer().notNull(),
    level: text().$type<Level>().notNull(),
    kind: text().$type<DeckKind>().notNull(),
    itemCount: integer().notNull(),
    sizeBytes: integer().notNull(),
    contentHash: text().notNull(),
    itemIds: jsonb().$type<string[]>().notNull(),
    gzip: bytes().notNull(),
    br: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.id, table.version] })],
);
