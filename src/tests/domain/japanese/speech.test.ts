import { spokenSentence, spokenWord } from '@/domain/japanese/speech';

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
])('speaks %s as %s', (spelling, spoken) => expect(spokenWord(word(spelling))).toBe(spoken));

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
