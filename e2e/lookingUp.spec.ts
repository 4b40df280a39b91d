import { readFileSync } from 'node:fs';

import { meaningOf } from '@/domain/content/items';
import { itemsOf } from '@/domain/content/readDeck';
import { createSearch } from '@/domain/japanese/search';

import { FIRST_WORD, n5Word } from './support/decks';
import type { Device } from './support/device';
import { aLog, expect, test } from './support/fixtures';
import { NOON } from './support/server';

const rowInView = ({ page }: Device) =>
  page.evaluate(() => document.elementFromPoint(150, 500)?.closest('[role="link"]')?.textContent);

const link = (app: Device, start: string) =>
  app.page.getByRole('link', { name: new RegExp(`^${start}`) }).first();

const headword = (app: Device, word: string) =>
  app.page.getByRole('button', { name: `Listen: ${word}`, exact: true });

async function lookUp(app: Device, query: string, found = query): Promise<void> {
  await app.openTab('Browse');
  await app.page.getByRole('searchbox').fill(query);
  await link(app, found).click();
}

test('an example is explained word by word, with the words already met', async ({
  learner,
  openDevice,
}) => {
  await learner.api.uploadReviews([aLog({ itemId: n5Word('駅').id, reviewedAt: NOON })]);
  const app = await openDevice({ as: learner });
  await lookUp(app, 'aimashita', '会う');
  await expect(app.text('〜に会う')).toBeVisible();
  await app.button('Word by word').click();
  await expect(app.text('Polite form of 会う（あう）')).toBeVisible();
  await expect(link(app, '駅')).toContainText('Met');
  await expect(link(app, '友達')).not.toContainText('Met');
  await link(app, '友達').click();
  await expect(headword(app, '友達')).toBeVisible();
  await expect(app.text('友だち')).toBeVisible();
});

test('a look-alike in a level that is not on the device is compared, and offered', async ({
  app,
}) => {
  const other = n5Word('会う').compare!.find(({ level }) => level === 'N4')!;
  await lookUp(app, '会う');
  await expect(link(app, other.name)).toContainText(other.difference);
  await link(app, other.name).click();
  await app.pause();
  await app.button('Download N4').click();
  await expect(headword(app, other.name)).toBeVisible();
});

test('a word shows every sense, and others with its kanji', async ({ app }) => {
  await lookUp(app, '手。', '手 て');
  for (const { exampleEn } of n5Word('手').senses!) await expect(app.text(exampleEn)).toBeVisible();
  await expect(app.heading('Words with the same kanji')).toBeVisible();
  await expect(link(app, '上手')).toBeVisible();
  await expect(app.heading('Forms')).toHaveCount(0);
});

test('a counter marks its irregular readings', async ({ app }) => {
  await lookUp(app, 'sanbon', '〜本');
  await expect(app.button('3: さんぼん, irregular')).toBeVisible();
  await expect(app.button('4: よんほん')).toBeVisible();
});

test('search points to the segment with a match, where a term shows its rules', async ({ app }) => {
  await app.openTab('Browse');
  await app.page.getByRole('searchbox').fill('てください');
  await expect(app.text('No matches in Vocabulary')).toBeVisible();
  await app.page.getByRole('button', { name: /match(es)? in Grammar/ }).click();
  await app.pause();
  await link(app, '〜てください').click();
  await expect(app.button('Word by word')).toHaveCount(3);
  await app.button('て-form').click();
  await expect(app.text('う・つ・る → って')).toBeVisible();
  await expect(app.text('行く → 行って')).toBeVisible();
});

test('Browse keeps downloads to one line, and its place after an item', async ({ app }) => {
  await app.openTab('Browse');
  await expect(app.button('Download N4')).toHaveCount(0);
  await app.button('Not downloaded: N4, N3, N2, N1').click();
  await expect(app.button('Download N4')).toBeVisible();

  await app.page.mouse.move(150, 500);
  await expect(async () => {
    await app.page.mouse.wheel(0, 2000);
    await expect(app.button('Download N4')).not.toBeInViewport({ timeout: 500 });
    await app.pause();
    expect(await rowInView(app)).toBeTruthy();
  }).toPass();
  const before = await rowInView(app);
  await app.page.mouse.click(150, 500);
  await expect(app.heading('Your memory')).toBeVisible();
  await app.button('Back').click();
  await expect.poll(() => rowInView(app)).toBe(before);
});

test('Browse keeps its place, far down the list, when a level arrives', async ({ app }) => {
  await app.openTab('Browse');
  await app.page.mouse.move(150, 500);
  for (let page = 0; page < 4; page++) {
    await app.pause();
    await app.page.mouse.wheel(0, 4000);
  }
  await expect(async () => {
    const row = await rowInView(app);
    await app.pause();
    expect([Boolean(row), await rowInView(app)]).toEqual([true, row]);
  }).toPass();
  const before = await rowInView(app);

  await app.openTab('Settings');
  await app.button('Download N4').click();
  await expect(app.group('N4 download').filter({ visible: true })).toContainText('On this device');
  await app.openTab('Browse');
  await app.pause();
  await expect.poll(() => rowInView(app)).toBe(before);
});

test('a list follows rows that went or came while it was covered', async ({ app }) => {
  const firstWord = app.page.getByRole('link', { name: new RegExp(`^${FIRST_WORD.kana}`) });
  const press = async (name: string) => {
    await app.pause();
    await app.button(name).click();
  };
  await app.openTab('Browse');
  await firstWord.click();
  await press('Add bookmark');
  await press('Back');
  await press('Bookmarks');
  await firstWord.click();
  await press('Remove bookmark');
  await press('Back');
  await expect(app.text('No bookmarks yet')).toBeVisible();

  await press('Back');
  await app.openTab('Settings');
  await press('Remove N5');
  await app.openTab('Browse');
  await expect(app.button('Download N5')).toBeVisible();
  await expect(firstWord).toHaveCount(0);

  await app.openTab('Settings');
  await press('Download N5');
  await expect(app.group('N5 download').filter({ visible: true })).toContainText('On this device');
  await app.openTab('Browse');
  await expect(firstWord).toBeVisible();
});

test('a new device does not say that there are no bookmarks before it has synced', async ({
  learner,
  openDevice,
}) => {
  const app = await openDevice();
  await app.page.route('**/api/sync*', (route) => route.abort());
  await app.signInThroughPopUp(learner.user.email);
  await app.openTab('Browse');
  await app.button('Bookmarks').click();
  await expect(app.text('Waiting for the first sync')).toBeVisible();
  await app.page.unrouteAll();
  await app.page.reload();
  await expect(app.text('No bookmarks yet')).toBeVisible();
});

test('hundreds of results can be scrolled to their end', async ({ app }) => {
  const words = itemsOf(JSON.parse(readFileSync('dist/decks/n5-vocab.json', 'utf8')));
  const results = createSearch(words)('t');
  expect(results.length).toBeGreaterThan(200);
  await app.openTab('Browse');
  await app.page.getByRole('searchbox').fill('t');
  await app.page.mouse.move(150, 500);
  const last = app.page.getByRole('link').filter({ hasText: meaningOf(results.at(-1)!) });
  await expect(async () => {
    await app.page.mouse.wheel(0, 20_000);
    await expect(last.last()).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100], timeout: 60_000 });
});
