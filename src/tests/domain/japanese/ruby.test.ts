import fc from 'fast-check';

import {
  alignReading,
  itemRuby,
  kanaOf,
  parseSentence,
  plainSentence,
  type RubySegment,
  textOf,
} from '@/domain/japanese/ruby';

import { anyKana, anyKanji, SEEDED, shownBy, word } from './fixtures';

const annotate = (segments: RubySegment[]) =>
  segments.map(({ text, reading }) => (reading ? `${text}[${reading}]` : text)).join('');

describe('parseSentence', () => {
  it('gives readings and the marked word', () => {
    expect(parseSentence('パン を *食[た]べます*。')).toEqual([
      [{ text: 'パンを', marked: false }],
      [
        { text: '食', reading: 'た', marked: true },
        { text: 'べます', marked: true },
        { text: '。', marked: false },
      ],
    ]);
  });

  it.each([
    ['私[わたし] は 毎朝[まいあさ] パン を *食[た]べます*。', '私は|毎朝|パンを|食べます。'],
    ['ここ に は *本[ほん]* が ない ん です か。', 'ここには|本が|ないんですか。'],
    ['はい、 *そう* です。', 'はい、|そうです。'],
    ['*高[たか]い*。 でも、 買[か]う 。', '高い。|でも、|買う。'],
    ['「 *はい* 」 と 言[い]った。', '「はい」と|言った。'],
    ['*歯[は]* が はやく なおった。', '歯が|はやく|なおった。'],
    ['*コミュニケーション* だけ でしょう。', 'コミュニケーション|だけでしょう。'],
  ])('breaks %s into %s', (sentence, units) => {
    expect(parseSentence(sentence).map(textOf).join('|')).toBe(units);
  });

  it.each([
    ['*気[き] を つけて* ください。', '気をつけて'],
    ['三[さん]*枚[まい]* ください。', '枚'],
    ['*たとえ* 雨[あめ] *でも* 行[い]く。', 'たとえでも'],
  ])('marks in %s only %s', (sentence, expected) => {
    const segments = parseSentence(sentence).flat();
    expect(textOf(segments.filter(({ marked }) => marked))).toBe(expected);
  });

  it.each(['10分[じゅっぷん]', '1,000円[せんえん]', 'T[ティー]', '一ヶ月[いっかげつ]', '𠮟[しか]'])(
    'puts one reading over %s',
    (run) =>
      expect(parseSentence(run)).toEqual([[expect.objectContaining({ text: plainSentence(run) })]]),
  );

  it('loses no text and no reading', () => {
    const anyWord = fc.tuple(anyKanji, anyKana, anyKana, fc.constantFrom('', '*'));
    fc.assert(
      fc.property(fc.array(anyWord, { minLength: 1 }), (words) => {
        const sentence = words
          .map(([kanji, reading, tail, mark]) => `${mark}${kanji}[${reading}]${tail}${mark}`)
          .join(' の ');
        const segments = parseSentence(sentence).flat();
        expect(textOf(segments)).toBe(plainSentence(sentence));
        expect(annotate(segments)).toBe(sentence.replace(/[* ]/g, ''));
      }),
      SEEDED,
    );
  });
});

describe('alignReading', () => {
  it.each([
    ['食べ物', 'たべもの', '食[た]べ物[もの]'],
    ['お茶', 'おちゃ', 'お茶[ちゃ]'],
    ['今日', 'きょう', '今日[きょう]'],
    ['消しゴム', 'けしゴム', '消[け]しゴム'],
    ['Tシャツ', 'ティーシャツ', 'T[ティー]シャツ'],
    ['言い訳', 'いいわけ', '言[い]い訳[わけ]'],
    ['聞き手', 'ききて', '聞[き]き手[て]'],
    ['可愛い', 'かわいい', '可愛[かわい]い'],
    ['〜か月', '〜かげつ', '〜か月[げつ]'],
    ['〜に違いない', '〜に ちがいない', '〜に違[ちが]いない'],
    ['決して〜ない', 'けっして 〜ない', '決[けっ]して〜ない'],
    ['何〜何', 'なに〜なん', '何[なに]〜何[なん]'],
    ['上・下', 'うえ・した', '上[うえ]・下[した]'],
    ['コーヒー', 'コーヒー', 'コーヒー'],
  ])('aligns %s with %s', (written, reading, expected) => {
    expect(annotate(alignReading(written, reading))).toBe(expected);
  });

  it.each([
    ['物の怪', 'もののけ'],
    ['食べる', 'のむ'],
  ])('reads %s as a whole, since %s fits it in two ways or none', (text, reading) => {
    expect(alignReading(text, reading)).toEqual([{ text, reading, marked: false }]);
  });

  it('always keeps the whole word and the whole reading', () => {
    const anyPart = fc.tuple(anyKanji, anyKana, anyKana);
    fc.assert(
      fc.property(fc.array(anyPart, { minLength: 1, maxLength: 4 }), (parts) => {
        const written = parts.map(([kanji, , tail]) => kanji + tail).join('');
        const reading = parts.map(([, sound, tail]) => sound + tail).join('');
        const segments = alignReading(written, reading);
        expect([textOf(segments), kanaOf(segments)]).toEqual([written, reading]);
      }),
      SEEDED,
    );
  });
});

describe('itemRuby, when the reading fits in two ways', () => {
  it.each([
    ['好き嫌い すききらい', '*好[す]き嫌[きら]い* が ない。', '好[す]き嫌[きら]い'],
    ['物の怪 もののけ', '*物[もの] の 怪[け]* が 出[で]る。', '物[もの]の怪[け]'],
    ['左利き用 ひだりききよう', '*左利[ひだりき]き用[よう]* だ。', '左利[ひだりき]き用[よう]'],
  ])('reads %s as its example does', (spelling, exampleRuby, expected) => {
    expect(annotate(itemRuby(word(spelling, shownBy(exampleRuby))))).toBe(expected);
  });

  it('reads the word as a whole if the example marks neither way', () => {
    const exampleRuby = '物[も]の怪[のけ] と *あれ*。';
    expect(annotate(itemRuby(word('物の怪 もののけ', shownBy(exampleRuby))))).toBe(
      '物の怪[もののけ]',
    );
  });
});
