import type { z } from 'zod';

import type { settingsSchema } from './schemas';

export const MAX_DAILY_NEW = 50;
export const WIDGET_SOURCES = ['all', 'bookmarks', 'due'] as const;
export const WIDGET_INTERVALS_MIN = [15, 60, 360, 1440] as const;
export const WIDGET_STYLES = ['meaning', 'japaneseOnly'] as const;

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
