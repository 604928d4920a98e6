const { callApi, expect, test } = require('./support/fixtures');
const {
  advanceToStep,
  completeOnboarding,
  fillBasics,
} = require('./support/onboarding');
const { signInByEmail } = require('./support/signIn');

test('acceptance 1: a new account that accepts the disclaimer sees "Book your first draw"', async ({
  page,
}) => {
  await page.goto('/');
  await signInByEmail(page, 'ines@example.com');
  await completeOnboarding(page);
  await page.getByRole('button', { name: 'Not now' }).click();

  await expect(
    page.getByRole('button', { name: 'Book your first draw' }),
  ).toBeVisible();
});

test('onboarding resumes at the next step after a restart', async ({
  page,
  openAs,
}) => {
  await openAs('new');
  await fillBasics(page);
  await advanceToStep(page, 2);

  await page.reload();

  await expect(page.getByText('Step 2 of')).toBeVisible();
});

test.describe('west of UTC', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('the date of birth is stored as chosen', async ({ page, openAs }) => {
    const member = await openAs('new');
    await fillBasics(page);
    await expect(page.getByText('1 January 1988')).toBeVisible();
    await advanceToStep(page, 2);

    expect((await callApi('GET /profile', { member })).dob).toBe('1988-01-01');
  });
});

test('going back from a step with unsaved answers asks first', async ({
  page,
  openAs,
}) => {
  await openAs('new');
  await fillBasics(page);
  await advanceToStep(page, 2);
  await page.getByRole('textbox', { name: 'Weight' }).fill('70');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});
