import assert from 'node:assert/strict';

import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { uniformInt } from 'pure-rand/distribution/uniformInt';

import { groupBy, itemIdOf } from '@/domain/collections';
import { DEFAULT_WEIGHTS, replay } from '@/domain/scheduling';
import { scheduleOf } from '@/domain/study/schedule';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';
import { FakeBackend } from '@/tests/support/fakeBackend';
import { TestClock } from '@/tests/support/testClock';
import { wordDeck } from '@/tests/support/testDecks';
import { subscribe, TEST_EMAIL } from '@/tests/support/testPlatform';

import { FlakyDevice } from './flakyDevice';

const STEPS = 60;
const SKEWS = [0, 0, 2 * MINUTE, -3 * HOUR, 3 * HOUR, 2 * DAY, -2 * DAY];
/** Each device also edits a setting and a bookmark that no other does, so it must have the last word. */
const OWN_SETTINGS = ['romajiDefault', 'reminderEnabled', 'tuneToMemory'] as const;
const ownBookmark = (device: number) => `n5-word-${10 + device}`;
const settle = () => new Promise(setImmediate);

/** Through JSON and sorted, so that only the values count. */
const sorted = (records: Iterable<object>) =>
  [...records].map((record) => JSON.stringify(record, Object.keys(record).sort())).sort();

async function assertAgreement(
  backend: FakeBackend,
  devices: FlakyDevice[],
  given: Map<string, boolean>,
  lastEdits: Map<number, boolean>,
) {
  const { logs, cards, days } = backend.recordsOf(TEST_EMAIL);
  const server = backend.as(backend.signIn(TEST_EMAIL).token);
  backend.pageSize = Infinity;
  const { settings, tuning, bookmarks } = await server.getChanges(null);
  const histories = groupBy(logs, itemIdOf);
  const replayed = [...histories.values()].map((history) => replay(history, tuning.weights));

  assert.deepEqual(new Map(logs.map(({ id, rating }) => [id, rating > 1])), given);
  assert.deepEqual(sorted(cards), sorted(replayed));
  assert.equal(
    days.reduce((sum, { reviews }) => sum + reviews, 0),
    given.size,
  );
  for (const [device, isOn] of lastEdits) {
    assert.equal(settings[OWN_SETTINGS[device]!], isOn);
    assert.equal(bookmarks.find(({ itemId }) => itemId === ownBookmark(device))?.deleted, !isOn);
  }
  for (const { learner } of devices.map(({ account }) => account)) {
    const { data } = learner;
    assert.deepEqual(data.unsynced, []);
    assert.deepEqual(sorted(scheduleOf(data).cards.values()), sorted(cards));
    assert.deepEqual(sorted(data.days.values()), sorted(days));
    assert.deepEqual(sorted(data.bookmarks.values()), sorted(bookmarks));
    assert.deepEqual(
      sorted([data.profile.settings, data.profile.tuning]),
      sorted([settings, tuning]),
    );
    for (const [itemId, history] of histories)
      assert.deepEqual(sorted(await learner.syncedHistoryOf(itemId)), sorted(history));
  }
}

/** Plays one seeded history of three devices. Rejects unless all agree; resolves with its answers. */
export async function playHistory(seed: number): Promise<number> {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const below = (limit: number) => uniformInt(generator, 0, limit - 1);
  const pick = <Value>(values: readonly Value[]) => values[below(values.length)]!;
  const clock = new TestClock();
  const backend = new FakeBackend({ now: clock.now, decks: [wordDeck('N5', 12)] });
  backend.pageSize = pick([3, 10, 5000]);
  let ids = 0;
  const newId = () => `00000000-0000-4000-8000-${String(++ids).padStart(12, '0')}`;
  const world = { backend, clock, newId, random: () => below(1000) / 1000 };
  const devices = ['a', 'b', 'c'].map((id) => new FlakyDevice(world, id));
  /** Whether the card was known, for each answer that the learner was shown as stored. */
  const given = new Map<string, boolean>();
  const lastEdits = new Map<number, boolean>();

  const study = async ({ account: { rounds } }: FlakyDevice) => {
    const lastId = () => rounds.store.getState().round?.answers.at(-1)?.log.id ?? '';
    if (!rounds.turn) await rounds.start(below(4) ? undefined : 'N5');
    const isCheck = Boolean(rounds.store.getState().round?.checkOf);
    // A check logs nothing but what was known.
    const note = (id: string, known: boolean) =>
      isCheck && !known ? given.delete(id) : given.set(id, known);
    for (let left = 1 + below(6); left && rounds.turn; left--) {
      clock.advance(below(6 * SECOND));
      const known = below(3) > 0;
      if (!(await rounds.answer(rounds.turn.id, known))) return;
      const id = lastId();
      note(id, known);
      if (!below(8) && (await rounds.markWrong())) note(id, false);
      if (!below(8) && (await rounds.undo())) given.delete(id);
      rounds.goOn();
    }
  };
  const actions: ((device: FlakyDevice) => unknown)[] = [
    study,
    study,
    study,
    ({ account }) => account.rounds.leave(),
    ({ platform }) =>
      void platform.emit(pick(['reconnected', 'foreground', 'background'] as const)),
    ({ account }) => account.settings.change(() => ({ dailyNewLimit: 3 + below(9) })),
    ({ account }) =>
      account.settings.change(() => ({ examDate: pick([null, '2027-07-04', '2027-12-05']) })),
    ({ account }) => account.bookmarks.set(`n5-word-${1 + below(4)}`, below(2) > 0),
    async (device) => {
      const own = devices.indexOf(device);
      const isOn = below(2) > 0;
      // Past any skew that is small enough to be believed.
      clock.advance(11 * MINUTE);
      // An edit that a crash cuts off may or may not have been stored.
      lastEdits.delete(own);
      const knowsTime = device.account.learner.data.profile.clockCheck;
      await device.account.settings.change(() => ({ [OWN_SETTINGS[own]!]: isOn }));
      await device.account.bookmarks.set(ownBookmark(own), isOn);
      // Until a new account has had the server's time, a slow clock rightly makes an edit lose.
      if (knowsTime) lastEdits.set(own, isOn);
    },
    (device) => (device.isOffline = !below(3)),
    (device) => (device.skew = pick(SKEWS)),
    (device) => device.crashAfter(below(25)),
    () => clock.advance(pick([11 * MINUTE, 5 * HOUR, DAY, 9 * DAY])),
    () => {
      const scale = 0.7 + below(60) / 100;
      const weights = DEFAULT_WEIGHTS.map((weight, index) => (index < 4 ? weight * scale : weight));
      return backend.setWeights(TEST_EMAIL, below(3) ? weights : null);
    },
    () => backups.push(backend.backUp()),
    // Also to a later backup than the last one restored.
    async () => {
      await pick(backups)();
      await subscribe(backend);
    },
  ];

  // The first is from before the account was made.
  const backups = [backend.backUp()];
  await subscribe(backend);
  try {
    for (const device of devices) {
      await device.restart();
      await device.session.signIn();
      await settle();
      device.faultRate = pick([0, 0.1, 0.25]);
    }
    for (let step = 0; step < STEPS; step++) {
      const device = pick(devices);
      if (device.hasCrashed) await device.restart();
      try {
        await (device.isSignedIn ? pick(actions)(device) : device.session.signIn());
      } catch (error) {
        await settle();
        if (!device.hasCrashed && device.isSignedIn) throw error;
      }
      if (below(2)) await settle();
    }
    // Twice, so that the first device hears of the last one's answers.
    for (const device of [...devices, ...devices]) {
      Object.assign(device, { isOffline: false, faultRate: 0 });
      await device.restart();
      await device.session.wake();
      await settle();
      if (!device.isSignedIn) await device.session.signIn();
      await device.account.sync.request();
    }
    await assertAgreement(backend, devices, given, lastEdits);
    return given.size;
  } finally {
    for (const { session } of devices) await session.suspend();
  }
}
