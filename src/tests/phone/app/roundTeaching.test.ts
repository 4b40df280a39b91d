import { aTap, launch, newPhone, NOW, openAsSubscriber, openTab, press, wait } from './phone';

import { fireEvent, screen, within } from 'expo-router/testing-library';

import type { DeckFile } from '@/domain/content/decks';
import type { Rating } from '@/domain/scheduling/records';
import { DAY, MINUTE, SECOND } from '@/domain/time';
import type { FakeBackend } from '@/tests/support/fakeBackend';
import { wordDeck } from '@/tests/support/testDecks';
import { subscribe, TEST_EMAIL } from '@/tests/support/testPlatform';

import { aLog } from '../../../../server/tests/support/fixtures';
import { swipe } from './gestures';
import { TEACHING_DECKS } from './words';

const [RIGHT, LEFT] = [300, -300];
let backend: FakeBackend;

const card = () => within(screen.getByTestId('card'));
const strip = () => within(screen.getByLabelText('Last answer'));
const start = () => press('button', /^Start/);
const logs = () => backend.recordsOf(TEST_EMAIL).logs;

type Past = [itemId: string, rating: Rating, daysAgo: number];

async function openAfter(past: Past[], decks: DeckFile[] = TEACHING_DECKS): Promise<void> {
  backend = (await newPhone()).backend;
  for (const deck of decks) backend.publish(deck);
  await subscribe(backend);
  await backend
    .as(backend.signIn(TEST_EMAIL).token)
    .uploadReviews(
      past.map(([itemId, rating, days]) => aLog({ itemId, rating, reviewedAt: NOW - days * DAY })),
    );
  launch();
  await wait(5 * SECOND);
}

it('teaches a first round, holds a miss, and ends in a second try that logs nothing', async () => {
  backend = await openAsSubscriber();
  await start();
  expect(card().getByText('Know it already?')).toBeOnTheScreen();
  await press('button', 'Add bookmark');
  expect(card().getByRole('button', { name: 'Remove bookmark' })).toBeOnTheScreen();
  await press('button', 'Learn it');
  expect(card().getByText('It is a cat.')).toBeOnTheScreen();
  await press('button', 'Got it');

  await swipe('dog', LEFT, 2);
  expect(card().getByText('It is a dog.')).toBeOnTheScreen();
  await press('button', 'Undo');
  expect(card().queryByText('It is a dog.')).toBeNull();
  await swipe('dog', LEFT);
  await wait(20 * SECOND);
  expect(screen.getByText('2 / 4')).toBeOnTheScreen();
  await press('button', 'Continue');
  await swipe('bird', RIGHT);
  await swipe('fish', RIGHT);

  expect(screen.getByText('4 new words met')).toBeOnTheScreen();
  expect(screen.getByLabelText('Just met: 2')).toBeOnTheScreen();
  await press('button', 'Try them again');
  await press('button', 'Again');
  await press('button', 'Continue');
  await press('button', 'Known');
  expect(screen.getByText('1 to go')).toBeOnTheScreen();
  // The strip now says "Known" too.
  fireEvent.press(screen.getAllByRole('button', { name: 'Known' }).at(-1)!, aTap());
  await wait();
  expect(screen.getByText('All 2 known')).toBeOnTheScreen();
  await press('button', 'Done');
  await wait(10 * SECOND);
  expect(logs().map(({ rating }) => rating)).toEqual([2, 1, 4, 4]);
});

it('teaches a tricky word beside its rival, lists it, and claims no recall of it', async () => {
  await openAfter([9, 8, 7, 6].map((days) => ['lend', 1, days]));
  await start();
  expect(screen.queryByText(/Swipe left if/)).toBeNull();
  expect(card().queryByText('Tricky')).toBeNull();
  await swipe('lend', LEFT);
  expect(card().getByText('Missed 5 times')).toBeOnTheScreen();
  expect(card().getByText(/is what the owner does/)).toBeOnTheScreen();
  await wait(15 * MINUTE);
  expect(strip().getByText('Due now')).toBeOnTheScreen();

  await press('button', 'End round');
  await openTab('Progress');
  await press('link', '5 misses');
  expect(await screen.findByLabelText('At your last answer: Missed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Since 08:40: Due now')).toBeOnTheScreen();
});

it("shows a pattern in the sentence whose turn it is, a hint's readings, and a kana's aids", async () => {
  await openAfter([
    ['want', 3, 90],
    ['spicy', 3, 30],
    ['shi', 3, 5],
  ]);
  await start();
  expect(screen.getByText(/Swipe left if/)).toBeOnTheScreen();
  expect(card().getByLabelText('〜たい、寝たい。')).toBeOnTheScreen();
  expect(card().queryByText('I want to sleep.')).toBeNull();
  await press('checkbox', 'Romaji');
  await swipe('want', RIGHT);
  for (const text of ['Verb stem + たい', '~tai', 'I want to sleep.'])
    expect(strip().getByText(text)).toBeOnTheScreen();

  expect(card().getByText('りょうり', { includeHiddenElements: true })).toBeOnTheScreen();
  const readings = () => strip().queryAllByText('ね', { includeHiddenElements: true }).length;
  const withFurigana = readings();
  await press('checkbox', 'Furigana');
  expect([withFurigana, readings()]).toEqual([1, 0]);
  await swipe('spicy', RIGHT);
  await press('button', 'Flip');
  expect(card().getByText('taxi')).toBeOnTheScreen();
  expect(card().getByLabelText('Easily mistaken for')).toHaveTextContent('シshinotツtsu');
});

it('says what a miss waits behind in a backlog, and when a back has more below', async () => {
  const deck = wordDeck('N5', 60, 2);
  await openAfter(
    deck.items.map(({ id }) => [id, 3, 20]),
    [deck],
  );
  await start();
  await press('button', 'Again');
  expect(strip().getByText('Due in 10 min, behind 59 cards')).toBeOnTheScreen();

  const meaning = card().getByText(/^N5 word \d+$/);
  const face = card().UNSAFE_getByProps({ scrollEventThrottle: 50 });
  fireEvent(face, 'layout', { nativeEvent: { layout: { height: 300 } } });
  fireEvent(face, 'contentSizeChange', 288, 420);
  expect(card().getByRole('button', { name: 'More' })).toBeOnTheScreen();
  fireEvent.scroll(meaning, { nativeEvent: { contentOffset: { y: 120 } } });
  expect(card().queryByRole('button', { name: 'More' })).toBeNull();
});
