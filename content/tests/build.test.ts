import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { deckFileSchema } from '@/domain/content/schemas';

import {
  COFFEE,
  contentFolder,
  EAT,
  edited,
  HEADER,
  OPEN,
  OPEN_IT,
  tsv,
  withoutRow,
  wordFolder,
  WORDS,
} from './contentFolder';

const KANA = 'sources/kana/01.tsv';
const id = expect.stringMatching(/^[a-z][a-z0-9]{7}$/);

it('writes a deck file of each kind, with everything derived', () => {
  const folder = contentFolder({
    [WORDS]: tsv(HEADER, EAT),
    [KANA]: tsv(['char', 'romaji'], ['あ', 'a'], ['キャ', 'kya']),
    'sources/n4-grammar/01.tsv': tsv(
      ['pattern', 'reading', 'meaning', 'structure', 'example', 'translation'],
      [
        '～と思う',
        '~と おもう',
        'I think',
        'Plain form + と思う',
        'いい *と 思[おも]う*。',
        'Fine.',
      ],
    ),
  });
  folder.build();
  const deck = (name: string) =>
    deckFileSchema.parse(JSON.parse(readFileSync(join(folder.out, `${name}.json`), 'utf8')));

  expect(deck('n5-vocab')).toEqual({
    format: 1,
    id: 'n5-vocab',
    level: 'N5',
    kind: 'vocab',
    version: 1,
    items: [
      {
        id,
        level: 'N5',
        kanji: '食べる',
        kana: 'たべる',
        romaji: 'taberu',
        meaning: 'to eat',
        partOfSpeech: ['ichidan-verb', 'transitive'],
        plainForm: '食べる',
        exampleJa: 'パンを食べます。',
        exampleRuby: 'パン を *食[た]べます*。',
        exampleEn: 'I eat bread.',
        exampleWords: [0],
      },
    ],
    words: [['食べます', 'たべます', '食べる', 'たべる', 'ichidan-verb', 'to eat', ['polite'], id]],
  });
  expect(deck('n4-grammar').items).toMatchObject([
    { id, pattern: '〜と思う', patternKana: '〜と おもう' },
  ]);
  expect(deck('kana').items).toMatchObject([{ script: 'hiragana' }, { script: 'katakana' }]);
});

it.each(['romaji', 'Rōmaji', 'ｒｏｍａｊｉ'])('lets a column named %s override romaji', (name) => {
  const folder = contentFolder({ [WORDS]: tsv([...HEADER, name], [...COFFEE, '', 'kouhii']) });
  expect(folder.words()[0]?.romaji).toBe('kouhii');
});

it('reads files in the order of their names', () => {
  const folder = contentFolder({
    'sources/n5-vocab/10.tsv': tsv(HEADER, EAT),
    'sources/n5-vocab/9.tsv': tsv(HEADER, OPEN),
  });
  expect(folder.words().map(({ kana }) => kana)).toEqual(['あく', 'たべる']);
});

it('links verb pairs both ways, by the first row that names a verb', () => {
  const folder = wordFolder(OPEN, OPEN_IT, EAT);
  folder.write(
    'sources/verb-pairs.tsv',
    tsv(
      ['intransitive', 'transitive'],
      ['開く あく', '開ける あける'],
      ['開く あく', '食べる たべる'],
    ),
  );
  const words = folder.words();
  expect(words.map(({ pairId }) => pairId)).toEqual([1, 0, 0].map((index) => words[index]?.id));
});

it('gives the same bytes again, and leaves the content folder untouched', () => {
  const folder = wordFolder(EAT, COFFEE);
  const inodes = () => [WORDS, 'manifest.json'].map((file) => statSync(join(folder.dir, file)).ino);
  folder.build();
  const first = [folder.snapshot(), inodes()];
  folder.build();
  expect([folder.snapshot(), inodes()]).toEqual(first);
});

it('raises the version of a deck only when its content changes', () => {
  const folder = wordFolder(EAT);
  const versions = () => folder.build().map(({ version }) => version);
  folder.write(KANA, tsv(['char', 'romaji'], ['あ', 'a']));
  expect(versions()).toEqual([1, 1]);
  folder.edit(WORDS, (text) => `Title\r\n${text.replaceAll('\t', ';')}`);
  expect(versions()).toEqual([1, 1]);
  folder.edit(WORDS, (text) => text.replace('to eat', 'to dine'));
  expect(versions()).toEqual([1, 2]);
});

it('writes nothing when any row has a fault', () => {
  const folder = wordFolder(EAT, edited(COFFEE, { meaning: '' }));
  const before = folder.snapshot();
  expect(folder.build).toThrow(`${WORDS}:3: no meaning\n1 fault.`);
  expect(folder.snapshot()).toEqual(before);
});

describe('an id', () => {
  function built() {
    const folder = wordFolder(EAT, COFFEE);
    const [eat = '', coffee = ''] = folder.words().map((word) => word.id);
    const rewrite = (...rows: string[][]) => folder.write(WORDS, tsv(['id', ...HEADER], ...rows));
    return { folder, eat, coffee, rewrite };
  }

  it('stays with a row that is edited and moved to another level', () => {
    const { folder, eat, coffee, rewrite } = built();
    rewrite([coffee, ...COFFEE]);
    const inKana = edited(EAT, { word: 'たべる', example: '*たべよう*。' });
    folder.write('sources/n4-vocab/01.tsv', tsv(['id', ...HEADER], [eat, ...inKana]));
    expect(folder.words().map((word) => word.id)).toEqual([coffee, eat]);
  });

  it('comes back to a row that lost it, or was removed and typed again', () => {
    const { folder, eat, coffee } = built();
    folder.edit(WORDS, withoutRow('食べる'));
    folder.build();
    folder.write(WORDS, tsv(HEADER, EAT, COFFEE));
    expect(folder.words().map((word) => word.id)).toEqual([eat, coffee]);
  });

  it('never passes from a removed item to another', () => {
    const { folder, eat, rewrite } = built();
    folder.edit(WORDS, withoutRow('食べる'));
    folder.build();
    rewrite([eat, ...OPEN]);
    expect(folder.build).toThrow(`${eat} was the id of the removed "vocab 食べる たべる"`);
  });

  it('is not copied with its row', () => {
    const { folder, eat, rewrite } = built();
    rewrite([eat, ...EAT], [eat, ...OPEN]);
    expect(folder.build).toThrow(`${WORDS}:3: empty the id of a copied row`);
  });

  it('is not shuffled by a sort that leaves out its column', () => {
    const { folder, eat, coffee, rewrite } = built();
    rewrite([eat, ...COFFEE], [coffee, ...EAT]);
    expect(folder.build).toThrow(`${WORDS}:2: this item's id is ${coffee}, not ${eat}`);
  });
});
