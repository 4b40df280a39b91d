import { useWindowDimensions } from 'react-native';

import { readingSize, Ruby, type RubyPart } from '@/components/Ruby';
import type { Item } from '@/domain/content/items';
import { headwordLines, headwordUnits } from '@/domain/japanese/headword';
import { COLUMN_WIDTH, GUTTER } from '@/theme/sizes';

/** A phrase that would be smaller than this on one line takes several. */
const SMALLEST_LINE = 24;
const SMALLEST = 14;
/** The screen's gutters and a panel's padding, and a little for its border and wide glyphs. */
const MARGINS = 4 * GUTTER + 8;

const widthOf = (parts: readonly RubyPart[], size: number): number =>
  parts.reduce(
    (width, { text, reading = '' }) =>
      width + Math.max(text.length * size, reading.length * readingSize(size)),
    0,
  );

/** The largest size, up to `size`, at which each of the lines fits. */
function fitted(lines: readonly RubyPart[][], room: number, size: number): number {
  while (size > SMALLEST && lines.some((line) => widthOf(line, size) > room)) size--;
  return size;
}

interface Props {
  item: Item;
  /** The size of a word that fits. A longer one shrinks, and a phrase wraps between its words. */
  largest: number;
  hidesReading?: boolean;
  /** The width of whatever shares its line. */
  reserved?: number;
}

export function Headword({ item, largest, hidesReading, reserved = 0 }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, COLUMN_WIDTH) - MARGINS - reserved;
  const units = headwordUnits(item);
  const wanted = Math.floor(largest * (item.kind === 'kana' ? 1.75 : fontScale));
  const size = Math.max(
    fitted([units.flat()], room, wanted),
    fitted(units, room, Math.min(wanted, Math.floor(SMALLEST_LINE * fontScale))),
  );
  const lines = headwordLines(units, (line) => widthOf(line, size), room);
  return <Ruby words={lines} size={size} hidesReadings={hidesReading} />;
}
