import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { MAX_DAILY_NEW } from '@/domain/account/settings';
import { type Level, LEVELS } from '@/domain/content/levels';
import type { Weights } from '@/domain/scheduling/memoryModel';
import { dayNumberOfDate } from '@/domain/scheduling/studyDays';
import { dayNumberAt, utcOffsetAt } from '@/domain/study/progress';
import type { Schedule } from '@/domain/study/schedule';
import { type StudyPool, workloadAt } from '@/domain/study/selection';
import { type LevelInQueue, levelQueue } from '@/domain/study/teachingOrder';
import { DAY, MINUTE } from '@/domain/time';

import { sampleOfCards, sampleOfNewCards } from './cardSample';
import { hardDayOf, targetFor, todaysTarget } from './catchUp';
import { MAX_DAYS_AHEAD } from './examDates';
import type { Habits } from './habits';
import { dayOfCard, type Intake, paceToFinishBy } from './intake';
import { type Outlook, outlookAt, WEEK } from './outlook';
import { runForward, type Stretch } from './runForward';
import { StandIn } from './standIn';
import type { Work } from './work';

/** Left between the last new card and the exam. */
export const REVIEW_DAYS = 21;
const DAYS_WITHOUT_AN_EXAM = 365;
/** However near the exam, a backlog is followed for long enough to see its end. */
const LEAST_DAYS = 90;
const CHART_STEPS = 24;

export interface PlanInput {
  pool: StudyPool;
  days: Schedule['days'];
  weights: Weights | null;
  habits: Habits;
  examDate: string | null;
  now: number;
}

/** Days count from today, which is 0. */
export interface Plan {
  /** When day 0 begins. */
  midnight: number;
  habits: Habits;
  activeLevels: readonly Level[];
  /** Of the active levels. */
  unseen: number;
  /** The levels that still have new cards, and the day on which each begins. */
  levels: (LevelInQueue & { firstDay: number | null })[];
  current: Outlook;
  /** Null without a date, or when it has passed. */
  exam: {
    day: number;
    /** False when even the highest daily limit leaves too little time to review. */
    isInReach: boolean;
    /**
     * At the lowest pace that finishes in time, or else the highest. Null with nothing unseen,
     * and once only the days for review are left.
     */
    suggested: Outlook | null;
  } | null;
  /** Null without a backlog. `lastDay` is null when it outlasts the plan. */
  catchUp: { minutesToday: number; lastDay: number | null } | null;
}

function stretchOf({ pool, days, now }: PlanInput, endDay: number): Stretch {
  const { dailyNewLimit } = pool.settings;
  const hardDay = hardDayOf(days, dailyNewLimit, now);
  const today = todaysTarget(pool, days, now);
  const steps = Math.min(CHART_STEPS, endDay);
  return {
    midnight: startOfDay(now).getTime(),
    lastDay: Math.max(endDay, LEAST_DAYS),
    checkpoints: Array.from({ length: steps + 1 }, (_, step) =>
      Math.round((step * endDay) / (steps || 1)),
    ),
    limitOn: (day, dueCount) =>
      day ? targetFor(dueCount, hardDay) : today && Math.max(0, today.target - today.done),
  };
}

/**
 * Runs the scheduler forward twice: on the learner's cards, and on a new card. Any pace is then
 * the first run plus a copy of the second for each card that it brings.
 */
export function* makePlan(input: PlanInput): Work<Plan> {
  const { pool, weights, habits, examDate, now } = input;
  const examDay = examDate ? dayNumberOfDate(examDate) - dayNumberAt(now) : -1;
  const stretch = stretchOf(
    input,
    examDay < 0 ? DAYS_WITHOUT_AN_EXAM : Math.min(examDay, MAX_DAYS_AHEAD),
  );
  const learner = (): StandIn => new StandIn(habits, weights, utcOffsetAt(now));
  yield;
  const sample = yield* sampleOfCards(pool, stretch.midnight + (WEEK + 1) * DAY);
  const known = yield* runForward(sample, learner(), stretch);
  const fresh = yield* runForward(sampleOfNewCards(), learner(), {
    ...stretch,
    limitOn: () => null,
  });

  const queue = levelQueue(pool);
  yield;
  const { dailyNewLimit: pace, activeLevels } = pool.settings;
  const total = pool.shelf
    .filter(({ latest }) => activeLevels.includes(latest.level))
    .reduce((count, { itemIds }) => count + itemIds.length, 0);
  const intake: Intake = {
    unseen: queue.reduce((count, { unseen }) => count + unseen, 0),
    startedToday: workloadAt(pool, now).startedToday,
    daysBehind: known.daysBehind,
  };
  const future = { known, fresh, intake, total, checkpoints: stretch.checkpoints };
  const current = yield* outlookAt(pace, future);

  let exam: Plan['exam'] = null;
  if (examDay >= 0) {
    const needed = paceToFinishBy(examDay - REVIEW_DAYS, intake);
    const suggested =
      intake.unseen && examDay >= REVIEW_DAYS
        ? yield* outlookAt(needed ?? MAX_DAILY_NEW, future)
        : null;
    exam = { day: examDay, isInReach: !intake.unseen || needed !== null, suggested };
  }
  const firstClearDay = known.studyMs.findIndex((_, day) => !known.daysBehind.has(day));
  return {
    midnight: stretch.midnight,
    habits,
    activeLevels: LEVELS.filter((level) => activeLevels.includes(level)),
    unseen: intake.unseen,
    levels: queue.map((one) => ({ ...one, firstDay: dayOfCard(one.ahead + 1, pace, intake) })),
    current,
    exam,
    catchUp: firstClearDay
      ? {
          minutesToday: known.studyMs[0]! / MINUTE,
          lastDay: firstClearDay < 0 ? null : firstClearDay,
        }
      : null,
  };
}

/** When one of the plan's days begins. */
export const startOfPlanDay = ({ midnight }: Plan, day: number): number =>
  addDays(midnight, day).getTime();

/** The learner's pace, and the suggested one where it differs. */
export function outlooksOf({ current, exam }: Plan): Outlook[] {
  return exam?.suggested && exam.suggested.pace !== current.pace
    ? [current, exam.suggested]
    : [current];
}
