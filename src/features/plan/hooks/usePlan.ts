import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Plan } from '@/domain/plan/plan';
import type { LearnerData } from '@/domain/study/learnerData';
import type { Planner } from '@/features/plan/services/planner';
import { serviceContext } from '@/hooks/serviceContext';
import { useLearner } from '@/hooks/useLearner';
import { useLiveView } from '@/hooks/useLiveView';

export const [PlannerContext, usePlanner] = serviceContext<Planner>();

const momentOf = (data: LearnerData, now: number) => ({ data, now });

/** Null until the first plan is ready. It is kept up to date while the screen is in front. */
export function usePlan(): Plan | null {
  const planner = usePlanner();
  const navigation = useNavigation();
  const moment = useLiveView(momentOf);
  const hasHistory = useLearner(({ profile }) => profile.hasHistory);
  useEffect(() => {
    const refresh = (): void => void planner.refresh(navigation.isFocused);
    if (navigation.isFocused()) refresh();
    return navigation.addListener('focus', refresh);
  }, [planner, navigation, moment, hasHistory]);
  return useStore(planner.store);
}
