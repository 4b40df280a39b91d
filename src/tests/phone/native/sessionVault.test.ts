import { sessionVault } from '@/infrastructure/account/sessionVault';

const mockKeychain = new Map<string, string>();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockKeychain.delete(key),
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
