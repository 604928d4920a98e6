const { askAdvisor } = require('../support/advisor');
const { createMember, expect, openApp, test } = require('../support/fixtures');
const { findReview } = require('../support/reviews');
const { captureScreen } = require('../support/screenshots');

test.slow();

async function createMemberWithHeldAnswer(page, openAs) {
  const member = await openAs('history', 'advisor');
  await askAdvisor(page, 'Should I start an iron supplement?');
  await expect(page.getByText(/^Sent to a clinician/)).toBeVisible();
  return member;
}

test('Review queue and detail', async ({ page, openAs }) => {
  await createMember('critical');
  const member = await createMemberWithHeldAnswer(page, openAs);
  const clinician = await openAs('clinician');
  await expect(page.getByText('Critical result').first()).toBeVisible();
  await captureScreen(page, 'review-queue');

  const review = await findReview(clinician, member);
  await openApp(page, clinician, `reviews/${review.id}`);
  await expect(page.getByText('Member asked')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Approve' })).toBeEnabled();
  await captureScreen(page, 'review-detail');
  await page
    .getByRole('button', { name: /^Show all/ })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-labs');
  await page.getByRole('radio', { name: /^Medications/ }).click();
  await page.getByText('Food allergies').scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-medications');
  await page.getByRole('radio', { name: 'Profile' }).click();
  await page.getByText('Family history').scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-profile');
  await page.getByRole('button', { name: 'Edit' }).click();
  await captureScreen(page, 'review-edit');
  await page.getByRole('radio', { name: 'Preview' }).click();
  await captureScreen(page, 'review-edit-preview');
});

test('Urgent alert', async ({ page }) => {
  const member = await createMember('critical');
  const clinician = await createMember('clinician');
  const review = await findReview(clinician, member, { section: 'urgent' });
  await openApp(page, clinician, `reviews/${review.id}`);
  await expect(page.getByText(/^Potassium 6\.4/).first()).toBeVisible();
  await captureScreen(page, 'review-alert');
  await page.getByRole('button', { name: 'Close with a note' }).click();
  await page.getByRole('button', { name: 'Close alert' }).click();
  await captureScreen(page, 'review-alert-note');
});
