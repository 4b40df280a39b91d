import { memo } from 'react';

import { DrawnLater } from '@/components/DrawnLater';
import { Panel } from '@/components/Panel';
import { Section } from '@/components/Section';
import type { Item } from '@/domain/content/items';
import { useAnswerHistory } from '@/features/items/hooks/useAnswerHistory';
import { useHasBeenInFront } from '@/hooks/useHasBeenInFront';
import { strings } from '@/strings';

import { ComparisonRows } from './Comparisons';
import { Counts } from './Counts';
import { Forms } from './Forms';
import { MemoryPanel } from './MemoryPanel';
import { Partner } from './Partner';
import { SameKanji } from './SameKanji';

const Sections = memo(function Sections({ item }: { item: Item }) {
  const word = item.kind === 'vocab' ? item : undefined;
  return (
    <>
      {word?.counts && <Counts item={word} />}
      {item.kind !== 'kana' && item.compare && (
        <Section title={strings.item.compare[item.kind]}>
          <Panel>
            <ComparisonRows comparisons={item.compare} />
          </Panel>
        </Section>
      )}
      {word?.pairId && <Partner verb={word} pairId={word.pairId} />}
      <MemoryPanel itemId={item.id} />
      {word && (
        <DrawnLater>
          <Forms item={word} />
          {word.kanji && <SameKanji word={word} />}
        </DrawnLater>
      )}
    </>
  );
});

/** They wait for the item's answers, and so are laid out once. */
function SectionsWithHistory({ item }: { item: Item }) {
  return useAnswerHistory(item.id) ? <Sections item={item} /> : null;
}

/** All that is under an item's entry, which shows first. */
export function ItemSections({ item }: { item: Item }) {
  return useHasBeenInFront() ? <SectionsWithHistory item={item} /> : null;
}
