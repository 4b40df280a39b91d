import fc from 'fast-check';
import { checkFSRS4Parameters } from 'ts-fsrs/models/fsrs-4';

import { groupBy, itemIdOf } from '@/domain/collections';
import { DEFAULT_WEIGHTS, fitWeights, replay, retrievability } from '@/domain/scheduling';
import { testsForNextFit } from '@/domain/scheduling/fitWeights';
import { likeliestWeights } from '@/domain/scheduling/likeliestWeights';
import { RECALL_TEST_GAP, TESTS_NEEDED_TO_TUNE } from '@/domain/scheduling/memoryModel';
import {
  countRecallTests,
  historiesOf,
  predictRecall,
  sampleOf,
  thinned,
} from '@/domain/scheduling/recallSample';
import { AGAIN, HARD, type Rating, RATINGS } from '@/domain/scheduling/records';
import type { Answer } from '@/domain/scheduling/replay';
import { recallRecord } from '@/domain/study/progress';
import { tuningChange } from '@/domain/study/tuningChange';
import { DAY, MINUTE } from '@/domain/time';

import { LEARNERS } from '../../../bench/simulate/learners';
import { study } from '../../../bench/simulate/study';

const SEED = 17;
const START = Date.UTC(2027, 0, 1);

type Step = [gap: number, rating: Rating];

function historyOf(itemId: string, steps: Step[], start = START): Answer[] {
  let reviewedAt = start;
  return steps.map(([gap, rating], index) => {
    reviewedAt += gap;
    return { id: `${itemId}-${index}`, itemId, rating, reviewedAt, utcOffsetMin: 0 };
  });
}

const times = <Value>(count: number, valueAt: (index: number) => Value): Value[] =>
  Array.from({ length: count }, (_, index) => valueAt(index));

/** Each word is flipped and known, and after `gap` flipped again with the rating given. */
const testedOnce = (count: number, gap: number, ratingAt: (index: number) => Rating): Answer[] =>
  times(count, (index) =>
    historyOf(
      `word-${index}`,
      [
        [0, HARD],
        [gap, ratingAt(index)],
      ],
      START + index * MINUTE,
    ),
  ).flat();

const anyGap = fc.oneof(fc.nat(10 * MINUTE), fc.nat(3 * DAY), fc.nat(2000 * DAY));
const anySteps = fc.array(fc.tuple(anyGap, fc.constantFrom(...RATINGS)), {
  minLength: 1,
  maxLength: 12,
});
const anyLogs = fc
  .array(anySteps, { minLength: 1, maxLength: 20 })
  .map((items) => items.flatMap((steps, index) => historyOf(`word-${index}`, steps)));

const flipper = study(LEARNERS.flipping, { seed: SEED, days: 30 });

describe('fitWeights', () => {
  it('lengthens the gaps of a learner who flips words that they know', () => {
    const weights = fitWeights(flipper.logs);
    expect(weights).toHaveLength(17);
    const histories = [...groupBy(flipper.logs, itemIdOf).values()];
    const { intervalDays, mastered } = tuningChange(
      [...flipper.cards.values()],
      histories.map((history) => replay(history, weights)),
    );
    expect(intervalDays.after).toBeGreaterThan(2 * intervalDays.before);
    expect(mastered.before).toBe(0);
    expect(mastered.after).toBeGreaterThan(0);
  });

  it("brings most of a forgetful learner's cards back sooner", () => {
    const { logs } = study(LEARNERS.forgetful, { seed: SEED, days: 90 });
    const weights = fitWeights(logs);
    const histories = historiesOf(logs);
    const sooner = histories.filter(
      (history) => replay(history, weights).due < replay(history).due,
    );
    expect(sooner.length).toBeGreaterThan(histories.length / 2);
  });

  it.each([1, 2, 3])('stays near the defaults for a learner who matches them (seed %i)', (seed) => {
    const { logs, cards } = study(LEARNERS.matching, { seed, days: 60 });
    const weights = fitWeights(logs);
    expect(weights).toHaveLength(17);
    const ratios = historiesOf(logs)
      .map((history) => replay(history, weights))
      .map(({ itemId, stability }) => stability / cards.get(itemId)!.stability)
      .sort((a, b) => a - b);
    expect(ratios[ratios.length >> 1]).toBeGreaterThan(0.75);
    expect(ratios[ratios.length >> 1]).toBeLessThan(1.33);
  });

  it('needs 1,000 tests of memory, each counted once', () => {
    const tooFew = testedOnce(TESTS_NEEDED_TO_TUNE - 1, DAY, () => HARD);
    expect(fitWeights([])).toBeNull();
    expect(fitWeights([...tooFew, ...tooFew])).toBeNull();
    expect(fitWeights(testedOnce(TESTS_NEEDED_TO_TUNE, DAY, () => HARD))).not.toBeNull();
  });

  it('takes an answer as a test from four hours after the one before', () => {
    expect(fitWeights(testedOnce(2000, RECALL_TEST_GAP - 1, () => AGAIN))).toBeNull();
    expect(fitWeights(testedOnce(2000, RECALL_TEST_GAP, () => AGAIN))).not.toBeNull();
  });

  it('counts the same tests as the study days, which Settings and the server go by', () => {
    const { recallTests } = recallRecord(flipper.days, START);
    expect(countRecallTests(historiesOf(flipper.logs))).toBe(recallTests);
  });

  it('learns from the latest answers too, and never goes back to the defaults', () => {
    const missesLately = (index: number): Rating => (index >= 1600 && index % 6 < 1 ? AGAIN : HARD);
    const firstHard = (ratingAt) => fitWeights(testedOnce(2000, DAY, ratingAt))![1]!;
    expect(firstHard(missesLately)).toBeLessThan(firstHard(() => HARD));
    expect(firstHard(missesLately)).toBeGreaterThan(DEFAULT_WEIGHTS[1]!);
  });

  it('leaves at their defaults the weights of ratings never given', () => {
    const [, , firstGood, firstEasy, ...rest] = fitWeights(flipper.logs)!;
    expect([firstGood, firstEasy, rest.at(-1)]).toEqual(
      [2, 3, 16].map((at) => DEFAULT_WEIGHTS[at]),
    );
  });

  it('gives the same weights whatever the order, and with duplicates', () => {
    const { logs } = flipper;
    const expected = fitWeights(Object.freeze(logs));
    fc.assert(
      fc.property(
        fc.shuffledSubarray(logs, { minLength: logs.length }),
        fc.subarray(logs),
        (shuffled, repeated) => {
          expect(fitWeights([...shuffled, ...repeated])).toEqual(expected);
        },
      ),
      { seed: SEED, numRuns: 3, endOnFailure: true },
    );
  });
});

describe('the search for weights', () => {
  it("stays within the library's bounds and replays to finite cards, whatever the answers", () => {
    fc.assert(
      fc.property(anyLogs, (logs) => {
        // Repeated, so that the answers outweigh the pull toward the defaults.
        const weights = likeliestWeights(sampleOf(times(10, () => historiesOf(logs)).flat()));
        checkFSRS4Parameters([...weights]);
        for (const history of groupBy(logs, itemIdOf).values()) {
          expect(Number.isFinite(replay(history, weights).due)).toBe(true);
        }
      }),
      { seed: SEED, numRuns: 20 },
    );
  });

  it('moves further from the defaults the more answers agree', () => {
    const firstHardAfter = (count: number): number =>
      likeliestWeights(sampleOf(historiesOf(testedOnce(count, DAY, () => HARD))))[1]!;
    expect(firstHardAfter(0)).toBe(DEFAULT_WEIGHTS[1]);
    expect(firstHardAfter(2)).toBeLessThan(1.5 * DEFAULT_WEIGHTS[1]!);
    expect(firstHardAfter(200)).toBeGreaterThan(5 * DEFAULT_WEIGHTS[1]!);
  });

  it('predicts each test as replay would from the answers before it', () => {
    const weights = fitWeights(flipper.logs)!;
    fc.assert(
      fc.property(anySteps, (steps) => {
        const history = historiesOf(historyOf('word', steps))[0]!;
        const expected = history.flatMap(({ reviewedAt }, index) => {
          const card = replay(history.slice(0, index), weights);
          const isTest = index > 0 && reviewedAt - card.lastReview >= RECALL_TEST_GAP;
          return isTest ? [expect.closeTo(retrievability(card, reviewedAt), 3)] : [];
        });
        expect([...predictRecall(sampleOf([history]), weights)]).toEqual(expected);
      }),
      { seed: SEED },
    );
  });
});

describe('thinning a long history', () => {
  it('keeps to the limit, and cuts no history but at its end', () => {
    fc.assert(
      fc.property(anyLogs, fc.integer({ min: 1, max: 100 }), (logs, limit) => {
        const histories = historiesOf(logs);
        const kept = thinned(histories, limit).filter(({ length }) => length);
        expect(kept.flat().length).toBeLessThanOrEqual(limit);
        for (const part of kept) {
          const whole = histories.find(([first]) => first === part[0])!;
          expect(part).toEqual(whole.slice(0, part.length));
        }
      }),
      { seed: SEED },
    );
  });

  it('takes items evenly, and all of them when they fit', () => {
    const histories = historiesOf(testedOnce(100, DAY, () => HARD));
    expect(thinned(histories, 50)).toEqual(histories.filter((_, index) => index % 4 === 0));
    expect(thinned(histories, 200)).toEqual(histories);
  });
});

it.each([
  [0, 1000],
  [1000, 1200],
  [10_000, 12_000],
  [100_000, 105_000],
])('after a fit at %i tests, the next is due at %i', (last, next) => {
  expect(testsForNextFit(last)).toBe(next);
});
