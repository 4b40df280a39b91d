// The real routes, storage, notifier and widgets, over stand-ins for the server and native modules.
// Import it before anything else of the app.
import { notificationCenter } from '@/tests/support/fakeNotifications';
import { resetWidgets } from '@/tests/support/fakeWidgets';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import type { BillingService } from '@/domain/ports/billing';
import type { AppPlatform } from '@/domain/ports/platform';
import { MINUTE, SECOND } from '@/domain/time';
import { deviceNotifier } from '@/infrastructure/notifications/deviceNotifier';
import { deviceWidgets } from '@/infrastructure/widgets/deviceWidgets';
import { FakeBackend } from '@/tests/support/fakeBackend';
import { TEST_EMAIL, testPlatform, type TestPlatform } from '@/tests/support/testPlatform';

import { N5_DECK } from './words';

let mockPlatform: AppPlatform;
jest.mock('@/infrastructure/devicePlatform', () => ({
  get devicePlatform() {
    return mockPlatform;
  },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// With a cold cache, the first test waits for the whole app to be compiled.
jest.setTimeout(4 * MINUTE);

/** 08:30 in whichever time zone the tests run. */
export const NOW = new Date(2027, 2, 1, 8, 30).getTime();

async function signedInPhone(
  backend: FakeBackend,
  store: Partial<BillingService>,
): Promise<TestPlatform> {
  const clock = { now: () => Date.now(), monotonic: () => Date.now() };
  const platform = testPlatform({ backend, clock });
  await platform.vault.write(backend.signIn(TEST_EMAIL));
  return {
    ...platform,
    billingFor: (api) => ({ ...platform.billingFor(api), ...store }),
    notifier: deviceNotifier,
    widgets: deviceWidgets,
  };
}

/** Moves the clock on, and lets the app finish what that sets off. */
export const wait = (ms = SECOND / 10) => act(() => jest.advanceTimersByTimeAsync(ms));

let lastTapAt = 0;

/** A tap in the same place as the last. Its event is dated `afterMs` later, whatever the clock says. */
export const aTap = (afterMs = SECOND) => ({
  nativeEvent: { pageX: 100, pageY: 100 },
  timeStamp: (lastTapAt += afterMs),
});

export async function press(role: string, name: string | RegExp, afterMs?: number): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }), aTap(afterMs));
  await wait();
}

export const openTab = (title: string) => press(Platform.OS === 'ios' ? 'button' : 'tab', title);

/** A signed-in phone with nothing stored, whose app has yet to be started with `launch`. */
export async function newPhone(store: Partial<BillingService> = {}): Promise<TestPlatform> {
  jest.useFakeTimers({ now: NOW });
  notificationCenter.reset();
  resetWidgets();
  await AsyncStorage.clear();
  const backend = new FakeBackend({ decks: [N5_DECK] });
  return (mockPlatform = await signedInPhone(backend, store));
}

export const launch = (initialUrl?: string) => renderRouter('src/app', { initialUrl });

/** Opens the app signed in, on the Paywall. `store` replaces parts of the local store. */
export async function openApp(store: Partial<BillingService> = {}): Promise<FakeBackend> {
  const { backend } = await newPhone(store);
  launch();
  await screen.findByRole('radio', { name: /Monthly/ });
  return backend;
}

/** Goes on to Home, which downloads N5. */
export async function openAsSubscriber(): Promise<FakeBackend> {
  const backend = await openApp();
  await press('button', 'Subscribe');
  await screen.findByRole('button', { name: /^Start/ });
  return backend;
}
