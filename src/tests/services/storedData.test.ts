import { DEFAULT_SETTINGS } from '@/domain/account/settings';
import { replay } from '@/domain/scheduling';
import { DAY } from '@/domain/time';
import { openLearnerArchive } from '@/infrastructure/storage/learnerArchive';
import { upgradeFormat } from '@/infrastructure/storage/migrations';

import { aLog } from '../../../server/tests/support/fixtures';
import release100 from '../releases/1.0.0/device.json';
import release101 from '../releases/1.0.1/device.json';
import release110 from '../releases/1.1.0/device.json';
import { MemoryStore } from '../support/memoryStore';
import { Phone, withStillTimers } from '../support/phoneUnderTest';
import { TestClock } from '../support/testClock';
import { testPlatform } from '../support/testPlatform';

withStillTimers();

async function studiedThenDamaged(keys: RegExp, damage: (text: string) => string) {
  const phone = await Phone.signedIn();
  await phone.study(10);
  const { cards } = phone;
  const { values } = phone.platform.store;
  for (const [key, text] of values) if (keys.test(key)) values.set(key, damage(text));
  phone.backend.offline = true;
  await phone.restart();
  return { phone, cards };
}
const cutOff = (text: string) => text.slice(0, -1);

it.each([
  ['half written', cutOff],
  ['impossible', (text: string) => text.replaceAll('2.4', '-1')],
])('rebuilds card states that are %s from the logs, offline', async (_, damage) => {
  const { phone, cards } = await studiedThenDamaged(/\/cards\//, damage);
  expect(phone.cards).toEqual(cards);
});

it('waits for the server when the logs are damaged too', async () => {
  const { phone, cards } = await studiedThenDamaged(/\/(cards\/|history\/|days)/, cutOff);
  expect(phone.home).toBeNull();
  phone.backend.offline = false;
  await phone.sync();
  expect([phone.cards, phone.home.doneToday]).toEqual([cards, 10]);
  expect(await phone.account.learner.syncedHistoryOf('n5-word-1')).toHaveLength(1);
});

it('opens whole what release 1.0.0 stored', async () => {
  const entries = Object.entries(release100).map(([key, text]) => [`learner/mika/${key}`, text]);
  const archive = openLearnerArchive(new MemoryStore(new Map(entries)), 'mika');
  const data = await archive.load();
  expect(data.profile).toMatchObject(JSON.parse(release100.profile));
  expect(data.shelf).toEqual(JSON.parse(release100.shelf));
  expect([...data.cards.values()]).toEqual([
    replay(await archive.historyOf('n5-word-1')),
    replay(await archive.historyOf('n5-word-2')),
  ]);
  expect(data.unsynced).toMatchObject([{ itemId: 'n5-word-3', rating: 1 }]);
  expect(data.days.get('2027-03-01').reviews).toBe(2);
  expect(data.bookmarks.get('n5-word-1').deleted).toBe(false);
});

/** Opened twice, so that what the first start writes back is read too. */
async function openedOffline(release: Record<string, string>) {
  const clock = new TestClock(Date.UTC(2027, 2, 3, 12));
  const phone = new Phone(
    testPlatform({ clock, store: new MemoryStore(new Map(Object.entries(release))) }),
    clock,
  );
  phone.backend.offline = true;
  await phone.restart();
  await phone.restart();
  const stored = (key) => JSON.parse(release[`learner/${phone.account.user.id}/${key}`]);
  return { phone, stored };
}

it('opens whole what release 1.0.1 stored, offline, with defaults for newer settings', async () => {
  const { phone, stored } = await openedOffline(release101);
  const { profile, days, bookmarks, shelf, unsynced } = phone.data;
  const { settings, tuning, entitlement } = stored('profile');
  expect(profile).toMatchObject({ tuning, entitlement, settingsUnsent: true });
  expect(profile.settings).toEqual({ ...DEFAULT_SETTINGS, ...settings });
  expect([[...days.values()], shelf]).toEqual([stored('days'), stored('shelf')]);
  expect([...bookmarks.values()]).toMatchObject(stored('bookmarks'));
  expect(unsynced.map(({ itemId }) => itemId)).toEqual(['n5-word-2', 'n5-word-6']);
  expect([...phone.cards.values()].map(({ reps }) => reps)).toEqual([2, 3, 1]);
  expect(await phone.start()).toContain('n5-word-3');
});

it('opens whole what release 1.1.0 stored, offline', async () => {
  const { phone, stored } = await openedOffline(release110);
  const { profile, cards, days, bookmarks, shelf, unsynced } = phone.data;
  const historyOf = (itemId) => phone.account.learner.syncedHistoryOf(itemId);
  expect(profile).toMatchObject(stored('profile'));
  expect([[...days.values()], shelf]).toEqual([stored('days'), stored('shelf')]);
  expect([...bookmarks.values()]).toMatchObject(stored('bookmarks'));
  expect([...cards.values()]).toEqual([
    replay(await historyOf('n5-word-1'), profile.tuning.weights),
    replay(await historyOf('n5-word-2'), profile.tuning.weights),
  ]);
  expect(unsynced.map(({ itemId }) => itemId)).toEqual(['n5-word-2', 'n5-word-3']);
  expect([...phone.cards.values()].map(({ checked }) => checked)).toEqual([true, undefined, true]);
  expect(await phone.start('N5')).toEqual(['n5-word-4', 'n5-word-5']);
});

/** Each copy of `value` that has one part, at any depth, replaced by `wrong`. */
function* misshapen(value: unknown, wrong: unknown): Generator<unknown> {
  yield wrong;
  if (!value || typeof value !== 'object') return;
  for (const [key, part] of Object.entries(value).slice(0, Array.isArray(value) ? 9 : undefined)) {
    for (const copy of misshapen(part, wrong)) {
      yield Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: copy });
    }
    if (Array.isArray(value) && typeof part === 'object') break;
  }
}

it.each([null, 'x', {}, [null]].map((wrong) => [wrong]))(
  'opens with %j anywhere in its data, and is whole after a sync',
  async (wrong) => {
    const phone = await Phone.signedIn();
    await phone.account.bookmarks.set('n5-word-1', true);
    await phone.study(1);
    const sound = new Map(phone.platform.store.values);
    const whole = ({ cards, home, data: { days, profile } }: Phone) => [
      cards,
      days,
      home.fresh,
      profile.settings,
      profile.tuning,
    ];
    const expected = whole(phone);

    let tried = 0;
    for (const [key, text] of sound) {
      if (!/\/(profile|days|bookmarks|shelf|cards|history)/.test(key) || text === '[]') continue;
      for (const value of misshapen(JSON.parse(text), wrong)) {
        // Text in the place of an id or a path is not the wrong shape.
        if (
          wrong === 'x' &&
          /"(x",\d|\w+(Id|Path)":"x"|id":"x")|\["x"|,"x"/.test(JSON.stringify(value))
        )
          continue;
        phone.platform.store.values.clear();
        for (const entry of sound) phone.platform.store.values.set(...entry);
        phone.platform.store.values.set(key, JSON.stringify(value));
        await phone.restart();
        expect([key, value, whole(phone), phone.account.sync.status.getState().failed]).toEqual([
          key,
          value,
          expected,
          [],
        ]);
        tried++;
      }
    }
    expect(tried).toBeGreaterThan(50);
  },
);

it('keeps an unsent bookmark beside a damaged one', async () => {
  const unsent = { itemId: 'n5-word-1', createdAt: 1, updatedAt: 1, deleted: false, unsent: true };
  const { phone } = await studiedThenDamaged(/\/bookmarks$/, () => JSON.stringify([null, unsent]));
  expect([...phone.data.bookmarks.values()]).toEqual([unsent]);
});

it('fetches the settings again when the profile is half written', async () => {
  const { phone, cards } = await studiedThenDamaged(/\/profile$/, cutOff);
  expect(phone.home).toBeNull();
  phone.backend.offline = false;
  await phone.sync();
  expect([phone.cards, phone.home.doneToday]).toEqual([cards, 10]);
});

it('does not open data in a newer format', async () => {
  const { phone } = await studiedThenDamaged(/\/format$/, () => '99');
  expect(phone.session.store.getState()).toEqual({ phase: 'unreadable', isNewerFormat: true });
});

it('migrates by numbered steps, and resumes at one that was cut off', async () => {
  const store = new MemoryStore();
  const steps = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error('cut off'))];
  await expect(upgradeFormat(store, steps)).rejects.toThrow('cut off');
  await upgradeFormat(store, steps);
  expect(steps.map(({ mock }) => mock.calls.length)).toEqual([1, 2]);
  expect(store.values.get('format')).toBe('2');
});

it("holds 11,491 cards and 200,000 logs within Android's limits, and starts without the history", async () => {
  const store = new MemoryStore();
  const archive = openLearnerArchive(store, 'mika');
  const itemIdAt = (index: number) => (36 ** 7 + (index % 11_491) * 7_654_321).toString(36);
  const logs = Array.from({ length: 200_000 }, (_, index) =>
    aLog({ itemId: itemIdAt(index), reviewedAt: 20_000 * DAY + index }),
  );
  const cards = new Map(logs.slice(0, 11_491).map((log) => [log.itemId, replay([log])]));
  const empty = await archive.load();
  await archive.save(empty, { ...empty, cards });
  await archive.addHistory(logs);

  const sizes = [...store.values.values()].map((text) => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThan(2e6);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(256e6);
  const read = jest.spyOn(store, 'read');
  expect((await archive.load()).cards.size).toBe(11_491);
  expect(read.mock.calls.flat(2).filter((key) => key.includes('history'))).toEqual([]);
});
