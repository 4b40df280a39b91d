import { launch, newPhone, wait } from './phone';

import { act, screen } from 'expo-router/testing-library';

import { SECOND } from '@/domain/time';
import { subscribe } from '@/tests/support/testPlatform';

it('never offers Subscribe to a subscriber whose session has outlived a reinstall', async () => {
  const { backend } = await newPhone();
  await subscribe(backend);
  backend.delayMs = 2 * SECOND;
  launch();
  await wait(SECOND);
  expect(screen.getByText(/^Checking/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();

  await wait(30 * SECOND);
  expect(await screen.findByRole('button', { name: /^Start/ })).toBeOnTheScreen();
});

it('stays signed in when started with the keychain locked, and opens once it is not', async () => {
  const phone = await newPhone();
  await subscribe(phone.backend);
  jest.spyOn(phone.vault, 'read').mockRejectedValueOnce(new Error('Locked'));
  launch();
  await wait();
  expect(screen.queryByRole('button', { name: /^Sign in/ })).toBeNull();
  expect(screen.queryByRole('button', { name: /^Start/ })).toBeNull();

  await act(() => phone.emit('foreground'));
  expect(await screen.findByRole('button', { name: /^Start/ })).toBeOnTheScreen();
});
