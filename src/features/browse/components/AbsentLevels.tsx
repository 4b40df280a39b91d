import { memo } from 'react';

import { Disclosure } from '@/components/Disclosure';
import type { Level } from '@/domain/content/levels';
import { isLevelInstalled } from '@/domain/content/shelf';
import { MissingLevels } from '@/features/decks/components/MissingLevels';
import { AwaitingSchedule } from '@/features/sync/components/AwaitingSchedule';
import { useLearner } from '@/hooks/useLearner';
import { strings } from '@/strings';

/** The downloads that would add to the list: one line until wanted, unless there is no list. */
export const AbsentLevels = memo(function AbsentLevels({ levels }: { levels: readonly Level[] }) {
  const shelf = useLearner((data) => data.shelf);
  if (!shelf.length) return <AwaitingSchedule />;
  const missing = levels.filter((level) => !isLevelInstalled(shelf, level));
  if (!missing.length) return null;
  const rows = <MissingLevels levels={missing} />;
  if (missing.length === levels.length) return rows;
  return <Disclosure label={strings.browse.notOnDevice(missing)}>{rows}</Disclosure>;
});
