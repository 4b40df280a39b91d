import { FIRST_WORD, n5Word } from './support/decks';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

const FORECAST = '[aria-label^="Next 14 days"]';
const HEADWORD = '[aria-label^="Listen:"]';

/** Collects each label that the selector's first element in view has from now on, however briefly. */
async function watchLabels({ page }: Device, selector: string): Promise<() => Promise<string[]>> {
  const seen = await page.evaluateHandle((selector) => {
    const labels = new Set<string>();
    new MutationObserver(() => {
      const shown = [...document.querySelectorAll(selector)].find(
        (element) => !element.closest('[aria-hidden="true"]'),
      );
      if (shown) labels.add(shown.ariaLabel!);
    }).observe(document, { subtree: true, childList: true, attributes: true });
    return labels;
  }, selector);
  return () => seen.evaluate((labels) => [...labels]);
}

test('Progress never shows the figures that it was drawn ahead with', async ({ app }) => {
  await expect(app.page.locator(FORECAST)).toBeAttached();
  await app.startRound();
  await app.answerByKey('ArrowRight', 10);
  await app.pause();
  await app.button('Done').click();
  await app.pause();

  const forecasts = await watchLabels(app, FORECAST);
  await app.openTab('Progress');
  await expect(app.text('Mastery')).toBeVisible();
  expect(await forecasts()).toEqual([expect.stringContaining(': 10')]);
});

test('an item opens as itself, whichever was drawn ahead', async ({ app }) => {
  await app.openTab('Browse');
  await expect(app.page.locator(`[aria-label="Listen: ${FIRST_WORD.kana}"]`)).toBeAttached();
  await app.page.getByRole('searchbox').fill('駅');

  const headwords = await watchLabels(app, HEADWORD);
  await app.page.getByRole('link', { name: /^駅 / }).click();
  await expect(app.heading('Your memory')).toBeVisible();
  expect(await headwords()).toEqual(['Listen: 駅']);
  await expect(app.page).toHaveURL(`/item/${n5Word('駅').id}`);

  await app.page.goBack();
  await expect(app.page.getByRole('searchbox')).toHaveValue('駅');
  await app.page.goForward();
  await expect(app.button('Listen: 駅')).toBeVisible();
});

test('the keyboard reaches nothing on a tab that is out of sight', async ({ app }) => {
  await expect(app.page.locator(FORECAST)).toBeAttached();
  for (const tab of ['Study', 'Progress', 'Settings'] as const) {
    await app.pause();
    await app.openTab(tab);
    for (let presses = 0; presses < 40; presses++) {
      await app.page.keyboard.press('Tab');
      await expect(app.page.locator('[aria-hidden="true"] :focus'), tab).toHaveCount(0);
    }
  }
});
