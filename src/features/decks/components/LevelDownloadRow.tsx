import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { GlyphButton } from '@/components/GlyphButton';
import { Meter } from '@/components/Meter';
import { View } from '@/components/primitives';
import { Row } from '@/components/Row';
import type { Level } from '@/domain/content/levels';
import { type LevelDownload, levelDownload } from '@/domain/content/shelf';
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

function describe(download: LevelDownload, reason?: string): string {
  const { state, isInstalled, hasFiles, needsNewerApp } = download;
  if (state === 'failed' && isInstalled) return text.updateFailed;
  if (state === 'stale' && needsNewerApp) return text.updateAppForVersion;
  if (state !== 'none') return text.states[state];
  if (needsNewerApp) return text.updateApp;
  return reason ?? (hasFiles ? text.partial : text.prompt);
}

interface Props {
  level: Level;
  /** Said in place of the usual prompt, while the level is not on the device. */
  reason?: string;
  removable?: boolean;
}

export function LevelDownloadRow({ level, reason, removable }: Props) {
  const downloads = useDownloads();
  const shelf = useLearner((data) => data.shelf);
  const download = levelDownload(shelf, useStore(downloads.transfers), level);
  const { state, progress, sizeBytes, hasFiles, needsNewerApp } = download;
  const name = strings.common.level(level);
  const action = needsNewerApp && state !== 'failed' ? undefined : ACTIONS[state];

  return (
    <View role="group" aria-label={text.progress(name)} className="gap-2">
      <Row
        label={sizeBytes ? `${name} · ${text.size(sizeBytes)}` : name}
        detail={describe(download, reason)}
      >
        <View className="flex-row items-center gap-1">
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
          {removable && hasFiles && state !== 'downloading' && (
            <GlyphButton
              glyph="remove"
              label={text.remove(name)}
              onPress={() => downloads.removeLevel(level).catch(reportFailure)}
            />
          )}
        </View>
      </Row>
      {state === 'downloading' && <Meter label={text.progress(name)} share={progress} />}
    </View>
  );
}
