import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { DECK_KINDS, type DeckKind } from '@/domain/content/decks';
import type { Item } from '@/domain/content/items';
import { strings } from '@/strings';

import type { LevelFilter } from './Filters';

const { browse } = strings;

interface Props {
  kind: DeckKind;
  filter: LevelFilter;
  /** What the search found outside this segment and level. */
  elsewhere: readonly Item[];
  /** Shows that segment at every level. */
  onShow(kind: DeckKind): void;
}

export function NoMatches({ kind, filter, elsewhere, onShow }: Props) {
  if (!elsewhere.length) {
    return <Notice glyph="search" title={browse.noMatches} detail={browse.noMatchesDetail} />;
  }
  const here = [kind !== 'kana' && filter !== 'all' && filter, browse.kinds[kind]];
  return (
    <Notice glyph="search" title={browse.noMatchesIn(here.filter(Boolean).join(' '))}>
      {DECK_KINDS.map((other) => {
        const matches = elsewhere.filter((item) => item.kind === other).length;
        const place = other === kind ? browse.otherLevels : browse.kinds[other];
        return (
          matches > 0 && (
            <Button
              key={other}
              compact
              look="tinted"
              label={browse.matchesIn(matches, place)}
              onPress={() => onShow(other)}
            />
          )
        );
      })}
    </Notice>
  );
}
