import type { DeckKind } from '@/domain/content/decks';
import { type Level, LEVELS } from '@/domain/content/levels';

import type { Columns } from './sheet';

export interface DeckIdentity {
  id: string;
  level: Level;
  kind: DeckKind;
}

/** Every deck, in teaching order. Its id is also the name of its source folder. */
export const DECKS: readonly DeckIdentity[] = LEVELS.flatMap((level): DeckIdentity[] =>
  level === 'KANA'
    ? [{ id: 'kana', level, kind: 'kana' }]
    : (['vocab', 'grammar'] as const).map((kind) => ({
        id: `${level.toLowerCase()}-${kind}`,
        level,
        kind,
      })),
);

const DEPTH = ['register', 'spellings', 'note'];

export const COLUMNS: Record<DeckKind, Columns> = {
  vocab: {
    required: ['word', 'reading', 'meaning', 'labels', 'example', 'translation'],
    optional: ['id', 'hint', 'romaji', ...DEPTH, 'particles', 'forms', 'counts'],
  },
  grammar: {
    required: ['pattern', 'reading', 'meaning', 'structure', 'example', 'translation'],
    optional: ['id', 'hint', ...DEPTH, 'example2', 'translation2', 'example3', 'translation3'],
  },
  kana: { required: ['char', 'romaji'], optional: ['id', 'word', 'meaning', 'lookalikes', 'tip'] },
};

const RULING = ['reading', 'meaning', 'here'];

/** What `sources` holds beside the decks: under each name, one sheet or a folder of them. */
export const SIDE_SHEETS = {
  'verb-pairs': { required: ['intransitive', 'transitive'], optional: [] },
  senses: { required: ['word', 'meaning', 'labels', 'example', 'translation'], optional: ['id'] },
  compare: { required: ['item', 'other', 'difference'], optional: ['id', 'otherid'] },
  glossary: { required: ['word', 'reading', 'labels', 'meaning'], optional: [] },
  'word-defaults': { required: ['written', 'word'], optional: RULING },
  'word-choices': {
    required: ['sentence', 'written', 'word'],
    optional: [...RULING, 'occurrence'],
  },
} satisfies Record<string, Columns>;
export type SideSheet = keyof typeof SIDE_SHEETS;
