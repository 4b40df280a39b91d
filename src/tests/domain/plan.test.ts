import fc from 'fast-check';

import { MAX_DAILY_NEW } from '@/domain/account/settings';
import { todaysTarget } from '@/domain/plan/catchUp';
import { nextSittings } from '@/domain/plan/examDates';
import { ANSWERS_FOR_HABITS, ASSUMED_HABITS, habitsOf } from '@/domain/plan/habits';
import { dayOfCard, newCardsByDay, paceToFinishBy } from '@/domain/plan/intake';
import { finalRecall } from '@/domain/plan/outlook';
import { makePlan, REVIEW_DAYS } from '@/domain/plan/plan';
import { finish } from '@/domain/plan/work';
import { historiesOf } from '@/domain/scheduling/recallSample';
import { dayNumberOfDate } from '@/domain/scheduling/studyDays';
import { workloadAt } from '@/domain/study/selection';
import { DAY, HOUR, MINUTE } from '@/domain/time';

import { planOn } from '../../../bench/simulate/exam';
import { LEARNERS } from '../../../bench/simulate/learners';
import { Life } from '../../../bench/simulate/life';
import { aLog, manyLogs } from '../../../server/tests/support/fixtures';

const SEEDED = { seed: 2027, numRuns: 200 };

function lived(
  days: number,
  { learner = LEARNERS.slow, wordCount = 700, dailyNewLimit = 10 } = {},
) {
  const life = new Life(learner, { seed: 5, days: 120, wordCount, dailyNewLimit });
  for (let day = 0; day < days; day++) life.sit(day);
  return life;
}

it.each([
  ['2027-01-10', ['2027-07-04', '2027-12-05']],
  ['2027-07-03', ['2027-07-04', '2027-12-05']],
  ['2027-07-04', ['2027-12-05', '2028-07-02']],
  ['2029-12-31', ['2030-07-07', '2030-12-01']],
])('offers the sittings after %s', (today, sittings) => {
  expect(nextSittings(dayNumberOfDate(today))).toEqual(sittings);
});

describe('the pace of new cards', () => {
  const anyIntake = fc.record({
    unseen: fc.integer({ min: 1, max: 400 }),
    startedToday: fc.nat(60),
    daysBehind: fc.uniqueArray(fc.nat(20), { maxLength: 6 }).map((days) => new Set(days)),
  });

  it('finishes on the last day that brings a card', () => {
    fc.assert(
      fc.property(anyIntake, fc.integer({ min: 1, max: MAX_DAILY_NEW }), (intake, pace) => {
        const met = newCardsByDay(pace, intake, 450);
        expect(met.reduce((sum, count) => sum + count)).toBe(intake.unseen);
        expect(dayOfCard(intake.unseen, pace, intake)).toBe(met.findLastIndex(Boolean));
        expect([...intake.daysBehind].filter((day) => met[day])).toEqual([]);
      }),
      SEEDED,
    );
  });

  it('is the lowest that is in time, or none', () => {
    fc.assert(
      fc.property(anyIntake, fc.integer({ min: -5, max: 60 }), (intake, day) => {
        const isInTime = (pace: number) =>
          (dayOfCard(intake.unseen, pace, intake) ?? Infinity) <= day;
        const pace = paceToFinishBy(day, intake);
        if (pace) expect([isInTime(pace - 1), isInTime(pace)]).toEqual([false, true]);
        else expect(isInTime(MAX_DAILY_NEW)).toBe(false);
      }),
      SEEDED,
    );
  });
});

describe('habits', () => {
  const habitsFrom = (logs) => finish(habitsOf(historiesOf(logs), null));
  const firstAnswers = (count: number, values = {}) =>
    manyLogs(count, (index) => ({ itemId: `word-${index}`, ...values }));

  it('are assumed until there are enough answers, of which a check gives none', () => {
    const checked = firstAnswers(500, { checked: true }).map((log) => ({ ...log, itemId: log.id }));
    expect(habitsFrom([...firstAnswers(ANSWERS_FOR_HABITS - 1), ...checked])).toBe(ASSUMED_HABITS);
    expect(habitsFrom(firstAnswers(ANSWERS_FOR_HABITS))).toMatchObject({
      areOwn: true,
      knownMs: 5000,
    });
  });

  it('tell a forgetful learner from one who flips what they know', () => {
    const forgetful = habitsFrom(lived(20, { learner: LEARNERS.forgetful }).account.logs);
    const flipping = habitsFrom(lived(20, { learner: LEARNERS.flipping }).account.logs);
    expect(forgetful.missOdds.longGap).toBeGreaterThan(1.3);
    expect(flipping.missOdds.shortGap).toBeLessThan(0.6);
    expect(flipping.passRatings[1]).toBeGreaterThan(0.95);
  });

  it('follow the latest answers', () => {
    const earlier = firstAnswers(3000, { responseMs: 20_000, reviewedAt: DAY });
    const later = earlier.slice(1000).map(({ itemId }) => aLog({ itemId, responseMs: 1000 }));
    expect(habitsFrom([...earlier, ...later]).knownMs).toBeCloseTo(2000, -2);
  });
});

describe('a plan', () => {
  it('foretells the finish, the minutes and the recall of a learner who follows it', () => {
    const life = lived(25);
    const { pace, finishDay, minutes } = planOn(life, 25, 80).exam!.suggested!;
    const recall = finalRecall(planOn(life, 25, 80).exam!.suggested!);
    expect(pace).toBe(13);

    life.pool.settings.dailyNewLimit = pace;
    life.sit(25);
    let spent = 0;
    for (let day = 26; day < 80; day++) {
      spent += life.sit(day) / MINUTE;
      expect(life.account.cards.size === 700).toBe(day >= 25 + finishDay!);
    }
    expect(25 + finishDay!).toBeLessThanOrEqual(80 - REVIEW_DAYS);
    expect(Math.abs(minutes.mean / (spent / 54) - 1)).toBeLessThan(0.15);
    const chances = [...life.words.values()].map((word) => word.recallAt(life.evenings[80]!));
    expect(recall).toBeCloseTo(chances.reduce((sum, chance) => sum + chance) / 700, 1);
  });

  it('says when 50 a day is not enough, and suggests nothing in the last three weeks', () => {
    const life = lived(0, { wordCount: 2250 });
    expect(planOn(life, 0, 65).exam).toMatchObject({ isInReach: true, suggested: { pace: 50 } });
    expect(planOn(life, 0, 64).exam).toMatchObject({ isInReach: false, suggested: { pace: 50 } });
    expect(planOn(life, 0, 20).exam).toEqual({ day: 20, isInReach: false, suggested: null });
    expect(planOn(life, 0, -1).exam).toBeNull();
  });

  it('is the same whatever order the cards are held in, and at any hour of the day', () => {
    const { pool, account, evenings } = lived(45);
    const input = {
      pool,
      days: account.days,
      weights: null,
      habits: ASSUMED_HABITS,
      examDate: '2025-07-06',
      now: evenings[45]!,
    };
    const reversed = { ...pool, cards: new Map([...pool.cards].reverse()) };
    expect(finish(makePlan({ ...input, pool: reversed, now: input.now - 9 * HOUR }))).toEqual(
      finish(makePlan(input)),
    );
  });

  it('has finite figures for any exam date, pace and level, and finishes later after missed days', () => {
    const life = lived(10, { wordCount: 150 });
    fc.assert(
      fc.property(
        fc.nat(MAX_DAILY_NEW),
        fc.boolean(),
        fc.oneof(fc.nat(25), fc.nat(5000)),
        (pace, isOn, days) => {
          life.pool.settings = { dailyNewLimit: pace, activeLevels: isOn ? ['N5'] : [] };
          const { minutes, recall, finishDay } = planOn(life, 10, 10 + days).current;
          expect(minutes.peak).toBeGreaterThanOrEqual(minutes.now);
          expect(recall.filter(({ share }) => !(share >= 0 && share <= 1))).toEqual([]);
          if (isOn && pace)
            expect(planOn(life, 13, 13).current.finishDay).toBeGreaterThanOrEqual(finishDay!);
          else expect(finishDay).toBeNull();
        },
      ),
      { ...SEEDED, numRuns: 12 },
    );
  });
});

describe('catching up', () => {
  const targetOn = ({ pool, account, evenings }: Life, day: number) =>
    todaysTarget(pool, account.days, evenings[day]!);

  it('is never asked of someone who studies daily, even after a leap in pace', () => {
    const life = lived(0, { wordCount: 1500 });
    for (let day = 0; day < 40; day++) {
      if (day === 20) life.pool.settings.dailyNewLimit = MAX_DAILY_NEW;
      expect(targetOn(life, day)).toBeNull();
      life.sit(day);
    }
  });

  it('holds its target through the day, and ends when the plan said, with new cards waiting', () => {
    const life = lived(60, { wordCount: 900 });
    const { target } = targetOn(life, 74)!;
    const { minutesToday, lastDay } = planOn(life, 74, 119).catchUp!;
    expect(Math.abs(minutesToday / (life.sit(74) / MINUTE) - 1)).toBeLessThan(0.15);
    expect(targetOn(life, 74)).toEqual({ target, done: target });

    let day = 74;
    while (workloadAt(life.pool, life.evenings[day]!).due.length) {
      expect(life.account.cards.size).toBe(600);
      life.sit(++day);
    }
    expect(Math.abs(day - 74 - lastDay!)).toBeLessThanOrEqual(1);
    expect(life.account.cards.size).toBe(610);
  });
});
