import { replay } from '@/domain/scheduling';
import { DAY } from '@/domain/time';
import { openLearnerArchive } from '@/infrastructure/storage/learnerArchive';
import { upgradeFormat } from '@/infrastructure/storage/migrations';

import { aLog } from '../../../server/tests/support/fixtures';
import { MemoryStore } from '../support/memoryStore';
import { Phone, withStillTimers } from '../support/phoneUnderTest';
import deviceFormat1 from './deviceFormat1.json';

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
  const entries = Object.entries(deviceFormat1).map(([key, text]) => [`learner/mika/${key}`, text]);
  const archive = openLearnerArchive(new MemoryStore(new Map(entries)), 'mika');
  const data = await archive.load();
  expect(data.profile).toMatchObject(JSON.parse(deviceFormat1.profile));
  expect(data.shelf).toEqual(JSON.parse(deviceFormat1.shelf));
  expect([...data.cards.values()]).toEqual([
    replay(await archive.historyOf('n5-word-1')),
    replay(await archive.historyOf('n5-word-2')),
  ]);
  expect(data.unsynced).toMatchObject([{ itemId: 'n5-word-3', rating: 1 }]);
  expect(data.days.get('2027-03-01').reviews).toBe(2);
  expect(data.bookmarks.get('n5-word-1').deleted).toBe(false);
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
