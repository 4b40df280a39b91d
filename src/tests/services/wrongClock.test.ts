import fc from 'fast-check';

import { checkClock, trueTime } from '@/domain/sync/trueTime';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { Phone, settle, withStillTimers } from '@/tests/support/phoneUnderTest';
import { TestClock } from '@/tests/support/testClock';
import { TEST_EMAIL } from '@/tests/support/testPlatform';

withStillTimers();

let serverClock;
let phone;

beforeEach(async () => {
  const first = await Phone.signedIn();
  serverClock = first.clock;
  phone = await Phone.signedIn(first, new TestClock());
});

function pass(duration) {
  serverClock.advance(duration);
  phone.clock.advance(duration);
}

it('keeps the limit, the schedule and the streak on a clock that is a day fast', async () => {
  phone.clock.set(serverClock.now() + DAY);
  await phone.restart();
  for (let round = 0; round < 3; round++) await phone.study(20);

  expect(phone.backend.recordsOf(TEST_EMAIL).logs).toHaveLength(10);
  expect(phone.home).toMatchObject({ due: [], fresh: [], doneToday: 10, streak: 1 });
  expect(phone.account.clock.isDeviceWrong()).toBe(true);

  phone.clock.set(serverClock.now());
  await phone.sync();
  expect(phone.account.clock.isDeviceWrong()).toBe(false);
});

it('asks the server when the clock is set with the app open', async () => {
  await phone.study(10);
  phone.clock.set(serverClock.now() + DAY);
  phone.account.clock.now();
  await settle();
  expect(phone.home).toMatchObject({ due: [], fresh: [], doneToday: 10 });
});

it('masters nothing after an offline round on a clock that was reset to 2020', async () => {
  phone.backend.offline = true;
  phone.clock.set(new Date(2020, 0, 1).getTime());
  await phone.restart();
  expect(phone.account.clock.isDeviceWrong()).toBe(true);
  await phone.study(10);

  pass(DAY);
  phone.clock.set(serverClock.now());
  phone.backend.offline = false;
  await phone.restart();
  await phone.study(10);

  const reviewed = [...phone.cards.values()].filter(({ reps }) => reps === 2);
  expect(reviewed).toHaveLength(10);
  for (const { stability } of reviewed) expect(stability).toBeCloseTo(4.8, 0);
  expect(phone.home.streak).toBe(2);
});

it('keeps correcting a clock that is a day slow, through days offline', async () => {
  phone.clock.set(serverClock.now() - DAY);
  await phone.restart();
  phone.backend.offline = true;
  pass(3 * DAY);
  await phone.restart();
  expect(phone.account.clock.now()).toBe(serverClock.now());
  expect(phone.account.clock.isDeviceWrong()).toBe(true);
});

it('is never before the last check, nor far ahead of the truth, on a clock left alone or put right', () => {
  const span = fc.integer({ min: -3000 * 24, max: 3000 * 24 }).map((hours) => hours * HOUR);
  const property = fc.property(span, fc.nat(60 * DAY), fc.boolean(), (error, later, isPutRight) => {
    const checkedAt = serverClock.now();
    const check = checkClock(checkedAt + error, checkedAt);
    const truth = checkedAt + later;
    const deviceTime = truth + (isPutRight ? 0 : error);

    const afterRestart = trueTime(deviceTime, check, 0);
    expect(afterRestart).toBeGreaterThanOrEqual(checkedAt);
    expect(afterRestart).toBeLessThanOrEqual(truth + (isPutRight ? 2 * DAY : 0));
    expect(Math.abs(trueTime(deviceTime, check, later) - truth)).toBeLessThan(MINUTE);
  });
  fc.assert(property, { seed: 1 });
});
