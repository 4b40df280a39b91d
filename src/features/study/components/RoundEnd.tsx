import { Panel } from '@/components/Panel';
import type { Level } from '@/domain/content/levels';
import { useIsShortScreen } from '@/features/study/hooks/useIsShortScreen';
import { useRound } from '@/features/study/hooks/useRound';

import { AnswerStrip, type StripProps } from './AnswerStrip';
import { CheckSummary } from './CheckSummary';
import { RoundSummary } from './RoundSummary';
import { SecondTrySummary } from './SecondTrySummary';

interface Props extends Omit<StripProps, 'room'> {
  onStart(checkOf?: Level): void;
}

/** The summary that fits the round, with its last answer still there to be checked. */
export function RoundEnd({ onStart, ...stripProps }: Props) {
  const answers = useRound(({ round }) => round?.answers);
  const items = useRound((state) => state.items);
  const checkOf = useRound(({ round }) => round?.checkOf);
  const practised = useRound(({ round }) => round?.isSecondTry && round.itemIds.length);
  const isShort = useIsShortScreen();
  if (!answers) return null;

  const shared = {
    strip: (
      <Panel flush>
        <AnswerStrip {...stripProps} room={isShort ? 'brief' : 'whole'} />
      </Panel>
    ),
    onNextRound: () => onStart(checkOf),
  };
  if (checkOf) return <CheckSummary {...shared} level={checkOf} answers={answers} />;
  if (practised) return <SecondTrySummary {...shared} cards={practised} />;
  return <RoundSummary {...shared} answers={answers} items={items} />;
}
