import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { Heading } from '@/components/Heading';
import { Notice, Waiting } from '@/components/Notice';
import { View } from '@/components/primitives';
import { Screen } from '@/components/Screen';
import type { DeckKind } from '@/domain/content/decks';
import { type Item, levelOf } from '@/domain/content/items';
import type { Level } from '@/domain/content/levels';
import { decksOfLevel, type Shelf } from '@/domain/content/shelf';
import { createSearch } from '@/domain/japanese/search';
import { Filters, JLPT_LEVELS, type LevelFilter } from '@/features/browse/components/Filters';
import { ItemList } from '@/features/browse/components/ItemList';
import { SearchField } from '@/features/browse/components/SearchField';
import { MissingLevels } from '@/features/decks/components/MissingLevels';
import { useItems } from '@/features/decks/hooks/useItems';
import { ItemRow } from '@/features/items/components/ItemRow';
import { AwaitingSchedule } from '@/features/sync/components/AwaitingSchedule';
import { useLearner } from '@/hooks/useLearner';
import { strings } from '@/strings';

const { browse } = strings;
const KANA_LEVELS = ['KANA'] as const;

const OPENING_ROWS = 20;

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

export function BrowseScreen() {
  const [kind, setKind] = useState<DeckKind>('vocab');
  const [filter, setFilter] = useState<LevelFilter>('all');
  const [query, setQuery] = useState('');
  const shelf = useLearner((data) => data.shelf);
  const isSearching = query.trim() !== '';
  const opening = useItems(openingIds(shelf));
  const all = useItems();
  const items = all ?? (isSearching || kind !== 'vocab' || filter !== 'all' ? undefined : opening);

  const levels = useMemo<readonly Level[]>(
    () => (kind === 'kana' ? KANA_LEVELS : filter === 'all' ? JLPT_LEVELS : [filter]),
    [kind, filter],
  );
  const listed = useMemo(
    () => (items ?? []).filter((item) => item.kind === kind && levels.includes(levelOf(item))),
    [items, kind, levels],
  );
  const search = useMemo(() => createSearch(listed), [listed]);
  const shown = useMemo(
    () => (isSearching ? search(query) : listed),
    [isSearching, search, query, listed],
  );

  const list = useRef<FlashListRef<Item>>(null);
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [query, kind, filter],
  );

  const downloads = shelf.length ? <MissingLevels levels={levels} /> : <AwaitingSchedule />;
  return (
    <Screen
      inTabs
      fixed
      header={
        <View className="gap-2 py-2">
          <Heading title={browse.title}>
            <Button
              compact
              look="tinted"
              glyph="bookmark"
              label={browse.bookmarks}
              onPress={() => router.push('/bookmarks')}
            />
          </Heading>
          <SearchField query={query} onChange={setQuery} onFocus={search.prepare} />
          <Filters kind={kind} filter={filter} onKind={setKind} onFilter={setFilter} />
        </View>
      }
    >
      <ItemList
        ref={list}
        data={shown}
        renderItem={renderRow}
        ListHeaderComponent={isSearching ? null : downloads}
        ListEmptyComponent={
          !items ? (
            <Waiting />
          ) : isSearching ? (
            <Notice glyph="search" title={browse.noMatches} detail={browse.noMatchesDetail} />
          ) : null
        }
        ListFooterComponent={isSearching ? <View className="pt-3">{downloads}</View> : null}
      />
    </Screen>
  );
}
