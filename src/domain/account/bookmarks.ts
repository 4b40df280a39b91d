import { z } from 'zod';

import { idSchema } from '@/domain/content/items';
import { instantSchema } from '@/domain/scheduling/records';

export const bookmarkSchema = z.object({
  itemId: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

/** Newest first. */
export function bookmarkedIds(bookmarks: ReadonlyMap<string, Bookmark>): string[] {
  return [...bookmarks.values()]
    .filter(({ deleted }) => !deleted)
    .sort((a, b) => b.createdAt - a.createdAt)
    .map(({ itemId }) => itemId);
}
