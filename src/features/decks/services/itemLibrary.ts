import type { Item } from '@/domain/content/items';
import { LEVELS } from '@/domain/content/levels';
import { readDeck } from '@/domain/content/readDeck';
import { deckByItem, decksOfLevel, type Shelf, type ShelfEntry } from '@/domain/content/shelf';
import type { DeckFileStore } from '@/domain/ports/storage';
import type { Learner } from '@/state/learner';

type ItemsById = ReadonlyMap<string, Item>;
type InstalledDeck = ShelfEntry & { installed: { localPath: string } };

interface OpenDeck {
  localPath: string;
  reading: Promise<ItemsById>;
  items?: ItemsById;
}

function decksHolding(shelf: Shelf, itemIds?: readonly string[]): InstalledDeck[] {
  const entries = itemIds
    ? [...new Set(itemIds.map((id) => deckByItem(shelf).get(id)))]
    : LEVELS.flatMap((level) => decksOfLevel(shelf, level));
  return entries.filter((entry): entry is InstalledDeck => Boolean(entry?.installed));
}

function itemsIn(
  shelf: Shelf,
  decks: ReadonlyMap<ShelfEntry | undefined, ItemsById | undefined>,
  itemIds?: readonly string[],
): Item[] {
  return itemIds
    ? itemIds.flatMap((id) => decks.get(deckByItem(shelf).get(id))?.get(id) ?? [])
    : [...decks.values()].flatMap((items) => [...(items?.values() ?? [])]);
}

/** Reads the items of the decks on the device. A file is opened when first needed, and once. */
export class ItemLibrary {
  private readonly opened = new Map<string, OpenDeck>();

  constructor(
    private readonly learner: Learner,
    private readonly files: DeckFileStore,
    private readonly onUnreadable: (deckId: string) => void,
  ) {}

  /**
   * The named items in that order, without those that are removed or not on the device. With no
   * names, every item in teaching order.
   */
  async find(itemIds?: readonly string[]): Promise<Item[]> {
    const { shelf } = this.learner.data;
    const decks = new Map<ShelfEntry, ItemsById | undefined>();
    // One file at a time, so that touches get through.
    for (const entry of decksHolding(shelf, itemIds)) decks.set(entry, await this.open(entry));
    return itemsIn(shelf, decks, itemIds);
  }

  /** As `find`, but at once, or undefined when a file has yet to be read. */
  atHand(itemIds?: readonly string[]): Item[] | undefined {
    const { shelf } = this.learner.data;
    const decks = new Map(
      decksHolding(shelf, itemIds).map((entry) => [entry, this.current(entry)?.items]),
    );
    return [...decks.values()].every(Boolean) ? itemsIn(shelf, decks, itemIds) : undefined;
  }

  private current({ latest, installed }: InstalledDeck): OpenDeck | undefined {
    const deck = this.opened.get(latest.id);
    return deck?.localPath === installed.localPath ? deck : undefined;
  }

  private open(entry: InstalledDeck): Promise<ItemsById> {
    const current = this.current(entry);
    if (current) return current.reading;
    const { localPath } = entry.installed;
    const deck: OpenDeck = {
      localPath,
      reading: this.read(entry.latest.id, localPath).then((items) => (deck.items = items)),
    };
    this.opened.set(entry.latest.id, deck);
    return deck.reading;
  }

  private async read(deckId: string, localPath: string): Promise<ItemsById> {
    try {
      const { items } = readDeck(await this.files.read(localPath), 'stored');
      return new Map<string, Item>(items.map((item) => [item.id, item]));
    } catch {
      this.opened.delete(deckId);
      // An update may have replaced the file while it was being read.
      if (this.learner.data.shelf.some(({ installed }) => installed?.localPath === localPath))
        this.onUnreadable(deckId);
      return new Map();
    }
  }
}
