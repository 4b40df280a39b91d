import type { z } from 'zod';

import { SECOND } from '@/domain/time';

import type { cardStateSchema, reviewLogSchema, studyDaySchema, tuningSchema } from './schemas';

export const AGAIN = 1;
export const HARD = 2;
export const GOOD = 3;
export const EASY = 4;
export const RATINGS = [AGAIN, HARD, GOOD, EASY] as const;
export type Rating = (typeof RATINGS)[number];

export const MAX_RESPONSE_MS = 60 * SECOND;

export type ReviewLog = z.infer<typeof reviewLogSchema>;

export const CARD_PHASES = ['new', 'learning', 'review', 'relearning'] as const;

export type CardState = z.infer<typeof cardStateSchema>;

export type StudyDay = z.infer<typeof studyDaySchema>;

export type Tuning = z.infer<typeof tuningSchema>;
export type TuningChange = NonNullable<Tuning['change']>;
export const UNTUNED: Tuning = { weights: null, fittedAt: null };
