const { expect, openDrawerItem, test } = require('./support/fixtures');

test.beforeEach(async ({ page, openAs }) => {
  await openAs('active');
  await openDrawerItem(page, 'Settings');
  await page.getByRole('button', { name: /^Profile/ }).click();
  await page.getByRole('button', { name: /^Body/ }).click();
  await page.getByRole('radio', { name: /^Metric/ }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('70,5');
});

test('a saved weight shows in the profile', async ({ page }) => {
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /70\.5 kg/ })).toBeVisible();
});

test('leaving with unsaved changes asks first', async ({ page }) => {
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue(
    '70,5',
  );
});

test('swiping a sheet down closes it', async ({ page }) => {
  await page.getByRole('button', { name: 'Back' }).click();
  const title = page.getByText('Discard your changes?');

  await title.hover();
  await page.mouse.down();
  await page.mouse.move(195, 830, { steps: 5 });
  await page.mouse.up();

  await expect(title).toBeHidden();
});
