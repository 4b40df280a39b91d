import { startOfDay } from 'date-fns/startOfDay';

import type { Level } from '@/domain/content/levels';
import { decksOfLevel, isLevelInstalled } from '@/domain/content/shelf';
import { memoryModel } from '@/domain/scheduling/memoryModel';
import { EASY, GOOD, type ReviewLog } from '@/domain/scheduling/records';

import type { LearnerData } from './learnerData';
import { reviewsToday } from './progress';
import { scheduleOf } from './schedule';
import { poolOf, ROUND_SIZE } from './selection';
import { isLater, placeInLevel, unseenIn } from './teachingOrder';

const LEAST_NEW_CARDS_TO_JUDGE = 5;

/** A check logs only what was known without flipping. Any other card stays new. */
export const isLogged = ({ checked, rating }: ReviewLog): boolean => !checked || rating >= GOOD;

/**
 * The next round of a level's check. It goes on after `lastAsked`, or after the last card known in
 * a check if that is later, as it can be on another device or after a crash.
 */
export function pickCheck(
  data: LearnerData,
  level: Level,
  lastAsked = data.profile.checkedUpTo[level],
): string[] {
  const { cards, shelf } = poolOf(data);
  if (!isLevelInstalled(shelf, level)) return [];
  const decks = decksOfLevel(shelf, level);
  const reached = decks.map(({ itemIds }, deck) => {
    const index = itemIds.findLastIndex((id) => id === lastAsked || cards.get(id)?.checked);
    return { place: placeInLevel(index, itemIds.length), deck };
  });
  const furthest = reached.reduce((one, other) => (isLater(other, one) ? other : one));
  return unseenIn(decks, cards, ROUND_SIZE, furthest);
}

export interface KnownAtOnce {
  level: Level;
  known: number;
  met: number;
}

/** An active level of which most of today's new cards were known without flipping. */
export function levelWorthChecking(data: LearnerData, now: number): KnownAtOnce | undefined {
  if (!reviewsToday(scheduleOf(data).days, now)) return undefined;
  const { cards, shelf, settings } = poolOf(data);
  const midnight = startOfDay(now).getTime();
  const model = memoryModel(data.profile.tuning.weights);
  // After one answer, the stability tells how it was rated.
  const whenKnown = ([GOOD, EASY] as const).map((rating) => model.init_stability(rating));
  return settings.activeLevels
    .map((level) => {
      const today = { level, known: 0, met: 0 };
      for (const { itemIds } of decksOfLevel(shelf, level)) {
        itemIds.forEach((itemId) => {
          const card = cards.get(itemId);
          if (!card || card.firstReview < midnight || card.checked) return;
          today.met++;
          if (card.state === 'learning' && whenKnown.includes(card.stability)) today.known++;
        });
      }
      return today;
    })
    .find(
      ({ level, known, met }) =>
        met >= LEAST_NEW_CARDS_TO_JUDGE && known > met / 2 && pickCheck(data, level).length,
    );
}
