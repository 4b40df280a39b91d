import type { Clock } from '@/domain/ports/platform';
import { areApart, checkClock, trueTime } from '@/domain/sync/trueTime';

import type { Learner } from './learner';

/** The device's clock, corrected by the server's. All of an account's times come from it. */
export class TrueClock implements Clock {
  /** On the monotonic clock: the last check, or else the app's start. */
  private countingFrom: number;
  /** The device's clock less the monotonic one. It moves when the clock is set. */
  private lead: number;

  constructor(
    private readonly device: Clock,
    private readonly learner: Learner,
    private readonly onJump: () => void,
  ) {
    this.countingFrom = device.monotonic();
    this.lead = device.now() - this.countingFrom;
  }

  monotonic(): number {
    return this.device.monotonic();
  }

  now(): number {
    const deviceTime = this.device.now();
    const monotonic = this.monotonic();
    if (areApart(deviceTime - monotonic, this.lead)) {
      this.lead = deviceTime - monotonic;
      // Later, since the time is also read while a screen is being drawn.
      queueMicrotask(this.onJump);
    }
    const { clockCheck } = this.learner.data.profile;
    return clockCheck
      ? trueTime(deviceTime, clockCheck, Math.floor(monotonic - this.countingFrom))
      : deviceTime;
  }

  isDeviceWrong(): boolean {
    return areApart(this.now(), this.device.now());
  }

  async check(readServerTime: () => Promise<number>): Promise<void> {
    const askedAt = this.device.now();
    const serverTime = await readServerTime();
    const deviceTime = this.device.now();
    // A reply that waited while the phone slept is no longer the time.
    if (areApart(askedAt, deviceTime)) return this.check(readServerTime);
    this.countingFrom = this.monotonic();
    await this.learner.updateProfile({ clockCheck: checkClock(deviceTime, serverTime) });
  }
}
