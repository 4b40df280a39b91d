import { count, number } from './format';

type Change = { before: number; after: number };
const formerly = ({ before, after }: Change): string =>
  before === after ? 'as before' : `${after > before ? 'up' : 'down'} from ${number(before)}`;

export const settings = {
  title: 'Settings',
  study: 'Study',
  levelsDetail: 'New cards come from these. Reviews go on in every level.',
  dailyNew: 'New cards a day',
  romaji: 'Show romaji',
  romajiDetail: 'On cards and widgets',

  tune: 'Tune to my memory',
  tuneOff: 'Fits the schedule to your own answers, in place of the standard one.',
  tuneNeeds: (answers: number): string =>
    `Needs ${count(answers, 'more review')} of due cards. Until then the standard schedule applies.`,
  tuneWaiting: 'Your schedule will be tuned shortly after the next sync.',
  tuneFailed: (date: string): string =>
    `Tuning failed on ${date}, so your schedule stays as it was. Turn it off and on to try again.`,
  tuneRestoring: 'The standard schedule returns at the next sync.',
  tuned: (date: string): string => `Last tuned on ${date}.`,
  tuningChange: ({
    intervalDays: days,
    mastered,
  }: Record<'intervalDays' | 'mastered', Change>): string =>
    `A typical card’s wait between reviews became ${count(days.after, 'day')}, ${formerly(days)}. ` +
    `Mastery follows the schedule: ${count(mastered.after, 'card')} mastered, ${formerly(mastered)}.`,

  reminder: 'Reminder',
  reminderSwitch: 'Daily reminder',
  reminderDetail: 'Skipped on days when you have already studied',
  reminderHour: 'Hour',
  reminderAt: (hour: number): string => `At ${String(hour).padStart(2, '0')}:00`,
  reminderDenied: 'Notifications are off for this app. Allow them in system settings.',
  openSystemSettings: 'Open system settings',
  reminderOnPhone: 'Reminders are in the phone app. What you choose here applies there.',

  widgets: 'Widgets',
  widgetsOnPhone: 'Widgets are in the phone app. What you choose here applies there.',
  widgetSource: 'Words',
  widgetSources: { all: 'Active levels', bookmarks: 'Bookmarks', due: 'Due today' },
  widgetInterval: 'Change every',
  widgetIntervals: { 15: '15 min', 60: '1 h', 360: '6 h', 1440: 'Day' },
  androidInterval: 'Android updates widgets every 30 minutes at most, so 15 min means 30.',
  widgetStyle: 'Lock Screen style',
  widgetStyles: { meaning: 'With meaning', japaneseOnly: 'Japanese only' },

  sync: 'Sync',
  version: (version: string): string => `Version ${version}`,
};
