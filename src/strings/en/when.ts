import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const minutesUntil = (time: number, now: number): number => Math.ceil((time - now) / 60_000);
// Home shows this one, and so starts without loading a locale.
const clock = (time: number): string => lightFormat(time, 'HH:mm');
const date = (time: number): string => format(time, 'd MMM yyyy');

export const when = {
  clock,
  date,
  /** Of a date such as 2027-07-04. */
  isoDate: (text: string): string => date(parseISO(text).getTime()),
  moment: (time: number): string => `${date(time)}, ${clock(time)}`,
  weekday: (time: number): string => format(time, 'EEEE d MMMM'),
  /** "M" above "11" */
  letterOverDay: (time: number): string => `${format(time, 'EEEEE')}\n${lightFormat(time, 'd')}`,

  /** "in 25 min", "in 9 h", "in 6 days". A short unit never starts a line. */
  countdown(time: number, now: number): string {
    const minutes = minutesUntil(time, now);
    if (minutes < 60) return `in ${minutes}\u00a0min`;
    if (minutes < 48 * 60) return `in ${Math.round(minutes / 60)}\u00a0h`;
    return `in ${differenceInCalendarDays(time, now)} days`;
  },

  /** "today", "tomorrow", "on Thursday", "on 4 Jul 2027" */
  day(time: number, now: number): string {
    const days = differenceInCalendarDays(time, now);
    if (days < 2) return days ? 'tomorrow' : 'today';
    return `on ${days < 7 ? format(time, 'EEEE') : date(time)}`;
  },

  /** "now", "in 10 min", "at 04:00", "tomorrow", "in 6 days" */
  due(time: number, now: number): string {
    if (time <= now) return 'now';
    if (minutesUntil(time, now) < 60) return when.countdown(time, now);
    const days = differenceInCalendarDays(time, now);
    if (days === 0) return `at ${clock(time)}`;
    return days === 1 ? 'tomorrow' : `in ${days} days`;
  },
};
