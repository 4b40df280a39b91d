import type { TrueClock } from '@/state/trueClock';

import { serviceContext } from './serviceContext';

export const [ClockContext, useClock] = serviceContext<Omit<TrueClock, 'check'>>();
