import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { View } from '@/components/primitives';
import { useIsShortScreen } from '@/features/study/hooks/useIsShortScreen';
import { useRounds } from '@/features/study/hooks/useRound';
import { goBack } from '@/hooks/navigation';
import { strings } from '@/strings';

import { SaveProblem } from './SaveProblem';

const { summary, secondTry } = strings;

interface Props {
  /** How many cards a second try would hold. */
  toTryAgain?: number;
  /** Absent when there is no further round. */
  onNextRound?(): void;
}

export function SummaryActions({ toTryAgain = 0, onNextRound }: Props) {
  const rounds = useRounds();
  const isShort = useIsShortScreen();
  const offersTry = toTryAgain > 0;
  const exit = { className: 'flex-1', compact: offersTry };
  return (
    <>
      {offersTry && <View className="-mx-4 -mt-2 border-t border-border" />}
      <SaveProblem />
      {offersTry && !isShort && (
        <Copy variant="secondary" tone="muted" className="text-center">
          {secondTry.offer(toTryAgain)}
        </Copy>
      )}
      {offersTry && (
        <Button glyph="secondTry" label={secondTry.begin} onPress={() => rounds.tryAgain()} />
      )}
      <View className="flex-row gap-2">
        <Button
          {...exit}
          look={onNextRound || offersTry ? 'tinted' : 'solid'}
          label={summary.done}
          onPress={goBack}
        />
        {onNextRound && (
          <Button
            {...exit}
            look={offersTry ? 'tinted' : 'solid'}
            label={summary.nextRound}
            onPress={onNextRound}
          />
        )}
      </View>
    </>
  );
}
