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

describe('started by the sign-in return link', () => {
  it('finishes a sign-in that an ended process began', async () => {
    const phone = await newPhone();
    await phone.vault.write(null);
    launch(`/signed-in?code=${await phone.signInPage.open()}`);
    await wait(SECOND);
    expect(screen).toHavePathname('/paywall');
  });

  // Android starts a recreated Activity with the last link that it was given.
  it('opens Home when that link has been used', async () => {
    await subscribe((await newPhone()).backend);
    launch('/signed-in?code=used');
    await wait(SECOND);
    expect(await screen.findByRole('button', { name: /^Start/ })).toBeOnTheScreen();
  });
});
