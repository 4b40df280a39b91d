import type { Bookmark } from '@/domain/account/bookmarks';
import { itemIdOf } from '@/domain/collections';
import { lastWrite } from '@/domain/sync/lastWrite';

import type { LockedAccount } from '../account/accountTransaction';
import { bookmarksOfItems } from './readRecords';
import { storeRecords } from './storeRecords';

/** Returns the stored copy of each item's bookmark, whether or not the upload won. */
export async function saveBookmarks(account: LockedAccount, sent: Bookmark[]): Promise<Bookmark[]> {
  const stored = await bookmarksOfItems(account.tx, account.userId, sent.map(itemIdOf));
  const kept = new Map(stored.map((bookmark) => [bookmark.itemId, bookmark]));
  for (const bookmark of sent) {
    kept.set(bookmark.itemId, lastWrite(kept.get(bookmark.itemId), bookmark, account.now));
  }

  const changed = [...kept.values()].filter((bookmark) => !stored.includes(bookmark));
  await storeRecords(account, { bookmarks: changed });
  return [...kept.values()];
}
