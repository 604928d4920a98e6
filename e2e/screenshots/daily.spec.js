const {
  addMealWithPhoto,
  addWeight,
  fillCheckIn,
  openLog,
  saveEntry,
  scanText,
} = require('../support/daily');
const { expect, openDrawerItem, test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('Log', async ({ context, openAs, page }) => {
  await openAs('history');
  for (const tabLabel of ['Workout', 'Supplements', 'Sleep', 'Peptides']) {
    await openLog(page, tabLabel);
    await expect(page.getByRole('progressbar')).toBeHidden();
    await captureScreen(page, `log-${tabLabel.toLowerCase()}`);
  }
  await openLog(page, 'Weight');
  await context.setOffline(true);
  await addWeight(page, '64.1');
  await expect(page.getByText('Entry saved')).toBeHidden();
  await captureScreen(page, 'log-weight-offline');
});

test('Log forms', async ({ openAs, page }) => {
  await openAs('active');
  await openLog(page, 'Supplements');
  await page.getByRole('button', { name: 'New entry' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('magnesum');
  await captureScreen(page, 'log-search');
  await page
    .getByRole('button', { name: /^Magnesium/ })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('200');
  await captureScreen(page, 'log-dose-form');
  await saveEntry(page);

  await openLog(page, 'Meal');
  await addMealWithPhoto(page);
  await captureScreen(page, 'log-meal-form');
  await page.route('**/photos/*', route =>
    route.fulfill({ status: 413, json: { code: 'photo_too_large' } }),
  );
  await saveEntry(page);
  await expect(page.getByText('Not synced')).toBeVisible();
  await captureScreen(page, 'log-rejected');
});

test('Check-in', async ({ openAs, page }) => {
  await openAs('history');
  await page.getByRole('button', { name: "Start today's check-in" }).click();
  await page.getByRole('radio', { name: /^Energy 2/ }).click();
  await captureScreen(page, 'check-in-form');
  await fillCheckIn(page);
  await page.getByRole('button', { name: 'Save check-in' }).click();
  await captureScreen(page, 'check-in-saved');
  await page.getByRole('button', { name: "Edit today's check-in" }).click();
  await page
    .getByRole('textbox', { name: /^Anything else/ })
    .fill('Crushing chest pain');
  await page.getByRole('button', { name: 'Save check-in' }).click();
  await expect(
    page.getByRole('alert').filter({ hasText: 'Get help now' }),
  ).toBeVisible();
  await captureScreen(page, 'check-in-urgent');
});

test('Keychain', async ({ openAs, page }) => {
  await openAs('active');
  await openDrawerItem(page, 'Scan keychain');
  await captureScreen(page, 'keychain-scan');
  await scanText(page, 'not a code');
  await captureScreen(page, 'keychain-unknown');
  await page.evaluate(
    () => (window.standIns.permissions.cameraStatus = 'denied'),
  );
  await page.getByRole('button', { name: 'Scan again' }).click();
  await captureScreen(page, 'keychain-denied');
  await page.getByRole('button', { name: 'Get my keychain code' }).click();
  await page.getByRole('button', { name: 'Create my code' }).click();
  await captureScreen(page, 'keychain-code');
});
