import { shallow } from 'zustand/vanilla/shallow';

import { itemIdOf, withValues } from '@/domain/collections';
import type { AccountApi } from '@/domain/ports/backend';
import type { ReviewLog } from '@/domain/scheduling/records';
import type { LearnerData } from '@/domain/study/learnerData';
import { type ChangesPage, MAX_BATCH } from '@/domain/sync/api';
import type { Learner } from '@/state/learner';

/** The outbox, less the answers that can still be undone. */
export type ReleasedAnswers = () => Promise<ReviewLog[]>;

function withServerSchedule(
  data: LearnerData,
  { cards, days }: Pick<ChangesPage, 'cards' | 'days'>,
): Partial<LearnerData> {
  // What an upload's receipt brought comes again with the changes, and is not stored twice.
  const newCards = cards.filter((card) => !shallow(card, data.cards.get(card.itemId)));
  const newDays = days.filter((day) => !shallow(day, data.days.get(day.date)));
  return {
    cards: withValues(data.cards, newCards, itemIdOf),
    days: withValues(data.days, newDays, ({ date }) => date),
  };
}

async function pushAnswers(
  learner: Learner,
  api: AccountApi,
  released: ReleasedAnswers,
): Promise<void> {
  for (;;) {
    const batch = (await released())
      .sort((a, b) => a.reviewedAt - b.reviewedAt)
      .slice(0, MAX_BATCH);
    if (!batch.length) return;

    const receipt = await api.uploadReviews(batch);
    await learner.addHistory(receipt.logs);
    const sent = new Set(batch.map(({ id }) => id));
    await learner.update((data) => ({
      ...withServerSchedule(data, receipt),
      unsynced: data.unsynced.filter(({ id }) => !sent.has(id)),
      refused: [...data.refused, ...receipt.refused.flatMap(({ index }) => batch[index] ?? [])],
    }));
  }
}

async function pushSettings(learner: Learner, api: AccountApi): Promise<void> {
  const { settings: sent, settingsUnsent } = learner.data.profile;
  if (!settingsUnsent) return;
  const settings = await api.putSettings(sent);
  await learner.update(({ profile }) =>
    // An edit made meanwhile stays, and goes with the next sync.
    profile.settings === sent ? { profile: { ...profile, settings, settingsUnsent: false } } : {},
  );
}

async function pushBookmarks(learner: Learner, api: AccountApi): Promise<void> {
  const waiting = [...learner.data.bookmarks.values()].filter(({ unsent }) => unsent);
  while (waiting.length) {
    const batch = waiting.splice(0, MAX_BATCH);
    const { bookmarks: stored } = await api.putBookmarks(
      batch.map(({ unsent, ...bookmark }) => bookmark),
    );
    const sent = new Set<unknown>(batch);
    await learner.update(({ bookmarks }) => ({
      bookmarks: withValues(
        bookmarks,
        stored.filter(({ itemId }) => sent.has(bookmarks.get(itemId))),
        itemIdOf,
      ),
    }));
  }
}

async function pullChanges(learner: Learner, api: AccountApi): Promise<void> {
  for (let more = true; more;) {
    const page = await api.getChanges(learner.data.profile.cursor);
    await learner.update((data) => {
      const { profile, bookmarks } = data;
      return {
        ...withServerSchedule(data, page),
        bookmarks: withValues(
          bookmarks,
          page.bookmarks.filter(({ itemId }) => !bookmarks.get(itemId)?.unsent),
          itemIdOf,
        ),
        profile: {
          ...profile,
          settings: profile.settingsUnsent ? profile.settings : page.settings,
          tuning: page.tuning,
          cursor: page.cursor,
          hasSchedule: profile.hasSchedule || !page.more,
          hasHistory: profile.hasHistory && !page.cards.length,
        },
      };
    });
    more = page.more;
  }
}

/** Sends what is waiting, then fetches the account's settings, cards, days and bookmarks. */
export async function exchangeChanges(
  learner: Learner,
  api: AccountApi,
  released: ReleasedAnswers,
): Promise<void> {
  await pushAnswers(learner, api, released);
  await pushSettings(learner, api);
  await pushBookmarks(learner, api);
  await pullChanges(learner, api);
}

/** Fetches one page of the account's logs. Resolves true when there are more. */
export async function pullHistoryPage(learner: Learner, api: AccountApi): Promise<boolean> {
  const since = learner.data.profile.historyCursor;
  const { logs, cursor, more } = await api.getHistory(since);
  await learner.addHistory(logs);
  await learner.update(({ profile }) =>
    // Damage found meanwhile has set the cursor back, and that must stand.
    profile.historyCursor === since
      ? { profile: { ...profile, historyCursor: cursor, hasHistory: !more } }
      : {},
  );
  return more;
}
