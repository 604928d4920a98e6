const {
  callApi,
  createMember,
  expect,
  openApp,
  pressButton,
  test,
} = require('../support/fixtures');
const { deliverReport } = require('../support/labReports');
const { captureScreen } = require('../support/screenshots');

async function scrollToEnd(page) {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 20000);
}

test('Results, filters and search', async ({ page, openAs }) => {
  await openAs('history');
  await page.getByText('Needs a look').scrollIntoViewIfNeeded();
  await captureScreen(page, 'results-home');

  await page.getByRole('tab', { name: 'Results' }).click();
  await expect(page.getByText('Baseline panel + Heart')).toBeVisible();
  await captureScreen(page, 'results');

  await page.getByRole('radio', { name: 'Out of range' }).click();
  await scrollToEnd(page);
  await captureScreen(page, 'results-earlier');

  await pressButton(page, 'Search results');
  await page.getByRole('textbox', { name: 'Search results' }).fill('thyroid');
  await captureScreen(page, 'results-search');
  await pressButton(page, 'Close search');

  await pressButton(page, 'All draws and tools');
  await captureScreen(page, 'results-menu');

  await pressButton(page, 'Compare two draws');
  await expect(page.getByText('Notable changes')).toBeVisible();
  await captureScreen(page, 'results-compare');
  await pressButton(page, 'Back');

  await pressButton(page, 'Open PDF');
  await expect(page.getByRole('document')).toBeVisible();
  await captureScreen(page, 'results-pdf');
});

test('Biomarker detail', async ({ page, openAs }) => {
  await openAs('history', 'markers/ferritin');
  await expect(page.getByText('Bigger drop than usual')).toBeVisible();
  await captureScreen(page, 'biomarker');

  await page.getByTestId('trend-dot').nth(1).click({ force: true });
  await captureScreen(page, 'biomarker-selected');

  await pressButton(page, 'Show as table');
  await captureScreen(page, 'biomarker-table');
});

test('A critical value', async ({ page, openAs }) => {
  await openAs('critical');
  await expect(page.getByText('Get urgent care now')).toBeVisible();
  await captureScreen(page, 'results-urgent');

  await pressButton(page, "I've read this");
  await pressButton(page, /^Potassium/);
  await expect(page.getByText('personal range after 3 tests')).toBeVisible();
  await captureScreen(page, 'biomarker-critical');
});

test('No results, unusual results and offline', async ({ page, context }) => {
  const member = await createMember('active');
  await openApp(page, member, 'results');
  await expect(page.getByText('No results yet')).toBeVisible();
  await captureScreen(page, 'results-empty');

  await deliverReport(member, '2026-03-05', [
    { name: 'Creatinine', value: 71, unit: 'umol/L', low: 45, high: 90 },
    { name: 'Hemoglobin', value: 12.5, unit: 'g/mL', low: 12, high: 16 },
    { name: 'Digoxin', value: 2.4, unit: 'ug/L', low: 0.8, high: 2 },
    { name: 'Hepatitis B surface antigen', value: 'Not detected' },
  ]);
  await expect(page.getByText('Check unit')).toBeVisible();
  await captureScreen(page, 'results-unusual');

  await pressButton(page, /^Hemoglobin/);
  await captureScreen(page, 'biomarker-unknown-unit');
  await pressButton(page, 'Back');

  await context.setOffline(true);
  await pressButton(page, /^eGFR/);
  await captureScreen(page, 'biomarker-single-offline');
});

test('An earlier draw, in SI units', async ({ page }) => {
  const member = await createMember('history');
  await callApi('PATCH /profile', { member, body: { labUnitSystem: 'si' } });
  await openApp(page, member, 'results');
  await pressButton(page, 'All draws and tools');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /out of range$/ })
    .nth(1)
    .click();
  await expect(
    page.getByRole('button', { name: /^LDL, .+ mmol\/L/ }),
  ).toBeVisible();
  await captureScreen(page, 'draw-detail-si');
});
