import { memo, useDeferredValue } from 'react';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Pressable, View } from '@/components/primitives';
import { type Item, writtenForm } from '@/domain/content/items';
import { isMiss } from '@/domain/round/result';
import { openAnswer, type RoundAnswer } from '@/domain/round/round';
import { turnInHand } from '@/domain/round/turns';
import { isLogged } from '@/domain/study/check';
import { RatingPill } from '@/features/items/components/RatingPill';
import type { ReadingAids } from '@/features/study/hooks/useReadingAids';
import { useRound, useRounds } from '@/features/study/hooks/useRound';
import { strings } from '@/strings';

import { DueNote } from './DueNote';
import { StripEntry } from './StripEntry';

const text = strings.round;

export interface StripProps {
  aids: ReadingAids;
  /** One line under a card's back, a share of the screen, or a place on a page: whole or brief. */
  room: 'line' | 'share' | 'whole' | 'brief';
  onExpand(item: Item): void;
}

interface Props extends StripProps {
  item: Item;
  answer: RoundAnswer;
  exampleTurn?: number;
  /** The answer has not been released, so it can be undone or corrected. */
  isOpen: boolean;
  /** Its own card is the one on show. */
  isHeld: boolean;
  isPractice: boolean;
}

function Verdict({ answer, isPractice }: Pick<Props, 'answer' | 'isPractice'>) {
  if (!isLogged(answer.log)) return null;
  // Practice is not rated.
  if (!isPractice || isMiss(answer)) return <RatingPill rating={answer.log.rating} />;
  return <Pill accent="green" label={text.answers.recall.known} />;
}

function Outcome({ answer: { log, card }, isPractice }: Pick<Props, 'answer' | 'isPractice'>) {
  if (isLogged(log) && !isPractice) return <DueNote card={card} />;
  return (
    <Copy variant="secondary" tone="muted" className="line-clamp-2">
      {isPractice ? strings.secondTry.practice : strings.check.staysNew}
    </Copy>
  );
}

const LastAnswer = memo(function LastAnswer(props: Props) {
  const { item, answer, exampleTurn, aids, room, isOpen, isHeld, isPractice, onExpand } = props;
  const rounds = useRounds();
  const verdict = <Verdict answer={answer} isPractice={isPractice} />;
  return (
    <View role="group" aria-label={text.lastAnswer} className={room === 'share' ? 'flex-1' : ''}>
      {room !== 'line' && (
        <Pressable
          role="button"
          aria-live="polite"
          accessibilityHint={text.showAnswer}
          onPress={() => onExpand(item)}
          className={`mx-3 mt-2 active:opacity-60 ${room === 'share' ? 'flex-1' : ''}`}
        >
          {/* A block with no room wraps out of sight whole, so no line is ever cut in two. */}
          <View className={room === 'share' ? 'absolute inset-0 flex-wrap overflow-hidden' : ''}>
            <StripEntry
              item={item}
              aids={aids}
              exampleTurn={room === 'brief' ? undefined : exampleTurn}
            >
              <View className="flex-row items-center">
                {verdict}
                <Icon glyph="onward" tone="muted" size={18} />
              </View>
            </StripEntry>
          </View>
        </Pressable>
      )}
      <View className="min-h-11 flex-row items-center pl-3">
        <View
          aria-live={isHeld ? 'polite' : undefined}
          className="flex-1 flex-row items-center gap-2 overflow-hidden"
        >
          {isHeld && <View>{verdict}</View>}
          <View className="min-w-[4.5rem] flex-1">
            {room === 'line' && !isHeld ? (
              <Copy japanese tone="muted" className="line-clamp-1">
                {writtenForm(item)}
              </Copy>
            ) : (
              <Outcome answer={answer} isPractice={isPractice} />
            )}
          </View>
        </View>
        {isOpen && !isMiss(answer) && isLogged(answer.log) && (
          <Button
            compact
            look="plain"
            accent="red"
            className="shrink"
            label={text.wasWrong}
            onPress={() => rounds.markWrong()}
          />
        )}
        {isOpen && <Button compact look="plain" label={text.undo} onPress={() => rounds.undo()} />}
      </View>
    </View>
  );
});

/** The card just answered, so that a learner can swipe from memory and still check. */
export function AnswerStrip(strip: StripProps) {
  // The next card comes first; the strip follows a moment later.
  const { round, items } = useDeferredValue(useRound((state) => state));
  const answer = round?.answers.at(-1);
  const item = answer && items.get(answer.log.itemId);
  if (!round || !answer || !item) return null;
  // The second try of a round of one card asks it twice running.
  const wouldTell = turnInHand(round)?.itemId === item.id;
  return (
    <LastAnswer
      {...strip}
      room={wouldTell ? 'line' : strip.room}
      item={item}
      answer={answer}
      exampleTurn={round.cards.get(item.id)?.reps}
      isOpen={openAnswer(round) !== undefined}
      isHeld={round.holdsMiss}
      isPractice={round.isSecondTry === true}
    />
  );
}
