import { GlyphButton } from '@/components/GlyphButton';
import { useSetBookmark } from '@/features/bookmarks/hooks/useSetBookmark';
import { useLearner } from '@/hooks/useLearner';
import { strings } from '@/strings';

export function BookmarkToggle({ itemId }: { itemId: string }) {
  const setBookmark = useSetBookmark();
  const isOn = useLearner(({ bookmarks }) => bookmarks.get(itemId)?.deleted === false);
  return (
    <GlyphButton
      glyph="bookmark"
      look={isOn ? 'solid' : 'plain'}
      label={isOn ? strings.item.removeBookmark : strings.item.addBookmark}
      onPress={() => setBookmark(itemId, !isOn)}
    />
  );
}
