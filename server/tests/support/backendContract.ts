import type { Bookmark } from '@/domain/account/bookmarks';
import { DEFAULT_SETTINGS } from '@/domain/account/settings';
import type { DeckFile } from '@/domain/content/decks';
import { deckFileSchema } from '@/domain/content/schemas';
import type { AccountApi, Backend } from '@/domain/ports/backend';
import { DEFAULT_WEIGHTS, replay, type ReviewLog } from '@/domain/scheduling';
import { UNTUNED } from '@/domain/scheduling/records';
import { MAX_BATCH, PAGE_SIZE, type SessionRequest } from '@/domain/sync/api';
import { MAX_LOGS_PER_ITEM, REFUSALS } from '@/domain/sync/limits';
import { DAY, HOUR, MINUTE } from '@/domain/time';

import { aBookmark, aDeck, aLog, itemIds, manyLogs, newEmail, START } from './fixtures';
import { allCards, allLogs, pagesOf, sortedIds, upload } from './requests';
import { newPkce } from './signInFlow';

/** A backend, and the means of doing to it what is done outside the app. */
export interface Subject {
  backend(): Backend;
  setClock(now: number): void;
  proveAddress(email: string): Promise<SessionRequest>;
  publish(deck: DeckFile): Promise<void>;
  allowItems(itemIds: string[]): Promise<void>;
  /** Resolves with the function that restores the backup. */
  backUp(): Promise<() => Promise<void>>;
  cancelSubscription(email: string, api: AccountApi): Promise<void>;
  setWeights(email: string, weights: number[]): Promise<void>;
}

const refused = { failure: 'refused' };
const unauthorized = { failure: 'unauthorized' };

/** What the app may rely on, from the fake and from the real server alike. */
export function backendContract(subject: Subject): void {
  const openSession = async (email: string) =>
    subject.backend().createSession(await subject.proveAddress(email));
  const device = async (email: string) => subject.backend().as((await openSession(email)).token);
  let email: string;
  let api: AccountApi;

  beforeAll(() => subject.allowItems(['other', 'old', ...itemIds(PAGE_SIZE + 1)]));
  beforeEach(async () => {
    subject.setClock(START);
    email = newEmail();
    api = await device(email);
  });

  it('keeps the mark of a check on its log and its card, and adds none to others', async () => {
    const logs = [aLog({ checked: true }), aLog({ reviewedAt: START + MINUTE })];
    for (const log of logs) await api.uploadReviews([log]);
    expect(await allLogs(api)).toEqual(logs);
    expect(await allCards(api)).toEqual([{ ...replay(logs), checked: true }]);
  });

  it('keeps the exam date through settings sent without one, and refuses a day that is none', async () => {
    const { examDate, ...asIn101 } = DEFAULT_SETTINGS;
    await api.putSettings({ examDate: '2027-07-04', updatedAt: 1 });
    const kept = await api.putSettings({ ...asIn101, dailyNewLimit: 5, updatedAt: 2 });
    expect(kept).toMatchObject({ examDate: '2027-07-04', dailyNewLimit: 5 });
    await expect(api.putSettings({ examDate: '2027-02-30', updatedAt: 3 })).rejects.toMatchObject(
      refused,
    );
    expect(await api.putSettings({ examDate: null, updatedAt: 4 })).toMatchObject({ examDate });
  });

  describe('sessions', () => {
    it('finds one account whatever the letter case and outer spaces', async () => {
      const { user } = await openSession(email);
      expect(user).toMatchObject({ email, createdAt: START, timezone: 'Asia/Tokyo' });
      expect((await openSession(`  ${email.toUpperCase()} `)).user).toEqual(user);
    });

    it('redeems a return code once, and only with its verifier', async () => {
      const backend = subject.backend();
      const request = await subject.proveAddress(email);
      const stolen = { ...request, verifier: newPkce().verifier };
      await expect(backend.createSession(stolen)).rejects.toMatchObject(refused);
      await expect(backend.createSession(request)).resolves.toMatchObject({ user: { email } });
      await expect(backend.createSession(request)).rejects.toMatchObject(refused);
    });

    it('signs out one device and leaves the other', async () => {
      const other = await device(email);
      await api.signOut();
      await expect(api.listDecks()).rejects.toMatchObject(unauthorized);
      await expect(other.getEntitlement()).resolves.toBeNull();
    });

    it('proves the deletion of an account, and of no other', async () => {
      const { user } = await openSession(email);
      expect(await subject.backend().wasDeleted(user.id)).toBe(false);
      await api.deleteAccount();
      expect(await subject.backend().wasDeleted(user.id)).toBe(true);
      expect(await subject.backend().wasDeleted(aLog().id)).toBe(false);
    });

    it('tells the time', async () => {
      subject.setClock(START + DAY);
      expect(await api.getTime()).toBe(START + DAY);
    });

    it('deletes the account for every device, and starts afresh after', async () => {
      const other = await device(email);
      await api.recordPurchase('monthly');
      await api.uploadReviews([aLog()]);
      await api.deleteAccount();

      await expect(other.uploadReviews([aLog()])).rejects.toMatchObject(unauthorized);
      const again = await device(email);
      expect(await again.getEntitlement()).toBeNull();
      expect(await allLogs(again)).toEqual([]);
    });
  });

  describe('subscriptions', () => {
    it('keeps a purchase for the next install, and a repeated one changes nothing', async () => {
      const bought = await api.recordPurchase('yearly');
      expect(bought).toMatchObject({ active: true, renews: true, expiresAt: START + 365 * DAY });
      subject.setClock(START + DAY);
      const later = { ...bought, checkedAt: START + DAY };
      expect(await (await device(email)).getEntitlement()).toEqual(later);
      expect(await api.recordPurchase('yearly')).toEqual(later);
    });

    it('begins another plan when the paid time ends', async () => {
      const { expiresAt } = (await api.recordPurchase('yearly'))!;
      subject.setClock(START + DAY);
      expect(await api.recordPurchase('monthly')).toMatchObject({ expiresAt });
      subject.setClock(expiresAt);
      expect(await (await device(email)).getEntitlement()).toMatchObject({
        expiresAt: expiresAt + 30 * DAY,
      });
    });

    it('refuses a plan that does not exist', async () => {
      await expect(api.recordPurchase('lifetime')).rejects.toMatchObject(refused);
    });

    it('renews until cancelled, runs to the end of its period, and can be bought again', async () => {
      await api.recordPurchase('monthly');
      subject.setClock(START + 65 * DAY);
      const expiresAt = START + 90 * DAY;
      expect(await api.getEntitlement()).toMatchObject({ active: true, expiresAt });

      await subject.cancelSubscription(email, api);
      subject.setClock(expiresAt - 1);
      expect(await api.getEntitlement()).toMatchObject({ active: true, renews: false, expiresAt });
      subject.setClock(expiresAt);
      expect(await api.getEntitlement()).toMatchObject({ active: false, expiresAt });
      expect(await api.recordPurchase('monthly')).toMatchObject({
        active: true,
        renews: true,
        expiresAt: expiresAt + 30 * DAY,
      });
    });
  });

  describe('decks', () => {
    const listed = async (id: string) => (await api.listDecks()).filter((deck) => deck.id === id);

    it('gives a file only while there is a subscription, with its size and progress', async () => {
      const file = aDeck('gated', ['gated-2', 'gated-1']);
      await subject.publish(file);
      const deck = (await listed('gated'))[0]!;
      expect(await api.getDeckItemIds(deck)).toEqual(['gated-2', 'gated-1']);
      await expect(api.getDeckFile(deck, () => {})).rejects.toMatchObject(refused);

      await api.recordPurchase('monthly');
      const progress: number[] = [];
      const text = await api.getDeckFile(deck, (share) => progress.push(share));
      expect(deckFileSchema.parse(JSON.parse(text))).toEqual(file);
      expect(deck).toMatchObject({ itemCount: 2, sizeBytes: Buffer.byteLength(text) });
      expect(progress).toEqual([...progress].sort());
      expect(progress.at(-1)).toBe(1);

      await subject.cancelSubscription(email, api);
      subject.setClock(START + 30 * DAY);
      await expect(api.getDeckFile(deck, () => {})).rejects.toMatchObject(refused);
    });

    it('lists the latest version and still serves the one before', async () => {
      await subject.publish(aDeck('growing', ['growing-1']));
      await subject.publish(aDeck('growing', ['growing-1', 'growing-2'], 2));
      const decks = await listed('growing');
      expect(decks).toMatchObject([{ version: 2, itemCount: 2 }]);
      expect(await api.getDeckItemIds({ ...decks[0]!, version: 1 })).toEqual(['growing-1']);
      await expect(api.getDeckItemIds({ ...decks[0]!, version: 3 })).rejects.toMatchObject(refused);
    });
  });

  describe('settings and bookmarks', () => {
    const kept = async (sent: Bookmark[]) => (await api.putBookmarks(sent)).bookmarks;

    it('keeps the later settings and replies with them', async () => {
      const later = { ...DEFAULT_SETTINGS, dailyNewLimit: 30, updatedAt: START };
      expect(await api.putSettings(later)).toEqual(later);
      expect(await api.putSettings({ ...DEFAULT_SETTINGS, updatedAt: START - 1 })).toEqual(later);
      expect((await (await device(email)).getChanges(null)).settings).toEqual(later);
    });

    it('changes only the settings that an upload names', async () => {
      await api.putSettings({ dailyNewLimit: 12, updatedAt: START });
      const both = { dailyNewLimit: 12, romajiDefault: true, updatedAt: START + 1 };
      expect(await api.putSettings({ romajiDefault: true, updatedAt: START + 1 })).toEqual({
        ...DEFAULT_SETTINGS,
        ...both,
      });
    });

    it('keeps the last change of each setting, in whatever order they arrive', async () => {
      await api.putSettings({ ...DEFAULT_SETTINGS, dailyNewLimit: 12, updatedAt: START });
      const changedAt = { dailyNewLimit: START - 2, romajiDefault: START - 1 };
      const earlier = { dailyNewLimit: 3, romajiDefault: true, updatedAt: START - 1, changedAt };
      const settings = {
        ...DEFAULT_SETTINGS,
        dailyNewLimit: 12,
        romajiDefault: true,
        updatedAt: START,
      };
      const settingsChangedAt = { ...changedAt, dailyNewLimit: START };
      expect(await api.putSettings(earlier)).toEqual({ ...settings, changedAt: settingsChangedAt });
      expect(await api.getChanges(null)).toMatchObject({ settings, settingsChangedAt });
    });

    it('stamps an edit from the future with its arrival', async () => {
      const updatedAt = START + HOUR;
      expect((await api.putSettings({ ...DEFAULT_SETTINGS, updatedAt })).updatedAt).toBe(START);
      expect(await kept([aBookmark({ updatedAt })])).toEqual([aBookmark()]);
    });

    it('refuses settings out of range', async () => {
      const settings = { ...DEFAULT_SETTINGS, dailyNewLimit: 51, updatedAt: START };
      await expect(api.putSettings(settings)).rejects.toMatchObject(refused);
    });

    it('keeps the last write of a bookmark, also within one batch', async () => {
      const removal = aBookmark({ deleted: true, updatedAt: START + 1 });
      expect(await kept([removal, aBookmark()])).toEqual([removal]);
      const { bookmarks, cursor } = await api.getChanges(null);
      expect(bookmarks).toEqual([removal]);

      expect(await kept([aBookmark()])).toEqual([removal]);
      expect((await api.getChanges(cursor)).bookmarks).toEqual([]);
    });
  });

  describe('reviews', () => {
    it('stores a repeated upload once, and the first copy wins', async () => {
      const log = aLog();
      const receipt = await api.uploadReviews([log, log]);
      expect(receipt).toEqual({
        logs: [log],
        cards: [replay([log])],
        days: [{ date: '2027-03-01', reviews: 1, recallTests: 0, recalled: 0 }],
        refused: [],
        mark: expect.any(String),
      });
      expect(await api.uploadReviews([{ ...log, rating: 1 }])).toEqual({
        ...receipt,
        mark: expect.any(String),
      });
      expect(await allLogs(api)).toEqual([log]);
    });

    it('replays a card when an earlier answer arrives late', async () => {
      const passed = aLog({ deviceId: 'tablet' });
      const failed = aLog({ rating: 1, reviewedAt: START - DAY });
      await api.uploadReviews([passed]);
      await (await device(email)).uploadReviews([failed]);

      const { cards, days } = await api.getChanges(null);
      expect(cards).toEqual([replay([failed, passed])]);
      expect(cards[0]).toMatchObject({ reps: 2, lapses: 1 });
      expect(days).toContainEqual({ date: '2027-03-01', reviews: 1, recallTests: 1, recalled: 1 });
    });

    it('refuses a bad log and takes the rest', async () => {
      const good = aLog();
      const bad = [{ ...aLog(), rating: 5 }, null, aLog({ itemId: 'a\0' })] as ReviewLog[];
      const receipt = await api.uploadReviews([...bad, good]);
      expect(receipt.logs).toEqual([good]);
      expect(receipt.refused.map(({ index }) => index)).toEqual([0, 1, 2]);
      expect(receipt.refused[0]!.reason).toContain('rating');
    });

    it('stores logs from a clock that runs ahead at their arrival, in order', async () => {
      const believed = aLog({ itemId: 'other', reviewedAt: START + 5 * MINUTE });
      const [first, second] = manyLogs(2, (index) => ({ reviewedAt: START + DAY + index }));
      const { logs } = await api.uploadReviews([second!, first!, believed]);
      expect(logs).toEqual([
        believed,
        { ...first, reviewedAt: START },
        { ...second, reviewedAt: START + 1 },
      ]);
    });

    it("schedules with the learner's own weights", async () => {
      const weights = DEFAULT_WEIGHTS.map((weight, index) => (index < 4 ? weight * 2 : weight));
      await subject.setWeights(email, weights);
      const log = aLog();
      expect((await api.uploadReviews([log])).cards).toEqual([replay([log], weights)]);
      expect((await api.getChanges(null)).tuning.weights).toEqual(weights);
    });

    it('takes empty batches and refuses ones over the limit', async () => {
      expect((await api.uploadReviews([])).logs).toEqual([]);
      expect((await api.putBookmarks([])).bookmarks).toEqual([]);
      const logs = manyLogs(MAX_BATCH + 1, () => ({}));
      await expect(api.uploadReviews(logs)).rejects.toMatchObject(refused);
      await expect(api.putBookmarks(logs.map(() => aBookmark()))).rejects.toMatchObject(refused);
    });

    it('loses nothing when two devices upload at once', async () => {
      const other = await device(email);
      const logs = manyLogs(12, (index) => ({ reviewedAt: START - index * HOUR }));
      await Promise.all(logs.flatMap((log) => [api, other].map((on) => on.uploadReviews([log]))));
      expect(sortedIds(await allLogs(api))).toEqual(sortedIds(logs));
      expect(await allCards(api)).toEqual([replay(logs)]);
    });
  });

  describe('limits', () => {
    it('refuses records of an item until it is published, and takes them after its removal', async () => {
      const [log, bookmark] = [aLog({ itemId: 'coming' }), aBookmark({ itemId: 'coming' })];
      const refusal = [{ index: 1, reason: REFUSALS.unpublished }];
      expect(await api.uploadReviews([aLog(), log])).toMatchObject({
        logs: [{}],
        refused: refusal,
      });
      expect(await api.putBookmarks([aBookmark(), bookmark])).toMatchObject({
        bookmarks: [{}],
        refused: refusal,
      });

      await subject.publish(aDeck('passing', ['coming']));
      await subject.publish(aDeck('passing', ['staying'], 2));
      expect((await api.uploadReviews([log])).logs).toEqual([log]);
      expect((await api.putBookmarks([bookmark])).bookmarks).toEqual([bookmark]);
    });

    it('fills an item to its cap, and replays long histories in parts', async () => {
      const answers = (itemId: string, count: number, from: number) =>
        manyLogs(count, (index) => ({ itemId, reviewedAt: from + index * HOUR }));
      const full = answers('item-0', MAX_LOGS_PER_ITEM - 1, START - 300 * DAY);
      const short = answers('item-1', 3, START - 300 * DAY);
      await upload({ api }, [...full, ...short]);

      const [last, over] = answers('item-0', 2, START - 301 * DAY);
      const [late] = answers('item-1', 1, START - 301 * DAY);
      const receipt = await api.uploadReviews([last!, over!, late!, full[0]!]);
      expect(receipt.refused).toEqual([{ index: 1, reason: REFUSALS.itemFull }]);
      expect(sortedIds(receipt.logs)).toEqual(sortedIds([last!, late!, full[0]!]));
      expect(receipt.cards).toEqual([replay([...full, last!]), replay([...short, late!])]);
      const { days } = await api.getChanges(null);
      expect(days).toEqual(expect.arrayContaining(receipt.days));
      expect(days.reduce((sum, { reviews }) => sum + reviews, 0)).toBe(MAX_LOGS_PER_ITEM + 4);
    });
  });

  describe('restores', () => {
    const restored = { failure: 'restored' };

    it('knows the marks from before the backup and no later one, whatever is written since', async () => {
      const [kept, lost] = [aLog(), aLog()];
      const marks = [(await api.getChanges(null)).mark, (await api.uploadReviews([kept])).mark];
      const restore = await subject.backUp();
      const { mark } = await api.putBookmarks([aBookmark()], marks[0]);
      await api.uploadReviews([lost], mark);
      await restore();
      for (const log of manyLogs(3, () => ({}))) await api.uploadReviews([log]);

      for (const known of marks) {
        expect((await api.findMissingLogs([kept.id, lost.id], known)).ids).toEqual([lost.id]);
      }
      await expect(api.uploadReviews([lost], mark)).rejects.toMatchObject(restored);
      await expect(api.putBookmarks([aBookmark()], mark)).rejects.toMatchObject(restored);
      await expect(api.findMissingLogs([], mark)).rejects.toMatchObject(restored);
      await expect(api.getChanges(null, mark)).rejects.toMatchObject(restored);
      await expect(api.getHistory(null, mark)).rejects.toMatchObject(restored);
      expect(await allLogs(api)).toHaveLength(4);
    });

    it('lets an account take over a lost one, but not one that is alive or deleted', async () => {
      const restore = await subject.backUp();
      const lostId = (await openSession(newEmail())).user.id;
      expect(await api.adoptAccount(lostId)).toBe(false);
      await restore();
      expect([await api.adoptAccount(lostId), await api.adoptAccount(lostId)]).toEqual([
        true,
        true,
      ]);
      expect(await subject.backend().wasDeleted(lostId)).toBe(false);

      await api.deleteAccount();
      expect(await subject.backend().wasDeleted(lostId)).toBe(true);
      expect(await (await device(email)).adoptAccount(lostId)).toBe(false);
    });

    it("does not know another account's mark, or a damaged one", async () => {
      const { mark } = await (await device(newEmail())).getChanges(null);
      for (const unknown of [mark, '99999999999.\0']) {
        await expect(api.getChanges(null, unknown)).rejects.toMatchObject(restored);
      }
    });
  });

  describe('cursors', () => {
    it('carries settings and tuning when nothing has changed', async () => {
      expect(await api.getChanges((await api.getChanges(null)).cursor)).toMatchObject({
        settings: DEFAULT_SETTINGS,
        tuning: UNTUNED,
        cards: [],
        more: false,
      });
    });

    it('gives only what was stored since, however old its answer is', async () => {
      await api.uploadReviews([aLog()]);
      const [changes, history] = [await api.getChanges(null), await api.getHistory(null)];
      const old = aLog({ itemId: 'old', reviewedAt: START - 100 * DAY });
      subject.setClock(START - HOUR);
      await api.uploadReviews([old]);
      expect((await api.getChanges(changes.cursor)).cards).toEqual([replay([old])]);
      expect((await api.getHistory(history.cursor)).logs).toEqual([old]);
    });

    it('starts again from a cursor that is ahead, and refuses one that is no cursor', async () => {
      await api.uploadReviews([aLog()]);
      expect((await api.getChanges('999999999999999')).cards).toHaveLength(1);
      expect((await api.getHistory('999999999999999')).logs).toHaveLength(1);
      await expect(api.getChanges('yesterday')).rejects.toMatchObject(refused);
    });

    it('pages a large account, and repeats a card that changes between pages', async () => {
      const logs = manyLogs(PAGE_SIZE + 1, (index) => ({ itemId: `item-${index}` }));
      await upload({ api }, logs);
      const first = await api.getChanges(null);
      expect(first).toMatchObject({ more: true, cards: { length: PAGE_SIZE } });

      const again = aLog({ itemId: first.cards[0]!.itemId, reviewedAt: START + 1 });
      await api.uploadReviews([again]);
      const rest = await api.getChanges(first.cursor);
      expect(rest).toMatchObject({ more: false, days: [{ reviews: PAGE_SIZE + 2 }] });
      expect(rest.cards.map(({ reps }) => reps)).toEqual([1, 2]);

      const history = await pagesOf(api.getHistory);
      expect(history.map((page) => page.logs.length)).toEqual([PAGE_SIZE, 2]);
      expect(sortedIds(history.flatMap((page) => page.logs))).toEqual(sortedIds([...logs, again]));
    });
  });
}
