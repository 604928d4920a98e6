const {
  advanceOrder,
  bookThroughApi,
  chooseSlot,
  enterHomeAddress,
  submitBooking,
} = require('../support/booking');
const { createMember, expect, openApp, test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('Booking a draw', async ({ page, openAs }) => {
  await openAs('active', 'book');
  await expect(page.getByText('Included this year')).toBeVisible();
  await captureScreen(page, 'book-start');

  await page.getByRole('button', { name: /^Choose a lab/ }).click();
  await expect(page.getByText('Ballard Lab')).toBeVisible();
  await captureScreen(page, 'book-sites');
  await page.getByRole('button', { name: 'Close' }).click();

  await enterHomeAddress(page);
  await chooseSlot(page);
  await captureScreen(page, 'book-home');

  await page.getByRole('button', { name: /^48 Alder Street/ }).click();
  await captureScreen(page, 'book-address');
  await page.getByRole('button', { name: 'Close' }).click();

  await submitBooking(page);
  await expect(page.getByText("You're booked")).toBeVisible();
  await captureScreen(page, 'order-confirmation');

  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('Your next draw')).toBeVisible();
  await captureScreen(page, 'order-on-home');
});

test('Changing an order', async ({ page }) => {
  const member = await createMember('active');
  const order = await bookThroughApi(member);
  await openApp(page, member, `orders/${order.id}`);
  await page.getByRole('button', { name: 'Reschedule' }).click();
  await chooseSlot(page);
  await captureScreen(page, 'order-reschedule');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Cancel draw' }).click();
  await captureScreen(page, 'order-cancel');
});

test('Orders after the draw', async ({ page }) => {
  const member = await createMember('active');
  await advanceOrder((await bookThroughApi(member)).id, 'revoke');
  await advanceOrder((await bookThroughApi(member)).id, 'draw');
  await openApp(page, member, 'orders');
  const drawnOrder = page.getByRole('button', { name: /At the lab$/ });
  await expect(drawnOrder).toBeVisible();
  await captureScreen(page, 'order-list');

  await drawnOrder.click();
  await expect(page.getByText('Progress')).toBeVisible();
  await captureScreen(page, 'order-drawn');

  await openApp(page, member, 'book');
  await expect(page.getByText(/^Baseline already used/)).toBeVisible();
  await captureScreen(page, 'book-baseline-used');
});

test('An order on the Home of a member with results', async ({ page }) => {
  const member = await createMember('history');
  await bookThroughApi(member);
  await openApp(page, member);
  await expect(page.getByText('Scheduled')).toBeVisible();
  await captureScreen(page, 'order-card-on-home');
});
