import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { Hero } from '@/components/Hero';
import { Notice } from '@/components/Notice';
import { isLevelInstalled } from '@/domain/content/shelf';
import { useArrivingLevels } from '@/features/home/hooks/useArrivingLevels';
import { useStartRound } from '@/features/home/hooks/useStartRound';
import type { HomeOverview } from '@/features/home/services/homeOverview';
import { useLearner } from '@/hooks/useLearner';
import { strings } from '@/strings';

const { home, when, plan, common } = strings;

/** Starts a round, or says when there will be one. */
export function StartHero({ overview }: { overview: HomeOverview }) {
  const start = useStartRound();
  const { due, fresh, nextDue, laterToday, freshTomorrow, neededLevels, now } = overview;
  const arriving = useArrivingLevels(overview.lackingLevels);
  const hasAllLevels = useLearner(({ shelf }) =>
    neededLevels.every((level) => isLevelInstalled(shelf, level)),
  );
  const later =
    nextDue && laterToday ? home.laterToday(laterToday, when.clock(nextDue)) : undefined;

  const hasRound = due.length + fresh.length > 0;
  if (arriving.length) {
    return (
      <>
        <Hero
          glyph="study"
          title={home.arriving}
          detail={home.waitingFor(plan.levels(arriving.map(common.level)))}
        />
        {hasRound && (
          <Button compact look="plain" label={home.studyMeanwhile} onPress={() => start()} />
        )}
      </>
    );
  }
  if (hasRound) {
    return (
      <>
        <Hero
          glyph="study"
          title={home.start}
          detail={home.waiting(due.length, overview.holdsFresh ? 0 : fresh.length)}
          onPress={() => start()}
        />
        {later && (
          <Copy variant="secondary" tone="muted" className="text-center">
            {later}
          </Copy>
        )}
      </>
    );
  }
  // What is waiting may be in a level that is still to be downloaded, which Home offers.
  if (!hasAllLevels && (!nextDue || overview.dueElsewhere.size)) return null;
  if (!nextDue)
    return (
      <Notice glyph="browse" title={home.nothingScheduled} detail={home.nothingScheduledDetail} />
    );
  const tomorrow =
    freshTomorrow &&
    home.freshTomorrow(freshTomorrow, when.countdown(startOfDay(addDays(now, 1)).getTime(), now));
  return (
    <Notice
      glyph="done"
      title={home.nothingDue(when.countdown(nextDue, now))}
      detail={[later, tomorrow].filter(Boolean).join('\n')}
    >
      <Button
        compact
        look="tinted"
        label={home.seeForecast}
        onPress={() => router.navigate('/progress')}
      />
    </Notice>
  );
}
