import type { Settings } from '@/domain/account/settings';
import type { SettingsEditor } from '@/features/settings/services/settingsEditor';
import { reportFailure } from '@/hooks/reportFailure';
import { serviceContext } from '@/hooks/serviceContext';
import { useLearner } from '@/hooks/useLearner';

export const [SettingsContext, useSettingsEditor] = serviceContext<SettingsEditor>();

type Change = Partial<Settings> | ((settings: Settings) => Partial<Settings>);

export function useSettings(): [Settings, (change: Change) => void] {
  const editor = useSettingsEditor();
  return [
    useLearner(({ profile }) => profile.settings),
    (change) =>
      editor.change(typeof change === 'function' ? change : () => change).catch(reportFailure),
  ];
}
