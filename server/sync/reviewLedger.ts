import type { ReviewLedger } from '@/domain/sync/reviewIntake';

import type { LockedAccount } from '../account/accountTransaction';
import { cardsOfItems, logsOfItems, logsWithIds } from './readRecords';
import { storeRecords } from './storeRecords';

export function reviewLedgerOf(account: LockedAccount): ReviewLedger {
  const { tx, userId } = account;
  return {
    logsWithIds: (ids) => logsWithIds(tx, userId, ids),
    logsOfItems: (itemIds) => logsOfItems(tx, userId, itemIds),
    cardsOfItems: (itemIds) => cardsOfItems(tx, userId, itemIds),
    append: (logs, cards, days) => storeRecords(account, { logs, cards, days }),
  };
}
