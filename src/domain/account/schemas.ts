import { z } from 'zod';

import { boundedList } from '@/domain/boundedList';
import { LEVELS } from '@/domain/content/levels';
import { idSchema, levelSchema } from '@/domain/content/schemas';
import { instantSchema } from '@/domain/scheduling/schemas';

import { MAX_DAILY_NEW, WIDGET_INTERVALS_MIN, WIDGET_SOURCES, WIDGET_STYLES } from './settings';

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  createdAt: z.int(),
  timezone: z.string(),
});

export const entitlementSchema = z.object({
  active: z.boolean(),
  productId: z.string(),
  expiresAt: z.int(),
  /** False once cancelled: the subscription then ends at `expiresAt`. */
  renews: z.boolean(),
  source: z.literal('store'),
  checkedAt: z.int(),
});

export const settingsSchema = z.object({
  activeLevels: boundedList(levelSchema, LEVELS.length),
  dailyNewLimit: z.int().min(0).max(MAX_DAILY_NEW),
  reminderEnabled: z.boolean(),
  reminderHour: z.int().min(0).max(23),
  romajiDefault: z.boolean(),
  widgetSource: z.enum(WIDGET_SOURCES),
  widgetIntervalMin: z.literal(WIDGET_INTERVALS_MIN),
  widgetStyle: z.enum(WIDGET_STYLES),
  tuneToMemory: z.boolean(),
  examDate: z.iso.date().nullable(),
  updatedAt: instantSchema,
});

export const bookmarkSchema = z.object({
  itemId: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
});
