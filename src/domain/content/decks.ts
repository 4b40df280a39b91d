import { z } from 'zod';

import { grammarItemSchema, idSchema, kanaItemSchema, vocabItemSchema } from './items';
import { levelSchema } from './levels';

export const DECK_KINDS = ['vocab', 'grammar', 'kana'] as const;
export type DeckKind = (typeof DECK_KINDS)[number];

const identity = { id: idSchema, level: levelSchema, version: z.int().min(1).max(1_000_000) };

export const deckSchema = z.object({
  ...identity,
  kind: z.enum(DECK_KINDS),
  itemCount: z.int().nonnegative(),
  sizeBytes: z.int().nonnegative(),
});
export type Deck = z.infer<typeof deckSchema>;

const header = { format: z.literal(1), ...identity };
export const deckFileSchema = z.discriminatedUnion('kind', [
  z.object({ ...header, kind: z.literal('vocab'), items: z.array(vocabItemSchema) }),
  z.object({ ...header, kind: z.literal('grammar'), items: z.array(grammarItemSchema) }),
  z.object({ ...header, kind: z.literal('kana'), items: z.array(kanaItemSchema) }),
]);
export type DeckFile = z.infer<typeof deckFileSchema>;
