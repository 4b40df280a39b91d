import type { AppPlatform } from '@/domain/ports/platform';
import { serialQueue } from '@/domain/serialQueue';
import { dayNumberAt, utcOffsetAt } from '@/domain/study/progress';
import { SECOND } from '@/domain/time';
import type { ItemLibrary } from '@/features/decks/services/itemLibrary';
import type { Learner } from '@/state/learner';

import { widgetSnapshot } from './widgetSnapshot';

/** Long enough for a sync's changes to arrive together, and for start-up to finish first. */
const SETTLE_DELAY = SECOND;

/** Writes the widgets' snapshot whenever it would differ, but never in the middle of a round. */
export class WidgetKeeper {
  private readonly inTurn = serialQueue();
  private timer?: ReturnType<typeof setTimeout>;
  private published = '';
  private isStopped = false;

  constructor(
    private readonly learner: Learner,
    private readonly library: ItemLibrary,
    private readonly services: Pick<AppPlatform, 'widgets' | 'clock'> & { isMidRound(): boolean },
  ) {}

  refreshSoon(): void {
    clearTimeout(this.timer);
    if (this.isStopped) return;
    this.timer = setTimeout(() => this.services.isMidRound() || this.refresh(), SETTLE_DELAY);
  }

  /** A failure is tried again at the next call. */
  refresh(): Promise<void> {
    clearTimeout(this.timer);
    const { widgets, clock } = this.services;
    return this.inTurn(async () => {
      if (!widgets) return;
      const snapshot = this.isStopped
        ? null
        : await widgetSnapshot(this.learner.data, this.library, clock.now());
      // iOS's timeline lasts only days and is in local hours, so each day and zone needs its own.
      const text = JSON.stringify([snapshot, dayNumberAt(clock.now()), utcOffsetAt(clock.now())]);
      if (text !== this.published) await widgets.publish(snapshot);
      this.published = text;
    }).catch(() => undefined);
  }

  stop(): Promise<void> {
    this.isStopped = true;
    return this.refresh();
  }
}
