const { advanceOrder, bookHomeDraw } = require('./support/booking');
const { expect, pressButton, test } = require('./support/fixtures');
const { completeOnboarding } = require('./support/onboarding');
const { signInByEmail } = require('./support/signIn');

test('a new account joins, books a draw, and gets results and next steps', async ({
  page,
}) => {
  await page.goto('/');
  await signInByEmail(page, 'journey@example.com');
  await completeOnboarding(page);

  await pressButton(page, 'Join for $199.00 a year');
  await pressButton(page, 'Book a draw');
  const bookingResponse = page.waitForResponse(
    response => response.url().endsWith('/orders') && response.status() === 201,
  );
  await bookHomeDraw(page);
  const order = await (await bookingResponse).json();

  await advanceOrder(order.id, 'draw');
  await expect(
    page.getByRole('heading', { name: 'Your sample is being tested' }),
  ).toBeVisible();
  await advanceOrder(order.id, 'result');
  await pressButton(page, 'See your results');
  await expect(page.getByRole('button', { name: /^ApoB.*High/ })).toBeVisible();

  await page.getByRole('tab', { name: 'Next steps' }).click();
  await expect(
    page.getByRole('button', { name: /^Based on ApoB 104/ }).first(),
  ).toBeVisible();
});
