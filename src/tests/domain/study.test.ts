import fc from 'fast-check';

import type { ShelfEntry } from '@/domain/content/shelf';
import { replay, retrievability } from '@/domain/scheduling';
import { RATINGS } from '@/domain/scheduling/records';
import { dateOfDayNumber, emptyDay } from '@/domain/scheduling/studyDays';
import { dayNumberAt, streakAt } from '@/domain/study/progress';
import { pickRound, ROUND_SIZE, workloadAt } from '@/domain/study/selection';
import { DAY } from '@/domain/time';

import { aLog, START } from '../../../server/tests/support/fixtures';

const SEEDED = { seed: 2027, numRuns: 200 };

function installed(id: string, itemCount: number): ShelfEntry {
  return {
    latest: { id, level: 'N5', kind: 'vocab', version: 1, itemCount, sizeBytes: 1 },
    itemIds: Array.from({ length: itemCount }, (_, index) => `${id}-${index}`),
    installed: { version: 1, localPath: id },
    removed: false,
  };
}

const shelf = [installed('word', 90), installed('pattern', 13)];
const itemIds = shelf.flatMap((deck) => deck.itemIds);
// Few distinct days and ratings, so that many cards tie.
const anyCards = fc
  .array(fc.tuple(fc.constantFrom(...itemIds), fc.constantFrom(...RATINGS), fc.nat(12)), {
    maxLength: 120,
    size: 'max',
  })
  .map(
    (answers) =>
      new Map(
        answers.map(([itemId, rating, daysAgo]) => [
          itemId,
          replay([aLog({ itemId, rating, reviewedAt: START - (daysAgo + 2) * DAY })]),
        ]),
      ),
  );
const pool = (cards, dailyNewLimit) => ({
  cards,
  shelf,
  settings: { activeLevels: ['N5' as const], dailyNewLimit },
});

it('counts a streak as a walk back through the days would', () => {
  const mostDays = fc.array(fc.nat(9).map(Math.sign), { maxLength: 80, size: 'max' });
  fc.assert(
    fc.property(mostDays, (reviews) => {
      // From tomorrow, which a device in another time zone can have reached, backwards.
      const dates = reviews.map((_, index) => dateOfDayNumber(dayNumberAt(START) + 1 - index));
      const days = new Map(
        dates.map((date, index) => [date, { ...emptyDay(date), reviews: reviews[index] }]),
      );
      const run = [...reviews.slice(reviews[1] ? 1 : 2), 0];
      expect(streakAt(days, START)).toBe(run.indexOf(0));
    }),
    SEEDED,
  );
});

it('picks the due cards that a full sort by recall would', () => {
  fc.assert(
    fc.property(anyCards, (cards) => {
      const sorted = [...cards.values()]
        .filter(({ due }) => due <= START)
        .sort(
          (a, b) =>
            retrievability(a, START) - retrievability(b, START) || (a.itemId < b.itemId ? -1 : 1),
        );
      expect(pickRound(pool(cards, 0), START)).toEqual(
        sorted.slice(0, ROUND_SIZE).map(({ itemId }) => itemId),
      );
    }),
    SEEDED,
  );
});

it('offers new cards in one teaching order, whatever has been studied', () => {
  const order = workloadAt(pool(new Map(), itemIds.length), START).fresh;
  expect([...order].sort()).toEqual([...itemIds].sort());
  fc.assert(
    fc.property(anyCards, fc.nat(50), (cards, limit) => {
      expect(workloadAt(pool(cards, limit), START).fresh).toEqual(
        order.filter((itemId) => !cards.has(itemId)).slice(0, limit),
      );
    }),
    SEEDED,
  );
});
