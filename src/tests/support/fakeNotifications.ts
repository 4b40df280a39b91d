// Stands in for the native side of expo-notifications, following its Swift and Kotlin sources.
// Import it before anything that loads that library.
import { Platform } from 'react-native';

type Trigger =
  | { type: 'date'; timestamp: number; channelId?: string }
  | { type: 'calendar'; year: number; month: number; day: number; hour: number; minute: number };

interface Request {
  identifier: string;
  content: object;
  trigger: Trigger;
}

const IOS_PENDING_CAP = 64;
const isAndroid = Platform.OS === 'android';

/** A calendar trigger names no time zone, so it is read in the phone's current one. */
function fireTime({ trigger }: Request): number {
  if (trigger.type === 'date') return trigger.timestamp;
  return new Date(
    trigger.year,
    trigger.month - 1,
    trigger.day,
    trigger.hour,
    trigger.minute,
  ).getTime();
}

const untouchedPhone = () => ({
  permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  /** What the learner says to the system's prompt. */
  answer: 'granted' as 'granted' | 'denied',
  channels: new Map<string, { name: string; importance: number }>(),
  pending: [] as Request[],
  delivered: [] as number[],
  /** How many of those have been taken out of the tray. */
  dismissed: 0,
});

/** The phone's notification centre. It runs on `Date.now()`. */
export const notificationCenter = {
  ...untouchedPhone(),
  reset(): void {
    Object.assign(notificationCenter, untouchedPhone());
  },
  /** When notifications have fired, and will fire if the app stays closed, soonest first. */
  firings(): Date[] {
    const { delivered, pending } = notificationCenter;
    return [...delivered, ...pending.map(fireTime)]
      .sort((a, b) => a - b)
      .map((time) => new Date(time));
  },
  inTray(): number {
    settle();
    return notificationCenter.delivered.length - notificationCenter.dismissed;
  },
  /** The hours at which they fire on the local date of `day`. */
  hoursOn(day: Date | number): number[] {
    const date = new Date(day).toDateString();
    return notificationCenter
      .firings()
      .filter((time) => time.toDateString() === date)
      .map((time) => time.getHours());
  },
};

/** Delivers what has come due, then leaves pending the requests that pass `keeps`. */
function settle(keeps: (request: Request) => boolean = () => true): Request[] {
  const isDue = (request: Request) => fireTime(request) <= Date.now();
  const { pending, delivered } = notificationCenter;
  delivered.push(...pending.filter(isDue).map(fireTime));
  notificationCenter.pending = pending.filter((request) => !isDue(request) && keeps(request));
  return notificationCenter.pending;
}

const scheduler = {
  getAllScheduledNotificationsAsync: async () => [...settle()],
  cancelAllScheduledNotificationsAsync: async () => void settle(() => false),
  cancelScheduledNotificationAsync: async (id: string) =>
    void settle(({ identifier }) => identifier !== id),
  async scheduleNotificationAsync(identifier: string, content: object, trigger: Trigger) {
    if (isAndroid && trigger.type === 'calendar')
      throw new Error('Android has no calendar trigger');
    const request = { identifier, content, trigger };
    const pending = settle((other) => other.identifier !== identifier);
    if (fireTime(request) > Date.now()) pending.push(request);
    if (!isAndroid) pending.sort((a, b) => fireTime(a) - fireTime(b)).splice(IOS_PENDING_CAP);
    return identifier;
  },
};

const presenter = {
  dismissAllNotificationsAsync: async () =>
    void (notificationCenter.dismissed += notificationCenter.inTray()),
};

const permissions = {
  async getPermissionsAsync() {
    const { permission } = notificationCenter;
    const granted = permission === 'granted';
    // Android 13 reports "denied" before it has asked, and may ask again after a first refusal.
    if (isAndroid) return { status: granted ? 'granted' : 'denied', granted, canAskAgain: true };
    return { status: permission, granted, canAskAgain: permission !== 'denied' };
  },
  async requestPermissionsAsync() {
    if (notificationCenter.permission === 'undetermined')
      notificationCenter.permission = notificationCenter.answer;
    return permissions.getPermissionsAsync();
  },
};

const channels = {
  getNotificationChannelAsync: async (id: string) => notificationCenter.channels.get(id) ?? null,
  async setNotificationChannelAsync(id: string, channel: { name: string; importance: number }) {
    if (!notificationCenter.channels.has(id)) notificationCenter.channels.set(id, channel);
    return notificationCenter.channels.get(id);
  },
};

const nativeModule = (module: object) => () => ({ __esModule: true, default: module });
jest.doMock('expo-notifications/build/NotificationScheduler', nativeModule(scheduler));
jest.doMock('expo-notifications/build/NotificationPresenterModule', nativeModule(presenter));
jest.doMock('expo-notifications/build/NotificationPermissionsModule', nativeModule(permissions));
jest.doMock('expo-notifications/build/NotificationChannelManager', nativeModule(channels));
jest.doMock('expo-notifications/build/NotificationChannelGroupManager', nativeModule({}));
// Sets up push tokens on import, which the app never asks for.
jest.doMock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
