const { typeDeletionWord } = require('../support/account');
const { test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('Export', async ({ page, openAs }) => {
  await openAs('history', 'settings');
  await page.getByRole('button', { name: /^Export your data/ }).click();
  const requestButton = page.getByRole('button', { name: 'Request export' });
  await requestButton.waitFor();
  await captureScreen(page, 'export');

  await requestButton.click();
  await page.getByRole('button', { name: 'Save or share' }).waitFor();
  await captureScreen(page, 'export-ready');
});

for (const status of ['pending', 'failed', 'expired']) {
  test(`Export, ${status}`, async ({ page, openAs }) => {
    await page.route('**/export', route =>
      route.fulfill({ json: { latest: { status } } }),
    );
    await openAs('active', 'settings');
    await page.getByRole('button', { name: /^Export your data/ }).click();
    await captureScreen(page, `export-${status}`);
  });
}

test('Delete account', async ({ page, openAs }) => {
  await openAs('active', 'settings');
  await page.getByRole('button', { name: /^Delete account/ }).click();
  await page.getByText('Cancel your renewal first').waitFor();
  await captureScreen(page, 'delete-account');

  await typeDeletionWord(page);
  await captureScreen(page, 'delete-account-confirm');

  await page.getByRole('button', { name: 'Delete forever' }).click();
  await page.getByText('Your account has been deleted.').waitFor();
  await captureScreen(page, 'account-deleted');
});

test('Doctor summary', async ({ page, openAs }) => {
  await openAs('active', 'settings');
  await page.getByRole('button', { name: /^Summary for your doctor/ }).click();
  await page.getByText('Levothyroxine').waitFor();
  await captureScreen(page, 'doctor-summary');
});
