import { lightFormat } from 'date-fns/lightFormat';

/** iOS keeps the 64 soonest notifications of an app and silently drops the rest. */
const DAYS_AHEAD = 60;

/** One id for each local date, so that the system itself holds at most one reminder a day. */
export const reminderId = (time: Date | number): string =>
  `reminder-${lightFormat(time, 'yyyy-MM-dd')}`;

/** The coming occurrences of a local hour. An hour that a clock change skips becomes the next. */
export function reminderTimes(hour: number, now: number): Date[] {
  const today = new Date(now);
  return Array.from(
    { length: DAYS_AHEAD },
    (_, days) => new Date(today.getFullYear(), today.getMonth(), today.getDate() + days, hour),
  ).filter((time) => time.getTime() > now);
}
