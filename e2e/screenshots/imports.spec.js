const { createMember, expect, test } = require('../support/fixtures');
const { uploadFile } = require('../support/imports');
const { captureScreen } = require('../support/screenshots');

const REPORT = `Collected,Test,Result,Unit,Range
03/04/2025,"Cholesterol, Total",212,mg/dL,<200
03/04/2025,HDL Cholesterol,58,mg/dL,>40
03/04/2025,Ferrittinn,41,ng/mL,16-154
03/04/2025,Vitamin B12,"1,250",pg/mL,200-1100
03/04/2025,Glucose,92,mgs,70-99
03/04/2025,Zonulin,31,ng/mL,`;

test('Import review and imported reports', async ({ page }) => {
  const member = await createMember('active');
  await uploadFile(page, member, 'annual-checkup.csv', REPORT);
  await expect(page.getByText('6 results found')).toBeVisible();
  await captureScreen(page, 'import-questions');

  await page.getByRole('radio', { name: '3 April 2025' }).click();
  await page.getByRole('radio', { name: '1250 pg/mL' }).click();
  await page.getByRole('checkbox', { name: 'Include Zonulin' }).click();
  await captureScreen(page, 'import-rows');

  await page.getByRole('button', { name: /^Edit HDL/ }).click();
  await captureScreen(page, 'import-editor');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save 5 results' }).click();
  await expect(page.getByText('5 results added')).toBeVisible();

  await page.goto('/import');
  await page.getByRole('button', { name: /^Reports you added/ }).click();
  await expect(page.getByText('3 April 2025').last()).toBeVisible();
  await captureScreen(page, 'imported-reports');
  await page.getByRole('button', { name: /^3 April 2025/ }).click();
  await captureScreen(page, 'import-correction');
});

test('An unreadable file', async ({ page }) => {
  await uploadFile(page, await createMember('active'), 'notes.txt', 'Notes');
  await expect(page.getByText("We couldn't read that file")).toBeVisible();
  await captureScreen(page, 'import-failure');
});

test('Import options and manual entry', async ({ page, openAs }) => {
  await openAs('active', 'import');
  await expect(page.getByText('See your trends today')).toBeVisible();
  await captureScreen(page, 'import');

  await page.getByRole('button', { name: /^Enter by hand/ }).click();
  await captureScreen(page, 'manual-entry');
  await page.getByRole('button', { name: 'Add a result' }).click();
  await page.getByLabel('Search tests').fill('vit');
  await captureScreen(page, 'manual-entry-search');
});
