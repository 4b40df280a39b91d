import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { GlyphButton } from '@/components/GlyphButton';
import { Meter } from '@/components/Meter';
import { View } from '@/components/primitives';
import { Row } from '@/components/Row';
import type { Level } from '@/domain/content/levels';
import { levelDownload } from '@/domain/content/shelf';
import { useDownloads } from '@/features/decks/hooks/useDownloads';
import { reportFailure } from '@/hooks/reportFailure';
import { useLearner } from '@/hooks/useLearner';
import { strings } from '@/strings';

const text = strings.downloads;
const ACTIONS: Partial<Record<string, string>> = {
  none: text.download,
  stale: text.update,
  failed: strings.common.retry,
};

interface Props {
  level: Level;
  /** Said in place of the usual prompt, while the level is not on the device. */
  reason?: string;
  removable?: boolean;
}

export function LevelDownloadRow({ level, reason = text.prompt, removable }: Props) {
  const downloads = useDownloads();
  const shelf = useLearner((data) => data.shelf);
  const { state, progress, sizeBytes, isInstalled } = levelDownload(
    shelf,
    useStore(downloads.transfers),
    level,
  );
  const name = strings.common.level(level);
  const action = ACTIONS[state];

  return (
    <View role="group" aria-label={text.progress(name)} className="gap-2">
      <Row
        label={sizeBytes ? `${name} · ${text.size(sizeBytes)}` : name}
        detail={state === 'none' ? reason : text.states[state]}
      >
        {action && sizeBytes > 0 && (
          <Button
            compact
            look="tinted"
            accent={state === 'failed' ? 'red' : 'primary'}
            label={action}
            spokenLabel={`${action} ${name}`}
            onPress={() => downloads.downloadLevel(level)}
          />
        )}
        {removable && isInstalled && state !== 'downloading' && (
          <GlyphButton
            glyph="remove"
            label={text.remove(name)}
            onPress={() => downloads.removeLevel(level).catch(reportFailure)}
          />
        )}
      </Row>
      {state === 'downloading' && <Meter label={text.progress(name)} share={progress} />}
    </View>
  );
}
