import type { ShelfEntry } from '@/domain/content/shelf';
import { DamagedHistoryError } from '@/domain/ports/storage';
import type { CardState, ReviewLog, StudyDay } from '@/domain/scheduling/records';
import { replay } from '@/domain/scheduling/replay';
import type { LearnerData, LocalBookmark, Profile } from '@/domain/study/learnerData';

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
import { outboxEntry } from './saveLearner';
import { isBookmark, isDay, isShelfEntry } from './shapes';
import { decodeProfile } from './storedProfile';

async function loadOutbox(store: KeyValueStore, keys: readonly string[]): Promise<ReviewLog[]> {
  const under = (prefix: string): string[] => keys.filter((key) => key.startsWith(prefix));
  const refused = under(REFUSED_PREFIX);
  if (!refused.length) return decodeLogs(await store.read(under(UNSYNCED_PREFIX)));
  await store.write(decodeLogs(await store.read(refused)).map(outboxEntry));
  await store.remove(refused);
  return loadOutbox(store, await store.keys());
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
  const unsynced = await loadOutbox(store, keys);

  let profile = decodeProfile(profileText);
  const repairs: [string, string][] = [];
  const listOf = <Row>(
    key: string,
    text: string | null | undefined,
    isSound: (row: unknown) => boolean,
  ): Row[] => {
    const rows = parseList<Row>(text);
    const sound = rows?.filter(isSound) ?? [];
    if (sound.length !== rows?.length) repairs.push([key, JSON.stringify(sound)]);
    return sound;
  };
  const days = listOf<StudyDay>('days', daysText, isDay);
  const bookmarks = listOf<LocalBookmark>('bookmarks', bookmarksText, isBookmark);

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
    bookmarks: new Map(bookmarks.map((bookmark) => [bookmark.itemId, bookmark])),
    shelf: parseList<ShelfEntry>(shelfText)?.filter(isShelfEntry) ?? [],
  };
}
