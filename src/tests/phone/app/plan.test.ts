import { openAsSubscriber, press, wait } from './phone';

import { fireEvent, screen } from 'expo-router/testing-library';

import { SECOND } from '@/domain/time';
import { TEST_EMAIL } from '@/tests/support/testPlatform';

// The calendar is a native view, which the presets do not have.
jest.mock('@expo/ui/community/datetime-picker', () => ({
  DateTimePicker: require('react-native').View,
}));

it('plans for a date picked in the calendar, and checks a level from Home', async () => {
  const backend = await openAsSubscriber();
  await wait(SECOND);
  expect(screen.getByText(/you meet the last card of N5/)).toBeOnTheScreen();

  await press('button', /Set an exam date/);
  await press('button', /Another date/);
  fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, new Date(2027, 5, 13));
  await wait(SECOND);
  expect(screen.getByText(/to review before your exam on 13 Jun 2027/)).toBeOnTheScreen();

  await press('button', 'Back');
  await press('button', 'Check what you know of N5');
  await press('button', /Known/);
  await press('button', 'End round');
  await wait(SECOND);
  expect(backend.recordsOf(TEST_EMAIL).logs).toMatchObject([{ checked: true }]);
});
