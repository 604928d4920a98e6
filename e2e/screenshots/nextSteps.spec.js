const {
  callApi,
  createMember,
  expect,
  openApp,
  test,
} = require('../support/fixtures');
const { findReview } = require('../support/reviews');
const { captureScreen } = require('../support/screenshots');

test.slow();

test('Next steps', async ({ page, openAs }) => {
  const member = await openAs('history', 'next-steps');
  await expect(page.getByText('2 steps are with a clinician')).toBeVisible();
  await captureScreen(page, 'next-steps');

  const clinician = await createMember('clinician');
  const review = await findReview(clinician, member);
  await callApi(`POST /reviews/${review.id}/decision`, {
    member: clinician,
    body: {
      decision: 'rejected',
      note: "I'd like to find out why your iron fell before we treat it.",
      isNoteForMember: true,
    },
  });
  await expect(page.getByText(/^A clinician will follow up/)).toBeVisible();
  await page.getByRole('button', { name: /^Done: Add iron/ }).click();
  await captureScreen(page, 'next-steps-follow-up');

  await openApp(page, member, 'notifications');
  await page
    .getByRole('button', { name: /A message from a clinician/ })
    .click();
  await expect(
    page.getByText('From a clinician', { exact: true }),
  ).toBeVisible();
  await captureScreen(page, 'clinician-note');
});

test('Next steps on Home', async ({ page, openAs }) => {
  await openAs('history');
  await page.getByText(/^Retest ApoB/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'next-steps-home');
});

test('Next steps without results', async ({ page, openAs }) => {
  await openAs('active', 'next-steps');
  await expect(page.getByText(/^Your steps start/)).toBeVisible();
  await captureScreen(page, 'next-steps-empty');
});

test('Next steps after a critical result', async ({ page, openAs }) => {
  await openAs('critical', 'next-steps');
  await expect(page.getByText('One result comes first')).toBeVisible();
  await captureScreen(page, 'next-steps-blocked');
});
