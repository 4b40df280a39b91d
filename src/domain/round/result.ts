import { AGAIN, type Rating, RATINGS } from '@/domain/scheduling/records';

import type { RoundAnswer } from './round';

export const isMiss = ({ log }: RoundAnswer): boolean => log.rating === AGAIN;
export const isFirstMeeting = ({ card }: RoundAnswer): boolean => card.reps === 1;

/** Missed, or only just learnt. */
export const needsSecondTry = (answer: RoundAnswer): boolean =>
  isMiss(answer) || (isFirstMeeting(answer) && answer.log.flipped);

export interface RoundResult {
  /** The share of all answers that are not Again. */
  accuracy: number;
  /** In both lists, those that need a second try come first. */
  reviews: RoundAnswer[];
  met: RoundAnswer[];
  /** Of the reviews. */
  recalled: number;
  ratings: { rating: Rating; count: number }[];
  /** Of the cards met. */
  knownAlready: number;
}

export function resultOf(answers: readonly RoundAnswer[]): RoundResult {
  const settled = answers.filter((answer) => !needsSecondTry(answer));
  const ordered = [...answers.filter(needsSecondTry), ...settled];
  const reviews = ordered.filter((answer) => !isFirstMeeting(answer));
  return {
    accuracy: answers.length && answers.filter((one) => !isMiss(one)).length / answers.length,
    reviews,
    met: ordered.filter(isFirstMeeting),
    recalled: reviews.filter((answer) => !isMiss(answer)).length,
    ratings: RATINGS.map((rating) => ({
      rating,
      count: reviews.filter(({ log }) => log.rating === rating).length,
    })),
    knownAlready: settled.filter(isFirstMeeting).length,
  };
}
