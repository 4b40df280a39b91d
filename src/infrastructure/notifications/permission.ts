import { getPermissionsAsync, PermissionStatus, requestPermissionsAsync } from 'expo-notifications';

import type { NotificationPermission } from '@/domain/ports/notifier';

import { createReminderChannel, isReminderChannelOff } from './reminderChannel';

let hasAsked = false;

export async function permissionState(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status === PermissionStatus.GRANTED) {
    return (await isReminderChannelOff()) ? 'denied' : 'granted';
  }
  // Android 13 reports a permission that was never asked for just as it does a first refusal.
  return canAskAgain && !granted && !hasAsked ? 'undetermined' : 'denied';
}

export async function requestPermission(): Promise<NotificationPermission> {
  await createReminderChannel();
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  hasAsked = true;
  return permissionState();
}
