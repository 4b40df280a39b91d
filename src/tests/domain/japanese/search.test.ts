import fc from 'fast-check';
import { toKatakana } from 'wanakana';

import { writtenForm } from '@/domain/content/items';
import { createSearch } from '@/domain/japanese/search';

import { anyKana, kana, pattern, SEEDED, word } from './fixtures';

const ITEMS = [
  word('食う くう', { meaning: 'to eat', level: 'N3' }),
  word('食べ物 たべもの', { meaning: 'food; something to eat' }),
  word('暑さ あつさ', { meaning: 'heat' }),
  word('食べる たべる', { meaning: 'to eat', partOfSpeech: ['ichidan-verb'] }),
  word('食 しょく', { meaning: 'eating', level: 'N2' }),
  word('新しい あたらしい', { meaning: 'new', partOfSpeech: ['i-adjective'] }),
  word('ニュース', { meaning: 'news', level: 'N4' }),
  word('おいしい', { spellings: ['美味しい'], partOfSpeech: ['i-adjective'] }),
  word('静か しずか', { partOfSpeech: ['na-adjective'] }),
  word('来る くる', { meaning: 'to come', partOfSpeech: ['irregular-verb'] }),
  word('北 きた', { level: 'N3' }),
  word('走る はしる', { meaning: 'to run', partOfSpeech: ['godan-verb'] }),
  word('一つ ひとつ', { spellings: ['1つ'] }),
  word('〜本 〜ほん', { counts: [['いっぽん'], ['にほん'], ['さんぼん']] }),
  word('出張 しゅっちょう', { partOfSpeech: ['suru-verb'] }),
  pattern('〜へ', '〜 へ'),
  pattern('これ・それ', 'これ・それ'),
  word('犬 いぬ', { meaning: 'dog' }),
  word('人参 にんじん', { meaning: 'carrot' }),
  word('車 くるま', { meaning: 'car' }),
  word('顔つき かおつき', { meaning: 'look', level: 'N2' }),
  word('見る みる', { meaning: 'to watch; to look at' }),
  word('手 て', {
    meaning: 'hand',
    senses: ['hand', 'help', 'a means'].map((meaning) => ({ meaning, partOfSpeech: ['noun'] })),
  }),
  word('手伝う てつだう', { meaning: 'to help', level: 'N4' }),
  word('起こす おこす', { meaning: 'to wake (someone) up; to cause' }),
  word('駅 えき', { meaning: '(train) station' }),
  word('〜秒 〜びょう', { meaning: 'second(s)' }),
  word('〜性 〜せい', { meaning: '-ness' }),
  word('勉強 べんきょう', { partOfSpeech: ['noun', 'suru-verb'] }),
  ...[
    'コーヒーカップ',
    'コーヒー',
    '声優 せいゆう',
    '新聞 しんぶん',
    '金曜日 きんようび',
    '抹茶 まっちゃ',
    '続く つづく',
    '鍵 かぎ',
    '柿 かき',
    '禁煙 きんえん',
    '記念 きねん',
    'おばあさん',
    'おばさん',
    '大きい おおきい',
    'こんにちは',
    'パーティー',
    'ウォーキング',
    'ウイルス',
    'サービス',
    '女 おんな',
    '墓 はか',
    'Tシャツ ティーシャツ',
    '〜枚 〜まい',
    '気をつける きをつける',
  ].map((spelling) => word(spelling)),
  pattern('〜てはいけない', '〜て は いけない', 'must not'),
  pattern('〜に違いない', '〜に ちがいない', 'surely'),
  pattern('〜に端を発する', '〜に たん を はっする', 'to stem from'),
  pattern('〜ましょう', '〜ましょう', "let's"),
  pattern('〜はともかく', '〜 は ともかく', 'leaving aside'),
  pattern('〜なければならない', '〜なければ ならない', 'have to'),
  word('色 いろ', { meaning: 'color' }),
  word('メール', { meaning: 'email' }),
  kana('か', 'ka'),
];
const search = createSearch(ITEMS);
const found = (query: string) => search(query).map(writtenForm);

describe.each(
  Object.entries({
    食べる: [
      '食べる',
      'たべる',
      'タベル',
      'taberu',
      'eat',
      ' To  EAT ',
      'ｔａｂｅｒｕ',
      '食べます',
      'tabemasu',
      '食べませんでした',
      'tabete imasu',
      '食べさせられたくない',
      '食べちゃった',
      '食べなきゃ',
      '食べずに',
      '食べてみます',
      '食べやすかった',
      'たべmasu',
      'eating',
      'ate',
    ],
    コーヒー: ['こーひー', 'ｺｰﾋｰ', 'koohii', 'kōhī', 'kohi', 'ko-hi-', 'こおひい', 'kouhii'],
    声優: ['seiyu', 'seiyuu', 'seiyū', 'seiyû', 'せーゆー', 'seeyuu'],
    新聞: ['shimbun', 'shinbun', 'sinbun', 'sinnbunn'],
    金曜日: ['kinyoubi', "kin'youbi", 'kin’yōbi', 'kinyobi', 'kinnyoubi', '曜'],
    抹茶: ['matcha', 'maccha', 'mattya'],
    続く: ['tsuzuku', 'tuduku', 'tsuz'],
    記念: ['kinen'],
    禁煙: ["kin'en", 'kinnenn', 'kinnen'],
    おばさん: ['obasan'],
    おばあさん: ['obaasan'],
    大きい: ['ookii', 'ōkii', 'oki'],
    こんにちは: ['konnichiwa', 'konnichiha', 'こんにちわ'],
    パーティー: ['paatii', 'ぱーてぃー', 'pa-thi-', 'pa-texi-', 'paateii', 'pathi'],
    ウォーキング: ['wo-kingu', 'wookingu', 'uookingu', 'wōkingu', 'whookingu', 'wo-kinngu'],
    ウイルス: ['ウィルス', 'whirusu'],
    サービス: ['サーヴィス', 'saavisu'],
    女: ['onna', 'onnna'],
    色: ['colour', 'colours'],
    メール: ['e-mail'],
    '〜はともかく': ['wa tomokaku', '~ wa tomokaku'],
    '〜なければならない': ['なければなりません', 'nakereba narimasen'],
    Tシャツ: ['tシャツ', 'Ｔシャツ'],
    '〜枚': ['枚', '～枚', 'mai'],
    気をつける: ['ki o tsukeru', 'kiwotsukeru'],
    起こす: ['wake up', 'wake someone up', 'to wake (someone) up', 'cause'],
    車: ['お車'],
    駅: ['station', 'train station', '(train) station'],
    '〜秒': ['second', 'seconds', 'second(s)'],
    '〜性': ['-ness'],
    勉強: ['勉強する', 'benkyou suru', 'benkyo shimasu', '勉強できません'],
    新しい: ['新しかった', 'あたらしくない', '新しく', 'atarashikunakatta desu', 'newer', 'newly'],
    おいしい: ['美味しい', '美味しかった'],
    静か: ['静かな', 'shizuka ni', '静かではありません'],
    来る: ['来た', 'konai', 'きません', 'came', 'coming'],
    北: ['きた', 'kita'],
    走る: ['hashitte', 'running', 'ran', 'runs'],
    一つ: ['1つ', '１つ'],
    '〜本': ['さんぼん', 'ippon', '3本'],
    犬: [
      '犬。',
      '「犬」',
      '（いぬ）',
      'dogs',
      'a dog',
      'The dog.',
      '"dog"',
      'inu?',
      '犬が',
      '犬たちは',
    ],
    出張: ['shutchou shimasu'],
    '〜へ': ['e'],
    'これ・それ': ['kore/sore'],
    ニュース: ['news'],
    見る: ['look', 'look at', 'looking'],
    手: ['means'],
    手伝う: ['help'],
    '〜てはいけない': ['てはいけない', 'te wa ikenai', 'tehaikenai', 'must not', 'tewaik'],
    '〜に違いない': ['違いない', 'ちがいない', 'ni chigainai'],
    '〜に端を発する': ['ni tan o hassuru'],
    '〜ましょう': ['mashou', 'mashō', 'masho', 'let’s'],
    か: ['ka', 'カ'],
  }),
)('%s', (expected, queries) => {
  it.each(queries)('comes first for %j', (query) => expect(found(query)[0]).toBe(expected));
});

it('tells voiced kana from unvoiced', () => {
  expect(found('かき')).toEqual(['柿']);
  expect(found('kaki')).toEqual(['柿']);
});

it('takes は for わ only where it can be a particle', () => {
  expect(found('waka')).toEqual([]);
});

it('puts a word before an unlikely form of an easier one', () => {
  const verb = (name: string, level: 'N5' | 'N2') =>
    word(name, { level, partOfSpeech: ['ichidan-verb'] });
  const [tire, amaze] = [verb('飽きる あきる', 'N5'), verb('呆れる あきれる', 'N2')];
  expect(createSearch([tire, amaze])('あきれた')).toEqual([amaze, tire]);
});

it('puts whole senses first, then easier levels, and never matches inside an English word', () => {
  expect(found('eat')).toEqual(['食べる', '食う', '食べ物', '食']);
});

it('keeps its results while a keyboard is partway through a kana', () => {
  expect(found('たべｒ')).toContain('食べる');
});

it('narrows on a consonant that has no vowel yet', () => {
  expect(found('kag')).toEqual(['鍵']);
});

it('gives every item for a blank query', () => expect(search(' ')).toEqual(ITEMS));

it('keeps a word listed at every letter of one of its forms', () => {
  for (const form of ['tabemashita', 'たべなかった', '食べられる']) {
    for (let typed = 1; typed <= form.length; typed++) {
      expect(found(form.slice(0, typed))).toContain('食べる');
    }
  }
});

it('takes an English plural for a whole word, not for the start of one', () => {
  expect(found('cars')).toEqual(['車']);
});

it('finds nothing for punctuation alone', () => expect(found('。')).toEqual([]));

it('ranks a whole sense first also when it ends in punctuation', () => {
  const items = ['what?! really', 'huh; what?', 'what?'].map((meaning) => word('え', { meaning }));
  expect(createSearch(items)('what?')).toEqual([items[1], items[2], items[0]]);
});

it('finds any word by its kana, in either script, and by its romaji', () => {
  fc.assert(
    fc.property(anyKana, (reading) => {
      const item = word(`字 ${reading}`);
      const among = createSearch([item, ...ITEMS]);
      for (const query of [reading, toKatakana(reading), item.romaji]) {
        expect(among(query).filter((hit) => 'kana' in hit)[0]).toBe(item);
      }
    }),
    SEEDED,
  );
});

it('takes any text, and lists no item twice', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
      expect(new Set(search(query)).size).toBe(search(query).length);
    }),
    SEEDED,
  );
});
