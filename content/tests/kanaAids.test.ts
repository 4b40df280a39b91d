import { contentFolder, tsv } from './contentFolder';

const KANA = 'sources/kana/01.tsv';
const HEADER = ['char', 'romaji', 'word', 'meaning', 'lookalikes', 'tip'];
const folderWith = (...cells: string[]) =>
  contentFolder({ [KANA]: tsv(HEADER, ['け', 'ke', ...cells], ['は', 'ha']) });

it('gives a kana its word, and its lookalikes with their own sounds', () => {
  const [deck] = folderWith('けさ', 'this morning', 'は', 'は ends in a loop.').build();
  const id = expect.any(String);
  expect(deck!.items).toEqual([
    {
      id,
      script: 'hiragana',
      char: 'け',
      romaji: 'ke',
      word: { kana: 'けさ', romaji: 'kesa', meaning: 'this morning' },
      lookalikes: [{ char: 'は', romaji: 'ha' }],
      tip: 'は ends in a loop.',
    },
    { id, script: 'hiragana', char: 'は', romaji: 'ha' },
  ]);
});

it.each([
  [['けさ'], 'a word and its meaning go together'],
  [['今朝', 'this morning'], 'the word 今朝 is not in full-width kana'],
  [['あさ', 'morning'], 'the word あさ has no け'],
  [['', '', 'ほ'], 'the lookalike ほ is not another kana of this deck'],
  [['', '', 'け'], 'the lookalike け is not another kana of this deck'],
  [['', '', 'は', 'にている'], 'the tip is not in English'],
])('refuses %j', (cells, cause) => {
  expect(folderWith(...cells).faults()).toEqual([`${KANA}:2: ${cause}`]);
});
