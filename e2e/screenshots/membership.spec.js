const { setPurchaseOutcome } = require('../support/booking');
const { expect, test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('Membership before and after joining', async ({ page, openAs }) => {
  await openAs('onboarded', 'membership?isOnboarding=1');
  const joinButton = page.getByRole('button', { name: /^Join for/ });
  await expect(joinButton).toBeVisible();
  await captureScreen(page, 'membership-offer');

  await setPurchaseOutcome(page, 'failed');
  await joinButton.click();
  await captureScreen(page, 'membership-failed');

  await setPurchaseOutcome(page, 'purchased');
  await joinButton.click();
  await expect(page.getByText("You're a member")).toBeVisible();
  await page.getByRole('button', { name: /^A baseline panel/ }).click();
  await captureScreen(page, 'membership-baseline');
});

test('Membership with add-ons', async ({ page, openAs }) => {
  await openAs('active', 'membership');
  await expect(page.getByText("You're a member")).toBeVisible();
  await captureScreen(page, 'membership-active');

  await page.getByRole('button', { name: /^Heart add-on/ }).click();
  await captureScreen(page, 'membership-add-on');

  await page.getByRole('button', { name: /^Buy for/ }).click();
  await expect(page.getByText('Bought')).toBeVisible();
  await page.getByText('Stress add-on').scrollIntoViewIfNeeded();
  await captureScreen(page, 'membership-catalogue');
});

test('Membership in the grace period', async ({ page, openAs }) => {
  await page.route('**/api/membership', async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), status: 'grace' },
    });
  });
  await openAs('active', 'membership');
  await expect(page.getByText('Payment needed')).toBeVisible();
  await captureScreen(page, 'membership-grace');
});

test('Membership when lapsed and offline', async ({
  context,
  page,
  openAs,
}) => {
  await openAs('lapsed', 'membership');
  await expect(page.getByRole('button', { name: /^Renew for/ })).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'membership-lapsed-offline');
});
