import { REVIEW_DAYS, type Plan, startOfPlanDay } from '@/domain/plan/plan';
import { strings } from '@/strings';

const { plan: text, common, when } = strings;

export const levelNamesOf = ({ activeLevels }: Plan): string =>
  text.levels(activeLevels.map(common.level));

/** "tomorrow", "on 4 Jul 2027" */
export const dayWordsOf = (plan: Plan, day: number): string =>
  when.day(startOfPlanDay(plan, day), plan.midnight);

/** When the last card will be met, or why there is no such day. */
export function finishWordsOf(plan: Plan): string {
  const { pace, finishDay } = plan.current;
  if (!plan.activeLevels.length) return text.noLevels;
  if (!plan.unseen) return text.allMet(levelNamesOf(plan));
  if (finishDay === null) return text.paused(plan.unseen);
  return text.finish(pace, levelNamesOf(plan), dayWordsOf(plan, finishDay));
}

/** How the finish stands to the exam, and what to do about it. Null without one. */
export function verdictOf(plan: Plan): string | null {
  const { exam, current } = plan;
  if (!exam) return null;
  if (!exam.day) return text.examToday;
  const date = when.date(startOfPlanDay(plan, exam.day));
  if (!plan.unseen) return text.onlyReviews(date);

  const spare = exam.day - (current.finishDay ?? Infinity);
  if (spare >= REVIEW_DAYS) return text.inTime(spare, date);
  let standing = text.examOn(date);
  if (current.finishDay !== null)
    standing = spare < 0 ? text.late(-spare, date) : text.tight(spare, date);
  if (!exam.suggested) return `${standing} ${text.lastWeeks}`;
  const { pace } = exam.suggested;
  if (exam.isInReach) return `${standing} ${text.needs(pace)}`;
  return `${standing} ${text.outOfReach(pace)} ${text.shortcuts(plan.levels.length > 1)}`;
}
