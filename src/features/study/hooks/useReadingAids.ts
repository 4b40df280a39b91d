import { useMemo, useState } from 'react';

import { useAccount, useLearner } from '@/features/shell/hooks/useSession';
import { reportFailure } from '@/features/shell/reportFailure';

export interface ReadingAids {
  showsFurigana: boolean;
  showsRomaji: boolean;
  toggleFurigana(): void;
  toggleRomaji(): void;
}

/** Furigana stays as it was left on this device. Romaji starts from its setting. */
export function useReadingAids(): ReadingAids {
  const { learner } = useAccount();
  const showsFurigana = useLearner(({ profile }) => profile.showsFurigana);
  const [showsRomaji, setShowsRomaji] = useState(learner.data.profile.settings.romajiDefault);
  return useMemo(
    () => ({
      showsFurigana,
      showsRomaji,
      toggleFurigana: () =>
        learner.updateProfile({ showsFurigana: !showsFurigana }).catch(reportFailure),
      toggleRomaji: () => setShowsRomaji(!showsRomaji),
    }),
    [learner, showsFurigana, showsRomaji],
  );
}
