import { itemIdOf, withValues } from '@/domain/collections';
import type { Clock } from '@/domain/ports/platform';
import { editStamp } from '@/domain/sync/lastWrite';
import type { Learner } from '@/state/learner';

export class BookmarkEditor {
  constructor(
    private readonly learner: Learner,
    private readonly clock: Clock,
    private readonly onEdit: () => void,
  ) {}

  async set(itemId: string, isBookmarked: boolean): Promise<void> {
    await this.learner.update(({ bookmarks }) => {
      const replaced = bookmarks.get(itemId);
      const now = this.clock.now();
      const createdAt = replaced && !isBookmarked ? replaced.createdAt : now;
      const bookmark = {
        itemId,
        createdAt,
        updatedAt: editStamp(replaced?.updatedAt, now),
        deleted: !isBookmarked,
        unsent: true as const,
      };
      return { bookmarks: withValues(bookmarks, [bookmark], itemIdOf) };
    });
    this.onEdit();
  }
}
