import type { DeckFile, GrammarRecord, KanaRecord, VocabRecord } from '@/domain/content/decks';

const noun = (meaning: string, kanji: string, kana: string, romaji: string): VocabRecord => ({
  id: meaning,
  level: 'N5',
  kanji,
  kana,
  romaji,
  meaning,
  partOfSpeech: ['noun'],
  exampleJa: `${kanji}です。`,
  exampleRuby: `*${kanji}[${kana}]* です。`,
  exampleEn: `It is a ${meaning}.`,
});

const WORDS = [
  noun('cat', '猫', 'ねこ', 'neko'),
  noun('dog', '犬', 'いぬ', 'inu'),
  noun('bird', '鳥', 'とり', 'tori'),
  noun('fish', '魚', 'さかな', 'sakana'),
];

export const N5_DECK: DeckFile = {
  format: 1,
  id: 'n5-vocab',
  level: 'N5',
  version: 1,
  kind: 'vocab',
  items: WORDS,
};

const LEND: VocabRecord = {
  ...noun('lend', '貸す', 'かす', 'kasu'),
  exampleRuby: '*貸[か]す*。',
  compare: [
    {
      id: 'borrow',
      level: 'N5',
      name: '借りる',
      reading: 'かりる',
      meaning: 'to borrow',
      difference: '貸す is what the owner does.',
    },
  ],
};

const SPICY: VocabRecord = {
  ...noun('spicy', '辛い', 'からい', 'karai'),
  exampleRuby: '*辛[から]い*。',
  hint: '辛い料理',
  hintRuby: '*辛い* 料理[りょうり]',
};

const WANT: GrammarRecord = {
  id: 'want',
  level: 'N5',
  pattern: '〜たい',
  patternKana: '〜たい',
  meaning: 'want to',
  structure: 'Verb stem + たい',
  exampleJa: '見たい。',
  exampleRuby: '見[み]*たい*。',
  exampleEn: 'I want to see it.',
  moreExamples: [{ exampleRuby: '寝[ね]*たい*。', exampleEn: 'I want to sleep.' }],
};

const SHI: KanaRecord = {
  id: 'shi',
  script: 'katakana',
  char: 'シ',
  romaji: 'shi',
  word: { kana: 'タクシー', romaji: 'takushii', meaning: 'taxi' },
  lookalikes: [{ char: 'ツ', romaji: 'tsu' }],
};

const header = { format: 1, level: 'N5', version: 2 } as const;

/** One item for each way in which a round teaches. */
export const TEACHING_DECKS: DeckFile[] = [
  { ...header, id: 'n5-vocab', kind: 'vocab', items: [LEND, SPICY] },
  { ...header, id: 'n5-grammar', kind: 'grammar', items: [WANT] },
  { ...header, id: 'kana', level: 'KANA', kind: 'kana', items: [SHI] },
];
