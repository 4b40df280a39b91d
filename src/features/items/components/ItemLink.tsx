import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { Pressable, View } from '@/components/primitives';
import { useOpenItem } from '@/features/items/hooks/useOpenItem';

const ROW = 'min-h-11 flex-row items-center gap-2 py-2';

/** A row about another item. It opens that item, where there is one and links are followed. */
export function ItemLink({ id, children }: { id?: string; children: ReactNode }) {
  const open = useOpenItem();
  if (!id || !open) return <View className={ROW}>{children}</View>;
  return (
    <Pressable role="link" onPress={() => open(id)} className={`${ROW} active:opacity-60`}>
      {children}
      <Icon glyph="onward" tone="muted" />
    </Pressable>
  );
}
