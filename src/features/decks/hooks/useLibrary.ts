import type { ItemLibrary } from '@/features/decks/services/itemLibrary';
import { serviceContext } from '@/hooks/serviceContext';

export const [LibraryContext, useLibrary] = serviceContext<ItemLibrary>();
