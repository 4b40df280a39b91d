import { expect, test } from './support/fixtures';

test('a number typed past its limit leaves the setting as it was', async ({ app }) => {
  await app.openTab('Settings');
  const field = app.page.getByRole('textbox', { name: 'New cards a day' });
  await field.selectText();
  await field.pressSequentially('55');
  await expect(app.page.getByRole('alert')).toHaveText('Enter a whole number from 0 to 50.');
  await app.openTab('Study');
  await app.expectFigures({ 'New available': 10 });
});

test('the reminder shows as on at once, when Settings is the first screen', async ({ app }) => {
  await app.openTab('Settings');
  const reminder = app.page.getByRole('switch', { name: 'Daily reminder' });
  await reminder.click();
  await expect(reminder).toBeChecked();
  await app.page.clock.pauseAt((await app.page.evaluate(() => Date.now())) + 10_000);
  await app.page.reload();
  await expect(reminder).toBeChecked();
});
