import { itemIdOf, withValues } from '@/domain/collections';
import type { AppPlatform } from '@/domain/ports/platform';
import { type LearnerData, withUnsynced } from '@/domain/study/learnerData';
import { withServerSettings } from '@/domain/sync/timedSettings';
import type { Link } from '@/features/sync/services/link';
import { inRecovery } from '@/features/sync/services/recovery';
import { Learner } from '@/state/learner';

import { wipeAccount } from './formerAccounts';

function withRecordsOf(former: LearnerData, data: LearnerData): LearnerData {
  const later = [...former.bookmarks.values()].filter(
    ({ itemId, updatedAt }) => updatedAt > (data.bookmarks.get(itemId)?.updatedAt ?? 0),
  );
  return {
    ...data,
    ...withUnsynced(data, former.unsynced),
    bookmarks: withValues(data.bookmarks, later, itemIdOf),
    profile: { ...data.profile, ...withServerSettings(former.profile, data.profile) },
  };
}

/**
 * A restore loses the accounts made since its backup, and their addresses get new ones. This moves
 * what the device holds of such an account into the new one. Cut off, it is done again.
 */
export async function adoptLostAccounts(
  platform: AppPlatform,
  userId: string,
  { learner, api, email }: Link,
): Promise<void> {
  // Data from before marks gets its address with its first mark: its account may have been deleted
  // when the server kept no proof of that.
  const { profile } = learner.data;
  if (!profile.email && !profile.hasSchedule) await learner.updateProfile({ email });

  for (const formerId of await platform.storedUserIds()) {
    const archive = platform.archiveFor(formerId);
    if (formerId === userId || (await archive.readProfile()).email !== email) continue;
    if (!(await api.adoptAccount(formerId))) continue;

    const former = await Learner.open(archive);
    await former.readHistory((logs) => learner.addHistory(logs));
    await learner.update((data) => {
      const merged = withRecordsOf(former.data, data);
      return { ...merged, ...inRecovery(merged) };
    });
    await wipeAccount(platform, formerId);
  }
}
