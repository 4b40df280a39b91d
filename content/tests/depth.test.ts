import { partnerLabelOf } from '@/domain/content/items';
import { deckFileSchema } from '@/domain/content/schemas';
import { countsOf } from '@/domain/japanese/counts';

import { compareDecks } from '../tool/changes';
import { checkDecks } from '../tool/check';
import { compile } from '../tool/compile';
import { contentFolder, sheet, WORDS } from './contentFolder';

const [SENSES, COMPARE, PATTERNS] = ['senses/n5', 'compare/n5', 'n4-grammar/01'].map(
  (name) => `sources/${name}.tsv`,
) as [string, string, string];

const WORD = 'word|reading|meaning|labels|example|translation';
const HAND = '手|て|hand; a means|noun|*手[て]* を 洗[あら]う。|I wash my hands.';
const ARM = '腕|うで|arm|noun|*腕[うで]* が 痛[いた]い。|My arm hurts.';
const MEET = '会う|あう|to meet|godan-verb intransitive|母[はは] に *会[あ]う*。|I meet my mother.';
const SENSE = 'id|word|meaning|labels|example|translation';
const MEANS = '|手|a means|noun|ほか に *手[て]* が ない。|There is no other way.';
const PATTERN = 'pattern|reading|meaning|structure|example|translation';
const WANT = '〜たい|〜たい|want to|ます-stem + たい|*寝[ね]たい*。|I want to sleep.';

const wordWith = (column: string, cell: string, row = MEET) =>
  contentFolder({ [WORDS]: sheet(`${WORD}|${column}`, `${row}|${cell}`) });
const at = (file: string, row: number, cause: string) => [
  expect.stringContaining(`${file}:${row}: ${cause}`),
];

describe('optional columns', () => {
  it.each<[string, string, object]>([
    ['register', 'Formal, written', { register: ['formal', 'written'] }],
    ['spellings', '逢う　遭う', { spellings: ['逢う', '遭う'] }],
    ['particles', '～に ~と', { particles: ['〜に', '〜と'] }],
    ['forms', 'involuntary with-tai', { forms: ['involuntary', 'with-tai'] }],
    ['note', 'The person takes に.', { note: 'The person takes に.' }],
    ['hint', '友達に会う', { hint: '友達に会う' }],
    ['hint', '母[はは] に *会う*', { hint: '母に会う', hintRuby: '母[はは] に *会う*' }],
  ])('build %s "%s" into a valid deck', (column, cell, fields) => {
    const [deck] = wordWith(column, cell).build();
    expect(deckFileSchema.parse(deck)).toEqual(deck);
    expect(deck?.items).toMatchObject([fields]);
  });

  it.each([
    ['register', 'polite', 'unknown register polite'],
    ['particles', 'に', 'write the particles "に" as in 〜に'],
    ['forms', 'no-future', 'unknown rule for forms no-future'],
    ['counts', 'いっかい にかい', 'counts has 2 readings, not 11'],
    ['note', '人[ひと] takes に.', 'the note is plain text'],
    ['hint', '母[はは] に *会[あ]う*', 'the hint gives away the reading of 会'],
    ['hint', '母 に *会う*', '母 in the hint has no reading'],
  ])('refuse %s "%s"', (column, cell, cause) => {
    expect(wordWith(column, cell).faults()).toEqual(at(WORDS, 2, cause));
  });

  it("ignore an editor's own notes, but not a slip for spellings", () => {
    expect(wordWith('notes', '=SUM(A1)').words()[0]?.note).toBeUndefined();
    expect(wordWith('spelling', '逢う').faults()).toEqual(at(WORDS, 1, 'rename the column'));
  });

  it("give a counter's readings, with the irregular ones marked", () => {
    const counts =
      '× にほん さんぼん よんほん ごほん ろっぽん ななほん はっぽん/はちほん - じゅっぽん なんぼん';
    const row = '〜本|〜ほん|long things|counter|三[さん]*本[ぼん]* ある。|There are three.';
    const [counter] = wordWith('counts', counts, row).items();
    const shown = countsOf(counter).map(({ count, readings }) =>
      [count, ...readings.map(({ isIrregular }) => (isIrregular ? '!' : '.'))].join(''),
    );
    expect(shown.join(' ')).toBe('2. 3! 4. 5. 6! 7. 8!. 10! howMany!');
  });

  it("check a pattern's further examples like its first", () => {
    const folder = (more: string) =>
      contentFolder({ [PATTERNS]: sheet(`${PATTERN}|Example 2|Translation 2`, `${WANT}|${more}`) });
    expect(folder('*見[み]たい*。|I want to look.').items()[0]?.examples).toMatchObject([
      { translation: 'I want to sleep.' },
      { ruby: '*見[み]たい*。' },
    ]);
    expect(folder('*見たい*。|Look.').faults()).toEqual(at(PATTERNS, 2, 'further example 1: 見'));
    expect(folder('*見[み]たい*。|').faults()).toEqual(at(PATTERNS, 2, 'further example 1: an'));
    expect(folder('*寝[ね]たい*。|Sleep.').faults()).toEqual(at(PATTERNS, 2, 'the example is al'));
  });
});

describe('what is derived', () => {
  it.each([
    ['母[はは] が *心配[しんぱい]* して いる。', '心配する'],
    ['試験[しけん] が *心配[しんぱい]* です。', '心配だ'],
  ])('takes the plain form that %s shows', (example, plainForm) => {
    const row = `心配|しんぱい|worry|na-adjective suru-verb transitive|${example}|Worry.`;
    expect(wordWith('note', '', row).words()).toMatchObject([{ plainForm }]);
  });

  it("spaces a phrase's romaji as its example does", () => {
    const row =
      '肩身が狭い|かたみがせまい|ashamed|i-adjective|*肩身[かたみ] が 狭[せま]かった*。|Shame.';
    expect(wordWith('note', '', row).words()).toMatchObject([{ romaji: 'katami ga semai' }]);
  });

  it("names a verb's partner by the pair, when that has both labels", () => {
    const folder = contentFolder({
      [WORDS]: sheet(
        WORD,
        '終わる|おわる|to end|godan-verb intransitive transitive|もう *終[お]わる*。|It ends.',
        '終える|おえる|to finish|ichidan-verb transitive|今[いま] *終[お]える*。|I finish.',
      ),
      'sources/verb-pairs.tsv': sheet('intransitive|transitive', '終わる おわる|終える おえる'),
    });
    expect(folder.items().map(partnerLabelOf)).toEqual(['transitive', 'intransitive']);
  });
});

describe('senses', () => {
  const withSenses = (...rows: string[]) =>
    contentFolder({ [WORDS]: sheet(WORD, HAND, ARM), [SENSES]: sheet(SENSE, ...rows) });

  it("follow the word's own example, for a row that has no id yet", () => {
    expect(withSenses('|手|hand|noun', MEANS).items()[0]?.examples).toMatchObject([
      { translation: 'I wash my hands.', sense: { meaning: 'hand' } },
      { translation: 'There is no other way.', sense: { meaning: 'a means' } },
    ]);
  });

  it.each([
    [MEANS.replace('*手[て]*', '*道[みち]*'), 'the example marks 道, not 手'],
    [MEANS.replace('[て]', '[しゅ]'), 'the example reads 手 as しゅ'],
    [MEANS.replace('noun', 'adverb'), "the word's own row lacks the label adverb"],
    [MEANS.replace('a means', 'hand'), 'this sense is listed twice'],
    ['|手|a means|noun', 'no example, translation'],
    ['|手|a means|noun|*手[て]* を 洗[あら]う。|Wash.', 'the example is already used'],
  ])('refuse the row %s', (row, cause) => {
    expect(withSenses('|手|hand|noun', row).faults()).toEqual(at(SENSES, 3, cause));
  });

  it.each([
    ['|手|hand|noun', 'list every sense'],
    ['|足|foot|noun', '足 is in no deck'],
    ['bbbbbbbb|手|hand|noun', 'no word or pattern has the id bbbbbbbb'],
  ])('refuse the lone row %s', (row, cause) => {
    expect(withSenses(row).faults()).toEqual(at(SENSES, 2, cause));
  });
});

describe('a comparison', () => {
  function comparing(...rows: string[]) {
    const folder = contentFolder({
      [WORDS]: sheet(`id|${WORD}`, `hand|${HAND}`, `|${MEET}`),
      'sources/n3-vocab/01.tsv': sheet(`id|${WORD}`, `arm|${ARM}`),
      [PATTERNS]: sheet(PATTERN, WANT),
    });
    folder.write(COMPARE, sheet('id|item|otherId|other|difference', ...rows));
    return folder;
  }

  it.each(['hand|手|arm|腕', 'hand|て|arm|腕（うで）', '|手 て||腕/うで', 'hand||arm|'])(
    'is on both cards, with all that each shows of the other: %s',
    (names) => {
      const items = comparing(`${names}|手 ends at the wrist.`).items();
      const difference = '手 ends at the wrist.';
      expect(items.flatMap((item) => item.compare ?? [])).toEqual([
        { id: 'arm', level: 'N3', name: '腕', reading: 'うで', meaning: 'arm', difference },
        {
          id: 'hand',
          level: 'N5',
          name: '手',
          reading: 'て',
          meaning: 'hand; a means',
          difference,
        },
      ]);
    },
  );

  it.each([
    ['hand|会う|arm|腕|Differs.', 'hand is 手, not 会う'],
    ['|手||たい|Differs.', 'compare a word with a word'],
    ['|手|hand||Differs.', 'an item is compared with itself'],
    ['|手||会う|', 'no difference'],
    ['|腕||手|Again.', `these two are already compared at ${COMPARE}:2`],
  ])('is refused as %s', (row, cause) => {
    expect(comparing('|手||腕|Differs.', row).faults()).toEqual(at(COMPARE, 3, cause));
  });
});

describe("a spreadsheet's damage", () => {
  it.each([
    ...['#DIV/0!', '#SPILL!', '#N/A', '#名前?', '####', 'Err:509'].map((cell) => [cell, 'error']),
    ...["'-ish", '=-ish'].map((cell) => [cell, 'formula']),
    ...['TRUE', '1-Mar', '1E+08'].map((cell) => [cell, 'date, number or truth value']),
  ])('is refused by name in any sheet: %s', (cell, kind) => {
    const cause = `"${cell}" is a spreadsheet's ${kind}`;
    expect(wordWith('note', cell).faults()).toEqual(at(WORDS, 2, `the note ${cause}`));
    const folder = contentFolder({ [SENSES]: sheet(SENSE, `|手|${cell}|noun`) });
    expect(folder.faults()).toEqual(at(SENSES, 2, `the meaning ${cause}`));
  });

  it.each(['-ish', '+ one', '1/2'])('is foreseen by the check, though %s builds', (meaning) => {
    const folder = wordWith('note', '', ARM.replace('arm', meaning));
    expect(folder.words()).toMatchObject([{ meaning }]);
    expect(() => checkDecks(compile(folder.dir))).toThrow('a spreadsheet would change the meaning');
  });
});

it("lists as changed only the cards that changed, though the deck's table of words shifts", () => {
  const folder = contentFolder({ [WORDS]: sheet(WORD, HAND, ARM) });
  const before = folder.build();
  folder.edit(WORDS, (text) => text.replace('\n', `\n\t${MEET.replaceAll('|', '\t')}\n`));
  expect(compareDecks(before, folder.build())).toMatchObject([
    { added: [{ kana: 'あう' }], changed: [] },
  ]);
});
