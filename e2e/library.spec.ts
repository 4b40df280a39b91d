import type { Route } from '@playwright/test';

import { n5Word } from './support/decks';
import { aLog, expect, test } from './support/fixtures';
import { NOON } from './support/server';

test('a failed download offers Retry', async ({ app }) => {
  await app.openTab('Settings');
  await app.page.route('**/api/decks/*/file*', (route) => route.abort());
  await app.button('Download N4').click();
  await expect(app.group('N4 download')).toContainText('The download failed');
  await app.page.unrouteAll();
  await app.pause();
  await app.button('Retry N4').click();
  await expect(app.group('N4 download')).toContainText('On this device');
});

test('a level that is partly downloaded says so after a restart', async ({ app }) => {
  await app.openTab('Settings');
  await app.page.route('**/api/decks/n4-grammar/file*', (route) => route.abort());
  await app.button('Download N4').click();
  await expect(app.button('Remove N4')).toBeVisible();
  await app.page.reload();
  await expect(app.group('N4 download')).toContainText('Partly downloaded');
});

test('a new device offers Start once its decks have arrived, or one has failed', async ({
  learner,
  openDevice,
}) => {
  await learner.api.putSettings({ activeLevels: ['KANA', 'N5'], updatedAt: 1 });
  const app = await openDevice();
  const kanaRequest = new Promise<Route>((hold) => app.page.route('**/api/decks/kana/file*', hold));
  await app.signInThroughPopUp(learner.user.email);
  await expect(app.button('Study what is here')).toBeVisible();
  await expect(app.text('Waiting for Kana')).toBeVisible();
  await expect(app.start).toBeHidden();

  await (await kanaRequest).abort();
  await expect(app.group('Kana download')).toContainText('The download failed');
  await app.startRound();
});

test('a server with no decks says so', async ({ learner, openDevice }) => {
  const app = await openDevice();
  await app.page.route('**/api/decks', (route) => route.fulfill({ json: { decks: [] } }));
  await app.signInThroughPopUp(learner.user.email);
  await expect(app.text('The server has no decks yet')).toBeVisible();
  await app.page.unrouteAll();
  await app.button('Retry').click();
  await expect(app.start).toBeVisible();
});

test('a word is found, explained and bookmarked', async ({ learner, openDevice }) => {
  await learner.api.uploadReviews([aLog({ itemId: n5Word('食べる').id, reviewedAt: NOON })]);
  const app = await openDevice({ as: learner });
  await app.openTab('Browse');
  await app.page.getByRole('searchbox').fill('taberu');
  await app.page.getByRole('link', { name: /^食べる/ }).click();
  await app.page.getByRole('button', { name: 'Ichidan verb' }).click();
  await expect(app.text(/^Drop る/)).toBeVisible();
  await expect(app.button('Past negative: 食べなかった')).toBeVisible();
  await app.expectFigures({ 'Next review, 2 Mar 2027': 'tomorrow' });
  await app.button('Add bookmark').click();
  await app.button('Back').click();
  await app.button('Bookmarks').click();
  await app.button('Remove bookmark: 食べる').click();
  await expect(app.text('No bookmarks yet')).toBeVisible();
});

test('the app opens and studies with no network', async ({ learner, openDevice }) => {
  const app = await openDevice({ as: learner, serviceWorkers: 'allow' });
  await expect(app.start).toBeVisible();
  await expect
    .poll(() => app.page.evaluate(async () => (await navigator.serviceWorker.ready).active?.state))
    .toBe('activated');
  await app.setOffline(true);
  await app.page.reload();
  await app.startRound();
});
