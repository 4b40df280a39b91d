import { useMemo, useState } from 'react';

import { useSettingsEditor } from '@/features/settings/hooks/useSettings';
import { reportFailure } from '@/hooks/reportFailure';
import { useLearner } from '@/hooks/useLearner';

export interface ReadingAids {
  showsFurigana: boolean;
  showsRomaji: boolean;
  toggleFurigana(): void;
  toggleRomaji(): void;
}

/** Furigana stays as it was left on this device. Romaji starts from its setting. */
export function useReadingAids(): ReadingAids {
  const settings = useSettingsEditor();
  const romajiDefault = useLearner(({ profile }) => profile.settings.romajiDefault);
  const showsFurigana = useLearner(({ profile }) => profile.showsFurigana);
  const [showsRomaji = romajiDefault, setShowsRomaji] = useState<boolean>();
  return useMemo(
    () => ({
      showsFurigana,
      showsRomaji,
      toggleFurigana: () =>
        settings.remember({ showsFurigana: !showsFurigana }).catch(reportFailure),
      toggleRomaji: () => setShowsRomaji(!showsRomaji),
    }),
    [settings, showsFurigana, showsRomaji],
  );
}
