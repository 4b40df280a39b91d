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
