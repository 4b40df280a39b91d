import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BelowTheFold } from '@/components/BelowTheFold';
import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { Figures } from '@/components/Figures';
import { Hero } from '@/components/Hero';
import { Problem } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import type { Item } from '@/domain/content/items';
import { resultOf, type Round } from '@/domain/round/round';
import type { LearnerData } from '@/domain/study/learnerData';
import { poolOf, workloadAt } from '@/domain/study/selection';
import { ItemRow } from '@/features/items/components/ItemRow';
import { RATING_ACCENT } from '@/features/items/components/RatingPill';
import { useLiveView } from '@/features/shell/hooks/useLiveView';
import { goBack } from '@/features/shell/navigation';
import { strings } from '@/strings';
import { TINT_CLASS } from '@/theme/classes';

const { summary, when, common } = strings;

function outlook(data: LearnerData, now: number) {
  const { due, fresh, nextDue } = workloadAt(poolOf(data), now);
  return { now, nextDue, next: due.length ? now : nextDue, hasMore: due.length + fresh.length > 0 };
}
const nextChange = ({ nextDue }: ReturnType<typeof outlook>): number | null => nextDue;

interface Props {
  round: Round;
  items: readonly Item[];
  saveFailed: boolean;
  strip: ReactNode;
  onNextRound(): void;
}

export function RoundSummary({ round, items, saveFailed, strip, onNextRound }: Props) {
  const { now, next, hasMore } = useLiveView(outlook, nextChange);
  const { accuracy, counts, missedFirst } = resultOf(round);
  return (
    <Screen
      footer={
        <>
          {saveFailed && <Problem message={strings.round.saveFailed} />}
          <View className="flex-row gap-2">
            <Button
              className="flex-1"
              look={hasMore ? 'tinted' : 'solid'}
              label={summary.done}
              onPress={goBack}
            />
            {hasMore && (
              <Button className="flex-1" label={summary.nextRound} onPress={onNextRound} />
            )}
          </View>
        </>
      }
    >
      <View className="gap-3">
        <Hero glyph="done" title={summary.answered(round.answers.length)} detail={summary.title} />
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
      <BelowTheFold>
        <Section title={summary.cards}>
          <View>
            {missedFirst.map(({ log, card }) => (
              <View key={log.id} className="border-t border-border">
                <ItemRow item={items[round.itemIds.indexOf(log.itemId)] as Item}>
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
      </BelowTheFold>
    </Screen>
  );
}
