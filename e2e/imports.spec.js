const { createHmac } = require('node:crypto');
const { callApi, createMember, expect, test } = require('./support/fixtures');
const { uploadFile } = require('./support/imports');

// The value that the server's dev settings use.
const WEBHOOK_SECRET = 'development-only-webhook-secret0';
const HEADER = 'Date;Test;Result;Unit;Range\n';
const OLD_REPORT = `${HEADER}23/04/2024;Ferritin;48,0;ng/mL;16-154`;

async function deliverFerritin(member, value) {
  const { patientIdentifier, dob } = await callApi('GET /profile', { member });
  const body = [
    'MSH|^~\\&|LIS|Harbor Lab|||20260602||ORU^R01|1|P|2.5.1',
    `PID|1||${patientIdentifier}||||${dob.replaceAll('-', '')}`,
    'OBR|1||F1|^Iron studies|||20260601',
    `OBX|1|NM|2276-4^Ferritin^LN||${value}|ng/mL|16-154||||F`,
  ].join('\r');
  const timestamp = String(Math.floor(Date.now() / 1000));
  const signature = createHmac('sha256', WEBHOOK_SECRET)
    .update(`${timestamp}.${body}`)
    .digest('hex');
  const response = await fetch(
    `${process.env.E2E_API_URL}/webhooks/lab/results`,
    {
      method: 'POST',
      headers: {
        'X-Lab-Timestamp': timestamp,
        'X-Lab-Signature': `sha256=${signature}`,
      },
      body,
    },
  );
  expect(response.status).toBe(200);
}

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

  await deliverFerritin(member, 50);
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
