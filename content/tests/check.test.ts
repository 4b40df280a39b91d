import { checkDecks } from '../tool/check';
import { compile } from '../tool/compile';
import {
  COFFEE,
  contentFolder,
  EAT,
  edited,
  HEADER,
  OPEN,
  OPEN_IT,
  tsv,
  wordFolder,
  WORDS,
} from './contentFolder';

const at = (row: number, cause: string, file = WORDS) =>
  expect.stringContaining(`${file}:${row}: ${cause}`);

it.each<[Record<string, string>, string]>([
  [{ meaning: '', translation: '' }, 'no meaning, translation'],
  [{ meaning: '#NAME?' }, `the meaning "#NAME?" is a spreadsheet's error value`],
  [{ meaning: 'a'.repeat(401) }, 'the meaning is over 400 characters'],
  [{ reading: 'taberu' }, 'the reading taberu is not in full-width kana'],
  [{ reading: 'あげる' }, '食べる cannot be read あげる'],
  [{ labels: 'verb' }, 'unknown label verb'],
  [{ labels: 'ichidan-verb' }, 'a verb needs the label transitive'],
  [{ labels: 'noun transitive' }, 'transitive and intransitive need a verb class'],
  [{ labels: 'i-adjective' }, '食べる has the wrong ending for the label i-adjective'],
  [{ example: 'パン を 食[た]べます。' }, 'the example has no word between asterisks'],
  [{ example: 'パン を *食[た]べます。' }, 'the example has an unpaired *'],
  [{ example: '3 つ *食[た]べます*。' }, '3 in the example has no reading'],
  [{ example: '*食べ[たべ]ます*。' }, 'a reading goes in [ ] directly after its kanji'],
  [{ example: '*食[ta]べます*。' }, 'the reading of 食 is not kana'],
  [{ example: 'パンを *食[た]べます*。' }, 'を needs spaces around it'],
  [{ example: 'パン を *食[た]べます*' }, 'the example does not end with'],
  [{ example: '*パン* を 食[た]べます。' }, 'the example marks パン, not 食べる'],
  [{ example: 'パン を *食[しょく]べます*。' }, 'the example reads 食べます as しょくべます'],
  [{ translation: 'I eat パン.' }, 'the translation has Japanese in it'],
])('names the file, row and cause of %j', (changes, cause) => {
  expect(wordFolder(COFFEE, edited(EAT, changes)).faults()).toEqual([at(3, cause)]);
});

it.each([
  ['来る', 'くる', 'irregular-verb intransitive', 'バス が *来[こ]ない*。'],
  ['する', 'する', 'irregular-verb transitive', 'テニス を *しました*。'],
  ['いい', 'いい', 'i-adjective', 'とても *よかった*。'],
  ['〜本', '〜ほん', 'counter', '三[さん]*本[ぼん]* ください。'],
  ['気をつける', 'きをつける', 'expression', '*気[き] を つけて*。'],
])('knows %s in its other forms', (word, reading, labels, example) => {
  expect(wordFolder(edited(EAT, { word, reading, labels, example })).faults()).toEqual([]);
});

describe('across rows', () => {
  const HIRAKU = edited(OPEN, { reading: 'ひらく', example: '花[はな] が *開[ひら]いた*。' });

  it('finds a word that is in two decks', () => {
    const file = 'sources/n4-vocab/01.tsv';
    const folder = wordFolder(EAT);
    folder.write(file, tsv(HEADER, edited(EAT, { example: '*食[た]べよう*。' })));
    expect(folder.faults()).toEqual([at(2, `already listed at ${WORDS}:2`, file)]);
  });

  it('wants different hints on items that share a front', () => {
    const hinted = (first: string, second: string) =>
      wordFolder(edited(OPEN, { hint: first }), edited(HIRAKU, { hint: second })).faults();
    expect(hinted('ドアが開く', '')).toEqual([at(3, `開く is also the front of ${WORDS}:2`)]);
    expect(hinted('開く', '開く')).toHaveLength(2);
    expect(hinted('ドアが開く', '花が開く')).toEqual([]);
  });

  it('finds an example that is used twice', () => {
    const bread = { word: 'パン', reading: 'パン', example: '*パン* を 食[た]べます。' };
    expect(wordFolder(EAT, edited(COFFEE, bread)).faults()).toEqual([
      at(3, 'the example is already used at'),
    ]);
  });

  it('finds a frame with a fourth word dropped in', () => {
    const rows = ['パン', 'ペン', 'バス', 'ドア'].map((word) =>
      edited(COFFEE, { word, reading: word, example: `*${word}* です。` }),
    );
    expect(wordFolder(...rows).faults()).toEqual([at(5, 'the example is an overused frame')]);
  });

  it.each([
    [['開く ひらく', '開ける あける'], 'the intransitive verb "開く ひらく" is in no deck'],
    [['開く あく', '開く あく'], '開く あく is not labelled transitive'],
    [['開く あく', ''], 'no transitive verb'],
  ])('checks the verb pair %j', (pair, cause) => {
    const file = 'sources/verb-pairs.tsv';
    const folder = wordFolder(OPEN, OPEN_IT);
    folder.write(file, tsv(['intransitive', 'transitive'], pair));
    expect(folder.faults()).toEqual([at(2, cause, file)]);
  });
});

describe('the whole check', () => {
  const expecting = (vocab: number, n5: number) =>
    contentFolder({
      [WORDS]: tsv(HEADER, EAT, COFFEE),
      'manifest.json': JSON.stringify({
        expected: { totals: { vocab }, decks: { 'n5-vocab': n5 } },
      }),
    });

  it('passes once the sources are built, until they change', () => {
    const folder = expecting(2, 2);
    expect(() => checkDecks(compile(folder.dir))).toThrow('run "npm run decks:build"');
    const decks = folder.build();
    expect(checkDecks(compile(folder.dir))).toEqual(decks);
    folder.edit(WORDS, (text) => text.replace('to eat', 'to dine'));
    expect(() => checkDecks(compile(folder.dir))).toThrow('run "npm run decks:build"');
  });

  it.each([
    [3, 2, 'expected.totals.vocab is 3, but the sources have 2'],
    [2, 3, 'expected.decks.n5-vocab is 3, but its 2 rows are over 10% from that'],
  ])('holds the sources to their counts, which a build does not', (total, size, cause) => {
    const folder = expecting(total, size);
    folder.build();
    expect(() => checkDecks(compile(folder.dir))).toThrow(cause);
  });

  it('blames an unreadable sheet, and not the counts or pairs that miss its rows', () => {
    const folder = expecting(2, 2);
    folder.write(WORDS, tsv(HEADER, OPEN, OPEN_IT).replace('labels', 'tags'));
    folder.write(
      'sources/verb-pairs.tsv',
      tsv(['intransitive', 'transitive'], ['開く あく', '開ける あける']),
    );
    expect(() => checkDecks(compile(folder.dir))).toThrow(
      new Error(`${WORDS}:1: the header has no "labels" column\n1 fault.`),
    );
  });

  it('reads a manifest that was saved with a byte-order mark', () => {
    const folder = expecting(2, 2);
    const decks = folder.build();
    folder.edit('manifest.json', (text) => `\ufeff${text}`);
    expect(checkDecks(compile(folder.dir))).toEqual(decks);
  });

  it('explains a broken manifest', () => {
    const { dir } = contentFolder({ 'manifest.json': '<<<<<<< HEAD' });
    expect(() => checkDecks(compile(dir))).toThrow('manifest.json cannot be read');
  });
});
