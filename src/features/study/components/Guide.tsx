import { Copy } from '@/components/Copy';
import { type Point, PointList } from '@/components/PointList';
import { strings } from '@/strings';

const { meeting, recall } = strings.round.guide;
const right = (text: string): Point => ({ glyph: 'swipeRight', accent: 'green', text });

const MEETING: Point[] = [
  right(meeting.right),
  { glyph: 'learn', accent: 'primary', text: meeting.flip },
  { glyph: 'due', accent: 'teal', text: meeting.after },
];
const NOT_RECALLED: Point[] = [
  { glyph: 'swipeLeft', accent: 'red', text: recall.left },
  { glyph: 'flip', accent: 'amber', text: recall.flip },
];

/** Fits under the card on the smallest screen. */
export function ReviewGuide() {
  return <PointList small points={[right(recall.right), ...NOT_RECALLED]} />;
}

export function Guide() {
  return (
    <>
      <Copy variant="strong">{meeting.title}</Copy>
      <PointList small points={MEETING} />
      <Copy variant="strong">{recall.title}</Copy>
      <PointList small points={[right(recall.rated), ...NOT_RECALLED]} />
    </>
  );
}
