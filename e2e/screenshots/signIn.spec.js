const { expect, test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');
const { requestCode } = require('../support/signIn');

test('Welcome and the emailed code', async ({ page }) => {
  await page.goto('/');
  await captureScreen(page, 'welcome');

  await page.getByRole('button', { name: 'Email me a code' }).click();
  await captureScreen(page, 'welcome-invalid');

  await requestCode(page, 'screenshots@example.com');
  await page.getByLabel('Sign-in code').fill('482');
  await captureScreen(page, 'code');

  await page.getByLabel('Sign-in code').fill('000000');
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await captureScreen(page, 'code-incorrect');
});
