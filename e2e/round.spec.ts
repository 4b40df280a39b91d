import { DAY, MINUTE } from '@/domain/time';

import { FIRST_WORD } from './support/decks';
import { allLogs, allCards, expect, test } from './support/fixtures';
import { drag, swipeLeft, swipeRight, touchDrag } from './support/gestures';

test('a round that was drawn ahead shows nothing, takes no keys and follows the settings', async ({
  app,
  learner,
}) => {
  await expect(app.card).toBeAttached();
  await expect(app.card).toBeHidden();
  await app.page.keyboard.press('ArrowRight');
  await app.openTab('Settings');
  await app.page.getByRole('switch', { name: /romaji/i }).click();
  await app.page.getByRole('textbox', { name: /^New/ }).fill('4');
  await app.openTab('Study');
  await app.passTime(20_000);

  await app.startRound(4);
  await expect(app.card).toContainText(FIRST_WORD.romaji);
  await app.answerByKey('ArrowRight');
  await app.button('End round').click();
  await expect.poll(() => allLogs(learner.api)).toHaveLength(1);
  expect((await allLogs(learner.api))[0].responseMs).toBeLessThan(20_000);
});

test('short and mostly vertical drags answer nothing', async ({ app }) => {
  await app.startRound();
  const front = app.card.getByText('N5 word');
  const atRest = (await front.boundingBox())!.x;
  await drag(app, 30);
  // It springs back, and the drag was not taken for a tap.
  await expect.poll(async () => (await front.boundingBox())!.x).toBeCloseTo(atRest, 0);
  await drag(app, 30, 200);
  await swipeLeft(app);
  await app.expectPosition(2);
  await expect(app.strip).toContainText(FIRST_WORD.meaning);
  await expect(app.strip).toContainText('Again');
});

test('a card answered by key in the middle of a drag does not spring back', async ({ app }) => {
  await app.startRound();
  const word = app.card.getByText('N5 word');
  const { x, y } = (await word.boundingBox())!;
  await app.page.mouse.move(x + 50, y);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 90, y, { steps: 4 });
  await app.answerByKey('ArrowRight');
  await app.page.mouse.up();
  await expect(app.page.getByText('N5 word').first()).not.toBeInViewport();
  await app.expectPosition(2);
});

test('a finger answers with a long drag or a short flick', async ({
  server,
  openDevice,
  newLearner,
}) => {
  server.now = Date.now();
  const app = await openDevice({ as: await newLearner(), hasTouch: true, realClock: true });
  await app.startRound();
  await app.answer(() => touchDrag(app, -170, 600));
  await expect(app.strip).toContainText('Again');
  await app.answer(() => touchDrag(app, 96, 48));
  await expect(app.strip).toContainText(/Easy|Good/);
});

test('the back is hidden until flipped, and a swipe works during the flip', async ({ app }) => {
  await app.startRound();
  expect(await app.page.locator('body').ariaSnapshot()).not.toContain(FIRST_WORD.meaning);
  // Animations follow the same timer, so the card stays mid-turn.
  await app.withTimerStopped(async () => {
    await app.page.keyboard.press('Space');
    await expect.poll(() => app.card.ariaSnapshot()).toContain(FIRST_WORD.meaning);
    await swipeRight(app);
  });
  await expect(app.strip).toContainText('Hard');
});

test('buttons answer, correct and undo, from the Summary too', async ({ app }) => {
  await app.startRound();
  await app.answer(() => app.button('I know it').click());
  await expect(app.strip).toContainText(FIRST_WORD.exampleEn);
  await app.button('I was wrong').click();
  await expect(app.strip).toContainText('Due in 10 min');
  await app.answerByKey('ArrowRight', 9);
  await app.expectFigures({ Accuracy: '90%', 'Just met': 1, 'Knew it': 9 });
  await app.button('Undo').click();
  await app.expectPosition(10);
  await app.page.keyboard.press('z');
  await app.expectPosition(9);
  await app.button('End round').click();
  await app.expectFigures({ 'Done today': 8, 'New available': 2 });
});

test('a reload mid-round loses nothing, and Home follows the clock', async ({ app, learner }) => {
  await app.startRound();
  await app.answerByKey('ArrowLeft', 3);
  await app.page.goto('/');
  await app.expectFigures({ 'Done today': 3, 'Due now': 0 });
  await expect.poll(() => allCards(learner.api)).toHaveLength(3);
  await app.passTime(11 * MINUTE);
  await app.expectFigures({ 'Due now': 3 });
});

test('two learners get different review days', async ({ newLearner, openDevice }) => {
  for (const [keys, returns] of [
    [['ArrowRight'], 'Due in 6 days'],
    [['Space', 'ArrowRight'], 'Due tomorrow'],
  ] as const) {
    const app = await openDevice({ as: await newLearner() });
    await app.withTimerStopped(async () => {
      await app.startRound();
      for (const key of keys) await app.page.keyboard.press(key);
      await expect(app.strip).toContainText(returns);
    });
  }
});

test('a learner studies for 30 days', async ({ app, learner }) => {
  test.slow();
  await app.openTab('Settings');
  await app.page.getByRole('textbox', { name: 'New cards a day' }).fill('1');
  await app.openTab('Study');
  for (let day = 1; day <= 30; day++) {
    await app.expectFigures({ 'New available': 1, 'Done today': 0 });
    await app.start.click();
    const counter = await app.page.getByRole('heading', { name: /^1 \/ \d+$/ }).textContent();
    await app.answerByKey('ArrowRight', Number(counter!.split('/')[1]));
    await app.button('Done').click();
    await app.expectFigures({ 'Due now': 0, 'Day streak': day });
    await expect.poll(() => allCards(learner.api)).toHaveLength(day);
    await app.passTime(DAY);
  }
  const first = (await allCards(learner.api)).find(({ itemId }) => itemId === FIRST_WORD.id);
  expect(first).toMatchObject({ state: 'review', lapses: 0 });
});

test('a learner back after a month is not asked to subscribe again, and meets the backlog first', async ({
  app,
}) => {
  await app.openTab('Settings');
  await app.page.getByRole('textbox', { name: 'New cards a day' }).fill('30');
  await app.openTab('Study');
  await app.startRound(20);
  await app.answerByKey('ArrowRight', 20);
  await app.button('Next round').click();
  await app.expectPosition(1);
  await app.answerByKey('ArrowLeft', 10);
  await app.button('Done').click();
  await app.setOffline(true);
  // In two steps, since Playwright's clock cannot jump 25 days.
  await app.passTime(20 * DAY);
  await app.passTime(15 * DAY);
  await expect(app.heading('Welcome back')).toBeVisible();
  await expect(app.button('Subscribe')).toHaveCount(0);
  await app.setOffline(false);
  await app.expectFigures({ 'Due now': 30, 'Day streak': 0 });
  await app.startRound(20);
  await app.answerByKey('ArrowRight', 20);
  await app.button('Done').click();
  await app.expectFigures({ 'Due now': 10, 'New available': 30, 'Day streak': 1 });
});
