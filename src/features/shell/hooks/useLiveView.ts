import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { LearnerData } from '@/domain/study/learnerData';
import { MINUTE } from '@/domain/time';

import { useAccount } from './useSession';

/**
 * Figures that stay true as data changes and time passes: each minute, and at `changesAt`.
 * A covered screen rests, so that it adds nothing to the cost of an answer. Both functions
 * must keep their identity between renders.
 */
export function useLiveView<View>(
  compute: (data: LearnerData, now: number) => View,
  changesAt?: (view: View) => number | null,
): View {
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
        timer = setTimeout(
          refresh,
          Math.min(MINUTE - (now % MINUTE), (changesAt?.(next) ?? Infinity) - now),
        );
      };
      const refresh = (): void => show(compute(learner.data, Date.now()));

      if (atMount.current?.data === learner.data) show(atMount.current.view);
      else refresh();
      atMount.current = null;
      const unsubscribe = learner.store.subscribe(refresh);
      const appState = AppState.addEventListener('change', refresh);
      return () => {
        clearTimeout(timer);
        unsubscribe();
        appState.remove();
      };
    }, [learner, compute, changesAt]),
  );
  return view;
}
