import { Copy } from '@/components/Copy';
import { Meter } from '@/components/Meter';
import { View } from '@/components/primitives';
import type { Round } from '@/domain/round/round';
import { stillToKnow } from '@/domain/round/secondTry';
import { positionOf } from '@/domain/round/turns';
import { useRound } from '@/features/study/hooks/useRound';
import { strings } from '@/strings';

const doneIn = (round: Round): number =>
  round.isSecondTry ? round.itemIds.length - stillToKnow(round).length : positionOf(round);

export function RoundPosition({ isSecondTry }: { isSecondTry: boolean }) {
  const done = useRound(({ round }) => (round ? doneIn(round) : 0));
  const total = useRound(({ round }) => round?.itemIds.length ?? 0);
  return (
    <>
      <View className="flex-1">
        <Meter label={strings.round.progress} share={done / total} />
      </View>
      <Copy variant="label" tone="muted" role="heading" className="pl-1">
        {isSecondTry
          ? strings.secondTry.toGo(total - done)
          : strings.round.position(done + 1, total)}
      </Copy>
    </>
  );
}
