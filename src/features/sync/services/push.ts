import { inChunks, itemIdOf, withValues } from '@/domain/collections';
import { failedAs } from '@/domain/ports/backend';
import { StorageError } from '@/domain/ports/storage';
import type { ReviewLog } from '@/domain/scheduling/records';
import type { LocalBookmark } from '@/domain/study/learnerData';
import { MAX_BATCH, type Refusal, type ReviewReceipt } from '@/domain/sync/api';
import { timesBesides, uploadOf, withServerSettings } from '@/domain/sync/timedSettings';

import { keepMark, type Link, markOf } from './link';
import { withServerSchedule } from './pull';
import type { RecordKind, SetAside } from './setAside';

interface Upload<Sent, Receipt> {
  kind: RecordKind;
  /** Changes when the record is edited. */
  keyOf(record: Sent): string;
  send(batch: Sent[]): Promise<Receipt>;
  keep(receipt: Receipt, batch: Sent[]): Promise<void>;
}

/** Neither a refusal nor a full device stops the batches that follow. */
async function push<Sent, Receipt extends { refused: Refusal[] }>(
  setAside: SetAside,
  waiting: Sent[],
  { kind, keyOf, send, keep }: Upload<Sent, Receipt>,
): Promise<void> {
  let unkept: StorageError | undefined;
  const offered = setAside.besides(kind, waiting, keyOf);
  for (const batch of inChunks(offered, MAX_BATCH)) {
    try {
      const receipt = await send(batch);
      for (const { index, reason } of receipt.refused) {
        setAside.add(kind, keyOf(batch[index]!), reason);
      }
      await keep(receipt, batch);
    } catch (error) {
      if (error instanceof StorageError) unkept = error;
      else if (!failedAs(error, 'refused')) throw error;
      else for (const record of batch) setAside.add(kind, keyOf(record), error.message);
    }
  }
  if (unkept) throw unkept;
}

async function keepAnswers(link: Link, receipt: ReviewReceipt): Promise<void> {
  const { learner } = link;
  await keepMark(link, receipt);
  // Until the server has its lost answers back, its cards are wrong.
  if (learner.data.profile.isRecovering) return;
  await learner.addHistory(receipt.logs);
  const taken = new Set(receipt.logs.map(({ id }) => id));
  await learner.update((data) => ({
    ...withServerSchedule(data, receipt),
    unsynced: data.unsynced.filter(({ id }) => !taken.has(id)),
  }));
}

export function pushAnswers(link: Link, setAside: SetAside, released: ReviewLog[]): Promise<void> {
  const oldestFirst = released.sort((a, b) => a.reviewedAt - b.reviewedAt);
  return push(setAside, oldestFirst, {
    kind: 'answers',
    keyOf: ({ id }) => id,
    send: (batch) => link.api.uploadReviews(batch, markOf(link)),
    keep: (receipt) => keepAnswers(link, receipt),
  });
}

export function pushBookmarks(link: Link, setAside: SetAside): Promise<void> {
  const { learner, api } = link;
  const waiting = [...learner.data.bookmarks.values()].filter(({ unsent }) => unsent);
  return push(setAside, waiting, {
    kind: 'bookmarks',
    keyOf: ({ itemId, updatedAt }) => `${itemId} ${updatedAt}`,
    send: (batch: LocalBookmark[]) =>
      api.putBookmarks(
        batch.map(({ unsent, ...bookmark }) => bookmark),
        markOf(link),
      ),
    async keep(receipt, batch) {
      await keepMark(link, receipt);
      const sent = new Set<unknown>(batch);
      await learner.update(({ bookmarks }) => {
        // An edit made meanwhile stays, and goes with the next sync.
        const unedited = receipt.bookmarks.filter(({ itemId }) => sent.has(bookmarks.get(itemId)));
        return { bookmarks: withValues(bookmarks, unedited, itemIdOf) };
      });
    },
  });
}

export function pushSettings({ learner, api }: Link, setAside: SetAside): Promise<void> {
  const { profile: sent } = learner.data;
  return push(setAside, sent.settingsUnsent ? [sent] : [], {
    kind: 'settings',
    keyOf: ({ settingsChangedAt }) => String(Object.entries(settingsChangedAt).sort()),
    send: async () => ({ reply: await api.putSettings(uploadOf(sent)), refused: [] }),
    keep: ({ reply: { changedAt = {}, ...settings } }) =>
      learner.update(({ profile }) => {
        const editedSince = timesBesides(profile.settingsChangedAt, sent.settingsChangedAt);
        const local = { settings: profile.settings, settingsChangedAt: editedSince };
        const merged = withServerSettings(local, { settings, settingsChangedAt: changedAt });
        return { profile: { ...profile, ...merged } };
      }),
  });
}
