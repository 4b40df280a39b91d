import { z } from 'zod';

import { DECK_KINDS } from './decks';
import { PARTS_OF_SPEECH } from './items';
import { LEVELS } from './levels';

export const levelSchema = z.enum(LEVELS);

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

const text = z.string().min(1).max(400);

const taught = {
  id: idSchema,
  level: levelSchema,
  meaning: text,
  /** Tells apart two items that show the same front. */
  hint: text.optional(),
  exampleJa: text,
  exampleRuby: text,
  exampleEn: text,
};

export const vocabItemSchema = z.object({
  ...taught,
  kanji: text.optional(),
  kana: text,
  romaji: text,
  partOfSpeech: z.array(z.enum(PARTS_OF_SPEECH)).min(1),
  plainForm: text.optional(),
  /** The verb's transitive or intransitive partner. */
  pairId: idSchema.optional(),
});

export const grammarItemSchema = z.object({
  ...taught,
  pattern: text,
  patternKana: text,
  structure: text,
});

export const kanaItemSchema = z.object({
  id: idSchema,
  script: z.enum(['hiragana', 'katakana']),
  char: text,
  romaji: text,
});

const identity = { id: idSchema, level: levelSchema, version: z.int().min(1).max(1_000_000) };

export const deckSchema = z.object({
  ...identity,
  kind: z.enum(DECK_KINDS),
  itemCount: z.int().nonnegative(),
  sizeBytes: z.int().nonnegative(),
});

const header = { format: z.literal(1), ...identity };

export const deckFileSchema = z.discriminatedUnion('kind', [
  z.object({ ...header, kind: z.literal('vocab'), items: z.array(vocabItemSchema) }),
  z.object({ ...header, kind: z.literal('grammar'), items: z.array(grammarItemSchema) }),
  z.object({ ...header, kind: z.literal('kana'), items: z.array(kanaItemSchema) }),
]);

/** As the editor's tool and the server exchange them. */
export const deckFilesSchema = z.object({ decks: z.array(deckFileSchema) });
