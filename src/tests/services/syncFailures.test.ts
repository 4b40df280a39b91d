import { BackendError } from '@/domain/ports/backend';
import { HOUR, MINUTE, SECOND } from '@/domain/time';
import { explainFailed } from '@/features/sync/explainSync';

import { manyLogs } from '../../../server/tests/support/fixtures';
import { Phone, settle, withStillTimers } from '../support/phoneUnderTest';
import { TEST_EMAIL } from '../support/testPlatform';

jest.mock('@/components/Toast', () => ({}), { virtual: true });

withStillTimers();
let phone: Phone;
let other: Phone;
const status = () => phone.account.sync.status.getState();
const messages = () => explainFailed(status().failed);
const failing = (route, error: Error) =>
  jest.spyOn(phone.account.api, route).mockRejectedValue(error);

beforeEach(async () => {
  phone = await Phone.signedIn();
  other = await Phone.signedIn(phone);
});
afterEach(() => jest.restoreAllMocks());

it.each([
  'uploadReviews',
  'putSettings',
  'putBookmarks',
  'getChanges',
  'getHistory',
  'listDecks',
  'getEntitlement',
  'getTime',
])('runs every other step when %s fails', async (route) => {
  failing(route, new BackendError('unreachable', 'The database is away.', true));
  await other.account.bookmarks.set('n5-word-9', true);
  await phone.study(1);
  await phone.account.settings.change(() => ({ romajiDefault: true }));
  await phone.account.bookmarks.set('n5-word-1', true);
  await phone.sync();
  await other.sync();

  const crossed = {
    uploadReviews: other.cards.size === 1,
    putSettings: other.data.profile.settings.romajiDefault,
    putBookmarks: other.data.bookmarks.has('n5-word-1'),
    getChanges: phone.data.bookmarks.has('n5-word-9'),
  };
  for (const [step, hasCrossed] of Object.entries(crossed))
    expect([step, hasCrossed]).toEqual([step, step !== route]);
  expect(messages()).toEqual([expect.stringMatching(/^Not synced: \w+\. The database is away\.$/)]);
});

it('keeps refused settings, says why, and offers them again after an hour or when asked', async () => {
  const put = failing('putSettings', new BackendError('refused', 'Not today.'));
  await phone.account.settings.change(() => ({ romajiDefault: true }));
  await phone.sync();
  await phone.sync();
  expect(put).toHaveBeenCalledTimes(1);
  await other.account.settings.change(() => ({ dailyNewLimit: 3 }));
  await other.sync();
  await phone.sync();
  expect(phone.data.profile.settings).toMatchObject({ romajiDefault: true, dailyNewLimit: 3 });
  expect(status()).toMatchObject({
    failures: 0,
    refused: [{ kind: 'settings', reason: 'Not today.' }],
  });

  await phone.account.sync.requestInFull();
  expect(put).toHaveBeenCalledTimes(2);
  put.mockRestore();
  phone.clock.advance(HOUR);
  await phone.sync();
  expect([status().refused, phone.data.profile.settingsUnsent]).toEqual([[], false]);
});

it('uploads every answer from a full device, and says that it is full', async () => {
  const logs = manyLogs(1200, (index) => ({ reviewedAt: index * MINUTE }));
  await phone.account.learner.update(() => ({ unsynced: logs }));
  phone.platform.store.failAfter(0);
  await phone.sync();
  expect(phone.backend.recordsOf(TEST_EMAIL).logs).toHaveLength(1200);
  expect(messages()).toEqual([expect.stringMatching(/answers.*Free some space/)]);

  phone.platform.store.mend();
  await jest.advanceTimersByTimeAsync(2 * SECOND);
  await settle();
  expect([phone.data.unsynced, messages()]).toEqual([[], []]);
});

it('says once that there is no connection', async () => {
  phone.backend.offline = true;
  await phone.study(1);
  expect(messages()).toEqual([expect.stringContaining('did not get through')]);
});

it("shows and logs a mistake of the app's own as one", async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const mistake = new TypeError('x is not a function');
  failing('getChanges', mistake);
  await phone.sync();
  expect(messages()).toEqual([
    'Not synced: schedule. The app ran into an error: x is not a function',
  ]);
  expect(logged).toHaveBeenCalledWith(expect.stringContaining('changes'), mistake);
});

it('backs off from a server that never knows its own marks', async () => {
  const pull = failing('getChanges', new BackendError('restored'));
  await phone.sync();
  expect([pull.mock.calls.length, status().failures]).toEqual([2, 1]);
});

it('does not fail when leaving the Paywall calls off the first check of the subscription', async () => {
  const { api, queries } = phone.account;
  jest.spyOn(api, 'getEntitlement').mockReturnValueOnce(new Promise(() => {}));
  queries.removeQueries();
  const syncing = phone.sync();
  await queries.cancelQueries({ queryKey: ['entitlement'] });
  await syncing;
  expect(status().failed).toEqual([]);
});
