import { sentenceRomaji } from '@/domain/japanese/romaji';
import { MINUTE, SECOND } from '@/domain/time';

import { FIRST_WORD, KANA, N5_WORDS, n5Word } from './support/decks';
import type { Device } from './support/device';
import { allCards, allLogs, expect, test } from './support/fixtures';
import { drag, tapCard } from './support/gestures';
import { answeredBefore, type PastAnswer, startWithDue } from './support/history';

async function press(app: Device, name: string): Promise<void> {
  await app.pause();
  await app.button(name).click();
}

test('a first round teaches, and its second try changes nothing, even when cut off', async ({
  app,
  learner,
}) => {
  await app.startRound();
  await expect(app.card).toContainText(/New.*Know it already\?/);
  await expect(app.button('Again')).toHaveCount(0);
  await app.card.getByRole('button', { name: 'Add bookmark' }).click();
  for (const answer of ['Got it', 'Again', 'Got it']) {
    await press(app, 'Learn it');
    await expect(app.card).not.toContainText('Know it already?');
    await app.answer(() => app.button(answer).click());
  }
  await app.answerByKey('ArrowRight', 7);
  await expect(app.text('10 new cards met')).toBeVisible();
  await app.expectFigures({ Accuracy: '90%', 'Just met': 3, 'Knew it': 7 });

  await press(app, 'Try them again');
  await expect(app.heading('3 to go')).toBeVisible();
  await expect.poll(() => allLogs(learner.api)).toHaveLength(10);
  const cards = await allCards(learner.api);
  const front = () => app.card.getByRole('group').first().getAttribute('aria-label');
  const missed = await front();
  for (const name of ['Again', 'Continue', 'Known', 'Known']) await press(app, name);
  await expect(app.heading('1 to go')).toBeVisible();
  expect(await front()).toBe(missed);
  await press(app, 'Known');
  await expect(app.text('All 3 known')).toBeVisible();
  await press(app, 'Undo');
  await expect(app.heading('1 to go')).toBeVisible();

  await app.page.goto('/');
  await app.expectFigures({ 'Done today': 10, 'Due now': 0 });
  expect(await allCards(learner.api)).toEqual(cards);
  await app.page.goto('/bookmarks');
  await expect(app.text(FIRST_WORD.meaning)).toBeVisible();
});

test('a miss stays until a swipe, tap or key, and reading it costs the next card nothing', async ({
  app,
  learner,
}) => {
  await app.startRound();
  const { keyboard } = app.page;
  const waysOn = [
    () => drag(app, 170),
    () => drag(app, -170),
    () => tapCard(app),
    () => keyboard.press('Space'),
  ];
  for (const [index, goOn] of waysOn.entries()) {
    await app.pause();
    await drag(app, -170);
    await expect(app.button('Continue')).toBeVisible();
    await app.passTime(20 * SECOND);
    await app.pause();
    await app.expectPosition(index + 1);
    await expect(app.card.getByText(N5_WORDS[index]!.meaning).first()).toBeInViewport({ ratio: 1 });
    await goOn();
    await app.expectPosition(index + 2);
  }
  await app.answerByKey('ArrowRight');
  await press(app, 'End round');
  await expect.poll(() => allLogs(learner.api)).toHaveLength(5);
  const known = (await allLogs(learner.api)).filter(({ rating }) => rating > 1);
  expect(known).toHaveLength(1);
  expect(known[0]!.responseMs).toBeLessThan(20 * SECOND);
});

test('undo works across a held miss, on the last card too', async ({ app }) => {
  await app.startRound();
  await app.answerByKey('ArrowRight', 9);
  for (const steps of [['Undo'], ['Continue', 'Undo']]) {
    await app.pause();
    await app.page.keyboard.press('ArrowLeft');
    await expect(app.strip).toContainText('Again');
    for (const name of steps) await press(app, name);
    await app.expectPosition(10);
    await expect(app.card.getByText('Know it already?')).toBeInViewport({ ratio: 1 });
  }
});

test('a backlog says what a miss waits behind, stays true, and offers a second try', async ({
  learner,
  openDevice,
}) => {
  await answeredBefore(learner, [
    ...N5_WORDS.slice(0, 60).map((word): PastAnswer => [word, 3, 20]),
    [FIRST_WORD, 3, 19],
  ]);
  const app = await openDevice({ as: learner });
  await startWithDue(app, 60);
  // This device is new, but the account is not.
  await expect(app.text(/^Swipe from memory/)).toBeVisible();
  await app.answerByKey('ArrowRight', 19);
  await app.answerByKey('ArrowLeft');
  await expect(app.text('19 of 20 recalled')).toBeVisible();
  await expect(app.strip).toContainText('Due in 10 min, behind 40 cards');
  await app.passTime(15 * MINUTE);
  await expect(app.strip).toContainText('Due now, behind 40 cards');

  await press(app, 'Try them again');
  await expect(app.heading('1 to go')).toBeVisible();
  await press(app, 'End second try');
  await app.expectFigures({ 'Done today': 20, 'Due now': 41 });
});

test('a kana is taught with a word and its lookalike, and the strip follows romaji', async ({
  learner,
  openDevice,
}) => {
  const eat = n5Word('食べる');
  await answeredBefore(learner, [
    [KANA.find(({ char }) => char === 'シ')!, 3, 40],
    [eat, 3, 10],
  ]);
  const app = await openDevice({ as: learner });
  await startWithDue(app, 2);
  await expect(app.text(/^Swipe left if/)).toBeVisible();
  await press(app, 'Again');
  await expect(app.card).toContainText('タクシー');
  await expect(app.group('Easily mistaken for')).toContainText('ツ');
  await press(app, 'Continue');
  await app.answerByKey('ArrowRight');
  await expect(app.strip).toContainText(eat.exampleEn);
  await expect(app.strip).not.toContainText(eat.romaji);
  await app.card.getByRole('checkbox', { name: 'Romaji' }).click();
  await expect(app.strip).toContainText(sentenceRomaji(eat.exampleRuby));
});

test('Progress lists a tricky word, whose memory is told truly', async ({
  learner,
  openDevice,
}) => {
  const [lend, overdue] = [n5Word('貸す'), FIRST_WORD];
  const misses = [30, 25, 20, 15, 10];
  await answeredBefore(learner, [
    ...misses.map((days): PastAnswer => [lend, 1, days]),
    ...misses.slice(0, -1).map((days): PastAnswer => [lend, 3, days - 0.01]),
    [overdue, 4, 56],
  ]);
  const app = await openDevice({ as: learner });
  await app.openTab('Progress');
  await app.page.getByRole('link', { name: /貸す.*5 misses/ }).click();
  await app.expectFigures({ 'At your last answer': 'Missed' });
  const curve = app.page.getByRole('img', { name: /^Forgetting curve over 9 answers, 5 missed/ });
  await expect(curve.locator('circle')).toHaveCount(5);

  await app.page.goto(`/item/${overdue.id}`);
  await app.expectFigures({ 'Since 10 Jan 2027': 'Due now' });
});
