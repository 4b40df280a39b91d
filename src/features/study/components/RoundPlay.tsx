import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { DrawnLater } from '@/components/DrawnLater';
import { GlyphButton } from '@/components/GlyphButton';
import { Meter } from '@/components/Meter';
import { Panel } from '@/components/Panel';
import { View } from '@/components/primitives';
import { Screen } from '@/components/Screen';
import { turnsOf } from '@/domain/round/turns';
import { useSettingsEditor } from '@/features/settings/hooks/useSettings';
import type { ReadingAids } from '@/features/study/hooks/useReadingAids';
import { useRound, useRounds } from '@/features/study/hooks/useRound';
import { goBack } from '@/hooks/navigation';
import { useLearnerReader } from '@/hooks/useLearner';
import { strings } from '@/strings';

import { CardStack } from './CardStack';
import { CheckGuide } from './CheckGuide';
import { Guide } from './Guide';
import { SaveProblem } from './SaveProblem';

const text = strings.round;
const BUTTON = { className: 'min-w-[4rem] flex-1', look: 'tinted' } as const;

function Position() {
  const answered = useRound(({ round }) => round?.answers.length ?? 0);
  const total = useRound(({ round }) => (round ? turnsOf(round).length : 0));
  return (
    <>
      <View className="flex-1">
        <Meter label={text.progress} share={answered / total} />
      </View>
      <Copy variant="label" tone="muted" role="heading" className="pl-1">
        {text.position(answered + 1, total)}
      </Copy>
    </>
  );
}

/** Holds the last answer, and until there is one, says what will appear. */
function StripPanel({ children }: { children: ReactNode }) {
  const learner = useLearnerReader();
  const settings = useSettingsEditor();
  const isCheck = useRound(({ round }) => Boolean(round?.checkOf));
  const [isFirstRound] = useState(!isCheck && !learner.data.profile.hasSeenGuide);
  const hasAnswer = useDeferredValue(useRound(({ round }) => Boolean(round?.answers.length)));
  useEffect(() => {
    // If this is not stored, the guide merely shows once more.
    if (isFirstRound && hasAnswer) settings.remember({ hasSeenGuide: true }).catch(() => undefined);
  }, [settings, isFirstRound, hasAnswer]);

  return (
    <Panel className={`min-h-[12.5rem] justify-center ${hasAnswer ? 'pb-1 pt-3' : ''}`}>
      <DrawnLater>
        {hasAnswer ? (
          children
        ) : isCheck ? (
          <CheckGuide />
        ) : isFirstRound ? (
          <Guide />
        ) : (
          <Copy variant="secondary" tone="muted" className="text-center">
            {text.stripHint}
          </Copy>
        )}
      </DrawnLater>
    </Panel>
  );
}

interface Props {
  aids: ReadingAids;
  strip: ReactNode;
  onAnswer(known: boolean): void;
  onHelp(): void;
}

export function RoundPlay({ aids, strip, onAnswer, onHelp }: Props) {
  const rounds = useRounds();
  return (
    <Screen
      dense
      header={
        <View className="flex-row items-center gap-2">
          <GlyphButton glyph="close" label={text.leave} onPress={goBack} />
          <Position />
          <GlyphButton glyph="help" label={text.guide.title} onPress={onHelp} />
        </View>
      }
      footer={
        <>
          <SaveProblem />
          <View className="flex-row flex-wrap gap-2">
            <Button
              {...BUTTON}
              accent="red"
              glyph="notYet"
              label={text.notYet}
              onPress={() => onAnswer(false)}
            />
            <Button {...BUTTON} glyph="flip" label={text.flip} onPress={() => rounds.flip()} />
            <Button
              {...BUTTON}
              accent="green"
              glyph="known"
              label={text.known}
              onPress={() => onAnswer(true)}
            />
          </View>
        </>
      }
    >
      <CardStack aids={aids} />
      <StripPanel>{strip}</StripPanel>
    </Screen>
  );
}
