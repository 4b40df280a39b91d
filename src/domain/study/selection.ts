import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { Settings } from '@/domain/account/settings';
import { type Level, LEVELS } from '@/domain/content/levels';
import { deckByItem, decksOfLevel, isLevelInstalled, type Shelf } from '@/domain/content/shelf';
import { memoize } from '@/domain/memoize';
import { retrievability } from '@/domain/scheduling/memoryModel';
import type { CardState } from '@/domain/scheduling/records';

import type { LearnerData } from './learnerData';
import { scheduleOf } from './schedule';

export const ROUND_SIZE = 20;

export interface StudyPool {
  cards: ReadonlyMap<string, CardState>;
  shelf: Shelf;
  settings: Pick<Settings, 'activeLevels' | 'dailyNewLimit'>;
}

export interface Workload {
  /** Due now, and on the device. */
  due: CardState[];
  /** How many are due now in each level that is not on the device. */
  dueElsewhere: Map<Level, number>;
  /** The new cards still allowed today, in teaching order. */
  fresh: string[];
  /** When the next card that is not yet due will be, and how many more come today. */
  nextDue: number | null;
  laterToday: number;
}

export function poolOf(data: LearnerData): StudyPool {
  return { cards: scheduleOf(data).cards, shelf: data.shelf, settings: data.profile.settings };
}

/** A level's decks merged by how far through each an item is, which spreads grammar among words. */
function* teachingOrder(decks: Shelf): Generator<string> {
  const queues = decks
    .map(({ itemIds }) => ({ itemIds, taken: 0 }))
    .filter(({ itemIds }) => itemIds.length);
  const position = ({ itemIds, taken }: (typeof queues)[number]): number =>
    (taken + 0.5) / itemIds.length;
  while (queues.length) {
    const next = queues.reduce((first, queue) =>
      position(queue) < position(first) ? queue : first,
    );
    const itemId = next.itemIds[next.taken++];
    if (itemId === undefined) return;
    yield itemId;
  }
}

const orderOfLevels = memoize<Shelf, Map<Level, string[]>>(() => new Map());

function freshItems({ cards, shelf, settings }: StudyPool, allowance: number): string[] {
  const fresh: string[] = [];
  const orders = orderOfLevels(shelf);
  for (const level of LEVELS) {
    if (!settings.activeLevels.includes(level) || !isLevelInstalled(shelf, level)) continue;
    if (fresh.length >= allowance) break;
    const order = orders.get(level) ?? [...teachingOrder(decksOfLevel(shelf, level))];
    orders.set(level, order);
    for (const itemId of order) {
      if (fresh.length >= allowance) break;
      if (!cards.has(itemId) && !fresh.includes(itemId)) fresh.push(itemId);
    }
  }
  return fresh;
}

export function workloadAt(pool: StudyPool, now: number): Workload {
  const decks = deckByItem(pool.shelf);
  const today = startOfDay(now).getTime();
  const tomorrow = addDays(today, 1).getTime();
  const due: CardState[] = [];
  const dueElsewhere = new Map<Level, number>();
  let nextDue: number | null = null;
  let laterToday = 0;
  let startedToday = 0;

  for (const card of pool.cards.values()) {
    const deck = decks.get(card.itemId);
    if (!deck) continue;
    if (card.firstReview >= today && card.firstReview < tomorrow) startedToday++;
    if (card.due > now) {
      nextDue = Math.min(nextDue ?? card.due, card.due);
      if (card.due < tomorrow) laterToday++;
    } else if (deck.installed) due.push(card);
    else dueElsewhere.set(deck.latest.level, (dueElsewhere.get(deck.latest.level) ?? 0) + 1);
  }
  const fresh = freshItems(pool, pool.settings.dailyNewLimit - startedToday);
  return { due, dueElsewhere, fresh, nextDue, laterToday };
}

/** Due cards, least likely to be recalled first, then new ones. */
export function pickRound(pool: StudyPool, now: number): string[] {
  const { due, fresh } = workloadAt(pool, now);
  const reviews = due
    .map((card) => ({ itemId: card.itemId, recall: retrievability(card, now) }))
    .sort((a, b) => a.recall - b.recall || (a.itemId < b.itemId ? -1 : 1))
    .slice(0, ROUND_SIZE)
    .map(({ itemId }) => itemId);
  return [...reviews, ...fresh].slice(0, ROUND_SIZE);
}
