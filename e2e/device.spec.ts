import { DAY } from '@/domain/time';

import { Device } from './support/device';
import { allLogs, expect, test } from './support/fixtures';

test('two tabs take turns, and lose no bookmark', async ({ app, learner, server }) => {
  const [deck] = (await learner.api.listDecks()).filter(({ id }) => id === 'n5-vocab');
  const [one, other] = await learner.api.getDeckItemIds(deck);
  const context = app.page.context();
  await context.route('**/api/**', (route) => route.abort());
  const bookmark = async (tab, itemId) => {
    await tab.page.goto(`/item/${itemId}`);
    await tab.page.getByRole('button', { name: /^Bookmark|Add bookmark/ }).click();
    await expect(tab.page.getByRole('button', { name: /^Remove/ })).toBeVisible();
  };

  await bookmark(app, one);
  const second = new Device(await context.newPage(), server);
  await bookmark(second, other);
  await expect(app.text('The app is open in another tab')).toBeVisible();

  await context.unrouteAll();
  await app.button('Use it here').click();
  await expect(second.text('The app is open in another tab')).toBeVisible();
  await expect.poll(async () => (await learner.api.getChanges(null)).bookmarks).toHaveLength(2);
});

test('a clock that is a day fast is named, and changes no schedule', async ({
  app,
  learner,
  server,
}) => {
  await app.page.clock.setSystemTime(server.now + DAY);
  await app.page.reload();
  await expect(app.text(/clock is off/)).toBeVisible();
  await app.startRound();
  await app.answerByKey('ArrowRight', 10);
  await app.button('Done').click();

  await expect.poll(() => allLogs(learner.api)).toHaveLength(10);
  await app.expectFigures({ 'Done today': 10 });
  await expect(app.text(/^Nothing due/)).toBeVisible();
});

test('a subscription that could not be checked says so', async ({ openDevice, learner }) => {
  const app = await openDevice();
  await app.page.route('**/api/entitlement', (route) => route.abort());
  await app.signInThroughPopUp(learner.user.email);
  await expect(app.text('Your subscription could not be checked')).toBeVisible();
  await app.page.unrouteAll();
  await expect(app.start).toBeVisible();
});

test('offline, the grace shows as grace and signing out warns', async ({ app }) => {
  await app.openTab('Settings');
  await app.setOffline(true);
  await app.passTime(20 * DAY);
  await app.passTime(11 * DAY);
  await expect(app.text(/^Its period ended on 31 Mar.*Go online by 3 Apr/)).toBeVisible();
  await app.button('Sign out').click();
  await expect(app.text(/Signing in again needs a network/)).toBeVisible();
});
