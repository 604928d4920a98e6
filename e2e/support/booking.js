const { callApi, expect } = require('./fixtures');

async function enterHomeAddress(page) {
  await page.getByRole('radio', { name: /^At home/ }).click();
  await page.getByRole('button', { name: /^Add your address/ }).click();
  await page
    .getByRole('textbox', { name: 'Street address' })
    .fill('48 Alder Street');
  await page.getByRole('textbox', { name: 'City' }).fill('Portland');
  await page.getByRole('textbox', { name: 'State' }).fill('oregon');
  await page.getByRole('textbox', { name: 'ZIP code' }).fill('97205');
  await page.getByRole('button', { name: 'Use this address' }).click();
}

async function chooseSite(page, name = 'Pearl District Lab') {
  await page.getByRole('button', { name: /^Choose a lab/ }).click();
  await page.getByRole('radio', { name }).click();
}

/** Chooses the first time of a day. From index 2 on, a day's reminder is still ahead. */
async function chooseSlot(page, dayIndex = 2) {
  await page
    .getByRole('radio', { name: /day \d+ \w+$/ })
    .nth(dayIndex)
    .click();
  await page
    .getByRole('radio', { name: /^\d+:\d\d am$/ })
    .first()
    .click();
}

async function submitBooking(page) {
  await page
    .getByRole('textbox', { name: 'Contact phone' })
    .fill('(503) 555-0142');
  await page.getByRole('button', { name: /^Book \w+day at/ }).click();
}

async function bookHomeDraw(page) {
  await enterHomeAddress(page);
  await chooseSlot(page);
  await submitBooking(page);
  await expect(page.getByText("You're booked")).toBeVisible();
}

/** Books the baseline at the site's last free slot, as another device would. */
async function bookThroughApi(member) {
  const { days } = await callApi('GET /orders/availability?siteId=pearl', {
    member,
  });
  const body = {
    mode: 'site',
    siteId: 'pearl',
    slotId: days.at(-1).slots.at(-1).id,
    phone: '5035550142',
    panelIds: ['baseline'],
  };
  return callApi('POST /orders', { member, body });
}

/** Makes the lab stand-in report `step` (`draw`, `result` or `revoke`) now. */
function advanceOrder(orderId, step) {
  return callApi(`POST /dev/lab/orders/${orderId}/${step}`);
}

function setPurchaseOutcome(page, outcome) {
  return page.evaluate(value => {
    window.standIns.billing.outcome = value;
  }, outcome);
}

module.exports = {
  advanceOrder,
  bookHomeDraw,
  bookThroughApi,
  chooseSite,
  chooseSlot,
  enterHomeAddress,
  setPurchaseOutcome,
  submitBooking,
};
