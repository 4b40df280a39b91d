import type { Item } from '@/domain/content/items';

import { itemRuby, kanaOf, lineUnits, parseWords, type RubySegment, textOf } from './ruby';
import { GAP } from './script';

/** The readings of the item's words: as a pattern is spaced, or as a phrase's example spaces it. */
function spacedReading(item: Item): string[] {
  if (item.kind !== 'vocab') return item.kind === 'kana' ? [] : item.patternKana.split(/\s+/);
  return parseWords(item.examples[0].ruby)
    .map((word) => kanaOf(word.filter(({ marked }) => marked)))
    .filter(Boolean);
}

/** The item with furigana, in the units between which a line may break. */
export function headwordUnits(item: Item): RubySegment[][] {
  const parts = itemRuby(item);
  const reading = kanaOf(parts);
  const breaks = new Set<number>();
  let said = '';
  for (const word of spacedReading(item).slice(0, -1)) {
    said += word;
    if (reading.startsWith(said)) breaks.add(said.length);
  }

  const units: RubySegment[][] = [[]];
  let at = 0;
  for (const part of parts) {
    for (const text of part.reading ? [part.text] : part.text) {
      const isInnerGap = text === GAP && at > 0 && at < reading.length - 1;
      if (breaks.has(at) || isInnerGap || reading[at - 1] === '・') units.push([]);
      const unit = units[units.length - 1]!;
      const last = unit[unit.length - 1];
      if (last && !last.reading && !part.reading) last.text += text;
      else unit.push({ ...part, text });
      at += (part.reading ?? text).length;
    }
  }
  return lineUnits(units);
}

type Lines = RubySegment[][];
type Measure = (line: readonly RubySegment[]) => number;

/** A line that starts so is the end of the line before: 過言では／ない, 〜になって／いる. */
const HELPER = /^(?:ない|ある|いる|いた|する|なる|される|させる)(?![ぁ-ん])/;

/** Best is between the halves of a pattern, and then after a particle that closes a phrase. */
function costOfBreak(before: string, after: string): number {
  if (before.endsWith('・') || after.startsWith(GAP)) return 0;
  if (HELPER.test(after)) return 3;
  return /[はもを]$/.test(before) ? 1 : 2;
}

/** The fewest lines that fit the room: those with the best breaks, and then the most even. */
export function headwordLines(units: Lines, widthOf: Measure, room: number): Lines {
  const cost = (lines: Lines): number =>
    lines
      .slice(1)
      .reduce((sum, line, at) => sum + costOfBreak(textOf(lines[at]!), textOf(line)), 0);
  const widest = (lines: Lines): number => Math.max(...lines.map(widthOf));
  const bestFirst = (a: Lines, b: Lines): number =>
    a.length - b.length || cost(a) - cost(b) || widest(a) - widest(b);

  // The best lines from each unit on, worked out from the last unit back.
  const bestFrom: Lines[] = [...units.map(() => []), []];
  for (let start = units.length - 1; start >= 0; start--) {
    const options: Lines[] = [];
    for (let end = start + 1; end <= units.length; end++) {
      const line = units.slice(start, end).flat();
      if (options.length && widthOf(line) > room) break;
      options.push([line, ...bestFrom[end]!]);
    }
    bestFrom[start] = options.sort(bestFirst)[0]!;
  }
  return bestFrom[0]!;
}
