import { endOfDay } from 'date-fns/endOfDay';

import { bookmarkedIds } from '@/domain/account/bookmarks';
import { unlockedUntil } from '@/domain/account/entitlement';
import { type Item, kanaBeside, meaningOf, writtenForm } from '@/domain/content/items';
import { deckByItem } from '@/domain/content/shelf';
import { itemRomaji } from '@/domain/japanese/itemRomaji';
import type { WidgetSnapshot, WidgetWord } from '@/domain/ports/widgets';
import type { LearnerData } from '@/domain/study/learnerData';
import { dayNumberAt } from '@/domain/study/progress';
import { scheduleOf } from '@/domain/study/schedule';
import type { ItemLibrary } from '@/features/decks/services/itemLibrary';

const SNAPSHOT_SIZE = 50;

function sourceIds(data: LearnerData, now: number): string[] {
  const { widgetSource, activeLevels } = data.profile.settings;
  if (widgetSource === 'bookmarks') return bookmarkedIds(data.bookmarks);
  if (widgetSource === 'due') {
    const tonight = endOfDay(now).getTime();
    return [...scheduleOf(data).cards.values()]
      .filter(({ due }) => due <= tonight)
      .map(({ itemId }) => itemId);
  }
  return data.shelf
    .filter(({ latest }) => activeLevels.includes(latest.level))
    .flatMap(({ itemIds }) => itemIds);
}

/** Evenly spread over a longer source, and different each day, so that all of it gets a turn. */
function sample(ids: string[], day: number): string[] {
  if (ids.length <= SNAPSHOT_SIZE) return ids;
  return Array.from(
    { length: SNAPSHOT_SIZE },
    (_, slot) =>
      ids[(Math.floor((slot * ids.length) / SNAPSHOT_SIZE) + day) % ids.length] as string,
  );
}

function widgetWord(item: Item, showsRomaji: boolean): WidgetWord {
  const romaji = showsRomaji && item.kind !== 'kana' ? itemRomaji(item) : '';
  return { word: writtenForm(item), reading: kanaBeside(item), romaji, meaning: meaningOf(item) };
}

export async function widgetSnapshot(
  data: LearnerData,
  library: ItemLibrary,
  now: number,
): Promise<WidgetSnapshot> {
  const { settings, entitlement } = data.profile;
  const decks = deckByItem(data.shelf);
  const wanted = sourceIds(data, now).filter((id) => decks.has(id));
  const onDevice = wanted.filter((id) => decks.get(id)?.installed);
  const items = await library.find(sample(onDevice, dayNumberAt(now)));
  return {
    words: items.map((item) => widgetWord(item, settings.romajiDefault)),
    source: settings.widgetSource,
    lacksLevels: onDevice.length < wanted.length,
    intervalMin: settings.widgetIntervalMin,
    style: settings.widgetStyle,
    unlockedUntil:
      entitlement?.renews === false ? entitlement.expiresAt : unlockedUntil(entitlement),
  };
}
