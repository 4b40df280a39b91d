import type { z } from 'zod';

import type { deckFileSchema, deckSchema } from './schemas';

export const DECK_KINDS = ['vocab', 'grammar', 'kana'] as const;
export type DeckKind = (typeof DECK_KINDS)[number];

export type Deck = z.infer<typeof deckSchema>;

export type DeckFile = z.infer<typeof deckFileSchema>;
