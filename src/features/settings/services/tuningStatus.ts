import { TESTS_NEEDED_TO_TUNE } from '@/domain/scheduling/memoryModel';
import type { LearnerData } from '@/domain/study/learnerData';
import { recallRecord } from '@/domain/study/progress';
import { scheduleOf } from '@/domain/study/schedule';
import { strings } from '@/strings';

const { settings: text, when } = strings;

/** Where "Tune to my memory" stands, in plain words. */
export function tuningStatus(data: LearnerData, now: number): string {
  const {
    settings,
    settingsChangedAt,
    tuning: { weights, fittedAt, change, failedAt },
  } = data.profile;
  if (!settings.tuneToMemory) return weights ? text.tuneRestoring : text.tuneOff;
  if (failedAt) {
    const isRetried = (settingsChangedAt.tuneToMemory ?? 0) > failedAt;
    return isRetried ? text.tuneWaiting : text.tuneFailed(when.date(failedAt));
  }
  if (weights && fittedAt)
    return [text.tuned(when.date(fittedAt)), change && text.tuningChange(change)].join(' ').trim();
  const missing = TESTS_NEEDED_TO_TUNE - recallRecord(scheduleOf(data).days, now).recallTests;
  return missing > 0 ? text.tuneNeeds(missing) : text.tuneWaiting;
}
