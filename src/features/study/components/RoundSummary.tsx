import type { ReactNode } from 'react';

import { Copy } from '@/components/Copy';
import { DrawnLater } from '@/components/DrawnLater';
import { Figures } from '@/components/Figures';
import { Hero } from '@/components/Hero';
import { Panel } from '@/components/Panel';
import { View } from '@/components/primitives';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import type { Item } from '@/domain/content/items';
import { resultOf, type RoundAnswer } from '@/domain/round/round';
import type { LearnerData } from '@/domain/study/learnerData';
import { poolOf, workloadAt } from '@/domain/study/selection';
import { ItemRow } from '@/features/items/components/ItemRow';
import { RATING_ACCENT } from '@/features/items/components/RatingPill';
import { useLiveView } from '@/hooks/useLiveView';
import { strings } from '@/strings';
import { TINT_CLASS } from '@/theme/classes';

import { FlippingAdvice } from './FlippingAdvice';
import { SummaryActions } from './SummaryActions';

const { summary, when, common } = strings;

function outlook(data: LearnerData, now: number) {
  const { due, fresh, nextDue } = workloadAt(poolOf(data), now);
  return { now, nextDue, next: due.length ? now : nextDue, hasMore: due.length + fresh.length > 0 };
}

interface Props {
  answers: readonly RoundAnswer[];
  items: ReadonlyMap<string, Item>;
  strip: ReactNode;
  onNextRound(): void;
}

export function RoundSummary({ answers, items, strip, onNextRound }: Props) {
  const { now, next, hasMore } = useLiveView(outlook);
  const { accuracy, counts, missedFirst } = resultOf(answers);
  return (
    <Screen footer={<SummaryActions onNextRound={hasMore ? onNextRound : undefined} />}>
      <View className="gap-3">
        <Hero glyph="done" title={summary.answered(answers.length)} detail={summary.title} />
        <FlippingAdvice answers={answers} />
        <Panel className="pb-1 pt-3">{strip}</Panel>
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
              value: when.due(next ?? now, now),
            },
          ]}
        />
        <View className="flex-row flex-wrap gap-2">
          {counts.map(({ rating, count }) => (
            <View
              key={rating}
              accessible
              role="group"
              aria-label={`${common.ratings[rating]}: ${count}`}
              className={`grow basis-[40%] flex-row justify-between rounded-xl px-4 py-3 ${TINT_CLASS[RATING_ACCENT[rating]]}`}
            >
              <Copy variant="strong" tone={RATING_ACCENT[rating]}>
                {common.ratings[rating]}
              </Copy>
              <Copy variant="strong" tone={RATING_ACCENT[rating]}>
                {count}
              </Copy>
            </View>
          ))}
        </View>
      </View>
      <DrawnLater>
        <Section title={summary.cards}>
          <View>
            {missedFirst.map(({ log, card }) => (
              <View key={log.id} className="border-t border-border">
                <ItemRow item={items.get(log.itemId) as Item}>
                  <View className="items-end">
                    <Copy variant="label" tone={RATING_ACCENT[log.rating]}>
                      {common.ratings[log.rating]}
                    </Copy>
                    <Copy variant="secondary" tone="muted">
                      {when.due(card.due, now)}
                    </Copy>
                  </View>
                </ItemRow>
              </View>
            ))}
          </View>
        </Section>
      </DrawnLater>
    </Screen>
  );
}
