import { G, Rect } from 'react-native-svg';

import { Chart, ChartText } from '@/components/Chart';
import type { ForecastDay } from '@/domain/study/progress';
import { strings } from '@/strings';
import { usePalette } from '@/theme/usePalette';

const { progress, when } = strings;
const BOX = { width: 336, height: 172, top: 18, bottom: 136 };
const BAR_WIDTH = 16;

/** Four digits would not fit over a bar. */
const shortCount = (count: number): string =>
  count < 1000 ? String(count) : `${Math.round(count / 1000)}k`;

export function ForecastChart({ days }: { days: readonly ForecastDay[] }) {
  const palette = usePalette();
  const tallest = Math.max(1, ...days.map(({ count }) => count));
  const spoken = days.map(({ start, count }, index) =>
    progress.forecastDay(index ? when.weekday(start) : progress.today, count),
  );
  return (
    <Chart label={`${progress.forecast}. ${spoken.join('; ')}`} size={BOX}>
      {days.map(({ start, count }, index) => {
        const centre = ((index + 0.5) * BOX.width) / days.length;
        const height = Math.max(3, ((BOX.bottom - BOX.top) * count) / tallest);
        return (
          <G key={start} testID={`forecast-day-${index + 1}`}>
            <Rect
              x={centre - BAR_WIDTH / 2}
              y={BOX.bottom - height}
              width={BAR_WIDTH}
              height={height}
              rx={Math.min(4, height / 2)}
              fill={count ? palette.primary : palette.border}
            />
            <ChartText
              emphasis={count ? palette.text : undefined}
              x={centre}
              y={BOX.bottom - height - 5}
            >
              {shortCount(count)}
            </ChartText>
            <ChartText emphasis={index ? undefined : palette.text} x={centre} y={BOX.bottom + 16}>
              {when.weekdayLetter(start)}
            </ChartText>
            <ChartText emphasis={index ? undefined : palette.text} x={centre} y={BOX.bottom + 31}>
              {when.dayOfMonth(start)}
            </ChartText>
          </G>
        );
      })}
    </Chart>
  );
}
