import AxeBuilder from '@axe-core/playwright';

import { FIRST_WORD, n5Word } from './support/decks';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { swipeRight } from './support/gestures';

async function audit({ page }: Device, screen: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    .analyze();
  expect
    .soft(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.failureSummary} ${nodes[0]?.html}`),
      screen,
    )
    .toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every screen passes axe in ${colorScheme}`, async ({ newLearner, openDevice }) => {
    test.slow();
    const look = { colorScheme, reducedMotion: 'reduce' } as const;
    const visit = async (device: Device, link: string, ready: string) => {
      await device.page.goto(link);
      await expect(device.text(ready)).toBeVisible();
      await audit(device, link);
    };
    await visit(await openDevice(look), '/welcome', 'Sign in with email');
    const locked = await openDevice({ ...look, as: await newLearner({ subscribed: false }) });
    await visit(locked, '/paywall', 'Monthly');
    await visit(locked, '/account', 'Sign out');
    const app = await openDevice({ ...look, as: await newLearner() });
    await visit(app, '/', 'Start');
    await visit(app, '/round', '1 / 10');
    await app.answerByKey('ArrowRight');
    await app.button('Learn it').click();
    await audit(app, 'The back, and the last answer');
    await app.page.keyboard.press('Space');
    await app.group('Last answer').getByRole('button').first().click();
    await audit(app, 'The last answer, opened');
    await app.button('Close').click();
    await app.answerByKey('ArrowRight');
    await app.page.keyboard.press('ArrowLeft');
    await expect(app.button('Continue')).toBeVisible();
    await audit(app, 'A held miss');
    await app.button('Continue').click();
    await app.answerByKey('ArrowRight', 7);
    await audit(app, 'Summary');
    await visit(app, '/browse', FIRST_WORD.meaning);
    await visit(app, `/item/${FIRST_WORD.id}`, 'Past answers');
    await visit(app, '/bookmarks', 'No bookmarks yet');
    await visit(app, '/plan', 'Your pace');
    await app.page.getByRole('radio', { name: '4 Jul 2027' }).click();
    await expect(app.text('Recall on exam day')).toBeVisible();
    await audit(app, 'The plan, with a date');
    await visit(app, '/progress', 'Mastery');
    await visit(app, '/settings', 'Downloads');
  });
}

test('a round works at 320 wide with 200% text and reduced motion', async ({
  learner,
  openDevice,
}) => {
  const app = await openDevice({
    as: learner,
    viewport: { width: 320, height: 640 },
    reducedMotion: 'reduce',
  });
  await app.page.addStyleTag({ content: 'html { font-size: 200% !important }' });
  await app.startRound();
  for (const name of ['Learn it', 'I know it'])
    await expect(app.button(name)).toBeInViewport({ ratio: 0.99 });
  await expect(app.card.getByText(FIRST_WORD.kana)).toBeInViewport({ ratio: 0.99 });
  await swipeRight(app);
  await expect(app.button('Undo')).toBeInViewport({ ratio: 0.99 });
  await app.button('Undo').click();
  await app.expectPosition(1);
});

test('an opened entry passes axe, and fits 320 wide with 200% text', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.page.goto(`/item/${n5Word('見る').id}`);
  await app.page.addStyleTag({ content: 'html { font-size: 200% !important }' });
  await app.button('Word by word').first().click();
  await app.button('Transitive').click();
  await expect(app.heading('Words with the same kanji')).toBeVisible();
  await audit(app, 'An entry, opened');
  const cutOff = await app.page
    .locator('.text')
    .evaluateAll((texts) =>
      texts.flatMap((text) =>
        text.getBoundingClientRect().right > innerWidth ? text.textContent : [],
      ),
    );
  expect(cutOff).toEqual([]);
});
