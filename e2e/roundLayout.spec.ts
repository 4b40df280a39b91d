import { N1_PATTERNS, n5Word } from './support/decks';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { answeredBefore, startWithDue } from './support/history';

/** Wholly on screen, with nothing lying over it. */
async function expectClear(app: Device, names: string[]): Promise<void> {
  for (const name of names) {
    await expect(app.button(name)).toBeInViewport({ ratio: 0.99 });
    await app.button(name).click({ trial: true });
  }
}

/** What a finger could scroll, other than a card. */
const otherScrollers = ({ page }: Device) =>
  page.evaluate(
    () =>
      [...document.querySelectorAll('div')].filter(
        (box) =>
          /auto|scroll/.test(getComputedStyle(box).overflowY) &&
          box.scrollHeight > box.clientHeight &&
          !box.closest('[data-testid="card"], [aria-hidden="true"]'),
      ).length,
  );

for (const viewport of [
  { width: 320, height: 568 },
  { width: 375, height: 647 },
]) {
  test(`at ${viewport.width}×${viewport.height} only the card scrolls, and nothing is cut unseen`, async ({
    learner,
    openDevice,
  }) => {
    const eat = n5Word('食べる');
    await answeredBefore(learner, [
      [n5Word('飲む'), 3, 40],
      [eat, 3, 10],
    ]);
    const app = await openDevice({ as: learner, viewport, reducedMotion: 'reduce' });
    await startWithDue(app, 2);
    await app.card.getByRole('checkbox', { name: 'Romaji' }).click();
    await app.answerByKey('ArrowRight');
    const controls = ['Undo', 'I was wrong', 'Again', 'Flip', 'Known'];
    await expectClear(app, controls);
    await expect(app.strip.getByText(n5Word('飲む').meaning)).toBeInViewport({ ratio: 0.99 });

    await app.page.keyboard.press('Space');
    await expect(app.card.getByText(eat.meaning).first()).toBeInViewport({ ratio: 0.99 });
    await expectClear(app, controls);
    expect(await otherScrollers(app)).toBe(0);

    // Whatever does not fit is reached by More, and the word stays in view.
    const more = app.button('More');
    await expect(async () => {
      await app.pause();
      if (await more.isVisible()) await more.click({ timeout: 1000 });
      await expect(app.card.getByText(eat.exampleEn)).toBeInViewport({ ratio: 0.99, timeout: 500 });
    }).toPass();
    await expect(app.card.getByText(/^食(べる)?$/).first()).toBeInViewport({ ratio: 0.99 });
    await expectClear(app, controls);
  });
}

test('the strip of a small screen shows the meaning of a long pattern', async ({
  learner,
  openDevice,
}) => {
  const long = N1_PATTERNS.find(({ pattern }) => pattern === '〜といっても過言ではない')!;
  await answeredBefore(learner, [[long, 3, 40]]);
  const app = await openDevice({ as: learner, viewport: { width: 320, height: 568 } });
  await startWithDue(app, 1);
  await app.answerByKey('ArrowRight');
  await expect(app.strip.getByText(long.meaning, { exact: true })).toBeInViewport({ ratio: 0.99 });
});
