import type { z } from 'zod';

import type { Level } from './levels';
import type { grammarItemSchema, kanaItemSchema, vocabItemSchema } from './schemas';

export const PARTS_OF_SPEECH = [
  'noun',
  'pronoun',
  'number',
  'counter',
  'godan-verb',
  'ichidan-verb',
  'irregular-verb',
  'suru-verb',
  'transitive',
  'intransitive',
  'i-adjective',
  'na-adjective',
  'no-adjective',
  'prenominal',
  'adverb',
  'conjunction',
  'interjection',
  'particle',
  'prefix',
  'suffix',
  'expression',
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export type VocabItem = z.infer<typeof vocabItemSchema>;
export type GrammarItem = z.infer<typeof grammarItemSchema>;
export type KanaItem = z.infer<typeof kanaItemSchema>;
export type Item = VocabItem | GrammarItem | KanaItem;

export const isVocab = (item: Item): item is VocabItem => 'kana' in item;
export const isGrammar = (item: Item): item is GrammarItem => 'pattern' in item;
export const isKana = (item: Item): item is KanaItem => 'char' in item;

/** The item as it is written on the front of its card. */
export function writtenForm(item: Item): string {
  if (isVocab(item)) return item.kanji ?? item.kana;
  return isGrammar(item) ? item.pattern : item.char;
}

/** The item in kana. A pattern's reading may have spaces between its words. */
export function readingOf(item: Item): string {
  if (isVocab(item)) return item.kana;
  return isGrammar(item) ? item.patternKana : item.char;
}

/** What the learner is asked to recall: a kana's sound, or the English meaning. */
export const meaningOf = (item: Item): string => (isKana(item) ? item.romaji : item.meaning);
export const levelOf = (item: Item): Level => (isKana(item) ? 'KANA' : item.level);

/** The reading to show beside the written form; empty when that is already kana. */
export function kanaBeside(item: Item): string {
  const reading = readingOf(item).replaceAll(' ', '');
  return reading === writtenForm(item) ? '' : reading;
}
