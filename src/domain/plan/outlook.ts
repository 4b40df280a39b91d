import { MINUTE } from '@/domain/time';

import { dayOfCard, type Intake, newCardsByDay } from './intake';
import type { Run } from './runForward';
import type { Work } from './work';

export const WEEK = 7;

/** What one pace of new cards leads to. Days count from today, which is 0. */
export interface Outlook {
  pace: number;
  /** When the last new card is met; null if none is left, or at a pace of 0. */
  finishDay: number | null;
  /** A day's study: over the coming week, over the heaviest week, and over the whole plan. */
  minutes: { now: number; peak: number; mean: number };
  /** The share of the active levels that would be recalled, from today to the plan's last day. */
  recall: { day: number; share: number }[];
}

interface Future {
  known: Run;
  /** The run of one card that is met on day 0. */
  fresh: Run;
  intake: Intake;
  total: number;
  checkpoints: readonly number[];
}

/** What the cards met up to `day` add up to, each by its age. */
function overNewCards(met: readonly number[], day: number, byAge: readonly number[]): number {
  let sum = 0;
  for (let age = 0; age <= day; age++) sum += met[day - age]! * byAge[age]!;
  return sum;
}

const mean = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

export function* outlookAt(pace: number, future: Future): Work<Outlook> {
  const { known, fresh, intake, total, checkpoints } = future;
  const lastDay = Math.max(checkpoints.at(-1)!, WEEK);
  const met = newCardsByDay(pace, intake, lastDay);
  // From tomorrow, since today may be partly done.
  const minutes: number[] = [];
  for (let day = 1; day <= lastDay; day++) {
    minutes.push((known.studyMs[day]! + overNewCards(met, day, fresh.studyMs)) / MINUTE);
    yield;
  }
  const weeks = minutes.slice(WEEK - 1).map((_, start) => mean(minutes.slice(start, start + WEEK)));
  const recallByAge = met.map(
    (_, age) => fresh.recalled[checkpoints.findIndex((day) => day >= age)]!,
  );
  return {
    pace,
    finishDay: intake.unseen ? dayOfCard(intake.unseen, pace, intake) : null,
    minutes: { now: weeks[0]!, peak: Math.max(...weeks), mean: mean(minutes) },
    recall: checkpoints.map((day, index) => ({
      day,
      share: total && (known.recalled[index]! + overNewCards(met, day, recallByAge)) / total,
    })),
  };
}

export const finalRecall = ({ recall }: Outlook): number => recall.at(-1)!.share;
