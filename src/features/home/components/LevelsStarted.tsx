import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { Meter } from '@/components/Meter';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { pickCheck } from '@/domain/study/check';
import type { LearnerData } from '@/domain/study/learnerData';
import { progressByLevel } from '@/domain/study/progress';
import { poolOf } from '@/domain/study/selection';
import { useStartRound } from '@/features/home/hooks/useStartRound';
import { useLiveView } from '@/hooks/useLiveView';
import { strings } from '@/strings';

const { home, check, common } = strings;

const activeLevelsOf = (data: LearnerData) =>
  progressByLevel(poolOf(data), data.profile.settings.activeLevels).map((progress) => ({
    ...progress,
    canCheck: pickCheck(data, progress.level).length > 0,
  }));

/** How much of each active level the learner has started, and the way into its check. */
export function LevelsStarted() {
  const start = useStartRound();
  return useLiveView(activeLevelsOf).map(({ level, started, total, canCheck }) => (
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
      {canCheck && (
        <Button
          compact
          look="plain"
          glyph="known"
          className="-my-2"
          label={check.begin}
          spokenLabel={check.beginLevel(common.level(level))}
          onPress={() => start(level)}
        />
      )}
    </Panel>
  ));
}
