const {
  addMealWithPhoto,
  addWeight,
  openLog,
  saveEntry,
} = require('./support/daily');
const {
  callApi,
  expect,
  test,
  waitForStoredText,
} = require('./support/fixtures');

async function listEntries(member) {
  return (await callApi('GET /logs', { member })).items;
}

async function listWeights(member) {
  return (await listEntries(member)).map(entry => entry.payload.weightKg);
}

test('acceptance 8: a weight entered offline is pending, then syncs', async ({
  context,
  openAs,
  page,
}) => {
  const member = await openAs('active');
  await openLog(page, 'Weight');
  await context.setOffline(true);

  await addWeight(page, '63.8');
  await expect(
    page.getByRole('button', { name: /63\.8 kg.*Pending/ }),
  ).toBeVisible();
  expect(await listWeights(member)).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByText('Pending')).toBeHidden();
  await expect(page.getByRole('button', { name: /63\.8 kg/ })).toBeVisible();
  expect(await listWeights(member)).toEqual([63.8]);
});

test('a weight typed as 72,4 is stored as 72.4 kg, also in the profile', async ({
  openAs,
  page,
}) => {
  const member = await openAs('active');
  await openLog(page, 'Weight');

  await addWeight(page, '72,4');

  await expect.poll(() => listWeights(member)).toEqual([72.4]);
  expect((await callApi('GET /profile', { member })).weightKg).toBe(72.4);
});

test('an entry whose response is lost is stored once', async ({
  openAs,
  page,
}) => {
  const member = await openAs('active');
  await openLog(page, 'Weight');
  await page.route(
    /\/api\/logs\/[0-9a-f-]{36}$/,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await addWeight(page, '70');

  await expect(page.getByText('Pending')).toBeHidden();
  expect(await listWeights(member)).toEqual([70]);
});

test('an unsent meal and its photo survive a restart, and upload at 1600 pixels', async ({
  openAs,
  page,
}) => {
  const member = await openAs('active');
  await openLog(page, 'Meal');
  await page.route(/\/api\/logs\/[0-9a-f-]{36}$/, route => route.abort());
  await addMealWithPhoto(page);
  await saveEntry(page);
  await expect(page.getByText('Pending')).toBeVisible();
  await waitForStoredText(page, 'outbox', 'Salmon');

  await page.reload();
  await page.unrouteAll();
  await openLog(page, 'Meal');

  const photo = page.locator('img[alt="Photo of the meal"]');
  await expect(photo).toHaveJSProperty('naturalWidth', 1600);
  expect(await listEntries(member)).toEqual([
    expect.objectContaining({ photoId: expect.any(String) }),
  ]);
});

test('a misspelled supplement is found, logged, repeated, edited and deleted', async ({
  openAs,
  page,
}) => {
  const member = await openAs('active');
  const listAmounts = async () =>
    (await listEntries(member)).map(entry => entry.payload.amount);
  const rows = page.getByRole('button', { name: /^Ashwagandha/ });
  await openLog(page, 'Supplements');
  await page.getByRole('button', { name: 'New entry' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('ashwaganda');
  await rows.click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('300');
  await saveEntry(page);

  await page.getByRole('button', { name: /^Log again: Ashwagandha/ }).click();
  await expect.poll(listAmounts).toEqual([300, 300]);

  await rows.first().click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('600');
  await saveEntry(page);
  await expect.poll(listAmounts).toEqual([600, 300]);

  await rows.last().click();
  await page.getByRole('button', { name: 'Delete entry' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect.poll(listAmounts).toEqual([600]);
  await expect(rows).toHaveCount(1);
});
