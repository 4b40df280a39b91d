import { groupBy, itemIdOf } from '@/domain/collections';
import type { Weights } from '@/domain/scheduling/memoryModel';
import type { CardState, ReviewLog, StudyDay } from '@/domain/scheduling/records';
import { inReplayOrder, stepThrough, unseenCard } from '@/domain/scheduling/replay';
import { emptyDay, studyDateOf, tallyAnswers } from '@/domain/scheduling/studyDays';

import type { Refusal, ReviewReceipt, SentLog } from './api';
import { CLOCK_TOLERANCE } from './lastWrite';
import { inReplayGroups, MAX_LOGS_PER_ACCOUNT, MAX_LOGS_PER_ITEM, REFUSALS } from './limits';

/** One account's records, which nothing else may write meanwhile. */
export interface ReviewLedger {
  now: number;
  weights: Weights | null;
  logCount: number;
  publishedAmong(itemIds: string[]): Promise<Set<string>>;
  logsWithIds(ids: string[]): Promise<ReviewLog[]>;
  logsOfItems(itemIds: string[]): Promise<ReviewLog[]>;
  cardsOfItems(itemIds: string[]): Promise<CardState[]>;
  /** Adds the logs, replaces the cards and adds to the days' counts. Returns those days' totals. */
  append(logs: ReviewLog[], cards: CardState[], dayChanges: StudyDay[]): Promise<StudyDay[]>;
}

type Cards = ReadonlyMap<string, CardState>;

/** What has been decided of an upload so far. Logs wait by id, with their place in the upload. */
interface Intake {
  waiting: Map<string, { log: ReviewLog; index: number }>;
  refused: Refusal[];
}

/** The new logs that the account may hold. The others are refused. */
async function admit(
  ledger: ReviewLedger,
  { waiting, refused }: Intake,
  cards: Cards,
): Promise<ReviewLog[]> {
  const logs = [...waiting.values()].map(({ log }) => log);
  const published = await ledger.publishedAmong(logs.map(itemIdOf).filter((id) => !cards.has(id)));
  const counts = new Map([...cards.values()].map(({ itemId, reps }) => [itemId, reps]));
  const admitted: ReviewLog[] = [];
  const reasonAgainst = (itemId: string): string | undefined => {
    if (!cards.has(itemId) && !published.has(itemId)) return REFUSALS.unpublished;
    if ((counts.get(itemId) ?? 0) >= MAX_LOGS_PER_ITEM) return REFUSALS.itemFull;
    if (ledger.logCount + admitted.length >= MAX_LOGS_PER_ACCOUNT) return REFUSALS.accountFull;
  };

  for (const { log, index } of waiting.values()) {
    const reason = reasonAgainst(log.itemId);
    if (reason) {
      refused.push({ index, reason });
      waiting.delete(log.id);
    } else {
      admitted.push(log);
      counts.set(log.itemId, (counts.get(log.itemId) ?? 0) + 1);
    }
  }
  return admitted;
}

/** Moves logs from a clock that runs ahead to `now`, in order and after their item's other logs. */
function withBelievableTimes(logs: ReviewLog[], cards: Cards, now: number): ReviewLog[] {
  const latest = new Map<string, number>();
  let nextStamp = now;
  return inReplayOrder(logs).map((log) => {
    const { itemId } = log;
    const itemLatest = Math.max(latest.get(itemId) ?? 0, cards.get(itemId)?.lastReview ?? 0);
    let { reviewedAt } = log;
    if (reviewedAt > now + CLOCK_TOLERANCE) {
      reviewedAt = Math.max(nextStamp, itemLatest + 1);
      nextStamp = reviewedAt + 1;
    }
    latest.set(itemId, reviewedAt);
    return { ...log, reviewedAt };
  });
}

/** Only a log that lands inside an item's history needs that history read and replayed. */
function cardsToReplay(logs: ReviewLog[], cards: Cards): Set<CardState> {
  return new Set(
    logs.flatMap(({ itemId, reviewedAt }) => {
      const card = cards.get(itemId);
      return card && reviewedAt <= card.lastReview ? card : [];
    }),
  );
}

type Stored = Pick<ReviewReceipt, 'logs' | 'cards' | 'days'>;

/** Takes the waiting logs, but for those whose histories would make the replay too long. */
async function takePart(ledger: ReviewLedger, intake: Intake): Promise<Stored> {
  const { waiting } = intake;
  const known = await ledger.logsWithIds([...waiting.keys()]);
  for (const { id } of known) waiting.delete(id);
  const itemIds = [...known, ...[...waiting.values()].map(({ log }) => log)].map(itemIdOf);
  const stored = await ledger.cardsOfItems([...new Set(itemIds)]);
  const cards = new Map(stored.map((card) => [card.itemId, card]));
  const admitted = withBelievableTimes(await admit(ledger, intake, cards), cards, ledger.now);

  const [replayed = [], ...later] = inReplayGroups(cardsToReplay(admitted, cards));
  const postponed = new Set(later.flat().map(itemIdOf));
  const fresh = admitted.filter(({ itemId }) => !postponed.has(itemId));
  for (const { id } of fresh) waiting.delete(id);
  const earlier = replayed.length ? await ledger.logsOfItems(replayed.map(itemIdOf)) : [];
  const histories = groupBy(earlier, itemIdOf);

  const dayChanges = new Map(known.map(studyDateOf).map((date) => [date, emptyDay(date)]));
  const changed: CardState[] = [];
  for (const [itemId, logs] of groupBy(fresh, itemIdOf)) {
    const history = inReplayOrder(histories.get(itemId) ?? []);
    const start = (!history.length && cards.get(itemId)) || unseenCard(itemId);
    const answers = inReplayOrder([...history, ...logs]);
    tallyAnswers(dayChanges, start, history, -1);
    tallyAnswers(dayChanges, start, answers);
    const card = stepThrough(start, answers, ledger.weights);
    cards.set(itemId, card);
    changed.push(card);
  }

  const days = await ledger.append(fresh, changed, [...dayChanges.values()]);
  return { logs: [...known, ...fresh], cards: [...cards.values()], days };
}

/**
 * Stores each uploaded log once, and brings its card and its study day up to date. `onLedger` runs
 * one transaction. An upload with much to replay takes several, and lets other work in between.
 */
export async function takeReviews(
  onLedger: (work: (ledger: ReviewLedger) => Promise<Stored>) => Promise<Stored>,
  sent: readonly SentLog[],
): Promise<Omit<ReviewReceipt, 'mark'>> {
  const intake: Intake = { waiting: new Map(), refused: [] };
  sent.forEach((log, index) => {
    if ('fault' in log) intake.refused.push({ index, reason: log.fault });
    else if (!intake.waiting.has(log.id)) intake.waiting.set(log.id, { log, index });
  });

  const logs: ReviewLog[] = [];
  const cards = new Map<string, CardState>();
  const days = new Map<string, StudyDay>();
  do {
    const part = await onLedger((ledger) => takePart(ledger, intake));
    logs.push(...part.logs);
    for (const card of part.cards) cards.set(card.itemId, card);
    for (const day of part.days) days.set(day.date, day);
  } while (intake.waiting.size);

  const refused = intake.refused.sort((a, b) => a.index - b.index);
  return { logs, cards: [...cards.values()], days: [...days.values()], refused };
}
