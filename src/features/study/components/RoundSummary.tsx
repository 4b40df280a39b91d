import type { ReactNode } from 'react';

import { Copy } from '@/components/Copy';
import { DrawnLater } from '@/components/DrawnLater';
import { Figures } from '@/components/Figures';
import { Hero } from '@/components/Hero';
import { View } from '@/components/primitives';
import { Screen } from '@/components/Screen';
import type { Item } from '@/domain/content/items';
import { isMiss, needsSecondTry, resultOf } from '@/domain/round/result';
import type { RoundAnswer } from '@/domain/round/round';
import { ItemPrefetch } from '@/features/items/components/ItemPrefetch';
import { useWhatIsNext } from '@/features/study/hooks/useWhatIsNext';
import { strings } from '@/strings';

import { AnswerLists } from './AnswerLists';
import { FlippingAdvice } from './FlippingAdvice';
import { SummaryActions } from './SummaryActions';

const { summary, when, common } = strings;

interface Props {
  answers: readonly RoundAnswer[];
  items: ReadonlyMap<string, Item>;
  strip: ReactNode;
  onNextRound(): void;
}

export function RoundSummary({ answers, items, strip, onNextRound }: Props) {
  const { now, nextReview, hasRound } = useWhatIsNext();
  const last = answers.at(-1);
  const result = resultOf(answers);
  const { accuracy, recalled, reviews, met } = result;
  const kindsMet = met.map(({ log }) => (items.get(log.itemId) as Item).kind);
  const differsFromReviews = reviews.length > 0 && recalled / reviews.length !== accuracy;
  const accuracyNote = [
    (differsFromReviews || met.some(isMiss)) && summary.countsNew,
    differsFromReviews && summary.reviewsAlone(common.percent(recalled / reviews.length)),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <Screen
      footer={
        <SummaryActions
          toTryAgain={answers.filter(needsSecondTry).length}
          onNextRound={hasRound ? onNextRound : undefined}
        />
      }
    >
      <View className="gap-3">
        <Hero
          glyph="done"
          title={met.length ? summary.newMet(kindsMet) : summary.recalled(recalled, reviews.length)}
          detail={[
            differsFromReviews && summary.reviewsRecalled(recalled, reviews.length),
            summary.answered(answers.length),
          ]
            .filter(Boolean)
            .join('\n')}
        />
        {strip}
        <FlippingAdvice answers={answers} />
        <Figures
          figures={[
            {
              glyph: 'accuracy',
              accent: 'teal',
              label: summary.accuracy,
              value: common.percent(accuracy),
            },
            {
              glyph: 'due',
              accent: 'primary',
              label: summary.nextDue,
              value: when.due(nextReview, now),
            },
          ]}
        />
        {accuracyNote !== '' && (
          <Copy variant="secondary" tone="muted">
            {accuracyNote}
          </Copy>
        )}
      </View>
      <DrawnLater>
        <AnswerLists result={result} items={items} now={now} />
      </DrawnLater>
      {last && <ItemPrefetch id={last.log.itemId} />}
    </Screen>
  );
}
