import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { DrawnLater } from '@/components/DrawnLater';
import { GlyphButton } from '@/components/GlyphButton';
import { Meter } from '@/components/Meter';
import { Panel } from '@/components/Panel';
import { Box } from '@/components/primitives';
import { Screen } from '@/components/Screen';
import { useAccount } from '@/features/shell/hooks/useSession';
import { goBack } from '@/features/shell/navigation';
import type { ReadingAids } from '@/features/study/hooks/useReadingAids';
import { useRound } from '@/features/study/hooks/useRound';
import { strings } from '@/strings';

import { CardStack } from './CardStack';
import { Guide } from './Guide';
import { SaveProblem } from './SaveProblem';

const text = strings.round;
const BUTTON = { className: 'min-w-[4rem] flex-1', look: 'tinted' } as const;

function Position() {
  const answered = useRound(({ round }) => round?.answers.length ?? 0);
  const total = useRound(({ items }) => items.length);
  return (
    <>
      <Box className="flex-1">
        <Meter label={text.progress} share={answered / total} />
      </Box>
      <Copy variant="label" tone="muted" role="heading" className="pl-1">
        {text.position(answered + 1, total)}
      </Copy>
    </>
  );
}

/** Holds the last answer, and until there is one, says what will appear. */
function StripPanel({ children }: { children: ReactNode }) {
  const { learner } = useAccount();
  const [isFirstRound] = useState(!learner.data.profile.hasSeenGuide);
  const hasAnswer = useDeferredValue(useRound(({ round }) => Boolean(round?.answers.length)));
  useEffect(() => {
    // If this is not stored, the guide merely shows once more.
    if (isFirstRound && hasAnswer)
      learner.updateProfile({ hasSeenGuide: true }).catch(() => undefined);
  }, [learner, isFirstRound, hasAnswer]);

  return (
    <Panel className={`min-h-[12.5rem] justify-center ${hasAnswer ? 'pb-1 pt-3' : ''}`}>
      <DrawnLater>
        {hasAnswer ? (
          children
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
  const { rounds } = useAccount();
  return (
    <Screen
      dense
      header={
        <Box className="flex-row items-center gap-2">
          <GlyphButton glyph="close" label={text.leave} onPress={goBack} />
          <Position />
          <GlyphButton glyph="help" label={text.guide.title} onPress={onHelp} />
        </Box>
      }
      footer={
        <>
          <SaveProblem />
          <Box className="flex-row flex-wrap gap-2">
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
          </Box>
        </>
      }
    >
      <CardStack aids={aids} />
      <StripPanel>{strip}</StripPanel>
    </Screen>
  );
}
