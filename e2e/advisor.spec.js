const { askAdvisor } = require('./support/advisor');
const { expect, openDrawerItem, test } = require('./support/fixtures');

test('an answer streams in, then shows its reasoning', async ({
  page,
  openAs,
}) => {
  const frames = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => frames.push(payload)),
  );
  await openAs('history', 'advisor');

  await askAdvisor(page, 'Why have I been so tired lately?');
  await page.getByRole('button', { name: 'Reasoning' }).click();

  await expect(
    page.getByText(/^ferritin fell from \d+ to 12 ng\/mL$/),
  ).toBeVisible();
  await expect(page.getByText(/^Read your ferritin/)).toBeVisible();
  expect(
    frames.filter(frame => frame.includes('message:delta')).length,
  ).toBeGreaterThan(5);
});

test('a citation opens its biomarker', async ({ page, openAs }) => {
  await openAs('history', 'advisor?markerCode=ferritin');
  await askAdvisor(page, 'Is this bad?');

  await page.getByRole('button', { name: /^Ferritin 12 ng\/mL, Low/ }).click();

  await expect(
    page.getByRole('button', { name: /Ask about this/ }),
  ).toBeVisible();
});

test('an emergency gets the fixed message and a number to call', async ({
  page,
  openAs,
}) => {
  await openAs('active', 'advisor');

  await askAdvisor(page, 'I have crushing chest pain and my left arm is numb');

  await expect(page.getByRole('alert')).toContainText(
    'This could be a medical emergency',
  );
  await expect(page.getByRole('button', { name: 'Reasoning' })).toHaveCount(0);
  await page.getByRole('button', { name: 'Call for help' }).click();
  await expect(
    page.getByRole('button', { name: /^Call (911|999|112)$/ }),
  ).toBeVisible();
});

test('the input is disabled offline and works again afterwards', async ({
  context,
  page,
  openAs,
}) => {
  await openAs('active', 'advisor');
  const input = page.getByRole('textbox', { name: 'Ask about your health' });
  await expect(input).toBeEditable();

  await context.setOffline(true);
  await expect(input).not.toBeEditable();
  await context.setOffline(false);

  await askAdvisor(page, 'What is ApoB?');
  await expect(page.getByText('Written by AI from your records')).toBeVisible();
});

test('an earlier conversation reopens from the history', async ({
  page,
  openAs,
}) => {
  await openAs('history', 'advisor');
  await askAdvisor(page, 'What is ApoB?');
  await expect(page.getByRole('button', { name: 'Reasoning' })).toBeVisible();
  await page.getByRole('button', { name: 'Conversations' }).click();
  await page.getByRole('button', { name: 'New conversation' }).click();
  await expect(page.getByText('What would you like to know?')).toBeVisible();

  await page.getByRole('button', { name: 'Conversations' }).click();
  await page.getByRole('button', { name: /^What is ApoB\?/ }).click();

  await expect(page.getByRole('button', { name: /^ApoB \d+/ })).toBeVisible();
});

test('a remembered fact can be deleted in Settings', async ({
  page,
  openAs,
}) => {
  await openAs('active', 'advisor');
  await askAdvisor(page, 'I work night shifts');
  await expect(page.getByText("Thanks, I'll remember that.")).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await openDrawerItem(page, 'Settings');
  await page.getByRole('button', { name: /Memory/i }).click();

  await page
    .getByRole('button', { name: 'Delete “I work night shifts”' })
    .click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Nothing remembered yet')).toBeVisible();
});
