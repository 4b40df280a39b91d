import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { deckByItem } from '@/domain/content/shelf';
import { dateOfDayNumber } from '@/domain/scheduling/studyDays';
import { dayNumberAt } from '@/domain/study/progress';
import type { Schedule } from '@/domain/study/schedule';
import { ROUND_SIZE, type StudyPool } from '@/domain/study/selection';

const LEAST_TARGET = 100;
/** About what each daily new card comes to in daily reviews, so that a faster pace is no backlog. */
const REVIEWS_FOR_A_NEW_CARD = 10;
const USUAL_DAYS = 28;
/** A large backlog asks for more than a hard day, up to a point. */
const BACKLOG_SHARE = 1 / 5;
const MOST_FOR_A_BACKLOG = 400;

/** The reviews that can be asked of this learner on a hard day: twice the usual. */
export function hardDayOf(days: Schedule['days'], dailyNewLimit: number, now: number): number {
  const today = dateOfDayNumber(dayNumberAt(now));
  const recent = [...days.values()]
    .filter(({ date, recallTests }) => recallTests && date < today)
    .sort((a, b) => (a.date < b.date ? -1 : 1))
    .slice(-USUAL_DAYS)
    .map(({ recallTests }) => recallTests)
    .sort((a, b) => a - b);
  const usual = recent[Math.floor(recent.length / 2)] ?? 0;
  return Math.max(LEAST_TARGET, 2 * usual, REVIEWS_FOR_A_NEW_CARD * dailyNewLimit);
}

/** How many of the cards that a day begins with to review, in whole rounds; null for all of them. */
export function targetFor(dueCount: number, hardDay: number): number | null {
  const wanted = Math.max(hardDay, Math.min(dueCount * BACKLOG_SHARE, MOST_FOR_A_BACKLOG));
  const target = Math.ceil(wanted / ROUND_SIZE) * ROUND_SIZE;
  return dueCount > target + ROUND_SIZE ? target : null;
}

export interface DailyTarget {
  target: number;
  done: number;
}

/** Null without a backlog. It counts from how the day began, so it holds while cards are answered. */
export function todaysTarget(
  { cards, shelf, settings }: StudyPool,
  days: Schedule['days'],
  now: number,
): DailyTarget | null {
  const midnight = startOfDay(now).getTime();
  const tomorrow = addDays(midnight, 1).getTime();
  const decks = deckByItem(shelf);
  let waiting = 0;
  cards.forEach(({ itemId, due, lastReview }) => {
    if (due < tomorrow && lastReview < midnight && decks.has(itemId)) waiting++;
  });
  if (!waiting) return null;
  const done = days.get(dateOfDayNumber(dayNumberAt(now)))?.recallTests ?? 0;
  const target = targetFor(waiting + done, hardDayOf(days, settings.dailyNewLimit, now));
  return target ? { target, done } : null;
}
