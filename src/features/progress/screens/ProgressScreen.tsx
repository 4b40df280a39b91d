import { DrawnLater } from '@/components/DrawnLater';
import { Copy } from '@/components/Copy';
import { Figures } from '@/components/Figures';
import { Heading } from '@/components/Heading';
import { Meter } from '@/components/Meter';
import { Panel } from '@/components/Panel';
import { Box } from '@/components/primitives';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TARGET_RETENTION } from '@/domain/scheduling/memoryModel';
import { hasArrived, type LearnerData } from '@/domain/study/learnerData';
import {
  forecastAt,
  type LevelProgress,
  progressByLevel,
  recallRecord,
  streakAt,
} from '@/domain/study/progress';
import { scheduleOf } from '@/domain/study/schedule';
import { poolOf } from '@/domain/study/selection';
import { ForecastChart } from '@/features/progress/components/ForecastChart';
import { useLiveView } from '@/features/shell/hooks/useLiveView';
import { AwaitingSchedule } from '@/features/sync/components/AwaitingSchedule';
import { strings } from '@/strings';

const { progress, common } = strings;
const RECALL_DAYS = 30;

function figuresAt(data: LearnerData, now: number) {
  if (!hasArrived(data)) return null;
  const pool = poolOf(data);
  const { days } = scheduleOf(data);
  return {
    forecast: forecastAt(pool, now),
    levels: progressByLevel(pool),
    streak: streakAt(days, now),
    ...recallRecord(days, now, RECALL_DAYS),
  };
}

function Mastery({ level, mastered, total }: LevelProgress) {
  const share = total && mastered / total;
  return (
    <Box className="gap-1">
      <Row label={common.level(level)}>
        {/* Rounded down, so that 100% means every card. */}
        <Copy
          variant="secondary"
          tone="muted"
        >{`${progress.mastered(mastered, total)} · ${common.percent(total && Math.floor((mastered * 100) / total) / 100)}`}</Copy>
      </Row>
      <Meter label={progress.masteryOf(common.level(level))} share={share} />
    </Box>
  );
}

function Report({
  forecast,
  levels,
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
      <Box className="gap-3">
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
      </Box>
      <DrawnLater>
        <Section title={progress.mastery}>
          <Panel>
            {levels.map((level) => (
              <Mastery key={level.level} {...level} />
            ))}
            <Copy variant="secondary" tone="muted">
              {progress.masteryDetail}
            </Copy>
          </Panel>
        </Section>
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
