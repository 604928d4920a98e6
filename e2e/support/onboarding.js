const { expect, pressButton } = require('./fixtures');

async function fillBasics(page) {
  await page.getByRole('textbox', { name: 'First name' }).fill('Ines');
  await page.getByRole('button', { name: /^Date of birth/ }).click();
  await page.getByLabel('yyyy-MM-dd').fill('1988-01-01');
  await page.getByRole('radio', { name: 'Female' }).click();
}

/** Presses `buttonName` on the current step and waits for step `nextStepNumber`. */
async function advanceToStep(page, nextStepNumber, buttonName = 'Continue') {
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByText(`Step ${nextStepNumber} of`)).toBeVisible();
}

/** Answers the required step, skips the others, and turns on one focus area. Ends on Membership. */
async function completeOnboarding(page) {
  await fillBasics(page);
  await advanceToStep(page, 2);
  for (let stepNumber = 3; stepNumber <= 9; stepNumber += 1) {
    await advanceToStep(page, stepNumber, 'Skip');
  }
  await page.getByRole('checkbox', { name: 'I understand and accept' }).click();
  await pressButton(page, 'Finish');
  await page.getByRole('switch', { name: 'Heart' }).click();
  await pressButton(page, 'Continue');
}

module.exports = { advanceToStep, completeOnboarding, fillBasics };
