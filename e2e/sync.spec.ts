import { allLogs, expect, test } from './support/fixtures';

test('a restored server gets its answers back', async ({ app, learner, server }) => {
  const answersOnServer = async () => (await allLogs(learner.api)).length;
  const restore = await server.backUp();
  await app.startRound();
  await app.answerByKey('ArrowRight', 3);
  await app.page.goto('/settings');
  await expect.poll(answersOnServer).toBe(3);
  await expect(app.text('No answers waiting')).toBeVisible();

  await restore();
  expect(await answersOnServer()).toBe(0);
  await app.button('Sync now').click();
  await expect.poll(answersOnServer).toBe(3);
});

test('Settings gives the cause of each step that fails', async ({ app }) => {
  const replyWith = (route: string, status: number, message: string) =>
    app.page.route(route, (call) => call.fulfill({ status, json: { message } }));
  await replyWith('**/api/settings', 400, 'Settings are closed today.');
  await replyWith('**/api/decks', 503, 'The database cannot be reached.');
  await app.openTab('Settings');
  await app.page.getByRole('switch', { name: 'Show romaji' }).click();

  await expect(
    app.text(/not take your settings, kept on this device. Settings are closed/),
  ).toBeVisible();
  await expect(app.text('Not synced: decks. The database cannot be reached.')).toBeVisible();
});
