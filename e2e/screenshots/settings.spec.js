const { openDrawerItem, pressButton, test } = require('../support/fixtures');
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

test('A profile section, and the question before its edits are lost', async ({
  page,
  openAs,
}) => {
  await openAs('active', 'settings');
  await pressButton(page, /^Profile/);
  await pressButton(page, /^Goals/);
  await page.getByRole('checkbox', { name: 'Better sleep' }).click();
  await captureScreen(page, 'profile-section');

  await pressButton(page, 'Back');
  await captureScreen(page, 'discard-changes');
});
