import type { Item } from '@/domain/content/items';
import { sameKanji } from '@/domain/content/sameKanji';
import { headwordLines, headwordUnits } from '@/domain/japanese/headword';
import { textOf } from '@/domain/japanese/ruby';

import { pattern, shownBy, word } from './fixtures';

const lines = (item: Item) => headwordUnits(item).map(textOf);

it('never breaks a single word', () => {
  expect(lines(word('コミュニケーション'))).toEqual(['コミュニケーション']);
  expect(lines(word('引っ越す ひっこす'))).toEqual(['引っ越す']);
});

it('breaks a phrase where its example does, also when the last word is inflected', () => {
  const phrase = word('肩身が狭い かたみがせまい', shownBy('*肩身[かたみ] が 狭[せま]かった*。'));
  expect(lines(phrase)).toEqual(['肩身が', '狭い']);
});

it('breaks a pattern between its words, but not before a particle or after a lone 〜', () => {
  const long = pattern('〜といっても過言ではない', '〜 と いって も かごん で は ない');
  expect(lines(long)).toEqual(['〜と', 'いっても', '過言では', 'ない']);
  expect(lines(pattern('まして〜はなおさらだ', 'まして 〜 は なおさら だ'))).toEqual([
    'まして',
    '〜は',
    'なおさらだ',
  ]);
});

it.each([
  [
    '〜といっても過言ではない',
    '〜 と いって も かごん で は ない',
    10,
    '〜といっても/過言ではない',
  ],
  ['〜といっても過言ではない', '〜 と いって も かごん で は ない', 12, '〜といっても過言ではない'],
  ['〜くなる・〜になる', '〜く なる・〜 に なる', 8, '〜くなる・/〜になる'],
  ['〜とは打って変わって', '〜と は うって かわって', 8, '〜とは/打って変わって'],
  ['〜ことになっている', '〜こと に なって いる', 8, '〜ことに/なっている'],
  ['〜てもさしつかえない', '〜て も さしつかえない', 4, '〜ても/さしつかえない'],
])('sets %s (%s) in lines of %i as %s', (written, reading, room, expected) => {
  const units = headwordUnits(pattern(written, reading));
  const set = headwordLines(units, (line) => textOf(line).length, room);
  expect(set.map(textOf).join('/')).toBe(expected);
});

it('sets a pattern of forty words in the fewest lines', () => {
  const words = Array(40).fill('こと');
  const units = headwordUnits(pattern(words.join(''), words.join(' ')));
  const set = headwordLines(units, (line) => textOf(line).length, 10);
  expect(set.map(textOf)).toEqual(Array(8).fill('こと'.repeat(5)));
});

it('lists the other words with each kanji, and takes 々 for none', () => {
  const [sometimes, clock, people] = ['時々 ときどき', '時計 とけい', '人々 ひとびと'].map((each) =>
    word(each),
  );
  const all = [sometimes!, clock!, people!];
  expect(sameKanji(sometimes!, all)).toEqual([{ kanji: '時', words: [clock] }]);
  expect(sameKanji(people!, all)).toEqual([]);
});
