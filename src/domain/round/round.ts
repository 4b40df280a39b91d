import type { Level } from '@/domain/content/levels';
import {
  AGAIN,
  type CardState,
  MAX_RESPONSE_MS,
  type Rating,
  RATINGS,
  type ReviewLog,
} from '@/domain/scheduling/records';

import { turnInHand } from './turns';

/** Why the answer timer stands still. */
export type Pause = 'offScreen' | 'background' | 'sheet';

export interface Attempt {
  flipped: boolean;
  responseMs: number;
}

export interface RoundAnswer {
  log: ReviewLog;
  /** The card after this answer. */
  card: CardState;
}

export interface Round {
  /** Tells it from the next round, which may hold the same cards. */
  serial: number;
  itemIds: readonly string[];
  /** The level, when the round is a check of what is already known. */
  checkOf?: Level;
  /** In the order given. `turnsOf` derives the rest from them. */
  answers: readonly RoundAnswer[];
  /** How many answers are released for upload, and so can no longer be changed. */
  released: number;
  /** By turn. Kept through an undo, so that a flip cannot be taken back. */
  attempts: Readonly<Record<string, Attempt>>;
  showsBack: boolean;
  pauses: readonly Pause[];
  /** When the attempt in hand was last brought up to date, on the monotonic clock. */
  countedUntil: number;
}

export type RoundEvent =
  | { type: 'flipped' | 'undone' | 'released' }
  | { type: 'answered' | 'corrected'; answer: RoundAnswer }
  | { type: 'paused' | 'resumed'; pause: Pause };

/** The timer waits for the screen to show the first card. */
export function beginRound(serial: number, itemIds: readonly string[], checkOf?: Level): Round {
  return {
    serial,
    itemIds,
    checkOf,
    answers: [],
    released: 0,
    attempts: {},
    showsBack: false,
    pauses: ['offScreen'],
    countedUntil: 0,
  };
}

export const isFinished = (round: Round): boolean => !turnInHand(round);

/** The last answer, while it can still be undone or corrected. */
export const openAnswer = ({ answers, released }: Round): RoundAnswer | undefined =>
  answers.length > released ? answers.at(-1) : undefined;

export function attemptAt(round: Round, at: number): Attempt {
  const turn = turnInHand(round);
  const { flipped = false, responseMs = 0 } = (turn && round.attempts[turn.id]) ?? {};
  const running = round.pauses.length ? 0 : at - round.countedUntil;
  return { flipped, responseMs: Math.min(Math.round(responseMs + running), MAX_RESPONSE_MS) };
}

/** `at` is on the monotonic clock. */
export function roundAfter(before: Round, event: RoundEvent, at: number): Round {
  const turn = turnInHand(before);
  const attempt = attemptAt(before, at);
  const withAttempt = ({ flipped, responseMs }: Attempt): Round => ({
    ...before,
    attempts: { ...before.attempts, ...(turn && { [turn.id]: { flipped, responseMs } }) },
    countedUntil: at,
  });
  const round = withAttempt(attempt);
  const earlier = round.answers.slice(0, -1);

  switch (event.type) {
    case 'flipped':
      return { ...withAttempt({ ...attempt, flipped: true }), showsBack: !round.showsBack };
    case 'answered':
      return {
        ...withAttempt(event.answer.log),
        answers: [...round.answers, event.answer],
        showsBack: false,
      };
    case 'undone':
      return openAnswer(round)
        ? { ...round, answers: earlier, showsBack: round.answers.at(-1)?.log.flipped === true }
        : round;
    case 'corrected':
      return openAnswer(round) ? { ...round, answers: [...earlier, event.answer] } : round;
    case 'released':
      return { ...round, released: round.answers.length };
    case 'paused':
      return { ...round, pauses: [...round.pauses, event.pause] };
    case 'resumed':
      return { ...round, pauses: round.pauses.filter((pause) => pause !== event.pause) };
  }
}

export interface RoundResult {
  /** The share of answers that are not Again. */
  accuracy: number;
  counts: { rating: Rating; count: number }[];
  missedFirst: RoundAnswer[];
}

export function resultOf(answers: readonly RoundAnswer[]): RoundResult {
  const missed = answers.filter(({ log }) => log.rating === AGAIN);
  const known = answers.filter(({ log }) => log.rating !== AGAIN);
  return {
    accuracy: answers.length && known.length / answers.length,
    counts: RATINGS.map((rating) => ({
      rating,
      count: answers.filter(({ log }) => log.rating === rating).length,
    })),
    missedFirst: [...missed, ...known],
  };
}
