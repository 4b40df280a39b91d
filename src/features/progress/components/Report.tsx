import { memo } from 'react';

import { Copy } from '@/components/Copy';
import { Figures } from '@/components/Figures';
import { Panel } from '@/components/Panel';
import { View } from '@/components/primitives';
import { Section } from '@/components/Section';
import { TARGET_RETENTION } from '@/domain/scheduling/memoryModel';
import { hasArrived, type LearnerData } from '@/domain/study/learnerData';
import { forecastAt, recallRecord, streakAt } from '@/domain/study/progress';
import { scheduleOf } from '@/domain/study/schedule';
import { poolOf } from '@/domain/study/selection';
import { strings } from '@/strings';

import { ForecastChart } from './ForecastChart';

const { progress, common } = strings;
const RECALL_DAYS = 30;

/** Null until the schedule has arrived. */
export function reportAt(data: LearnerData, now: number) {
  if (!hasArrived(data)) return null;
  const { days } = scheduleOf(data);
  return {
    forecast: forecastAt(poolOf(data), now),
    streak: streakAt(days, now),
    ...recallRecord(days, now, RECALL_DAYS),
  };
}

/** The top of Progress. */
export const Report = memo(function Report({
  forecast,
  streak,
  recallTests,
  recalled,
}: NonNullable<ReturnType<typeof reportAt>>) {
  return (
    <>
      <Section title={progress.forecast}>
        <Panel>
          <ForecastChart days={forecast} />
          <Copy variant="secondary" tone="muted">
            {progress.forecastTotal(forecast.reduce((sum, { count }) => sum + count, 0))}
          </Copy>
        </Panel>
      </Section>
      <View className="gap-3">
        <Figures
          figures={[
            {
              glyph: 'streak',
              accent: 'amber',
              label: progress.streak,
              value: common.number(streak),
            },
            {
              glyph: 'accuracy',
              accent: 'teal',
              label: progress.recall(RECALL_DAYS),
              value: recallTests ? common.percent(recalled / recallTests) : progress.noRecall,
            },
          ]}
        />
        <Copy variant="secondary" tone="muted">
          {progress.recallDetail(recalled, recallTests, TARGET_RETENTION)}
        </Copy>
      </View>
    </>
  );
});
