import { type Level, LEVELS } from '@/domain/content/levels';
import { hasArrived, type LearnerData } from '@/domain/study/learnerData';
import { reviewsToday, streakAt } from '@/domain/study/progress';
import { scheduleOf } from '@/domain/study/schedule';
import { poolOf, type Workload, workloadAt } from '@/domain/study/selection';
import { nextNewItems } from '@/domain/study/teachingOrder';

export interface HomeOverview extends Workload {
  now: number;
  /** With nothing to study now: the new cards that midnight brings. */
  freshTomorrow: number;
  doneToday: number;
  streak: number;
  /** Levels that the learner needs on the device: those active, and those with reviews due. */
  neededLevels: Level[];
}

export function homeOverview(data: LearnerData, now: number): HomeOverview | null {
  if (!hasArrived(data)) return null;
  const pool = poolOf(data);
  const { days } = scheduleOf(data);
  const { activeLevels, dailyNewLimit } = pool.settings;
  const workload = workloadAt(pool, now);
  const isIdle = !workload.due.length && !workload.fresh.length;
  return {
    ...workload,
    now,
    freshTomorrow: isIdle ? nextNewItems(pool, dailyNewLimit).length : 0,
    doneToday: reviewsToday(days, now),
    streak: streakAt(days, now),
    neededLevels: LEVELS.filter(
      (level) => activeLevels.includes(level) || workload.dueElsewhere.has(level),
    ),
  };
}
