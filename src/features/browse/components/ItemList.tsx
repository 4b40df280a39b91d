import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { RefAttributes } from 'react';

import type { Item } from '@/domain/content/items';
import { GUTTER } from '@/theme/sizes';

const PADDING = { paddingHorizontal: GUTTER, paddingBottom: GUTTER };
const idOf = ({ id }: Item): string => id;

export function ItemList(list: FlashListProps<Item> & RefAttributes<FlashListRef<Item>>) {
  return (
    <FlashList
      drawDistance={80}
      keyExtractor={idOf}
      contentContainerStyle={PADDING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // New results start at the top, wherever the old ones have moved to.
      maintainVisibleContentPosition={{ disabled: true }}
      {...list}
    />
  );
}
