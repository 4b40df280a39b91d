import { Copy } from '@/components/Copy';
import { DrawnLater } from '@/components/DrawnLater';
import { Figures } from '@/components/Figures';
import { Heading } from '@/components/Heading';
import { Panel } from '@/components/Panel';
import { View } from '@/components/primitives';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TARGET_RETENTION } from '@/domain/scheduling/memoryModel';
import { hasArrived, type LearnerData } from '@/domain/study/learnerData';
import { forecastAt, recallRecord, streakAt } from '@/domain/study/progress';
import { scheduleOf } from '@/domain/study/schedule';
import { poolOf } from '@/domain/study/selection';
import { ExamOutlook } from '@/features/plan/components/ExamOutlook';
import { ForecastChart } from '@/features/progress/components/ForecastChart';
import { Mastery } from '@/features/progress/components/Mastery';
import { TrickyCards } from '@/features/study/components/TrickyCards';
import { AwaitingSchedule } from '@/features/sync/components/AwaitingSchedule';
import { useLiveView } from '@/hooks/useLiveView';
import { strings } from '@/strings';

const { progress, common } = strings;
const RECALL_DAYS = 30;

function figuresAt(data: LearnerData, now: number) {
  if (!hasArrived(data)) return null;
  const { days } = scheduleOf(data);
  return {
    forecast: forecastAt(poolOf(data), now),
    streak: streakAt(days, now),
    ...recallRecord(days, now, RECALL_DAYS),
  };
}

function Report({
  forecast,
  streak,
  recallTests,
  recalled,
}: NonNullable<ReturnType<typeof figuresAt>>) {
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
      <DrawnLater>
        <Mastery />
        <ExamOutlook />
        <TrickyCards />
      </DrawnLater>
    </>
  );
}

export function ProgressScreen() {
  const figures = useLiveView(figuresAt);
  return (
    <Screen inTabs>
      <Heading title={progress.title} />
      {figures ? <Report {...figures} /> : <AwaitingSchedule />}
    </Screen>
  );
}
