import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { Heading } from '@/components/Heading';
import { Waiting } from '@/components/Notice';
import { View } from '@/components/primitives';
import { Screen } from '@/components/Screen';
import type { DeckKind } from '@/domain/content/decks';
import type { Item } from '@/domain/content/items';
import type { Level } from '@/domain/content/levels';
import { decksOfLevel, type Shelf } from '@/domain/content/shelf';
import { AbsentLevels } from '@/features/browse/components/AbsentLevels';
import { Filters, JLPT_LEVELS, type LevelFilter } from '@/features/browse/components/Filters';
import { ItemList } from '@/features/browse/components/ItemList';
import { NoMatches } from '@/features/browse/components/NoMatches';
import { SearchField } from '@/features/browse/components/SearchField';
import { usePages } from '@/features/browse/hooks/usePages';
import { useSearch } from '@/features/browse/hooks/useSearch';
import { useItems } from '@/features/decks/hooks/useItems';
import { ItemPrefetch } from '@/features/items/components/ItemPrefetch';
import { ItemRow } from '@/features/items/components/ItemRow';
import { useLearner } from '@/hooks/useLearner';
import { strings } from '@/strings';

const { browse } = strings;
const KANA_LEVELS = ['KANA'] as const;

const OPENING_ROWS = 20;
/** The list lays out every row that it is given, and there are thousands. */
const ROWS_AT_A_TIME = 100;

/** The first words of the list, which can show while the other decks are still being read. */
function openingIds(shelf: Shelf): string[] {
  const deck = JLPT_LEVELS.flatMap((level) => decksOfLevel(shelf, level)).find(
    ({ latest, installed }) => installed && latest.kind === 'vocab',
  );
  return deck?.itemIds.slice(0, OPENING_ROWS) ?? [];
}

function renderRow({ item }: { item: Item }) {
  return (
    <View className="border-b border-border">
      <ItemRow item={item}>
        <Copy variant="caption" tone="muted">
          {item.kind === 'kana' ? strings.item.captions[item.script] : item.level}
        </Copy>
      </ItemRow>
    </View>
  );
}

const Title = memo(function Title() {
  return (
    <Heading title={browse.title}>
      <Button
        compact
        look="tinted"
        glyph="bookmark"
        label={browse.bookmarks}
        onPress={() => router.push('/bookmarks')}
      />
    </Heading>
  );
});

export function BrowseScreen() {
  const [kind, setKind] = useState<DeckKind>('vocab');
  const [filter, setFilter] = useState<LevelFilter>('all');
  const [query, setQuery] = useState('');
  const shelf = useLearner((data) => data.shelf);
  const isSearching = query.trim() !== '';
  const opening = useItems(openingIds(shelf));
  const isOpening = !isSearching && kind === 'vocab' && filter === 'all';
  // Reading every deck would hold up the first rows.
  const hasRows = useDeferredValue(opening !== undefined, false);
  const all = useItems(undefined, hasRows || !isOpening);
  const found = useSearch(all, query) ?? (isOpening ? opening : undefined);

  const levels = useMemo<readonly Level[]>(
    () => (kind === 'kana' ? KANA_LEVELS : filter === 'all' ? JLPT_LEVELS : [filter]),
    [kind, filter],
  );
  const listed = useMemo(
    () =>
      found?.filter(
        (item) =>
          item.kind === kind && (item.kind === 'kana' || filter === 'all' || item.level === filter),
      ),
    [found, kind, filter],
  );
  const listName = `${kind} ${filter} ${query}`;
  const { rows, showMore } = usePages(listed, ROWS_AT_A_TIME, listName);

  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [listName]);

  const showAllOf = (other: DeckKind): void => {
    setKind(other);
    setFilter('all');
  };
  const downloads = <AbsentLevels levels={levels} />;
  return (
    <Screen
      inTabs
      fixed
      takesTyping
      header={
        <View className="gap-2 py-2">
          <Title />
          <SearchField query={query} onChange={setQuery} />
          <Filters kind={kind} filter={filter} onKind={setKind} onFilter={setFilter} />
        </View>
      }
    >
      <ItemList
        ref={list}
        data={rows}
        onEndReached={showMore}
        renderItem={renderRow}
        ListHeaderComponent={isSearching ? null : downloads}
        ListEmptyComponent={
          !found ? (
            <Waiting />
          ) : isSearching ? (
            <NoMatches kind={kind} filter={filter} elsewhere={found} onShow={showAllOf} />
          ) : null
        }
        ListFooterComponent={isSearching ? <View className="pt-3">{downloads}</View> : null}
      />
      {all && opening?.[0] && <ItemPrefetch id={opening[0].id} />}
    </Screen>
  );
}
