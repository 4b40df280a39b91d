import { flipsWhatIsKnown } from '@/domain/round/flipping';
import { levelWorthChecking } from '@/domain/study/check';
import { DAY } from '@/domain/time';

import { Phone, settle, withStillTimers } from '../support/phoneUnderTest';
import { TEST_EMAIL } from '../support/testPlatform';

withStillTimers();
let phone: Phone;
beforeEach(async () => {
  phone = await Phone.signedIn();
});

const words = (...numbers: number[]) => numbers.map((number) => `n5-word-${number}`);
const logged = () => phone.backend.recordsOf(TEST_EMAIL).logs.map(({ itemId }) => itemId);

async function leave(device = phone) {
  await device.rounds.leave();
  await settle();
}

describe('a check', () => {
  it('logs only what was known without flipping, and leaves the rest new', async () => {
    expect(await phone.start('N5')).toHaveLength(20);
    await phone.swipe(true, 1000);
    await phone.swipe(false);
    phone.rounds.flip();
    await phone.swipe(true);
    await phone.swipe(true, 5000);
    await phone.swipe(true);
    await phone.rounds.markWrong();
    await leave();
    expect(logged()).toEqual(words(1, 4));
    expect(phone.cards.get('n5-word-1')).toMatchObject({ stability: 5.8, checked: true });
    expect(phone.home.fresh.slice(0, 3)).toEqual(words(2, 3, 5));
  });

  it('uses none of the daily limit, here, after a restart or on another device', async () => {
    await phone.start('N5');
    for (let card = 0; card < 12; card++) await phone.swipe();
    await phone.restart();
    expect(phone.home.fresh).toHaveLength(10);
    await phone.restart();
    const other = await Phone.signedIn(phone);
    expect([phone.home.fresh.length, other.home.fresh.length]).toEqual([10, 10]);
    expect([phone.cards.size, other.cards]).toEqual([12, phone.cards]);
  });

  it('goes on after the last card asked, and elsewhere after the last one known', async () => {
    await phone.start('N5');
    for (const known of [false, true, false, false]) await phone.swipe(known);
    await phone.rounds.undo();
    await leave();
    expect((await phone.start('N5'))[0]).toBe('n5-word-4');
    expect((await (await Phone.signedIn(phone)).start('N5'))[0]).toBe('n5-word-3');
  });

  it('asks each card of the level once, and then ends', async () => {
    const asked: string[] = [];
    for (let round = await phone.start('N5'); round.length; round = await phone.start('N5')) {
      asked.push(...round);
      while (phone.rounds.turn) await phone.swipe(false);
    }
    expect([asked.length, new Set(asked).size]).toEqual([33, 33]);
    expect([phone.cards.size, phone.home.doneToday]).toEqual([0, 0]);
  });

  it('is offered on a day when most new cards were known at once', async () => {
    const offer = () => levelWorthChecking(phone.data, phone.clock.now());
    await phone.start();
    for (let card = 0; card < 5; card++) {
      phone.rounds.flip();
      await phone.swipe(card > 1);
    }
    for (let card = 0; card < 5; card++) await phone.swipe();
    expect(offer()).toBeUndefined();
    await phone.account.settings.change(() => ({ dailyNewLimit: 11 }));
    await phone.study(1);
    expect(offer()).toEqual({ level: 'N5', known: 6, met: 11 });
    phone.clock.advance(DAY);
    expect(offer()).toBeUndefined();
  });
});

it('notices flipping of known cards in reviews, and not at a first meeting', async () => {
  async function flipEveryCard() {
    await phone.start();
    while (phone.rounds.turn) {
      phone.rounds.flip();
      await phone.swipe();
    }
    return flipsWhatIsKnown(phone.rounds.store.getState().round!.answers);
  }
  expect(await flipEveryCard()).toBe(false);
  phone.clock.advance(DAY);
  expect(await flipEveryCard()).toBe(true);
});
