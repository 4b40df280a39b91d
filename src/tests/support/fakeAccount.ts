import type { Bookmark } from '@/domain/account/bookmarks';
import type { Subscription } from '@/domain/account/subscription';
import type { User } from '@/domain/account/user';
import { groupBy, itemIdOf } from '@/domain/collections';
import type { Weights } from '@/domain/scheduling/memoryModel';
import {
  type CardState,
  type ReviewLog,
  type StudyDay,
  type Tuning,
  UNTUNED,
} from '@/domain/scheduling/records';
import { replay } from '@/domain/scheduling/replay';
import { emptyDay } from '@/domain/scheduling/studyDays';
import { tuningChange } from '@/domain/study/tuningChange';
import type { ChangesPage, HistoryPage } from '@/domain/sync/api';
import { cutPage, type Revised, revisionAfter } from '@/domain/sync/cursor';
import { lastWrite } from '@/domain/sync/lastWrite';
import type { ReviewLedger } from '@/domain/sync/reviewIntake';
import { storedSettings } from '@/domain/sync/timedSettings';

/** Records by key, kept in revision order. */
class Table<Value> {
  private readonly rows = new Map<string, Revised<Value>>();

  constructor(
    private readonly keyOf: (record: Value) => string,
    private readonly nextRevision: () => number,
  ) {}

  get(key: string): Value | undefined {
    return this.rows.get(key)?.record;
  }

  getMany(keys: string[]): Value[] {
    return keys.flatMap((key) => this.get(key) ?? []);
  }

  all(): Value[] {
    return [...this.rows.values()].map(({ record }) => record);
  }

  after(revision: number): Revised<Value>[] {
    return [...this.rows.values()].filter((row) => row.revision > revision);
  }

  put(record: Value): Value {
    this.rows.delete(this.keyOf(record));
    this.rows.set(this.keyOf(record), { revision: this.nextRevision(), record });
    return record;
  }
}

/** What the server's tables hold for one learner. */
export class FakeAccount implements ReviewLedger {
  timedSettings = storedSettings({});
  tuning: Tuning = UNTUNED;
  subscription: Subscription | null = null;

  private revision = 0;
  private readonly nextRevision = (): number => ++this.revision;
  readonly logs = new Table<ReviewLog>(({ id }) => id, this.nextRevision);
  readonly cards = new Table<CardState>(itemIdOf, this.nextRevision);
  readonly days = new Table<StudyDay>(({ date }) => date, this.nextRevision);
  readonly bookmarks = new Table<Bookmark>(itemIdOf, this.nextRevision);

  constructor(readonly user: User) {}

  async logsWithIds(ids: string[]): Promise<ReviewLog[]> {
    return this.logs.getMany(ids);
  }

  async logsOfItems(itemIds: string[]): Promise<ReviewLog[]> {
    return this.logs.all().filter(({ itemId }) => itemIds.includes(itemId));
  }

  async cardsOfItems(itemIds: string[]): Promise<CardState[]> {
    return this.cards.getMany(itemIds);
  }

  async append(logs: ReviewLog[], cards: CardState[], dayChanges: StudyDay[]): Promise<StudyDay[]> {
    for (const log of logs) this.logs.put(log);
    for (const card of cards) this.cards.put(card);
    return dayChanges.map(({ date, reviews, recallTests, recalled }) => {
      const day = this.days.get(date) ?? emptyDay(date);
      return this.days.put({
        date,
        reviews: day.reviews + reviews,
        recallTests: day.recallTests + recallTests,
        recalled: day.recalled + recalled,
      });
    });
  }

  saveBookmarks(sent: Bookmark[], now: number): Bookmark[] {
    for (const bookmark of sent) {
      const stored = this.bookmarks.get(bookmark.itemId);
      const kept = lastWrite(stored, bookmark, now);
      if (kept !== stored) this.bookmarks.put(kept);
    }
    return this.bookmarks.getMany([...new Set(sent.map(itemIdOf))]);
  }

  retune(weights: Weights | null, now: number): void {
    const before = this.cards.all();
    for (const logs of groupBy(this.logs.all(), itemIdOf).values()) {
      this.cards.put(replay(logs, weights));
    }
    const change = tuningChange(before, this.cards.all());
    this.tuning = { weights: weights && [...weights], fittedAt: now, change };
  }

  changesPage(since: string | null, size: number): ChangesPage {
    const after = revisionAfter(since, this.revision);
    const changes = {
      cards: this.cards.after(after),
      days: this.days.after(after),
      bookmarks: this.bookmarks.after(after),
    };
    return { ...cutPage(changes, size, this.revision), ...this.timedSettings, tuning: this.tuning };
  }

  historyPage(since: string | null, size: number): HistoryPage {
    const logs = this.logs.after(revisionAfter(since, this.revision));
    return cutPage({ logs }, size, this.revision);
  }
}
