import { and, eq, sql } from 'drizzle-orm';

import type { CardState, ReviewLog, StudyDay } from '@/domain/scheduling/records';
import type { ReviewLedger } from '@/domain/sync/reviewIntake';

import type { LockedAccount } from '../account/accountTransaction';
import { isAnyOf, replaceRow, rowsOf, sent } from '../database/bulk';
import { cardStates, reviewLogs, studyDays } from '../database/schema';
import { cardColumns, dayColumns, logColumns } from './recordColumns';

async function addLogs({ tx, revise }: LockedAccount, logs: ReviewLog[]): Promise<void> {
  if (logs.length) await tx.insert(reviewLogs).select(rowsOf(reviewLogs, revise(logs)));
}

export async function saveCards({ tx, revise }: LockedAccount, cards: CardState[]): Promise<void> {
  if (!cards.length) return;
  await tx
    .insert(cardStates)
    .select(rowsOf(cardStates, revise(cards)))
    .onConflictDoUpdate({
      target: [cardStates.userId, cardStates.itemId],
      set: replaceRow(cardStates),
    });
}

async function addToDays({ tx, revise }: LockedAccount, changes: StudyDay[]): Promise<StudyDay[]> {
  const total = (count: Exclude<keyof StudyDay, 'date'>) =>
    sql`${studyDays[count]} + ${sent(count)}`;
  return tx
    .insert(studyDays)
    .select(rowsOf(studyDays, revise(changes)))
    .onConflictDoUpdate({
      target: [studyDays.userId, studyDays.date],
      set: {
        revision: sent('revision'),
        reviews: total('reviews'),
        recallTests: total('recallTests'),
        recalled: total('recalled'),
      },
    })
    .returning(dayColumns);
}

export function reviewLedgerOf(account: LockedAccount): ReviewLedger {
  const { tx, userId } = account;
  const logsBy = (key: 'id' | 'itemId', values: string[]): Promise<ReviewLog[]> =>
    tx
      .select(logColumns)
      .from(reviewLogs)
      .where(and(eq(reviewLogs.userId, userId), isAnyOf(reviewLogs[key], values)));

  return {
    logsWithIds: (ids) => logsBy('id', ids),
    logsOfItems: (itemIds) => logsBy('itemId', itemIds),
    cardsOfItems: (itemIds) =>
      tx
        .select(cardColumns)
        .from(cardStates)
        .where(and(eq(cardStates.userId, userId), isAnyOf(cardStates.itemId, itemIds))),
    async append(logs, cards, dayChanges) {
      await addLogs(account, logs);
      await saveCards(account, cards);
      return addToDays(account, dayChanges);
    },
  };
}
