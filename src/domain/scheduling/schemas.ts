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
});

export const studyDaySchema = z.object({
  date: z.iso.date(),
  reviews: z.int(),
  /** Answers given four hours or more after the item's previous one: real tests of memory. */
  recallTests: z.int(),
  recalled: z.int(),
});

export const tuningSchema = z.object({
  /** The learner's own FSRS weights; null while the defaults apply. */
  weights: z.array(z.number()).length(17).nullable(),
  /** When a fit last ran, whether or not it beat the defaults. */
  fittedAt: z.int().nullable(),
});
