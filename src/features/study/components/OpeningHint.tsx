import { Copy } from '@/components/Copy';
import { hasReviewed } from '@/domain/study/progress';
import { scheduleOf } from '@/domain/study/schedule';
import { useMoment, useRound } from '@/features/study/hooks/useRound';
import { useLearnerReader } from '@/hooks/useLearner';
import { strings } from '@/strings';

import { CheckGuide } from './CheckGuide';
import { ReviewGuide } from './Guide';

const { round, secondTry } = strings;

function Hint({ children }: { children: string }) {
  return (
    <Copy variant="secondary" tone="muted" className="text-center">
      {children}
    </Copy>
  );
}

/** Until a round's first answer. The guide is for an account's first review, on whichever device. */
export function OpeningHint() {
  const learner = useLearnerReader();
  const moment = useMoment();
  const isSecondTry = useRound((state) => state.round?.isSecondTry);
  if (isSecondTry) return <Hint>{secondTry.hint}</Hint>;
  if (moment === 'check') return <CheckGuide />;
  if (moment === 'meeting' || moment === 'lesson') return <Hint>{round.hints.meeting}</Hint>;
  return hasReviewed(scheduleOf(learner.data).cards) ? (
    <Hint>{round.hints.recall}</Hint>
  ) : (
    <ReviewGuide />
  );
}
