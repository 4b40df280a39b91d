import type { ReactNode } from 'react';

import { Copy } from '@/components/Copy';
import { View } from '@/components/primitives';
import { exampleInTurn, type Item, meaningOf } from '@/domain/content/items';
import { itemRomaji } from '@/domain/japanese/itemRomaji';
import { Example } from '@/features/items/components/Example';
import { WordWithReading } from '@/features/items/components/ItemRow';
import { Meaning } from '@/features/items/components/Meaning';
import type { ReadingAids } from '@/features/study/hooks/useReadingAids';
import { strings } from '@/strings';

interface Props {
  item: Item;
  /** Absent to leave the example out. */
  exampleTurn?: number;
  aids: ReadingAids;
  /** Shown at the end of the word's line. */
  children: ReactNode;
}

function detailOf(item: Item): string | undefined {
  if (item.kind === 'grammar') return item.structure;
  if (item.kind === 'kana') return item.word && Object.values(item.word).join(' · ');
  return item.partOfSpeech.map((label) => strings.partsOfSpeech[label].name).join(' · ');
}

/** A card in brief, as blocks of full width, the most needed first. No word crowds out its meaning. */
export function StripEntry({ item, exampleTurn, aids, children }: Props) {
  const detail = detailOf(item);
  return (
    <>
      <View className="w-full">
        <View className="flex-row items-start justify-between gap-x-2">
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            <WordWithReading brief item={item} />
            {aids.showsRomaji && item.kind !== 'kana' && (
              <Copy variant="secondary" tone="muted" className="line-clamp-1 italic">
                {itemRomaji(item)}
              </Copy>
            )}
          </View>
          {children}
        </View>
        <Meaning variant="strong" text={meaningOf(item)} />
      </View>
      {detail && (
        <Copy
          japanese={item.kind !== 'vocab'}
          variant={item.kind === 'vocab' ? 'caption' : 'secondary'}
          tone="muted"
          className="w-full"
        >
          {detail}
        </Copy>
      )}
      {item.kind !== 'kana' && exampleTurn !== undefined && (
        <View className="w-full pt-1">
          <Example
            example={exampleInTurn(item, exampleTurn)}
            look="compact"
            showsFurigana={aids.showsFurigana}
            showsRomaji={aids.showsRomaji}
          />
        </View>
      )}
    </>
  );
}
