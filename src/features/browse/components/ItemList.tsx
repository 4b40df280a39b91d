import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Activity, type RefAttributes, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import type { Item } from '@/domain/content/items';
import { GUTTER } from '@/theme/sizes';

const PADDING = { paddingHorizontal: GUTTER, paddingBottom: GUTTER };
const idOf = ({ id }: Item): string => id;

/**
 * A list that is asleep throws if it loses a row in view, so it keeps its rows until it has woken.
 * It wakes in an effect, so the new rows must wait for the render after.
 */
function useHeldWhile<Rows>(isAsleep: boolean, rows: Rows): Rows {
  const [held, setHeld] = useState<{ rows: Rows } | null>(null);
  if (isAsleep && !held) setHeld({ rows });
  useEffect(() => (isAsleep ? () => setHeld(null) : undefined), [isAsleep]);
  return held ? held.rows : rows;
}

export function ItemList(list: FlashListProps<Item> & RefAttributes<FlashListRef<Item>>) {
  // In a browser a covered screen has no size. A list left awake would measure every row as empty,
  // and lose its place.
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  const data = useHeldWhile(isCovered, list.data);
  return (
    <Activity mode={isCovered ? 'hidden' : 'visible'}>
      <FlashList
        drawDistance={80}
        keyExtractor={idOf}
        contentContainerStyle={PADDING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // New results start at the top, wherever the old ones have moved to.
        maintainVisibleContentPosition={{ disabled: true }}
        {...list}
        data={data}
      />
    </Activity>
  );
}
