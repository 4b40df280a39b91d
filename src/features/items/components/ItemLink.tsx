import { createContext, type ReactNode, use } from 'react';

import { Icon } from '@/components/Icon';
import { Pressable, View } from '@/components/primitives';
import { useScreens } from '@/hooks/navigation';

/** False where nothing may lead away, as in a round. */
export const FollowsLinksContext = createContext(true);

const ROW = 'min-h-11 flex-row items-center gap-2 py-2';

/** A row about another item. It opens that item, where there is one and links are followed. */
export function ItemLink({ id, children }: { id?: string; children: ReactNode }) {
  const screens = useScreens();
  if (!id || !use(FollowsLinksContext)) return <View className={ROW}>{children}</View>;
  return (
    <Pressable
      role="link"
      onPress={() => screens.push('item/[id]', { id })}
      className={`${ROW} active:opacity-60`}
    >
      {children}
      <Icon glyph="onward" tone="muted" />
    </Pressable>
  );
}
