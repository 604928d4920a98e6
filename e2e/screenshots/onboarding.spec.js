const { expect, test } = require('../support/fixtures');
const { advanceToStep, fillBasics } = require('../support/onboarding');
const { captureScreen } = require('../support/screenshots');

const ANSWERS_BY_STEP = {
  2: ['US (ft, lb)', 'Regular'],
  3: ['Hypothyroidism', 'Tiredness'],
  4: ['Vitamin D'],
  5: ['Pescatarian', 'Peanuts'],
  6: ['Lightly active'],
  7: ['Now and then'],
  8: ['More energy', 'Age well'],
  9: ['I understand and accept'],
};

test('every onboarding step', async ({ page, openAs }) => {
  test.slow();
  await openAs('new');
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'onboarding-1-invalid');
  await fillBasics(page);
  await captureScreen(page, 'onboarding-1');

  for (const [stepNumber, answers] of Object.entries(ANSWERS_BY_STEP)) {
    await advanceToStep(page, stepNumber);
    for (const answer of answers) {
      await page.getByText(answer, { exact: true }).click();
    }
    await captureScreen(page, `onboarding-${stepNumber}`);
  }

  await page.getByRole('button', { name: 'Finish' }).click();
  await page.getByRole('switch', { name: 'Energy' }).click();
  await expect(page.getByRole('radio', { name: 'Deep' })).toBeVisible();
  await captureScreen(page, 'onboarding-focus-areas');
});
