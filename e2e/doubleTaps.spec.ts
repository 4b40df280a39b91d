import { allLogs, expect, test } from './support/fixtures';
import { doubleTap, tapRepeatedly } from './support/gestures';

test('a double tap acts once, from Start to the Summary', async ({
  openDevice,
  learner,
  server,
}) => {
  server.now = Date.now();
  const app = await openDevice({ as: learner, realClock: true });
  await doubleTap(app, app.start);
  await app.expectPosition(1);
  await expect(app.card.getByRole('checkbox', { name: 'Romaji' })).toBeVisible();

  const known = app.page.getByRole('button', { name: /Known|know it/i });
  await doubleTap(app, known, 80);
  await app.expectPosition(2);
  await doubleTap(app, known, 300);
  await app.expectPosition(3);
  await doubleTap(app, app.button('Undo'));
  await app.expectPosition(2);

  await tapRepeatedly(app, known, 8, 500);
  await app.expectPosition(10);
  await doubleTap(app, known);
  await expect(app.button('Undo')).toBeVisible();
  expect(await allLogs(learner.api)).toEqual([]);
});

test('a double tap removes one bookmark, steps twice, and deletes the account once', async ({
  openDevice,
  learner,
  server,
}) => {
  const now = (server.now = Date.now());
  const [deck] = (await learner.api.listDecks()).filter(({ id }) => id === 'n5-vocab');
  const itemIds = (await learner.api.getDeckItemIds(deck)).slice(0, 3);
  await learner.api.putBookmarks(
    itemIds.map((itemId) => ({ itemId, createdAt: now, updatedAt: now, deleted: false })),
  );
  const app = await openDevice({ as: learner, realClock: true });
  await app.openTab('Browse');
  await app.button('Bookmarks').click();
  const bins = app.page.getByRole('button', { name: /^Remove/ });
  await expect(bins).toHaveCount(3);
  await doubleTap(app, bins.first());
  await expect(bins).toHaveCount(2);

  await app.button('Back').click();
  await app.openTab('Settings');
  await doubleTap(app, app.page.getByRole('button', { name: /^New.*: more/ }));
  await expect(app.page.getByRole('textbox', { name: /^New/ })).toHaveValue('12');

  const deletions = [];
  app.page.on('request', (request) => request.method() === 'DELETE' && deletions.push(request));
  await doubleTap(app, app.button('Delete account'));
  await doubleTap(app, app.button('Delete everything'));
  await expect(app.text('Your account has been deleted.')).toBeVisible();
  expect(deletions).toHaveLength(1);
});
