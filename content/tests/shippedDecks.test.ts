import { join } from 'node:path';

import { type Item, type VocabItem, writtenForm } from '@/domain/content/items';
import { itemsOf } from '@/domain/content/readDeck';
import { type ExplainedWord, wordByWord } from '@/domain/content/wordByWord';
import { inflect } from '@/domain/japanese/conjugation';
import { headwordUnits } from '@/domain/japanese/headword';
import { itemRomaji } from '@/domain/japanese/itemRomaji';
import { isInflecting } from '@/domain/japanese/paradigms';
import { sentenceRomaji, wordRomaji } from '@/domain/japanese/romaji';
import {
  itemRuby,
  kanaOf,
  markedIn,
  parseSentence,
  plainSentence,
  textOf,
} from '@/domain/japanese/ruby';
import { createSearch } from '@/domain/japanese/search';
import { spokenReading, spokenWord } from '@/domain/japanese/speech';

import { checkDecks } from '../tool/check';
import { compile } from '../tool/compile';
import { readingFits } from '../tool/exampleRules';
import { coverageOf } from '../tool/wordByWord/report';

const CONTENT = join(__dirname, '..');
const compilation = compile(CONTENT);
const items = compilation.decks.flatMap(itemsOf);
const taught = items.flatMap((item) => (item.kind === 'kana' ? [] : item));
const inflecting = items
  .filter((item) => item.kind === 'vocab')
  .filter((word) => word.partOfSpeech.some(isInflecting) && !word.forms?.includes('none'));

/** The items that break a rule, by name, so that a failure lists them all. */
const breaking = <Kind extends Item>(among: Kind[], holds: (item: Kind) => boolean) =>
  among.filter((item) => !holds(item)).map(writtenForm);

it('passes decks:check', () => {
  expect(() => checkDecks(compilation)).not.toThrow();
});

it("glosses 98% of the examples' words that are not particles", () => {
  const { glossed, words } = coverageOf(compilation.examples);
  expect(glossed / words).toBeGreaterThan(0.98);
});

/** The forms that tell a godan verb from an ichidan one. */
const CLASS_FORMS = ['negative', 'past', 'pastNegative', 'te', 'polite'];

describe('every inflecting word', () => {
  it('has its plain form and other forms, all different', () => {
    const hasForms = (word: VocabItem) => {
      // An ichidan verb's passive is its potential too.
      const forms = inflect(word).flatMap(({ form, written }) =>
        form === 'passive' ? [] : written,
      );
      return forms[0] === word.plainForm && new Set(forms).size === forms.length;
    };
    expect(inflecting.length).toBeGreaterThan(0);
    expect(breaking(inflecting, hasForms)).toEqual([]);
  });

  it('has forms whose readings fit their spellings', () => {
    const fits = (word: VocabItem) =>
      inflect(word).every(({ written, reading }) => readingFits(written, reading));
    expect(breaking(inflecting, fits)).toEqual([]);
  });

  // Examples are written apart from the rules, so they can catch a wrong rule or a wrong class.
  it('is inflected in its example as the rules would do it', () => {
    const agrees = (word: VocabItem) => {
      const used = kanaOf(markedIn(word.examples[0].ruby));
      const uses = (candidate: VocabItem) =>
        inflect({ ...candidate, forms: ['with-passive'] }).some(
          ({ form, reading }) =>
            CLASS_FORMS.includes(form) && used.startsWith(reading.replace(/ます$/, 'ま')),
        );
      const asClass = (label: 'godan-verb' | 'ichidan-verb') =>
        uses({ ...word, partOfSpeech: [label] });
      return uses(word) || !(asClass('godan-verb') || asClass('ichidan-verb'));
    };
    expect(breaking(inflecting, agrees)).toEqual([]);
  });
});

it('can show every example with furigana and in romaji', () => {
  const shows = ({ examples }: (typeof taught)[number]) =>
    examples.every(
      ({ ruby }) =>
        textOf(parseSentence(ruby).flat()) === plainSentence(ruby) &&
        !/[\u3000-\uffff]/.test(sentenceRomaji(ruby)),
    );
  expect(breaking(taught, shows)).toEqual([]);
});

it('lists the studied word in every example, and only words that stand in the sentence', () => {
  const lists = ({ id, examples }: (typeof taught)[number]) =>
    examples.every((example) => {
      const [words, sentence] = [
        wordByWord(example),
        plainSentence(example.ruby).replace(/[、。「」]/g, ''),
      ];
      const stands = ({ text }: ExplainedWord) =>
        text.split('〜').every((part) => sentence.includes(part));
      return words.some(({ itemId }) => itemId === id) && words.every(stands);
    });
  expect(breaking(taught, lists)).toEqual([]);
});

it('puts no furigana over the kana of any headword', () => {
  const readsKanjiOnly = (item: Item) =>
    itemRuby(item).every(({ text, reading }) => !reading || !/[ぁ-ゔァ-ヴー〜]/.test(text));
  expect(breaking(items, readsKanjiOnly)).toEqual([]);
});

it('can break every headword into lines that spell it and its reading', () => {
  const isWhole = (item: Item) => {
    const parts = headwordUnits(item).flat();
    return textOf(parts) === writtenForm(item) && kanaOf(parts) === kanaOf(itemRuby(item));
  };
  expect(breaking(items, isWhole)).toEqual([]);
});

it('starts no later line of a headword with a particle, a small kana or closing punctuation', () => {
  const breaksWell = (item: Item) =>
    headwordUnits(item)
      .slice(1)
      .every(
        (unit) =>
          !/^[はがをにへでともかの]$|^[ぁぃぅぇぉっゃゅょァィゥェォッャュョー、。・）」]/.test(
            textOf(unit),
          ),
      );
  expect(breaking(items, breaksWell)).toEqual([]);
});

describe('search', () => {
  const words = items.filter((item) => item.kind === 'vocab').filter(({ level }) => level === 'N5');
  const search = createSearch(words);
  const missed = (queriesOf: (word: VocabItem) => string[]) =>
    words.flatMap((word) =>
      [...new Set(queriesOf(word))].filter((query) => !search(query).slice(0, 10).includes(word)),
    );

  it('finds every N5 word by each form that it shows, in kanji, kana and romaji', () => {
    const forms = (word: VocabItem) =>
      inflect(word).flatMap(({ written, reading }) => [
        written,
        reading,
        wordRomaji(reading, written),
      ]);
    expect(words.flatMap(forms).length).toBeGreaterThan(5000);
    expect(missed(forms)).toEqual([]);
  });

  it('finds every pattern and loanword by its romaji, also with ー and ん as a keyboard has them', () => {
    const hard = taught.filter((item) => item.kind === 'grammar' || /[ァィゥェォ]/.test(item.kana));
    const among = createSearch(hard);
    const isFound = (item: Item) => {
      const shown = itemRomaji(item);
      const keyed = shown.replace(/([aeiou])\1/g, '$1-').replace(/n(?:'|(?![aeiouyn]))/g, 'nn');
      return [shown, keyed].every((query) => among(query).includes(item));
    };
    expect(breaking(hard, isFound)).toEqual([]);
  });

  it('finds every N5 word by each spelling, count and sense', () => {
    const names = (word: VocabItem) => [
      ...(word.spellings ?? []),
      ...(word.counts?.flat() ?? []),
      ...[word, ...(word.senses ?? [])].flatMap(({ meaning }) => meaning.split(/; (?![^(]*\))/)),
    ];
    expect(missed(names)).toEqual([]);
  });
});

it('gives a voice no spelling that two cards read differently', () => {
  const words = items.filter((item) => item.kind === 'vocab');
  const cards = new Map<string, Set<string>>();
  for (const word of words) {
    cards.set(
      writtenForm(word),
      (cards.get(writtenForm(word)) ?? new Set<string>()).add(word.kana),
    );
  }
  const asWritten = words.filter((word) => spokenWord(word) === word.kanji);
  expect(asWritten.map(writtenForm)).toEqual(expect.arrayContaining(['箸', '橋', '雨']));
  expect(breaking(asWritten, (word) => cards.get(writtenForm(word))?.size === 1)).toEqual([]);
});

it('can speak every item from kana', () => {
  expect(breaking(items, (item) => /^[ぁ-ヿ、]+$/.test(spokenReading(item)))).toEqual([]);
});

it('shows a word for every kana but four rare ones, and lookalikes with a tip', () => {
  const kana = items.filter((item) => item.kind === 'kana');
  expect(breaking(kana, ({ word }) => Boolean(word))).toEqual(['みゅ', 'ヲ', 'ヅ', 'ピャ']);
  expect(breaking(kana, ({ lookalikes, tip }) => !lookalikes || Boolean(tip))).toEqual([]);
});

it('teaches all hiragana and then the same katakana, spelt as words spell them', () => {
  const kana = items.filter((item) => item.kind === 'kana');
  const sounds = (part: typeof kana) => part.map(({ script, romaji }) => [script, romaji]);
  expect(sounds(kana.slice(104))).toEqual(
    kana.slice(0, 104).map(({ romaji }) => ['katakana', romaji]),
  );
  // Alone, these four are taken for particles.
  expect(breaking(kana, ({ char, romaji }) => wordRomaji(char) === romaji)).toEqual([
    ...'はへをヲ',
  ]);
});
