const { expect } = require('./fixtures');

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

module.exports = { advanceToStep, fillBasics };
