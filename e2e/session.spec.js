const {
  callApi,
  createMember,
  expect,
  openDrawerItem,
  test,
  waitForStoredText,
} = require('./support/fixtures');
const { signInByEmail } = require('./support/signIn');

for (const provider of ['Apple', 'Google']) {
  test(`signing in with ${provider} starts onboarding`, async ({ page }) => {
    await page.goto('/');

    await page
      .getByRole('button', { name: `Continue with ${provider}` })
      .click();

    await expect(page.getByText('Step 1 of')).toBeVisible();
  });
}

test('a link that arrives while signed out opens after sign-in', async ({
  page,
}) => {
  const { email } = await createMember('active');
  await page.goto('/settings');

  await signInByEmail(page, email);

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('Home shows after a restart while the server is unreachable', async ({
  page,
  openAs,
}) => {
  await openAs('active');
  await expect(page.getByText('Book your first draw')).toBeVisible();
  await waitForStoredText(page, 'cache', 'getHome');
  await page.route('**/api/**', route => route.abort());

  await page.reload();

  await expect(page.getByText("We couldn't refresh this")).toBeVisible();
  await expect(page.getByText('Book your first draw')).toBeVisible();
});

test('signing out leaves none of the account on the device', async ({
  page,
  openAs,
}) => {
  const { email, token } = await openAs('history');
  await openDrawerItem(page, 'Settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(
    page.getByRole('button', { name: 'Email me a code' }),
  ).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${email}|${token}`));
});

test('a revoked session returns to Welcome', async ({ page, openAs }) => {
  const member = await openAs('active');
  await expect(page.getByText('Book your first draw')).toBeVisible();
  // A request in flight would get the 401 first, and the next launch would have no session to expire.
  await page.goto('/robots.txt');
  await callApi('POST /auth/logout', { member });

  await page.goto('/');

  await expect(page.getByText('You were signed out')).toBeVisible();
});
