import { NOW, openAsSubscriber, openTab, press, wait } from './phone';

import { fireEvent, screen } from 'expo-router/testing-library';

import { DAY } from '@/domain/time';
import { notificationCenter } from '@/tests/support/fakeNotifications';

const reminderSwitch = () => screen.getByLabelText('Daily reminder');
// The native switch takes `value` on iOS and `on` on Android.
const isSwitchedOn = () => reminderSwitch().props.value ?? reminderSwitch().props.on;

async function setReminder(hour: number): Promise<void> {
  await openTab('Settings');
  fireEvent.changeText(await screen.findByLabelText('Hour'), String(hour));
  await wait();
  fireEvent(reminderSwitch(), 'valueChange', true);
  await wait();
}

it("acceptance 8: one review cancels that day's reminder", async () => {
  await openAsSubscriber();
  await setReminder(9);
  expect(isSwitchedOn()).toBe(true);
  expect(notificationCenter.hoursOn(NOW)).toEqual([9]);

  await openTab('Study');
  await press('button', /^Start/);
  await press('button', 'I know it');

  expect(notificationCenter.hoursOn(NOW)).toEqual([]);
  expect(notificationCenter.hoursOn(NOW + DAY)).toEqual([9]);
});

it('turns the toggle off and shows the hint when permission is denied', async () => {
  await openAsSubscriber();
  notificationCenter.answer = 'denied';
  await setReminder(9);

  expect(isSwitchedOn()).toBe(false);
  expect(screen.getByText(/Allow them in system settings/)).toBeOnTheScreen();
  expect(notificationCenter.firings()).toEqual([]);
});
