import type { Bookmark } from '@/domain/account/bookmarks';
import { itemIdOf } from '@/domain/collections';

import type { BookmarkReceipt, Refusal } from './api';
import { lastWrite } from './lastWrite';
import { MAX_BOOKMARKS, REFUSALS } from './limits';

/** One account's bookmarks, which nothing else may write while an upload is taken. */
export interface BookmarkLedger {
  now: number;
  publishedAmong(itemIds: string[]): Promise<Set<string>>;
  bookmarksOfItems(itemIds: string[]): Promise<Bookmark[]>;
  countBookmarks(): Promise<number>;
  replaceBookmarks(bookmarks: Bookmark[]): Promise<unknown>;
}

/** Returns the stored copy of each item's bookmark, whether or not the upload won. */
export async function takeBookmarks(
  ledger: BookmarkLedger,
  sent: Bookmark[],
): Promise<Omit<BookmarkReceipt, 'mark'>> {
  const stored = await ledger.bookmarksOfItems([...new Set(sent.map(itemIdOf))]);
  const kept = new Map(stored.map((bookmark) => [bookmark.itemId, bookmark]));
  const published = await ledger.publishedAmong(sent.map(itemIdOf));
  let room = MAX_BOOKMARKS - (await ledger.countBookmarks());

  const refused: Refusal[] = [];
  sent.forEach((bookmark, index) => {
    const { itemId } = bookmark;
    if (!kept.has(itemId)) {
      if (!published.has(itemId)) return refused.push({ index, reason: REFUSALS.unpublished });
      if (room-- <= 0) return refused.push({ index, reason: REFUSALS.bookmarksFull });
    }
    kept.set(itemId, lastWrite(kept.get(itemId), bookmark, ledger.now));
  });

  const bookmarks = [...kept.values()];
  await ledger.replaceBookmarks(bookmarks.filter((bookmark) => !stored.includes(bookmark)));
  return { bookmarks, refused };
}
