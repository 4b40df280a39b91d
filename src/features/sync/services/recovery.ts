import { inChunks } from '@/domain/collections';
import { failedAs } from '@/domain/ports/backend';
import type { ReviewLog } from '@/domain/scheduling/records';
import { reviewLogSchema } from '@/domain/scheduling/schemas';
import { type LearnerData, withUnsynced } from '@/domain/study/learnerData';
import { MAX_BATCH, PAGE_SIZE } from '@/domain/sync/api';

import { keepMark, type Link, markOf } from './link';

/** Doubts that the server has anything of the device's, and that the device has all of the server's. */
export function inRecovery({ profile, bookmarks }: LearnerData): Partial<LearnerData> {
  return {
    bookmarks: new Map([...bookmarks].map(([id, bookmark]) => [id, { ...bookmark, unsent: true }])),
    profile: {
      ...profile,
      isRecovering: true,
      settingsUnsent: Object.keys(profile.settingsChangedAt).length > 0,
      mark: null,
      cursor: null,
      historyCursor: null,
      hasHistory: false,
    },
  };
}

/** Records with no mark to vouch for them: the mark was damaged, or they are older than marks. */
const isUnvouched = ({ profile, cards, bookmarks }: LearnerData): boolean =>
  !profile.mark && !profile.isRecovering && cards.size + bookmarks.size > 0;

/** Resolves with the answers that the server would not take. */
async function giveBack(link: Link, batch: ReviewLog[]): Promise<ReviewLog[]> {
  try {
    const receipt = await link.api.uploadReviews(batch, markOf(link));
    await keepMark(link, receipt);
    return receipt.refused.map(({ index }) => batch[index]!);
  } catch (error) {
    if (failedAs(error, 'refused')) return batch;
    throw error;
  }
}

/** What is refused goes back to the outbox, so that it still counts and is offered again. */
async function returnMissing(link: Link, logs: ReviewLog[]): Promise<void> {
  const { learner, api } = link;
  // One damaged id would have the whole check refused.
  const ids = logs
    .map(({ id }) => id)
    .filter((id) => reviewLogSchema.shape.id.safeParse(id).success);
  const check = await api.findMissingLogs(ids, markOf(link));
  await keepMark(link, check);
  const missing = new Set(check.ids);

  for (const batch of inChunks(
    logs.filter(({ id }) => missing.has(id)),
    MAX_BATCH,
  )) {
    const refused = await giveBack(link, batch);
    if (refused.length) await learner.update((data) => withUnsynced(data, refused));
  }
}

/** After a restore, gives the server the answers that it has lost. */
export async function recover(link: Link): Promise<void> {
  const { learner } = link;
  if (isUnvouched(learner.data)) await learner.update(inRecovery);
  if (!learner.data.profile.isRecovering) return;

  let unchecked: ReviewLog[] = [];
  await learner.readHistory(async (logs) => {
    unchecked = unchecked.concat(logs);
    while (unchecked.length >= PAGE_SIZE) await returnMissing(link, unchecked.splice(0, PAGE_SIZE));
  });
  if (unchecked.length) await returnMissing(link, unchecked);
  await learner.updateProfile({ isRecovering: false });
}
