import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { isKana, isVocab, type Item, meaningOf } from '@/domain/content/items';
import { parseSentence } from '@/domain/japanese/ruby';
import type { RoundAnswer } from '@/domain/round/round';
import { AGAIN } from '@/domain/scheduling/records';
import { WordWithReading } from '@/features/items/components/ItemRow';
import { RatingPill } from '@/features/items/components/RatingPill';
import { useAccount } from '@/features/shell/hooks/useSession';
import { strings } from '@/strings';

const { round } = strings;

interface Props {
  item: Item;
  answer: RoundAnswer;
  /** The answer has not been released, so it can be undone or corrected. */
  isOpen: boolean;
  onExpand(): void;
}

/** The card just answered, so that a learner can swipe from memory and still check. */
export const AnswerStrip = memo(function AnswerStrip({
  item,
  answer: { log, card },
  isOpen,
  onExpand,
}: Props) {
  const { rounds } = useAccount();
  return (
    <View role="group" aria-label={round.lastAnswer} className="grow justify-between gap-1">
      <Pressable
        role="button"
        aria-live="polite"
        accessibilityHint={round.showAnswer}
        onPress={onExpand}
        className="active:opacity-60"
      >
        <View className="flex-row items-start justify-between gap-x-2">
          <WordWithReading item={item} />
          <View>
            <RatingPill rating={log.rating} />
          </View>
        </View>
        <Copy variant="strong">{meaningOf(item)}</Copy>
        {isVocab(item) && (
          <Copy variant="caption" tone="muted">
            {item.partOfSpeech.map((label) => strings.partsOfSpeech[label].name).join(' · ')}
          </Copy>
        )}
        {!isKana(item) && (
          <>
            <View className="flex-row flex-wrap">
              {parseSentence(item.exampleRuby).map((word, wordIndex) => (
                <Copy key={wordIndex} japanese>
                  {word.map(({ text, marked }, index) =>
                    marked ? (
                      <Copy key={index} variant="strong" tone="primary">
                        {text}
                      </Copy>
                    ) : (
                      text
                    ),
                  )}
                </Copy>
              ))}
            </View>
            <Copy variant="secondary" tone="muted">
              {item.exampleEn}
            </Copy>
          </>
        )}
      </Pressable>
      <View className="min-h-11 flex-row flex-wrap items-center justify-end">
        <Copy variant="label" tone="muted" className="grow">
          {round.returns(strings.when.due(card.due, log.reviewedAt))}
        </Copy>
        {isOpen && log.rating !== AGAIN && (
          <Button
            compact
            look="plain"
            accent="red"
            label={round.wasWrong}
            onPress={() => rounds.markWrong()}
          />
        )}
        {isOpen && <Button compact look="plain" label={round.undo} onPress={() => rounds.undo()} />}
      </View>
    </View>
  );
});
