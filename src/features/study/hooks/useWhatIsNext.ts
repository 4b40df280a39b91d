import type { LearnerData } from '@/domain/study/learnerData';
import { poolOf, workloadAt } from '@/domain/study/selection';
import { useLiveView } from '@/hooks/useLiveView';

export interface WhatIsNext {
  now: number;
  nextReview: number;
  hasRound: boolean;
}

function whatIsNext(data: LearnerData, now: number): WhatIsNext & { nextDue: number | null } {
  const { due, fresh, nextDue } = workloadAt(poolOf(data), now);
  const nextReview = due.length ? now : (nextDue ?? now);
  return { now, nextDue, nextReview, hasRound: due.length + fresh.length > 0 };
}

export const useWhatIsNext = (): WhatIsNext => useLiveView(whatIsNext);
