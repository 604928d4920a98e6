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

for (const scenario of ['history', 'critical', 'lapsed']) {
  test(`Home in the ${scenario} scenario`, async ({ page, openAs }) => {
    await openAs(scenario);
    await expect(page.getByText('Vitality age').first()).toBeVisible();
    await captureScreen(page, `home-${scenario}`);
  });
}

test('Home while loading, failed and offline', async ({
  page,
  context,
  openAs,
}) => {
  const homeRoute = new Promise(resolve => page.route('**/api/home', resolve));
  await openAs('active');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await captureScreen(page, 'home-loading');

  await (await homeRoute).abort();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible({
    timeout: 20000,
  });
  await captureScreen(page, 'home-error');

  await context.setOffline(true);
  await captureScreen(page, 'home-offline');
});
