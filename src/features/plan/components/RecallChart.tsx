import { Circle, G, Line, Polyline } from 'react-native-svg';

import { Chart, ChartText } from '@/components/Chart';
import { Copy } from '@/components/Copy';
import { Legend } from '@/components/Legend';
import { finalRecall } from '@/domain/plan/outlook';
import { outlooksOf, type Plan, startOfPlanDay } from '@/domain/plan/plan';
import { levelNamesOf } from '@/features/plan/services/planWords';
import { strings } from '@/strings';
import { usePalette } from '@/theme/usePalette';

const { plan: text, common, when } = strings;
const BOX = { width: 336, height: 140, left: 38, right: 330, top: 8, bottom: 118 };
const GRID = [0, 0.5, 1];
/** The learner's pace, and the suggested one, which is also dashed. */
const COLORS = ['primary', 'teal'] as const;

/** Recall of the active levels from today to the exam, at each pace. */
export function RecallChart({ plan }: { plan: Plan }) {
  const palette = usePalette();
  const outlooks = outlooksOf(plan);
  const lastDay = plan.current.recall.at(-1)!.day;
  const x = (day: number): number =>
    BOX.left + (BOX.right - BOX.left) * (lastDay ? day / lastDay : 1);
  const y = (share: number): number => BOX.bottom - (BOX.bottom - BOX.top) * share;
  const labels = outlooks.map((outlook) => text.recallAt(finalRecall(outlook), outlook.pace));
  return (
    <>
      <Legend entries={labels.map((label, index) => ({ label, color: COLORS[index]! }))} />
      <Chart label={text.recallChart(levelNamesOf(plan), labels)} size={BOX}>
        {GRID.map((share) => (
          <G key={share}>
            <Line
              x1={BOX.left}
              x2={BOX.right}
              y1={y(share)}
              y2={y(share)}
              stroke={palette.border}
            />
            <ChartText x={BOX.left - 6} y={y(share) + 4} anchor="end">
              {common.percent(share)}
            </ChartText>
          </G>
        ))}
        {outlooks.map((outlook, index) => (
          <G key={outlook.pace} fill={palette[COLORS[index]!]}>
            <Polyline
              points={outlook.recall.map(({ day, share }) => `${x(day)},${y(share)}`).join(' ')}
              fill="none"
              stroke={palette[COLORS[index]!]}
              strokeWidth={2.5}
              strokeLinejoin="round"
              strokeDasharray={index ? '6 4' : undefined}
            />
            <Circle cx={BOX.right} cy={y(finalRecall(outlook))} r={4} />
          </G>
        ))}
        <ChartText x={BOX.left} y={BOX.bottom + 17} anchor="start">
          {text.today}
        </ChartText>
        <ChartText x={BOX.width} y={BOX.bottom + 17} anchor="end" emphasis={palette.text}>
          {when.date(startOfPlanDay(plan, lastDay))}
        </ChartText>
      </Chart>
      <Copy variant="secondary" tone="muted">
        {text.recallMeaning(levelNamesOf(plan))}
      </Copy>
    </>
  );
}
