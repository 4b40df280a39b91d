import { DEFAULT_WEIGHTS } from '@/domain/scheduling';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';
import { suggestionFor } from '@/features/home/services/suggestion';
import { finishWordsOf, verdictOf } from '@/features/plan/services/planWords';
import { tuningStatus } from '@/features/settings/services/tuningStatus';
import { strings } from '@/strings';

import { manyLogs } from '../../../server/tests/support/fixtures';
import { upload } from '../../../server/tests/support/requests';
import { Phone, settle, withStillTimers } from '../support/phoneUnderTest';
import { wordDeck } from '../support/testDecks';
import { TEST_EMAIL } from '../support/testPlatform';

withStillTimers();
let phone: Phone;
beforeEach(async () => {
  phone = await Phone.signedIn();
  phone.backend.publish(wordDeck('N5', 1197, 2));
  await phone.sync();
});

const change = async (settings) => {
  await phone.account.settings.change(() => settings);
  await settle();
};
const suggested = () => suggestionFor(phone.data, phone.clock.now());

async function wait(ms: number) {
  phone.clock.advance(ms);
  await jest.advanceTimersByTimeAsync(ms);
  await settle();
}

const inView = () => true;

async function planOf({ account: { planner } } = phone) {
  await Promise.all([planner.refresh(inView), jest.advanceTimersByTimeAsync(SECOND)]);
  return planner.store.getState()!;
}

/** Each word answered on so many days in a row, the last of them `daysAgo`. */
async function haveAnswered(words: number, days: number, daysAgo: number, rating = 4) {
  const logs = manyLogs(words * days, (index) => ({
    itemId: `n5-word-${1 + (index % words)}`,
    reviewedAt: phone.clock.now() - (daysAgo + Math.floor(index / words)) * DAY,
    rating,
  }));
  await upload(phone.account, logs);
  await phone.sync();
}

describe('the plan', () => {
  it.each([
    [{}, 'At 10 new cards a day, you meet the last card of N5 on 28 Jun 2027.', null],
    [
      { examDate: '2027-12-05' },
      /28 Jun/,
      /^That leaves 22 weeks to review before your exam on 5 Dec 2027\.$/,
    ],
    [{ examDate: '2027-07-04' }, /28 Jun/, /^That leaves only 6 days .* learn 12 a day\.$/],
    [
      { examDate: '2027-04-04' },
      /28 Jun/,
      /^That is 12 weeks after .* Even 50 a day is not enough/,
    ],
    [{ examDate: '2027-03-10' }, /28 Jun/, /reviews matter more than new cards\.$/],
    [{ examDate: '2027-03-01' }, /28 Jun/, /^Your exam is today/],
    [{ examDate: '2027-02-28' }, /28 Jun/, null],
    [
      { examDate: '2027-07-04', dailyNewLimit: 0 },
      /0 a day, with 1,200 still/,
      /learn 12 a day\.$/,
    ],
    [{ activeLevels: ['N4'] }, /last card of N4 today/, null],
    [{ activeLevels: [] }, /^No level is on/, null],
  ])('puts %j into words', async (settings, finish, verdict) => {
    await change(settings);
    const plan = await planOf();
    expect(finishWordsOf(plan)).toMatch(finish);
    expect(verdictOf(plan)).toEqual(verdict && expect.stringMatching(verdict));
  });

  it("goes by the learner's answers, offline too, and is the same on a second device", async () => {
    await change({ examDate: '2027-07-04' });
    await haveAnswered(65, 3, 1, 2);
    expect((await planOf()).habits.areOwn).toBe(false);

    phone.backend.offline = true;
    await phone.study(20);
    const offline = await planOf();
    expect(offline.habits.areOwn).toBe(true);
    phone.backend.offline = false;
    await phone.sync();
    expect(await planOf()).toEqual(offline);
    expect(await planOf(await Phone.signedIn(phone))).toEqual(offline);
  });

  it('is worked out only when something has changed, and a later request replaces an earlier', async () => {
    const first = await planOf();
    await phone.sync();
    expect(await planOf()).toBe(first);

    const shown: number[] = [];
    phone.account.planner.store.subscribe((plan) => shown.push(plan!.current.pace));
    await change({ dailyNewLimit: 11 });
    phone.account.planner.refresh(inView);
    await change({ dailyNewLimit: 12 });
    await planOf();
    expect(shown).toEqual([12]);
  });

  it('is not worked out for a screen that has been left, until one asks again', async () => {
    const { planner } = phone.account;
    let isInView = true;
    planner.refresh(() => isInView);
    isInView = false;
    await jest.advanceTimersByTimeAsync(SECOND);
    expect(planner.store.getState()).toBeNull();

    expect((await planOf()).current.pace).toBe(10);
  });

  it('moves by the days that were missed', async () => {
    await planOf();
    phone.clock.advance(3 * DAY);
    expect(finishWordsOf(await planOf())).toMatch(/on 1 Jul 2027/);
  });
});

describe("Home's suggestion", () => {
  it('asks where to start until there is an answer or a choice', async () => {
    expect(suggested()).toEqual({ kind: 'startingPoint' });
    await change({ activeLevels: ['N4'] });
    expect(suggested()).toBeUndefined();
    await change({ activeLevels: ['N5'] });
    await phone.study(1);
    expect(suggested()).toBeUndefined();
  });

  it('asks for the next exam from the day after one', async () => {
    await phone.study(1);
    await change({ examDate: '2027-03-01' });
    expect(suggested()).toBeUndefined();
    phone.clock.advance(DAY);
    expect(suggested()).toEqual({ kind: 'examPassed', examDate: '2027-03-01' });
  });

  it('gives a backlog a target, and counts towards it', async () => {
    await haveAnswered(585, 1, 14);
    await phone.study(20);
    expect(suggested()).toEqual({ kind: 'catchUp', target: 120, done: 20 });
  });

  it('offers tuning, fetches its result unasked, and says once what it changed', async () => {
    await haveAnswered(100, 11, 0);
    expect(suggested()).toEqual({ kind: 'offerTuning' });
    await change({ tuneToMemory: true });
    await wait(2 * SECOND);
    expect(suggested()).toEqual({ kind: 'tuning' });

    await phone.backend.setWeights(
      TEST_EMAIL,
      DEFAULT_WEIGHTS.map((weight, index) => ([3, 8].includes(index) ? 0.1 : weight)),
    );
    const fittedAt = phone.clock.now();
    await wait(4 * SECOND);
    expect(suggested()).toMatchObject({
      kind: 'tuned',
      change: { mastered: { before: 100, after: 0 } },
    });
    await phone.account.settings.remember({ seenFitAt: fittedAt });
    expect(suggested()).toBeUndefined();

    const { lastSyncAt } = phone.data.profile;
    await wait(MINUTE);
    expect(phone.data.profile.lastSyncAt).toBe(lastSyncAt);
  });

  it('neither promises nor waits for a tuning that the server has given up', async () => {
    await haveAnswered(100, 11, 0);
    await change({ tuneToMemory: true });
    const { api } = phone.account;
    const { getChanges } = api;
    api.getChanges = async (...args) => {
      const page = await getChanges(...args);
      return { ...page, tuning: { ...page.tuning, failedAt: phone.clock.now() } };
    };
    await wait(2 * SECOND);
    const { lastSyncAt } = phone.data.profile;
    await wait(MINUTE);
    expect([suggested(), phone.data.profile.lastSyncAt]).toEqual([undefined, lastSyncAt]);

    const status = () => tuningStatus(phone.data, phone.clock.now());
    expect(status()).toMatch(/^Tuning failed/);
    phone.backend.offline = true;
    await change({ tuneToMemory: false });
    await change({ tuneToMemory: true });
    expect(status()).toBe(strings.settings.tuneWaiting);
  });
});

describe('Home', () => {
  it('holds new cards back in a backlog, until a round has room for them', async () => {
    await haveAnswered(130, 1, 14);
    expect([suggested()?.kind, phone.home.holdsFresh]).toEqual(['catchUp', true]);
    for (let round = 0; round < 6; round++) await phone.study(20);
    expect([suggested()?.kind, phone.home.holdsFresh]).toEqual(['catchUp', false]);
  });

  it('holds none back on an ordinary day of several rounds', async () => {
    await haveAnswered(60, 1, 14);
    expect(phone.home.holdsFresh).toBe(false);
  });

  it.each([
    [{ activeLevels: ['KANA', 'N5'] }, ['KANA']],
    [{ activeLevels: ['N4'] }, ['N4']],
    [{ activeLevels: ['N5', 'N4'] }, []],
    [{ activeLevels: ['N4'], dailyNewLimit: 0 }, []],
  ])('with %j and only N5 on the device, lacks %j for today', async (settings, lacking) => {
    phone.backend.offline = true;
    await change(settings);
    expect(phone.home.lackingLevels).toEqual(lacking);
  });

  it('lacks a level that is switched off while it has reviews due', async () => {
    await haveAnswered(1, 1, 14);
    await change({ activeLevels: [] });
    await phone.account.downloads.removeLevel('N5');
    expect(phone.home.lackingLevels).toEqual(['N5']);
  });
});

describe('when nothing is due', () => {
  it('Home knows the new cards that midnight brings', async () => {
    await phone.study(10);
    expect(phone.home.freshTomorrow).toBe(10);
    await change({ activeLevels: [] });
    expect(phone.home.freshTomorrow).toBe(0);
  });

  it.each([
    [59 * MINUTE, 'in 59\u00a0min'],
    [47 * HOUR, 'in 47\u00a0h'],
    [48 * HOUR, 'in 2 days'],
    [136 * HOUR, 'in 6 days'],
    [1563 * HOUR, 'in 65 days'],
  ])('a wait of %i ms reads "%s"', (ms, words) => {
    const noon = new Date(2027, 5, 1, 12).getTime();
    expect(strings.when.countdown(noon + ms, noon)).toBe(words);
  });

  it('only the first of the later cards is given a time', () => {
    expect(strings.home.laterToday(31, '00:40')).toBe('31 more today, the first at 00:40');
  });
});
