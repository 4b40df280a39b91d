import type { DeckDownloads } from '@/features/decks/services/deckDownloads';
import { serviceContext } from '@/hooks/serviceContext';

export const [DownloadsContext, useDownloads] = serviceContext<DeckDownloads>();
