/** `unsupported` is the web build, which cannot schedule notifications. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** Scheduling and cancelling also take delivered reminders out of the tray. */
export interface Notifier {
  /** Replaces all reminders with one a day at this local hour, from its next occurrence. */
  schedule(hour: number): Promise<void>;
  cancelToday(): Promise<void>;
  cancelAll(): Promise<void>;
  permissionState(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
}
