import { MAX_DAILY_NEW } from '@/domain/account/settings';

/** What stands between the learner and their unseen cards. Days count from today, which is 0. */
export interface Intake {
  unseen: number;
  startedToday: number;
  daysBehind: ReadonlySet<number>;
}

const allowanceOn = (day: number, pace: number, { startedToday, daysBehind }: Intake): number =>
  daysBehind.has(day) ? 0 : Math.max(0, pace - (day ? 0 : startedToday));

/** The day on which the n-th new card from now is met; null at a pace of 0. */
export function dayOfCard(nth: number, pace: number, intake: Intake): number | null {
  if (!pace) return null;
  let left = nth;
  let day = 0;
  for (const irregular = Math.max(0, ...intake.daysBehind); day <= irregular; day++) {
    left -= allowanceOn(day, pace, intake);
    if (left <= 0) return day;
  }
  return day + Math.ceil(left / pace) - 1;
}

/** The lowest daily limit that meets every card by `day`; null if the highest does not. */
export function paceToFinishBy(day: number, intake: Intake): number | null {
  for (let pace = 1; pace <= MAX_DAILY_NEW; pace++) {
    if (dayOfCard(intake.unseen, pace, intake)! <= day) return pace;
  }
  return null;
}

/** How many new cards each day brings, up to `lastDay`. */
export function newCardsByDay(pace: number, intake: Intake, lastDay: number): number[] {
  let left = intake.unseen;
  return Array.from({ length: lastDay + 1 }, (_, day) => {
    const met = Math.min(left, allowanceOn(day, pace, intake));
    left -= met;
    return met;
  });
}
