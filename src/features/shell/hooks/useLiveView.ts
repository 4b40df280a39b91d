import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { isSameForStudy, type LearnerData } from '@/domain/study/learnerData';
import { MINUTE } from '@/domain/time';

import { useAccount } from './useSession';

type Compute<View> = (data: LearnerData, now: number) => View;

/** A view holds until the minute ends, or until its `nextDue` if it has one. */
function look<View>(compute: Compute<View>, data: LearnerData) {
  const now = Date.now();
  const view = compute(data, now);
  const nextDue = (view as { nextDue?: number | null } | null)?.nextDue ?? Infinity;
  return { compute, data, view, until: Math.min(now - (now % MINUTE) + MINUTE, nextDue) };
}

/**
 * Figures that stay true as the schedule changes and time passes. A covered screen rests, so that
 * it adds nothing to the cost of an answer. `compute` must keep its identity between renders.
 */
export function useLiveView<View>(compute: Compute<View>): View {
  const { learner } = useAccount();
  // Not useFocusEffect, which draws every screen twice as it opens.
  const navigation = useNavigation();
  const [shown, setShown] = useState(() => look(compute, learner.data));

  useEffect(() => {
    const refresh = (): void => {
      if (navigation.isFocused()) setShown(look(compute, learner.data));
    };
    const refreshIfStale = (): void => {
      const isCurrent = compute === shown.compute && Date.now() < shown.until;
      if (!isCurrent || !isSameForStudy(learner.data, shown.data)) refresh();
    };
    refreshIfStale();
    const timer = setTimeout(refresh, shown.until - Date.now());
    const appState = AppState.addEventListener('change', refresh);
    const stopFocus = navigation.addListener('focus', refreshIfStale);
    const stopData = learner.store.subscribe(refreshIfStale);
    return () => {
      clearTimeout(timer);
      appState.remove();
      stopFocus();
      stopData();
    };
  }, [learner, navigation, compute, shown]);
  return shown.view;
}
