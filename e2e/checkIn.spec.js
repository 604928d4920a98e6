const { fillCheckIn, scanText } = require('./support/daily');
const {
  callApi,
  createMember,
  expect,
  openApp,
  openDrawerItem,
  test,
} = require('./support/fixtures');
const { signInByEmail } = require('./support/signIn');

async function issueCode(member) {
  return (await callApi('POST /checkins/code', { member })).code;
}

function getSaveButton(page) {
  return page.getByRole('button', { name: 'Save check-in' });
}

test("acceptance 9: a valid code opens today's check-in, and an unknown one is refused", async ({
  openAs,
  page,
}) => {
  const code = await issueCode(await openAs('active'));
  await openDrawerItem(page, 'Scan keychain');

  await scanText(page, code.url);
  await expect(getSaveButton(page)).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await openDrawerItem(page, 'Scan keychain');
  await scanText(page, 'markwell://checkin/unknown');
  await expect(page.getByText('Code not recognised')).toBeVisible();
});

test('the link opens the check-in from a cold start', async ({ page }) => {
  const member = await createMember('active');
  const code = await issueCode(member);

  await openApp(page, member, `checkin/${code.id}`);

  await expect(getSaveButton(page)).toBeVisible();
});

test('the link opens the check-in after sign-in', async ({ page }) => {
  const member = await createMember('active');
  const code = await issueCode(member);

  await page.goto(`/checkin/${code.id}`);
  await signInByEmail(page, member.email);

  await expect(getSaveButton(page)).toBeVisible();
});

test("another member's code is not recognised", async ({ openAs, page }) => {
  const code = await issueCode(await createMember('active'));

  await openAs('active', `checkin/${code.id}`);

  await expect(page.getByText('Code not recognised')).toBeVisible();
});

test('a code is created, shared as an image and revoked in Settings', async ({
  openAs,
  page,
}) => {
  const member = await openAs('active');
  await openDrawerItem(page, 'Settings');
  await page.getByRole('button', { name: /^Keychain code/ }).click();
  await page.getByRole('button', { name: 'Create my code' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share or print' }).click();
  expect((await download).suggestedFilename()).toMatch(/\.png$/);

  await page.getByRole('button', { name: 'Revoke this code' }).click();
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(
    page.getByRole('button', { name: 'Create my code' }),
  ).toBeVisible();
  expect(await callApi('GET /checkins/code', { member })).toEqual({
    code: null,
  });
});

test('emergency symptoms entered offline show the urgent message once synced', async ({
  context,
  openAs,
  page,
}) => {
  await openAs('lapsed');
  await page.getByRole('button', { name: "Start today's check-in" }).click();
  await context.setOffline(true);
  await fillCheckIn(page);
  await page
    .getByRole('textbox', { name: /^Anything else/ })
    .fill('crushing chest pain');
  await getSaveButton(page).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await context.setOffline(false);

  await expect(
    page.getByRole('heading', { name: "Today's check-in" }),
  ).toBeVisible();
  await expect(
    page.getByRole('alert').filter({ hasText: 'medical emergency' }),
  ).toBeVisible();
});
