const { askAdvisor } = require('../support/advisor');
const { chooseSlot, enterHomeAddress } = require('../support/booking');
const { openLog } = require('../support/daily');
const {
  callApi,
  createMember,
  expect,
  openApp,
  test,
} = require('../support/fixtures');
const { deliverReport } = require('../support/labReports');
const { findReview } = require('../support/reviews');
const { captureLongScreen } = require('../support/screenshots');

const EXTREME_RESULTS = [
  { name: 'Creatine kinase', value: 18250, unit: 'U/L', low: 29, high: 143 },
  { name: 'Sex hormone binding globulin', value: 188.5, unit: 'nmol/L' },
  {
    name: 'Anti-cyclic citrullinated peptide immunoglobulin G antibodies',
    value: 1234567.89,
    unit: 'copies/mL',
  },
];

test.slow();

test.beforeEach(({ page }) =>
  page.addInitScript(() => localStorage.setItem('stand-in:fontScale', '2')),
);

async function createMemberWithLongName() {
  const member = await createMember('history');
  await callApi('PATCH /profile', {
    member,
    body: { firstName: 'Maximiliana-Wilhelmina Featherstonehaugh' },
  });
  return member;
}

test('Welcome and onboarding at 200% text', async ({ page, openAs }) => {
  await page.goto('/');
  await expect(page.getByText('Email me a code')).toBeVisible();
  await captureLongScreen(page, 'large-welcome');

  await openAs('new');
  await expect(page.getByText('Step 1 of')).toBeVisible();
  await captureLongScreen(page, 'large-onboarding');
});

test('Tabs and drawer at 200% text, with a long name', async ({ page }) => {
  await openApp(page, await createMemberWithLongName());
  await expect(page.getByText('Needs a look')).toBeVisible();
  await captureLongScreen(page, 'large-home');

  await page.getByRole('tab', { name: 'Next steps' }).click();
  await expect(page.getByText(/with a clinician$/)).toBeVisible();
  await captureLongScreen(page, 'large-next-steps');

  await openLog(page, 'Weight');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureLongScreen(page, 'large-log');

  await page.getByRole('button', { name: 'Open menu' }).click();
  await captureLongScreen(page, 'large-drawer');
});

test('Results at 200% text, with large values', async ({ page }) => {
  const member = await createMember('active');
  await deliverReport(member, '2026-03-05', EXTREME_RESULTS);
  await openApp(page, member, 'results');
  const row = page.getByRole('button', { name: /^CK, / });
  await expect(row).toBeVisible();
  await captureLongScreen(page, 'large-results');

  await row.click();
  await expect(page.getByText('What this means')).toBeVisible();
  await captureLongScreen(page, 'large-biomarker');
});

test('Booking and the meal plan at 200% text', async ({ page, openAs }) => {
  const member = await openAs('active', 'book');
  await enterHomeAddress(page);
  await chooseSlot(page);
  await captureLongScreen(page, 'large-book');

  await callApi('POST /mealplans', { member });
  await openApp(page, member, 'meal-plan');
  await expect(page.getByRole('radio')).toHaveCount(7);
  await captureLongScreen(page, 'large-meal-plan');

  await openApp(page, member, 'membership');
  await expect(page.getByText("You're a member")).toBeVisible();
  await captureLongScreen(page, 'large-membership');

  await openApp(page, member);
  await page.getByRole('button', { name: "Start today's check-in" }).click();
  await captureLongScreen(page, 'large-check-in');
});

test('Advisor and review at 200% text', async ({ page, openAs }) => {
  const member = await openAs('history', 'advisor');
  await askAdvisor(page, 'Why is my ferritin low?');
  await expect(page.getByRole('button', { name: 'Reasoning' })).toBeVisible();
  await captureLongScreen(page, 'large-advisor');

  const clinician = await openAs('clinician');
  await expect(page.getByText('Next step').first()).toBeVisible();
  await captureLongScreen(page, 'large-review-queue');

  const review = await findReview(clinician, member);
  await openApp(page, clinician, `reviews/${review.id}`);
  await expect(
    page.getByRole('button', { name: 'Approve', disabled: false }),
  ).toBeVisible();
  await captureLongScreen(page, 'large-review');
});
