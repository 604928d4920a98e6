const { readDataset, typeDeletionWord } = require('./support/account');
const { askAdvisor } = require('./support/advisor');
const { expect, openDrawerItem, test } = require('./support/fixtures');
const { signInByEmail } = require('./support/signIn');

async function openSetting(page, title) {
  await openDrawerItem(page, 'Settings');
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

function goBack(page) {
  return page.getByRole('button', { name: 'Back', exact: true }).click();
}

test('acceptance 11: an export notifies the member and contains the profile, results, logs and messages', async ({
  page,
  openAs,
}) => {
  await openAs('history');
  await page.getByRole('button', { name: 'Advisor', exact: true }).click();
  await askAdvisor(page, 'Why is my ferritin low?');
  await page.getByRole('button', { name: /^Reasoning/ }).waitFor();
  await goBack(page);

  await openSetting(page, 'Export your data');
  await page.getByRole('button', { name: 'Request export' }).click();
  await goBack(page);
  await goBack(page);
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByRole('button', { name: /Your export is ready/ }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save or share' }).click();
  const archivePath = await (await download).path();

  const expectedRows = {
    profile: { firstName: 'Maya' },
    results: { markerCode: 'ferritin', value: 12, flag: 'low' },
    logs: { type: 'weight', quantity: 64.2 },
    messages: { role: 'user', text: 'Why is my ferritin low?' },
  };
  for (const [name, row] of Object.entries(expectedRows)) {
    expect(readDataset(archivePath, name)).toEqual(
      expect.arrayContaining([expect.objectContaining(row)]),
    );
  }
});

test('acceptance 12: typing DELETE signs the member out, and signing in again finds no account', async ({
  page,
  openAs,
}) => {
  const member = await openAs('history');
  await openSetting(page, 'Delete account');

  await typeDeletionWord(page);
  await page.getByRole('button', { name: 'Delete forever' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`Maya|${member.userId}`));
  await signInByEmail(page, member.email);
  await expect(page.getByRole('textbox', { name: 'First name' })).toBeEmpty();
});

test('a lapsed member opens the doctor summary', async ({ page, openAs }) => {
  await openAs('lapsed_history');
  await openSetting(page, 'Summary for your doctor');

  await page.getByRole('button', { name: 'Open the PDF' }).click();

  await expect(
    page.getByRole('document', { name: 'Summary for your doctor' }),
  ).toBeVisible();
});
