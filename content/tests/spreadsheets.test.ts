import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';

import { COFFEE, contentFolder, EAT, edited, HEADER, tsv, wordFolder } from './contentFolder';

const FILE = 'sources/n5-vocab/words.csv';
const ROWS = [HEADER, [...EAT, ''], [...COFFEE, '']];

const withoutIds = (items: object[]) => items.map((item) => ({ ...item, id: '' }));
const expected = withoutIds(wordFolder(EAT, COFFEE).words());

it('reads a sheet however it was saved, and again after writing ids into it', () => {
  const anySaving = fc.record({
    delimiter: fc.constantFrom('\t', ',', ';'),
    record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
    bom: fc.boolean(),
    quoted: fc.boolean(),
    eof: fc.boolean(),
  });
  const anyLayout = fc.record({
    order: fc.shuffledSubarray([...HEADER.keys()], { minLength: HEADER.length }),
    title: fc.constantFrom([], [['N5 words; draft, March']], [['Words', ''], ['']]),
    gap: fc.constantFrom([], [['']], [['', '', '']]),
    pad: fc.constantFrom('', ' ', '\u00a0', '\u3000'),
    upperCase: fc.boolean(),
    form: fc.constantFrom('NFC', 'NFD'),
  });
  fc.assert(
    fc.property(anySaving, anyLayout, (saving, { order, title, gap, pad, upperCase, form }) => {
      const [header = [], ...entries] = ROWS.map((row) =>
        order.map((index) => `${pad}${row[index]}${pad}`.normalize(form)),
      );
      const names = header.map((name) => (upperCase ? name.toUpperCase() : name));
      const records = [...title, names, ...gap, ...entries, ...gap];
      const folder = contentFolder({ [FILE]: stringify(records, saving) });

      const words = folder.words();
      expect(withoutIds(words)).toEqual(expected);
      for (const { id } of words) expect(folder.read(FILE)).toContain(id);
      expect(folder.read(FILE).startsWith('\ufeff')).toBe(saving.bom);
      expect(folder.words()).toEqual(words);
    }),
    { seed: 20_270_106, numRuns: 100 },
  );
});

it('keeps the title, notes and line endings when it fills in an id', () => {
  const text = (id: string) =>
    `Draft\r\n${HEADER.join(';')};Notes;ID\r\n\r\n${EAT.join(';')};;"ask; later";${id}\r\n`;
  const folder = contentFolder({ [FILE]: text('') });
  const [word] = folder.words();
  expect(folder.read(FILE)).toBe(text(word?.id ?? 'missing'));
});

it('joins the lines of a cell', () => {
  const folder = contentFolder({ [FILE]: stringify(ROWS).replace('to eat', '"to\r\neat"') });
  expect(folder.words()[0]?.meaning).toBe('to eat');
});

it.each([
  ['a NUL', '\0'],
  ['a direction mark', '\u200e'],
  ['a soft hyphen', '\u00ad'],
  ['a zero-width space', '\u200b'],
])('drops %s that was pasted into the cells', (_name, unseen) => {
  const rows = [HEADER, EAT, COFFEE].map((row) => row.map((cell) => cell + unseen));
  expect(withoutIds(contentFolder({ [FILE]: tsv(...rows) }).words())).toEqual(expected);
});

it.each([
  'Ichidan-verb, Transitive',
  'ichidan-verb、transitive',
  'ｉｃｈｉｄａｎ－ｖｅｒｂ，ｔｒａｎｓｉｔｉｖｅ',
])('reads the labels %s', (labels) => {
  expect(withoutIds(wordFolder(edited(EAT, { labels }), COFFEE).words())).toEqual(expected);
});

it('reads romaji with full-width letters or a curly apostrophe', () => {
  const folder = contentFolder({
    'sources/kana/01.tsv': tsv(['char', 'romaji'], ['か', 'Ｋａ']),
    [FILE]: tsv([...HEADER, 'romaji'], [...COFFEE, '', 'ｋｏｏ’hii']),
  });
  expect(folder.build()).toMatchObject([
    { items: [{ romaji: 'ka' }] },
    { items: [{ romaji: "koo'hii" }] },
  ]);
});

const SHIFT_JIS = Buffer.from([0x90, 0x48, 0x82, 0xd7, 0x82, 0xe9]);

it.each<[string, string | Buffer, string]>([
  ['Shift JIS', Buffer.concat([Buffer.from(tsv(HEADER)), SHIFT_JIS]), ': not UTF-8'],
  ['UTF-16', Buffer.from(`\ufeff${tsv(HEADER)}`, 'utf16le'), ': not UTF-8'],
  ['no header', tsv(EAT), ': no header row'],
  ['nothing', '', ': no header row'],
  ['a missing column', tsv(HEADER.slice(1)), ':1: the header has no "word" column'],
  ['a misspelt column', tsv([...HEADER, 'romanji']), ':1: rename the column "romanji"'],
  ['a repeated column', tsv([...HEADER, 'Meaning']), ':1: two columns are named "meaning"'],
  ['a header sorted among the rows', tsv(EAT, HEADER), ':1: this looks like an entry'],
  ['a cell beyond the header', tsv(HEADER, [...EAT, '', 'x']), ':2: "x" is under no column'],
  ['an unclosed quote', tsv(HEADER, EAT, ['"x']), ':3: a " opens a cell and is never closed'],
  ['a quote across rows', tsv(HEADER, ['"x'], EAT, ['y"']), ':2: a " opens a cell here'],
  ['an unquoted comma', `${HEADER}\n${EAT}, daily`, ':2: the hint "daily" is not Japanese'],
])('refuses a file with %s', (_name, text, cause) => {
  expect(contentFolder({ [FILE]: text }).faults()).toEqual([expect.stringContaining(FILE + cause)]);
});

it('names files that it would pass over, but not the lock files of spreadsheets', () => {
  const folder = contentFolder({
    'sources/n5-vocab/words.xlsx': '',
    'sources/n5-vocab/~$words.xlsx': '',
    'sources/n5-vocab/.~lock.words.csv#': '',
    'sources/n6-vocab/words.tsv': '',
  });
  expect(folder.faults()).toEqual([
    expect.stringContaining('words.xlsx: not a .tsv or .csv file'),
    expect.stringContaining('n6-vocab: neither a deck'),
  ]);
});
