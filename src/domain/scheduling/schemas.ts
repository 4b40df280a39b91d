import { z } from 'zod';

import { idSchema } from '@/domain/content/schemas';

import { CARD_PHASES, MAX_RESPONSE_MS, RATINGS } from './records';

/** Epoch milliseconds, up to the last year that has four digits. */
export const instantSchema = z.int().min(0).max(Date.UTC(9999, 0));

export const reviewLogSchema = z.object({
  id: z.uuid().lowercase(),
  itemId: idSchema,
  rating: z.literal(RATINGS),
  responseMs: z.int().min(0).max(MAX_RESPONSE_MS),
  flipped: z.boolean(),
  reviewedAt: instantSchema,
  /** Minutes east of UTC where the answer was given, so that replay needs no time zone. */
  utcOffsetMin: z.int().min(-840).max(840),
  deviceId: idSchema,
  /** Given in a check of words already known. */
  checked: z.boolean().optional(),
});

export const cardStateSchema = z.object({
  itemId: idSchema,
  stability: z.number(),
  difficulty: z.number(),
  reps: z.int(),
  lapses: z.int(),
  state: z.enum(CARD_PHASES),
  /** Counts the card against that day's limit of new cards, on every device. */
  firstReview: z.int(),
  lastReview: z.int(),
  due: z.int(),
  updatedAt: z.int(),
  /** First answered in a check, so it counts against no day's limit. */
  checked: z.boolean().optional(),
});

export const studyDaySchema = z.object({
  date: z.iso.date(),
  reviews: z.int(),
  /** Answers given four hours or more after the item's previous one: real tests of memory. */
  recallTests: z.int(),
  recalled: z.int(),
});

const beforeAndAfter = z.object({ before: z.int(), after: z.int() });

export const tuningSchema = z.object({
  /** The learner's own FSRS weights; null while the defaults apply. */
  weights: z.array(z.number()).length(17).nullable(),
  fittedAt: z.int().nullable(),
  /** How many tests of memory the last fit saw, from which the next follows. */
  testsFitted: z.int().optional(),
  /** What the last fit did to the cards: how many are mastered, and their median interval. */
  change: z.object({ mastered: beforeAndAfter, intervalDays: beforeAndAfter }).optional(),
  /** When the server gave up on a fit that kept failing. Turning tuning off clears it. */
  failedAt: z.int().optional(),
});
