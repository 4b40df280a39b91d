import { memo, useDeferredValue } from 'react';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { View, Pressable } from '@/components/primitives';
import { type Item, meaningOf } from '@/domain/content/items';
import { parseSentence } from '@/domain/japanese/ruby';
import { openAnswer, type RoundAnswer } from '@/domain/round/round';
import { AGAIN } from '@/domain/scheduling/records';
import { isLogged } from '@/domain/study/check';
import { WordWithReading } from '@/features/items/components/ItemRow';
import { RatingPill } from '@/features/items/components/RatingPill';
import { useRound, useRounds } from '@/features/study/hooks/useRound';
import { strings } from '@/strings';

const text = strings.round;

interface Props {
  item: Item;
  answer: RoundAnswer;
  /** The answer has not been released, so it can be undone or corrected. */
  isOpen: boolean;
  onExpand(item: Item): void;
}

const LastAnswer = memo(function LastAnswer({
  item,
  answer: { log, card },
  isOpen,
  onExpand,
}: Props) {
  const rounds = useRounds();
  return (
    <View role="group" aria-label={text.lastAnswer} className="grow justify-between gap-1">
      <Pressable
        role="button"
        aria-live="polite"
        accessibilityHint={text.showAnswer}
        onPress={() => onExpand(item)}
        className="active:opacity-60"
      >
        <View className="flex-row items-start justify-between gap-x-2">
          <WordWithReading item={item} />
          <View>{isLogged(log) && <RatingPill rating={log.rating} />}</View>
        </View>
        <Copy variant="strong">{meaningOf(item)}</Copy>
        {item.kind === 'vocab' && (
          <Copy variant="caption" tone="muted">
            {item.partOfSpeech.map((label) => strings.partsOfSpeech[label].name).join(' · ')}
          </Copy>
        )}
        {item.kind !== 'kana' && (
          <>
            <View className="flex-row flex-wrap">
              {parseSentence(item.examples[0].ruby).map((word, wordIndex) => (
                <Copy key={wordIndex} japanese>
                  {word.map((part, index) =>
                    part.marked ? (
                      <Copy key={index} variant="strong" tone="primary">
                        {part.text}
                      </Copy>
                    ) : (
                      part.text
                    ),
                  )}
                </Copy>
              ))}
            </View>
            <Copy variant="secondary" tone="muted">
              {item.examples[0].translation}
            </Copy>
          </>
        )}
      </Pressable>
      <View className="min-h-11 flex-row flex-wrap items-center justify-end">
        <Copy variant="label" tone="muted" className="grow">
          {isLogged(log)
            ? text.returns(strings.when.due(card.due, log.reviewedAt))
            : strings.check.staysNew}
        </Copy>
        {isOpen && log.rating !== AGAIN && isLogged(log) && (
          <Button
            compact
            look="plain"
            accent="red"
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
export function AnswerStrip({ onExpand }: Pick<Props, 'onExpand'>) {
  // The next card comes first; the strip follows a moment later.
  const { round, items } = useDeferredValue(useRound((state) => state));
  const answer = round?.answers.at(-1);
  const item = answer && items.get(answer.log.itemId);
  if (!round || !answer || !item) return null;
  return (
    <LastAnswer
      item={item}
      answer={answer}
      isOpen={openAnswer(round) !== undefined}
      onExpand={onExpand}
    />
  );
}
