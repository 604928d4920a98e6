const { openDrawerItem, test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('Settings and its screens', async ({ page, openAs }) => {
  await openAs('active', 'settings');
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await captureScreen(page, 'settings');

  for (const title of ['Profile', 'Units', 'Appearance', 'Disclaimer']) {
    await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
    await captureScreen(page, `settings-${title.toLowerCase()}`);
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('Focus areas', async ({ page, openAs }) => {
  await openAs('active');
  await openDrawerItem(page, 'Focus areas');
  await captureScreen(page, 'focus-areas');
});
