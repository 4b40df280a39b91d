import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { type Level, LEVELS } from '@/domain/content/levels';
import { deckByItem, decksOfLevel } from '@/domain/content/shelf';
import type { CardState, StudyDay } from '@/domain/scheduling/records';
import { localDayNumber } from '@/domain/scheduling/replay';
import { dateOfDayNumber } from '@/domain/scheduling/studyDays';

import type { StudyPool } from './selection';

const FORECAST_DAYS = 14;
const MASTERED_STABILITY_DAYS = 21;

type Days = ReadonlyMap<string, StudyDay>;
type ShelvedCards = Pick<StudyPool, 'cards' | 'shelf'>;

export const utcOffsetAt = (time: number): number => 0 - new Date(time).getTimezoneOffset();
export const dayNumberAt = (time: number): number =>
  localDayNumber({ reviewedAt: time, utcOffsetMin: utcOffsetAt(time) });

const reviewsOn = (days: Days, day: number): number => days.get(dateOfDayNumber(day))?.reviews ?? 0;
export const reviewsToday = (days: Days, now: number): number => reviewsOn(days, dayNumberAt(now));

/** Days in a row with an answer. A streak that ended yesterday survives until today ends. */
export function streakAt(days: Days, now: number): number {
  const last = dayNumberAt(now) - (reviewsToday(days, now) ? 0 : 1);
  const lastDate = dateOfDayNumber(last);
  const studied = [...days.values()]
    .filter(({ date, reviews }) => reviews && date <= lastDate)
    .map(({ date }) => date)
    .sort();
  // A binary search, since a streak can be years long: n dates span n days only without a gap.
  let length = 0;
  for (let step = 2 ** Math.floor(Math.log2(studied.length)); step >= 1; step /= 2) {
    if (studied.at(-length - step) === dateOfDayNumber(last + 1 - length - step)) length += step;
  }
  return length;
}

/** Tests of memory and how many were passed, over the last `dayCount` days or else all time. */
export function recallRecord(
  days: Days,
  now: number,
  dayCount?: number,
): Pick<StudyDay, 'recallTests' | 'recalled'> {
  const first = dayCount ? dateOfDayNumber(dayNumberAt(now) - dayCount + 1) : '';
  const record = { recallTests: 0, recalled: 0 };
  for (const day of days.values()) {
    if (day.date < first) continue;
    record.recallTests += day.recallTests;
    record.recalled += day.recalled;
  }
  return record;
}

export const allRecallTests = (days: Days): number => recallRecord(days, 0).recallTests;

export interface ForecastDay {
  start: number;
  count: number;
}

/** Cards due on each of the next local days. Overdue cards count on today. */
export function forecastAt({ cards, shelf }: ShelvedCards, now: number): ForecastDay[] {
  const midnight = (offset: number): number => addDays(startOfDay(now), offset).getTime();
  const days = Array.from({ length: FORECAST_DAYS }, (_, offset) => ({
    start: midnight(offset),
    count: 0,
  }));
  const decks = deckByItem(shelf);
  const horizon = midnight(FORECAST_DAYS);
  cards.forEach(({ itemId, due }) => {
    if (due >= horizon || !decks.has(itemId)) return;
    let day = 0;
    while (day + 1 < FORECAST_DAYS && days[day + 1]!.start <= due) day++;
    days[day]!.count++;
  });
  return days;
}

/** Some card has been answered again since it was new. */
export function hasReviewed(cards: StudyPool['cards']): boolean {
  for (const { reps } of cards.values()) if (reps > 1) return true;
  return false;
}

export const isMastered = ({ state, stability }: CardState): boolean =>
  state === 'review' && stability >= MASTERED_STABILITY_DAYS;

export interface LevelProgress {
  level: Level;
  total: number;
  started: number;
  mastered: number;
}

/** Out of the whole level, whether or not it is on the device. */
export function progressByLevel(
  { cards, shelf }: ShelvedCards,
  levels: readonly Level[] = LEVELS,
): LevelProgress[] {
  return LEVELS.filter((level) => levels.includes(level)).map((level) => {
    const progress = { level, total: 0, started: 0, mastered: 0 };
    for (const { itemIds } of decksOfLevel(shelf, level)) {
      progress.total += itemIds.length;
      itemIds.forEach((itemId) => {
        const card = cards.get(itemId);
        if (card) progress.started++;
        if (card && isMastered(card)) progress.mastered++;
      });
    }
    return progress;
  });
}
