const {
  callApi,
  createMember,
  expect,
  openApp,
  openDrawerItem,
  test,
} = require('./support/fixtures');
const { openReviewOf } = require('./support/reviews');

test('a member plans a week, swaps a meal and checks off the shopping list', async ({
  page,
  openAs,
}) => {
  await openAs('active');
  await openDrawerItem(page, 'Meal plan');
  await page.getByRole('button', { name: 'Plan my week' }).click();
  await expect(page.getByRole('radio')).toHaveCount(7);

  await page.getByRole('button', { name: /^Lunch/ }).click();
  await expect(page.getByRole('heading', { name: 'Method' })).toBeVisible();
  await page.getByRole('button', { name: 'Swap this meal' }).click();
  const flashMessage = await page.getByText(/^Swapped for/).textContent();
  await expect(
    page.getByRole('heading', {
      name: flashMessage.replace('Swapped for ', ''),
    }),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Shopping list' }).click();
  await page.getByRole('checkbox').first().click();
  await expect(page.getByText(/^1 of \d+ checked off/)).toBeVisible();
});

test('the fifth plan of a day disables a new one', async ({ page }) => {
  const member = await createMember('active');
  for (let planCount = 0; planCount < 4; planCount++) {
    await callApi('POST /mealplans', { member });
  }
  await openApp(page, member, 'meal-plan');

  await page.getByRole('button', { name: 'New plan' }).click();
  await page.getByRole('button', { name: 'Make a new plan' }).click();

  await expect(page.getByText("That's all the plans for today")).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'New plan', exact: true }),
  ).toBeDisabled();
});

test('a plan in pregnancy is held until a clinician approves it', async ({
  page,
}) => {
  const member = await createMember('active');
  await callApi('PATCH /profile', {
    member,
    body: { pregnancyStatus: 'pregnant' },
  });
  await openApp(page, member, 'meal-plan');
  await page.getByRole('button', { name: 'Plan my week' }).click();
  await expect(
    page.getByText('Your new plan is with a clinician'),
  ).toBeVisible();
  await expect(page.getByText(/kcal/)).toHaveCount(0);

  const { clinicianPage } = await openReviewOf(member, page);
  await expect(clinicianPage.getByText(/Breakfast: /)).toHaveCount(7);
  await clinicianPage.getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByText('Reviewed by a clinician')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Breakfast/ })).toBeVisible();
});
