import { Pill } from '@/components/Pill';
import type { Rating } from '@/domain/scheduling/records';
import { strings } from '@/strings';
import type { Accent } from '@/theme/palettes';

export const RATING_ACCENT: Record<Rating, Accent> = {
  1: 'red',
  2: 'amber',
  3: 'green',
  4: 'teal',
};

export function RatingPill({ rating }: { rating: Rating }) {
  return <Pill label={strings.common.ratings[rating]} accent={RATING_ACCENT[rating]} />;
}
