import type { ReactNode } from 'react';

import { MembershipContext } from '@/features/account/hooks/useMembership';
import { BookmarksContext } from '@/features/bookmarks/hooks/useSetBookmark';
import { DownloadsContext } from '@/features/decks/hooks/useDownloads';
import { LibraryContext } from '@/features/decks/hooks/useLibrary';
import { PlannerContext } from '@/features/plan/hooks/usePlan';
import { ReminderContext } from '@/features/reminder/hooks/useReminder';
import { SettingsContext } from '@/features/settings/hooks/useSettings';
import { RoundsContext } from '@/features/study/hooks/useRound';
import { SyncContext } from '@/features/sync/hooks/useSync';
import { ClockContext } from '@/hooks/useClock';
import { LearnerContext } from '@/hooks/useLearner';

import type { Account } from './account';

/** Hands each feature its own service, and nothing else of the account. */
export function AccountServices({ account, children }: { account?: Account; children: ReactNode }) {
  return (
    <ClockContext value={account?.clock}>
      <LearnerContext value={account?.learner}>
        <MembershipContext value={account?.membership}>
          <SyncContext value={account?.sync}>
            <DownloadsContext value={account?.downloads}>
              <LibraryContext value={account?.library}>
                <SettingsContext value={account?.settings}>
                  <BookmarksContext value={account?.bookmarks}>
                    <ReminderContext value={account?.reminder}>
                      <RoundsContext value={account?.rounds}>
                        <PlannerContext value={account?.planner}>{children}</PlannerContext>
                      </RoundsContext>
                    </ReminderContext>
                  </BookmarksContext>
                </SettingsContext>
              </LibraryContext>
            </DownloadsContext>
          </SyncContext>
        </MembershipContext>
      </LearnerContext>
    </ClockContext>
  );
}
