import { z } from 'zod';

import {
  bookmarkSchema,
  entitlementSchema,
  settingsSchema,
  userSchema,
} from '@/domain/account/schemas';
import { SETTING_NAMES } from '@/domain/account/settings';
import { boundedList } from '@/domain/boundedList';
import { deckSchema, idSchema } from '@/domain/content/schemas';
import type { ReviewLog } from '@/domain/scheduling/records';
import {
  cardStateSchema,
  instantSchema,
  reviewLogSchema,
  studyDaySchema,
  tuningSchema,
} from '@/domain/scheduling/schemas';

/** Most logs or bookmarks in one upload. */
export const MAX_BATCH = 500;
/** Most records in one reply, or log ids in one check. */
export const PAGE_SIZE = 5000;

export const APP_SCHEME = 'jlptflashcard';
/** Where the hosted sign-in page sends the learner back to, under the scheme or the web origin. */
export const SIGN_IN_RETURN_PATH = 'signed-in';

export const errorReplySchema = z.object({ message: z.string() });

export const sessionRequestSchema = z.object({
  code: z.string().min(1).max(128),
  /** The PKCE verifier whose S256 challenge opened the sign-in page. */
  verifier: z.string().regex(/^[\w.~-]{43,128}$/),
  timezone: z.string().regex(/^[\w+/:-]{1,64}$/),
});
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const sessionReplySchema = z.object({ token: z.string(), user: userSchema });
export type SessionReply = z.infer<typeof sessionReplySchema>;

export const deletionCheckSchema = z.object({ userId: userSchema.shape.id });
export const deletionReplySchema = z.object({ deleted: z.boolean() });
export const timeReplySchema = z.object({ now: z.int() });

export const adoptionRequestSchema = z.object({ formerId: z.uuid().lowercase() });
export const adoptionReplySchema = z.object({ adopted: z.boolean() });

export const entitlementReplySchema = z.object({ entitlement: entitlementSchema.nullable() });
export const purchaseRequestSchema = z.object({ productId: idSchema });
export const manageLinkReplySchema = z.object({ url: z.string() });

export const deckListReplySchema = z.object({ decks: z.array(deckSchema) });
export const deckItemIdsReplySchema = z.object({ itemIds: z.array(idSchema) });

/** By setting's name. Names that the reader does not know are passed over. */
const settingTimesSchema = z.object(
  Object.fromEntries(SETTING_NAMES.map((name) => [name, instantSchema.optional()])),
);

export const settingsUploadSchema = settingsSchema
  .partial()
  .extend({ updatedAt: instantSchema, changedAt: settingTimesSchema.optional() });
export type SettingsUpload = z.infer<typeof settingsUploadSchema>;

/** `changedAt` is there when the upload had it. */
export const settingsReplySchema = settingsSchema.extend({
  changedAt: settingTimesSchema.optional(),
});
export type SettingsReply = z.infer<typeof settingsReplySchema>;

export type SentLog = ReviewLog | { fault: string };

function checkedLog(sent: unknown): SentLog {
  const { data, error } = reviewLogSchema.safeParse(sent);
  if (data) return data;
  return {
    fault: error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '),
  };
}

/** Each log is validated apart, so that a bad one does not block the rest. */
export const reviewUploadSchema = z.object({
  logs: z
    .array(z.unknown())
    .max(MAX_BATCH)
    .transform((logs) => logs.map(checkedLog)),
});

/** Names the account's records as they were at the reply. Sent back, it shows up a restore. */
const mark = z.string();

const refusalSchema = z.object({ index: z.int(), reason: z.string() });
export type Refusal = z.infer<typeof refusalSchema>;

export const reviewReceiptSchema = z.object({
  /** The stored copy of each accepted log, which replaces the device's. */
  logs: z.array(reviewLogSchema),
  cards: z.array(cardStateSchema),
  days: z.array(studyDaySchema),
  refused: z.array(refusalSchema),
  mark,
});
export type ReviewReceipt = z.infer<typeof reviewReceiptSchema>;

export const logCheckSchema = z.object({ ids: boundedList(reviewLogSchema.shape.id, PAGE_SIZE) });
export const missingLogsSchema = z.object({ ids: z.array(z.string()), mark });
export type MissingLogs = z.infer<typeof missingLogsSchema>;

export const bookmarkBatchSchema = z.object({ bookmarks: boundedList(bookmarkSchema, MAX_BATCH) });

export const bookmarkReceiptSchema = z.object({
  bookmarks: z.array(bookmarkSchema),
  refused: z.array(refusalSchema),
  mark,
});
export type BookmarkReceipt = z.infer<typeof bookmarkReceiptSchema>;

/** `cursor` is opaque, and is sent back as `since`. */
const page = { cursor: z.string(), more: z.boolean(), mark };

export const changesPageSchema = z.object({
  ...page,
  settings: settingsSchema,
  settingsChangedAt: settingTimesSchema,
  tuning: tuningSchema,
  cards: z.array(cardStateSchema),
  days: z.array(studyDaySchema),
  bookmarks: z.array(bookmarkSchema),
});
export type ChangesPage = z.infer<typeof changesPageSchema>;

export const historyPageSchema = z.object({ ...page, logs: z.array(reviewLogSchema) });
export type HistoryPage = z.infer<typeof historyPageSchema>;
