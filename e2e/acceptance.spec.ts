import { DAY, MINUTE } from '@/domain/time';

import { FIRST_WORD, N5_WORDS } from './support/decks';
import { allCards, allLogs, aLog, expect, newEmail, test } from './support/fixtures';
import { swipeLeft, swipeRight, tapCard } from './support/gestures';
import { NOON } from './support/server';

// Checks 8 and 10 need a phone's notifications and widgets, so they run in Jest.

test('acceptance 1: a new user meets the Paywall, and Browse is unreachable', async ({
  openDevice,
}) => {
  const app = await openDevice();
  await app.signInThroughPopUp(newEmail());
  await expect(app.heading('Subscribe')).toBeVisible();
  await expect(app.page.getByRole('tab')).toHaveCount(0);

  await app.page.goto('/browse');
  await expect(app.heading('Subscribe')).toBeVisible();
  await expect(app.heading('Browse')).toHaveCount(0);
});

test('acceptance 2: buying the monthly plan opens Home with all levels', async ({ openDevice }) => {
  const app = await openDevice();
  await app.signInThroughPopUp(newEmail());
  await app.page.getByRole('radio', { name: 'Monthly' }).click();
  await app.button('Subscribe').click();

  await expect(app.start).toBeVisible();
  await expect(app.group('Active levels').getByRole('checkbox')).toHaveText([
    'Kana',
    'N5',
    'N4',
    'N3',
    'N2',
    'N1',
  ]);
});

test('acceptance 3: the first round has 10 new cards and none due', async ({ app }) => {
  await app.expectFigures({ 'Due now': 0, 'New available': 10 });
  await app.startRound(10);
  await expect(app.card).toContainText(FIRST_WORD.kana);
});

test('acceptance 4: a flipped card swiped left is Again, due in 10 minutes', async ({
  app,
  learner,
}) => {
  await app.startRound();
  await tapCard(app);
  await expect(app.card).toContainText(FIRST_WORD.meaning);
  await swipeLeft(app);
  await app.button('End round').click();

  await expect
    .poll(() => allLogs(learner.api))
    .toMatchObject([{ itemId: FIRST_WORD.id, rating: 1, flipped: true }]);
  const [card] = await allCards(learner.api);
  expect(card!.due - card!.lastReview).toBe(10 * MINUTE);
});

test('acceptance 5: a quick swipe right is Easy, due a day or more ahead', async ({
  app,
  learner,
}) => {
  await app.withTimerStopped(async () => {
    await app.startRound();
    await swipeRight(app);
  });
  await app.button('End round').click();

  await expect.poll(() => allLogs(learner.api)).toMatchObject([{ rating: 4, flipped: false }]);
  const [card] = await allCards(learner.api);
  expect(card!.due - card!.lastReview).toBeGreaterThanOrEqual(DAY);
});

test('acceptance 6: offline, an N5 round completes and N4 asks for a download', async ({ app }) => {
  await app.setOffline(true);
  await app.startRound();
  for (let card = 0; card < 10; card++) await swipeRight(app);
  await expect(app.text('10 cards answered')).toBeVisible();
  await app.button('Done').click();
  await app.expectFigures({ 'Done today': 10 });

  await app.openTab('Browse');
  await app.page.getByRole('radio', { name: 'N4' }).click();
  await expect(app.group('N4 download')).toContainText('Download this level to study offline');
});

test('acceptance 7: answers given offline reach a second device', async ({
  app,
  learner,
  openDevice,
}) => {
  await app.setOffline(true);
  await app.startRound();
  for (const swipe of [swipeLeft, swipeRight, swipeLeft, swipeRight, swipeRight]) await swipe(app);
  await app.button('End round').click();
  await app.expectFigures({ 'Done today': 5 });
  expect(await allLogs(learner.api)).toEqual([]);

  await app.setOffline(false);
  await expect.poll(() => allCards(learner.api)).toHaveLength(5);
  await app.passTime(20 * MINUTE);
  const other = await openDevice({ as: learner });
  const forecasts = [];
  for (const device of [app, other]) {
    await device.expectFigures({ 'Due now': 2, 'New available': 5, 'Done today': 5 });
    await device.openTab('Progress');
    forecasts.push(
      await device.page.getByRole('img', { name: /^Next 14 days/ }).getAttribute('aria-label'),
    );
  }
  expect(forecasts[1]).toBe(forecasts[0]);
});

test('acceptance 9: 30 cards due tomorrow read 30 on the second bar', async ({
  learner,
  openDevice,
}) => {
  // A first Good is due the next day.
  await learner.api.uploadReviews(
    N5_WORDS.slice(0, 30).map(({ id }) => aLog({ itemId: id, rating: 3, reviewedAt: NOON })),
  );
  const app = await openDevice({ as: learner });
  await app.openTab('Progress');
  await expect(app.page.getByTestId('forecast-counts').locator('> *').nth(1)).toHaveText('30');
  const chart = app.page.getByRole('img', { name: 'Today: 0; Tuesday 2 March: 30;' });
  await expect(chart).toBeVisible();
  await expect(chart).toContainText(/M\n1T\n2W\n3/);
});

test('acceptance 11: with no Japanese voice, tapping a word shows the install hint', async ({
  app,
}) => {
  await app.page.addInitScript(() => {
    const english = { lang: 'en-US', name: 'English', voiceURI: 'english', localService: true };
    speechSynthesis.getVoices = () => [english as SpeechSynthesisVoice];
  });
  await app.page.goto(`/item/${FIRST_WORD.id}`);
  await app.page.getByRole('button', { name: `Listen: ${FIRST_WORD.kana}`, exact: true }).click();
  await expect(app.text('Install a Japanese voice in system settings')).toBeVisible();
  await expect(app.page.getByRole('button', { name: 'Listen', exact: true })).toHaveCount(0);
});

test('acceptance 12: after a reinstall, Restore opens Home', async ({ openDevice }) => {
  const email = newEmail();
  const first = await openDevice();
  await first.signInThroughPopUp(email);
  await first.button('Subscribe').click();
  await expect(first.start).toBeVisible();

  // A subscriber normally skips the Paywall, so the store is out of reach until Restore is tapped.
  const reinstalled = await openDevice();
  const { page } = reinstalled;
  await page.evaluate(() =>
    addEventListener(
      'click',
      ({ target }) => {
        if ((target as Element).textContent === 'Restore') document.body.dataset.restoring = 'yes';
      },
      true,
    ),
  );
  await page.route('**/api/entitlement', async (route) => {
    const isRestoring = await page
      .evaluate(() => document.body.dataset.restoring)
      .catch(() => false);
    await (isRestoring ? route.continue() : route.abort());
  });
  await reinstalled.signInThroughPopUp(email);
  await reinstalled.button('Restore').click();
  await expect(reinstalled.start).toBeVisible();
});
