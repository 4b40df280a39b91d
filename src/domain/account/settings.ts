import type { z } from 'zod';

import type { settingsSchema } from './schemas';

export const MAX_DAILY_NEW = 50;
export const WIDGET_SOURCES = ['all', 'bookmarks', 'due'] as const;
export const WIDGET_INTERVALS_MIN = [15, 60, 360, 1440] as const;
export const WIDGET_STYLES = ['meaning', 'japaneseOnly'] as const;

export type Settings = z.infer<typeof settingsSchema>;
export type SettingName = Exclude<keyof Settings, 'updatedAt'>;

/** A new setting needs a line here and one in `settingsSchema`. Stored data without it takes this. */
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
  examDate: null,
  updatedAt: 0,
};

export const SETTING_NAMES = Object.keys(DEFAULT_SETTINGS).filter(
  (name): name is SettingName => name !== 'updatedAt',
);
