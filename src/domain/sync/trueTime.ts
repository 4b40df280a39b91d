import { CLOCK_TOLERANCE } from './lastWrite';

/** What the device learnt when it last compared its clock with the server's. */
export interface ClockCheck {
  /** A time known to have been true. */
  at: number;
  /** Added to the device's clock. Zero while that is close enough to be believed. */
  offset: number;
}

export const areApart = (one: number, other: number): boolean =>
  Math.abs(one - other) > CLOCK_TOLERANCE;

export function checkClock(deviceTime: number, serverTime: number): ClockCheck {
  return areApart(deviceTime, serverTime)
    ? { at: serverTime, offset: serverTime - deviceTime }
    : { at: deviceTime, offset: 0 };
}

/**
 * The device's clock may have been put right, or wrong, since the check. Of its readings with and
 * without the offset, this takes the earlier that is possible, since a time that is too late would
 * pass cards as long remembered. `elapsed` is known to have passed since the check.
 */
export function trueTime(deviceTime: number, { at, offset }: ClockCheck, elapsed: number): number {
  const earliest = at + elapsed;
  const possible = [deviceTime, deviceTime + offset].filter(
    (time) => time >= earliest - CLOCK_TOLERANCE,
  );
  return possible.length ? Math.max(at, Math.min(...possible)) : earliest;
}
