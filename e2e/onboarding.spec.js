const { callApi, expect, test } = require('./support/fixtures');
const { advanceToStep, fillBasics } = require('./support/onboarding');
const { signInByEmail } = require('./support/signIn');

test('acceptance 1: a new account that accepts the disclaimer sees "Book your first draw"', async ({
  page,
}) => {
  await page.goto('/');
  await signInByEmail(page, 'ines@example.com');
  await fillBasics(page);
  await advanceToStep(page, 2);
  for (let stepNumber = 3; stepNumber <= 9; stepNumber += 1) {
    await advanceToStep(page, stepNumber, 'Skip');
  }
  await page.getByRole('checkbox', { name: 'I understand and accept' }).click();
  await page.getByRole('button', { name: 'Finish' }).click();
  await page.getByRole('switch', { name: 'Energy' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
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
