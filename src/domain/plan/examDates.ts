import { dateOfDayNumber } from '@/domain/scheduling/studyDays';
import { DAY } from '@/domain/time';

const SITTING_MONTHS = [6, 11];
/** The furthest that a plan looks. */
export const MAX_DAYS_AHEAD = 730;

function firstSunday(year: number, month: number): number {
  const first = new Date(Date.UTC(year, month, 1));
  return first.getTime() / DAY + ((7 - first.getUTCDay()) % 7);
}

/** The dates of the next two sittings after a day: the first Sundays of July and December. */
export function nextSittings(today: number): string[] {
  const year = new Date(today * DAY).getUTCFullYear();
  return [year, year + 1]
    .flatMap((each) => SITTING_MONTHS.map((month) => firstSunday(each, month)))
    .filter((day) => day > today)
    .slice(0, 2)
    .map(dateOfDayNumber);
}
