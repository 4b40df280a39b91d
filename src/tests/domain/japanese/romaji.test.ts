import fc from 'fast-check';
import { toKatakana } from 'wanakana';

import { sentenceRomaji, wordRomaji } from '@/domain/japanese/romaji';

import { anyKana, SEEDED } from './fixtures';

describe('wordRomaji', () => {
  it.each(
    Object.entries({
      こんにちは: 'konnichiwa',
      きんようび: "kin'youbi",
      ほんや: "hon'ya",
      きんえん: "kin'en",
      しんぶん: 'shinbun',
      まっちゃ: 'matcha',
      つづく: 'tsuzuku',
      コーヒー: 'koohii',
      パーティー: 'paatii',
      ファイル: 'fairu',
      ディズニー: 'dizunii',
      ウェブ: 'webu',
      ビュッフェ: 'byuffe',
      スパゲッティ: 'supagetti',
      ヴァイオリン: 'vaiorin',
      ヘリコプター: 'herikoputaa',
      では: 'dewa',
      じつは: 'jitsuwa',
      または: 'matawa',
      きをつける: 'ki o tsukeru',
      はは: 'haha',
      はな: 'hana',
      へや: 'heya',
      おはよう: 'ohayou',
      はらはら: 'harahara',
      あてはまる: 'atehamaru',
      '〜まい': '~mai',
      '〜は': '~wa',
      '〜へ': '~e',
      '〜を ください': '~o kudasai',
      '〜て は いけない': '~te wa ikenai',
      '〜ではありません': '~de wa arimasen',
      '〜はず だ': '~hazu da',
    }),
  )('spells %s as %s', (kana, romaji) => expect(wordRomaji(kana)).toBe(romaji));

  it.each([
    ['歯', 'は', 'ha'],
    ['〜派', '〜は', '~ha'],
    ['流派', 'りゅうは', 'ryuuha'],
    ['実は', 'じつは', 'jitsuwa'],
    ['気配', 'けはい', 'kehai'],
    ['背に腹は代えられない', 'せにはらはかえられない', 'senihara wa kaerarenai'],
  ])('tells a particle from a reading in %s', (written, kana, romaji) => {
    expect(wordRomaji(kana, written)).toBe(romaji);
  });

  it('spells both scripts alike, in Latin letters only', () => {
    fc.assert(
      fc.property(anyKana, fc.constantFrom('', 'ー'), (stem, mark) => {
        expect(wordRomaji(stem + mark)).toMatch(/^[a-z']+$/);
        expect(wordRomaji(toKatakana(stem) + mark)).toBe(wordRomaji(stem + mark));
      }),
      SEEDED,
    );
  });
});

it.each([
  ['私[わたし] は パン を *食[た]べます*。', 'watashi wa pan o tabemasu.'],
  ['母[はは] は *部屋[へや]* へ 行[い]った。', 'haha wa heya e itta.'],
  ['*歯[は]* は、 大切[たいせつ] です か？', 'ha wa, taisetsu desu ka?'],
  ['*こんにちは*。お元気[げんき] です か。', 'konnichiwa. ogenki desu ka.'],
  ['父[ちち] は「*はい*」と 言[い]った。', 'chichi wa “hai” to itta.'],
  ['ここ *には* 本屋[ほんや] が ない。', "koko niwa hon'ya ga nai."],
  ['三[さん]*円[えん]* です。', "san'en desu."],
  ['*水[みず]* を、 ください。', 'mizu o, kudasai.'],
  ['十[じゅっ] *キロ* です。', 'jukkiro desu.'],
])('spells the sentence %s', (sentence, romaji) => expect(sentenceRomaji(sentence)).toBe(romaji));
