import type { SentenceForm } from '@/domain/japanese/forms';

import type { WordRecord } from './decks';
import type { Example } from './items';
import type { WordLabel } from './labels';

export interface ExplainedWord {
  /** As it stands in the sentence. */
  text: string;
  reading: string;
  dictionaryForm: string;
  dictionaryReading: string;
  label: WordLabel;
  /** What it means in this sentence. */
  meaning: string;
  /** The steps from the dictionary form, in order: 言われました is passive, then polite past. */
  forms: SentenceForm[];
  /** Its card, which may be in a level that is not on the device. */
  itemId?: string;
}

export function toWordRecord(word: ExplainedWord): WordRecord {
  const { text, reading, dictionaryForm, dictionaryReading } = word;
  const unless = (same: string, value: string): string => (value === same ? '' : value);
  return [
    text,
    unless(text, reading),
    unless(text, dictionaryForm),
    unless(reading, dictionaryReading),
    word.label,
    word.meaning,
    word.forms,
    word.itemId ?? '',
  ];
}

function fromWordRecord(record: WordRecord): ExplainedWord {
  const [text, reading, dictionaryForm, dictionaryReading, label, meaning, forms, itemId] = record;
  return {
    text,
    reading: reading || text,
    dictionaryForm: dictionaryForm || text,
    dictionaryReading: dictionaryReading || reading || text,
    label,
    meaning,
    forms,
    itemId: itemId || undefined,
  };
}

/** The sentence's words in order, without most particles and any word that could not be settled. */
export const wordByWord = ({ wordIndexes = [], wordTable = [] }: Example): ExplainedWord[] =>
  wordIndexes.flatMap((index) => {
    const record = wordTable[index];
    return record ? fromWordRecord(record) : [];
  });
