const { expect, test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('Home without results, and the drawer', async ({ page, openAs }) => {
  await openAs('active');
  await expect(page.getByText('Book your first draw')).toBeVisible();
  await captureScreen(page, 'home-empty');

  await page.getByRole('button', { name: 'Open menu' }).click();
  await captureScreen(page, 'drawer');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'sign-out');
});
