import {
  type KanaItem,
  readingOf,
  type TaughtItem,
  type VocabItem,
  writtenForm,
} from '@/domain/content/items';
import { PARTS_OF_SPEECH, REGISTERS } from '@/domain/content/labels';
import { idSchema } from '@/domain/content/schemas';
import { FORM_RULES } from '@/domain/japanese/forms';
import { isInflecting, paradigmOf } from '@/domain/japanese/paradigms';

import { COLUMNS } from './catalog';
import { emptyCause } from './cells';
import type { Entry } from './entries';
import {
  annotationCauses,
  exampleCauses,
  JAPANESE,
  lengthCauses,
  readingFits,
} from './exampleRules';

const WORD_READING = /^[ぁ-ゔァ-ヴー〜・]+$/;
const PATTERN_READING = /^[ぁ-ゔァ-ヴー〜・、。／/（）()＋+…？ ]+$/;
const ROMAJI = /^[a-z~][a-z ~'()/,.!?-]*$/i;
const PARTICLES = /^(〜[ぁ-ゔ]{1,5})+$/;
/** One to ten, and "how many". */
const COUNTS = 11;

export function* unknownCauses(
  noun: string,
  given: readonly string[] = [],
  known: readonly string[],
): Generator<string> {
  const unknown = given.filter((keyword) => !known.includes(keyword));
  if (unknown.length) yield `unknown ${noun} ${unknown.join(', ')}`;
}

export function* proseCauses(column: string, text: string): Generator<string> {
  if (!/[a-z0-9]/i.test(text)) yield `the ${column} is not in English`;
  if (/\[[ぁ-ゔァ-ヴー]+\]/.test(text))
    yield `the ${column} is plain text, and takes no [readings]`;
  yield* lengthCauses(column, text);
}

export const meaningCauses = (meaning: string): Generator<string> =>
  proseCauses('meaning', meaning);

export function* endingCauses(
  written: string,
  reading: string,
  labels: readonly string[],
): Generator<string> {
  for (const label of labels.filter(isInflecting)) {
    if (!paradigmOf({ written, reading }, label)) {
      yield `${written} has the wrong ending for the label ${label}`;
    }
  }
}

export function* labelCauses(item: VocabItem): Generator<string> {
  const labels = item.partOfSpeech;
  const unknown = [...unknownCauses('label', labels, PARTS_OF_SPEECH)];
  if (unknown.length) return yield* unknown;

  const isVerb = labels.some((label) => label.endsWith('-verb'));
  const hasTransitivity = labels.some((label) => label.endsWith('transitive'));
  if (!labels.length) yield 'no labels';
  if (isVerb && !hasTransitivity) yield 'a verb needs the label transitive, intransitive or both';
  if (hasTransitivity && !isVerb) yield 'transitive and intransitive need a verb class beside them';
  yield* endingCauses(writtenForm(item), item.kana, labels);
}

export function* readingCauses(
  written: string,
  reading: string,
  allowed = WORD_READING,
): Generator<string> {
  if (!allowed.test(reading)) yield `the reading ${reading} is not in full-width kana`;
  else if (!readingFits(written, reading)) yield `${written} cannot be read ${reading}`;
}

function* kanaCauses({ char, romaji }: KanaItem): Generator<string> {
  if (!/^([ぁ-ゔ]{1,2}|[ァ-ヴ]{1,2})$/.test(char)) yield `${char} is not a kana or a combination`;
  if (!ROMAJI.test(romaji)) yield `"${romaji}" is not romaji`;
}

function* usageCauses({
  particles = [],
  forms,
  counts,
  partOfSpeech,
}: VocabItem): Generator<string> {
  for (const particle of particles.filter((each) => !PARTICLES.test(each))) {
    yield `write the particles "${particle}" as in 〜に or 〜を〜に`;
  }
  yield* unknownCauses('rule for forms', forms, FORM_RULES);
  if (forms && !partOfSpeech.some(isInflecting)) yield 'forms are given, but no label inflects';
  if (!counts) return;
  if (counts.length !== COUNTS) {
    yield `counts has ${counts.length} readings, not ${COUNTS}: one to ten, then "how many"`;
  }
  for (const reading of counts.flat().filter((each) => !WORD_READING.test(each))) {
    yield `the count "${reading}" is not in full-width kana`;
  }
}

function* taughtCauses(item: TaughtItem): Generator<string> {
  yield* meaningCauses(item.meaning);
  if (item.note) yield* proseCauses('note', item.note);
  yield* unknownCauses('register', item.register, REGISTERS);
  if (item.hintRuby) yield* annotationCauses('hint', item.hintRuby);
  else if (item.hint && !JAPANESE.test(item.hint)) yield `the hint "${item.hint}" is not Japanese`;

  const allowed = item.kind === 'vocab' ? WORD_READING : PATTERN_READING;
  // Each of these checks relies on the ones before it.
  const word = [...readingCauses(writtenForm(item), readingOf(item), allowed)];
  if (!word.length && item.kind === 'vocab') word.push(...labelCauses(item));
  yield* word;
  if (!word.length && item.kind === 'vocab') {
    if (!ROMAJI.test(item.romaji)) yield `"${item.romaji}" is not romaji`;
    yield* usageCauses(item);
  }

  for (const [index, example] of item.examples.entries()) {
    const causes =
      example.ruby && example.translation
        ? exampleCauses(example, word.length ? undefined : item)
        : ['an example and its translation go together'];
    for (const cause of causes) yield index ? `further example ${index}: ${cause}` : cause;
  }
}

/** What is wrong with a row, seen apart from the others. */
export function rowCauses({ deck, row, item }: Entry): string[] {
  const { required, optional } = COLUMNS[deck.kind];
  const empty = emptyCause(row, required);
  if (empty) return [empty];
  if (item.id && !idSchema.safeParse(item.id).success) return [`"${item.id}" is not an id`];
  const long = [...required, ...optional].flatMap((column) => [
    ...lengthCauses(column, row.cell(column)),
  ]);
  if (long.length) return long;
  return [...(item.kind === 'kana' ? kanaCauses(item) : taughtCauses(item))];
}
