import { randomUUID } from 'node:crypto';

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
import type { BookmarkLedger } from '@/domain/sync/bookmarkIntake';
import { cutPage, type Revised, revisionAfter } from '@/domain/sync/cursor';
import type { ReviewLedger } from '@/domain/sync/reviewIntake';
import { storedSettings } from '@/domain/sync/timedSettings';

/** Records by key, kept in revision order. */
class Table<Value> {
  rows = new Map<string, Revised<Value>>();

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
export class FakeAccount {
  timedSettings = storedSettings({});
  tuning: Tuning = UNTUNED;
  subscription: Subscription | null = null;
  formerIds: readonly string[] = [];

  /** Each revision's mark. */
  private marks: string[] = [randomUUID()];
  private readonly nextRevision = (): number => this.marks.push(randomUUID()) - 1;
  readonly logs = new Table<ReviewLog>(({ id }) => id, this.nextRevision);
  readonly cards = new Table<CardState>(itemIdOf, this.nextRevision);
  readonly days = new Table<StudyDay>(({ date }) => date, this.nextRevision);
  readonly bookmarks = new Table<Bookmark>(itemIdOf, this.nextRevision);

  constructor(readonly user: User) {}

  get mark(): string {
    return this.marks.at(-1)!;
  }

  knows(mark: string): boolean {
    return this.marks.includes(mark);
  }

  /** Returns the function that puts everything back as it is now. */
  backUp(): () => void {
    const { timedSettings, tuning, subscription, formerIds } = this;
    const marks = [...this.marks];
    const tables: { rows: Map<string, unknown> }[] = [
      this.logs,
      this.cards,
      this.days,
      this.bookmarks,
    ];
    const rows = tables.map((table) => [...table.rows]);
    return () => {
      Object.assign(this, { timedSettings, tuning, subscription, formerIds, marks: [...marks] });
      tables.forEach((table, index) => (table.rows = new Map(rows[index])));
    };
  }

  ledger(now: number, published: ReadonlySet<string>): ReviewLedger & BookmarkLedger {
    const { logs, cards, days, bookmarks } = this;
    const addToDay = ({ date, reviews, recallTests, recalled }: StudyDay): StudyDay => {
      const day = days.get(date) ?? emptyDay(date);
      return days.put({
        date,
        reviews: day.reviews + reviews,
        recallTests: day.recallTests + recallTests,
        recalled: day.recalled + recalled,
      });
    };
    return {
      now,
      weights: this.tuning.weights,
      logCount: logs.rows.size,
      publishedAmong: async (itemIds) => new Set(itemIds.filter((id) => published.has(id))),
      logsWithIds: async (ids) => logs.getMany(ids),
      logsOfItems: async (itemIds) => logs.all().filter(({ itemId }) => itemIds.includes(itemId)),
      cardsOfItems: async (itemIds) => cards.getMany(itemIds),
      async append(added, changed, dayChanges) {
        for (const log of added) logs.put(log);
        for (const card of changed) cards.put(card);
        return dayChanges.map(addToDay);
      },
      bookmarksOfItems: async (itemIds) => bookmarks.getMany(itemIds),
      countBookmarks: async () => bookmarks.rows.size,
      replaceBookmarks: async (changed) => changed.map((bookmark) => bookmarks.put(bookmark)),
    };
  }

  retune(weights: Weights | null, now: number): void {
    const before = this.cards.all();
    for (const logs of groupBy(this.logs.all(), itemIdOf).values()) {
      this.cards.put(replay(logs, weights));
    }
    const testsFitted = this.days.all().reduce((sum, day) => sum + day.recallTests, 0);
    const change = tuningChange(before, this.cards.all());
    this.tuning = { weights: weights && [...weights], fittedAt: now, testsFitted, change };
  }

  changesPage(since: string | null, size: number): ChangesPage {
    const { revision, timedSettings, tuning, mark } = this;
    const after = revisionAfter(since, revision);
    const changes = {
      cards: this.cards.after(after),
      days: this.days.after(after),
      bookmarks: this.bookmarks.after(after),
    };
    return { ...cutPage(changes, size, revision), ...timedSettings, tuning, mark };
  }

  historyPage(since: string | null, size: number): HistoryPage {
    const logs = this.logs.after(revisionAfter(since, this.revision));
    return { ...cutPage({ logs }, size, this.revision), mark: this.mark };
  }

  private get revision(): number {
    return this.marks.length - 1;
  }
}
