import { type Example, type TaughtItem, type VocabItem, writtenForm } from '@/domain/content/items';
import { isInflecting, paradigmOf, type Spelt, withEnding } from '@/domain/japanese/paradigms';
import { MAX_TEXT_LENGTH } from '@/domain/content/schemas';
import { kanaOf, markedIn, parseWords, textOf } from '@/domain/japanese/ruby';
import { GAP, inHiragana, NEEDS_READING } from '@/domain/japanese/script';

const UNREAD = new RegExp(NEEDS_READING, 'u');
/** A phrase that ends in a verb or an adjective may inflect without being labelled so. */
const PHRASE_ENDING = /(する|くる|いい|ある|ない|ます|です|[うくぐすつぬぶむるいだ])$/;

export const JAPANESE = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;

export function* lengthCauses(column: string, text: string): Generator<string> {
  if (text.length > MAX_TEXT_LENGTH) yield `the ${column} is over ${MAX_TEXT_LENGTH} characters`;
}

/** What is wrong with annotated text. A hint is seen before the answer, so it must not read it. */
export function* annotationCauses(column: 'example' | 'hint', ruby: string): Generator<string> {
  const marks = ruby.split('*').length - 1;
  if (marks % 2) yield `the ${column} has an unpaired *`;
  else if (!/\*[^*\s][^*]*\*/.test(ruby)) yield `the ${column} has no word between asterisks`;
  yield* lengthCauses(column, ruby);

  const words = parseWords(ruby);
  for (const { text, reading, marked } of words.flat()) {
    const isAsked = marked && column === 'hint';
    if (reading) {
      if (isAsked) yield `the hint gives away the reading of ${text}`;
      else if (!/^[ぁ-ゔァ-ヴー]+$/.test(reading))
        yield `the reading of ${text} is not kana: ${reading}`;
    } else if (/[[\]［］]/.test(text)) {
      yield `a reading goes in [ ] directly after its kanji: ${text}`;
    } else if (UNREAD.test(text) && !isAsked) {
      yield `${UNREAD.exec(text)?.[0]} in the ${column} has no reading`;
    }
  }
  for (const word of words.map(textOf)) {
    if (/[^「『、。」』）]を|を[^、。！？」…]/.test(word))
      yield `を needs spaces around it: ${word}`;
    if (/^[ーゃゅょャュョ]/.test(word)) yield `a word cannot start as ${word} does`;
  }
}

/** What is wrong with an example. Given its item, it also checks that a word's mark is on the word. */
export function* exampleCauses(
  { ruby, translation }: Example,
  item?: TaughtItem,
): Generator<string> {
  const annotation = [...annotationCauses('example', ruby)];
  yield* annotation;
  if (!/[。！？!?」…]\*?$/.test(ruby)) yield 'the example does not end with 。, ！, ？ or 」';
  if (JAPANESE.test(translation)) yield 'the translation has Japanese in it';
  yield* lengthCauses('translation', translation);
  if (item?.kind === 'vocab' && !annotation.length) yield* markedWordCauses(item, ruby);
}

/** Voicing changes inside compounds (本 in 三本), so it is left out of comparisons. */
const unvoiced = (kana: string): string =>
  inHiragana(kana)
    .normalize('NFD')
    .replace(/[\u3099\u309a]/g, '');

/** What the word starts with in every form. 来る, する and いい have several such stems. */
function stemsOf(item: VocabItem): Spelt[] {
  const word = { written: writtenForm(item), reading: item.kana };
  const cut = (length: number): Spelt => ({
    written: word.written.slice(0, word.written.length - length),
    reading: word.reading.slice(0, word.reading.length - length),
  });
  const label = item.partOfSpeech.find(isInflecting);
  const paradigm = label && paradigmOf(word, label);
  if (!paradigm) {
    const isPhrase = item.partOfSpeech.includes('expression');
    return [cut((isPhrase && PHRASE_ENDING.exec(word.written)?.[0].length) || 0)];
  }
  const { drops, endings } = paradigm;
  if (drops.length < 2) return [cut(drops.length)];
  return Object.values(endings)
    .map((ending) => withEnding(word, drops, ending.charAt(0)))
    .concat(drops === 'する' ? cut(2) : []);
}

/** Whether the marked part of the example is this word, in this spelling and this reading. */
function* markedWordCauses(item: VocabItem, ruby: string): Generator<string> {
  const marked = markedIn(ruby);
  const [text, kana] = [textOf(marked), kanaOf(marked)];
  const holds = (whole: string, stem: string): boolean =>
    stem.split(GAP).every((part) => whole.includes(part));

  const spelt = stemsOf(item).filter(({ written }) => holds(text, written));
  if (!spelt.length) {
    yield `the example marks ${text}, not ${writtenForm(item)}`;
  } else if (!spelt.some(({ reading }) => holds(unvoiced(kana), unvoiced(reading)))) {
    yield `the example reads ${text} as ${kana}, not ${item.kana}`;
  }
}

/** Whether the kana in a word's spelling are also in its reading. */
export function readingFits(written: string, reading: string): boolean {
  const letters = (text: string): string => inHiragana(text).replace(/[^ぁ-ゔー]/g, '');
  const pattern = written.split(UNREAD).map(letters).join('.+');
  return new RegExp(`^${pattern}$`).test(letters(reading));
}
