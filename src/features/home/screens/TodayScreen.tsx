import { memo } from 'react';

import { DrawnLater } from '@/components/DrawnLater';
import { Figures } from '@/components/Figures';
import { Heading } from '@/components/Heading';
import { View } from '@/components/primitives';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import type { Level } from '@/domain/content/levels';
import { MissingLevels } from '@/features/decks/components/MissingLevels';
import { HomePrefetch } from '@/features/home/components/HomePrefetch';
import { HomeSuggestion } from '@/features/home/components/HomeSuggestion';
import { LevelsStarted } from '@/features/home/components/LevelsStarted';
import { NewCardSource } from '@/features/home/components/NewCardSource';
import { StartHero } from '@/features/home/components/StartHero';
import { type HomeOverview, homeOverview } from '@/features/home/services/homeOverview';
import { PlanPanel } from '@/features/plan/components/PlanPanel';
import { ActiveLevels } from '@/features/settings/components/ActiveLevels';
import { AwaitingSchedule } from '@/features/sync/components/AwaitingSchedule';
import { ClockNotice } from '@/features/sync/components/ClockNotice';
import { useLiveView } from '@/hooks/useLiveView';
import { strings } from '@/strings';

const { home, common } = strings;

/** Each part follows its own figures, so a new count of what is due need not draw them again. */
const PlanAndLevels = memo(function PlanAndLevels() {
  return (
    <>
      <Section title={strings.plan.title}>
        <PlanPanel />
      </Section>
      <Section title={home.levels}>
        <ActiveLevels />
        <NewCardSource />
        <LevelsStarted />
      </Section>
    </>
  );
});

function Overview({ overview }: { overview: HomeOverview }) {
  const { due, dueElsewhere, fresh, doneToday, streak, neededLevels } = overview;
  const dueCount = [...dueElsewhere.values()].reduce((sum, count) => sum + count, due.length);
  const freshLabel = overview.holdsFresh ? home.freshHeld : home.fresh;
  const reasonFor = (level: Level): string | undefined => {
    const count = dueElsewhere.get(level);
    return count ? home.dueElsewhere(count) : undefined;
  };
  return (
    <>
      <View className="gap-3">
        <StartHero overview={overview} />
        <MissingLevels levels={neededLevels} reasonFor={reasonFor} />
        <DrawnLater>
          <HomeSuggestion holdsFresh={overview.holdsFresh} />
        </DrawnLater>
        <Figures
          figures={[
            { glyph: 'due', accent: 'primary', label: home.due, value: common.number(dueCount) },
            { glyph: 'fresh', accent: 'teal', label: freshLabel, value: fresh.length },
            { glyph: 'done', accent: 'green', label: home.done, value: common.number(doneToday) },
            { glyph: 'streak', accent: 'amber', label: home.streak, value: common.number(streak) },
          ]}
        />
      </View>
      <DrawnLater>
        <PlanAndLevels />
      </DrawnLater>
    </>
  );
}

export function TodayScreen() {
  const overview = useLiveView(homeOverview);
  return (
    <Screen inTabs>
      <Heading title={home.title} />
      <ClockNotice />
      {overview ? <Overview overview={overview} /> : <AwaitingSchedule />}
      <HomePrefetch />
    </Screen>
  );
}
