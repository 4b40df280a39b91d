import type { z } from 'zod';

import type {
  deckFileSchema,
  deckSchema,
  grammarRecordSchema,
  kanaRecordSchema,
  vocabRecordSchema,
  wordRecordSchema,
} from './schemas';

export const DECK_FORMAT = 1;

export const DECK_KINDS = ['vocab', 'grammar', 'kana'] as const;
export type DeckKind = (typeof DECK_KINDS)[number];

export type Deck = z.infer<typeof deckSchema>;

export type DeckFile = z.infer<typeof deckFileSchema>;

/** Items and their examples' words as a deck file holds them. */
export type VocabRecord = z.infer<typeof vocabRecordSchema>;
export type GrammarRecord = z.infer<typeof grammarRecordSchema>;
export type KanaRecord = z.infer<typeof kanaRecordSchema>;
export type WordRecord = z.infer<typeof wordRecordSchema>;
