import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { Settings } from '@/domain/account/settings';
import { itemIdOf } from '@/domain/collections';
import type { Level } from '@/domain/content/levels';
import { deckByItem, type Shelf } from '@/domain/content/shelf';
import { retrievability } from '@/domain/scheduling/memoryModel';
import type { CardState } from '@/domain/scheduling/records';

import { dailyRank } from './dailyRank';
import type { LearnerData } from './learnerData';
import { dayNumberAt } from './progress';
import { scheduleOf } from './schedule';
import { nextNewItems } from './teachingOrder';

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
  /** New cards that have counted against today's limit. */
  startedToday: number;
  /** The new cards still allowed today, in teaching order. */
  fresh: string[];
  /** When the next card that is not yet due will be, and how many more come today. */
  nextDue: number | null;
  laterToday: number;
}

export function poolOf(data: LearnerData): StudyPool {
  return { cards: scheduleOf(data).cards, shelf: data.shelf, settings: data.profile.settings };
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

  pool.cards.forEach((card) => {
    const deck = decks.get(card.itemId);
    if (!deck) return;
    if (card.firstReview >= today && card.firstReview < tomorrow && !card.checked) startedToday++;
    if (card.due > now) {
      nextDue = Math.min(nextDue ?? card.due, card.due);
      if (card.due < tomorrow) laterToday++;
    } else if (deck.installed) due.push(card);
    else dueElsewhere.set(deck.latest.level, (dueElsewhere.get(deck.latest.level) ?? 0) + 1);
  });
  const fresh = nextNewItems(pool, Math.max(0, pool.settings.dailyNewLimit - startedToday));
  return { due, dueElsewhere, startedToday, fresh, nextDue, laterToday };
}

const recallPercent = (card: CardState, now: number): number =>
  Math.round(100 * retrievability(card, now));

/** How many of the cards due now will be asked before this one, once it is due too. */
export function cardsAhead(pool: StudyPool, card: CardState, now: number): number {
  const then = Math.max(now, card.due);
  const own = recallPercent(card, then);
  return workloadAt(pool, now).due.filter((other) => recallPercent(other, then) < own).length;
}

/**
 * Due cards, least likely to be recalled first, then new ones. Within one whole percent the order
 * changes daily, so that no word is known by its neighbour.
 */
export function pickRound(pool: StudyPool, now: number): string[] {
  const { due, fresh } = workloadAt(pool, now);
  const today = dayNumberAt(now);
  const percents = new Uint8Array(due.map((card) => recallPercent(card, now)));
  // Sorting bare numbers is quick, and spares sorting a backlog of thousands of cards.
  const highest = percents.slice().sort()[ROUND_SIZE - 1] ?? 100;
  const candidates: { itemId: string; place: number }[] = [];
  percents.forEach((percent, index) => {
    if (percent > highest) return;
    const { itemId } = due[index]!;
    candidates.push({ itemId, place: percent + dailyRank(itemId, today) });
  });
  const reviews = candidates
    .sort((a, b) => a.place - b.place || (a.itemId < b.itemId ? -1 : 1))
    .slice(0, ROUND_SIZE)
    .map(itemIdOf);
  return [...reviews, ...fresh].slice(0, ROUND_SIZE);
}
