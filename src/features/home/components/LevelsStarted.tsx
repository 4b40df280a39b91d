import { Copy } from '@/components/Copy';
import { Meter } from '@/components/Meter';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import type { LearnerData } from '@/domain/study/learnerData';
import { progressByLevel } from '@/domain/study/progress';
import { poolOf } from '@/domain/study/selection';
import { useLiveView } from '@/hooks/useLiveView';
import { strings } from '@/strings';

const { home, common } = strings;

const activeLevelsOf = (data: LearnerData) =>
  progressByLevel(poolOf(data), data.profile.settings.activeLevels);

/** How much of each active level the learner has started. */
export function LevelsStarted() {
  return useLiveView(activeLevelsOf).map(({ level, started, total }) => (
    <Panel key={level}>
      <Row label={common.level(level)}>
        <Copy variant="secondary" tone="muted">
          {home.started(started, total)}
        </Copy>
      </Row>
      <Meter
        label={`${common.level(level)}: ${home.started(started, total)}`}
        share={total && started / total}
      />
    </Panel>
  ));
}
