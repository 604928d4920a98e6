const {
  callApi,
  createMember,
  expect,
  openApp,
  test,
  waitForStoredText,
} = require('./support/fixtures');
const { deliverReport } = require('./support/labReports');

const FERRITIN = { name: 'Ferritin', unit: 'ng/mL', low: 16, high: 154 };
const SODIUM = { name: 'Sodium', unit: 'mmol/L', low: 135, high: 145 };

async function createMemberWithFerritin(valuesByDate) {
  const member = await createMember('active');
  for (const [collectedOn, value] of Object.entries(valuesByDate)) {
    await deliverReport(member, collectedOn, [{ ...FERRITIN, value }]);
  }
  return member;
}

function openResultsTab(page) {
  return page.getByRole('tab', { name: 'Results' }).click();
}

test('acceptance 4: the personal range appears with the third result', async ({
  page,
}) => {
  const member = await createMemberWithFerritin({
    '2026-01-05': 40,
    '2026-02-05': 50,
  });
  await openApp(page, member, 'markers/ferritin');
  await expect(page.getByText('Lab range 16–154')).toBeVisible();
  await expect(page.getByText('personal range after 3 tests')).toBeVisible();
  await expect(page.getByText(/^Your range/)).toHaveCount(0);

  await deliverReport(member, '2026-03-05', [{ ...FERRITIN, value: 60 }]);

  await expect(page.getByText('Your range 30–70')).toBeVisible();
  await expect(page.getByText('personal range after 3 tests')).toHaveCount(0);
});

test('acceptance 5: a result above its range is flagged high and counted in the badge', async ({
  page,
}) => {
  const member = await createMember('active');
  await deliverReport(member, '2026-03-05', [
    { ...FERRITIN, value: 210 },
    { ...SODIUM, value: 140 },
  ]);
  await openApp(page, member);

  await openResultsTab(page);

  await expect(page.getByText('1 out of range')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Ferritin, 210 ng/mL, High' }),
  ).toBeVisible();
});

test('chart points are spaced by time', async ({ page }) => {
  const member = await createMemberWithFerritin({
    '2026-01-01': 40,
    '2026-01-11': 50,
    '2026-04-11': 60,
  });
  await openApp(page, member, 'markers/ferritin');
  const dots = page.getByTestId('trend-dot');
  await expect(dots).toHaveCount(3);

  const [first, second, last] = await dots.evaluateAll(circles =>
    circles.map(circle => Number(circle.getAttribute('cx'))),
  );

  expect((second - first) / (last - first)).toBeCloseTo(0.1);
});

test('tapping a chart point shows its value', async ({ page, openAs }) => {
  await openAs('history', 'markers/ferritin');

  await page.getByTestId('trend-dot').nth(1).click({ force: true });

  await expect(page.getByText('42 ng/mL')).toBeVisible();
});

test('a marker that was never opened is readable offline', async ({
  page,
  context,
  openAs,
}) => {
  const member = await openAs('history');
  const { results } = await callApi('GET /home', { member });
  await waitForStoredText(page, 'cache', 'getMarkerHistories');
  await waitForStoredText(
    page,
    'cache',
    `"originalArgs":"${results.latestCollectedOn}"`,
  );
  await context.setOffline(true);

  await openResultsTab(page);
  await page.getByRole('button', { name: /^HDL, 56/ }).click();

  await expect(page.getByText(/^Your range \d/)).toBeVisible();
});

test('the urgent message stays until the member acknowledges it', async ({
  page,
  openAs,
}) => {
  await openAs('critical');
  const heading = page.getByRole('heading', { name: 'Get urgent care now' });
  await expect(heading).toBeVisible();
  await openResultsTab(page);
  await expect(heading).toBeVisible();

  await page.getByRole('button', { name: "I've read this" }).click();

  await expect(heading).toHaveCount(0);
});

test("a lapsed member saves a draw's PDF", async ({ page, openAs }) => {
  await openAs('lapsed_history', 'results');
  await page.getByRole('button', { name: 'Open PDF' }).click();
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Save or share' }).click();

  expect((await download).suggestedFilename()).toMatch(/^Results .+\.pdf$/);
});
