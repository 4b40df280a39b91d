import { createContext, use } from 'react';

import { openItem } from '@/hooks/navigation';

/** What a link to an item does. With null, items are shown without links, as in a round. */
export const OpenItemContext = createContext<((id: string) => void) | null>(openItem);

export const useOpenItem = (): ((id: string) => void) | null => use(OpenItemContext);
