const { expect } = require('@playwright/test');

/** From Connections, goes through the consent sheet and the provider's page, and back. */
async function authorizeWearable(page, providerName, decision = 'Allow') {
  await page
    .getByRole('button', { name: `Link ${providerName}`, exact: true })
    .click();
  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await page.getByRole('button', { name: decision }).click();
}

/** Links the wearable, and waits until its backfill has finished. */
async function linkWearable(page, providerName) {
  await authorizeWearable(page, providerName);
  await expect(
    page.getByRole('button', { name: `Sync ${providerName} now` }),
  ).toBeEnabled({ timeout: 20000 });
}

module.exports = { authorizeWearable, linkWearable };
