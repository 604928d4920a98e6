const { expect, test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('Notifications', async ({ page, openAs }) => {
  await openAs('history', 'notifications');
  await expect(page.getByText('You have new next steps').first()).toBeVisible();
  await captureScreen(page, 'notifications');
});

test('Empty inbox and notification settings', async ({ page, openAs }) => {
  await openAs('active', 'notifications');
  await expect(page.getByText('Nothing yet')).toBeVisible();
  await captureScreen(page, 'notifications-empty');
  await page
    .getByRole('button', { name: 'Choose what you hear about' })
    .click();
  await page.getByRole('switch', { name: 'Your draws' }).click();
  await captureScreen(page, 'notification-settings');
});
