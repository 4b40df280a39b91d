import type { GrammarRecord, KanaRecord, VocabRecord, WordRecord } from './decks';
import type { PartOfSpeech } from './labels';
import type { Level } from './levels';

export type { PartOfSpeech };

export interface Sense {
  meaning: string;
  partOfSpeech: PartOfSpeech[];
}

export interface Example {
  /** The annotated sentence. */
  ruby: string;
  translation: string;
  /** The word that it teaches, if not a pattern. */
  word?: Pick<VocabRecord, 'level' | 'kanji'>;
  /** The sense that it shows, of a word that has several. */
  sense?: Sense;
  /** Its words, as places in its deck's table, which `wordByWord` looks up. */
  wordIndexes?: readonly number[];
  wordTable?: readonly WordRecord[];
}

type Taught<Stored> = Omit<
  Stored,
  'exampleJa' | 'exampleRuby' | 'exampleEn' | 'exampleWords' | 'moreExamples' | 'senses'
> & {
  /** The item's own example, then one for each further sense, or a pattern's further ones. */
  examples: [Example, ...Example[]];
};

export type VocabItem = Taught<VocabRecord> & { kind: 'vocab'; senses?: Sense[] };
export type GrammarItem = Taught<GrammarRecord> & { kind: 'grammar' };
export type KanaItem = KanaRecord & { kind: 'kana'; examples: [] };
export type TaughtItem = VocabItem | GrammarItem;
export type Item = TaughtItem | KanaItem;

/** An item that learners mix up with this one. It may be in a level that is not on the device. */
export type Comparison = NonNullable<VocabItem['compare']>[number];

/** The item as it is written on the front of its card. */
export function writtenForm(item: Item): string {
  if (item.kind === 'vocab') return item.kanji ?? item.kana;
  return item.kind === 'grammar' ? item.pattern : item.char;
}

/** The item in kana. A pattern's reading may have spaces between its words. */
export function readingOf(item: Item): string {
  if (item.kind === 'vocab') return item.kana;
  return item.kind === 'grammar' ? item.patternKana : item.char;
}

/** What the learner is asked to recall: a kana's sound, or the English meaning. */
export const meaningOf = (item: Item): string =>
  item.kind === 'kana' ? item.romaji : item.meaning;
export const levelOf = (item: Item): Level => (item.kind === 'kana' ? 'KANA' : item.level);

/** The reading to show beside the written form; empty when that is already kana. */
export function kanaBeside(item: Item): string {
  const reading = readingOf(item).replaceAll(' ', '');
  return reading === writtenForm(item) ? '' : reading;
}

/** Which of its pair a verb's partner is. The partner's own labels may name both, as 終わる's do. */
export const partnerLabelOf = ({
  pairLabel,
  partOfSpeech,
}: VocabItem): 'transitive' | 'intransitive' =>
  pairLabel ?? (partOfSpeech.includes('transitive') ? 'intransitive' : 'transitive');

/** A pattern's examples take turns. A word keeps its first, which shows the sense asked for. */
export const exampleInTurn = ({ kind, examples }: TaughtItem, turn: number): Example =>
  examples[kind === 'grammar' ? turn % examples.length : 0] ?? examples[0];
