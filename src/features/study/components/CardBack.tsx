import { View } from '@/components/primitives';
import type { Item } from '@/domain/content/items';
import { Comparisons } from '@/features/items/components/Comparisons';
import { ItemAnswer } from '@/features/items/components/ItemAnswer';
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
  return (
    <View className="gap-3">
      <ItemAnswer
        item={item}
        exampleTurn={exampleTurn}
        whole={mark === 'new' || (mark === 'tricky' && !showsRivals)}
        withoutComparisons={showsRivals}
        showsFurigana={aids.showsFurigana}
        showsRomaji={aids.showsRomaji}
      />
      {showsRivals && <Comparisons item={item} />}
    </View>
  );
}
