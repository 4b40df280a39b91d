import { Choice } from '@/components/Choice';
import { type Level, LEVELS } from '@/domain/content/levels';
import { useSettings } from '@/features/settings/hooks/useSettings';
import { strings } from '@/strings';

export function ActiveLevels() {
  const [settings, change] = useSettings();
  const toggle = (pressed: Level): void =>
    change(({ activeLevels }) => ({
      activeLevels: LEVELS.filter((level) => activeLevels.includes(level) !== (level === pressed)),
    }));
  return (
    <Choice
      label={strings.home.activeLevels}
      options={LEVELS}
      labelOf={strings.common.level}
      chosen={settings.activeLevels}
      onPress={toggle}
    />
  );
}
