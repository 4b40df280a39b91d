import { useMemo, useState } from 'react';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { Panel } from '@/components/Panel';
import { View } from '@/components/primitives';
import { Section } from '@/components/Section';
import { deckByItem } from '@/domain/content/shelf';
import type { LearnerData } from '@/domain/study/learnerData';
import { poolOf } from '@/domain/study/selection';
import { TRICKY_MISSES, trickyCards } from '@/domain/study/tricky';
import { useItems } from '@/features/decks/hooks/useItems';
import { ItemPrefetch } from '@/features/items/components/ItemPrefetch';
import { ItemRow } from '@/features/items/components/ItemRow';
import { useLiveView } from '@/hooks/useLiveView';
import { strings } from '@/strings';

const text = strings.tricky;
const AT_FIRST = 5;
const AT_A_TIME = 20;

function trickyIn(data: LearnerData) {
  const all = trickyCards(poolOf(data));
  const decks = deckByItem(data.shelf);
  const here = all.filter(({ itemId }) => decks.get(itemId)?.installed);
  return { here, elsewhere: all.length - here.length };
}

export function TrickyCards() {
  const { here, elsewhere } = useLiveView(trickyIn);
  const [limit, setLimit] = useState(AT_FIRST);
  const misses = useMemo(
    () => new Map(here.slice(0, limit).map(({ itemId, lapses }) => [itemId, lapses])),
    [here, limit],
  );
  const items = useItems([...misses.keys()]) ?? [];
  if (!here.length && !elsewhere) return null;

  const more = Math.min(here.length - limit, AT_A_TIME);
  return (
    <Section title={text.title}>
      <Panel>
        <Copy variant="secondary" tone="muted">
          {text.detail(TRICKY_MISSES)}
        </Copy>
        <View>
          {items
            .filter(({ id }) => misses.has(id))
            .map((item) => (
              <View key={item.id} className="border-t border-border">
                <ItemRow item={item}>
                  <Copy variant="label" tone="amber">
                    {text.misses(misses.get(item.id) ?? 0)}
                  </Copy>
                </ItemRow>
              </View>
            ))}
        </View>
        {more > 0 && (
          <Button
            compact
            look="plain"
            label={text.showMore(more)}
            onPress={() => setLimit(limit + more)}
          />
        )}
        {elsewhere > 0 && (
          <Copy variant="secondary" tone="muted">
            {text.elsewhere(elsewhere)}
          </Copy>
        )}
      </Panel>
      {items[0] && <ItemPrefetch id={items[0].id} />}
    </Section>
  );
}
