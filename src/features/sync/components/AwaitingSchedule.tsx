import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Notice, Waiting } from '@/components/Notice';
import { causeOf } from '@/domain/ports/failures';
import { explainFailed } from '@/features/sync/explainSync';
import { useSync } from '@/features/sync/hooks/useSync';
import { useLearner } from '@/hooks/useLearner';
import { strings } from '@/strings';

const { home, common } = strings;

/** Stands in for a screen's content on a new device, until the first sync has brought it. */
export function AwaitingSchedule() {
  const sync = useSync();
  const { failures, failed, isRunning } = useStore(sync.status);
  const hasSynced = useLearner(({ profile }) => profile.lastSyncAt !== null);
  if (!failures && (isRunning || !hasSynced)) return <Waiting label={home.fetching} />;
  const explained = failed.filter(({ error }) => causeOf(error) !== 'connection');
  const cause = explainFailed(explained).join('\n') || home.fetchFailedDetail;
  return (
    <Notice
      glyph="offline"
      title={failures ? home.fetchFailed : home.noDecks}
      detail={failures ? cause : home.noDecksDetail}
    >
      <Button look="tinted" label={common.retry} busy={isRunning} onPress={() => sync.request()} />
    </Notice>
  );
}
