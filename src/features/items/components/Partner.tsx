import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { Section } from '@/components/Section';
import { partnerLabelOf, type VocabItem } from '@/domain/content/items';
import { MissingLevels } from '@/features/decks/components/MissingLevels';
import { useItems } from '@/features/decks/hooks/useItems';
import { useLevelOfItem } from '@/features/decks/hooks/useLevelOfItem';
import { strings } from '@/strings';

import { ItemRow } from './ItemRow';

/** A verb's transitive or intransitive partner, or the download that holds it. */
export function Partner({ verb, pairId }: { verb: VocabItem; pairId: string }) {
  const [partner] = useItems([pairId]) ?? [];
  const level = useLevelOfItem(pairId);
  if (!level) return null;
  if (!partner || partner.kind !== 'vocab') {
    return <MissingLevels levels={[level]} reasonFor={() => strings.item.partnerElsewhere} />;
  }
  return (
    <Section title={strings.item.partner(partnerLabelOf(verb) === 'transitive')}>
      <Panel>
        <ItemRow item={partner}>
          <Icon glyph="onward" tone="muted" />
        </ItemRow>
      </Panel>
    </Section>
  );
}
