import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { unlockedUntil } from '@/domain/account/entitlement';
import { type Deck, DECK_FORMAT } from '@/domain/content/decks';
import type { Level } from '@/domain/content/levels';
import { readDeck, UnknownDeckFormat } from '@/domain/content/readDeck';
import {
  deckByItem,
  decksOfLevel,
  isWorthFetching,
  type ShelfEntry,
  type Transfer,
} from '@/domain/content/shelf';
import type { AccountApi } from '@/domain/ports/backend';
import type { AppPlatform } from '@/domain/ports/platform';
import type { Learner } from '@/state/learner';

/** Keeps the shelf in step with the server, and the wanted decks on the device. */
export class DeckDownloads {
  readonly transfers = createStore<Record<string, Transfer | undefined>>(() => ({}));

  constructor(
    private readonly learner: Learner,
    private readonly api: AccountApi,
    private readonly userId: string,
    private readonly services: Pick<AppPlatform, 'deckFiles' | 'clock'> & { queries: QueryClient },
  ) {}

  async refreshShelf(): Promise<void> {
    const known = (id: string): ShelfEntry | undefined =>
      this.learner.data.shelf.find(({ latest }) => latest.id === id);
    const decks = await this.services.queries.fetchQuery({
      queryKey: ['decks'],
      queryFn: () => this.api.listDecks(),
    });
    const changed = decks.filter(({ id, version }) => known(id)?.latest.version !== version);
    if (!changed.length) return;
    const itemIds = await Promise.all(changed.map((deck) => this.api.getDeckItemIds(deck)));
    await this.learner.update(({ shelf }) => {
      const entries = new Map(shelf.map((entry) => [entry.latest.id, entry]));
      changed.forEach((latest, index) => {
        const entry = entries.get(latest.id) ?? { itemIds: [], installed: null, removed: false };
        entries.set(latest.id, {
          ...entry,
          latest,
          beyondFormat: undefined,
          itemIds: entry.installed ? entry.itemIds : (itemIds[index] ?? []),
        });
      });
      return { shelf: [...entries.values()] };
    });
  }

  /** Updates stale decks, and fetches the active levels and those that hold the learner's cards. */
  async downloadWanted(): Promise<void> {
    const { shelf, cards, profile } = this.learner.data;
    const missing = shelf.filter((entry) => isWorthFetching(entry) && !entry.removed);
    if (!missing.length || unlockedUntil(profile.entitlement) <= this.services.clock.now()) return;
    const levels = new Set<Level | undefined>(profile.settings.activeLevels);
    const decks = deckByItem(shelf);
    for (const itemId of cards.keys()) levels.add(decks.get(itemId)?.latest.level);
    const wanted = missing.filter(({ latest, installed }) => installed || levels.has(latest.level));
    await Promise.all(wanted.map(({ latest }) => this.download(latest)));
  }

  async downloadLevel(level: Level): Promise<void> {
    const missing = decksOfLevel(this.learner.data.shelf, level).filter(isWorthFetching);
    await Promise.all(missing.map(({ latest }) => this.download(latest)));
  }

  /** Card states and answers stay. */
  async removeLevel(level: Level): Promise<void> {
    for (const { latest } of decksOfLevel(this.learner.data.shelf, level)) {
      await this.replaceFile(latest.id, { installed: null, removed: true });
      this.transfers.setState({ [latest.id]: undefined });
    }
  }

  /** For a file that has gone missing or bad: it downloads again like one never fetched. */
  async discard(deckId: string): Promise<void> {
    await this.replaceFile(deckId, { installed: null });
    await this.downloadWanted();
  }

  /** The version on the device stays in use until the new one is whole, valid and stored. */
  private async download(deck: Deck): Promise<void> {
    if (typeof this.transfers.getState()[deck.id] === 'number') return;
    const report = (transfer?: Transfer): void => this.transfers.setState({ [deck.id]: transfer });
    const localPath = `${this.userId}-${deck.id}-v${deck.version}.json`;
    report(0);
    try {
      const text = await this.api.getDeckFile(deck, report);
      const { id, version, items } = readDeck(text, 'downloaded');
      if (id !== deck.id || version !== deck.version || items.length !== deck.itemCount) {
        throw new Error(`The file is not version ${deck.version} of ${deck.id}`);
      }
      await this.services.deckFiles.write(localPath, text);
      await this.replaceFile(id, {
        installed: { version, localPath },
        itemIds: items.map((item) => item.id),
        removed: false,
      });
      report();
    } catch (error) {
      if (error instanceof UnknownDeckFormat) await this.awaitNewerApp(deck);
      // Before Retry is offered, so that the next file is not the one removed.
      await this.removeFile(localPath);
      report(error instanceof UnknownDeckFormat ? undefined : 'failed');
    }
  }

  /** If this cannot be stored, the file is only fetched once more. */
  private awaitNewerApp({ id, version }: Deck): Promise<void> {
    const mark = (entry: ShelfEntry): ShelfEntry =>
      entry.latest.id === id && entry.latest.version === version
        ? { ...entry, beyondFormat: DECK_FORMAT }
        : entry;
    return this.learner.update(({ shelf }) => ({ shelf: shelf.map(mark) })).catch(() => undefined);
  }

  private async replaceFile(deckId: string, change: Partial<ShelfEntry>): Promise<void> {
    const replaced = this.learner.data.shelf.find(({ latest }) => latest.id === deckId)?.installed;
    await this.learner.update(({ shelf }) => ({
      shelf: shelf.map((entry) => (entry.latest.id === deckId ? { ...entry, ...change } : entry)),
    }));
    if (replaced && replaced.localPath !== change.installed?.localPath)
      await this.removeFile(replaced.localPath);
  }

  /** A file that nothing points to costs only space, so failing to remove it is no error. */
  private removeFile(path: string): Promise<void> {
    return this.services.deckFiles.remove(path).catch(() => undefined);
  }
}
