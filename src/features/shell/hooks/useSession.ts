import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { LearnerData } from '@/domain/study/learnerData';
import type { Account } from '@/features/account/services/account';
import type { AppSession } from '@/features/account/services/appSession';

export const SessionContext = createContext<AppSession | null>(null);
export const AccountContext = createContext<Account | null>(null);

function required<Value>(value: Value | null): Value {
  if (!value) throw new Error('This screen was shown outside the routes that guard it');
  return value;
}

export const useSession = (): AppSession => required(use(SessionContext));
export const useAccount = (): Account => required(use(AccountContext));

/** `select` must return something that the data already holds, or a primitive. */
export function useLearner<Value>(select: (data: LearnerData) => Value): Value {
  return useStore(useAccount().learner.store, select);
}
