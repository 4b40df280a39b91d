import { differenceInCalendarDays, startOfDay } from 'date-fns';
import fc from 'fast-check';

import { type Level, LEVELS } from '@/domain/content/levels';
import type { ShelfEntry } from '@/domain/content/shelf';
import { replay, retrievability } from '@/domain/scheduling';
import { RATINGS } from '@/domain/scheduling/records';
import { unseenCard } from '@/domain/scheduling/replay';
import { dateOfDayNumber, emptyDay } from '@/domain/scheduling/studyDays';
import { pickCheck } from '@/domain/study/check';
import { NEW_PROFILE } from '@/domain/study/learnerData';
import { dayNumberAt, forecastAt, streakAt } from '@/domain/study/progress';
import { pickRound, ROUND_SIZE, workloadAt } from '@/domain/study/selection';
import { BASIC_HIRAGANA, levelQueue, nextNewItems } from '@/domain/study/teachingOrder';
import { DAY, HOUR, MINUTE } from '@/domain/time';

import { aLog, START } from '../../../server/tests/support/fixtures';

const SEEDED = { seed: 2027, numRuns: 200 };

function installed(id: string, itemCount: number, level: Level = 'N5'): ShelfEntry {
  return {
    latest: { id, level, kind: 'vocab', version: 1, itemCount, sizeBytes: 1 },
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
const cardsOf = (ids: string[], values = {}) =>
  new Map(ids.map((itemId) => [itemId, replay([aLog({ itemId, ...values })])]));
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

it('forecasts each card of a deck on the local day that it is due, and overdue ones today', () => {
  const anyDue = fc.tuple(
    fc.constantFrom('removed', ...itemIds),
    fc.integer({ min: -48, max: 384 }),
  );
  fc.assert(
    fc.property(fc.array(anyDue, { maxLength: 60 }), fc.nat(365), (dues, daysOn) => {
      const now = START + daysOn * DAY;
      const midnight = startOfDay(now).getTime();
      const cards = new Map(
        dues.map(([itemId, hours]) => [
          itemId,
          { ...unseenCard(itemId), due: midnight + hours * HOUR },
        ]),
      );
      const days = [...cards.values()]
        .filter(({ itemId }) => itemId !== 'removed')
        .map(({ due }) => Math.max(0, differenceInCalendarDays(due, now)));
      expect(forecastAt({ cards, shelf }, now).map(({ count }) => count)).toEqual(
        Array.from({ length: 14 }, (_, day) => days.filter((each) => each === day).length),
      );
    }),
    SEEDED,
  );
});

it('picks the due cards with the lowest whole percents of recall', () => {
  fc.assert(
    fc.property(anyCards, (cards) => {
      const percentOf = (card) => Math.round(100 * retrievability(card, START));
      const percents = [...cards.values()].filter(({ due }) => due <= START).map(percentOf);
      const round = pickRound(pool(cards, 0), START);
      expect(round.map((itemId) => percentOf(cards.get(itemId)))).toEqual(
        percents.sort((a, b) => a - b).slice(0, ROUND_SIZE),
      );
      expect(pickRound(pool(new Map([...cards].reverse()), 0), START)).toEqual(round);
    }),
    SEEDED,
  );
});

it('gives cards that were learnt in a row other neighbours each day', () => {
  const inARow = itemIds.slice(0, ROUND_SIZE);
  const cards = cardsOf(inARow, { reviewedAt: START - 2 * DAY });
  const pairs = Array.from({ length: 7 }, (_, day) =>
    pickRound(pool(cards, 0), START + day * DAY),
  ).flatMap((round) => round.slice(1).map((itemId, index) => `${round[index]} ${itemId}`));
  // By chance alone, 133 draws from 380 pairs give about 114 different ones.
  expect(new Set(pairs).size).toBeGreaterThan(100);
  expect(pickRound(pool(cards, 0), START + MINUTE)).toEqual(pickRound(pool(cards, 0), START));
});

it('leaves cards known in a check out of the daily limit', () => {
  const cards = new Map([
    ...cardsOf(itemIds.slice(0, 30), { checked: true }),
    ...cardsOf(itemIds.slice(30, 33)),
  ]);
  expect(workloadAt(pool(cards, 10), START).fresh).toHaveLength(7);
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

it('asks every card of a level once and in teaching order, wherever a check is left', () => {
  const sizes = fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(sizes, fc.integer({ min: 1, max: ROUND_SIZE }), (deckSizes, leftAfter) => {
      const decks = deckSizes.map((size, index) => installed(`deck${index}`, size));
      const [cards, days, bookmarks] = [new Map(), new Map(), new Map()];
      const data = { profile: NEW_PROFILE, shelf: decks, cards, days, bookmarks, unsynced: [] };
      const order = nextNewItems({ ...pool(cards, 0), shelf: decks }, 99);
      const asked: string[] = [];
      for (let rounds = 0; rounds <= order.length; rounds++) {
        asked.push(...pickCheck(data, 'N5', asked.at(-1)).slice(0, leftAfter));
      }
      expect(asked).toEqual(order);
    }),
    SEEDED,
  );
});

describe('with kana and several levels', () => {
  const decks = [installed('KANA', 60, 'KANA'), installed('N5', 9), installed('N4', 30, 'N4')];
  const everyItem = decks.flatMap((deck) => deck.itemIds);
  const having = (met: string[], activeLevels: Level[] = [...LEVELS]) => ({
    cards: cardsOf(met),
    shelf: decks,
    settings: { activeLevels, dailyNewLimit: 10 },
  });

  it('gives the basic hiragana, and then words and kana in turns', () => {
    const order = nextNewItems(having([]), 99);
    expect(order.slice(0, BASIC_HIRAGANA)).toEqual(everyItem.slice(0, BASIC_HIRAGANA));
    expect(order.slice(46, 50)).toEqual(['N5-0', 'KANA-46', 'N5-1', 'KANA-47']);
    expect([...order].sort()).toEqual([...everyItem].sort());
  });

  it('keeps the turns however few cards are met at a time', () => {
    const order = nextNewItems(having([]), 99);
    order.forEach((itemId, met) =>
      expect(nextNewItems(having(order.slice(0, met)), 1)).toEqual([itemId]),
    );
  });

  it('says where in that order each level begins', () => {
    const anyMet = fc.subarray(everyItem, { maxLength: 99 });
    fc.assert(
      fc.property(anyMet, fc.nat(60), fc.subarray([...LEVELS]), (met, kanaMet, levels) => {
        const studied = having([...met, ...everyItem.slice(0, kanaMet)], levels);
        const order = nextNewItems(studied, 99).map((itemId) => itemId.split('-')[0]);
        const queue = levelQueue(studied);
        expect(queue.map(({ level }) => level).sort()).toEqual([...new Set(order)].sort());
        for (const { level, unseen, ahead } of queue) {
          expect(order.filter((other) => other === level)).toHaveLength(unseen);
          if (level !== 'KANA') expect(order.indexOf(level)).toBe(ahead);
        }
      }),
      SEEDED,
    );
  });
});
