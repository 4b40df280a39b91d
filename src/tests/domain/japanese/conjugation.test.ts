import fc from 'fast-check';

import type { PartOfSpeech } from '@/domain/content/items';
import { cardForms, formTables, inflect, particlePhrases } from '@/domain/japanese/conjugation';
import type { FormRule } from '@/domain/japanese/forms';

import { anyKana, anyKanji, labelled, SEEDED, word } from './fixtures';

const FORMS = ['plain', 'negative', 'past', 'pastNegative', 'te', 'polite'];
const FURTHER =
  'politeNegative politePast tai potential passive causative volitional ba tara'.split(' ');

/** The six basic forms in order, with a dash for one that is not used. */
function table(spelling: string, label: PartOfSpeech, side: 'written' | 'reading') {
  const forms = inflect(labelled(spelling, label));
  return FORMS.map((name) => forms.find(({ form }) => form === name)?.[side] ?? '-').join(' ');
}

const CASES: Partial<Record<PartOfSpeech, Record<string, string>>> = {
  'godan-verb': {
    '買う かう': '買う 買わない 買った 買わなかった 買って 買います',
    '書く かく': '書く 書かない 書いた 書かなかった 書いて 書きます',
    '泳ぐ およぐ': '泳ぐ 泳がない 泳いだ 泳がなかった 泳いで 泳ぎます',
    '話す はなす': '話す 話さない 話した 話さなかった 話して 話します',
    '待つ まつ': '待つ 待たない 待った 待たなかった 待って 待ちます',
    '死ぬ しぬ': '死ぬ 死なない 死んだ 死ななかった 死んで 死にます',
    '遊ぶ あそぶ': '遊ぶ 遊ばない 遊んだ 遊ばなかった 遊んで 遊びます',
    '〜込む 〜こむ': '〜込む 〜込まない 〜込んだ 〜込まなかった 〜込んで 〜込みます',
    '帰る かえる': '帰る 帰らない 帰った 帰らなかった 帰って 帰ります',
    '擦る こする': '擦る 擦らない 擦った 擦らなかった 擦って 擦ります',
    '行く いく': '行く 行かない 行った 行かなかった 行って 行きます',
    '行く ゆく': '行く 行かない - 行かなかった - 行きます',
    ついていく:
      'ついていく ついていかない ついていった ついていかなかった ついていって ついていきます',
    '問う とう': '問う 問わない 問うた 問わなかった 問うて 問います',
    '厭う いとう': '厭う 厭わない 厭った 厭わなかった 厭って 厭います',
    ある: 'ある ない あった なかった あって あります',
    '有る ある': '有る ない 有った なかった 有って 有ります',
    '気がある きがある': '気がある 気がない 気があった 気がなかった 気があって 気があります',
    である: 'である ではない であった ではなかった であって であります',
    くださる: 'くださる くださらない くださった くださらなかった くださって くださいます',
    なさる: 'なさる なさらない なさった なさらなかった なさって なさいます',
    いらっしゃる:
      'いらっしゃる いらっしゃらない いらっしゃった いらっしゃらなかった いらっしゃって いらっしゃいます',
    ござる: 'ござる - - - - ございます',
  },
  'ichidan-verb': {
    '変える かえる': '変える 変えない 変えた 変えなかった 変えて 変えます',
    '見る みる': '見る 見ない 見た 見なかった 見て 見ます',
    ありうる: 'ありうる ありえない ありえた ありえなかった ありえて ありえます',
    'あり得る ありうる': 'あり得る あり得ない あり得た あり得なかった あり得て あり得ます',
  },
  'irregular-verb': {
    する: 'する しない した しなかった して します',
    '来る くる': '来る 来ない 来た 来なかった 来て 来ます',
    やってくる: 'やってくる やってこない やってきた やってこなかった やってきて やってきます',
    '愛する あいする': '愛する 愛さない 愛した 愛さなかった 愛して 愛します',
    '察する さっする': '察する 察しない 察した 察しなかった 察して 察します',
    '関する かんする': '関する - - - 関して -',
    '論ずる ろんずる': '論ずる 論じない 論じた 論じなかった 論じて 論じます',
  },
  'suru-verb': {
    '勉強 べんきょう': '勉強する 勉強しない 勉強した 勉強しなかった 勉強して 勉強します',
    '恋愛 れんあい': '恋愛する 恋愛しない 恋愛した 恋愛しなかった 恋愛して 恋愛します',
    '気にする きにする': '気にする 気にしない 気にした 気にしなかった 気にして 気にします',
  },
  'i-adjective': {
    '高い たかい': '高い 高くない 高かった 高くなかった 高くて 高いです',
    いい: 'いい よくない よかった よくなかった よくて いいです',
    '良い いい': '良い 良くない 良かった 良くなかった 良くて 良いです',
    かっこいい:
      'かっこいい かっこよくない かっこよかった かっこよくなかった かっこよくて かっこいいです',
    かわいい: 'かわいい かわいくない かわいかった かわいくなかった かわいくて かわいいです',
    ない: 'ない - なかった - なくて ないです',
    '少ない すくない': '少ない 少なくない 少なかった 少なくなかった 少なくて 少ないです',
  },
  'na-adjective': {
    きれい: 'きれいだ きれいじゃない きれいだった きれいじゃなかった きれいで きれいです',
    '嫌い きらい': '嫌いだ 嫌いじゃない 嫌いだった 嫌いじゃなかった 嫌いで 嫌いです',
    '同じ おなじ': '同じだ 同じじゃない 同じだった 同じじゃなかった 同じで 同じです',
  },
};

describe.each(Object.entries(CASES))('%s', (label, words) => {
  it.each(Object.entries(words))('%s', (spelling, forms) => {
    expect(table(spelling, label as PartOfSpeech, 'written')).toBe(forms);
  });
});

it.each<[string, PartOfSpeech, string]>([
  ['来る くる', 'irregular-verb', 'くる こない きた こなかった きて きます'],
  ['得る うる', 'ichidan-verb', 'うる えない えた えなかった えて えます'],
  ['良い いい', 'i-adjective', 'いい よくない よかった よくなかった よくて いいです'],
])('changes the sound of the kanji in %s', (spelling, label, readings) => {
  expect(table(spelling, label, 'reading')).toBe(readings);
});

it.each<[string, PartOfSpeech]>([
  ['本 ほん', 'noun'],
  ['同じ おなじ', 'i-adjective'],
  ['作る つくる', 'ichidan-verb'],
  ['食べる たべる', 'irregular-verb'],
  ['ください', 'godan-verb'],
  ['不〜 ふ〜', 'na-adjective'],
])('gives %s no forms as a %s', (spelling, label) => {
  expect(inflect(labelled(spelling, label))).toEqual([]);
});

it.each([
  [
    '買う かう',
    'godan-verb transitive',
    '',
    '買いません 買いました 買いたい 買える 買われる 買わせる 買おう 買えば 買ったら',
  ],
  [
    '行く いく',
    'godan-verb intransitive',
    '',
    '行きません 行きました 行きたい 行ける - 行かせる 行こう 行けば 行ったら',
  ],
  [
    '見る みる',
    'ichidan-verb transitive',
    '',
    '見ません 見ました 見たい 見られる 見られる 見させる 見よう 見れば 見たら',
  ],
  [
    'くる',
    'irregular-verb intransitive',
    '',
    'きません きました きたい こられる - こさせる こよう くれば きたら',
  ],
  [
    '来る くる',
    'irregular-verb intransitive',
    'with-passive',
    '来ません 来ました 来たい 来られる 来られる 来させる 来よう 来れば 来たら',
  ],
  [
    'する',
    'irregular-verb transitive',
    '',
    'しません しました したい できる される させる しよう すれば したら',
  ],
  [
    '愛する あいする',
    'irregular-verb transitive',
    '',
    '愛しません 愛しました 愛したい 愛せる 愛される 愛させる 愛そう 愛すれば 愛したら',
  ],
  [
    '察する さっする',
    'irregular-verb transitive',
    'no-passive no-causative',
    '察しません 察しました 察したい - - - 察しよう 察すれば 察したら',
  ],
  ['ある', 'godan-verb intransitive', '', 'ありません ありました - - - - - あれば あったら'],
  [
    'くださる',
    'godan-verb transitive',
    '',
    'くださいません くださいました - - - - - くだされば くださったら',
  ],
  [
    '開く あく',
    'godan-verb intransitive',
    'involuntary',
    '開きません 開きました - - - - - 開けば 開いたら',
  ],
  [
    '驚く おどろく',
    'godan-verb intransitive',
    'involuntary with-causative',
    '驚きません 驚きました - - - 驚かせる - 驚けば 驚いたら',
  ],
  ['いい', 'i-adjective', '', '- - - - - - - よければ よかったら'],
  ['静か しずか', 'na-adjective', 'no-conditional', '静かじゃありません 静かでした - - - - - - -'],
  ['かなり', 'na-adjective', 'none', '- - - - - - - - -'],
])('gives %s (%s %s) the further forms that are in use', (spelling, labels, rules, expected) => {
  const partOfSpeech = labels.split(' ') as PartOfSpeech[];
  const forms = inflect(word(spelling, { partOfSpeech, forms: rules.split(' ') as FormRule[] }));
  const shown = FURTHER.map((name) => forms.find(({ form }) => form === name)?.written ?? '-');
  expect(shown.join(' ')).toBe(expected);
});

it("has a table for each label that inflects, the plain form's first", () => {
  const worry = labelled('心配 しんぱい', 'na-adjective', 'noun', 'suru-verb', 'transitive');
  const tables = formTables({ ...worry, plainForm: '心配する' });
  expect(tables.map(({ forms }) => forms[0]?.written)).toEqual(['心配する', '心配だ']);
  expect(cardForms(worry)).toMatchObject({ polite: { reading: 'しんぱいです' } });
  expect(cardForms(labelled('本 ほん', 'noun'))).toEqual({});
});

it('puts particles before the plain form', () => {
  const marry = labelled('結婚 けっこん', 'noun', 'suru-verb', 'intransitive');
  expect(particlePhrases({ ...marry, particles: ['〜と'] })).toEqual([
    { written: '〜と結婚する', reading: '〜とけっこんする' },
  ]);
});

it('changes a regular word and its reading in the same way', () => {
  const anyEnding = fc.constantFrom<[string, PartOfSpeech]>(
    ...[...'うくぐすつぬぶむる'].map((last): [string, PartOfSpeech] => [`ま${last}`, 'godan-verb']),
    ['める', 'ichidan-verb'],
    ['しい', 'i-adjective'],
    ['', 'suru-verb'],
    ['', 'na-adjective'],
  );
  fc.assert(
    fc.property(anyKanji, anyKana, anyEnding, (kanji, sound, [ending, label]) => {
      const forms = inflect(labelled(`${kanji}${ending} ${sound}${ending}`, label));
      expect(new Set(forms.map(({ written }) => written)).size).toBe(forms.length);
      for (const { written, reading } of forms) expect(written.replace(kanji, sound)).toBe(reading);
    }),
    SEEDED,
  );
});
