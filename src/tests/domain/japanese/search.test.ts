import fc from 'fast-check';
import { toKatakana } from 'wanakana';

import { writtenForm } from '@/domain/content/items';
import { createSearch } from '@/domain/japanese/search';

import { anyKana, kana, pattern, SEEDED, word } from './fixtures';

const ITEMS = [
  word('食う くう', { meaning: 'to eat', level: 'N3' }),
  word('食べ物 たべもの', { meaning: 'food; something to eat' }),
  word('暑さ あつさ', { meaning: 'heat' }),
  word('食べる たべる', { meaning: 'to eat' }),
  word('起こす おこす', { meaning: 'to wake (someone) up; to cause' }),
  word('駅 えき', { meaning: '(train) station' }),
  word('〜秒 〜びょう', { meaning: 'second(s)' }),
  word('〜性 〜せい', { meaning: '-ness' }),
  word('勉強 べんきょう', { plainForm: '勉強する' }),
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
    'Tシャツ ティーシャツ',
    '〜枚 〜まい',
    '気をつける きをつける',
  ].map((spelling) => word(spelling)),
  pattern('〜てはいけない', '〜て は いけない', 'must not'),
  pattern('〜に違いない', '〜に ちがいない', 'surely'),
  pattern('〜に端を発する', '〜に たん を はっする', 'to stem from'),
  pattern('〜ましょう', '〜ましょう', "let's"),
  kana('か', 'ka'),
];
const search = createSearch(ITEMS);
const found = (query: string) => search(query).map(writtenForm);

describe.each(
  Object.entries({
    食べる: ['食べる', 'たべる', 'タベル', 'taberu', 'eat', ' To  EAT ', 'ｔａｂｅｒｕ'],
    コーヒー: ['こーひー', 'ｺｰﾋｰ', 'koohii', 'kōhī', 'kohi', 'ko-hi-', 'こおひい', 'kouhii'],
    声優: ['seiyu', 'seiyuu', 'seiyū', 'seiyû', 'せーゆー'],
    新聞: ['shimbun', 'shinbun', 'sinbun'],
    金曜日: ['kinyoubi', "kin'youbi", 'kin’yōbi', 'kinyobi', '曜'],
    抹茶: ['matcha', 'maccha', 'mattya'],
    続く: ['tsuzuku', 'tuduku', 'tsuz'],
    記念: ['kinen'],
    禁煙: ["kin'en"],
    おばさん: ['obasan'],
    おばあさん: ['obaasan'],
    大きい: ['ookii', 'ōkii', 'oki'],
    こんにちは: ['konnichiwa', 'konnichiha', 'こんにちわ'],
    パーティー: ['paatii', 'ぱーてぃー'],
    Tシャツ: ['tシャツ', 'Ｔシャツ'],
    '〜枚': ['枚', '～枚', 'mai'],
    気をつける: ['ki o tsukeru', 'kiwotsukeru'],
    起こす: ['wake up', 'wake someone up', 'to wake (someone) up', 'cause'],
    駅: ['station', 'train station', '(train) station'],
    '〜秒': ['second', 'seconds', 'second(s)'],
    '〜性': ['-ness'],
    勉強: ['勉強する'],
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

it('puts whole senses first, then easier levels, and never matches inside an English word', () => {
  expect(found('eat')).toEqual(['食べる', '食う', '食べ物']);
});

it('keeps its results while a keyboard is partway through a kana', () => {
  expect(found('たべｒ')).toContain('食べる');
});

it('narrows on a consonant that has no vowel yet', () => {
  expect(found('kag')).toEqual(['鍵']);
});

it('gives every item for a blank query', () => expect(search(' ')).toEqual(ITEMS));

it('gives the same results whether or not it was prepared', () => {
  const prepared = createSearch(ITEMS);
  prepared.prepare();
  for (const query of ['k', 'ka', 'eat', 'たべ', '勉強する', '']) {
    expect(prepared(query)).toEqual(createSearch(ITEMS)(query));
  }
});

it('ranks a whole sense first also when it ends in punctuation', () => {
  const items = ['what?! really', 'huh; what?', 'what?'].map((meaning) => word('え', { meaning }));
  expect(createSearch(items)('what?')).toEqual([...items].reverse());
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
