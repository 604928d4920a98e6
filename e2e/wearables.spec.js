const { callApi, expect, openDrawerItem, test } = require('./support/fixtures');
const { authorizeWearable, linkWearable } = require('./support/wearables');

test('acceptance 10: with three vitality inputs, Home shows "Not enough data"', async ({
  page,
  openAs,
}) => {
  const member = await openAs('active', 'connections');
  await linkWearable(page, 'Oura');
  const { presentInputs } = await callApi('GET /vitality', { member });
  expect(presentInputs).toEqual(['bmi', 'sleep', 'restingHeartRate']);

  await page.goto('/');

  await expect(page.getByText('Not enough data')).toBeVisible();
  await expect(page.getByText('1 more needed')).toBeVisible();
});

test('linking a wearable fills Home, and unlinking erases its data', async ({
  page,
  openAs,
}) => {
  await openAs('active', 'connections');
  const sleepTile = page.getByRole('button', { name: /^Sleep, \dh/ });

  await linkWearable(page, 'WHOOP');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(sleepTile).toBeVisible();

  await openDrawerItem(page, 'Connections');
  await page.getByRole('button', { name: 'Unlink WHOOP' }).click();
  await page.getByRole('button', { name: 'Unlink and erase' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Link a wearable')).toBeVisible();
  await expect(sleepTile).toBeHidden();
});

test('denying access at the provider links nothing', async ({
  page,
  openAs,
}) => {
  await openAs('active', 'connections');

  await authorizeWearable(page, 'Polar', 'Deny');

  await expect(page.getByText('Nothing was linked')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Link Polar' })).toBeVisible();
});

test("tapping a trend shows that day's value", async ({ page, openAs }) => {
  await openAs('history');
  await page.getByRole('button', { name: /^Sleep, / }).click();

  await page.getByLabel(/^Sleep for the last 30 days/).click();

  await expect(page.getByText(/^\d+ \w+ \d{4} · Oura$/)).toBeVisible();
});
