import { MINUTE } from '@/domain/time';

/** How far ahead of the server's clock a device's time is still believed. */
export const CLOCK_TOLERANCE = 5 * MINUTE;

interface Stamped {
  updatedAt: number;
}

/** A time from a clock that runs ahead becomes the time of arrival. */
export const believableTime = (time: number, now: number): number =>
  time > now + CLOCK_TOLERANCE ? now : time;

/** The record that the server keeps. It is `stored` itself when the upload loses or ties. */
export function lastWrite<Value extends Stamped>(
  stored: Value | undefined,
  sent: Value,
  now: number,
): Value {
  const updatedAt = believableTime(sent.updatedAt, now);
  return stored && stored.updatedAt >= updatedAt ? stored : { ...sent, updatedAt };
}

/** An edit always beats the value that it replaces, whatever the device's clock says. */
export function editStamp(replacedAt: number | undefined, now: number): number {
  return Math.max(now, (replacedAt ?? 0) + 1);
}
