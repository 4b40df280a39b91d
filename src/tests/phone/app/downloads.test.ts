import { openAsSubscriber, openTab, press, wait } from './phone';

import { screen } from 'expo-router/testing-library';

import type { DeckFile } from '@/domain/content/decks';
import { wordDeck } from '@/tests/support/testDecks';

async function publish(...decks: object[]): Promise<void> {
  const backend = await openAsSubscriber();
  for (const deck of decks) backend.publish(deck as DeckFile);
  await openTab('Settings');
  await press('button', 'Sync now');
  await wait();
}

const damaged = (deck: DeckFile) => ({ ...deck, items: [{ id: `${deck.id}-item` }] });

it('says that a level still works when its update has failed', async () => {
  await publish(damaged(wordDeck('N5', 1, 2)));
  expect(screen.getByText('The update failed. You can still study this level')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry N5' })).toBeOnTheScreen();
});

it('asks for a newer app, and offers no Retry, for a deck in a later format', async () => {
  await publish({ ...wordDeck('N5', 1, 2), format: 99 });
  expect(screen.getByText(/^Update the app/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Retry|Update) N5/ })).toBeNull();
});

it('removes a level of which only one deck has arrived', async () => {
  const words = wordDeck('N4', 1);
  await publish(words, damaged({ ...words, id: 'n4-grammar', kind: 'grammar' } as DeckFile));
  await press('button', 'Download N4');
  expect(screen.getByText('The download failed')).toBeOnTheScreen();
  await press('button', 'Remove N4');
  expect(screen.getByRole('button', { name: 'Download N4' })).toBeOnTheScreen();
});
