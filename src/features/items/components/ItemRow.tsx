import type { ReactNode } from 'react';

import { Copy } from '@/components/Copy';
import { View, Pressable } from '@/components/primitives';
import { type Item, kanaBeside, meaningOf, writtenForm } from '@/domain/content/items';
import { useScreens } from '@/hooks/navigation';

interface SpellingProps {
  written: string;
  reading: string;
  /** A level or a label, in small print. */
  aside?: string;
  /** Cuts the word and its reading to a line each. */
  brief?: boolean;
}

/** A word, and beside it any reading. */
export function Spelling({ written, reading, aside, brief }: SpellingProps) {
  const clamp = brief ? 'line-clamp-1' : '';
  return (
    <View className="shrink flex-row flex-wrap items-baseline gap-x-2">
      <Copy japanese variant="large" className={clamp}>
        {written}
      </Copy>
      {reading !== '' && (
        <Copy japanese variant="secondary" tone="muted" className={clamp}>
          {reading}
        </Copy>
      )}
      {aside && (
        <Copy variant="caption" tone="muted">
          {aside}
        </Copy>
      )}
    </View>
  );
}

export function WordWithReading({ item, brief }: { item: Item; brief?: boolean }) {
  return <Spelling written={writtenForm(item)} reading={kanaBeside(item)} brief={brief} />;
}

/** Opens the item. `children` are shown at the end of the row. */
export function ItemRow({ item, children }: { item: Item; children?: ReactNode }) {
  const screens = useScreens();
  return (
    <Pressable
      role="link"
      onPress={() => screens.push('item/[id]', { id: item.id })}
      className="min-h-14 shrink grow flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <View className="flex-1">
        <WordWithReading item={item} />
        <Copy variant="secondary" tone="muted" className="line-clamp-2">
          {meaningOf(item)}
        </Copy>
      </View>
      {children}
    </Pressable>
  );
}
