import { randomUUID } from 'node:crypto';

import type { Bookmark } from '@/domain/account/bookmarks';
import type { DeckFile } from '@/domain/content/decks';
import type { ReviewLog } from '@/domain/scheduling/records';

export const START = Date.UTC(2027, 2, 1, 11);
export const EDITOR_TOKEN = 'an-editor-token-for-tests';
/** As a rate limit. */
export const UNLIMITED = 100_000_000;

/** The fake and the test servers count it as published. */
export const SAMPLE_ITEM = 'word';

export const itemIds = (count: number, prefix = 'item'): string[] =>
  Array.from({ length: count }, (_, index) => `${prefix}-${index}`);

export const newEmail = (): string => `${randomUUID()}@example.com`;

export function aLog(values: Partial<ReviewLog> = {}): ReviewLog {
  return {
    id: randomUUID(),
    itemId: SAMPLE_ITEM,
    rating: 3,
    responseMs: 4000,
    flipped: false,
    reviewedAt: START,
    utcOffsetMin: 540,
    deviceId: 'phone',
    ...values,
  };
}

export function manyLogs(count: number, valuesOf: (index: number) => Partial<ReviewLog>) {
  return Array.from({ length: count }, (_, index) => aLog(valuesOf(index)));
}

export function aBookmark(values: Partial<Bookmark> = {}): Bookmark {
  return { itemId: SAMPLE_ITEM, createdAt: START, updatedAt: START, deleted: false, ...values };
}

export function aDeck(id: string, ids: string[], version = 1, romaji = 'a'): DeckFile {
  const items = ids.map((item) => ({ id: item, script: 'hiragana', char: 'あ', romaji }) as const);
  return { format: 1, id, level: 'KANA', version, kind: 'kana', items };
}
