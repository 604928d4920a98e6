const {
  callApi,
  createMember,
  expect,
  openApp,
  test,
} = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test.slow();

test('Meal plan, recipe and shopping list', async ({ page }) => {
  const member = await createMember('history');
  await callApi('POST /mealplans', { member });
  await openApp(page, member, 'meal-plan');
  await expect(page.getByRole('radio')).toHaveCount(7);
  await captureScreen(page, 'meal-plan');
  await page.getByText('More fiber').scrollIntoViewIfNeeded();
  await captureScreen(page, 'meal-plan-focus');

  await page.getByRole('button', { name: /^Dinner/ }).click();
  await captureScreen(page, 'meal-recipe');
  await page.getByText(/^Season to taste/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'meal-recipe-method');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Shopping list' }).click();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'meal-shopping');
});

test('Meal plan before the first plan, and held', async ({ page }) => {
  const member = await createMember('active');
  await callApi('PATCH /profile', {
    member,
    body: { pregnancyStatus: 'pregnant', otherAllergies: ['Lupin'] },
  });
  await openApp(page, member, 'meal-plan');
  await expect(page.getByText(/check for: Lupin/)).toBeVisible();
  await captureScreen(page, 'meal-plan-empty');

  await page.getByRole('button', { name: 'Plan my week' }).click();
  await expect(page.getByText(/is with a clinician/)).toBeVisible();
  await captureScreen(page, 'meal-plan-held');
});
