import type { Clock } from '@/domain/ports/platform';

import { serviceContext } from './serviceContext';

export const [ClockContext, useClock] = serviceContext<Clock>();
