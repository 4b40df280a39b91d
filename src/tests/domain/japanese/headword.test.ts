import type { Item } from '@/domain/content/items';
import { sameKanji } from '@/domain/content/sameKanji';
import { headwordUnits } from '@/domain/japanese/headword';
import { textOf } from '@/domain/japanese/ruby';

import { pattern, shownBy, word } from './fixtures';

const lines = (item: Item) => headwordUnits(item).map(textOf);

it('never breaks a single word', () => {
  expect(lines(word('コミュニケーション'))).toEqual(['コミュニケーション']);
  expect(lines(word('引っ越す ひっこす'))).toEqual(['引っ越す']);
});

it('breaks a phrase where its example does, also when the last word is inflected', () => {
  const phrase = word('肩身が狭い かたみがせまい', shownBy('*肩身[かたみ] が 狭[せま]かった*。'));
  expect(lines(phrase)).toEqual(['肩身', 'が', '狭い']);
});

it('breaks a pattern between its words, and never leaves its first 〜 alone', () => {
  const long = pattern('〜といっても過言ではない', '〜 と いって も かごん で は ない');
  expect(lines(long)).toEqual(['〜と', 'いって', 'も', '過言', 'で', 'は', 'ない']);
});

it('lists the other words with each kanji, and takes 々 for none', () => {
  const [sometimes, clock, people] = ['時々 ときどき', '時計 とけい', '人々 ひとびと'].map((each) =>
    word(each),
  );
  const all = [sometimes!, clock!, people!];
  expect(sameKanji(sometimes!, all)).toEqual([{ kanji: '時', words: [clock] }]);
  expect(sameKanji(people!, all)).toEqual([]);
});
