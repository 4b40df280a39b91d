import {
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  type NotificationTriggerInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier } from '@/domain/ports/notifier';
import { serialQueue } from '@/domain/serialQueue';
import { deviceTime } from '@/infrastructure/runtime/deviceTime';
import { deviceStore } from '@/infrastructure/storage/deviceStore';
import { reminder } from '@/strings/en/reminder';

import { permissionState, requestPermission } from './permission';
import { createReminderChannel, REMINDER_CHANNEL } from './reminderChannel';
import { reminderId, reminderTimes } from './reminderTimes';

// The system keeps no history. A reminder that was handed over and is no longer pending has fired.
const HANDED_OVER_KEY = 'reminders';

async function readHandedOver(): Promise<string[]> {
  const [stored] = await deviceStore.read([HANDED_OVER_KEY]);
  return stored ? stored.split(',') : [];
}

const writeHandedOver = (ids: string[]): Promise<void> =>
  deviceStore.write([[HANDED_OVER_KEY, ids.join(',')]]);

async function isPending(id: string): Promise<boolean> {
  const pending = await getAllScheduledNotificationsAsync();
  return pending.some(({ identifier }) => identifier === id);
}

function triggerAt(time: Date): NotificationTriggerInput {
  if (Platform.OS === 'android') {
    return { type: SchedulableTriggerInputTypes.DATE, date: time, channelId: REMINDER_CHANNEL };
  }
  // On iOS a date trigger is a countdown. A calendar one follows the phone into another time zone.
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year: time.getFullYear(),
    month: time.getMonth() + 1,
    day: time.getDate(),
    hour: time.getHours(),
    minute: time.getMinutes(),
  };
}

/** Also clears the tray. Returns today's id if that reminder has already fired, and keeps it on record. */
async function cancelPending(): Promise<string[]> {
  const today = reminderId(deviceTime());
  const hasFired = (await readHandedOver()).includes(today) && !(await isPending(today));
  const fired = hasFired ? [today] : [];
  await cancelAllScheduledNotificationsAsync();
  await dismissAllNotificationsAsync();
  await writeHandedOver(fired);
  return fired;
}

// A repeating trigger cannot skip a day, so each day gets a notification of its own.
async function schedule(hour: number): Promise<void> {
  await createReminderChannel();
  const fired = await cancelPending();
  const times = reminderTimes(hour, deviceTime()).filter(
    (time) => !fired.includes(reminderId(time)),
  );
  const scheduled = await Promise.all(
    times.map((time) =>
      scheduleNotificationAsync({
        identifier: reminderId(time),
        content: { title: reminder.title, body: reminder.body, sound: true },
        trigger: triggerAt(time),
      }),
    ),
  );
  await writeHandedOver([...fired, ...scheduled]);
}

async function cancelToday(): Promise<void> {
  await dismissAllNotificationsAsync();
  const today = reminderId(deviceTime());
  if (!(await isPending(today))) return;
  await cancelScheduledNotificationAsync(today);
  await writeHandedOver((await readHandedOver()).filter((id) => id !== today));
}

// One account's sign-out can overlap the next one's first schedule.
const inTurn = serialQueue();

export const deviceNotifier: Notifier = {
  schedule: (hour) => inTurn(() => schedule(hour)),
  cancelToday: () => inTurn(cancelToday),
  cancelAll: async () => void (await inTurn(cancelPending)),
  permissionState,
  requestPermission,
};
