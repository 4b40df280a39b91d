import { memo } from 'react';

import { Choice } from '@/components/Choice';
import { DECK_KINDS, type DeckKind } from '@/domain/content/decks';
import { LEVELS } from '@/domain/content/levels';
import { strings } from '@/strings';

const { browse } = strings;

export const JLPT_LEVELS = LEVELS.filter((level) => level !== 'KANA');
const LEVEL_FILTERS = ['all', ...JLPT_LEVELS] as const;
export type LevelFilter = (typeof LEVEL_FILTERS)[number];

interface Props {
  kind: DeckKind;
  filter: LevelFilter;
  onKind(kind: DeckKind): void;
  onFilter(filter: LevelFilter): void;
}

export const Filters = memo(function Filters({ kind, filter, onKind, onFilter }: Props) {
  return (
    <>
      <Choice
        label={browse.kind}
        options={DECK_KINDS}
        labelOf={(option) => browse.kinds[option]}
        chosen={kind}
        onPress={onKind}
      />
      {kind !== 'kana' && (
        <Choice
          label={browse.level}
          options={LEVEL_FILTERS}
          labelOf={(option) => (option === 'all' ? browse.allLevels : option)}
          chosen={filter}
          onPress={onFilter}
        />
      )}
    </>
  );
});
