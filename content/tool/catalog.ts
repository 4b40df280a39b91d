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

export const COLUMNS: Record<DeckKind, Columns> = {
  vocab: {
    required: ['word', 'reading', 'meaning', 'labels', 'example', 'translation'],
    optional: ['id', 'hint', 'romaji'],
  },
  grammar: {
    required: ['pattern', 'reading', 'meaning', 'structure', 'example', 'translation'],
    optional: ['id', 'hint'],
  },
  kana: { required: ['char', 'romaji'], optional: ['id'] },
};

export const PAIR_COLUMNS: Columns = { required: ['intransitive', 'transitive'], optional: [] };
