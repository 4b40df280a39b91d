import { shallow } from 'zustand/vanilla/shallow';

import { itemIdOf, withValues } from '@/domain/collections';
import type { LearnerData } from '@/domain/study/learnerData';
import type { Schedule } from '@/domain/study/schedule';
import type { ChangesPage } from '@/domain/sync/api';
import { withServerSettings } from '@/domain/sync/timedSettings';

import { keepMark, type Link, markOf } from './link';

/** What an upload's receipt brought comes again with the changes, and is not stored twice. */
function withRecords<Value>(
  stored: ReadonlyMap<string, Value>,
  sent: Value[],
  keyOf: (record: Value) => string,
  isWhole: boolean,
): ReadonlyMap<string, Value> {
  const latest = new Map(sent.map((record) => [keyOf(record), record]));
  const changed = [...latest.values()].filter(
    (record) => !shallow(record, stored.get(keyOf(record))),
  );
  const merged = withValues(stored, changed, keyOf);
  return isWhole && merged.size > latest.size ? latest : merged;
}

/** `isWhole` says that the server has no other cards and days than these. */
export function withServerSchedule(
  data: LearnerData,
  { cards, days }: Pick<ChangesPage, 'cards' | 'days'>,
  isWhole = false,
): Schedule {
  return {
    cards: withRecords(data.cards, cards, itemIdOf, isWhole),
    days: withRecords(data.days, days, ({ date }) => date, isWhole),
  };
}

async function changesSince(link: Link, since: string | null): Promise<ChangesPage> {
  const page = await link.api.getChanges(since, markOf(link));
  await keepMark(link, page);
  if (!page.more) return page;
  const rest = await changesSince(link, page.cursor);
  return {
    ...rest,
    cards: [...page.cards, ...rest.cards],
    days: [...page.days, ...rest.days],
    bookmarks: [...page.bookmarks, ...rest.bookmarks],
  };
}

/** Fetches the account's settings, cards, days and bookmarks. */
export async function pullChanges(link: Link): Promise<void> {
  const since = link.learner.data.profile.cursor;
  const changes = await changesSince(link, since);
  await link.learner.update((data) => {
    const { profile, bookmarks } = data;
    return {
      ...withServerSchedule(data, changes, since === null),
      bookmarks: withValues(
        bookmarks,
        changes.bookmarks.filter(({ itemId }) => !bookmarks.get(itemId)?.unsent),
        itemIdOf,
      ),
      profile: {
        ...profile,
        ...withServerSettings(profile, changes),
        tuning: changes.tuning,
        cursor: changes.cursor,
        hasSchedule: true,
        hasHistory: profile.hasHistory && !changes.cards.length,
      },
    };
  });
}

/** Fetches one page of the account's logs. Resolves true when there are more. */
export async function pullHistoryPage(link: Link): Promise<boolean> {
  const { learner, api } = link;
  const since = learner.data.profile.historyCursor;
  const page = await api.getHistory(since, markOf(link));
  await keepMark(link, page);
  await learner.addHistory(page.logs);
  await learner.update(({ profile }) =>
    // Damage found meanwhile has set the cursor back, and that must stand.
    profile.historyCursor === since
      ? { profile: { ...profile, historyCursor: page.cursor, hasHistory: !page.more } }
      : {},
  );
  return page.more;
}
