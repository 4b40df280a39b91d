import { groupBy, itemIdOf } from '@/domain/collections';
import type { Weights } from '@/domain/scheduling/memoryModel';
import type { CardState, ReviewLog, StudyDay } from '@/domain/scheduling/records';
import { inReplayOrder, stepThrough, unseenCard } from '@/domain/scheduling/replay';
import { reviewLogSchema } from '@/domain/scheduling/schemas';
import { emptyDay, studyDateOf, tallyAnswers } from '@/domain/scheduling/studyDays';

import type { ReviewReceipt } from './api';
import { CLOCK_TOLERANCE } from './lastWrite';

/** One account's records, which nothing else may write while an upload is taken. */
export interface ReviewLedger {
  logsWithIds(ids: string[]): Promise<ReviewLog[]>;
  logsOfItems(itemIds: string[]): Promise<ReviewLog[]>;
  cardsOfItems(itemIds: string[]): Promise<CardState[]>;
  /** Adds the logs, replaces the cards and adds to the days' counts. Returns those days' totals. */
  append(logs: ReviewLog[], cards: CardState[], dayChanges: StudyDay[]): Promise<StudyDay[]>;
}

function validate(candidates: readonly unknown[]): Pick<ReviewReceipt, 'logs' | 'refused'> {
  const logs = new Map<string, ReviewLog>();
  const refused: ReviewReceipt['refused'] = [];
  candidates.forEach((candidate, index) => {
    const { data, error } = reviewLogSchema.safeParse(candidate);
    if (error) {
      const reason = error.issues
        .map(({ path, message }) => `${path.join('.')}: ${message}`)
        .join('; ');
      refused.push({ index, reason });
    } else if (!logs.has(data.id)) logs.set(data.id, data);
  });
  return { logs: [...logs.values()], refused };
}

/** Moves logs from a clock that runs ahead to `now`, in order and after their item's other logs. */
function withBelievableTimes(
  logs: ReviewLog[],
  cardOf: (itemId: string) => CardState,
  now: number,
): ReviewLog[] {
  const latest = new Map<string, number>();
  let nextStamp = now;
  return inReplayOrder(logs).map((log) => {
    const itemLatest = Math.max(latest.get(log.itemId) ?? 0, cardOf(log.itemId).lastReview);
    let { reviewedAt } = log;
    if (reviewedAt > now + CLOCK_TOLERANCE) {
      reviewedAt = Math.max(nextStamp, itemLatest + 1);
      nextStamp = reviewedAt + 1;
    }
    latest.set(log.itemId, reviewedAt);
    return { ...log, reviewedAt };
  });
}

/** Stores each uploaded log once, and brings its card and its study day up to date. */
export async function takeReviews(
  ledger: ReviewLedger,
  candidates: readonly unknown[],
  { now, weights }: { now: number; weights: Weights | null },
): Promise<ReviewReceipt> {
  const { logs: sent, refused } = validate(candidates);
  if (!sent.length) return { logs: [], cards: [], days: [], refused };

  const known = await ledger.logsWithIds(sent.map(({ id }) => id));
  const knownIds = new Set(known.map(({ id }) => id));
  const unknown = sent.filter(({ id }) => !knownIds.has(id));
  const stored = await ledger.cardsOfItems([...new Set([...known, ...unknown].map(itemIdOf))]);
  const cards = new Map(stored.map((card) => [card.itemId, card]));
  const cardOf = (itemId: string): CardState => cards.get(itemId) ?? unseenCard(itemId);
  const fresh = withBelievableTimes(unknown, cardOf, now);

  // Only a log that lands inside an item's history needs that history read and replayed.
  const isLate = (log: ReviewLog): boolean =>
    cards.has(log.itemId) && log.reviewedAt <= cardOf(log.itemId).lastReview;
  const lateItems = [...new Set(fresh.filter(isLate).map(itemIdOf))];
  const histories = groupBy(lateItems.length ? await ledger.logsOfItems(lateItems) : [], itemIdOf);

  const dayChanges = new Map(known.map(studyDateOf).map((date) => [date, emptyDay(date)]));
  const changed: CardState[] = [];
  for (const [itemId, logs] of groupBy(fresh, itemIdOf)) {
    const history = inReplayOrder(histories.get(itemId) ?? []);
    const start = history.length ? unseenCard(itemId) : cardOf(itemId);
    const answers = inReplayOrder([...history, ...logs]);
    tallyAnswers(dayChanges, start, history, -1);
    tallyAnswers(dayChanges, start, answers);
    const card = stepThrough(start, answers, weights);
    cards.set(itemId, card);
    changed.push(card);
  }

  const days = await ledger.append(fresh, changed, [...dayChanges.values()]);
  return { logs: [...known, ...fresh], cards: [...cards.values()], days, refused };
}
