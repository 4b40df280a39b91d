import { thirdIntervalDays } from '@/domain/scheduling/explain';
import { TESTS_NEEDED_TO_TUNE } from '@/domain/scheduling/memoryModel';
import { GOOD, HARD } from '@/domain/scheduling/records';
import type { LearnerData } from '@/domain/study/learnerData';
import { recallRecord } from '@/domain/study/progress';
import { scheduleOf } from '@/domain/study/schedule';
import { strings } from '@/strings';

const { settings: text, when } = strings;

/** Where "Tune to my memory" stands, in plain words. */
export function tuningStatus(data: LearnerData, now: number): string {
  const {
    settings,
    tuning: { weights, fittedAt },
  } = data.profile;
  if (!settings.tuneToMemory) return weights ? text.tuneRestoring : text.tuneOff;
  if (weights && fittedAt) {
    const gaps = ([GOOD, HARD] as const).map((rating) =>
      text.tunedGap(
        rating === HARD,
        thirdIntervalDays(rating, weights),
        thirdIntervalDays(rating, null),
      ),
    );
    return [text.tuned(when.date(fittedAt)), ...gaps].join(' ');
  }
  const missing = TESTS_NEEDED_TO_TUNE - recallRecord(scheduleOf(data).days, now).recallTests;
  if (missing > 0) return text.tuneNeeds(missing);
  return fittedAt ? text.tuneKept(when.date(fittedAt)) : text.tuneWaiting;
}
