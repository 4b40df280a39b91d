import { Copy } from '@/components/Copy';
import { View } from '@/components/primitives';
import type { Comparison, Item } from '@/domain/content/items';
import { strings } from '@/strings';

import { ItemLink } from './ItemLink';
import { Spelling } from './ItemRow';
import { Prose } from './Prose';

/** Drawn from the item's own record, so the other's level need not be on the device. */
export function ComparisonRows({ comparisons }: { comparisons: readonly Comparison[] }) {
  return (
    <View role="list">
      {comparisons.map(({ id, level, name, reading, meaning, difference }, index) => {
        const kana = reading.replaceAll(' ', '');
        return (
          <View key={id} role="listitem" className={index ? 'border-t border-border' : ''}>
            <ItemLink id={id}>
              <View className="flex-1 gap-0.5">
                <Spelling written={name} reading={kana === name ? '' : kana} aside={level} />
                <Copy variant="secondary" tone="muted">
                  {meaning}
                </Copy>
                <Prose text={difference} />
              </View>
            </ItemLink>
          </View>
        );
      })}
    </View>
  );
}

/** The items that learners mix up with this one, and how to choose. */
export function Comparisons({ item }: { item: Item }) {
  if (item.kind === 'kana' || !item.compare?.length) return null;
  return (
    <View className="border-t border-border pt-3">
      <Copy variant="label" tone="muted">
        {strings.item.compare[item.kind]}
      </Copy>
      <ComparisonRows comparisons={item.compare} />
    </View>
  );
}
