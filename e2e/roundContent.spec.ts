import { plainSentence } from '@/domain/japanese/ruby';
import { DAY } from '@/domain/time';

import { N5_PATTERNS, N5_WORDS, n5Word } from './support/decks';
import { expect, test } from './support/fixtures';
import { answeredBefore, type PastAnswer, startWithDue } from './support/history';

test('a tricky word is marked, and taught beside its rival when missed', async ({
  learner,
  openDevice,
}) => {
  const lend = n5Word('貸す');
  await answeredBefore(
    learner,
    [9, 8, 7, 6, 5].map((days): PastAnswer => [lend, 1, days]),
  );
  const app = await openDevice({ as: learner });
  await startWithDue(app, 1);
  await expect(app.card).toContainText(/Tricky.*Missed 5 times/);
  await expect(app.card).not.toContainText('借');
  await app.page.keyboard.press('ArrowLeft');
  await expect(app.card.getByText(lend.compare![0]!.difference)).toBeInViewport();
});

test("a pattern's front has an untranslated sentence, and another at its next review", async ({
  learner,
  openDevice,
}) => {
  const pattern = N5_PATTERNS[0]!;
  await answeredBefore(learner, [[pattern, 3, 2]]);
  const app = await openDevice({ as: learner });
  for (const { exampleRuby, exampleEn } of pattern.moreExamples!) {
    await startWithDue(app, 1);
    const front = app.card.getByRole('group', { name: plainSentence(exampleRuby) });
    await expect(front).toBeVisible();
    await expect(app.card).not.toContainText(exampleEn);
    await app.answerByKey('ArrowLeft');
    await expect(app.strip.getByText(pattern.structure)).toBeInViewport();
    await expect(app.strip).toContainText(exampleEn);
    await app.button('End round').click();
    await app.passTime(DAY);
  }
});

test("a homograph's hint has furigana on its other words, as the toggle says", async ({
  learner,
  openDevice,
}) => {
  const word = N5_WORDS.find(({ hintRuby }) => hintRuby?.includes('['))!;
  await answeredBefore(learner, [[word, 3, 2]]);
  const app = await openDevice({ as: learner });
  await startWithDue(app, 1);
  const reading = app.card.getByText(/\[(.+?)\]/.exec(word.hintRuby!)![1]!, { exact: true });
  await expect(reading).toHaveCSS('opacity', '1');
  await app.card.getByRole('checkbox', { name: 'Furigana' }).click();
  await expect(reading).toHaveCSS('opacity', '0');
});
