import { DEFAULT_SETTINGS } from '@/domain/account/settings';
import { type DailyTarget, todaysTarget } from '@/domain/plan/catchUp';
import { TESTS_NEEDED_TO_TUNE } from '@/domain/scheduling/memoryModel';
import type { TuningChange } from '@/domain/scheduling/records';
import { dayNumberOfDate } from '@/domain/scheduling/studyDays';
import { type KnownAtOnce, levelWorthChecking } from '@/domain/study/check';
import type { LearnerData } from '@/domain/study/learnerData';
import { allRecallTests, dayNumberAt } from '@/domain/study/progress';
import { scheduleOf } from '@/domain/study/schedule';
import { poolOf } from '@/domain/study/selection';
import { DAY } from '@/domain/time';

/** After this, what a fit changed no longer describes the cards. */
const FIT_IS_NEWS_FOR = 7 * DAY;

export type Suggestion =
  | { kind: 'startingPoint' | 'offerTuning' | 'tuning' }
  | ({ kind: 'catchUp' } & DailyTarget)
  | ({ kind: 'check' } & KnownAtOnce)
  | { kind: 'tuned'; fittedAt: number; change: TuningChange }
  | { kind: 'examPassed'; examDate: string };

type Rule = (data: LearnerData, now: number) => Suggestion | undefined;

const startingPoint: Rule = (data) => {
  const { settings, seenHints } = data.profile;
  const hasChosen = settings.activeLevels.join() !== DEFAULT_SETTINGS.activeLevels.join();
  if (!hasChosen && !seenHints.includes('startingPoint') && !scheduleOf(data).cards.size)
    return { kind: 'startingPoint' };
};

/** Before the backlog, which a fit can be the cause of. */
const tuned: Rule = ({ profile: { settings, tuning, seenFitAt } }, now) => {
  const { fittedAt, change } = tuning;
  if (
    settings.tuneToMemory &&
    change &&
    fittedAt &&
    fittedAt !== seenFitAt &&
    now - fittedAt < FIT_IS_NEWS_FOR
  )
    return { kind: 'tuned', fittedAt, change };
};

const catchUp: Rule = (data, now) => {
  const today = todaysTarget(poolOf(data), scheduleOf(data).days, now);
  if (today) return { kind: 'catchUp', ...today };
};

const examPassed: Rule = ({ profile }, now) => {
  const { examDate } = profile.settings;
  if (examDate && dayNumberOfDate(examDate) < dayNumberAt(now))
    return { kind: 'examPassed', examDate };
};

const tuning: Rule = (data) => {
  const {
    settings,
    tuning: { weights, failedAt },
    seenHints,
  } = data.profile;
  if (weights || failedAt) return undefined;
  if (allRecallTests(scheduleOf(data).days) < TESTS_NEEDED_TO_TUNE) return undefined;
  if (settings.tuneToMemory) return { kind: 'tuning' };
  if (!seenHints.includes('tuning')) return { kind: 'offerTuning' };
};

const check: Rule = (data, now) => {
  const today = levelWorthChecking(data, now);
  if (today && !data.profile.seenHints.includes(`check ${today.level}`))
    return { kind: 'check', ...today };
};

/** The one thing that Home says under Start, if any. */
export function suggestionFor(data: LearnerData, now: number): Suggestion | undefined {
  for (const rule of [startingPoint, tuned, catchUp, examPassed, check, tuning]) {
    const suggestion = rule(data, now);
    if (suggestion) return suggestion;
  }
}
