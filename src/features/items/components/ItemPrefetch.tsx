import { useCallback } from 'react';

import { OnceShown } from '@/components/OnceShown';
import { useScreens } from '@/hooks/navigation';

/** Has Item Detail drawn ahead with one item of a list, so that any of them opens sooner. */
export function ItemPrefetch({ id }: { id: string }) {
  const screens = useScreens();
  return <OnceShown run={useCallback(() => screens.preload('item/[id]', { id }), [screens, id])} />;
}
