import type { BookmarkEditor } from '@/features/bookmarks/services/bookmarkEditor';
import { reportFailure } from '@/hooks/reportFailure';
import { serviceContext } from '@/hooks/serviceContext';

export const [BookmarksContext, useBookmarkEditor] = serviceContext<BookmarkEditor>();

export function useSetBookmark(): (itemId: string, isBookmarked: boolean) => void {
  const editor = useBookmarkEditor();
  return (itemId, isBookmarked) => editor.set(itemId, isBookmarked).catch(reportFailure);
}
