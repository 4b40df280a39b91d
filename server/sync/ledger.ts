import type { BookmarkLedger } from '@/domain/sync/bookmarkIntake';
import type { ReviewLedger } from '@/domain/sync/reviewIntake';

import type { LockedAccount } from '../account/accountTransaction';
import { bookmarks } from '../database/schema';
import { publishedAmong } from '../decks/publishedItems';
import { bookmarksOfItems, cardsOfItems, isOwnedBy, logsOfItems, logsWithIds } from './readRecords';
import { storeRecords } from './storeRecords';

export function ledgerOf(account: LockedAccount): ReviewLedger & BookmarkLedger {
  const { tx, userId, now, tuning, logCount } = account;
  return {
    now,
    logCount,
    weights: tuning.weights,
    publishedAmong: (itemIds) => publishedAmong(tx, itemIds),
    logsWithIds: (ids) => logsWithIds(tx, userId, ids),
    logsOfItems: (itemIds) => logsOfItems(tx, userId, itemIds),
    cardsOfItems: (itemIds) => cardsOfItems(tx, userId, itemIds),
    append: (logs, cards, days) => storeRecords(account, { logs, cards, days }),
    bookmarksOfItems: (itemIds) => bookmarksOfItems(tx, userId, itemIds),
    countBookmarks: async () => tx.$count(bookmarks, isOwnedBy(bookmarks, userId)),
    replaceBookmarks: (changed) => storeRecords(account, { bookmarks: changed }),
  };
}
