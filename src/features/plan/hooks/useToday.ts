import { dayNumberAt } from '@/domain/study/progress';
import { useLiveView } from '@/hooks/useLiveView';

const todayOf = (_: unknown, now: number): number => dayNumberAt(now);

/** Today's day number. */
export const useToday = (): number => useLiveView(todayOf);
