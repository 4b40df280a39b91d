import type { z } from 'zod';

import type { bookmarkSchema } from './schemas';

export type Bookmark = z.infer<typeof bookmarkSchema>;

/** Newest first. */
export function bookmarkedIds(bookmarks: ReadonlyMap<string, Bookmark>): string[] {
  return [...bookmarks.values()]
    .filter(({ deleted }) => !deleted)
    .sort((a, b) => b.createdAt - a.createdAt)
    .map(({ itemId }) => itemId);
}
