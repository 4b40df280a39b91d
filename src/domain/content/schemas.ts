import { z } from 'zod';

import { FORM_RULES, SENTENCE_FORMS } from '@/domain/japanese/forms';

import { DECK_FORMAT, DECK_KINDS } from './decks';
import { PARTS_OF_SPEECH, REGISTERS, WORD_LABELS } from './labels';
import { LEVELS } from './levels';

export const levelSchema = z.enum(LEVELS);

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

export const MAX_TEXT_LENGTH = 400;
const textOrEmpty = z.string().max(MAX_TEXT_LENGTH);
const text = textOrEmpty.min(1);
const partOfSpeech = z.array(z.enum(PARTS_OF_SPEECH)).min(1);

/**
 * A word of some example: as it stands and its reading, its dictionary form and that one's reading,
 * label, meaning, forms and card. A reading or dictionary form that adds nothing is empty. Decks
 * have thousands, so they are not objects.
 */
export const wordRecordSchema = z.tuple([
  text,
  textOrEmpty,
  textOrEmpty,
  textOrEmpty,
  z.enum(WORD_LABELS),
  text,
  z.array(z.enum(SENTENCE_FORMS)),
  idSchema.or(z.literal('')),
]);

const example = {
  exampleRuby: text,
  exampleEn: text,
  /** Places in the deck's `words`. */
  exampleWords: z.array(z.int().nonnegative()).optional(),
};

// The server hashes a file with its keys in this order, so released keys must keep theirs.
const taught = {
  id: idSchema,
  level: levelSchema,
  meaning: text,
  /** Tells apart two items that show the same front. */
  hint: text.optional(),
  /** The hint, annotated like a sentence. The studied word has no reading. */
  hintRuby: text.optional(),
  exampleJa: text,
  ...example,
  register: z.array(z.enum(REGISTERS)).optional(),
  spellings: z.array(text).optional(),
  note: text.optional(),
  compare: z
    .array(
      z.object({
        id: idSchema,
        level: levelSchema,
        name: text,
        reading: text,
        meaning: text,
        difference: text,
      }),
    )
    .optional(),
};

export const vocabRecordSchema = z.object({
  ...taught,
  kanji: text.optional(),
  kana: text,
  romaji: text,
  partOfSpeech,
  plainForm: text.optional(),
  /** The verb's transitive or intransitive partner, and which of the two that is. */
  pairId: idSchema.optional(),
  pairLabel: z.enum(['transitive', 'intransitive']).optional(),
  /** The first repeats the word's own example. */
  senses: z.array(z.object({ meaning: text, partOfSpeech, ...example })).optional(),
  /** What goes directly before the word, such as 〜に. */
  particles: z.array(text).optional(),
  forms: z.array(z.enum(FORM_RULES)).optional(),
  /** A counter's readings for one to ten and "how many". */
  counts: z.array(z.array(text)).length(11).optional(),
});

export const grammarRecordSchema = z.object({
  ...taught,
  pattern: text,
  patternKana: text,
  structure: text,
  moreExamples: z.array(z.object(example)).optional(),
});

export const kanaRecordSchema = z.object({
  id: idSchema,
  script: z.enum(['hiragana', 'katakana']),
  char: text,
  romaji: text,
  /** A word that uses it. */
  word: z.object({ kana: text, romaji: text, meaning: text }).optional(),
  lookalikes: z.array(z.object({ char: text, romaji: text })).optional(),
  /** How to tell it from them. */
  tip: text.optional(),
});

const identity = { id: idSchema, level: levelSchema, version: z.int().min(1).max(1_000_000) };

export const deckSchema = z.object({
  ...identity,
  kind: z.enum(DECK_KINDS),
  itemCount: z.int().nonnegative(),
  sizeBytes: z.int().nonnegative(),
});

const header = { format: z.literal(DECK_FORMAT), ...identity };
const words = z.array(wordRecordSchema).optional();

export const deckFileSchema = z.discriminatedUnion('kind', [
  z.object({ ...header, kind: z.literal('vocab'), items: z.array(vocabRecordSchema), words }),
  z.object({ ...header, kind: z.literal('grammar'), items: z.array(grammarRecordSchema), words }),
  z.object({ ...header, kind: z.literal('kana'), items: z.array(kanaRecordSchema) }),
]);

/** As the editor's tool and the server exchange them. */
export const deckFilesSchema = z.object({ decks: z.array(deckFileSchema) });
