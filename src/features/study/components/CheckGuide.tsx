import { type Point, PointList } from '@/components/PointList';
import { strings } from '@/strings';

const { guide } = strings.check;
const POINTS: Point[] = [
  { glyph: 'swipeRight', accent: 'green', text: guide.right },
  { glyph: 'swipeLeft', accent: 'red', text: guide.left },
];

export function CheckGuide() {
  return <PointList small points={POINTS} />;
}
