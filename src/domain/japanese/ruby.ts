import { type Item, readingOf, writtenForm } from '@/domain/content/items';

import { GAP, inHiragana, NEEDS_READING } from './script';

export interface RubySegment {
  text: string;
  reading?: string;
  /** Part of the studied word. */
  marked: boolean;
}

const ANNOTATION = new RegExp(`(${NEEDS_READING})\\[([^\\]]+)\\]|[^]`, 'gu');
const RUNS = new RegExp(`(${NEEDS_READING})`, 'u');

const CLINGING_WORDS =
  `は が を に へ で と も の や か ね よ な わ ぞ ぜ さ し ば ん から まで より
  など だけ しか ほど こそ さえ すら ずつ ので のに けど って とか かな よね には では とは にも でも
  ばかり くらい ぐらい のみ なんて ながら ものの です でした でしょう だ だった だろう じゃ なら`.split(
    /\s+/,
  );
const CLINGING = new RegExp(`^(?:${CLINGING_WORDS.join('|')})[、。！？!?」』）…]*$`);
const ENDS_CLAUSE = /[、。！？!?・]$/;
/** A longer unit may not fit a narrow screen at a large text size. */
const MAX_UNIT_LENGTH = 10;

export const textOf = (segments: readonly RubySegment[]): string =>
  segments.map(({ text }) => text).join('');

export const kanaOf = (segments: readonly RubySegment[]): string =>
  segments.map(({ text, reading }) => reading ?? text).join('');

function append(segments: RubySegment[], segment: RubySegment): void {
  const last = segments[segments.length - 1];
  if (last && !last.reading && !segment.reading && last.marked === segment.marked) {
    last.text += segment.text;
  } else {
    segments.push(segment);
  }
}

/** An annotated sentence as its author spaced it: one array a word. */
export function parseWords(exampleRuby: string): RubySegment[][] {
  const words: RubySegment[][] = [];
  let marked = false;
  for (const word of exampleRuby.split(/\s+/)) {
    const segments: RubySegment[] = [];
    for (const [character, text, reading] of word.matchAll(ANNOTATION)) {
      if (character === '*') marked = !marked;
      else append(segments, text ? { text, reading, marked } : { text: character, marked });
    }
    if (segments.length) words.push(segments);
  }
  return words;
}

/** The studied word of an annotated sentence. */
export const markedIn = (exampleRuby: string): RubySegment[] =>
  parseWords(exampleRuby)
    .flat()
    .filter(({ marked }) => marked);

function clingsTo(before: string, word: string): boolean {
  if (before === GAP || /[「『（]$/.test(before) || /^[、。！？!?」』）…]/.test(word)) return true;
  // After a full stop or a comma, でも and な start something new.
  if (ENDS_CLAUSE.test(before)) return false;
  return CLINGING.test(word) && before.length + word.length <= MAX_UNIT_LENGTH;
}

/** Joins each word to the particles and signs that may not start a line. */
export function lineUnits(words: readonly RubySegment[][]): RubySegment[][] {
  const units: RubySegment[][] = [];
  for (const word of words) {
    const unit = units[units.length - 1];
    if (unit && clingsTo(textOf(unit), textOf(word))) word.forEach((part) => append(unit, part));
    else units.push(word);
  }
  return units;
}

/** One array for each unit that a line may break after. */
export const parseSentence = (exampleRuby: string): RubySegment[][] =>
  lineUnits(parseWords(exampleRuby));

export const plainSentence = (exampleRuby: string): string =>
  exampleRuby.replace(/\[[^\]]*\]|[*\s]/g, '');

/** Kana, and the signs that a reading shares with its word. */
const lettersOf = (text: string): string => inHiragana(text).replace(/[^ぁ-ゔー〜・]/g, '');

/** Every way to share `sounds` among `runs`, whose odd members are the ones that need a reading. */
function shareOut(runs: readonly string[], sounds: string, index = 0, start = 0): number[][] {
  const run = runs[index];
  if (run === undefined) return start === sounds.length ? [[]] : [];
  if (index % 2 === 0) {
    const letters = lettersOf(run);
    if (!sounds.startsWith(letters, start)) return [];
    return shareOut(runs, sounds, index + 1, start + letters.length).map((way) => [start, ...way]);
  }
  if (/[んっーゃゅょ]/.test(sounds.charAt(start))) return [];
  const ways: number[][] = [];
  for (let end = start + 1; end <= sounds.length && ways.length < 2; end++) {
    if (/[〜・]/.test(sounds.charAt(end - 1))) break;
    ways.push(...shareOut(runs, sounds, index + 1, end).map((way) => [start, ...way]));
  }
  return ways;
}

/**
 * Puts each part of `reading` over its own kanji, or all of it over the word if that is unclear.
 * Where it fits in several ways (好[す]き嫌[きら]い, 好[すき]き嫌[ら]い), an annotated sentence
 * that holds the word settles it.
 */
export function alignReading(written: string, reading: string, exampleRuby = ''): RubySegment[] {
  const runs = written.split(RUNS);
  if (runs.length === 1) return [{ text: written, marked: false }];

  const kana = reading.replace(/[^ぁ-ゔァ-ヴー〜・]/g, '');
  const ways = shareOut(runs, inHiragana(kana)).map((starts) =>
    runs
      .map((text, index): RubySegment => {
        if (index % 2 === 0) return { text, marked: false };
        return { text, reading: kana.slice(starts[index], starts[index + 1]), marked: false };
      })
      .filter(({ text }) => text),
  );
  const way = ways.length > 1 ? ways.find((rival) => isMarkedIn(exampleRuby, rival)) : ways[0];
  if (way) return way;
  const whole = reading.split(GAP).join('').replace(/\s/g, '');
  return [{ text: written, reading: whole, marked: false }];
}

/** Whether the sentence's studied word has just these readings over these kanji. */
function isMarkedIn(exampleRuby: string, word: readonly RubySegment[]): boolean {
  const furiganaOf = (segments: readonly RubySegment[]): string =>
    segments.map(({ text, reading }) => (reading ? `${text}[${reading}]` : '')).join('');
  return furiganaOf(markedIn(exampleRuby)) === furiganaOf(word);
}

/** The item as written on its card, with furigana. */
export const itemRuby = (item: Item): RubySegment[] =>
  alignReading(writtenForm(item), readingOf(item), item.examples[0]?.ruby);
