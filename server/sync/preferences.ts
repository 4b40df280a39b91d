import { and, eq } from 'drizzle-orm';

import type { Bookmark } from '@/domain/account/bookmarks';
import type { Settings } from '@/domain/account/settings';
import { itemIdOf } from '@/domain/collections';
import { lastWrite } from '@/domain/sync/lastWrite';

import type { LockedAccount } from '../account/accountTransaction';
import { isAnyOf, replaceRow, rowsOf } from '../database/bulk';
import { bookmarks, users } from '../database/schema';
import { bookmarkColumns } from './recordColumns';

export async function saveSettings(
  { tx, userId, settings: stored }: LockedAccount,
  sent: Settings,
  now: number,
): Promise<Settings> {
  const settings = lastWrite(stored, sent, now);
  if (settings !== stored) await tx.update(users).set({ settings }).where(eq(users.id, userId));
  return settings;
}

/** Returns the stored copy of each item's bookmark, whether or not the upload won. */
export async function saveBookmarks(
  { tx, userId, revise }: LockedAccount,
  sent: Bookmark[],
  now: number,
): Promise<Bookmark[]> {
  const stored = await tx
    .select(bookmarkColumns)
    .from(bookmarks)
    .where(and(eq(bookmarks.userId, userId), isAnyOf(bookmarks.itemId, sent.map(itemIdOf))));
  const kept = new Map(stored.map((bookmark) => [bookmark.itemId, bookmark]));
  for (const bookmark of sent) {
    kept.set(bookmark.itemId, lastWrite(kept.get(bookmark.itemId), bookmark, now));
  }

  const changed = [...kept.values()].filter((bookmark) => !stored.includes(bookmark));
  await tx
    .insert(bookmarks)
    .select(rowsOf(bookmarks, revise(changed)))
    .onConflictDoUpdate({
      target: [bookmarks.userId, bookmarks.itemId],
      set: replaceRow(bookmarks),
    });
  return [...kept.values()];
}
