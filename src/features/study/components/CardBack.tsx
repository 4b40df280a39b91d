import { View } from '@/components/primitives';
import type { Item } from '@/domain/content/items';
import { ItemAnswer } from '@/features/items/components/ItemAnswer';
import { useIsShortScreen } from '@/features/study/hooks/useIsShortScreen';
import type { ReadingAids } from '@/features/study/hooks/useReadingAids';

import type { Mark } from './CardCaption';

interface Props {
  item: Item;
  mark?: Mark;
  exampleTurn: number;
  aids: ReadingAids;
}

/** A new card is taught whole. So is a tricky one, unless it has rivals to be set beside. */
export function CardBack({ item, mark, exampleTurn, aids }: Props) {
  const showsRivals = mark === 'tricky' && item.kind !== 'kana' && item.compare !== undefined;
  const isShort = useIsShortScreen();
  // Not centred, or opening one of its parts would move the rest from under the finger.
  return (
    <View className={isShort ? '' : 'pt-6'}>
      <ItemAnswer
        item={item}
        exampleTurn={exampleTurn}
        whole={mark === 'new' || (mark === 'tricky' && !showsRivals)}
        comparisonsFirst={showsRivals}
        showsFurigana={aids.showsFurigana}
        showsRomaji={aids.showsRomaji}
      />
    </View>
  );
}
