import { DAY } from '@/domain/time';

import { RECALL_TEST_GAP } from './memoryModel';
import { AGAIN, type CardState, type StudyDay } from './records';
import { type Answer, localDayNumber } from './replay';

export const dateOfDayNumber = (day: number): string =>
  new Date(day * DAY).toISOString().slice(0, 10);
export const dayNumberOfDate = (date: string): number => Date.parse(date) / DAY;
export const studyDateOf = (answer: Answer): string => dateOfDayNumber(localDayNumber(answer));
export const emptyDay = (date: string): StudyDay => ({
  date,
  reviews: 0,
  recallTests: 0,
  recalled: 0,
});

/**
 * Counts one item's answers, in replay order after `card`, into `days`. A `sign` of -1 takes
 * them out again.
 */
export function tallyAnswers(
  days: Map<string, StudyDay>,
  card: CardState,
  answers: readonly Answer[],
  sign: 1 | -1 = 1,
): void {
  let previous = card.state === 'new' ? Infinity : card.lastReview;
  for (const answer of answers) {
    const date = studyDateOf(answer);
    const day = days.get(date) ?? emptyDay(date);
    const test = answer.reviewedAt - previous >= RECALL_TEST_GAP ? sign : 0;
    days.set(date, {
      date,
      reviews: day.reviews + sign,
      recallTests: day.recallTests + test,
      recalled: day.recalled + (answer.rating === AGAIN ? 0 : test),
    });
    previous = answer.reviewedAt;
  }
}
