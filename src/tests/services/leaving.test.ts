import { BackendError } from '@/domain/ports/backend';
import { DAY } from '@/domain/time';
import { Phone, settle, withStillTimers } from '@/tests/support/phoneUnderTest';
import { TEST_EMAIL } from '@/tests/support/testPlatform';

withStillTimers();

let phone;
beforeEach(async () => {
  phone = await Phone.signedIn();
  await phone.study(3);
});

const stateOf = ({ session }) => session.store.getState();
const keysOf = ({ platform }) =>
  [...platform.store.values.keys()].filter((key) => /^(learner|files)\//.test(key));
const DELETED = { phase: 'signedOut', notice: 'deleted' };

describe('a deleted account', () => {
  it('is wiped from the other device, which says why', async () => {
    const other = await Phone.signedIn(phone);
    await phone.session.deleteAccount();
    await other.sync();
    for (const each of [phone, other]) expect([stateOf(each), keysOf(each)]).toEqual([DELETED, []]);
  });

  it('is wiped from a device that had signed out, at its next start', async () => {
    const other = await Phone.signedIn(phone);
    await other.session.signOut();
    await phone.session.deleteAccount();
    await other.restart();
    expect([stateOf(other), keysOf(other)]).toEqual([DELETED, []]);
  });

  it('is left even when the wipe fails, and wiped at the next start', async () => {
    jest.spyOn(phone.platform.deckFiles, 'remove').mockRejectedValueOnce(new Error('In use'));
    await phone.session.deleteAccount();
    expect(stateOf(phone)).toEqual(DELETED);
    await phone.restart();
    expect(keysOf(phone)).toEqual([]);
  });

  it.each([false, true])(
    'is wiped when the reply was lost (and the network too: %s)',
    async (staysOffline) => {
      const { api } = phone.account;
      const { deleteAccount } = api;
      api.deleteAccount = async () => {
        await deleteAccount();
        phone.backend.offline = staysOffline;
        throw new BackendError('unreachable');
      };
      const { status } = (await Promise.allSettled([phone.session.deleteAccount()]))[0];
      expect(status).toBe(staysOffline ? 'rejected' : 'fulfilled');

      phone.backend.offline = false;
      await phone.platform.emit('reconnected');
      await settle();
      expect([stateOf(phone), keysOf(phone)]).toEqual([DELETED, []]);
    },
  );
});

it('wipes nothing when the server merely no longer knows the session', async () => {
  const before = keysOf(phone);
  phone.backend.unauthorized = true;
  await phone.sync();
  expect([stateOf(phone).notice, keysOf(phone)]).toEqual(['expired', before]);
});

it('revokes a session that was left offline once the network is back', async () => {
  await phone.restart();
  const { api } = phone.account;
  phone.backend.offline = true;
  expect(await phone.session.canReachServer()).toBe(false);
  await phone.session.signOut();

  phone.backend.offline = false;
  await expect(api.getTime()).resolves.toBe(phone.clock.now());
  await phone.platform.emit('reconnected');
  await expect(api.getTime()).rejects.toMatchObject({ failure: 'unauthorized' });
  expect(await phone.platform.vault.readUnrevoked()).toEqual([]);
});

it('tells an expired sign-in from a bad connection', async () => {
  await phone.session.signOut();
  await phone.platform.signInPage.open();
  await phone.session.redeem('a-code-that-has-expired');
  expect(stateOf(phone).notice).toBe('late');

  phone.backend.offline = true;
  await phone.session.signIn();
  expect(stateOf(phone).notice).toBe('failed');
});

it('learns of the end of a subscription while it is left open', async () => {
  phone.backend.cancelSubscription(TEST_EMAIL);
  for (let day = 1; day <= 30; day++) {
    expect(phone.data.profile.entitlement.active).toBe(true);
    phone.clock.advance(DAY);
    jest.advanceTimersByTime(DAY);
    await settle();
  }
  expect(phone.data.profile.entitlement.active).toBe(false);
});
