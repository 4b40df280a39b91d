import { type Level, LEVELS } from '@/domain/content/levels';
import { isLevelInstalled } from '@/domain/content/shelf';
import { todaysTarget } from '@/domain/plan/catchUp';
import { hasArrived, type LearnerData } from '@/domain/study/learnerData';
import { reviewsToday, streakAt } from '@/domain/study/progress';
import { scheduleOf } from '@/domain/study/schedule';
import {
  poolOf,
  ROUND_SIZE,
  type StudyPool,
  type Workload,
  workloadAt,
} from '@/domain/study/selection';
import { levelQueue, nextNewItems } from '@/domain/study/teachingOrder';

export interface HomeOverview extends Workload {
  now: number;
  /** With nothing to study now: the new cards that midnight brings. */
  freshTomorrow: number;
  /** There are new cards, but a backlog keeps them out of the rounds. */
  holdsFresh: boolean;
  doneToday: number;
  streak: number;
  /** Levels that the learner needs on the device: those active, and those with reviews due. */
  neededLevels: Level[];
  /** Those that are not on the device, and would add to what there is to study now. */
  lackingLevels: Level[];
}

function levelsLacking(pool: StudyPool, workload: Workload, needed: Level[]): Level[] {
  const missing = needed.filter((level) => !isLevelInstalled(pool.shelf, level));
  if (!missing.length) return missing;
  const allowed = pool.settings.dailyNewLimit - workload.startedToday;
  const teaching = levelQueue(pool)
    .filter(({ ahead }) => Math.min(ahead, workload.fresh.length) < allowed)
    .map(({ level }) => level);
  return missing.filter((level) => workload.dueElsewhere.has(level) || teaching.includes(level));
}

export function homeOverview(data: LearnerData, now: number): HomeOverview | null {
  if (!hasArrived(data)) return null;
  const pool = poolOf(data);
  const { days } = scheduleOf(data);
  const { activeLevels, dailyNewLimit } = pool.settings;
  const workload = workloadAt(pool, now);
  const isIdle = !workload.due.length && !workload.fresh.length;
  const neededLevels = LEVELS.filter(
    (level) => activeLevels.includes(level) || workload.dueElsewhere.has(level),
  );
  return {
    ...workload,
    now,
    freshTomorrow: isIdle ? nextNewItems(pool, dailyNewLimit).length : 0,
    holdsFresh:
      workload.fresh.length > 0 &&
      workload.due.length >= ROUND_SIZE &&
      todaysTarget(pool, days, now) !== null,
    doneToday: reviewsToday(days, now),
    streak: streakAt(days, now),
    neededLevels,
    lackingLevels: levelsLacking(pool, workload, neededLevels),
  };
}
