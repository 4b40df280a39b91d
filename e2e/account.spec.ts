import { DAY } from '@/domain/time';

import { expect, test } from './support/fixtures';

test('no link passes the Paywall', async ({ newLearner, openDevice }) => {
  const app = await openDevice({ as: await newLearner({ subscribed: false }) });
  for (const link of ['/round', '/progress', '/settings', '/bookmarks', '/item/any']) {
    await app.page.goto(link);
    await expect(app.heading('Subscribe')).toBeVisible();
  }
});

test('the manage link cancels the subscription, which then ends at the Paywall', async ({
  app,
  learner,
}) => {
  await app.openTab('Settings');
  await app.button('Manage subscription').click();
  const pageOfLink = () => app.page.context().pages().at(-1)!;
  await expect.poll(() => pageOfLink().url()).toContain('manage');
  await pageOfLink().getByRole('button', { name: 'Cancel subscription' }).click();
  await expect.poll(() => learner.api.getEntitlement()).toMatchObject({ renews: false });
  await app.page.goto('/');
  await expect(app.start).toBeVisible();
  await app.setOffline(true);
  await app.passTime(20 * DAY);
  await app.passTime(15 * DAY);
  await app.setOffline(false);
  await expect(app.button('Subscribe')).toBeVisible();
});

for (const buttons of [['Sign out'], ['Delete account', 'Delete everything']]) {
  test(`${buttons[0]} returns to Welcome and ends the session`, async ({ app, learner }) => {
    await app.openTab('Settings');
    for (const name of buttons) await app.button(name).click();
    await expect(app.button('Sign in with email')).toBeVisible();
    await expect
      .poll(() => learner.api.listDecks().catch(({ failure }) => failure))
      .toBe('unauthorized');
  });
}
