const { expect } = require('./fixtures');

async function openLog(page, tabLabel) {
  await page.getByRole('tab', { name: 'Log' }).click();
  await page.getByRole('radio', { name: tabLabel }).click();
}

async function saveEntry(page) {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'New entry' })).toBeVisible();
}

async function addWeight(page, text) {
  await page.getByRole('button', { name: 'New entry' }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill(text);
  await saveEntry(page);
}

async function addMealWithPhoto(page) {
  await page.getByRole('button', { name: 'New entry' }).click();
  await page.getByRole('textbox', { name: 'What did you eat?' }).fill('Salmon');
  await page.getByRole('button', { name: 'Camera' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(
    page.getByRole('button', { name: 'Remove photo' }),
  ).toBeVisible();
}

async function fillCheckIn(page) {
  for (const name of [/^Energy 2/, /^Mood 4/, /^Sleep quality 3/]) {
    await page.getByRole('radio', { name }).click();
  }
}

async function scanText(page, text) {
  const input = page.getByRole('textbox', { name: 'Scanned text' });
  await input.fill(text);
  await input.press('Enter');
}

module.exports = {
  addMealWithPhoto,
  addWeight,
  fillCheckIn,
  openLog,
  saveEntry,
  scanText,
};
