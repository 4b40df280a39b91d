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
  let length = 0;
  while (reviewsOn(days, last - length)) length++;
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

export interface ForecastDay {
  start: number;
  count: number;
}

/** Cards due on each of the next local days. Overdue cards count on today. */
export function forecastAt({ cards, shelf }: ShelvedCards, now: number): ForecastDay[] {
  const midnight = (offset: number): number => addDays(startOfDay(now), offset).getTime();
  const days = Array.from({ length: FORECAST_DAYS }, (_, offset) => ({
    start: midnight(offset),
    end: midnight(offset + 1),
    count: 0,
  }));
  const decks = deckByItem(shelf);
  for (const { itemId, due } of cards.values()) {
    const day = days.find(({ end }) => due < end);
    if (day && decks.has(itemId)) day.count++;
  }
  return days;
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
      for (const itemId of itemIds) {
        const card = cards.get(itemId);
        if (card) progress.started++;
        if (card && isMastered(card)) progress.mastered++;
      }
    }
    return progress;
  });
}
