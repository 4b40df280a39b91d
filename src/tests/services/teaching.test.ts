import fc from 'fast-check';

import { momentOf } from '@/domain/round/turns';
import { testsOverTime } from '@/domain/scheduling/explain';
import { scheduleOf } from '@/domain/study/schedule';
import { cardsAhead, poolOf } from '@/domain/study/selection';
import { trickyCards } from '@/domain/study/tricky';
import { DAY, MINUTE, SECOND } from '@/domain/time';

import { Phone, settle, withStillTimers } from '../support/phoneUnderTest';
import { wordDeck } from '../support/testDecks';
import { TEST_EMAIL } from '../support/testPlatform';

withStillTimers();
let phone: Phone;
beforeEach(async () => {
  phone = await Phone.signedIn();
});

const uploaded = () => phone.backend.recordsOf(TEST_EMAIL).logs;
const inHand = () => phone.rounds.turn?.itemId;
const moment = () => momentOf(phone.rounds.store.getState().round!, phone.rounds.turn!);
const miss = () => phone.rounds.answer(phone.rounds.turn!.id, false);

async function setLimit(dailyNewLimit: number) {
  await phone.account.settings.change(() => ({ dailyNewLimit }));
  await settle();
}

async function finish(known: boolean) {
  const shown = [];
  while (phone.rounds.turn) {
    shown.push(inHand()!);
    await phone.swipe(known);
  }
  return shown;
}

it('meets a new card, teaches it once flipped, and asks it the next day', async () => {
  await phone.start();
  const moments = [moment()];
  phone.rounds.flip();
  moments.push(moment());
  await phone.swipe();
  phone.clock.advance(DAY);
  await phone.start();
  moments.push(moment());
  await phone.start('N5');
  expect([...moments, moment()]).toEqual(['meeting', 'lesson', 'recall', 'check']);
});

describe('a miss', () => {
  it('is stored at once, and held while the next card and its timer wait', async () => {
    const [first, second] = await phone.start();
    await miss();
    expect(phone.data.unsynced).toMatchObject([{ rating: 1, flipped: false }]);
    phone.clock.advance(40 * SECOND);
    phone.rounds.flip();
    expect(await miss()).toBe(false);
    expect([inHand(), moment()]).toEqual([first, 'held']);
    phone.rounds.goOn();
    await phone.swipe(true, SECOND);
    expect(phone.data.unsynced[1]).toMatchObject({ itemId: second, rating: 4, responseMs: 1000 });
  });

  it('is not held once its back has been read, or in a check', async () => {
    const [, second] = await phone.start();
    phone.rounds.flip();
    await miss();
    expect(inHand()).toBe(second);
    const [, next] = await phone.start('N5');
    await miss();
    expect(inHand()).toBe(next);
  });

  it('can be undone while held and afterwards, with the time that it had', async () => {
    const [first] = await phone.start();
    phone.clock.advance(SECOND);
    for (const goesOn of [false, true]) {
      await miss();
      phone.clock.advance(MINUTE);
      if (goesOn) phone.rounds.goOn();
      await phone.rounds.undo();
      expect([inHand(), moment(), phone.data.unsynced]).toEqual([first, 'meeting', []]);
    }
    await phone.swipe(true, 500);
    expect(phone.data.unsynced).toMatchObject([{ rating: 4, responseMs: 1500 }]);
  });

  it('waits behind as many cards of a backlog as it says', async () => {
    phone.backend.publish(wordDeck('N5', 60, 2));
    await setLimit(50);
    for (const count of [20, 20, 10]) await phone.study(count);
    await setLimit(0);
    phone.clock.advance(9 * DAY);
    const [missed] = await phone.start();
    await phone.swipe(false);
    const ahead = cardsAhead(poolOf(phone.data), phone.cards.get(missed!)!, phone.clock.now());
    phone.clock.advance(10 * MINUTE);
    const asked = [];
    while ((await phone.start()).length) asked.push(...(await finish(true)));
    expect([ahead, asked.indexOf(missed!)]).toEqual([49, 49]);
  });
});

describe('a second try', () => {
  it('holds the cards missed or just learnt, in another order, and the last seen last', async () => {
    const dealt = await phone.start();
    await phone.swipe();
    await phone.swipe(false);
    while (phone.rounds.turn) {
      phone.rounds.flip();
      await phone.swipe();
    }
    await phone.rounds.tryAgain();
    const shown = await finish(true);
    expect([...shown].sort()).toEqual(dealt.slice(1).sort());
    expect(shown).not.toEqual(dealt.slice(1));
    expect(shown.at(-1)).toBe(dealt.at(-1));
  });

  it('leaves out a review that was flipped and known', async () => {
    await phone.study(2);
    await setLimit(0);
    phone.clock.advance(DAY);
    const [, missed] = await phone.start();
    phone.rounds.flip();
    await phone.swipe();
    await phone.swipe(false);
    await phone.rounds.tryAgain();
    expect(await finish(true)).toEqual([missed]);
  });

  it('ends when each card has been known once, never repeats one at once, and stores nothing', async () => {
    const moves = fc.array(fc.constantFrom('know', 'miss', 'miss', 'undo', 'wrong'), {
      maxLength: 40,
      size: 'max',
    });
    const playing = fc.asyncProperty(
      fc.integer({ min: 1, max: 10 }),
      moves,
      async (misses, list) => {
        phone = await Phone.signedIn();
        const missed = (await phone.start()).slice(0, misses);
        for (let card = 0; card < 10; card++) await phone.swipe(card >= misses);
        await phone.rounds.tryAgain();
        await settle();
        const stored = () => [
          scheduleOf(phone.data),
          new Map(phone.platform.store.values),
          uploaded(),
        ];
        const before = stored();

        for (const move of list) {
          if (move === 'undo') await phone.rounds.undo();
          else if (move === 'wrong') await phone.rounds.markWrong();
          else if (phone.rounds.turn) await phone.swipe(move === 'know');
        }
        await finish(true);
        const logs = phone.rounds.store.getState().round!.answers.map(({ log }) => log);
        const allKnownBy = (count: number) =>
          missed.every((id) =>
            logs.slice(0, count).some((log) => log.itemId === id && log.rating > 1),
          );
        expect([allKnownBy(logs.length - 1), allKnownBy(logs.length)]).toEqual([false, true]);
        expect(logs.filter((log, at) => log.itemId === logs[at - 1]?.itemId)).toEqual([]);
        expect(stored()).toEqual(before);
      },
    );
    await fc.assert(playing, { seed: 2027, numRuns: 40 });
  });

  it('loses nothing to a kill, even offline', async () => {
    await phone.start();
    await finish(false);
    const schedule = scheduleOf(phone.data);
    phone.backend.offline = true;
    await phone.rounds.tryAgain();
    await phone.swipe();
    await phone.restart();
    expect([scheduleOf(phone.data), uploaded()]).toEqual([schedule, []]);
    phone.backend.offline = false;
    await phone.sync();
    expect(uploaded().map(({ rating }) => rating)).toEqual(Array(10).fill(1));
  });
});

describe('a tricky card', () => {
  const tricky = () => trickyCards(poolOf(phone.data)).map(({ lapses }) => lapses);
  async function answerWhenDue(known: boolean) {
    phone.clock.set([...phone.cards.values()][0]!.due);
    await phone.study(1, known);
  }
  beforeEach(async () => {
    await phone.study(1, false);
    await setLimit(0);
    for (let again = 0; again < 3; again++) await answerWhenDue(false);
  });

  it('is one from its fifth miss until it is mastered, and again if it is then missed', async () => {
    expect(tricky()).toEqual([]);
    await answerWhenDue(false);
    while ([...phone.cards.values()][0]!.stability < 21) {
      expect(tricky()).toEqual([5]);
      await answerWhenDue(true);
    }
    expect(tricky()).toEqual([]);
    await answerWhenDue(false);
    expect(tricky()).toEqual([6]);
  });

  it('comes back to be taught after "I was wrong", which other cards do not', async () => {
    await setLimit(3);
    phone.clock.advance(10 * MINUTE);
    const [first, , third] = await phone.start();
    const afterCorrecting = async () => {
      await phone.swipe();
      await phone.rounds.markWrong();
      return inHand();
    };
    expect(await afterCorrecting()).toBe(first);
    phone.rounds.goOn();
    expect(await afterCorrecting()).toBe(third);
  });

  it('has a dot on its curve for each test of memory, and none for a retry', async () => {
    await answerWhenDue(true);
    await answerWhenDue(false);
    await answerWhenDue(true);
    const dots = testsOverTime(uploaded(), null);
    expect(dots.map(({ answer, recall }) => [answer.rating, recall < 1])).toEqual([
      [1, false],
      [1, true],
    ]);
  });
});
