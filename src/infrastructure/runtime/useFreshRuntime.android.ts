import { reloadAppAsync } from 'expo';
import { useEffect, useState } from 'react';

let hasHadActivity = false;

/**
 * False while the app restarts. expo-speech shuts its engine down with the Activity, as on a change
 * of text size, and builds one only in a new runtime. The screens are lost with the Activity anyway.
 */
export function useFreshRuntime(): boolean {
  const [isFresh] = useState(!hasHadActivity);
  useEffect(() => {
    hasHadActivity = true;
    if (!isFresh) void reloadAppAsync('The Activity was recreated');
  }, [isFresh]);
  return isFresh;
}
