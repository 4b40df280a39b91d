import { useDeferredValue } from 'react';

import { DrawnLater } from '@/components/DrawnLater';
import { Panel } from '@/components/Panel';
import { View } from '@/components/primitives';
import { useRound } from '@/features/study/hooks/useRound';

import { AnswerStrip, type StripProps } from './AnswerStrip';
import { OpeningHint } from './OpeningHint';

/**
 * Holds the last answer, and until there is one, says what to do. Beside a front it has a set share
 * of the screen, so that no answer moves the next card. A back takes all but one line of it.
 */
export function StripPanel(strip: Omit<StripProps, 'room'>) {
  const showsBack = useRound(({ round }) => round?.showsBack === true);
  const hasAnswer = useRound(({ round }) => Boolean(round?.answers.length));
  const showsAnswer = useDeferredValue(hasAnswer);
  // The strip opens with the new answer. Opening at once would draw the one before it.
  const wasLine = useDeferredValue(showsBack);
  if (showsBack && !hasAnswer) return null;
  const size = showsBack ? 'min-h-[46px]' : 'max-h-[15rem] min-h-[46px] grow-[4] basis-0';
  return (
    <Panel flush className={`overflow-hidden ${size}`}>
      <DrawnLater>
        {showsAnswer ? (
          <AnswerStrip {...strip} room={showsBack || wasLine ? 'line' : 'share'} />
        ) : (
          !showsBack && (
            <View className="my-auto px-3">
              <OpeningHint />
            </View>
          )
        )}
      </DrawnLater>
    </Panel>
  );
}
