import type { Item } from '@/domain/content/items';

import { itemRuby, kanaOf, parseWords, type RubySegment } from './ruby';
import { GAP } from './script';

/** The readings of the item's words: as a pattern is spaced, or as a phrase's example spaces it. */
function spacedReading(item: Item): string[] {
  if (item.kind !== 'vocab') return item.kind === 'kana' ? [] : item.patternKana.split(/\s+/);
  return parseWords(item.examples[0].ruby)
    .map((word) => kanaOf(word.filter(({ marked }) => marked)))
    .filter(Boolean);
}

/** The item with furigana, in the words between which a line may break. */
export function headwordUnits(item: Item): RubySegment[][] {
  const parts = itemRuby(item);
  const reading = kanaOf(parts);
  const breaks = new Set<number>();
  let said = '';
  for (const word of spacedReading(item).slice(0, -1)) {
    said += word;
    if (reading.startsWith(said) && said !== GAP) breaks.add(said.length);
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
  return units;
}
