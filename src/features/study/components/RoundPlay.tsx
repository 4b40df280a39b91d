import { memo, type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { GlyphButton } from '@/components/GlyphButton';
import { Meter } from '@/components/Meter';
import { Problem } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/Screen';
import type { Item } from '@/domain/content/items';
import type { Round } from '@/domain/round/round';
import { useAccount } from '@/features/shell/hooks/useSession';
import { goBack } from '@/features/shell/navigation';
import type { ReadingAids } from '@/features/study/hooks/useReadingAids';
import { strings } from '@/strings';

import { CardStack } from './CardStack';
import { Guide } from './Guide';

const text = strings.round;

const AnswerButtons = memo(function AnswerButtons({
  onAnswer,
}: {
  onAnswer(known: boolean): void;
}) {
  const { rounds } = useAccount();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="min-w-[4rem] flex-1"
        look="tinted"
        accent="red"
        glyph="notYet"
        label={text.notYet}
        onPress={() => onAnswer(false)}
      />
      <Button
        className="min-w-[4rem] flex-1"
        look="tinted"
        glyph="flip"
        label={text.flip}
        onPress={() => rounds.flip()}
      />
      <Button
        className="min-w-[4rem] flex-1"
        look="tinted"
        accent="green"
        glyph="known"
        label={text.known}
        onPress={() => onAnswer(true)}
      />
    </View>
  );
});

interface Props {
  round: Round;
  items: readonly Item[];
  aids: ReadingAids;
  saveFailed: boolean;
  /** The last answer, once there is one. */
  strip: ReactNode;
  onAnswer(known: boolean): void;
  onHelp(): void;
}

export function RoundPlay({ round, items, aids, saveFailed, strip, onAnswer, onHelp }: Props) {
  const { learner } = useAccount();
  const [isFirstRound] = useState(!learner.data.profile.hasSeenGuide);
  const answered = round.answers.length;
  // The next card comes first; the strip follows a moment later.
  const shownStrip = useDeferredValue(strip);
  useEffect(() => {
    // If this is not stored, the guide merely shows once more.
    if (isFirstRound && answered === 1)
      learner.updateProfile({ hasSeenGuide: true }).catch(() => undefined);
  }, [learner, isFirstRound, answered]);

  return (
    <Screen
      dense
      header={
        <View className="flex-row items-center gap-2">
          <GlyphButton glyph="close" label={text.leave} onPress={goBack} />
          <View className="flex-1">
            <Meter label={text.progress} share={answered / items.length} />
          </View>
          <Copy variant="label" tone="muted" role="heading" className="pl-1">
            {text.position(answered + 1, items.length)}
          </Copy>
          <GlyphButton glyph="help" label={text.guide.title} onPress={onHelp} />
        </View>
      }
      footer={
        <>
          {saveFailed && <Problem message={text.saveFailed} />}
          <AnswerButtons onAnswer={onAnswer} />
        </>
      }
    >
      <CardStack round={round} items={items} aids={aids} />
      <Panel className={`min-h-[12.5rem] justify-center ${shownStrip ? 'pb-1 pt-3' : ''}`}>
        {shownStrip ||
          (isFirstRound ? (
            <Guide />
          ) : (
            <Copy variant="secondary" tone="muted" className="text-center">
              {text.stripHint}
            </Copy>
          ))}
      </Panel>
    </Screen>
  );
}
