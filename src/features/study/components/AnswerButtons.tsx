import { Button } from '@/components/Button';
import { View } from '@/components/primitives';
import { useIsShortScreen } from '@/features/study/hooks/useIsShortScreen';
import { useMoment, useRounds } from '@/features/study/hooks/useRound';
import { strings } from '@/strings';
import type { Glyph } from '@/theme/glyphs';

const text = strings.round;
const WIDTH = 'min-w-[4rem] flex-1';
const TINTED = { className: WIDTH, look: 'tinted' } as const;

export function AnswerButtons({ onAnswer }: { onAnswer(known: boolean): void }) {
  const rounds = useRounds();
  const moment = useMoment();
  const isShort = useIsShortScreen();
  if (moment === 'held') {
    return <Button label={text.goOn} onPress={() => rounds.goOn()} />;
  }
  const { missed, known } = text.answers[moment];
  const flip = (): void => rounds.flip();
  // On a small phone, three labels fit a row only without their glyphs.
  const glyph = (name: Glyph) => (isShort && moment !== 'meeting' ? undefined : name);
  return (
    <View className="flex-row flex-wrap gap-2">
      {moment !== 'meeting' && (
        <Button
          {...TINTED}
          accent="red"
          glyph={glyph('missed')}
          label={missed}
          onPress={() => onAnswer(false)}
        />
      )}
      {moment === 'meeting' ? (
        <Button className={WIDTH} glyph="learn" label={text.learn} onPress={flip} />
      ) : (
        <Button {...TINTED} glyph={glyph('flip')} label={text.flip} onPress={flip} />
      )}
      <Button
        {...TINTED}
        accent="green"
        glyph={glyph('known')}
        label={known}
        onPress={() => onAnswer(true)}
      />
    </View>
  );
}
