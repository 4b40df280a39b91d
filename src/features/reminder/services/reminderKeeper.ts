import { createStore } from 'zustand/vanilla';

import { unlockedUntil } from '@/domain/account/entitlement';
import type { NotificationPermission, Notifier } from '@/domain/ports/notifier';
import type { Clock } from '@/domain/ports/platform';
import { localDayNumber } from '@/domain/scheduling/replay';
import { serialQueue } from '@/domain/serialQueue';
import { dayNumberAt, reviewsToday, utcOffsetAt } from '@/domain/study/progress';
import type { Learner } from '@/state/learner';

/** Keeps the device's reminders true to the settings and to whether today has been studied. */
export class ReminderKeeper {
  /** Belongs to this device alone, so a denial never changes the synced setting. */
  readonly permission = createStore<NotificationPermission>(() => 'undetermined');
  private readonly inTurn = serialQueue();
  private applied = '';
  private isStopped = false;
  private knowsPermission = false;

  constructor(
    private readonly learner: Learner,
    private readonly notifier: Notifier,
    private readonly clock: Clock,
  ) {}

  /** The learner may have changed it in system settings while the app was away. */
  async readPermission(): Promise<void> {
    await this.follow(await this.notifier.permissionState());
  }

  async askPermission(): Promise<boolean> {
    await this.follow(await this.notifier.requestPermission());
    return this.permission.getState() === 'granted';
  }

  /** Cheap when nothing that matters has changed. A failure is tried again at the next call. */
  refresh(): Promise<void> {
    return this.inTurn(() => this.apply()).catch(() => undefined);
  }

  stop(): Promise<void> {
    this.isStopped = true;
    return this.refresh();
  }

  private follow(permission: NotificationPermission): Promise<void> {
    this.knowsPermission = true;
    this.permission.setState(permission);
    return this.refresh();
  }

  private async apply(): Promise<void> {
    // Just after start-up, a change must not cancel reminders for want of a permission not yet read.
    if (!this.knowsPermission && !this.isStopped) return;
    const { profile, days, unsynced } = this.learner.data;
    const { reminderEnabled, reminderHour } = profile.settings;
    const now = this.clock.now();
    const today = dayNumberAt(now);
    const isOn =
      !this.isStopped &&
      reminderEnabled &&
      this.permission.getState() === 'granted' &&
      unlockedUntil(profile.entitlement) > now;
    const hasStudied =
      reviewsToday(days, now) > 0 || unsynced.some((log) => localDayNumber(log) === today);

    const plan = isOn ? [reminderHour, today, utcOffsetAt(now), hasStudied].join() : 'off';
    if (plan === this.applied) return;
    // A failure halfway leaves neither plan in place.
    this.applied = '';
    await (isOn ? this.notifier.schedule(reminderHour) : this.notifier.cancelAll());
    if (isOn && hasStudied) await this.notifier.cancelToday();
    this.applied = plan;
  }
}
