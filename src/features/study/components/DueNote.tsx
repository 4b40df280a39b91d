import { useCallback, useMemo } from 'react';

import { Copy } from '@/components/Copy';
import type { CardState } from '@/domain/scheduling/records';
import type { LearnerData } from '@/domain/study/learnerData';
import { cardsAhead, poolOf, ROUND_SIZE } from '@/domain/study/selection';
import { useClock } from '@/hooks/useClock';
import { useLearnerReader } from '@/hooks/useLearner';
import { useLiveView } from '@/hooks/useLiveView';
import { strings } from '@/strings';

/** When a card is due, as time passes. In a backlog, a missed one also has to wait its turn. */
export function DueNote({ card }: { card: CardState }) {
  const learner = useLearnerReader();
  const clock = useClock();
  const { now } = useLiveView(
    useCallback(
      (_: LearnerData, now: number) => ({ now, nextDue: card.due > now ? card.due : null }),
      [card],
    ),
  );
  // Counted once, and only for a miss, since it reads every card.
  const ahead = useMemo(
    () => (card.state === 'relearning' ? cardsAhead(poolOf(learner.data), card, clock.now()) : 0),
    [learner, clock, card],
  );
  const when = strings.when.due(card.due, Math.max(now, card.lastReview));
  const isBehind = ahead >= ROUND_SIZE;
  return (
    <Copy variant={isBehind ? 'caption' : 'secondary'} tone="muted" className="line-clamp-2">
      {isBehind ? strings.round.dueBehind(when, ahead) : strings.round.due(when)}
    </Copy>
  );
}
