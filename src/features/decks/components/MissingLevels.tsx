import { Panel } from '@/components/Panel';
import type { Level } from '@/domain/content/levels';
import { isLevelInstalled } from '@/domain/content/shelf';
import { useLearner } from '@/hooks/useLearner';

import { LevelDownloadRow } from './LevelDownloadRow';

interface Props {
  levels: readonly Level[];
  reasonFor?(level: Level): string | undefined;
}

/** Offers those of `levels` that are not on the device. Shows nothing when all are. */
export function MissingLevels({ levels, reasonFor }: Props) {
  const shelf = useLearner((data) => data.shelf);
  const missing = levels.filter((level) => !isLevelInstalled(shelf, level));
  if (!missing.length) return null;
  return (
    <Panel>
      {missing.map((level) => (
        <LevelDownloadRow key={level} level={level} reason={reasonFor?.(level)} />
      ))}
    </Panel>
  );
}
