import type { Notifier } from '@/domain/ports/notifier';

/** A browser cannot schedule a notification for when its tab is closed. */
export const deviceNotifier: Notifier = {
  schedule: async () => undefined,
  cancelToday: async () => undefined,
  cancelAll: async () => undefined,
  permissionState: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
};
