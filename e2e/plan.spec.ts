import { DAY } from '@/domain/time';

import { manyLogs } from '../server/tests/support/fixtures';
import { upload } from '../server/tests/support/requests';
import { FIRST_WORD, N5_WORDS } from './support/decks';
import { allLogs, expect, test } from './support/fixtures';
import { NOON } from './support/server';

test('a learner starts at N3, sets the exam date and takes up its pace, on two devices', async ({
  app,
  learner,
  openDevice,
}) => {
  await app.button('Begin at N3').click();
  await expect(app.text(/^At 10 new cards a day, you meet the last card of N3 on/)).toBeVisible();
  await expect(app.group('Where are you starting?')).toHaveCount(0);

  await app.button('Set an exam date').click();
  await app.page.getByLabel('Another date').fill('2026-01-01');
  await expect(app.text('Choose a date from 1 Mar 2027 to 28 Feb 2029.')).toBeVisible();
  await app.page.getByLabel('Another date').fill('2027-04-11');
  await expect(app.text(/Even 50 a day is not enough/)).toBeVisible();
  await app.page.getByRole('radio', { name: '4 Jul 2027' }).click();
  await expect(app.text(/weeks after your exam on 4 Jul 2027/)).toBeVisible();
  await expect(app.text(/^Until it has 200 answers to go by, it assumes/)).toBeVisible();
  const adopt = app.button('Learn \\d+ a day');
  const pace = Number((await adopt.textContent())!.replace(/\D/g, ''));
  await adopt.click();
  await expect(app.text(/^That leaves 3 weeks to review/)).toBeVisible();
  await expect
    .poll(async () => (await learner.api.getChanges(null)).settings.dailyNewLimit)
    .toBe(pace);

  await app.page.goto(`/item/${FIRST_WORD.id}`);
  await expect(app.text(/Switch N5 on for it to come up as a new card/)).toBeVisible();

  const other = await openDevice({ as: learner });
  await expect(other.text(/^That leaves 3 weeks to review/)).toBeVisible();
  await other.openTab('Progress');
  await expect(
    other.page.getByRole('img', {
      name: new RegExp(`^Recall of N3 on exam day: 9\\d% at ${pace} a day$`),
    }),
  ).toBeVisible();
});

test('known words lead to a check, which leaves the daily limit alone', async ({
  app,
  learner,
}) => {
  await app.startRound();
  await app.answerByKey('ArrowRight', 6);
  await app.button('End round').click();
  await app
    .group('Know more of N5 already?')
    .getByRole('button', { name: 'Check what you know' })
    .click();

  await app.expectPosition(1, 20);
  await app.answerByKey('ArrowLeft');
  await expect(app.strip).toContainText('Stays new');
  await app.answerByKey('ArrowRight', 19);
  await expect(app.text('19 of 20 known')).toBeVisible();
  await app.button('Done').click();
  await app.expectFigures({ 'New available': 4, 'Done today': 25 });
  await expect
    .poll(async () => (await allLogs(learner.api)).filter(({ checked }) => checked).length)
    .toBe(19);
  await app.openTab('Progress');
  await expect(app.text('25 learning')).toBeVisible();
});

test('a beginner is told when words begin, and can skip to them', async ({ app }) => {
  await app.button('I can’t read kana yet').click();
  await expect(app.text(/^New cards come from Kana\. N5 begins on Friday\./)).toBeVisible();
  await app.button('Skip to N5').click();
  await expect(app.page.getByRole('checkbox', { name: 'Kana' })).not.toBeChecked();
  await app.startRound();
  await expect(app.card.getByRole('checkbox', { name: 'Romaji' })).toBeChecked();
});

test('coming back brings a target, and a date that has passed asks for the next', async ({
  learner,
  openDevice,
}) => {
  const words = N5_WORDS.slice(0, 130);
  await upload(
    learner,
    manyLogs(words.length, (index) => ({ itemId: words[index]!.id, reviewedAt: NOON - 14 * DAY })),
  );
  await learner.api.putSettings({ examDate: '2026-12-06', updatedAt: 1 });
  const app = await openDevice({ as: learner });
  await expect(app.group('Catch up with 100 today')).toContainText(
    /About \d+ min to go.*caught up tomorrow\. New cards wait/,
  );
  await expect(app.start).toContainText('130 due');
  await expect(app.start).not.toContainText('new');
  await app.expectFigures({ 'New on hold': 10 });

  await learner.api.putSettings({ dailyNewLimit: 20, updatedAt: 2 });
  await app.page.reload();
  await app
    .group('Your exam date, 6 Dec 2026, has passed')
    .getByRole('radio', { name: '5 Dec 2027' })
    .click();
  await expect(app.text(/before your exam on 5 Dec 2027/)).toBeVisible();
});

test('tuning is offered on Home, and its result arrives by itself', async ({
  learner,
  openDevice,
}) => {
  await upload(
    learner,
    manyLogs(1100, (index) => ({
      itemId: N5_WORDS[index % 100]!.id,
      reviewedAt: NOON - (1 + Math.floor(index / 100)) * DAY,
      rating: 2,
      flipped: true,
    })),
  );
  const app = await openDevice({ as: learner });
  await app.button('Tune to my memory').click();
  await expect(app.group('Your schedule is tuned')).toContainText('100 cards mastered, up from 0', {
    timeout: 60_000,
  });
  await app.button('Dismiss').click();
  await expect(app.group('Your schedule is tuned')).toHaveCount(0);
});
