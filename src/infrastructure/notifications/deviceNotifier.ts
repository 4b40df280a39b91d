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
import { repeatingId, repeatingToday } from './repeatingReminder';

// The system keeps no history. A reminder that was handed over and is no longer pending has fired.
const HANDED_OVER_KEY = 'reminders';

async function readHandedOver(): Promise<string[]> {
  const [stored] = await deviceStore.read([HANDED_OVER_KEY]);
  return stored ? stored.split(',') : [];
}

const writeHandedOver = (ids: string[]): Promise<void> =>
  deviceStore.write([[HANDED_OVER_KEY, ids.join(',')]]);

async function pendingIds(): Promise<string[]> {
  return (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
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

const handOver = (identifier: string, trigger: NotificationTriggerInput): Promise<string> =>
  scheduleNotificationAsync({
    identifier,
    content: { title: reminder.title, body: reminder.body, sound: true },
    trigger,
  });

const handOverEach = (times: Date[]): Promise<string[]> =>
  Promise.all(times.map((time) => handOver(reminderId(time), triggerAt(time))));

async function hasFiredToday(now: number): Promise<boolean> {
  const pending = await pendingIds();
  const repeating = repeatingToday(pending, now);
  if (repeating) return repeating.hasFired;
  const today = reminderId(now);
  return !pending.includes(today) && (await readHandedOver()).includes(today);
}

/** Also clears the tray. Returns today's id if that reminder has already fired, and keeps it on record. */
async function cancelPending(): Promise<string[]> {
  const now = deviceTime();
  const fired = (await hasFiredToday(now)) ? [reminderId(now)] : [];
  await cancelAllScheduledNotificationsAsync();
  await dismissAllNotificationsAsync();
  await writeHandedOver(fired);
  return fired;
}

async function schedule(hour: number): Promise<void> {
  await createReminderChannel();
  const fired = await cancelPending();
  const coming = reminderTimes(hour, deviceTime());
  const times = coming.filter((time) => !fired.includes(reminderId(time)));
  // On iOS only a repeating reminder replaces the last one in the tray, but it cannot skip a day.
  if (Platform.OS === 'ios' && times.length === coming.length) {
    const trigger = { type: SchedulableTriggerInputTypes.DAILY, hour, minute: 0 } as const;
    await handOver(repeatingId(hour, times[0]!), trigger);
  } else {
    await writeHandedOver([...fired, ...(await handOverEach(times))]);
  }
}

async function cancelToday(): Promise<void> {
  await dismissAllNotificationsAsync();
  const now = deviceTime();
  const today = reminderId(now);
  const pending = await pendingIds();
  const repeating = repeatingToday(pending, now);
  if (repeating && !repeating.hasFired) {
    await cancelAllScheduledNotificationsAsync();
    const later = reminderTimes(repeating.hour, now).filter((time) => reminderId(time) !== today);
    await writeHandedOver(await handOverEach(later));
  } else if (pending.includes(today)) {
    await cancelScheduledNotificationAsync(today);
    await writeHandedOver((await readHandedOver()).filter((id) => id !== today));
  }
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
