const { expect, test } = require('./support/fixtures');

test('every section of Home paints from its one request', async ({
  page,
  openAs,
}) => {
  // A handler that never answers leaves every other request pending.
  await page.route(/\/api\/(?!(account|home)$)/, () => {});

  await openAs('history');

  for (const name of [/^Vitality age/, /check-in$/, /^Ferritin/, /^Sleep, /]) {
    await expect(page.getByRole('button', { name }).first()).toBeVisible();
  }
  await expect(page.getByText('New next steps')).toBeVisible();
});
