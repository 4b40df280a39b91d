import { launch, newPhone, openTab, press, wait } from './phone';

import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { SECOND } from '@/domain/time';
import { wordDeck } from '@/tests/support/testDecks';
import { subscribe } from '@/tests/support/testPlatform';

const OUT_OF_SIGHT = { includeHiddenElements: true };

async function openWithN4() {
  const phone = await newPhone();
  phone.backend.publish(wordDeck('N4', 1));
  await subscribe(phone.backend);
  launch();
  await screen.findByRole('button', { name: /^Start/ });
  await openTab('Settings');
  await press('button', 'Download N4');
  await openTab('Study');
  return phone;
}

async function finishRound(): Promise<void> {
  await press('button', /^Start/);
  for (let card = 0; card < 4; card++) await press('button', /^(Known|I know it)$/);
  await wait(SECOND);
}

it('draws only the tops of Progress and of an item ahead, and the rest once they are opened', async () => {
  await openWithN4();
  await finishRound();
  expect(screen.getByText('Next 14 days', OUT_OF_SIGHT)).toBeTruthy();
  expect(screen.getByLabelText('Listen: 魚です。', OUT_OF_SIGHT)).toBeTruthy();
  for (const below of ['Mastery', 'Past answers'])
    expect(screen.queryByText(below, OUT_OF_SIGHT)).toBeNull();

  await press('link', /cat/);
  expect(screen).toHavePathname('/item/cat');
  expect(screen.getByText('It is a cat.')).toBeOnTheScreen();
  expect(await screen.findByText('Past answers')).toBeOnTheScreen();
  await press('button', 'Back');
  await press('button', 'Done');
  await openTab('Progress');
  expect(screen.getByLabelText('Day streak: 1')).toBeOnTheScreen();
  expect(screen.getByText('Mastery')).toBeOnTheScreen();
});

it("never shows the item drawn ahead while a linked item's deck is being read", async () => {
  const { deckFiles } = await openWithN4();
  await finishRound();
  const read = deckFiles.read.bind(deckFiles);
  jest.spyOn(deckFiles, 'read').mockImplementation(async (path) => {
    await new Promise((resolve) => setTimeout(resolve, SECOND));
    return read(path);
  });
  act(() => router.push('/item/n4-word-1'));
  await wait();
  expect(screen).toHavePathname('/item/n4-word-1');
  expect(screen.queryByText('It is a fish.')).toBeNull();
  expect(screen.queryByText('N4 word 1')).toBeNull();
  await wait(SECOND);
  expect(screen.getByText('N4 word 1')).toBeOnTheScreen();
});

it('keeps nothing that it drew ahead after a sign-out', async () => {
  await openWithN4();
  await finishRound();
  await press('button', 'Done');
  await openTab('Settings');
  await press('button', 'Sign out');
  await wait(SECOND);
  expect(screen).toHavePathname('/welcome');
  for (const text of ['It is a fish.', 'Next 14 days'])
    expect(screen.queryByText(text, OUT_OF_SIGHT)).toBeNull();
});
