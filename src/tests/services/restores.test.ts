import { bookmarkedIds } from '@/domain/account/bookmarks';
import { BackendError } from '@/domain/ports/backend';
import { PAGE_SIZE } from '@/domain/sync/api';
import { DAY, HOUR } from '@/domain/time';

import { manyLogs } from '../../../server/tests/support/fixtures';
import { Phone, settle, withStillTimers } from '../support/phoneUnderTest';
import { TestClock } from '../support/testClock';
import { wordDeck } from '../support/testDecks';
import { subscribe, TEST_EMAIL, testPlatform } from '../support/testPlatform';

withStillTimers();
let phone: Phone;
const onServer = (email = TEST_EMAIL) => phone.backend.recordsOf(email);

async function studyForDays(days: number) {
  for (let day = 0; day < days; day++) {
    phone.clock.advance(DAY);
    await phone.study(10);
  }
}

describe('after a restore', () => {
  let restore: () => Promise<void>;
  beforeEach(async () => {
    phone = await Phone.signedIn();
    await phone.study(10);
    restore = phone.backend.backUp();
  });

  it('a device gives back its answers, bookmarks and settings, though another has written since', async () => {
    await phone.account.bookmarks.set('n5-word-3', true);
    await phone.account.settings.change(() => ({ romajiDefault: true }));
    await studyForDays(3);
    await restore();
    const newcomer = await Phone.signedIn(phone);
    await newcomer.study(10);
    await newcomer.account.settings.change(() => ({ dailyNewLimit: 7 }));
    expect(onServer().logs).toHaveLength(20);

    await phone.sync();
    const fresh = await Phone.signedIn(phone);
    expect(onServer().logs).toHaveLength(50);
    expect(bookmarkedIds(fresh.data.bookmarks)).toEqual(['n5-word-3']);
    expect(fresh.data.profile.settings).toMatchObject({ romajiDefault: true, dailyNewLimit: 7 });
    expect([fresh.cards, fresh.data.days]).toEqual([phone.cards, phone.data.days]);
  });

  it('the next answer resets no card, also while the lost ones cannot be sent', async () => {
    await studyForDays(3);
    await restore();
    const { api } = phone.account;
    const check = jest
      .spyOn(api, 'findMissingLogs')
      .mockRejectedValue(new BackendError('unreachable'));
    phone.clock.advance(10 * DAY);
    const before = phone.cards;
    const [itemId] = await phone.start();
    await phone.swipe();
    await phone.rounds.leave();
    await phone.sync();
    const stepped = phone.cards;
    expect(stepped.get(itemId).reps).toBe(before.get(itemId).reps + 1);
    expect(stepped.size).toBe(before.size);

    check.mockRestore();
    await phone.sync();
    expect([phone.cards, phone.data.unsynced]).toEqual([stepped, []]);
  });

  it('a lost setting comes back when nothing else was lost', async () => {
    await phone.account.settings.change(() => ({ reminderHour: 7 }));
    await phone.sync();
    await restore();
    await phone.sync();
    expect((await phone.account.api.getChanges(null)).settings.reminderHour).toBe(7);
  });

  it('only what the server lacks of a long history is uploaded', async () => {
    const { api } = phone.account;
    await phone.account.learner.update(() => ({
      unsynced: manyLogs(PAGE_SIZE + 1, (index) => ({
        itemId: `n5-word-${21 + (index % 10)}`,
        reviewedAt: (index + 1) * HOUR,
      })),
    }));
    await phone.sync();
    const restoreLong = phone.backend.backUp();
    await studyForDays(1);
    await restoreLong();
    const upload = jest.spyOn(api, 'uploadReviews');
    await phone.sync();
    expect(upload.mock.calls.flatMap(([logs]) => logs)).toHaveLength(10);
    expect(onServer().logs).toHaveLength(PAGE_SIZE + 21);
  });

  it('answers on a deck that is no longer published wait, and count, until it is again', async () => {
    const n3 = wordDeck('N3', 2);
    phone.backend.publish(n3);
    await phone.account.settings.change(() => ({ activeLevels: ['N3'], dailyNewLimit: 12 }));
    await phone.sync();
    await phone.study(2);
    await phone.account.bookmarks.set('n3-word-1', true);
    await phone.sync();
    const { cards } = phone;
    await restore();
    await phone.sync();
    expect(phone.cards).toEqual(cards);
    expect(phone.account.sync.status.getState()).toMatchObject({
      failures: 0,
      refused: [
        { kind: 'answers', count: 2 },
        { kind: 'bookmarks', count: 1 },
      ],
    });

    phone.backend.publish(n3);
    phone.clock.advance(HOUR);
    await phone.sync();
    expect([onServer().logs.length, phone.cards]).toEqual([12, cards]);
    expect(phone.account.sync.status.getState().refused).toEqual([]);
  });

  it('lost answers that are refused as a batch wait, and hold up nothing else', async () => {
    await studyForDays(1);
    const { cards } = phone;
    await restore();
    const upload = jest
      .spyOn(phone.account.api, 'uploadReviews')
      .mockRejectedValue(new BackendError('refused', 'Too large.'));
    await phone.account.api.putSettings({ reminderHour: 7, updatedAt: phone.clock.now() });
    await phone.sync();
    expect(phone.data.profile).toMatchObject({
      isRecovering: false,
      settings: { reminderHour: 7 },
    });
    expect(phone.cards).toEqual(cards);
    expect(phone.account.sync.status.getState()).toMatchObject({
      failures: 0,
      refused: [{ kind: 'answers', count: 10, reason: 'Too large.' }],
    });

    upload.mockRestore();
    phone.clock.advance(HOUR);
    await phone.sync();
    expect([onServer().logs.length, phone.cards, phone.data.unsynced]).toEqual([20, cards, []]);
  });

  it('a card whose answers no device holds is dropped, as on the server', async () => {
    await phone.account.api.uploadReviews(manyLogs(1, () => ({ itemId: 'n5-word-30' })));
    const history = jest
      .spyOn(phone.account.api, 'getHistory')
      .mockRejectedValue(new BackendError('unreachable'));
    await phone.sync();
    expect(phone.cards.size).toBe(11);
    await restore();
    history.mockRestore();
    await phone.sync();
    phone.backend.offline = true;
    await phone.restart();
    expect(phone.cards.size).toBe(10);
  });
});

describe('an account made after the backup', () => {
  let other: Phone;
  const archivesOf = ({ platform }: Phone) => platform.storedUserIds();
  async function signInAs(device: Phone, email: string) {
    device.platform.email = email;
    await device.session.signIn();
    await settle();
  }

  beforeEach(async () => {
    const clock = new TestClock();
    phone = new Phone(testPlatform({ clock }), clock);
    const restore = phone.backend.backUp();
    await subscribe(phone.backend);
    await signInAs(phone, TEST_EMAIL);
    await phone.account.bookmarks.set('n5-word-3', true);
    await phone.account.settings.change(() => ({ romajiDefault: true }));
    await studyForDays(2);
    other = await Phone.signedIn(phone);
    await restore();
    for (const device of [phone, other]) await device.session.wake();
    await settle();
  });

  it('gets everything back when the same address signs in again', async () => {
    await signInAs(phone, TEST_EMAIL.toUpperCase());
    const fresh = await Phone.signedIn(phone);
    expect(onServer().logs).toHaveLength(20);
    expect(bookmarkedIds(fresh.data.bookmarks)).toEqual(['n5-word-3']);
    expect(fresh.data.profile.settings.romajiDefault).toBe(true);
    expect(await archivesOf(phone)).toEqual([phone.account.user.id]);
  });

  it('gives nothing to another address', async () => {
    await signInAs(phone, 'ken@example.com');
    expect([onServer('ken@example.com').logs, phone.data.bookmarks.size]).toEqual([[], 0]);
    expect(await archivesOf(phone)).toHaveLength(2);
  });

  it('does not come back from a second device once its successor has been deleted', async () => {
    await signInAs(phone, TEST_EMAIL);
    await phone.session.deleteAccount();
    await signInAs(other, TEST_EMAIL);
    expect(onServer().logs).toEqual([]);
    expect(await archivesOf(other)).toEqual([other.account.user.id]);
  });
});

it('does not bring back a deleted account from a device that had not heard', async () => {
  phone = await Phone.signedIn();
  await phone.study(3);
  const other = await Phone.signedIn(phone);
  await other.session.signOut();
  await phone.session.deleteAccount();
  await other.session.signIn();
  await settle();
  expect(onServer().logs).toEqual([]);
});
