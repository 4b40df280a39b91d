import { Problem } from '@/components/Notice';
import { useRound } from '@/features/study/hooks/useRound';
import { strings } from '@/strings';

export function SaveProblem() {
  const saveFailed = useRound((state) => state.saveFailed);
  return saveFailed ? <Problem message={strings.round.saveFailed} /> : null;
}
