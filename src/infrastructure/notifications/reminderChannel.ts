import {
  AndroidImportance,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { reminder } from '@/strings/en/reminder';

export const REMINDER_CHANNEL = 'reminder';

/** Harmless to repeat: Android keeps what the learner has changed about the channel. */
export async function createReminderChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(REMINDER_CHANNEL, {
    name: reminder.channel,
    importance: AndroidImportance.DEFAULT,
  });
}

export async function isReminderChannelOff(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(REMINDER_CHANNEL);
  return channel?.importance === AndroidImportance.NONE;
}
