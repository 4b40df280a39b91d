import { spokenReading, spokenSentence, spokenWord } from '@/domain/japanese/speech';

import { kana, pattern, word } from './fixtures';

it.each([
  ['初夏 しょか', 'しょか'],
  ['コーヒー', 'コーヒー'],
  ['〜枚 〜まい', 'まい'],
  ['歯 は', 'ハ'],
  ['母 はは', 'ハハ'],
  ['部屋 へや', 'ヘヤ'],
  ['実は じつは', 'ジツワ'],
  ['こんにちは', 'コンニチワ'],
])('spells out %s as %s', (spelling, spoken) => expect(spokenReading(word(spelling))).toBe(spoken));

it.each([
  ['箸 はし', '*箸[はし]*', 'N5', '箸'],
  ['橋 はし', '*橋[はし]*', 'N5', '橋'],
  ['端 はし', '*端[はし]*', 'N3', 'ハシ'],
  ['辛い つらい', '*辛[つら]い*', 'N3', 'つらい'],
  ['〜枚 〜まい', '*枚[まい]*', 'N5', 'まい'],
  ['初夏 しょか', '*初夏[しょか]*', 'N1', 'しょか'],
] as const)(
  'speaks %s (%s, %s) as %s, alone and in its example',
  (spelling, marked, level, spoken) => {
    const item = word(spelling, { level });
    const ruby = `${marked} です。`;
    expect(spokenWord(item)).toBe(spoken);
    expect(spokenSentence({ ruby, translation: '', word: item })).toBe(`${spoken}です。`);
  },
);

it('speaks a kana by its own sound', () => expect(spokenWord(kana('は', 'ha'))).toBe('ハ'));

it('pauses at the gaps of a pattern, and sounds its particles', () => {
  expect(spokenWord(pattern('〜は〜より', '〜は 〜より'))).toBe('ワ、より');
});

it.each([
  ['別[わか]れ は *辛[つら]い*。', '別れはつらい。'],
  ['私[わたし] は *歯[は]* が 痛[いた]い。', '私はハが痛い。'],
  ['三[みっ]*日[か]* 休[やす]む。', 'みっか休む。'],
  ['あの 方[かた] は *パン* が 好[す]き だ。', 'あのかたはパンが好きだ。'],
])('speaks the example %s', (exampleRuby, spoken) => {
  expect(spokenSentence({ ruby: exampleRuby, translation: '' })).toBe(spoken);
});
