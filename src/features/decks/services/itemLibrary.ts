import type { DeckFile } from '@/domain/content/decks';
import type { Item } from '@/domain/content/items';
import { LEVELS } from '@/domain/content/levels';
import { deckByItem, decksOfLevel, type ShelfEntry } from '@/domain/content/shelf';
import type { DeckFileStore } from '@/domain/ports/storage';
import type { Learner } from '@/state/learner';

type ItemsById = ReadonlyMap<string, Item>;

/** Reads the items of the decks on the device. A file is opened when first needed, and once. */
export class ItemLibrary {
  private readonly opened = new Map<string, { localPath: string; items: Promise<ItemsById> }>();

  constructor(
    private readonly learner: Learner,
    private readonly files: DeckFileStore,
    private readonly onUnreadable: (deckId: string) => void,
  ) {}

  /** In the order asked for, without those that are removed or not on the device. */
  async find(itemIds: readonly string[]): Promise<Item[]> {
    const decks = deckByItem(this.learner.data.shelf);
    const items = await Promise.all(
      itemIds.map(async (id) => (await this.open(decks.get(id)))?.get(id)),
    );
    return items.filter((item) => item !== undefined);
  }

  /** Every item on the device, in teaching order. One file at a time, so that touches get through. */
  async all(): Promise<Item[]> {
    const decks: Item[][] = [];
    for (const entry of LEVELS.flatMap((level) => decksOfLevel(this.learner.data.shelf, level))) {
      decks.push([...((await this.open(entry))?.values() ?? [])]);
    }
    return decks.flat();
  }

  private open(entry: ShelfEntry | undefined): Promise<ItemsById> | undefined {
    if (!entry?.installed) return undefined;
    const { id } = entry.latest;
    const { localPath } = entry.installed;
    if (this.opened.get(id)?.localPath !== localPath)
      this.opened.set(id, { localPath, items: this.read(id, localPath) });
    return this.opened.get(id)?.items;
  }

  private async read(deckId: string, localPath: string): Promise<ItemsById> {
    try {
      // Validated when it was downloaded.
      const { items } = JSON.parse(await this.files.read(localPath)) as DeckFile;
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
