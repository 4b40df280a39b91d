import fc from 'fast-check';
import { FSRS } from 'fsrs.js';

import {
  DEFAULT_WEIGHTS,
  type Rating,
  rateSwipe,
  replay,
  retrievability,
} from '@/domain/scheduling';
import { dueReason, recallOverTime } from '@/domain/scheduling/explain';
import { AGAIN, EASY, GOOD, HARD, RATINGS } from '@/domain/scheduling/records';
import { intervalDays, localDayNumber, stepCard, unseenCard } from '@/domain/scheduling/replay';
import { DAY, HOUR, MINUTE } from '@/domain/time';

const SEEDED = { seed: 2027, numRuns: 300 };
const tokyo = (time: string) => Date.parse(`2027-${time.replace(' ', 'T')}+09:00`);
const answer = (rating: Rating, reviewedAt: number, utcOffsetMin = 540) => ({
  id: `log-${reviewedAt}`,
  itemId: 'word',
  rating,
  reviewedAt,
  utcOffsetMin,
});

const anyRating = fc.constantFrom(...RATINGS);
const anyGap = fc.oneof(
  fc.integer({ min: 1, max: 5 * HOUR }),
  fc.integer({ min: 1, max: 500 * DAY }),
);
const anyHistory = fc
  .array(fc.tuple(anyRating, anyGap, fc.integer({ min: -720, max: 840 })), {
    minLength: 1,
    maxLength: 30,
  })
  .map((steps) => {
    let time = tokyo('01-01 12:00');
    return steps.map(([rating, gap, offset]) => answer(rating, (time += gap), offset));
  });

it.each([
  [false, false, 500, AGAIN],
  [false, true, 5000, AGAIN],
  [true, true, 500, HARD],
  [true, false, 3000, GOOD],
  [true, false, 2999, EASY],
])('rates known %s, flipped %s, in %i ms as %i', (known, flipped, responseMs, rating) => {
  expect(rateSwipe({ known, flipped, responseMs })).toBe(rating);
});

describe('replay', () => {
  it('gives the worked example', () => {
    const rows = [
      ['03-01 20:00', GOOD, 2.4, 4.93, 'learning', 0, '03-02 04:00'],
      ['03-02 20:00', GOOD, 4.8286, 4.93, 'review', 0, '03-07 04:00'],
      ['03-07 08:00', EASY, 29.9355, 4.0786, 'review', 0, '04-06 04:00'],
      ['04-10 20:00', AGAIN, 5.1857, 5.7899, 'relearning', 1, '04-10 20:10'],
      ['04-10 20:11', AGAIN, 5.1857, 5.7899, 'relearning', 2, '04-10 20:21'],
      ['04-10 20:25', HARD, 5.1857, 5.7899, 'review', 2, '04-15 04:00'],
      ['04-16 20:00', GOOD, 15.9173, 5.7813, 'review', 2, '05-02 04:00'],
    ] as const;
    const logs = rows.map(([time, rating]) => answer(rating, tokyo(time)));
    rows.forEach(([, , stability, difficulty, state, lapses, due], index) => {
      expect(replay(logs.slice(0, index + 1))).toMatchObject({
        stability: expect.closeTo(stability, 4),
        difficulty: expect.closeTo(difficulty, 4),
        state,
        lapses,
        reps: index + 1,
        due: tokyo(due),
      });
    });
  });

  it.each([
    ['03-01 00:00', '03-02 00:00'],
    ['03-01 00:30', '03-02 00:00'],
    ['03-01 03:59', '03-02 00:00'],
    ['03-01 04:00', '03-02 04:00'],
    ['03-01 23:59', '03-02 04:00'],
  ])('makes a day from %s end at %s', (answered, due) => {
    const card = replay([answer(GOOD, tokyo(answered))]);
    expect(card.due).toBe(tokyo(due));
    expect(dueReason(card)).toEqual({ kind: 'firstGood' });
  });

  it('has every card there at the hour at which it was answered', () => {
    const onTime = fc.property(anyHistory, (logs) => {
      const { due, lastReview, stability } = replay(logs);
      expect(due).toBeLessThanOrEqual(lastReview + intervalDays(stability) * DAY);
    });
    fc.assert(onTime, SEEDED);
  });

  it('marks a card as checked by its first answer alone', () => {
    const checked = (reviewedAt: number) => ({ ...answer(EASY, reviewedAt), checked: true });
    expect(replay([answer(AGAIN, 9 * DAY), checked(DAY)]).checked).toBe(true);
    expect(replay([answer(AGAIN, HOUR), checked(DAY)]).checked).toBeUndefined();
  });

  it('agrees with fsrs.js, apart from the cap on Again and the bounds', () => {
    const other = new FSRS();
    other.p.w = [...DEFAULT_WEIGHTS];
    const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    const transition = fc.property(
      between(0.1, 2000),
      between(1, 10),
      fc.integer({ min: 1, max: 900 * DAY }),
      anyRating,
      (stability, difficulty, gap, rating) => {
        const card = stepCard(
          { ...unseenCard('word'), state: 'review', stability, difficulty },
          answer(rating, gap),
        );
        const recall = (1 + gap / DAY / (9 * stability)) ** -1;
        const expected =
          rating === AGAIN
            ? Math.min(stability, other.next_forget_stability(difficulty, stability, recall))
            : other.next_recall_stability(difficulty, stability, recall, rating);
        expect(card.stability / Math.min(Math.max(expected, 0.1), 36_500)).toBeCloseTo(1, 5);
        expect(card.difficulty).toBeCloseTo(other.next_difficulty(difficulty, rating), 5);
      },
    );
    fc.assert(transition, { ...SEEDED, numRuns: 2000 });
    for (const rating of RATINGS) {
      expect(replay([answer(rating, 1)])).toMatchObject({
        stability: other.init_stability(rating),
        difficulty: expect.closeTo(other.init_difficulty(rating), 6),
      });
    }
  });

  it('ignores order and duplicates', () => {
    const jumbled = anyHistory.chain((logs) =>
      fc.tuple(
        fc.constant(logs),
        fc.shuffledSubarray([...logs, ...logs], { minLength: 2 * logs.length }),
      ),
    );
    fc.assert(
      fc.property(
        jumbled,
        ([logs, shuffled]) => void expect(replay(shuffled)).toEqual(replay(logs)),
      ),
      SEEDED,
    );
  });

  it('orders answers of the same moment by id', () => {
    const [first, second] = [
      { ...answer(GOOD, 5), id: 'a' },
      { ...answer(AGAIN, 5), id: 'b' },
    ];
    expect(replay([second, first]).state).toBe('relearning');
  });

  it('equals answering step by step, with every interval from 1 to 365 days', () => {
    const stepping = fc.property(anyHistory, (logs) => {
      let card = unseenCard('word');
      for (const log of logs) {
        card = stepCard(card, log);
        const days = localDayNumber({ ...log, reviewedAt: card.due }) - localDayNumber(log);
        if (log.rating === AGAIN) expect(card.due).toBe(log.reviewedAt + 10 * MINUTE);
        else expect(Math.min(Math.max(days, 1), 365)).toBe(days);
      }
      expect(card).toEqual(replay(logs));
    });
    fc.assert(stepping, SEEDED);
  });

  it('refuses an answer older than the last, and a card with no stability', () => {
    const card = replay([answer(GOOD, DAY)]);
    expect(() => stepCard(card, answer(GOOD, HOUR))).toThrow(RangeError);
    expect(() => stepCard({ ...card, stability: 0 }, answer(GOOD, 2 * DAY))).toThrow(RangeError);
  });

  it('gives one lapse and a short interval for Again, then Good, on a 30-day card', () => {
    const mature = {
      ...unseenCard('word'),
      state: 'review' as const,
      stability: 30,
      difficulty: 5,
    };
    const card = stepCard(
      stepCard(mature, answer(AGAIN, 30 * DAY)),
      answer(GOOD, 30 * DAY + 11 * MINUTE),
    );
    expect(card.lapses).toBe(1);
    expect(card.due - card.lastReview).toBeLessThan(7 * DAY);
  });
});

describe('explaining a schedule', () => {
  const onTime = (ratings: Rating[]) =>
    ratings.reduce((card, rating) => stepCard(card, answer(rating, card.due)), unseenCard('word'));

  it.each([
    [[AGAIN], { kind: 'missed' }],
    [[GOOD], { kind: 'firstGood' }],
    [[EASY], { kind: 'fades', days: 6 }],
    [[EASY, EASY, EASY, EASY, EASY], { kind: 'longest' }],
  ])('names the rule behind %j', (ratings, reason) =>
    expect(dueReason(onTime(ratings as Rating[]))).toEqual(reason),
  );

  it('draws a curve that starts at 100% and reaches 90% after the stability', () => {
    const curve = recallOverTime([answer(EASY, 0)], 5.8 * DAY, null);
    expect([curve[0]!.recall, curve.at(-1)!.recall]).toEqual([1, 0.9]);
    expect(retrievability(onTime([EASY]), -HOUR)).toBe(1);
  });
});
