import { reminderId } from './reminderTimes';

const SEPARATOR = '-onward-at-';

/** A repeating reminder stays pending once it has fired, so its id says when it began. */
export const repeatingId = (hour: number, first: Date): string =>
  `${reminderId(first)}${SEPARATOR}${hour}`;

/** Undefined unless one of these pending ids is of a repeating reminder that covers today. */
export function repeatingToday(
  pendingIds: string[],
  now: number,
): { hour: number; hasFired: boolean } | undefined {
  const [firstDay, hour] = pendingIds.find((id) => id.includes(SEPARATOR))?.split(SEPARATOR) ?? [];
  if (!firstDay || firstDay > reminderId(now)) return undefined;
  return { hour: Number(hour), hasFired: new Date(now).getHours() >= Number(hour) };
}
