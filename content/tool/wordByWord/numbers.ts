import type { Match } from './lexicon';
import type { Span } from './tokens';

const DIGITS = '〇一二三四五六七八九';
const SMALL_UNITS: Record<string, number> = { 十: 10, 百: 100, 千: 1000 };
const LARGE_UNITS: Record<string, number> = { 万: 1e4, 億: 1e8, 兆: 1e12 };
const VAGUE: Record<string, string> = { 何: 'how many; (with も) many', 数: 'several' };

const NUMERAL = /^[\d,.〇一二三四五六七八九十百千万億兆]+$/;
const RANGE = /(?<![〇一二三四五六七八九])[一二三四五六七八九]{2}(?![〇一二三四五六七八九])/;
const SOUNDS =
  /^(ぜろ|れい|いち|いっ|ひと|に|ふた|ふつ|さん|み|みっ|よん|よ|よっ|し|ご|いつ|ろく|ろっ|むい|なな|なの|しち|はち|はっ|よう|きゅう|く|ここの|じゅう|じゅっ|じっ|とお|はつ|[ひびぴ]ゃ[くっ]|[せぜ]ん|まん|おく|ちょう|てん)+$/;

/** 三千五百, 3万 and 二〇二七. Undefined for 二三, "two or three". */
export function valueOfNumeral(numeral: string): number | undefined {
  const text = numeral.normalize('NFKC');
  if (!NUMERAL.test(text) || RANGE.test(text)) return undefined;
  const inDigits = text.replace(/[〇一二三四五六七八九]/g, (digit) =>
    String(DIGITS.indexOf(digit)),
  );
  let [total, section, number] = [0, 0, 0];
  for (const [part] of inDigits.replaceAll(',', '').matchAll(/[\d.]+|./g)) {
    const [small, large] = [SMALL_UNITS[part], LARGE_UNITS[part]];
    if (large) [total, section, number] = [total + (section + number || 1) * large, 0, 0];
    else if (small) [section, number] = [section + (number || 1) * small, 0];
    else number = Number(part);
  }
  return total + section + number;
}

const GROUPED = new Intl.NumberFormat('en');

function meaningOf({ text, reading }: Span): string | undefined {
  if (/^(何なん|数すう)$/.test(text + reading)) return VAGUE[text];
  const value = SOUNDS.test(reading) ? valueOfNumeral(text) : undefined;
  if (value === undefined || Number.isNaN(value)) return undefined;
  // A year is not written 2,027.
  return value < 1e4 ? String(value) : GROUPED.format(value);
}

/** A number is glossed by its value, whether or not it has a card. */
export function numberMatch(span: Span): Match | undefined {
  const meaning = meaningOf(span);
  if (!meaning) return undefined;
  const gloss = { word: span.text, reading: span.reading, labels: ['number'] as const, meaning };
  return { gloss, spelt: span.text, isExact: true, forms: [] };
}
