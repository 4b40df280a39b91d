import { Circle, Line, Polyline } from 'react-native-svg';

import { Chart, ChartText } from '@/components/Chart';
import { type CurvePoint, recallOverTime, testsOverTime } from '@/domain/scheduling/explain';
import { TARGET_RETENTION, type Weights } from '@/domain/scheduling/memoryModel';
import { AGAIN, type CardState, type ReviewLog } from '@/domain/scheduling/records';
import { DAY } from '@/domain/time';
import { strings } from '@/strings';
import { usePalette } from '@/theme/usePalette';

import { RATING_ACCENT } from './RatingPill';

const BOX = { width: 324, height: 150, left: 40, right: 316, top: 22, bottom: 126 };
/** Below this, the label of the target would touch the one above it. */
const CROWDED_FLOOR = 0.3;

interface Props {
  card: CardState;
  /** All of the card's answers, oldest first. */
  answers: readonly ReviewLog[];
  weights: Weights | null;
  now: number;
}

export function ForgettingCurve({ card, answers, weights, now }: Props) {
  const palette = usePalette();
  const start = card.firstReview;
  const end = Math.max(card.due, now, card.lastReview + DAY);
  const tests = testsOverTime(answers, weights);
  // The line ends at a miss that has yet to be put right.
  const miss = card.state === 'relearning' ? tests.at(-1)?.answer : undefined;
  const points = miss
    ? recallOverTime(answers.slice(0, answers.indexOf(miss)), miss.reviewedAt, weights)
    : recallOverTime(answers, end, weights);
  const floor = Math.min(
    0.8,
    Math.floor(points.reduce((least, { recall }) => Math.min(least, recall), 1) * 10) / 10,
  );
  const x = (time: number): number =>
    BOX.left + ((BOX.right - BOX.left) * Math.max(0, time - start)) / (end - start);
  const y = (recall: number): number =>
    BOX.top + ((BOX.bottom - BOX.top) * (1 - recall)) / (1 - floor);
  const at = ({ time, recall }: CurvePoint): string => `${x(time)},${y(recall)}`;
  // Misses are drawn last, so that no other dot covers one.
  const dots = [...tests].sort((a, b) => b.answer.rating - a.answer.rating);
  const { percent } = strings.common;

  return (
    <Chart label={strings.memory.curve(answers.length, card.lapses)} size={BOX}>
      {[1, TARGET_RETENTION, floor].map((recall) => (
        <Line
          key={recall}
          x1={BOX.left}
          x2={BOX.right}
          y1={y(recall)}
          y2={y(recall)}
          stroke={palette.border}
          strokeDasharray={recall === TARGET_RETENTION ? '4 4' : undefined}
        />
      ))}
      {(floor < CROWDED_FLOOR ? [1, floor] : [1, TARGET_RETENTION, floor]).map((recall) => (
        <ChartText key={recall} x={BOX.left - 8} y={y(recall) + 4} anchor="end">
          {percent(recall)}
        </ChartText>
      ))}
      <Line
        x1={x(now)}
        x2={x(now)}
        y1={BOX.top - 6}
        y2={BOX.bottom}
        stroke={palette.muted}
        strokeDasharray="2 3"
      />
      <ChartText x={Math.min(x(now), BOX.right - 6)} y={11}>
        {strings.memory.today}
      </ChartText>
      <Polyline
        points={points.map(at).join(' ')}
        fill="none"
        stroke={palette.primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {dots.map(({ answer: { id, rating, reviewedAt }, recall }) => (
        <Circle
          key={id}
          cx={x(reviewedAt)}
          cy={y(recall)}
          r={rating === AGAIN ? 5.5 : 4.5}
          fill={palette[RATING_ACCENT[rating]]}
          stroke={palette.surface}
          strokeWidth={1.5}
        />
      ))}
      <ChartText x={BOX.left} y={BOX.height - 6} anchor="start">
        {strings.when.date(start)}
      </ChartText>
      <ChartText x={BOX.right} y={BOX.height - 6} anchor="end">
        {strings.when.date(end)}
      </ChartText>
    </Chart>
  );
}
