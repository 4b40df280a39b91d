import { openAsSubscriber, press, wait } from './phone';

import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { fireEvent, screen } from 'expo-router/testing-library';

import { SECOND } from '@/domain/time';
import type { FakeBackend } from '@/tests/support/fakeBackend';
import { TEST_EMAIL } from '@/tests/support/testPlatform';

import { swipe } from './gestures';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

const { Light, Medium } = ImpactFeedbackStyle;
const haptics = () => jest.mocked(impactAsync).mock.calls.flat();

let backend: FakeBackend;

async function screenReader(word: string, actionName: string): Promise<void> {
  const card = screen.getByRole('group', { name: word });
  expect(card.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName }),
  );
  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } });
  await wait();
}

async function ratingsOnServer(): Promise<Record<string, number>> {
  await press('button', 'Done');
  await wait(10 * SECOND);
  const { logs } = backend.recordsOf(TEST_EMAIL);
  return Object.fromEntries(logs.map(({ itemId, rating }) => [itemId, rating]));
}

beforeEach(async () => {
  jest.mocked(impactAsync).mockClear();
  backend = await openAsSubscriber();
  await press('button', /^Start/);
});

it('plays a round by swiping, with a haptic for each answer', async () => {
  await swipe('cat', 300);
  await swipe('dog', -300);
  await swipe('dog', 300);
  await wait(4 * SECOND);
  await swipe('bird', 300);
  await press('button', 'Learn it');
  await swipe('fish', 300);

  expect(screen.getByText('4 new words met')).toBeOnTheScreen();
  expect(haptics()).toEqual([Light, Medium, Light, Light]);
  expect(await ratingsOnServer()).toEqual({ cat: 4, dog: 1, bird: 3, fish: 2 });
});

it('keeps the card after a short drag', async () => {
  await swipe('cat', 20);

  expect(screen.getByText('1 / 4')).toBeOnTheScreen();
  expect(haptics()).toEqual([]);
});

it("plays a round by a screen reader's actions, with a haptic for each answer", async () => {
  await screenReader('猫', 'known');
  await screenReader('犬', 'missed');
  await press('button', 'Continue');
  await screenReader('鳥', 'known');
  await screenReader('魚', 'activate');
  expect(screen.getByText('It is a fish.')).toBeOnTheScreen();
  await press('button', 'Got it');

  expect(haptics()).toEqual([Light, Medium, Light, Light]);
  expect(await ratingsOnServer()).toEqual({ cat: 4, dog: 1, bird: 4, fish: 2 });
});

it('takes a double tap as one answer, and two taps a second as two', async () => {
  await press('button', 'I know it');
  await press('button', 'I know it', 300);
  expect(screen.getByText('2 / 4')).toBeOnTheScreen();

  await press('button', 'I know it', 200);
  expect(screen.getByText('3 / 4')).toBeOnTheScreen();
});
