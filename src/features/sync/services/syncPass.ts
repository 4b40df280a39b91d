import type { AccountApi } from '@/domain/ports/backend';
import type { Clock } from '@/domain/ports/platform';
import type { Learner } from '@/state/learner';

import { exchangeChanges, pullHistoryPage, type ReleasedAnswers } from './exchange';

interface SyncServices {
  learner: Learner;
  api: AccountApi;
  clock: Clock;
  releasedAnswers: ReleasedAnswers;
  checkClock(): Promise<void>;
  checkEntitlement(): Promise<void>;
  downloads: { refreshShelf(): Promise<void>; downloadWanted(): Promise<void> };
}

/** History comes last and a page at a time, so that new answers never queue behind it. */
export async function syncPass(services: SyncServices): Promise<boolean> {
  const { learner, api, clock, releasedAnswers, checkClock, checkEntitlement, downloads } =
    services;
  const steps = await Promise.allSettled([
    checkClock(),
    exchangeChanges(learner, api, releasedAnswers),
    checkEntitlement(),
    downloads.refreshShelf(),
  ]);
  for (const step of steps) if (step.status === 'rejected') throw step.reason;
  await learner.updateProfile({ lastSyncAt: clock.now() });
  downloads.downloadWanted();
  return pullHistoryPage(learner, api);
}
