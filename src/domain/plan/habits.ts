import type { Weights } from '@/domain/scheduling/memoryModel';
import { isRecallTest } from '@/domain/scheduling/recallSample';
import { AGAIN, type Rating, RATINGS, type ReviewLog } from '@/domain/scheduling/records';
import { stepThrough, unseenCard } from '@/domain/scheduling/replay';
import { DAY, SECOND } from '@/domain/time';

import type { Work } from './work';

/** The share of each rating, from Again to Easy. */
export type RatingShares = readonly number[];

/** How one learner answers, which the schedule alone does not tell. */
export interface Habits {
  /** False while these are the assumptions. */
  areOwn: boolean;
  firstRatings: RatingShares;
  /** Of reviews that are passed. */
  passRatings: RatingShares;
  /** The odds of a miss, as a multiple of the odds that the weights give, by the gap before it. */
  missOdds: { shortGap: number; longGap: number };
  /** How often a missed card is missed again in the same sitting. */
  retryMisses: number;
  knownMs: number;
  missedMs: number;
}

export const ANSWERS_FOR_HABITS = 200;
/** Habits change, so only the latest answers count. */
const LATEST_ANSWERS = 2000;
/** The assumptions weigh as much as this many answers, which steadies a figure that has few. */
const ASSUMED_ANSWERS = 5;
export const SHORT_GAP = 2.5 * DAY;
/** The answer timer sees neither of these. */
const BETWEEN_CARDS = SECOND;
const READING_A_MISS = 4 * SECOND;

export const ASSUMED_HABITS: Habits = {
  areOwn: false,
  firstRatings: [0.7, 0.05, 0.15, 0.1],
  passRatings: [0, 0.1, 0.55, 0.35],
  missOdds: { shortGap: 1, longGap: 1 },
  retryMisses: 0.1,
  knownMs: 5 * SECOND,
  missedMs: 10 * SECOND,
};

interface Observed {
  log: ReviewLog;
  kind: 'first' | 'retry' | keyof Habits['missOdds'];
  /** The chance of recall that the weights gave. */
  chance: number;
}

function observe(history: readonly ReviewLog[], weights: Weights | null): Observed[] {
  const observed = history.map((log, index): Observed => {
    if (!isRecallTest(log, index, history))
      return { log, kind: index ? 'retry' : 'first', chance: 1 };
    const isShort = log.reviewedAt - history[index - 1]!.reviewedAt < SHORT_GAP;
    return { log, kind: isShort ? 'shortGap' : 'longGap', chance: 1 };
  });
  stepThrough(unseenCard(''), history, weights, (chance, index) => {
    observed[index]!.chance = chance;
  });
  // A check logs only what was known, so it says nothing of how new cards go.
  return observed.filter(({ log }) => !log.checked);
}

const isMiss = ({ log }: Observed): boolean => log.rating === AGAIN;

function mean(values: readonly number[], assumed: number): number {
  const total = values.reduce((sum, value) => sum + value, assumed * ASSUMED_ANSWERS);
  return total / (values.length + ASSUMED_ANSWERS);
}

function ratingShares(answers: readonly Observed[], assumed: RatingShares): RatingShares {
  const isRated = (rating: Rating): number[] =>
    answers.map(({ log }) => Number(log.rating === rating));
  return RATINGS.map((rating, index) => mean(isRated(rating), assumed[index]!));
}

function missOdds(tests: readonly Observed[]): number {
  // One miss and nine passes on each side stand for the assumption that the weights are right.
  const odds = (misses: number): number => (misses + 1) / (tests.length - misses + 9);
  const expected = tests.reduce((sum, { chance }) => sum + 1 - chance, 0);
  return odds(tests.filter(isMiss).length) / odds(expected);
}

function timeTaken(answer: Observed): number {
  const readsAfterwards = isMiss(answer) && !answer.log.flipped;
  return answer.log.responseMs + BETWEEN_CARDS + (readsAfterwards ? READING_A_MISS : 0);
}

/** From some items' whole histories, each in replay order. */
export function* habitsOf(
  histories: readonly (readonly ReviewLog[])[],
  weights: Weights | null,
): Work<Habits> {
  const observed: Observed[] = [];
  for (const history of histories) {
    for (const answer of observe(history, weights)) observed.push(answer);
    yield;
  }
  if (observed.length < ANSWERS_FOR_HABITS) return ASSUMED_HABITS;

  const since = new Float64Array(observed.map(({ log }) => log.reviewedAt))
    .sort()
    .at(-LATEST_ANSWERS);
  const latest = observed.filter(({ log }) => log.reviewedAt >= (since ?? 0));
  const ofKind = (wanted: Observed['kind']): Observed[] =>
    latest.filter(({ kind }) => kind === wanted);
  yield;
  const [shortGaps, longGaps] = [ofKind('shortGap'), ofKind('longGap')];
  const passes = [...shortGaps, ...longGaps].filter((test) => !isMiss(test));
  return {
    areOwn: true,
    firstRatings: ratingShares(ofKind('first'), ASSUMED_HABITS.firstRatings),
    passRatings: ratingShares(passes, ASSUMED_HABITS.passRatings),
    missOdds: { shortGap: missOdds(shortGaps), longGap: missOdds(longGaps) },
    retryMisses: mean(ofKind('retry').map(isMiss).map(Number), ASSUMED_HABITS.retryMisses),
    knownMs: mean(latest.filter((one) => !isMiss(one)).map(timeTaken), ASSUMED_HABITS.knownMs),
    missedMs: mean(latest.filter(isMiss).map(timeTaken), ASSUMED_HABITS.missedMs),
  };
}
