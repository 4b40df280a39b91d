import { type Point, PointList } from '@/components/PointList';
import { strings } from '@/strings';

const { guide } = strings.round;
const POINTS: Point[] = [
  { glyph: 'swipeRight', accent: 'green', text: guide.right },
  { glyph: 'swipeLeft', accent: 'red', text: guide.left },
  { glyph: 'flip', accent: 'amber', text: guide.flip },
];

export function Guide() {
  return <PointList small points={POINTS} />;
}
