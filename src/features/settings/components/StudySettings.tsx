import { Copy } from '@/components/Copy';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { SwitchRow } from '@/components/SwitchRow';
import { useSettings } from '@/features/settings/hooks/useSettings';
import { tuningStatus } from '@/features/settings/services/tuningStatus';
import { useLiveView } from '@/hooks/useLiveView';
import { strings } from '@/strings';

import { ActiveLevels } from './ActiveLevels';
import { DailyLimitRow } from './DailyLimitRow';

const text = strings.settings;

export function StudySettings() {
  const [settings, change] = useSettings();
  const status = useLiveView(tuningStatus);
  return (
    <Panel>
      <Row label={strings.home.activeLevels} detail={text.levelsDetail} />
      <ActiveLevels />
      <DailyLimitRow />
      <SwitchRow
        label={text.romaji}
        detail={text.romajiDetail}
        value={settings.romajiDefault}
        onChange={(romajiDefault) => change({ romajiDefault })}
      />
      <SwitchRow
        label={text.tune}
        value={settings.tuneToMemory}
        onChange={(tuneToMemory) => change({ tuneToMemory })}
      />
      <Copy variant="secondary" tone="muted" className="-mt-3">
        {status}
      </Copy>
    </Panel>
  );
}
