import type { Settings } from '@/domain/account/settings';
import { useAccount, useLearner } from '@/features/shell/hooks/useSession';
import { reportFailure } from '@/features/shell/reportFailure';

type Change = Partial<Settings> | ((settings: Settings) => Partial<Settings>);

export function useSettings(): [Settings, (change: Change) => void] {
  const account = useAccount();
  return [
    useLearner(({ profile }) => profile.settings),
    (change) =>
      account
        .changeSettings(typeof change === 'function' ? change : () => change)
        .catch(reportFailure),
  ];
}
