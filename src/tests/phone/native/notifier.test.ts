import { notificationCenter } from '@/tests/support/fakeNotifications';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier } from '@/domain/ports/notifier';

import { setTimeZone } from './timeZone';

const mockStorage = require('@react-native-async-storage/async-storage/jest/async-storage-mock');
jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  get default() {
    return mockStorage;
  },
}));

let notifier: Notifier;

function startApp(): void {
  jest.resetModules();
  notifier = require('@/infrastructure/notifications/deviceNotifier').deviceNotifier;
}

const local = (time: string) => new Date(`2027-${time}`);
const setClock = (time: string) => jest.setSystemTime(local(time));
const hoursOn = (date: string) => notificationCenter.hoursOn(local(`${date}T12:00`));

beforeEach(async () => {
  setTimeZone('Europe/Berlin');
  jest.useFakeTimers({ now: local('03-01T08:30') });
  notificationCenter.reset();
  await AsyncStorage.clear();
  startApp();
});

it.each([
  ['a review', () => notifier.cancelToday()],
  ['sign-out', () => notifier.cancelAll()],
  ['opening the app on a new day', () => notifier.schedule(19)],
])('takes delivered reminders out of the tray at %s', async (_, event) => {
  await notifier.schedule(19);
  setClock('03-03T20:00');
  expect(notificationCenter.inTray()).toBe(3);
  await event();
  expect(notificationCenter.inTray()).toBe(0);
});

describe('scheduling', () => {
  it('reminds once a day for two months with the app closed, within the cap of iOS', async () => {
    await notifier.schedule(19);
    const firings = notificationCenter.firings();
    expect(firings).toHaveLength(60);
    expect(new Set(firings.map((time) => time.toDateString())).size).toBe(60);
    expect([firings[0], firings.at(-1)]).toEqual([local('03-01T19:00'), local('04-29T19:00')]);
  });

  it('starts tomorrow when the hour has passed', async () => {
    await notifier.schedule(8);
    expect(notificationCenter.firings()[0]).toEqual(local('03-02T08:00'));
  });

  it('replaces the old hour', async () => {
    await notifier.schedule(19);
    await notifier.schedule(9);
    expect([hoursOn('03-01'), hoursOn('03-02')]).toEqual([[9], [9]]);
  });

  it('keeps the local hour when summer time starts', async () => {
    await notifier.schedule(19);
    const times = notificationCenter.firings().map((time) => time.toISOString());
    expect(times.slice(26, 28)).toEqual(['2027-03-27T18:00:00.000Z', '2027-03-28T17:00:00.000Z']);
  });

  it('fires once for an hour that a clock change skips or repeats', async () => {
    await notifier.schedule(2);
    expect(hoursOn('03-28')).toEqual([3]);
    setClock('10-30T12:00');
    await notifier.schedule(2);
    expect(hoursOn('10-31')).toEqual([2]);
  });

  it('follows a flight at once on iOS, and on Android when the app is next opened', async () => {
    await notifier.schedule(9);
    setTimeZone('Asia/Tokyo');
    expect(hoursOn('03-03')).toEqual(Platform.OS === 'ios' ? [9] : [17]);
    await notifier.schedule(9);
    expect(hoursOn('03-03')).toEqual([9]);
  });

  it('applies overlapping calls in order', async () => {
    await Promise.all([notifier.schedule(19), notifier.cancelAll()]);
    expect(notificationCenter.firings()).toEqual([]);
  });
});

describe("once today's reminder has fired", () => {
  beforeEach(async () => {
    await notifier.schedule(9);
    setClock('03-01T10:00');
  });

  it('moving the hour later adds no second one, also after a restart', async () => {
    await notifier.schedule(20);
    startApp();
    await notifier.schedule(21);
    expect([hoursOn('03-01'), hoursOn('03-02')]).toEqual([[9], [21]]);
  });

  it.each(['cancelAll', 'cancelToday'] as const)('%s does not forget it', async (cancel) => {
    await notifier[cancel]();
    await notifier.schedule(20);
    expect(hoursOn('03-01')).toEqual([9]);
  });

  it("the next day's can still be moved", async () => {
    setClock('03-02T07:00');
    await notifier.schedule(20);
    expect(hoursOn('03-02')).toEqual([20]);
  });
});

describe('cancelling', () => {
  it("removes today's and keeps tomorrow's", async () => {
    await notifier.schedule(9);
    await notifier.cancelToday();
    expect([hoursOn('03-01'), hoursOn('03-02')]).toEqual([[], [9]]);
  });

  it.each(['cancelAll', 'cancelToday'] as const)('%s is not taken for a firing', async (cancel) => {
    await notifier.schedule(9);
    await notifier[cancel]();
    setClock('03-01T10:00');
    await notifier.schedule(20);
    expect(hoursOn('03-01')).toEqual([20]);
  });
});

describe('permission', () => {
  it.each(['granted', 'denied'] as const)(
    'is undetermined until asked, then %s',
    async (answer) => {
      notificationCenter.answer = answer;
      expect(await notifier.permissionState()).toBe('undetermined');
      expect(await notifier.requestPermission()).toBe(answer);
      expect(await notifier.permissionState()).toBe(answer);
    },
  );

  if (Platform.OS === 'android') {
    it('posts on a named channel, and counts as denied when that is switched off', async () => {
      await notifier.requestPermission();
      await notifier.schedule(19);
      const channel = notificationCenter.channels.get('reminder')!;
      expect(channel.name).toBe('Daily reminder');
      expect(notificationCenter.pending[0]!.trigger).toMatchObject({ channelId: 'reminder' });
      channel.importance = AndroidImportance.NONE;
      expect(await notifier.permissionState()).toBe('denied');
    });
  }
});
