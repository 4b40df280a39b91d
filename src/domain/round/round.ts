import type { Level } from '@/domain/content/levels';
import { type CardState, MAX_RESPONSE_MS, type ReviewLog } from '@/domain/scheduling/records';
import { isTricky } from '@/domain/study/tricky';

import { isMiss } from './result';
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

export interface Deal {
  itemIds: readonly string[];
  /** As they stood when dealt. A second try keeps all those of its round. */
  cards: ReadonlyMap<string, CardState>;
  /** The level, when the round is a check of what is already known. */
  checkOf?: Level;
  /** Practice after a round. Its answers are never stored. */
  isSecondTry?: boolean;
}

export interface Round extends Deal {
  /** Tells it from the next round, which may hold the same cards. */
  serial: number;
  /** In the order given. `turnsOf` derives the rest from them. */
  answers: readonly RoundAnswer[];
  /** How many answers are released for upload, and so can no longer be changed. */
  released: number;
  /** By turn. Kept through an undo, so that a flip cannot be taken back. */
  attempts: Readonly<Record<string, Attempt>>;
  showsBack: boolean;
  /** The card just missed stays until the learner goes on. The next one and its timer wait. */
  holdsMiss: boolean;
  pauses: readonly Pause[];
  /** When the attempt in hand was last brought up to date, on the monotonic clock. */
  countedUntil: number;
}

export type RoundEvent =
  | { type: 'flipped' | 'wentOn' | 'undone' | 'released' }
  | { type: 'answered' | 'corrected'; answer: RoundAnswer }
  | { type: 'paused' | 'resumed'; pause: Pause };

/** The timer waits for the screen to show the first card. */
export function beginRound(serial: number, deal: Deal): Round {
  return {
    ...deal,
    serial,
    answers: [],
    released: 0,
    attempts: {},
    showsBack: false,
    holdsMiss: false,
    pauses: ['offScreen'],
    countedUntil: 0,
  };
}

export const isOnScreen = ({ pauses }: Round): boolean => !pauses.includes('offScreen');

export const isFinished = (round: Round): boolean => !turnInHand(round);

/** The last answer, while it can still be undone or corrected. */
export const openAnswer = ({ answers, released }: Round): RoundAnswer | undefined =>
  answers.length > released ? answers.at(-1) : undefined;

export function attemptAt(round: Round, at: number): Attempt {
  const turn = turnInHand(round);
  const { flipped = false, responseMs = 0 } = (turn && round.attempts[turn.id]) ?? {};
  const running = round.pauses.length || round.holdsMiss ? 0 : at - round.countedUntil;
  return { flipped, responseMs: Math.min(Math.round(responseMs + running), MAX_RESPONSE_MS) };
}

const holding = (holdsMiss: boolean) => ({ holdsMiss, showsBack: holdsMiss });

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
      return round.holdsMiss
        ? round
        : { ...withAttempt({ ...attempt, flipped: true }), showsBack: !round.showsBack };
    case 'answered': {
      const { answer } = event;
      // A check passes over what is not known, which is taught in its turn.
      const isUnread = isMiss(answer) && !answer.log.flipped && !round.checkOf;
      const answers = [...round.answers, answer];
      return { ...withAttempt(answer.log), answers, ...holding(isUnread) };
    }
    case 'wentOn':
      return { ...round, ...holding(false) };
    case 'undone': {
      const undone = openAnswer(round);
      return undone
        ? { ...round, answers: earlier, showsBack: undone.log.flipped, holdsMiss: false }
        : round;
    }
    case 'corrected': {
      const { answer } = event;
      // The strip has been read by now, so only a tricky card is brought back to be taught.
      const teaches = isTricky(answer.card) && holding(true);
      return openAnswer(round) ? { ...round, answers: [...earlier, answer], ...teaches } : round;
    }
    case 'released':
      return { ...round, released: round.answers.length };
    case 'paused':
      return { ...round, pauses: [...round.pauses, event.pause] };
    case 'resumed':
      return { ...round, pauses: round.pauses.filter((pause) => pause !== event.pause) };
  }
}
