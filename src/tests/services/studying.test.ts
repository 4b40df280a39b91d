/** @jest-environment ./src/tests/support/timeZoneEnvironment.js */
import fc from 'fast-check';

import { swipeDirection } from '@/domain/round/swipe';
import { forecastAt, progressByLevel } from '@/domain/study/progress';
import { scheduleOf } from '@/domain/study/schedule';
import { poolOf } from '@/domain/study/selection';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';

import { Phone, settle, withStillTimers } from '../support/phoneUnderTest';
import { TestClock } from '../support/testClock';
import { wordDeck } from '../support/testDecks';
import { TEST_EMAIL } from '../support/testPlatform';

declare const setTimeZone: (zone: string) => void;

withStillTimers();
let phone: Phone;
const uploaded = () => phone.backend.recordsOf(TEST_EMAIL).logs;
beforeEach(async () => {
  setTimeZone('Europe/Berlin');
  phone = await Phone.signedIn();
});

it.each([
  ['a long drag', { x: 130, y: 10, speedX: 0 }, 1],
  ['a flick', { x: -50, y: 0, speedX: -900 }, -1],
  ['a short drag', { x: 60, y: 0, speedX: 100 }, 0],
  ['a drag flicked back', { x: 150, y: 0, speedX: -900 }, 0],
  ['30 across and 200 down', { x: 30, y: 200, speedX: 900 }, 0],
])('reads %s', (_, drag, direction) => expect(swipeDirection(drag, 390)).toBe(direction));

describe('answering', () => {
  it('stores one log when two swipe events arrive for one card', async () => {
    await phone.start();
    const { id } = phone.rounds.turn!;
    await Promise.all([phone.rounds.answer(id, true), phone.rounds.answer(id, true)]);
    expect(phone.data.unsynced).toHaveLength(1);
  });

  it('does not count time in the background, and counts 60 s at most', async () => {
    await phone.start();
    phone.clock.advance(SECOND);
    await phone.platform.emit('background');
    phone.clock.advance(90 * MINUTE);
    await phone.platform.emit('foreground');
    await phone.swipe(true, SECOND);
    await phone.swipe(true, HOUR);
    expect(phone.data.unsynced.map(({ responseMs }) => responseMs)).toEqual([2000, 60_000]);
  });

  it('keeps the true duration and the order when the clock goes back during a card', async () => {
    await phone.study(1, false);
    phone.clock.advance(11 * MINUTE);
    const [itemId] = await phone.start();
    phone.clock.set(phone.clock.now() - HOUR);
    await phone.swipe(true, 5000);
    const [{ responseMs, reviewedAt }] = phone.data.unsynced;
    expect(responseMs).toBe(5000);
    expect(reviewedAt).toBeGreaterThan(uploaded()[0]!.reviewedAt);
    expect(phone.cards.get(itemId!)).toMatchObject({ state: 'review', reps: 2 });
  });

  it('keeps the card, and says so, when the answer cannot be stored', async () => {
    const [itemId] = await phone.start();
    phone.platform.store.failAfter(0);
    expect(await phone.swipe()).toBe(false);
    expect([phone.rounds.turn?.itemId, phone.rounds.store.getState().saveFailed]).toEqual([
      itemId,
      true,
    ]);
    phone.platform.store.mend();
    expect(await phone.swipe()).toBe(true);
  });

  it('turns the last answer into Again', async () => {
    const [itemId] = await phone.start();
    await phone.swipe();
    await phone.rounds.markWrong();
    await phone.restart();
    expect(uploaded()).toMatchObject([{ itemId, rating: 1 }]);
  });
});

describe('undo', () => {
  it('restores all state, from the Summary too', async () => {
    await phone.study(4, false);
    phone.clock.advance(HOUR);
    const state = () => [
      scheduleOf(phone.data),
      phone.home.fresh,
      phone.home.doneToday,
      new Map(phone.platform.store.values),
      phone.rounds.turn?.itemId,
    ];
    const swipes = fc.array(fc.boolean(), { minLength: 1, maxLength: 10, size: 'max' });
    const undoing = fc.asyncProperty(swipes, async (knowns) => {
      expect(await phone.start()).toHaveLength(10);
      const before = [];
      for (const known of knowns) {
        before.push(state());
        await phone.swipe(known);
      }
      while (await phone.rounds.undo()) expect(state()).toEqual(before.pop());
      expect(before).toEqual([]);
      await phone.rounds.leave();
      await settle();
    });
    await fc.assert(undoing, { seed: 2027, numRuns: 30, examples: [[Array(10).fill(true)]] });
  });

  it('brings the card back with its flip and its time', async () => {
    await phone.start();
    phone.rounds.flip();
    await phone.swipe(true, 2000);
    phone.clock.advance(9000);
    await phone.rounds.undo();
    await phone.swipe(true, 500);
    expect(phone.data.unsynced).toMatchObject([{ flipped: true, responseMs: 2500, rating: 2 }]);
  });

  it.each<[string, () => unknown]>([
    ['leaving', () => phone.rounds.leave()],
    ['the background', () => phone.platform.emit('background')],
    ['reconnecting', () => phone.platform.emit('reconnected')],
    ['a restart', () => phone.restart()],
    ['two idle minutes', () => jest.advanceTimersByTime(2 * MINUTE)],
  ])('holds answers back until %s', async (_, release) => {
    await phone.start();
    await phone.swipe();
    await phone.platform.emit('covered');
    await phone.sync();
    expect(uploaded()).toEqual([]);
    await release();
    await settle();
    expect(uploaded()).toHaveLength(1);
    expect(await phone.rounds.undo()).toBe(false);
  });
});

describe('what is offered', () => {
  it('is new cards in teaching order, kana first and grammar among the words', async () => {
    await phone.account.settings.change(() => ({ activeLevels: ['N5', 'KANA'] }));
    await settle();
    const words = (...numbers: number[]) => numbers.map((number) => `n5-word-${number}`);
    expect(await phone.start()).toEqual([
      'kana-a',
      'kana-i',
      'kana-u',
      ...words(1, 2, 3, 4, 5),
      'n5-pattern-1',
      ...words(6),
    ]);
  });

  it('is due cards first, the least likely to be recalled before the rest, and 20 at most', async () => {
    await phone.account.settings.change(() => ({ dailyNewLimit: 50 }));
    const [known, missed] = await phone.start();
    await phone.swipe(true);
    await phone.swipe(false);
    phone.clock.advance(2 * DAY);
    const round = await phone.start();
    expect([round.length, ...round.slice(0, 2)]).toEqual([20, missed, known]);
  });

  it('is only reviews from a level that is switched off', async () => {
    await phone.study(3);
    await phone.account.settings.change(() => ({ activeLevels: [] }));
    phone.clock.advance(DAY);
    expect([phone.home.due.length, phone.home.fresh.length]).toEqual([3, 0]);
  });
});

describe('days', () => {
  it('are still the same day in Berlin at 23:28 when summer time ends', async () => {
    phone = await Phone.signedIn(undefined, new TestClock(Date.parse('2027-10-31T00:10+02:00')));
    await phone.study(4);
    phone.clock.set(Date.parse('2027-10-31T04:10+01:00'));
    await phone.study(6);
    phone.clock.set(Date.parse('2027-10-31T23:28+01:00'));
    expect(phone.home).toMatchObject({ fresh: [], doneToday: 10, streak: 1 });
    // Cards answered at night are due at midnight by summer time, which is 23:00 by winter time.
    expect(
      forecastAt(poolOf(phone.data), phone.clock.now())
        .map(({ count }) => count)
        .slice(0, 3),
    ).toEqual([4, 6, 0]);
  });

  it("reset the limit at Tokyo's midnight after a flight from Berlin", async () => {
    await phone.study(10);
    setTimeZone('Asia/Tokyo');
    phone.clock.set(Date.parse('2027-03-01T23:59+09:00'));
    expect(phone.home.fresh).toHaveLength(0);
    phone.clock.advance(2 * MINUTE);
    expect(phone.home.fresh).toHaveLength(10);
  });

  it('make a streak of 100 from 100 days of 50 reviews, which lasts until the next day ends', async () => {
    phone.backend.publish(wordDeck('N5', 5000, 2));
    await phone.account.settings.change(() => ({ dailyNewLimit: 50 }));
    await settle();
    for (let day = 0; day < 100; day++) {
      for (const count of [20, 20, 10]) await phone.study(count);
      expect(phone.home.doneToday).toBe(50);
      phone.clock.set(new Date(2027, 2, day + 2, 12).getTime());
    }
    expect(phone.home.streak).toBe(100);
    const mastered = [...phone.cards.values()].filter(
      ({ state, stability }) => state === 'review' && stability >= 21,
    );
    expect(mastered.length).toBeGreaterThan(0);
    expect(progressByLevel(poolOf(phone.data), ['N5'])).toMatchObject([
      { total: 5003, mastered: mastered.length },
    ]);
    phone.clock.advance(DAY);
    expect(phone.home.streak).toBe(0);
  });
});
