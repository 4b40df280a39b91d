import { groupBy } from '@/domain/collections';
import type { Example, Sense, VocabItem } from '@/domain/content/items';

import { emptyCause, keywordsIn } from './cells';
import { type Entry, exampleIn } from './entries';
import { exampleCauses } from './exampleRules';
import { type Fault, faultAt } from './faults';
import type { FindEntry } from './references';
import { labelCauses, meaningCauses } from './rowRules';
import type { Row } from './sheet';

const toSense = ({ cell }: Row): Sense => ({
  meaning: cell('meaning'),
  partOfSpeech: keywordsIn(cell('labels')),
});

function* senseCauses(word: VocabItem, row: Row, rows: readonly Row[]): Generator<string> {
  const isFirst = row === rows[0];
  const empty = emptyCause(row, [
    'meaning',
    'labels',
    ...(isFirst ? [] : ['example', 'translation']),
  ]);
  if (empty) return yield empty;
  const [{ meaning, partOfSpeech }, example] = [toSense(row), exampleIn(row)];
  if (rows.length < 2) yield 'list every sense of the word, the first too, or none';
  if (rows.find(({ cell }) => cell('meaning') === meaning) !== row)
    yield 'this sense is listed twice';
  yield* meaningCauses(meaning);

  const labels = [...labelCauses({ ...word, partOfSpeech })];
  const foreign = partOfSpeech.filter((label) => !word.partOfSpeech.includes(label));
  if (labels.length) yield* labels;
  else if (foreign.length) yield `the word's own row lacks the label ${foreign.join(', ')}`;

  if (!isFirst) yield* exampleCauses(example, word);
  else if (example.ruby && example.ruby !== word.examples[0].ruby) {
    yield "the first sense is shown by the word's own example; leave this one empty";
  }
}

/** Gives each word that the rows name its senses, and their examples after its own. */
export function addSenses(rows: readonly Row[], find: FindEntry): Fault[] {
  const groups = groupBy(rows, (row): Entry | string => {
    const [id, word] = [row.cell('id'), row.cell('word')];
    return id || word ? find(id, word, 'vocab') : 'no word';
  });
  return [...groups].flatMap(([entry, own]) => {
    if (typeof entry === 'string') return own.map((row) => faultAt(row, entry));
    const word = entry.item;
    if (word.kind !== 'vocab') return own.map((row) => faultAt(row, 'only words have senses'));
    const faults = own.flatMap((row) =>
      [...senseCauses(word, row, own)].map((cause) => faultAt(row, cause)),
    );
    const [first, ...others] = (word.senses = own.map(toSense));
    const more = own.slice(1).map((row, at): Example => ({ ...exampleIn(row), sense: others[at] }));
    word.examples = [{ ...word.examples[0], sense: first }, ...more];
    entry.senseRows = own;
    return faults;
  });
}
