import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { Settings } from '@/domain/account/settings';
import { itemIdOf } from '@/domain/collections';
import { type Level, LEVELS } from '@/domain/content/levels';
import { deckByItem, decksOfLevel, isLevelInstalled, type Shelf } from '@/domain/content/shelf';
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

/**
 * A level's unseen items, its decks merged by how far through each an item is. That spreads
 * grammar among the words.
 */
function unseenIn(decks: Shelf, cards: StudyPool['cards'], limit: number): string[] {
  const unseen: { itemId: string; position: number }[] = [];
  for (const { itemIds } of decks) {
    const enough = unseen.length + limit;
    itemIds.some((itemId, index) => {
      if (!cards.has(itemId)) unseen.push({ itemId, position: (index + 0.5) / itemIds.length });
      return unseen.length >= enough;
    });
  }
  return unseen.sort((a, b) => a.position - b.position).map(itemIdOf);
}

function freshItems({ cards, shelf, settings }: StudyPool, allowance: number): string[] {
  // An item that has moved to another deck is in both until both are updated.
  const fresh = new Set<string>();
  for (const level of LEVELS) {
    if (fresh.size >= allowance) break;
    if (!settings.activeLevels.includes(level) || !isLevelInstalled(shelf, level)) continue;
    for (const itemId of unseenIn(decksOfLevel(shelf, level), cards, allowance)) fresh.add(itemId);
  }
  return [...fresh].slice(0, allowance);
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
    if (card.firstReview >= today && card.firstReview < tomorrow) startedToday++;
    if (card.due > now) {
      nextDue = Math.min(nextDue ?? card.due, card.due);
      if (card.due < tomorrow) laterToday++;
    } else if (deck.installed) due.push(card);
    else dueElsewhere.set(deck.latest.level, (dueElsewhere.get(deck.latest.level) ?? 0) + 1);
  });
  const fresh = freshItems(pool, pool.settings.dailyNewLimit - startedToday);
  return { due, dueElsewhere, fresh, nextDue, laterToday };
}

/** Due cards, least likely to be recalled first, then new ones. */
export function pickRound(pool: StudyPool, now: number): string[] {
  const { due, fresh } = workloadAt(pool, now);
  const recalls = new Float64Array(due.map((card) => retrievability(card, now)));
  // Sorting bare numbers is quick, and spares sorting a backlog of thousands of cards.
  const highest = recalls.slice().sort()[ROUND_SIZE - 1] ?? 1;
  const reviews = due
    .filter((_, index) => (recalls[index] as number) <= highest)
    .map((card) => ({ itemId: card.itemId, recall: retrievability(card, now) }))
    .sort((a, b) => a.recall - b.recall || (a.itemId < b.itemId ? -1 : 1))
    .slice(0, ROUND_SIZE)
    .map(itemIdOf);
  return [...reviews, ...fresh].slice(0, ROUND_SIZE);
}
