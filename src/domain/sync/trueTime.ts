import { DAY } from '@/domain/time';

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

/** Added to a clock that has been put right, a larger offset would pass cards as long remembered. */
const LARGEST_OFFSET_IN_DOUBT = 2 * DAY;

/**
 * The device's clock may have been put right, or wrong, since the check. The offset holds unless
 * it gives an impossible time, or the clock looks right. `elapsed` is known to have passed since.
 */
export function trueTime(deviceTime: number, { at, offset }: ClockCheck, elapsed: number): number {
  const earliest = at + elapsed;
  const isPossible = (time: number): boolean => time >= earliest - CLOCK_TOLERANCE;
  const looksRight = offset > LARGEST_OFFSET_IN_DOUBT || !areApart(deviceTime, earliest);
  const readings = [deviceTime + offset, deviceTime];
  const time = (looksRight ? readings.reverse() : readings).find(isPossible);
  return time === undefined ? earliest : Math.max(at, time);
}
