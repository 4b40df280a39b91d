import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { wordByWord } from '@/domain/content/wordByWord';

import { compile } from '../tool/compile';
import { valueOfNumeral } from '../tool/wordByWord/numbers';
import { describeCoverage, describeOpenWords } from '../tool/wordByWord/report';
import { contentFolder, sheet, WORDS } from './contentFolder';

const [GLOSSARY, DEFAULTS, CHOICES] = ['glossary/words', 'word-defaults', 'word-choices'].map(
  (name) => `sources/${name}.tsv`,
) as [string, string, string];
const GRAMMAR_WORDS = 'sources/glossary/grammar-words.tsv';

/** Word, reading, meaning, labels, and the word annotated. Its id is its place in this list. */
const CARDS = [
  '手|て|hand; a means|noun|手[て]',
  '食べる|たべる|to eat|ichidan-verb transitive|食[た]べる',
  '読む|よむ|to read|godan-verb transitive|読[よ]む',
  '来る|くる|to come|irregular-verb intransitive|来[く]る',
  '分かる|わかる|to understand|godan-verb intransitive|分[わ]かる',
  '休む|やすむ|to rest|godan-verb intransitive|休[やす]む',
  '休み|やすみ|day off|noun|休[やす]み',
  '割る|わる|to split|godan-verb transitive|割[わ]る',
  '割れる|われる|to crack|ichidan-verb intransitive|割[わ]れる',
  'いる|いる|to exist|ichidan-verb intransitive|いる',
  '勉強|べんきょう|study|noun suru-verb transitive|勉強[べんきょう]',
  '高い|たかい|high|i-adjective|高[たか]い',
  '森|もり|forest|noun|森[もり]',
  '会社|かいしゃ|company|noun|会社[かいしゃ]',
  '保険|ほけん|insurance|noun|保険[ほけん]',
  '〜本|〜ほん|long things|counter|本[ほん]',
  '〜さん|〜さん|Mr.; Ms.|suffix|さん',
  'ご〜|ご〜|honorific|prefix|ご',
  '気をつける|きをつける|to take care|ichidan-verb intransitive|気[き] を つける',
  '猫|ねこ|cat|noun|猫[ねこ]',
].map((card) => card.split('|'));

/** The last card, 猫, has `example`; `files` are further sheets. */
function folderWith(example: string, files: Record<string, string> = {}) {
  const rows = CARDS.map(([word, reading, meaning, labels, ruby], at) => {
    const sentence = word === '猫' ? example : `*${ruby}*${'！'.repeat(at + 1)}`;
    return [`w${at}`, word, reading, meaning, labels, sentence, 'So it is.'].join('|');
  });
  return contentFolder({
    [WORDS]: sheet('id|word|reading|meaning|labels|example|translation', ...rows),
    'sources/senses.tsv': sheet(
      'word|meaning|labels|example|translation',
      '手|hand|noun',
      '手|a means|noun|いい *手[て]* だ。|Good idea.',
    ),
    [GRAMMAR_WORDS]: readFileSync(join(__dirname, '..', GRAMMAR_WORDS), 'utf8'),
    ...files,
  });
}

const CAT = '*猫[ねこ]* は ';
const wordsOf = (rest: string, files?: Record<string, string>) =>
  wordByWord(
    folderWith(CAT + rest, files)
      .items()
      .at(-1).examples[0],
  ).slice(1);
const brief = (rest: string, files?: Record<string, string>) =>
  wordsOf(rest, files)
    .map(({ dictionaryForm, label, forms }) => [dictionaryForm, label, ...forms].join(' '))
    .join(', ');
const meanings = (rest: string, files?: Record<string, string>) =>
  wordsOf(rest, files).map(({ meaning }) => meaning);

it('gives each word its reading, dictionary form, label, meaning, form and card', () => {
  expect(wordsOf('食[た]べました。')).toEqual([
    {
      text: '食べました',
      reading: 'たべました',
      dictionaryForm: '食べる',
      dictionaryReading: 'たべる',
      label: 'ichidan-verb',
      meaning: 'to eat',
      forms: ['politePast'],
      itemId: 'w1',
    },
  ]);
});

it.each([
  ['読[よ]ませられなかった。', '読む godan-verb causative passive pastNegative'],
  ['読[よ]みたくなければ。', '読む godan-verb tai negative ba'],
  ['食[た]べられる。', '食べる ichidan-verb potentialOrPassive'],
  ['来[こ]ず。', '来る irregular-verb zu'],
  ['読[よ]みません でした。', '読む godan-verb politePastNegative'],
  ['高[たか]く ない。', '高い i-adjective negative'],
  ['勉強[べんきょう] します。', '勉強する suru-verb polite'],
  ['勉強[べんきょう] で は ない。', '勉強 noun, ではない copula'],
  ['読[よ]んで います。', '読む godan-verb te, いる helper polite'],
  ['読[よ]んで、 います。', '読む godan-verb te, いる ichidan-verb polite'],
  ['食[た]べて みた。', '食べる ichidan-verb te, みる helper past'],
  ['休[やす]み です。', '休み noun, です copula'],
  ['ご勉強[べんきょう]。', 'ご〜 prefix, 勉強 noun'],
  ['保険会社[ほけんがいしゃ]。', '保険 noun, 会社 noun'],
  ['読[よ]みやすい。', '読む godan-verb stem, 〜やすい i-adjective'],
  ['三本[さんぼん]。', '三 number, 〜本 counter'],
])('reads %s', (rest, expected) => expect(brief(rest)).toBe(expected));

it.each([
  ['a word with several senses', '手[て]。'],
  ['a form that is also another word', '割[わ]れた。'],
  ['a word that only sounds like a card', 'わかる。'],
  ['a phrase that may be literal', '気[き] を つける。'],
  ['another reading of the same kanji', '森[しん]。'],
  ['a verb that only looks like a helper', '犬[いぬ] は いけない。'],
])('gives no gloss to %s', (_kind, rest) => expect(meanings(rest)).toEqual([]));

it('takes a name from the glossary only where a name stands', () => {
  const files = { [GLOSSARY]: sheet('word|reading|labels|meaning', '森|もり|name|Mori') };
  expect(meanings('森[もり]さん。')).toEqual(['Mr.; Ms.']);
  expect(meanings('森[もり]さん の 森[もり]。', files)).toEqual(['Mori', 'Mr.; Ms.', 'forest']);
});

it('glosses the studied word by the sense that the example shows', () => {
  const [hand] = folderWith(`${CAT}。`).items();
  expect(hand.examples.map((example) => wordByWord(example)[0]?.meaning)).toEqual([
    'hand',
    'a means',
  ]);
});

it("glosses a pattern's marked part by the pattern, after the word that it is attached to", () => {
  const folder = folderWith(`${CAT}。`, {
    'sources/n4-grammar/01.tsv': sheet(
      'pattern|reading|meaning|structure|example|translation',
      '〜てもいい|〜て も いい|may|て-form + もいい|*食[た]べて も いい* です。|You may eat.',
    ),
  });
  expect(wordByWord(folder.items().at(-1).examples[0])).toMatchObject([
    { text: '食べて', meaning: 'to eat' },
    { text: '食べてもいい', label: 'pattern', meaning: 'may' },
    { text: 'です' },
  ]);
});

describe('the sheets', () => {
  const HANDS = '手[て] と 手[て]。';
  const ruled = (choice: string) => ({
    [DEFAULTS]: sheet(
      'written|word|meaning',
      '手|手|hand',
      'わかる|分かる',
      '気をつける|気をつける',
    ),
    [CHOICES]: sheet('sentence|written|word|meaning|here|occurrence', choice),
  });

  it('settle a word in all its forms by a default', () => {
    expect(meanings('わかりました、 気[き] を つけて。', ruled(''))).toEqual([
      'to understand',
      'to take care',
    ]);
  });

  it.each([
    ['猫は手と手。|手|手|A means.', ['a means', 'hand']],
    ['猫は手と手。|手|手|hand|paw|２.0', ['hand', 'paw']],
    ['猫は手と手。|手|none', ['hand']],
  ])('override it by the choice %s', (choice, expected) => {
    expect(meanings(HANDS, ruled(choice))).toEqual(expected);
  });

  it('take a phrase apart', () => {
    const files = {
      ...ruled('猫は気をつける。|気をつける|split'),
      [GLOSSARY]: sheet('word|reading|labels|meaning', '気|き|noun|spirit'),
    };
    expect(meanings('気[き] を つける。', files)).toEqual(['spirit']);
  });

  it.each([
    ['猫は手。|手|手|hand', 'no example has this sentence any more'],
    ['猫は手と手。|手|手|a way', '手 no longer means "a way"; copy one of "hand", "a means"'],
    ['猫は手と手。|手|手', '手 has several meanings'],
    ['猫は手と手。|手|足', '足 is in no deck, nor in the glossary'],
    ['猫は手と手。|手|手|hand||3', '手 is not a word of its own in this sentence'],
  ])('go stale loudly: %s', (choice, cause) => {
    expect(folderWith(CAT + HANDS, ruled(choice)).faults()).toEqual([
      expect.stringContaining(`${CHOICES}:2: ${cause}`),
    ]);
  });

  it.each([
    ['犬|いぬ|animal|dog', 'unknown label animal'],
    ['犬|いぬ|i-adjective|dog', '犬 has the wrong ending'],
    ['犬|inu|noun|dog', 'the reading inu is not in full-width kana'],
  ])('refuse the glossary row %s', (row, cause) => {
    const files = { [GLOSSARY]: sheet('word|reading|labels|meaning', row) };
    expect(folderWith(`${CAT}。`, files).faults()).toEqual([
      expect.stringContaining(`${GLOSSARY}:2: ${cause}`),
    ]);
  });

  it('are told what is left, and which spellings waver', () => {
    const files = { [DEFAULTS]: sheet('written|word', 'わかる|分かる') };
    const { examples } = compile(folderWith(`${CAT}犬[いぬ] の 手[て] が わかる。`, files).dir);
    const own = examples.slice(-1);
    expect(describeOpenWords(own).map((line) => line.replace(/ \(1× at .*/, ''))).toEqual([
      'unknown 犬 いぬ',
      'unsettled 手: 手 "hand" or 手 "a means"',
      'wavering わかる: its card has 分かる',
    ]);
    expect(describeCoverage(own)).toContain('2 of 4 words glossed (50.0%), 1 spelt unlike');
  });
});

it('reads back any number that is written in kanji, and no range', () => {
  const part = (value: number) =>
    [...String(value).padStart(4, '0')]
      .map((digit, at) => {
        const unit = ['千', '百', '十', ''][at];
        if (digit === '0') return '';
        return (digit === '1' && unit ? '' : '〇一二三四五六七八九'[Number(digit)]) + unit;
      })
      .join('');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 99_999_999 }), (value) => {
      const high = Math.floor(value / 1e4);
      expect(valueOfNumeral((high ? `${part(high)}万` : '') + part(value % 1e4))).toBe(value);
    }),
    { seed: 20_270_110 },
  );
  expect(['二〇二七', '３万', '2.5', '二三'].map(valueOfNumeral)).toEqual([
    2027,
    3e4,
    2.5,
    undefined,
  ]);
});
