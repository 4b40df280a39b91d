import { GlyphButton } from '@/components/GlyphButton';
import { View } from '@/components/primitives';
import { Screen } from '@/components/Screen';
import type { Item } from '@/domain/content/items';
import type { ReadingAids } from '@/features/study/hooks/useReadingAids';
import { useRound } from '@/features/study/hooks/useRound';
import { goBack } from '@/hooks/navigation';
import { strings } from '@/strings';

import { AnswerButtons } from './AnswerButtons';
import { CardStack } from './CardStack';
import { RoundPosition } from './RoundPosition';
import { SaveProblem } from './SaveProblem';
import { StripPanel } from './StripPanel';

const text = strings.round;

interface Props {
  aids: ReadingAids;
  onAnswer(known: boolean): void;
  onExpand(item: Item): void;
  onHelp(): void;
}

export function RoundPlay({ aids, onAnswer, onExpand, onHelp }: Props) {
  const isSecondTry = useRound(({ round }) => round?.isSecondTry === true);
  return (
    <Screen
      fixed
      header={
        <View className="flex-row items-center gap-2">
          <GlyphButton
            glyph="close"
            label={isSecondTry ? strings.secondTry.leave : text.leave}
            onPress={goBack}
          />
          <RoundPosition isSecondTry={isSecondTry} />
          <GlyphButton glyph="help" label={text.guide.title} onPress={onHelp} />
        </View>
      }
      footer={
        <>
          <SaveProblem />
          <AnswerButtons onAnswer={onAnswer} />
        </>
      }
    >
      <View className="flex-1 gap-2 px-4 pt-1">
        <View className="z-10 grow-[7] basis-0">
          <CardStack aids={aids} />
        </View>
        <StripPanel aids={aids} onExpand={onExpand} />
      </View>
    </Screen>
  );
}
