import { SECOND } from '@/domain/time';

import { AGAIN, EASY, GOOD, HARD, type Rating } from './records';

const QUICK_ANSWER = 3 * SECOND;

export interface Swipe {
  known: boolean;
  flipped: boolean;
  responseMs: number;
}

export function rateSwipe({ known, flipped, responseMs }: Swipe): Rating {
  if (!known) return AGAIN;
  if (flipped) return HARD;
  return responseMs < QUICK_ANSWER ? EASY : GOOD;
}
