const { format, parseISO } = require('date-fns');
const {
  bookHomeDraw,
  bookThroughApi,
  chooseSite,
  chooseSlot,
  setPurchaseOutcome,
  submitBooking,
} = require('./support/booking');
const {
  callApi,
  createMember,
  expect,
  openApp,
  openDrawerItem,
  test,
} = require('./support/fixtures');

async function getBaselineRefusal(member) {
  const { periodEnd } = await callApi('GET /membership', { member });
  return `Baseline already used; renews on ${format(parseISO(periodEnd), 'd MMMM yyyy')}`;
}

async function openScheduledOrder(page) {
  const member = await createMember('active');
  const order = await bookThroughApi(member);
  await openApp(page, member, `orders/${order.id}`);
  return { member, order };
}

test('acceptance 2: booking a home draw gives a scheduled order with the entered address', async ({
  page,
  openAs,
}) => {
  const member = await openAs('active');
  await page.getByRole('button', { name: 'Book your first draw' }).click();

  await bookHomeDraw(page);

  await expect(
    page.getByText('48 Alder Street, Portland, OR 97205'),
  ).toBeVisible();
  expect((await callApi('GET /orders', { member })).items).toMatchObject([
    {
      status: 'scheduled',
      mode: 'home',
      address: { street: '48 Alder Street', city: 'Portland', state: 'OR' },
    },
  ]);
});

test('acceptance 3: a second baseline is refused with the renewal date', async ({
  page,
}) => {
  const member = await createMember('active');
  await bookThroughApi(member);
  await openApp(page, member);

  await openDrawerItem(page, 'Book a draw');

  await expect(page.getByText(await getBaselineRefusal(member))).toBeVisible();
});

test('a baseline that another device used meanwhile is refused', async ({
  page,
  openAs,
}) => {
  const member = await openAs('active', 'book');
  await chooseSite(page);
  await chooseSlot(page);
  await bookThroughApi(member);

  await submitBooking(page);

  await expect(page.getByRole('alert')).toHaveText(
    await getBaselineRefusal(member),
  );
});

test('an add-on bought while booking joins the order', async ({
  page,
  openAs,
}) => {
  const member = await openAs('active', 'book');
  await page.getByRole('button', { name: /^Heart add-on/ }).click();
  await page.getByRole('button', { name: 'Buy for $89.00' }).click();
  await expect(
    page.getByRole('checkbox', { name: /^Heart add-on/ }),
  ).toBeChecked();

  await bookHomeDraw(page);

  const [order] = (await callApi('GET /orders', { member })).items;
  expect(order.panels.map(panel => panel.id)).toEqual(['baseline', 'heart']);
});

test('rescheduling moves the order and its reminder', async ({ page }) => {
  const { member, order } = await openScheduledOrder(page);
  await page.getByRole('button', { name: 'Reschedule' }).click();
  await chooseSlot(page, 3);

  await page.getByRole('button', { name: /^Move to/ }).click();

  await expect(page.getByText('Your draw has been moved.')).toBeVisible();
  const { slot, schedule } = await callApi(`GET /orders/${order.id}`, {
    member,
  });
  expect(slot).not.toBe(order.slot);
  await expect
    .poll(() =>
      page.evaluate(() => window.standIns.reminders.scheduledReminders),
    )
    .toMatchObject([{ timestamp: Date.parse(schedule.reminderAt) }]);
});

test('cancelling a draw makes the baseline bookable again', async ({
  page,
}) => {
  await openScheduledOrder(page);
  await page.getByRole('button', { name: 'Cancel draw' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await page.getByRole('button', { name: 'Book a draw' }).click();

  await expect(
    page.getByRole('checkbox', { name: /^Baseline panel/ }),
  ).toBeChecked();
});

test('a lapsed member can book after renewing', async ({ page, openAs }) => {
  await openAs('lapsed', 'book');
  await page.getByRole('button', { name: 'See membership' }).click();

  await page.getByRole('button', { name: /^Renew for/ }).click();

  await page.getByRole('button', { name: 'Book a draw' }).click();
  await expect(
    page.getByRole('checkbox', { name: /^Baseline panel/ }),
  ).toBeChecked();
});

test('a pending purchase activates the membership once approved', async ({
  page,
  openAs,
}) => {
  await openAs('onboarded', 'membership');
  await setPurchaseOutcome(page, 'pending');
  await page.getByRole('button', { name: /^Join for/ }).click();
  await expect(page.getByText(/^The store is waiting/)).toBeVisible();

  await page.evaluate(() => window.standIns.billing.approvePendingPurchase());

  await expect(page.getByText("You're a member")).toBeVisible();
});
