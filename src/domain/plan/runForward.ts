import { retrievability } from '@/domain/scheduling/memoryModel';
import { DAY, HOUR } from '@/domain/time';

import type { SampledCard } from './cardSample';
import type { StandIn } from './standIn';
import type { Work } from './work';

const STUDY_HOUR = 18;

export interface Stretch {
  /** When day 0 begins. */
  midnight: number;
  lastDay: number;
  /** The days on which recall is measured, before that day's study. */
  checkpoints: readonly number[];
  /** The most reviews to do on a day that begins with so many due; null for all. */
  limitOn(day: number, dueCount: number): number | null;
}

export interface Run {
  /** By day. */
  studyMs: number[];
  /** By checkpoint: how many cards of the active levels would be recalled. */
  recalled: number[];
  /** The days that end with reviews left over, and so bring no new cards. */
  daysBehind: Set<number>;
}

const weightOf = (cards: readonly SampledCard[]): number =>
  cards.reduce((sum, { weight }) => sum + weight, 0);

/** Takes off `due` the cards beyond a day's limit, which are the ones likeliest to be recalled. */
function takeLeftOver(due: SampledCard[], limit: number, time: number): SampledCard[] {
  const recalls = new Map(due.map((one) => [one, retrievability(one.card, time)]));
  due.sort((a, b) => recalls.get(a)! - recalls.get(b)!);
  let taken = 0;
  const first = due.findIndex(({ weight }) => (taken += weight) - weight / 2 > limit);
  return first < 0 ? [] : due.splice(first);
}

/** Lives the days ahead with the real scheduler, one sitting a day. It changes `sample`. */
export function* runForward(
  sample: readonly SampledCard[],
  learner: StandIn,
  { midnight, lastDay, checkpoints, limitOn }: Stretch,
): Work<Run> {
  const { retryMs, habits } = learner;
  const run: Run = { studyMs: [], recalled: [], daysBehind: new Set() };
  const dueOn = Array.from({ length: lastDay + 1 }, (): SampledCard[] => []);
  const file = (one: SampledCard, earliest: number): unknown =>
    dueOn[Math.max(earliest, Math.floor((one.card.due - midnight) / DAY))]?.push(one);
  for (const one of sample) file(one, 0);

  for (let day = 0; day <= lastDay; day++) {
    const time = midnight + day * DAY + STUDY_HOUR * HOUR;
    if (checkpoints.includes(day)) {
      const known = sample.filter(({ card, isInActiveLevel }) => isInActiveLevel && card.reps);
      run.recalled.push(
        known.reduce(
          (sum, { card, weight }) => sum + weight * learner.chanceOfRecall(card, time),
          0,
        ),
      );
    }
    const due = dueOn[day]!;
    const limit = limitOn(day, weightOf(due));
    const leftOver = limit === null ? [] : takeLeftOver(due, limit, time);
    if (leftOver.length) run.daysBehind.add(day);

    let studyMs = 0;
    for (const one of due) {
      one.card = learner.answer(one.card, Math.max(time, one.card.due));
      const isMissed = one.card.state === 'relearning';
      studyMs += one.weight * (isMissed ? habits.missedMs : habits.knownMs);
      // Behind a backlog, a miss does not come round again that day.
      if (isMissed && !leftOver.length) {
        one.card = learner.putRight(one.card);
        studyMs += one.weight * retryMs;
      }
      file(one, day + 1);
    }
    for (const one of leftOver) file(one, day + 1);
    run.studyMs.push(studyMs);
    yield;
  }
  return run;
}
