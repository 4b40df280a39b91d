import { Copy } from '@/components/Copy';
import { Legend } from '@/components/Legend';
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

function levelsOf(data: LearnerData): LevelProgress[] {
  const pool = poolOf(data);
  const rank = ({ level }: LevelProgress): number =>
    pool.settings.activeLevels.includes(level) ? 0 : 1;
  return progressByLevel(pool).sort((a, b) => rank(a) - rank(b));
}

function LevelMastery({ level, mastered, started, total }: LevelProgress) {
  // Rounded down, so that 100% means every card.
  const percent = common.percent(total && Math.floor((mastered * 100) / total) / 100);
  const learning = started - mastered;
  return (
    <View className="gap-1">
      <Row label={common.level(level)}>
        <Copy variant="secondary" tone="muted">
          {`${progress.mastered(mastered, total)} · ${percent}`}
        </Copy>
      </Row>
      <Meter
        label={progress.masteryOf(common.level(level))}
        share={total && mastered / total}
        underWay={total && learning / total}
      />
      {started > 0 && (
        <Legend
          entries={[
            { label: progress.parts.mastered(mastered), color: 'primary' },
            { label: progress.parts.learning(learning), color: 'teal' },
            { label: progress.parts.unseen(total - started), color: 'border' },
          ]}
        />
      )}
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
