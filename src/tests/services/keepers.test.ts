import { DAY } from '@/domain/time';
import { faceAt } from '@/infrastructure/widgets/widgetFace';

import { Phone, settle, withStillTimers } from '../support/phoneUnderTest';

withStillTimers();
let phone: Phone;
beforeEach(async () => {
  phone = await Phone.signedIn();
});

describe('the reminder', () => {
  const newCalls = () => phone.platform.notifier.calls.splice(0);
  beforeEach(async () => {
    await phone.account.reminder.askPermission();
    await phone.account.settings.change(() => ({ reminderEnabled: true, reminderHour: 20 }));
    await settle();
    newCalls();
  });

  it('is cancelled for today by a review on another device', async () => {
    await (await Phone.signedIn(phone)).study(1);
    await phone.sync();
    expect(newCalls()).toEqual(['schedule 20', 'cancelToday']);
  });

  it("comes back when today's only answer is undone", async () => {
    await phone.start();
    await phone.swipe();
    await settle();
    await phone.rounds.undo();
    await settle();
    expect(newCalls()).toEqual(['schedule 20', 'cancelToday', 'schedule 20']);
  });

  it('is left alone by a change made just after start-up', async () => {
    await phone.session.suspend();
    await phone.session.resume();
    await phone.account.learner.updateProfile({ showsFurigana: false });
    await settle();
    expect(newCalls()).toEqual([]);
  });

  it('is cancelled for good by signing out', async () => {
    await phone.session.signOut();
    expect(newCalls()).toEqual(['cancelAll']);
  });
});

describe('the widgets', () => {
  it('get an unchanged snapshot once a day, so that their rotation never runs out', async () => {
    const counts = [];
    for (const wait of [0, 0, DAY]) {
      phone.clock.advance(wait);
      await phone.account.widgets.refresh();
      counts.push(phone.platform.published.length);
    }
    expect(counts).toEqual([1, 1, 2]);
  });

  it('show what is due today, when that is the source', async () => {
    await phone.study(1, false);
    await phone.account.settings.change(() => ({ widgetSource: 'due' }));
    await phone.account.widgets.refresh();
    expect(phone.platform.published.at(-1)!.words).toEqual([
      { word: '水', reading: 'みず', romaji: '', meaning: 'N5 word 1' },
    ]);
  });

  it.each([
    ['due', 'Nothing due today'],
    ['bookmarks', 'No bookmarks yet'],
  ])('tell an empty %s source from one whose level was removed', async (widgetSource, empty) => {
    const message = async () => {
      await phone.account.widgets.refresh();
      return faceAt(phone.platform.published.at(-1), phone.clock.now()).message;
    };
    await phone.account.settings.change(() => ({ widgetSource }));
    expect(await message()).toBe(empty);

    await phone.study(1, false);
    await phone.account.bookmarks.set([...phone.cards.keys()][0], true);
    await phone.account.downloads.removeLevel('N5');
    expect(await message()).toBe('Download a level to see words');
  });
});
