import { NumberRow } from '@/components/NumberRow';
import { MAX_DAILY_NEW } from '@/domain/account/settings';
import { useSettings } from '@/features/settings/hooks/useSettings';
import { strings } from '@/strings';

export function DailyLimitRow() {
  const [settings, change] = useSettings();
  return (
    <NumberRow
      label={strings.settings.dailyNew}
      value={settings.dailyNewLimit}
      max={MAX_DAILY_NEW}
      onChange={(dailyNewLimit) => change({ dailyNewLimit })}
    />
  );
}
