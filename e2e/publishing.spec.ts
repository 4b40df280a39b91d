import type { DeckFile } from '@/domain/content/decks';
import { DAY } from '@/domain/time';

import { call } from '../server/tests/support/requests';
import { aLog, expect, test } from './support/fixtures';
import { EDITOR_TOKEN, NOON } from './support/server';

// The server outlives this test, so it changes a deck that no other test reads.
const DECK = 'n4-grammar';

test('a new deck version updates the app, keeps card states and hides the removed item', async ({
  server,
  learner,
  openDevice,
}) => {
  const { body } = await call(server, 'GET /editor/decks', { token: EDITOR_TOKEN });
  const deck: Extract<DeckFile, { kind: 'grammar' }> = body.decks.find(
    ({ id }: DeckFile) => id === DECK,
  );
  const [edited, removed] = [deck.items[0]!, deck.items[1]!];
  await learner.api.uploadReviews(
    [edited, removed].map(({ id }) => aLog({ itemId: id, reviewedAt: NOON - DAY })),
  );
  const app = await openDevice({ as: learner });
  await app.expectFigures({ 'Due now': 2 });
  await app.openTab('Settings');
  await expect(app.group('N4 download')).toContainText('On this device');

  const version = deck.version + 1;
  const added = { ...removed, id: `added-${version}`, meaning: `added in version ${version}` };
  const items = [
    { ...edited, meaning: `edited in version ${version}` },
    added,
    ...deck.items.slice(2),
  ];
  const published = await call(server, 'POST /editor/decks', {
    token: EDITOR_TOKEN,
    body: { decks: [{ ...deck, version, items }], allowRemovals: true },
  });
  expect(published.status).toBe(200);

  // While the new file is held up, the stale version stays in use.
  let deliver = () => {};
  const delivered = new Promise<void>((resolve) => (deliver = resolve));
  await app.page.route(`**/api/decks/${DECK}/file*`, (route) =>
    delivered.then(() => route.continue()),
  );
  await app.button('Sync now').click();
  await expect(app.group('N4 download')).toContainText('Downloading…');
  await app.openTab('Study');
  await app.expectFigures({ 'Due now': 2 });
  deliver();
  await app.expectFigures({ 'Due now': 1 });

  await app.page.goto(`/item/${edited.id}`);
  await expect(app.text(`edited in version ${version}`)).toBeVisible();
  await expect(app.text('Past answers')).toBeVisible();
  await app.page.goto(`/item/${added.id}`);
  await expect(app.text(added.meaning)).toBeVisible();
  await app.page.goto(`/item/${removed.id}`);
  await expect(app.text('This item is no longer in the decks')).toBeVisible();
});
