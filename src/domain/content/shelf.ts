import { memoize } from '@/domain/memoize';

import { type Deck, DECK_FORMAT } from './decks';
import type { Level } from './levels';

/** What the device knows of one deck. */
export interface ShelfEntry {
  latest: Deck;
  /**
   * In teaching order, of the installed version or else the latest: enough to count and pick
   * cards without opening the file.
   */
  itemIds: string[];
  installed: { version: number; localPath: string } | null;
  /** The learner removed this download, so it does not come back by itself. */
  removed: boolean;
  /** The deck format that the app read when it found the latest version to be in a later one. */
  beyondFormat?: number;
}
export type Shelf = readonly ShelfEntry[];

/** A download under way, as a share from 0 to 1, or the failure of the last one. */
export type Transfer = number | 'failed';
export type DownloadState = 'none' | 'downloading' | 'ready' | 'stale' | 'failed';

export interface LevelDownload {
  state: DownloadState;
  progress: number;
  sizeBytes: number;
  /** Some version of every deck is on the device, so the level can be studied. */
  isInstalled: boolean;
  /** Some deck is on the device, if not all. */
  hasFiles: boolean;
  needsNewerApp: boolean;
}

export const isCurrent = ({ latest, installed }: ShelfEntry): boolean =>
  installed?.version === latest.version;
const needsNewerApp = ({ beyondFormat }: ShelfEntry): boolean => beyondFormat === DECK_FORMAT;
/** The latest version is not on the device, and fetching it could help. */
export const isWorthFetching = (entry: ShelfEntry): boolean =>
  !isCurrent(entry) && !needsNewerApp(entry);
export const decksOfLevel = (shelf: Shelf, level: Level): Shelf =>
  shelf.filter(({ latest }) => latest.level === level);

/** The deck of each item. An item that no deck holds has been removed, and counts nowhere. */
export const deckByItem = memoize((shelf: Shelf): ReadonlyMap<string, ShelfEntry> => {
  const index = new Map<string, ShelfEntry>();
  for (const entry of shelf) {
    entry.itemIds.forEach((id) => {
      if (entry.installed || !index.has(id)) index.set(id, entry);
    });
  }
  return index;
});

export function isLevelInstalled(shelf: Shelf, level: Level): boolean {
  const decks = decksOfLevel(shelf, level);
  return decks.length > 0 && decks.every(({ installed }) => installed);
}

export function levelDownload(
  shelf: Shelf,
  transfers: Readonly<Record<string, Transfer | undefined>>,
  level: Level,
): LevelDownload {
  const decks = decksOfLevel(shelf, level);
  const running = decks.map(({ latest }) => transfers[latest.id]);
  const isInstalled = isLevelInstalled(shelf, level);
  let sizeBytes = 0;
  let arrived = 0;
  decks.forEach((entry, index) => {
    const transfer = running[index];
    sizeBytes += entry.latest.sizeBytes;
    arrived +=
      entry.latest.sizeBytes * (typeof transfer === 'number' ? transfer : Number(isCurrent(entry)));
  });

  let state: DownloadState = 'none';
  if (running.some((transfer) => typeof transfer === 'number')) state = 'downloading';
  else if (running.includes('failed')) state = 'failed';
  else if (isInstalled) state = decks.every(isCurrent) ? 'ready' : 'stale';
  return {
    state,
    progress: sizeBytes && arrived / sizeBytes,
    sizeBytes,
    isInstalled,
    hasFiles: decks.some(({ installed }) => installed),
    needsNewerApp: decks.some(needsNewerApp),
  };
}
