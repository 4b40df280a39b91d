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

  constructor(
    private readonly learner: Learner,
    private readonly notifier: Notifier,
    private readonly clock: Clock,
  ) {}

  /** The learner may have changed it in system settings while the app was away. */
  async readPermission(): Promise<void> {
    this.permission.setState(await this.notifier.permissionState());
    await this.refresh();
  }

  async askPermission(): Promise<boolean> {
    this.permission.setState(await this.notifier.requestPermission());
    await this.refresh();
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

  private async apply(): Promise<void> {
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
    await (isOn ? this.notifier.schedule(reminderHour) : this.notifier.cancelAll());
    if (isOn && hasStudied) await this.notifier.cancelToday();
    this.applied = plan;
  }
}
