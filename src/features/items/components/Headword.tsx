import { useWindowDimensions } from 'react-native';

import { Ruby } from '@/components/Ruby';
import { type Item, writtenForm } from '@/domain/content/items';
import { itemRuby } from '@/domain/japanese/ruby';
import { COLUMN_WIDTH, GUTTER } from '@/theme/sizes';

const SMALLEST = 26;
/** The screen's gutters and a panel's padding, with room for a reading wider than its kanji. */
const MARGINS = 5 * GUTTER;

interface Props {
  item: Item;
  /** The size of a word that fits. A longer one shrinks, and the longest wrap. */
  largest: number;
  hidesReading?: boolean;
}

export function Headword({ item, largest, hidesReading }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const written = writtenForm(item);
  const fitting = (Math.min(width, COLUMN_WIDTH) - MARGINS) / written.length;
  const size = Math.floor(
    Math.max(
      SMALLEST * fontScale,
      Math.min(largest * (item.kind === 'kana' ? 1.75 : fontScale), fitting),
    ),
  );
  // A word too long for one line may break at any kana.
  const parts = itemRuby(item).flatMap((part) =>
    part.reading || size <= fitting ? part : [...part.text].map((text) => ({ ...part, text })),
  );
  return <Ruby words={[parts]} size={size} hidesReadings={hidesReading} />;
}
