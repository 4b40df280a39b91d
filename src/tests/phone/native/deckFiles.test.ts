// The real services and expo-file-system's JavaScript, over the in-memory disk that it ships for Jest.
import { File, Paths } from 'expo-file-system';

import { levelDownload } from '@/domain/content/shelf';
import { deckFiles } from '@/infrastructure/storage/deckFiles';
import { MemoryStore } from '@/tests/support/memoryStore';
import { Phone, settle, withStillTimers } from '@/tests/support/phoneUnderTest';
import { TestClock } from '@/tests/support/testClock';
import { wordDeck } from '@/tests/support/testDecks';
import { subscribe, testPlatform } from '@/tests/support/testPlatform';

withStillTimers();
let phone: Phone;

const onDisk = () =>
  Paths.document
    .list()
    .map(({ name }) => name.replace(/.*(?=n\d-)/, ''))
    .sort();
const download = (level) =>
  levelDownload(phone.data.shelf, phone.account.downloads.transfers.getState(), level);

/** Both systems write in place, so a write that is cut off leaves the file's first part. */
function cutOffNextWrite(then = () => {}): void {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File, text) {
    write.call(this, text.slice(0, 100));
    then();
    throw new Error('No space left on device');
  });
}

/** A killed app stores and deletes nothing more. */
const kill = () => {
  phone.platform.store.failAfter(0);
  jest.spyOn(File.prototype, 'delete').mockImplementation(() => {});
};

async function reopen(): Promise<void> {
  jest.restoreAllMocks();
  const { backend, clock, platform } = phone;
  const store = new MemoryStore(platform.store.values);
  phone = new Phone({ ...testPlatform({ backend, clock, store }), deckFiles }, clock);
  await phone.session.resume();
}

beforeEach(async () => {
  jest.restoreAllMocks();
  for (const file of Paths.document.list()) file.delete();
  const clock = new TestClock();
  phone = new Phone({ ...testPlatform({ clock }), deckFiles }, clock);
  await subscribe(phone.backend);
  await phone.session.signIn();
  await settle();
});

it('studies offline after a restart, from files in Documents, where 1.0.1 put them', async () => {
  expect(new File(Paths.document, `${phone.account.user.id}-n5-vocab-v1.json`).exists).toBe(true);
  phone.backend.offline = true;
  await reopen();
  expect(await phone.start()).toHaveLength(10);
});

it('frees the space of a replaced version and of a removed level', async () => {
  phone.backend.publish(wordDeck('N5', 30, 2));
  await phone.sync();
  expect(onDisk()).toEqual(['n5-grammar-v1.json', 'n5-vocab-v2.json']);
  await phone.account.downloads.removeLevel('N5');
  expect(onDisk()).toEqual([]);
});

it('fails on a full disk, leaves no part behind, and succeeds at Retry', async () => {
  cutOffNextWrite();
  await phone.account.downloads.downloadLevel('N4');
  expect(download('N4')).toMatchObject({ state: 'failed', hasFiles: false });
  expect(onDisk()).not.toContain('n4-vocab-v1.json');

  await phone.account.downloads.downloadLevel('N4');
  expect(await phone.account.library.find(['n4-word-1'])).toHaveLength(1);
});

it('keeps the old version through a kill during an update, and then finishes it', async () => {
  phone.backend.publish(wordDeck('N5', 31, 2));
  cutOffNextWrite(kill);
  await phone.sync();
  await reopen();
  expect(onDisk()).toContain('n5-vocab-v2.json');
  expect(download('N5').state).toBe('stale');
  expect(await phone.account.library.find()).toHaveLength(33);

  await phone.sync();
  expect(onDisk()).toEqual(['n5-grammar-v1.json', 'n5-vocab-v2.json']);
  expect(await phone.account.library.find()).toHaveLength(34);
});
