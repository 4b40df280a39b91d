import { createStore } from 'zustand/vanilla';

import { historyShareOf, planOf } from '@/domain/plan/learnerPlan';
import type { Plan } from '@/domain/plan/plan';
import type { Clock } from '@/domain/ports/platform';
import { hasArrived, isSameForStudy, type LearnerData } from '@/domain/study/learnerData';
import { dayNumberAt } from '@/domain/study/progress';
import type { Learner } from '@/state/learner';

/** Lets the screen that asked finish opening, and a run of changes end. */
const SETTLING_MS = 100;
/** Under half a frame, which is the longest that a tap waits for the plan. */
const SLICE_MS = 6;

interface Request {
  data: LearnerData;
  now: number;
}

const isSameRequest = (one: Request, other: Request): boolean =>
  isSameForStudy(one.data, other.data) &&
  one.data.profile.hasHistory === other.data.profile.hasHistory &&
  dayNumberAt(one.now) === dayNumberAt(other.now);

/** Works the plan out between frames. The last one stays until the next is ready. */
export class Planner {
  readonly store = createStore<Plan | null>(() => null);
  private latest: Request | null = null;
  private isInView?: () => boolean;

  constructor(
    private readonly learner: Learner,
    private readonly clock: Clock,
  ) {}

  /**
   * Does nothing unless the learner's data or the day has changed. The work is dropped once the
   * last screen to ask is out of view, so that it slows no other.
   */
  async refresh(isInView: () => boolean): Promise<void> {
    this.isInView = isInView;
    const request = { data: this.learner.data, now: this.clock.now() };
    if (!hasArrived(request.data) || (this.latest && isSameRequest(this.latest, request))) return;
    this.latest = request;

    if (!(await this.resumes(request, SETTLING_MS))) return;
    // A damaged history is fetched again, and until then the plan goes by its assumptions.
    const sample = await this.learner
      .syncedHistorySample(historyShareOf(request.data))
      .catch(() => []);
    const work = planOf(request.data, sample, request.now);
    while (await this.resumes(request, 0)) {
      const sliceEnd = this.clock.monotonic() + SLICE_MS;
      do {
        const step = work.next();
        if (step.done) return this.store.setState(step.value, true);
      } while (this.clock.monotonic() < sliceEnd);
    }
  }

  /** Drops the work under way. */
  stop(): void {
    this.latest = null;
  }

  /** Pauses, and then drops the work if its screen has gone. True if the work should go on. */
  private async resumes(request: Request, afterMs: number): Promise<boolean> {
    await new Promise((resolve) => setTimeout(resolve, afterMs));
    if (this.latest === request && !this.isInView?.()) this.stop();
    return this.latest === request;
  }
}
