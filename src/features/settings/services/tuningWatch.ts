import { testsForNextFit } from '@/domain/scheduling/fitWeights';
import type { LearnerData } from '@/domain/study/learnerData';
import { allRecallTests } from '@/domain/study/progress';
import { retryDelay, type SyncRunner } from '@/features/sync/services/syncRunner';
import type { LearnerReader } from '@/state/learner';

/** The server has the switch and enough answers, so it has queued a fit. */
function isFitOnItsWay({ profile, days }: LearnerData): boolean {
  const { settings, settingsUnsent, tuning } = profile;
  if (!settings.tuneToMemory || settingsUnsent || tuning.failedAt) return false;
  return allRecallTests(days) >= testsForNextFit(tuning.testsFitted ?? 0);
}

/** A fit ends after the sync that set it off, so this syncs again until the result has come. */
export function watchForTuning(learner: LearnerReader, sync: SyncRunner): () => void {
  let tries = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = sync.status.subscribe(({ isRunning, failures }) => {
    clearTimeout(timer);
    // After a failure the sync tries again by itself.
    if (isRunning || failures) return;
    tries = isFitOnItsWay(learner.data) ? tries + 1 : 0;
    if (tries) timer = setTimeout(() => sync.request(), retryDelay(tries));
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
