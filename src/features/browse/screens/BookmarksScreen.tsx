import { useMemo } from 'react';

import { GlyphButton } from '@/components/GlyphButton';
import { Heading } from '@/components/Heading';
import { Notice, Waiting } from '@/components/Notice';
import { View } from '@/components/primitives';
import { Screen } from '@/components/Screen';
import { bookmarkedIds } from '@/domain/account/bookmarks';
import { writtenForm } from '@/domain/content/items';
import { LEVELS } from '@/domain/content/levels';
import { deckByItem } from '@/domain/content/shelf';
import { hasArrived } from '@/domain/study/learnerData';
import { useSetBookmark } from '@/features/bookmarks/hooks/useSetBookmark';
import { ItemList } from '@/features/browse/components/ItemList';
import { MissingLevels } from '@/features/decks/components/MissingLevels';
import { useItems } from '@/features/decks/hooks/useItems';
import { ItemRow } from '@/features/items/components/ItemRow';
import { goBack } from '@/hooks/navigation';
import { useLearner } from '@/hooks/useLearner';
import { strings } from '@/strings';

const { browse } = strings;

export function BookmarksScreen() {
  const setBookmark = useSetBookmark();
  const bookmarks = useLearner((data) => data.bookmarks);
  const decks = useLearner(({ shelf }) => deckByItem(shelf));
  const isKnown = useLearner(hasArrived);
  const ids = useMemo(() => bookmarkedIds(bookmarks), [bookmarks]);
  const items = useItems(ids);
  const levels = LEVELS.filter((level) => ids.some((id) => decks.get(id)?.latest.level === level));

  return (
    <Screen
      fixed
      header={
        <View className="pb-3">
          <Heading title={browse.bookmarks} onBack={goBack} />
        </View>
      }
    >
      <ItemList
        data={items}
        renderItem={({ item }) => (
          <View className="flex-row items-center border-b border-border">
            <ItemRow item={item} />
            <GlyphButton
              glyph="remove"
              label={browse.removeBookmark(writtenForm(item))}
              onPress={() => setBookmark(item.id, false)}
            />
          </View>
        )}
        ListHeaderComponent={
          <MissingLevels levels={levels} reasonFor={() => browse.bookmarksElsewhere} />
        }
        ListEmptyComponent={
          !isKnown ? (
            <Notice
              glyph="offline"
              title={browse.bookmarksAwaited}
              detail={browse.bookmarksAwaitedDetail}
            />
          ) : !items ? (
            <Waiting />
          ) : levels.length ? null : (
            <Notice glyph="bookmark" title={browse.noBookmarks} detail={browse.noBookmarksDetail} />
          )
        }
      />
    </Screen>
  );
}
