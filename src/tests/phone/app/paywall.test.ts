import { openApp, press } from './phone';

import { screen } from 'expo-router/testing-library';

it('stays on the Paywall with a message when the purchase is cancelled', async () => {
  await openApp({ purchase: async () => 'cancelled' });
  await press('button', 'Subscribe');

  expect(screen.getByText('The purchase was cancelled.')).toBeOnTheScreen();
  expect(screen).toHavePathname('/paywall');
});

it('stays on the Paywall with a message when the store fails, and can be tried again', async () => {
  const backend = await openApp();
  backend.offline = true;
  await press('button', 'Subscribe');

  expect(screen.getByText(/^The store cannot be reached/)).toBeOnTheScreen();
  expect(screen).toHavePathname('/paywall');

  backend.offline = false;
  await press('button', 'Subscribe');
  expect(screen).toHavePathname('/');
});
