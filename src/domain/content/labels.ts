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

/** A word or pattern without one is neutral. */
export const REGISTERS = ['casual', 'formal', 'written', 'honorific', 'humble'] as const;
export type Register = (typeof REGISTERS)[number];

/** What a word of a sentence can be: a part of speech, or something that no word card is. */
export const WORD_LABELS = [...PARTS_OF_SPEECH, 'name', 'copula', 'helper', 'pattern'] as const;
export type WordLabel = (typeof WORD_LABELS)[number];
