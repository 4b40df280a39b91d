import { groupBy } from '@/domain/collections';
import { plainSentence } from '@/domain/japanese/ruby';
import { GAP } from '@/domain/japanese/script';

import { emptyCause, inPlainLatin, withStandardGaps } from '../cells';
import { describePlace, type Fault, faultAt } from '../faults';
import { meaningCauses } from '../rowRules';
import type { Row } from '../sheet';
import type { Piece } from './candidates';
import type { Gloss } from './glosses';

/** What a sheet says of a piece: this word, no gloss at all, or its parts one by one. */
export interface Ruling {
  row: Row;
  outcome: Gloss | 'none' | 'split';
  /** Shown in place of the word's own meaning. */
  meaningHere?: string;
}

export interface Rulings {
  /** `occurrence` counts from 1 the pieces with this text in the sentence. */
  find: (sentence: string, piece: Piece, occurrence: number) => Ruling | undefined;
  /** Asked for last, since a choice that no sentence has called for is stale. */
  faults: (sentences: ReadonlySet<string>) => Fault[];
}

/** What a default goes by: the dictionary form as spelt, or the text where that could be several. */
export function defaultKeyOf({ text, candidates }: Piece): string {
  const [key = text, rival] = new Set(
    candidates.map(({ spelt, gloss }) => (gloss.word.startsWith(GAP) ? GAP + spelt : spelt)),
  );
  return rival ? text : key;
}

/** A meaning is copied by hand, so its case and the style of its signs do not count. */
const wordingOf = (meaning: string): string =>
  inPlainLatin(meaning).toLowerCase().replace(/\.$/, '');

const occurrenceIn = ({ cell }: Row): number => Number(inPlainLatin(cell('occurrence')) || 1);

function outcomeOf(
  { cell }: Row,
  byWord: ReadonlyMap<string, Gloss[]>,
): Ruling['outcome'] | { cause: string } {
  const [word, reading, meaning] = [
    withStandardGaps(cell('word')),
    withStandardGaps(cell('reading')),
    cell('meaning'),
  ];
  const keyword = word.toLowerCase();
  if (keyword === 'none' || keyword === 'split') return keyword;
  const named = (byWord.get(word) ?? []).filter((gloss) => !reading || gloss.reading === reading);
  if (!named.length)
    return { cause: `${`${word} ${reading}`.trim()} is in no deck, nor in the glossary` };
  const [gloss, rival] = named.filter(
    (each) => !meaning || wordingOf(each.meaning) === wordingOf(meaning),
  );
  if (gloss && (!rival || meaning)) return gloss;
  const meanings = named.map((each) => `"${each.meaning}"`).join(', ');
  const lack = meaning ? `no longer means "${meaning}"` : 'has several meanings';
  return { cause: `${word} ${lack}; copy one of ${meanings}` };
}

export function readRulings(
  defaultRows: readonly Row[],
  choiceRows: readonly Row[],
  glosses: readonly Gloss[],
): Rulings {
  const byWord = groupBy(glosses, ({ word }) => word);
  const faults: Fault[] = [];
  const read = (rows: readonly Row[], required: string[]): Ruling[] =>
    rows.flatMap((row) => {
      const meaningHere = row.cell('here') || undefined;
      const outcome = outcomeOf(row, byWord);
      const [cause] = [
        emptyCause(row, required),
        typeof outcome === 'object' && 'cause' in outcome && outcome.cause,
        !/^[1-9]$/.test(String(occurrenceIn(row))) && 'the occurrence is not a number from 1 to 9',
        ...(meaningHere ? meaningCauses(meaningHere) : []),
      ].filter(Boolean);
      if (!cause) return { row, meaningHere, outcome: outcome as Ruling['outcome'] };
      faults.push(faultAt(row, cause));
      return [];
    });

  const defaults = groupBy(read(defaultRows, ['written', 'word']), ({ row }) =>
    withStandardGaps(row.cell('written')),
  );
  const sentenceIn = ({ cell }: Row): string => plainSentence(cell('sentence'));
  const choices = groupBy(read(choiceRows, ['sentence', 'written', 'word']), ({ row }) =>
    [sentenceIn(row), row.cell('written'), occurrenceIn(row)].join(' '),
  );
  const used = new Set<Ruling>();

  return {
    find(sentence, piece, occurrence) {
      const [choice] = choices.get([sentence, piece.text, occurrence].join(' ')) ?? [];
      if (choice) used.add(choice);
      const { candidates } = piece;
      const applies = ({ outcome }: Ruling): boolean =>
        typeof outcome === 'string' ||
        !candidates.length ||
        candidates.some(({ gloss }) => gloss === outcome);
      return choice ?? defaults.get(defaultKeyOf(piece))?.find(applies);
    },
    faults: (sentences) => [
      ...faults,
      ...[...choices.values()].flatMap(([first, ...repeats]) => {
        const { row } = first!;
        const stale = sentences.has(sentenceIn(row))
          ? `${row.cell('written')} is not a word of its own in this sentence`
          : 'no example has this sentence any more; copy the new one, or remove the row';
        return [
          ...(used.has(first!) ? [] : [faultAt(row, stale)]),
          ...repeats.map((repeat) =>
            faultAt(repeat.row, `already settled at ${describePlace(row)}`),
          ),
        ];
      }),
    ],
  };
}
