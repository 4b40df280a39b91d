import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { isSameForStudy, type LearnerData } from '@/domain/study/learnerData';
import { MINUTE } from '@/domain/time';

import { useClock } from './useClock';
import { useLearnerReader } from './useLearner';

type Compute<View> = (data: LearnerData, now: number) => View;

/** A view holds until the minute ends, or until its `nextDue` if it has one. */
function look<View>(compute: Compute<View>, data: LearnerData, now: number) {
  const view = compute(data, now);
  const nextDue = (view as { nextDue?: number | null } | null)?.nextDue ?? Infinity;
  return {
    compute,
    data,
    view,
    since: now,
    until: Math.min(now - (now % MINUTE) + MINUTE, nextDue),
  };
}

/**
 * Figures that stay true as the schedule changes and time passes. A covered screen rests, so that
 * it adds nothing to the cost of an answer. `compute` must keep its identity between renders.
 */
export function useLiveView<View>(compute: Compute<View>): View {
  const learner = useLearnerReader();
  const clock = useClock();
  // Not useFocusEffect, which draws every screen twice as it opens.
  const navigation = useNavigation();
  const [shown, setShown] = useState(() => look(compute, learner.data, clock.now()));

  useEffect(() => {
    const refresh = (): void => {
      if (navigation.isFocused()) setShown(look(compute, learner.data, clock.now()));
    };
    const refreshIfStale = (): void => {
      if (!navigation.isFocused()) return;
      const now = clock.now();
      const isCurrent = compute === shown.compute && now >= shown.since && now < shown.until;
      if (!isCurrent || !isSameForStudy(learner.data, shown.data)) refresh();
    };
    refreshIfStale();
    const timer = setTimeout(refresh, shown.until - clock.now());
    const appState = AppState.addEventListener('change', refresh);
    const stopFocus = navigation.addListener('focus', refreshIfStale);
    const stopData = learner.store.subscribe(refreshIfStale);
    return () => {
      clearTimeout(timer);
      appState.remove();
      stopFocus();
      stopData();
    };
  }, [learner, clock, navigation, compute, shown]);
  return shown.view;
}
