import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { Problem } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { explainFailed } from '@/features/sync/explainSync';
import { useSync } from '@/features/sync/hooks/useSync';
import { useLearner } from '@/hooks/useLearner';
import { strings } from '@/strings';

const text = strings.sync;

export function SyncPanel() {
  const sync = useSync();
  const { isRunning, failed, refused } = useStore(sync.status);
  const lastSyncAt = useLearner(({ profile }) => profile.lastSyncAt);
  const waiting = useLearner(({ unsynced }) => unsynced.length);
  const isRecovering = useLearner(({ profile }) => profile.isRecovering);
  return (
    <Panel>
      <Row
        label={text.waiting(waiting)}
        detail={text.lastSync(lastSyncAt === null ? null : strings.when.moment(lastSyncAt))}
      >
        <Button
          compact
          look="tinted"
          label={text.syncNow}
          busy={isRunning}
          onPress={() => sync.requestInFull()}
        />
      </Row>
      {isRecovering && isRunning && (
        <Copy variant="secondary" tone="muted">
          {text.recovering}
        </Copy>
      )}
      {explainFailed(failed).map((message) => (
        <Copy key={message} variant="secondary" tone="amber">
          {message}
        </Copy>
      ))}
      {refused.map(({ kind, count, reason }) => (
        <Problem key={kind + reason} message={text.refused(kind, count, reason)} />
      ))}
    </Panel>
  );
}
