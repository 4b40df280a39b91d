import { type VocabItem, writtenForm } from '@/domain/content/items';
import { inflect } from '@/domain/japanese/conjugation';
import { kanaOf, markedIn, parseWords, textOf } from '@/domain/japanese/ruby';
import { GAP, inHiragana, NEEDS_READING } from '@/domain/japanese/script';

const UNREAD = new RegExp(NEEDS_READING, 'u');
/** A phrase that ends in a verb or an adjective may inflect without being labelled so. */
const PHRASE_ENDING = /(する|くる|いい|ある|ない|ます|です|[うくぐすつぬぶむるいだ])$/;

/** What is wrong with an annotated sentence, whatever it is an example of. */
export function* annotationCauses(example: string): Generator<string> {
  const marks = example.split('*').length - 1;
  if (marks % 2) yield 'the example has an unpaired *';
  else if (!/\*[^*\s][^*]*\*/.test(example)) yield 'the example has no word between asterisks';

  const words = parseWords(example);
  for (const { text, reading } of words.flat()) {
    if (reading) {
      if (!/^[ぁ-ゔァ-ヴー]+$/.test(reading))
        yield `the reading of ${text} is not kana: ${reading}`;
    } else if (/[[\]［］]/.test(text)) {
      yield `a reading goes in [ ] directly after its kanji: ${text}`;
    } else if (UNREAD.test(text)) {
      yield `${UNREAD.exec(text)?.[0]} in the example has no reading`;
    }
  }
  for (const word of words.map(textOf)) {
    if (/[^「『、。」』）]を|を[^、。！？」…]/.test(word))
      yield `を needs spaces around it: ${word}`;
    if (/^[ーゃゅょャュョ]/.test(word)) yield `a word cannot start as ${word} does`;
  }
  if (!/[。！？!?」…]\*?$/.test(example)) yield 'the example does not end with 。, ！, ？ or 」';
}

/** Voicing changes inside compounds (本 in 三本), so it is left out of comparisons. */
const unvoiced = (kana: string): string =>
  inHiragana(kana)
    .normalize('NFD')
    .replace(/[\u3099\u309a]/g, '');

/** What the word starts with in every form. 来る, する and いい have several such stems. */
function stemsOf(item: VocabItem): { written: string; reading: string }[] {
  const { kana, partOfSpeech } = item;
  const written = writtenForm(item);
  const forms = inflect(item);
  if (!forms.length) {
    const length =
      (partOfSpeech.includes('expression') && PHRASE_ENDING.exec(written)?.[0].length) || 0;
    const stem = (text: string): string => text.slice(0, text.length - length);
    return [{ written: stem(written), reading: stem(kana) }];
  }
  if (forms[0]?.reading !== kana) return [{ written, reading: kana }];
  const ending = /(ない|なかった|ます|.)$/;
  const stems = forms.map((form) => ({
    written: form.written.replace(ending, ''),
    reading: form.reading.replace(ending, ''),
  }));
  // される and できる are forms of する too.
  return /する$/.test(written)
    ? [...stems, { written: written.slice(0, -2), reading: kana.slice(0, -2) }]
    : stems;
}

/** Whether the marked part of the example is this word, in this spelling and this reading. */
export function* markedWordCauses(item: VocabItem): Generator<string> {
  const marked = markedIn(item.exampleRuby);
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
