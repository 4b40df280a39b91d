import { useMemo, useState } from 'react';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { Panel } from '@/components/Panel';
import { View } from '@/components/primitives';
import { Section } from '@/components/Section';
import type { VocabItem } from '@/domain/content/items';
import { type KanjiFamily, sameKanji } from '@/domain/content/sameKanji';
import { useItems } from '@/features/decks/hooks/useItems';
import { strings } from '@/strings';

import { ItemRow } from './ItemRow';

const AT_FIRST = 3;
const AT_A_TIME = 20;

function Family({ kanji, words }: KanjiFamily) {
  const [shown, setShown] = useState(AT_FIRST);
  return (
    <Panel>
      <View>
        <Copy japanese variant="hero" tone="primary">
          {kanji}
        </Copy>
        {words.slice(0, shown).map((word) => (
          <ItemRow key={word.id} item={word}>
            <Copy variant="caption" tone="muted">
              {word.level}
            </Copy>
          </ItemRow>
        ))}
        {shown < words.length && (
          <Button
            compact
            look="plain"
            label={strings.item.moreWith(Math.min(AT_A_TIME, words.length - shown), kanji)}
            onPress={() => setShown(shown + AT_A_TIME)}
          />
        )}
      </View>
    </Panel>
  );
}

/** Other words on the device that share a kanji with this one, the easiest first. */
export function SameKanji({ word }: { word: VocabItem }) {
  const items = useItems();
  const families = useMemo(() => sameKanji(word, items ?? []), [word, items]);
  if (!families.length) return null;
  return (
    <Section title={strings.item.sameKanji}>
      {families.map((family) => (
        <Family key={family.kanji} {...family} />
      ))}
    </Section>
  );
}
