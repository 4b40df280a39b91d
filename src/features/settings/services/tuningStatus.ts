import { typicalIntervalDays } from '@/domain/scheduling/explain';
import { TESTS_NEEDED_TO_TUNE } from '@/domain/scheduling/memoryModel';
import type { LearnerData } from '@/domain/study/learnerData';
import { recallRecord } from '@/domain/study/progress';
import { scheduleOf } from '@/domain/study/schedule';
import type { LearnerReader } from '@/state/learner';
import { strings } from '@/strings';

const { settings: text, when } = strings;

/** Where "Tune to my memory" stands, in plain words. */
export function tuningStatus(data: LearnerData, now: number): string {
  const {
    settings,
    tuning: { weights, fittedAt },
  } = data.profile;
  if (!settings.tuneToMemory) return weights ? text.tuneRestoring : text.tuneOff;
  if (weights && fittedAt) return text.tuned(when.date(fittedAt));
  const missing = TESTS_NEEDED_TO_TUNE - recallRecord(scheduleOf(data).days, now).recallTests;
  if (missing > 0) return text.tuneNeeds(missing);
  return fittedAt ? text.tuneKept(when.date(fittedAt)) : text.tuneWaiting;
}

const SAMPLED_CARDS = 60;

/** What tuning changed, on the learner's own cards. Null when untuned, or before their history has arrived. */
export async function tuningEffect(learner: LearnerReader): Promise<string | null> {
  const { cards, profile } = learner.data;
  const { weights } = profile.tuning;
  if (!weights || !profile.hasHistory) return null;
  const step = Math.ceil(cards.size / SAMPLED_CARDS);
  const sample = [...cards.keys()].sort().filter((_, index) => index % step === 0);
  const histories = await Promise.all(sample.map((itemId) => learner.syncedHistoryOf(itemId)));
  return text.tunedGap(
    typicalIntervalDays(histories, weights),
    typicalIntervalDays(histories, null),
  );
}
