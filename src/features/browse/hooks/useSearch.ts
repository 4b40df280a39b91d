import { useEffect, useMemo } from 'react';

import type { Item } from '@/domain/content/items';
import { createSearch, WARM_UP_QUERIES } from '@/domain/japanese/search';

/** Long enough for a frame to be drawn and a touch to get through. */
const PAUSE_MS = 50;

/** The items that match, of every kind and level; all of them for a blank query. */
export function useSearch(items: readonly Item[] | undefined, query: string): Item[] | undefined {
  const search = useMemo(() => items && createSearch(items), [items]);

  // Set-up that would slow the first keystrokes is done in steps, while the learner looks.
  useEffect(() => {
    if (!search) return;
    let timer: ReturnType<typeof setTimeout>;
    const warmUp = ([first, ...rest]: readonly string[]): void => {
      if (first === undefined) return;
      timer = setTimeout(() => {
        search(first);
        warmUp(rest);
      }, PAUSE_MS);
    };
    warmUp(WARM_UP_QUERIES);
    return () => clearTimeout(timer);
  }, [search]);

  return useMemo(() => search?.(query), [search, query]);
}
