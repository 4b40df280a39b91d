import { Copy } from '@/components/Copy';
import { Meter } from '@/components/Meter';
import { Panel } from '@/components/Panel';
import { View } from '@/components/primitives';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import type { LearnerData } from '@/domain/study/learnerData';
import { type LevelProgress, progressByLevel } from '@/domain/study/progress';
import { poolOf } from '@/domain/study/selection';
import { useLiveView } from '@/hooks/useLiveView';
import { strings } from '@/strings';

const { progress, common } = strings;

const levelsOf = (data: LearnerData) => progressByLevel(poolOf(data));

function LevelMastery({ level, mastered, total }: LevelProgress) {
  // Rounded down, so that 100% means every card.
  const percent = common.percent(total && Math.floor((mastered * 100) / total) / 100);
  return (
    <View className="gap-1">
      <Row label={common.level(level)}>
        <Copy variant="secondary" tone="muted">
          {`${progress.mastered(mastered, total)} · ${percent}`}
        </Copy>
      </Row>
      <Meter label={progress.masteryOf(common.level(level))} share={total && mastered / total} />
    </View>
  );
}

export function Mastery() {
  const levels = useLiveView(levelsOf);
  return (
    <Section title={progress.mastery}>
      <Panel>
        {levels.map((level) => (
          <LevelMastery key={level.level} {...level} />
        ))}
        <Copy variant="secondary" tone="muted">
          {progress.masteryDetail}
        </Copy>
      </Panel>
    </Section>
  );
}
