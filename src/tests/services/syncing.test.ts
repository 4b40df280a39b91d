import { unlockedUntil } from '@/domain/account/entitlement';
import { levelDownload } from '@/domain/content/shelf';
import { DEFAULT_WEIGHTS } from '@/domain/scheduling';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';
import { tuningStatus } from '@/features/settings/services/tuningStatus';
import { retryDelay } from '@/features/sync/services/syncRunner';

import { aLog } from '../../../server/tests/support/fixtures';
import { Phone, settle, withStillTimers } from '../support/phoneUnderTest';
import { wordDeck } from '../support/testDecks';
import { TEST_EMAIL } from '../support/testPlatform';

withStillTimers();
let phone: Phone;
const onServer = (email = TEST_EMAIL) => phone.backend.recordsOf(email);
const download = (level) =>
  levelDownload(phone.data.shelf, phone.account.downloads.transfers.getState(), level);
beforeEach(async () => {
  phone = await Phone.signedIn();
});

describe('two devices', () => {
  it('share the daily limit and the settings', async () => {
    await phone.account.settings.change(() => ({ romajiDefault: true }));
    await phone.study(10);
    const other = await Phone.signedIn(phone);
    expect(other.home.fresh).toEqual([]);
    expect(other.data.profile.settings.romajiDefault).toBe(true);
  });

  it("keep each other's changes of different settings", async () => {
    const other = await Phone.signedIn(phone);
    await phone.account.settings.change(() => ({ activeLevels: ['N5', 'N4'], dailyNewLimit: 12 }));
    await settle();
    phone.clock.advance(MINUTE);
    await other.account.settings.change(() => ({ romajiDefault: true }));
    for (const device of [other, phone]) {
      await device.sync();
      expect(device.data.profile.settings).toMatchObject({
        activeLevels: ['N5', 'N4'],
        dailyNewLimit: 12,
        romajiDefault: true,
      });
    }
  });

  it('share the answers of a round that was killed', async () => {
    await phone.start();
    await phone.swipe();
    await phone.restart();
    expect((await Phone.signedIn(phone)).cards.size).toBe(1);
  });

  it('agree after one fails a card and the other passes it, with an upload retried', async () => {
    const other = await Phone.signedIn(phone);
    phone.backend.offline = true;
    await phone.study(1, false);
    await other.study(1, true);
    phone.backend.offline = false;
    await phone.account.api.uploadReviews([...phone.data.unsynced]);
    for (const device of [other, phone, other]) await device.sync();
    expect(onServer().logs).toHaveLength(2);
    expect([...phone.cards.values()]).toMatchObject([{ reps: 2, lapses: 1 }]);
    expect(other.cards).toEqual(phone.cards);
  });

  it('keep a card mature when it is answered before its history has arrived', async () => {
    const now = phone.clock.now();
    await phone.account.api.uploadReviews(
      [600, 594, 560].map((days) =>
        aLog({ itemId: 'n5-word-1', rating: 4, reviewedAt: now - days * DAY }),
      ),
    );
    const connect = phone.backend.as.bind(phone.backend);
    phone.backend.as = (token) => ({
      ...connect(token),
      getHistory: () => new Promise(() => undefined),
    });
    const other = await Phone.signedIn(phone);
    await other.study(1);
    expect(await other.account.learner.syncedHistoryOf('n5-word-1')).toEqual([]);
    expect(other.cards.get('n5-word-1')!.reps).toBe(4);
    expect(other.cards.get('n5-word-1')!.stability).toBeGreaterThan(100);
  });
});

describe('a sync', () => {
  it('leaves Home empty, and offers no round, until the schedule has arrived', async () => {
    await phone.account.learner.updateProfile({ hasSchedule: false });
    expect([phone.home, await phone.rounds.start()]).toEqual([null, false]);
  });

  it('is retried with a delay that doubles up to an hour', async () => {
    expect([1, 2, 3, 12, 5000].map(retryDelay)).toEqual([
      2 * SECOND,
      4 * SECOND,
      8 * SECOND,
      HOUR,
      HOUR,
    ]);
    phone.backend.offline = true;
    await phone.study(2);
    phone.backend.offline = false;
    await jest.advanceTimersByTimeAsync(2 * SECOND);
    await settle();
    expect(onServer().logs).toHaveLength(2);
  });

  it('does not overwrite an answer given while it is under way', async () => {
    phone.backend.delayMs = SECOND;
    await phone.study(1, false);
    phone.clock.advance(11 * MINUTE);
    const [itemId] = await phone.start();
    await phone.swipe();
    await jest.advanceTimersByTimeAsync(10 * SECOND);
    expect(onServer().logs).toHaveLength(1);
    expect(phone.cards.get(itemId!)).toMatchObject({ reps: 2, state: 'review' });
  });

  it('sends months of answers in batches, and sets aside one that is refused', async () => {
    const logs = Array.from({ length: 1200 }, (_, index) =>
      aLog({ reviewedAt: index * MINUTE, responseMs: index ? 100 : -1 }),
    );
    await phone.account.learner.update(() => ({ unsynced: logs }));
    await phone.sync();
    await phone.restart();
    expect(onServer().logs).toHaveLength(1199);
    expect(phone.data).toMatchObject({ unsynced: [logs[0]] });
  });

  it('keeps answers through a 401, and never gives them to another account', async () => {
    phone.backend.unauthorized = true;
    await phone.study(3);
    expect(phone.session.store.getState()).toEqual({ phase: 'signedOut', notice: 'expired' });
    phone.backend.unauthorized = false;
    for (const [email, logs] of [
      ['ken@example.com', 0],
      [TEST_EMAIL, 3],
    ] as const) {
      phone.platform.email = email;
      await phone.session.signIn();
      await settle();
      expect(onServer(email).logs).toHaveLength(logs);
      await phone.session.signOut();
    }
  });
});

describe('the account', () => {
  it('opens offline, unlocked until three days after the subscription expires', async () => {
    phone.backend.offline = true;
    await phone.restart();
    const { entitlement } = phone.data.profile;
    expect(unlockedUntil(entitlement)).toBe(entitlement!.expiresAt + 3 * DAY);
    expect(await phone.start()).toHaveLength(10);
  });

  it('leaves nothing on the device, the widgets or the server when deleted', async () => {
    await phone.study(3);
    await phone.session.deleteAccount();
    expect([...phone.platform.store.values.keys()]).toEqual([]);
    expect(phone.platform.published.at(-1)).toBeNull();
    expect(onServer().logs).toEqual([]);
  });

  it('says where tuning stands, and what it changed', async () => {
    const status = () => tuningStatus(phone.data, phone.clock.now());
    await phone.study(3);
    await phone.account.settings.change(() => ({ tuneToMemory: true }));
    expect(status()).toMatch(/^Needs 1,000 more reviews/);
    phone.backend.setWeights(
      TEST_EMAIL,
      DEFAULT_WEIGHTS.map((weight, index) => (index === 2 ? 9 : weight)),
    );
    await phone.sync();
    expect(status()).toMatch(
      /^Last tuned on 1 Mar 2027\. .* 9 days, up from 2\. .* 0 cards mastered, as before/,
    );
  });
});

describe('downloads', () => {
  it('stay removed, with the progress kept and the due reviews reported', async () => {
    await phone.study(3);
    await phone.account.downloads.removeLevel('N5');
    phone.clock.advance(DAY);
    await phone.sync();
    expect(download('N5').state).toBe('none');
    expect(phone.home).toMatchObject({ due: [], dueElsewhere: new Map([['N5', 3]]) });
    await phone.account.downloads.downloadLevel('N5');
    expect(phone.home.due).toHaveLength(3);
  });

  it('keep the old version in use when the new file is not valid', async () => {
    phone.backend.publish({ ...wordDeck('N5', 1, 2), items: [{ id: 'n5-word-1' }] } as never);
    await phone.sync();
    expect(download('N5')).toMatchObject({ state: 'failed', isInstalled: true });
    expect(await phone.start()).toHaveLength(10);
  });

  it('fetch a deck in a later format once, and again when a readable version is out', async () => {
    const fetches = jest.spyOn(phone.account.api, 'getDeckFile');
    phone.backend.publish({ ...wordDeck('N5', 2, 2), format: 99 } as never);
    await phone.sync();
    await phone.sync();
    expect(fetches).toHaveBeenCalledTimes(1);
    await phone.restart();
    expect(download('N5')).toMatchObject({ state: 'stale', needsNewerApp: true });
    expect(await phone.start()).toHaveLength(10);

    phone.backend.publish(wordDeck('N5', 2, 3));
    await phone.sync();
    expect(download('N5')).toMatchObject({ state: 'ready', needsNewerApp: false });
  });

  it('go stale, update, keep the card states and hide removed items', async () => {
    await phone.study(3);
    phone.backend.publish(wordDeck('N5', 2, 2));
    await phone.account.downloads.refreshShelf();
    expect(download('N5').state).toBe('stale');
    phone.clock.advance(DAY);
    await phone.sync();
    expect(download('N5').state).toBe('ready');
    expect(phone.home.due.map(({ itemId }) => itemId).sort()).toEqual(['n5-word-1', 'n5-word-2']);
  });

  it('come again when a file has gone missing', async () => {
    const { values } = phone.platform.store;
    for (const key of values.keys()) if (key.startsWith('files/')) values.delete(key);
    await phone.restart();
    expect(await phone.account.library.find()).toEqual([]);
    await settle();
    expect(await phone.account.library.find()).toHaveLength(33);
  });
});
