import { Button } from '@/components/Button';
import { View } from '@/components/primitives';
import { goBack } from '@/hooks/navigation';
import { strings } from '@/strings';

import { SaveProblem } from './SaveProblem';

const { summary } = strings;

/** `onNextRound` is absent when there is no further round. */
export function SummaryActions({ onNextRound }: { onNextRound?(): void }) {
  return (
    <>
      <SaveProblem />
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          look={onNextRound ? 'tinted' : 'solid'}
          label={summary.done}
          onPress={goBack}
        />
        {onNextRound && (
          <Button className="flex-1" label={summary.nextRound} onPress={onNextRound} />
        )}
      </View>
    </>
  );
}
