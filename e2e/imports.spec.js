const { createMember, expect, test } = require('./support/fixtures');
const { uploadFile } = require('./support/imports');
const { deliverReport } = require('./support/labReports');

const HEADER = 'Date;Test;Result;Unit;Range\n';
const OLD_REPORT = `${HEADER}23/04/2024;Ferritin;48,0;ng/mL;16-154`;

async function saveOneResult(page) {
  await page.getByRole('button', { name: 'Save 1 result' }).click();
  await expect(page.getByText('1 result added')).toBeVisible();
}

test('two imported reports and one delivered report give a personal range', async ({
  page,
}) => {
  const member = await createMember('active');
  await uploadFile(page, member, '2024.csv', OLD_REPORT);
  await saveOneResult(page);
  const ambiguousReport = `${HEADER}03/04/2025;Ferritin;52;ng/mL;16-154`;
  await uploadFile(page, member, '2025.csv', ambiguousReport);
  await page.getByRole('radio', { name: '3 April 2025' }).click();
  await saveOneResult(page);

  await deliverReport(member, '2026-06-01', [
    { name: 'Ferritin', value: 50, unit: 'ng/mL', low: 16, high: 154 },
  ]);
  await page.reload();
  await page.getByRole('tab', { name: 'Results' }).click();
  await page
    .getByRole('button', { name: /^Ferritin/ })
    .last()
    .click();

  await expect(page.getByText('Your range 46–54')).toBeVisible();
});

test('the same file twice adds nothing', async ({ page }) => {
  const member = await createMember('active');
  await uploadFile(page, member, 'labs.csv', OLD_REPORT);
  await saveOneResult(page);

  await uploadFile(page, member, 'copy.csv', OLD_REPORT);

  await expect(page.getByText("You've already added this file")).toBeVisible();
});

test('a manual entry in SI units is converted', async ({ page, openAs }) => {
  await openAs('active', 'import');
  await page.getByRole('button', { name: /^Enter by hand/ }).click();
  await page.getByRole('button', { name: /^Date of the blood draw/ }).click();
  await page.getByLabel('yyyy-MM-dd').fill('2025-04-23');
  await page.getByRole('button', { name: 'Add a result' }).click();
  await page.getByLabel('Search tests').fill('glucose');
  await page
    .getByRole('button', { name: /^Glucose/ })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Result' }).fill('5,0');
  await page.getByRole('radio', { name: 'mmol/L' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await saveOneResult(page);

  await expect(
    page.getByRole('button', { name: /^Glucose.*90 mg\/dL.*In range/ }),
  ).toBeVisible();
});

test('an imported report can be corrected, then deleted', async ({ page }) => {
  const member = await createMember('active');
  await uploadFile(page, member, 'labs.csv', OLD_REPORT);
  await saveOneResult(page);
  await page.goto('/import');
  await page.getByRole('button', { name: /^Reports you added/ }).click();
  const reportButton = page.getByRole('button', { name: /^23 April 2024/ });

  await reportButton.click();
  await page.getByRole('button', { name: /^Edit Ferritin, 48/ }).click();
  await page.getByRole('textbox', { name: 'Result' }).fill('84');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save 1 result' }).click();
  await reportButton.click();
  await expect(
    page.getByRole('button', { name: /^Edit Ferritin, 84/ }),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Delete report' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText("You haven't added any reports")).toBeVisible();
});
