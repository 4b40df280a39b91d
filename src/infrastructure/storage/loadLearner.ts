import type { ShelfEntry } from '@/domain/content/shelf';
import { DamagedHistoryError } from '@/domain/ports/storage';
import type { CardState, StudyDay } from '@/domain/scheduling/records';
import { replay } from '@/domain/scheduling/replay';
import {
  type LearnerData,
  type LocalBookmark,
  NEW_PROFILE,
  type Profile,
} from '@/domain/study/learnerData';
import { storedSettings } from '@/domain/sync/timedSettings';

import { decodeCards, decodeLogs, encodeCards, parseList } from './encoding';
import { historiesInShards } from './history';
import type { KeyValueStore } from './keyValueStore';
import {
  CARD_SHARDS,
  cardsKey,
  HISTORY_SHARDS,
  REFUSED_PREFIX,
  shardNumbers,
  UNSYNCED_PREFIX,
} from './layout';

/** Validated before it was stored, so only a write that was cut off can have damaged it. */
function parseProfile(text: string | null | undefined): Profile {
  try {
    const stored = JSON.parse(text ?? '');
    return {
      ...NEW_PROFILE,
      ...stored,
      ...storedSettings(stored.settings, stored.settingsChangedAt),
    };
  } catch {
    return NEW_PROFILE;
  }
}

/** Null when the device lacks some of the logs: a partial history is never replayed. */
async function replayShard(
  store: KeyValueStore,
  shard: number,
  profile: Profile,
): Promise<CardState[] | null> {
  if (!profile.hasHistory) return null;
  const sources = shardNumbers(HISTORY_SHARDS).filter((source) => source % CARD_SHARDS === shard);
  try {
    return (await historiesInShards(store, sources)).map((logs) =>
      replay(logs, profile.tuning.weights),
    );
  } catch (error) {
    if (error instanceof DamagedHistoryError) return null;
    throw error;
  }
}

/** Damaged cards are rebuilt from the logs, and any damage has the next sync fetch everything. */
export async function loadLearner(store: KeyValueStore): Promise<LearnerData> {
  const [keys, [profileText, daysText, bookmarksText, shelfText, ...cardTexts]] = await Promise.all(
    [
      store.keys(),
      store.read([
        'profile',
        'days',
        'bookmarks',
        'shelf',
        ...shardNumbers(CARD_SHARDS).map(cardsKey),
      ]),
    ],
  );
  const logsUnder = async (prefix: string): Promise<LearnerData['unsynced']> =>
    decodeLogs(await store.read(keys.filter((key) => key.startsWith(prefix))));
  const [unsynced, refused] = await Promise.all([
    logsUnder(UNSYNCED_PREFIX),
    logsUnder(REFUSED_PREFIX),
  ]);

  let profile = parseProfile(profileText);
  const repairs: [string, string][] = [];
  const listOf = <Row>(key: string, text: string | null | undefined): Row[] => {
    const rows = parseList<Row>(text);
    if (!rows) repairs.push([key, '[]']);
    return rows ?? [];
  };
  const days = listOf<StudyDay>('days', daysText);
  const bookmarks = listOf<LocalBookmark>('bookmarks', bookmarksText);

  const cards = new Map<string, CardState>();
  for (const [shard, text] of cardTexts.entries()) {
    let decoded = decodeCards(text);
    if (!decoded) {
      decoded = await replayShard(store, shard, profile);
      if (!decoded)
        profile = { ...profile, hasSchedule: false, hasHistory: false, historyCursor: null };
      repairs.push([cardsKey(shard), encodeCards(decoded ?? [])]);
    }
    for (const card of decoded ?? []) cards.set(card.itemId, card);
  }

  if (repairs.length) {
    profile = { ...profile, cursor: null };
    await store.write([['profile', JSON.stringify(profile)]]);
    await store.write(repairs);
  }
  return {
    profile,
    cards,
    days: new Map(days.map((day) => [day.date, day])),
    unsynced,
    refused,
    bookmarks: new Map(bookmarks.map((bookmark) => [bookmark.itemId, bookmark])),
    shelf: parseList<ShelfEntry>(shelfText) ?? [],
  };
}
