const {
  callApi,
  expect,
  openDrawerItem,
  test,
} = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');
const { linkWearable } = require('../support/wearables');

test('Connections, and vitality without enough data', async ({
  page,
  openAs,
}) => {
  await openAs('active', 'connections');
  await page.getByRole('button', { name: 'Link Oura' }).click();
  await captureScreen(page, 'connections-consent');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await linkWearable(page, 'Polar');
  await page.getByRole('button', { name: 'Unlink Polar' }).click();
  await captureScreen(page, 'connections-unlink');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'home-not-enough-data');
  await page.getByRole('button', { name: /Not enough data/ }).click();
  await captureScreen(page, 'vitality-not-enough-data');
});

test('Home tiles and trends', async ({ page, openAs }) => {
  await openAs('history');
  const sleepTile = page.getByRole('button', { name: /^Sleep, / });
  await page.getByRole('button', { name: /^Steps, / }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-wearables');

  await sleepTile.click();
  await expect(page.getByText('30-day average')).toBeVisible();
  await page.getByLabel(/^Sleep for the last 30 days/).click();
  await captureScreen(page, 'wearable-trend-sleep');
  await page.getByRole('radio', { name: 'Steps' }).click();
  await page.getByRole('radio', { name: '90 days' }).click();
  await captureScreen(page, 'wearable-trend-steps');
});

test('Vitality age', async ({ page, openAs }) => {
  await openAs('history');
  await page.getByRole('button', { name: /^Vitality age/ }).click();
  await expect(page.getByText('What shapes it')).toBeVisible();
  await captureScreen(page, 'vitality');

  await page.getByText("How it's calculated").scrollIntoViewIfNeeded();
  await captureScreen(page, 'vitality-history');
});

test('A link that stopped syncing', async ({ page, openAs }) => {
  const member = await openAs('history', 'connections');
  await linkWearable(page, 'WHOOP');
  const home = await callApi('GET /home', { member });
  const links = await callApi('GET /wearables', { member });
  for (const link of [home.wearables.links[0], links.items[0]]) {
    Object.assign(link, {
      status: 'error',
      syncError: 'authorization_expired',
    });
  }
  await page.route('**/home', route => route.fulfill({ json: home }));
  await page.route('**/wearables', route => route.fulfill({ json: links }));

  await page.goto('/');
  await expect(
    page.getByRole('alert').getByText('Oura stopped syncing'),
  ).toBeVisible();
  await captureScreen(page, 'home-reconnect');
  await openDrawerItem(page, 'Connections');
  await captureScreen(page, 'connections');
});

test('Wearable averages on a biomarker', async ({ page, openAs }) => {
  await openAs('history');
  await page.getByRole('button', { name: /^Vitality age/ }).click();
  await page.getByRole('button', { name: /^ApoB/ }).click();
  await page.getByText('Resting HR').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'biomarker-wearables');
});
