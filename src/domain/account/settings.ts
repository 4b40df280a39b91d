import { z } from 'zod';

import { LEVELS, levelSchema } from '@/domain/content/levels';
import { instantSchema } from '@/domain/scheduling/records';

export const MAX_DAILY_NEW = 50;
export const WIDGET_SOURCES = ['all', 'bookmarks', 'due'] as const;
export const WIDGET_INTERVALS_MIN = [15, 60, 360, 1440] as const;
export const WIDGET_STYLES = ['meaning', 'japaneseOnly'] as const;

export const settingsSchema = z.object({
  activeLevels: z.array(levelSchema).max(LEVELS.length),
  dailyNewLimit: z.int().min(0).max(MAX_DAILY_NEW),
  reminderEnabled: z.boolean(),
  reminderHour: z.int().min(0).max(23),
  romajiDefault: z.boolean(),
  widgetSource: z.enum(WIDGET_SOURCES),
  widgetIntervalMin: z.literal(WIDGET_INTERVALS_MIN),
  widgetStyle: z.enum(WIDGET_STYLES),
  tuneToMemory: z.boolean(),
  updatedAt: instantSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

/** Stamped 0, so they lose to any edit and are never uploaded. */
export const DEFAULT_SETTINGS: Settings = {
  activeLevels: ['N5'],
  dailyNewLimit: 10,
  reminderEnabled: false,
  reminderHour: 19,
  romajiDefault: false,
  widgetSource: 'all',
  widgetIntervalMin: 60,
  widgetStyle: 'meaning',
  tuneToMemory: false,
  updatedAt: 0,
};
