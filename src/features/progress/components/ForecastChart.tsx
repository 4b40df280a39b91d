import { useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Copy } from '@/components/Copy';
import { View } from '@/components/primitives';
import type { ForecastDay } from '@/domain/study/progress';
import { strings } from '@/strings';
import { usePalette } from '@/theme/usePalette';

const { progress, when } = strings;
/** In px. Only the width is stretched to the room at hand. */
const PLOT = { height: 136, tallestBar: 118, lowestBar: 3, dayWidth: 24, barWidth: 16, corner: 4 };
/** Under this width, three digits fit over a bar only in a smaller size. */
const NARROW_SCREEN = 375;

interface Bar extends ForecastDay {
  index: number;
  height: number;
}

/** Four digits would not fit over a bar. */
const shortCount = (count: number): string =>
  count < 1000 ? String(count) : `${Math.round(count / 1000)}k`;

/** The stroke rounds the corners, and the lower two fall outside the picture. */
function outlineOf({ index, height }: Bar): string {
  const width = PLOT.barWidth - 2 * PLOT.corner;
  const left = (index + 0.5) * PLOT.dayWidth - width / 2;
  return `M${left} ${PLOT.height - height + PLOT.corner}h${width}v${height}h${-width}z`;
}

function Bars({ bars, color }: { bars: readonly Bar[]; color: string }) {
  if (!bars.length) return null;
  return (
    <Path
      d={bars.map(outlineOf).join('')}
      fill={color}
      stroke={color}
      strokeWidth={2 * PLOT.corner}
      strokeLinejoin="round"
    />
  );
}

interface LabelProps {
  isStrong: boolean;
  fontSize?: number;
  /** How far above its row's foot it stands. */
  lift?: number;
  children: string;
}

/** Plain text, which costs far less to draw than an SVG's. It overhangs its day, so never wraps. */
function Label({ isStrong, fontSize = 11, lift, children }: LabelProps) {
  return (
    <Copy
      tone={isStrong ? 'text' : 'muted'}
      className={`-mx-1 flex-1 text-center ${isStrong ? 'font-bold' : ''}`}
      style={{ fontSize, lineHeight: 15, marginBottom: lift }}
      allowFontScaling={false}
    >
      {children}
    </Copy>
  );
}

export function ForecastChart({ days }: { days: readonly ForecastDay[] }) {
  const { primary, border } = usePalette();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN;
  const most = Math.max(1, ...days.map(({ count }) => count));
  const bars = days.map((day, index) => ({
    ...day,
    index,
    height: Math.max(PLOT.lowestBar, (PLOT.tallestBar * day.count) / most),
  }));
  const spoken = days.map(({ start, count }, index) =>
    progress.forecastDay(index ? when.weekday(start) : progress.today, count),
  );
  return (
    <View accessible role="img" aria-label={`${progress.forecast}. ${spoken.join('; ')}`}>
      <Svg
        width="100%"
        height={PLOT.height}
        viewBox={`0 0 ${days.length * PLOT.dayWidth} ${PLOT.height}`}
        preserveAspectRatio="none"
      >
        <Bars bars={bars.filter(({ count }) => count)} color={primary} />
        <Bars bars={bars.filter(({ count }) => !count)} color={border} />
      </Svg>
      <View
        testID="forecast-counts"
        className="absolute inset-x-0 top-0 flex-row items-end"
        style={{ height: PLOT.height }}
      >
        {bars.map(({ start, count, height }) => (
          <Label key={start} isStrong={count > 0} fontSize={isNarrow ? 9 : 11} lift={height + 1}>
            {shortCount(count)}
          </Label>
        ))}
      </View>
      <View className="flex-row pt-1">
        {bars.map(({ start, index }) => (
          <Label key={start} isStrong={index === 0}>
            {when.letterOverDay(start)}
          </Label>
        ))}
      </View>
    </View>
  );
}
