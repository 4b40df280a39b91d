import { createHash, randomUUID } from 'node:crypto';

import type { z } from 'zod';

import { type Entitlement, LOCAL_STORE_PLANS } from '@/domain/account/entitlement';
import { afterCancelling, afterPurchase, entitlementOf } from '@/domain/account/subscription';
import type { Deck, DeckFile } from '@/domain/content/decks';
import { deckFileSchema } from '@/domain/content/schemas';
import { type AccountApi, type Backend, BackendError } from '@/domain/ports/backend';
import type { Weights } from '@/domain/scheduling/memoryModel';
import type { CardState, ReviewLog, StudyDay } from '@/domain/scheduling/records';
import { serialQueue } from '@/domain/serialQueue';
import {
  bookmarkBatchSchema,
  logCheckSchema,
  PAGE_SIZE,
  reviewUploadSchema,
  type SessionReply,
  type SessionRequest,
  sessionRequestSchema,
  settingsUploadSchema,
} from '@/domain/sync/api';
import { takeBookmarks } from '@/domain/sync/bookmarkIntake';
import { cursorSchema } from '@/domain/sync/cursor';
import { takeReviews } from '@/domain/sync/reviewIntake';
import { replyTo, takeSettings } from '@/domain/sync/timedSettings';

import { SAMPLE_ITEM } from '../../../server/tests/support/fixtures';
import { FakeAccount } from './fakeAccount';

/** As if it had crossed the network. */
const copy = <Value>(value: Value): Value => value && JSON.parse(JSON.stringify(value));
const accountKey = (email: string): string => email.trim().toLowerCase();

function backUpMap(map: Map<string, unknown>): () => void {
  const entries = [...map];
  return () => {
    map.clear();
    for (const [key, value] of entries) map.set(key, value);
  };
}

function backUpSet(set: Set<string>): () => void {
  const values = [...set];
  return () => {
    set.clear();
    for (const value of values) set.add(value);
  };
}

function refuse(message: string): never {
  throw new BackendError('refused', message);
}

function valid<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const { success, data, error } = schema.safeParse(value);
  return success ? data : refuse(error.message);
}

/** The backend's routes in memory, on the server's own rules. A contract suite runs on both. */
export class FakeBackend implements Backend {
  delayMs = 0;
  offline = false;
  /** Answers 401 to every token. */
  unauthorized = false;
  pageSize = PAGE_SIZE;
  /** Those of every published deck, and the one that the tests' sample records are on. */
  readonly publishedItems = new Set([SAMPLE_ITEM]);

  private readonly now: () => number;
  private readonly accounts = new Map<string, FakeAccount>();
  private readonly sessions = new Map<string, FakeAccount>();
  private readonly returnCodes = new Map<string, { email: string; challenge?: string }>();
  private readonly published: { deck: Deck; itemIds: string[]; json: string }[] = [];
  private readonly deletedIds = new Set<string>();
  private readonly inTurn = serialQueue();

  constructor({
    now = () => Date.now(),
    decks = [],
  }: { now?: () => number; decks?: DeckFile[] } = {}) {
    this.now = now;
    for (const file of decks) this.publish(file);
  }

  /** A session without the hosted page. The first one creates the account. */
  signIn(email: string, timezone = 'UTC'): SessionReply {
    const key = accountKey(email);
    const account =
      this.accounts.get(key) ??
      new FakeAccount({ id: randomUUID(), email: key, createdAt: this.now(), timezone });
    account.user.timezone = timezone;
    const token = randomUUID();
    this.accounts.set(key, account);
    this.sessions.set(token, account);
    return { token, user: copy(account.user) };
  }

  /** What the hosted page ends with. Without a challenge, any verifier redeems it. */
  issueReturnCode(email: string, challenge?: string): string {
    const code = randomUUID();
    this.returnCodes.set(code, { email, challenge });
    return code;
  }

  publish(file: DeckFile): void {
    const { format, items, ...identity } = file;
    // A test may publish a file that is not valid, to see the app refuse it.
    const json = JSON.stringify(deckFileSchema.safeParse(file).data ?? file);
    const deck = { ...identity, itemCount: items.length, sizeBytes: Buffer.byteLength(json) };
    this.published.unshift({ deck, itemIds: items.map(({ id }) => id), json });
    for (const { id } of items) this.publishedItems.add(id);
  }

  /** Returns the function that restores the backup, which can be done again and again. */
  backUp(): () => Promise<void> {
    const undoers = [
      ...[...this.accounts.values()].map((account) => account.backUp()),
      ...[this.accounts, this.sessions].map(backUpMap),
      ...[this.publishedItems, this.deletedIds].map(backUpSet),
    ];
    const published = [...this.published];
    return () =>
      this.inTurn(() => {
        for (const undo of undoers) undo();
        this.published.splice(0, Infinity, ...published);
      });
  }

  /** What the manage page's button does. */
  cancelSubscription(email: string): void {
    const account = this.accountOf(email);
    account.subscription &&= afterCancelling(account.subscription, this.now());
  }

  /** What a fit does: every card is replayed with the weights, under the account lock. */
  setWeights(email: string, weights: Weights | null): Promise<void> {
    return this.inTurn(() => this.accountOf(email).retune(weights, this.now()));
  }

  /** Empty for an address with no account. */
  recordsOf(email: string): { logs: ReviewLog[]; cards: CardState[]; days: StudyDay[] } {
    const { logs, cards, days } = this.accounts.get(accountKey(email)) ?? {};
    return copy({ logs: logs?.all() ?? [], cards: cards?.all() ?? [], days: days?.all() ?? [] });
  }

  createSession(request: SessionRequest): Promise<SessionReply> {
    return this.serve(() => {
      const { code, verifier, timezone } = valid(sessionRequestSchema, request);
      const issued = this.returnCodes.get(code);
      const challenge = createHash('sha256').update(verifier).digest('base64url');
      if (!issued || (issued.challenge ?? challenge) !== challenge) refuse('Sign in again.');
      this.returnCodes.delete(code);
      return this.signIn(issued.email, timezone);
    });
  }

  wasDeleted(userId: string): Promise<boolean> {
    return this.serve(() => this.deletedIds.has(userId));
  }

  as(token: string, onUnauthorized?: () => void): AccountApi {
    const route = <Reply>(handle: (account: FakeAccount) => Reply | Promise<Reply>) =>
      this.serve(() => {
        const account = this.sessions.get(token);
        if (!account || this.unauthorized) {
          onUnauthorized?.();
          throw new BackendError('unauthorized');
        }
        return handle(account);
      });
    const marked = <Reply>(
      mark: string | undefined,
      handle: (account: FakeAccount) => Reply | Promise<Reply>,
    ) =>
      route(async (account) => {
        if (mark && !account.knows(mark)) throw new BackendError('restored');
        return { ...(await handle(account)), mark: account.mark };
      });
    const ledgerOf = (account: FakeAccount) => account.ledger(this.now(), this.publishedItems);
    const cursor = (since: string | null) => since && valid(cursorSchema, since);

    return {
      signOut: () => route(() => void this.sessions.delete(token)),
      deleteAccount: () => route((account) => this.deleteAccount(account)),
      adoptAccount: (formerId) =>
        route((account) => {
          const isAlive = [...this.accounts.values()].some(({ user }) => user.id === formerId);
          if (isAlive || this.deletedIds.has(formerId)) return false;
          account.formerIds = [...account.formerIds, formerId];
          return true;
        }),
      getTime: () => route(this.now),
      getEntitlement: () => route((account) => this.entitlementOf(account)),
      recordPurchase: (productId) =>
        route((account) => {
          const plan = LOCAL_STORE_PLANS.find((each) => each.productId === productId);
          if (!plan) refuse('There is no such plan.');
          account.subscription = afterPurchase(account.subscription, plan, this.now());
          return this.entitlementOf(account);
        }),
      createManageLink: () =>
        route(() => `http://backend.test/billing/manage?token=${randomUUID()}`),
      listDecks: () => route(() => this.latestDecks()),
      getDeckItemIds: (deck) => route(() => this.versionOf(deck).itemIds),
      getDeckFile: (deck, onProgress) =>
        route((account) => {
          if (!this.entitlementOf(account)?.active) refuse('A subscription is needed.');
          const { json } = this.versionOf(deck);
          onProgress(0.5);
          onProgress(1);
          return json;
        }),
      putSettings: (settings) =>
        route((account) => {
          const sent = valid(settingsUploadSchema, settings);
          account.timedSettings = takeSettings(account.timedSettings, sent, this.now());
          return replyTo(sent, account.timedSettings);
        }),
      putBookmarks: (bookmarks, mark) =>
        marked(mark, (account) =>
          takeBookmarks(ledgerOf(account), valid(bookmarkBatchSchema, { bookmarks }).bookmarks),
        ),
      uploadReviews: (logs, mark) => {
        const upload = copy({ logs });
        return marked(mark, (account) =>
          takeReviews((work) => work(ledgerOf(account)), valid(reviewUploadSchema, upload).logs),
        );
      },
      findMissingLogs: (ids, mark) =>
        marked(mark, ({ logs }) => ({
          ids: valid(logCheckSchema, { ids }).ids.filter((id) => !logs.get(id)),
        })),
      getChanges: (since, mark) =>
        marked(mark, (account) => account.changesPage(cursor(since), this.pageSize)),
      getHistory: (since, mark) =>
        marked(mark, (account) => account.historyPage(cursor(since), this.pageSize)),
    };
  }

  /** Calls take turns, as writers do on the server's account lock. */
  private async serve<Reply>(handle: () => Reply | Promise<Reply>): Promise<Reply> {
    if (this.delayMs) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.offline) throw new BackendError('unreachable');
    return this.inTurn(async () => copy(await handle()));
  }

  private accountOf(email: string): FakeAccount {
    const account = this.accounts.get(accountKey(email));
    if (!account) throw new Error(`${email} has never signed in.`);
    return account;
  }

  private deleteAccount(account: FakeAccount): void {
    this.accounts.delete(account.user.email);
    for (const id of [account.user.id, ...account.formerIds]) this.deletedIds.add(id);
    for (const [token, holder] of this.sessions)
      if (holder === account) this.sessions.delete(token);
  }

  private entitlementOf({ subscription }: FakeAccount): Entitlement | null {
    return subscription && entitlementOf(subscription, this.now());
  }

  /** In the order in which they were first published. */
  private latestDecks(): Deck[] {
    const oldestFirst = [...this.published].reverse();
    return [...new Map(oldestFirst.map(({ deck }) => [deck.id, deck])).values()];
  }

  private versionOf({ id, version }: Deck): { itemIds: string[]; json: string } {
    const found = this.published.find(({ deck }) => deck.id === id && deck.version === version);
    return found ?? refuse('There is no such deck or version.');
  }
}
