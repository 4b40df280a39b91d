import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { isSameForStudy, type LearnerData } from '@/domain/study/learnerData';
import { MINUTE } from '@/domain/time';

import { useAccount } from './useSession';

/** A view that has a `nextDue` is also brought up to date at that time. */
const nextDueOf = (view: unknown): number =>
  (view as { nextDue?: number | null } | null)?.nextDue ?? Infinity;

/**
 * Figures that stay true as the schedule changes and as each minute passes. A covered screen
 * rests, so that it adds nothing to the cost of an answer. `compute` must keep its identity.
 */
export function useLiveView<View>(compute: (data: LearnerData, now: number) => View): View {
  const { learner } = useAccount();
  const [view, setView] = useState(() => compute(learner.data, Date.now()));
  const atMount = useRef<{ view: View; data: LearnerData } | null>({ view, data: learner.data });

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      const show = (next: View): void => {
        setView(next);
        const now = Date.now();
        clearTimeout(timer);
        timer = setTimeout(refresh, Math.min(MINUTE - (now % MINUTE), nextDueOf(next) - now));
      };
      const refresh = (): void => show(compute(learner.data, Date.now()));

      if (atMount.current?.data === learner.data) show(atMount.current.view);
      else refresh();
      atMount.current = null;
      const unsubscribe = learner.store.subscribe((data, before) => {
        if (!isSameForStudy(data, before)) refresh();
      });
      const appState = AppState.addEventListener('change', refresh);
      return () => {
        clearTimeout(timer);
        unsubscribe();
        appState.remove();
      };
    }, [learner, compute]),
  );
  return view;
}
