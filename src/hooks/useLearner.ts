import { useStore } from 'zustand';

import type { LearnerData } from '@/domain/study/learnerData';
import type { LearnerReader } from '@/state/learner';

import { serviceContext } from './serviceContext';

/** Any screen may read the learner's data. Changes go through a feature's service. */
export const [LearnerContext, useLearnerReader] = serviceContext<LearnerReader>();

/** `select` must return something that the data already holds, or a primitive. */
export function useLearner<Value>(select: (data: LearnerData) => Value): Value {
  return useStore(useLearnerReader().store, select);
}
