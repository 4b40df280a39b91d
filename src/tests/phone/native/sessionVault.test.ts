import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { sessionVault } from '@/infrastructure/account/sessionVault';
import { hostedSignInPage } from '@/infrastructure/account/signInPage';

const mockKeychain = new Map<string, string>();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockKeychain.delete(key),
}));
jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async () => ({ type: 'dismiss' })),
}));
jest.mock('expo-linking', () => ({ createURL: (path: string) => `jlptflashcard://${path}` }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
  digestStringAsync: async (_, text: string) => `digest-of-${text}`,
}));

it('keeps a session until it is cleared', async () => {
  const user = { id: 'aki', email: 'aki@example.com', createdAt: 0, timezone: 'Asia/Tokyo' };
  await sessionVault.write({ token: 'secret', user });
  expect(await sessionVault.read()).toEqual({ token: 'secret', user });
  await sessionVault.write(null);
  expect(await sessionVault.read()).toBeNull();
});

it.each(['{"tok', 'null', '42', '{}', '{"token":"secret"}', '{"user":{"id":"aki"}}'])(
  'reads %s as signed out',
  async (stored) => {
    mockKeychain.set('session', stored);
    expect(await sessionVault.read()).toBeNull();
  },
);

it('takes a refused read for a locked phone on iOS, and for a lost key on Android', async () => {
  const refusal = new Error('User interaction is not allowed');
  jest.spyOn(mockKeychain, 'get').mockImplementationOnce(() => {
    throw refusal;
  });
  expect(await sessionVault.read().catch((error) => error)).toBe(
    Platform.OS === 'ios' ? refusal : null,
  );
});

it("keeps the first page's code valid through a second Sign in, and then starts afresh", async () => {
  const page = hostedSignInPage('https://study.example');
  await page.open();
  await page.open();
  const verifier = await page.takeVerifier();
  await page.open();

  const [first, second, later] = jest.mocked(openAuthSessionAsync).mock.calls.map(([url]) => url);
  expect(first).toContain(verifier);
  expect(second).toBe(first);
  expect(later).not.toContain(verifier);
});

it("opens the page in the app's own task, where the icon finds it", async () => {
  await hostedSignInPage('https://study.example').open();
  expect(jest.mocked(openAuthSessionAsync).mock.lastCall?.[2]).toEqual({ createTask: false });
});
