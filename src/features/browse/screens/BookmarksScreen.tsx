import { useMemo } from 'react';

import { GlyphButton } from '@/components/GlyphButton';
import { Heading } from '@/components/Heading';
import { Notice, Waiting } from '@/components/Notice';
import { Box } from '@/components/primitives';
import { Screen } from '@/components/Screen';
import { bookmarkedIds } from '@/domain/account/bookmarks';
import { writtenForm } from '@/domain/content/items';
import { LEVELS } from '@/domain/content/levels';
import { deckByItem } from '@/domain/content/shelf';
import { ItemList } from '@/features/browse/components/ItemList';
import { MissingLevels } from '@/features/decks/components/MissingLevels';
import { useItems } from '@/features/decks/hooks/useItems';
import { ItemRow } from '@/features/items/components/ItemRow';
import { useAccount, useLearner } from '@/features/shell/hooks/useSession';
import { goBack } from '@/features/shell/navigation';
import { reportFailure } from '@/features/shell/reportFailure';
import { strings } from '@/strings';

const { browse } = strings;

export function BookmarksScreen() {
  const account = useAccount();
  const bookmarks = useLearner((data) => data.bookmarks);
  const decks = useLearner(({ shelf }) => deckByItem(shelf));
  const ids = useMemo(() => bookmarkedIds(bookmarks), [bookmarks]);
  const items = useItems(ids);
  const levels = LEVELS.filter((level) => ids.some((id) => decks.get(id)?.latest.level === level));

  return (
    <Screen
      fixed
      header={
        <Box className="pb-3">
          <Heading title={browse.bookmarks} onBack={goBack} />
        </Box>
      }
    >
      <ItemList
        data={items}
        renderItem={({ item }) => (
          <Box className="flex-row items-center border-b border-border">
            <ItemRow item={item} />
            <GlyphButton
              glyph="remove"
              label={browse.removeBookmark(writtenForm(item))}
              onPress={() => account.setBookmarked(item.id, false).catch(reportFailure)}
            />
          </Box>
        )}
        ListHeaderComponent={
          <MissingLevels levels={levels} reasonFor={() => browse.bookmarksElsewhere} />
        }
        ListEmptyComponent={
          !items ? (
            <Waiting />
          ) : levels.length ? null : (
            <Notice glyph="bookmark" title={browse.noBookmarks} detail={browse.noBookmarksDetail} />
          )
        }
      />
    </Screen>
  );
}
