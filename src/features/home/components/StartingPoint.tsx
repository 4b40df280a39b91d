import { Button } from '@/components/Button';
import { View } from '@/components/primitives';
import { type Level, LEVELS } from '@/domain/content/levels';
import { useSettingsEditor } from '@/features/settings/hooks/useSettings';
import { reportFailure } from '@/hooks/reportFailure';
import { strings } from '@/strings';

import { SuggestionPanel } from './SuggestionPanel';

const { home } = strings;

export function StartingPoint() {
  const settings = useSettingsEditor();
  const dismiss = (): Promise<void> => settings.markSeen('startingPoint');
  const choose = (level: Level): void => {
    const isBeginner = level === 'KANA';
    const activeLevels: Level[] = isBeginner ? ['KANA', 'N5'] : [level];
    settings
      .change(() => ({ activeLevels, romajiDefault: isBeginner }))
      .then(dismiss)
      .catch(reportFailure);
  };
  return (
    <SuggestionPanel
      title={home.startingPoint}
      detail={home.startingPointDetail}
      onDismiss={dismiss}
    >
      <View className="flex-row flex-wrap gap-1.5">
        {LEVELS.map((level) => (
          <Button
            key={level}
            compact
            look="tinted"
            className={level === 'KANA' ? 'basis-full' : 'min-w-11 grow'}
            label={level === 'KANA' ? home.noKanaYet : level}
            spokenLabel={level === 'KANA' ? undefined : home.beginAt(level)}
            onPress={() => choose(level)}
          />
        ))}
      </View>
    </SuggestionPanel>
  );
}
