import { Copy } from '@/components/Copy';
import { useLevelOfItem } from '@/features/decks/hooks/useLevelOfItem';
import { useLearner } from '@/hooks/useLearner';
import { strings } from '@/strings';

const { memory, common } = strings;

/** Says whether an unseen item is on its way. */
export function NotYetStudied({ itemId }: { itemId: string }) {
  const level = useLevelOfItem(itemId);
  const { activeLevels, dailyNewLimit } = useLearner(({ profile }) => profile.settings);
  const ifActive = dailyNewLimit ? memory.unseen : memory.noNewCards;
  return (
    <Copy tone="muted">
      {level && !activeLevels.includes(level) ? memory.levelOff(common.level(level)) : ifActive}
    </Copy>
  );
}
