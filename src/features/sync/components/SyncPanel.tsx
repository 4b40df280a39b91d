import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { Problem } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { useSync } from '@/features/sync/hooks/useSync';
import { useLearner } from '@/hooks/useLearner';
import { strings } from '@/strings';

const text = strings.settings;

export function SyncPanel() {
  const sync = useSync();
  const { isRunning, failures } = useStore(sync.status);
  const lastSyncAt = useLearner(({ profile }) => profile.lastSyncAt);
  const waiting = useLearner(({ unsynced }) => unsynced.length);
  const refused = useLearner((data) => data.refused.length);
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
          onPress={() => sync.request()}
        />
      </Row>
      {failures > 0 && (
        <Copy variant="secondary" tone="amber">
          {text.syncFailing}
        </Copy>
      )}
      {refused > 0 && <Problem message={text.refused(refused)} />}
    </Panel>
  );
}
