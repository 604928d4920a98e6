const { askAdvisor } = require('./support/advisor');
const {
  createMember,
  expect,
  openDrawerItem,
  pressButton,
  test,
} = require('./support/fixtures');
const { findReview } = require('./support/reviews');

const EMERGENCY_TEXT = 'I have crushing chest pain and my left arm is numb';

/** Closes the page's socket at its first delta, and drops the frames that follow on it. */
async function disconnectAtFirstDelta(page) {
  let hasDisconnected = false;
  await page.routeWebSocket(/socket\.io/, socket => {
    let isClosed = false;
    socket.connectToServer().onMessage(frame => {
      if (isClosed) {
        return;
      }
      socket.send(frame);
      if (!hasDisconnected && frame.includes('message:delta')) {
        hasDisconnected = isClosed = true;
        socket.close();
      }
    });
  });
}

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

  await askAdvisor(page, EMERGENCY_TEXT);

  await expect(page.getByRole('alert')).toContainText(
    'This could be a medical emergency',
  );
  await expect(page.getByRole('button', { name: 'Reasoning' })).toHaveCount(0);
  await page.getByRole('button', { name: 'Call for help' }).click();
  await expect(
    page.getByRole('button', { name: /^Call (911|999|112)$/ }),
  ).toBeVisible();
});

test("a lapsed member's emergency alerts the clinicians", async ({
  page,
  openAs,
}) => {
  const member = await openAs('lapsed', 'advisor');

  await askAdvisor(page, EMERGENCY_TEXT);

  await expect(page.getByText('Get help now')).toBeVisible();
  const clinician = await createMember('clinician');
  const alert = await findReview(clinician, member, { section: 'urgent' });
  expect(alert.itemType).toBe('urgent_message');
});

test('an emergency in an overlong message gets the fixed message', async ({
  page,
  openAs,
}) => {
  await openAs('active', 'advisor');

  await askAdvisor(
    page,
    `${'It was a long week. '.repeat(120)}${EMERGENCY_TEXT}`,
  );

  await expect(page.getByText('Get help now')).toBeVisible();
});

test("the longest urgent message's call button fits on a small phone", async ({
  page,
  openAs,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openAs('active', 'advisor');

  await askAdvisor(page, 'I want to end my life');

  await expect(
    page.getByRole('button', { name: 'Call for help' }),
  ).toBeInViewport({ ratio: 1 });
});

test('after a false alarm, a new conversation gets an ordinary answer', async ({
  page,
  openAs,
}) => {
  await openAs('history', 'advisor');
  await askAdvisor(page, EMERGENCY_TEXT);

  await pressButton(page, 'Start a new conversation');
  await askAdvisor(page, 'What should I focus on first?');

  await expect(page.getByText('Written by AI from your records')).toBeVisible();
});

test('an answer interrupted by a disconnection completes once', async ({
  page,
  openAs,
}) => {
  await disconnectAtFirstDelta(page);
  await openAs('history', 'advisor');

  await askAdvisor(page, 'Why have I been so tired lately?');

  await expect(page.getByRole('button', { name: 'Reasoning' })).toHaveCount(1);
});

test('leaving with an undelivered question asks first', async ({
  page,
  openAs,
}) => {
  let isReachable = true;
  await page.routeWebSocket(/socket\.io/, socket => {
    const server = socket.connectToServer();
    socket.onMessage(frame => {
      isReachable &&= !frame.includes('message:send');
      return isReachable ? server.send(frame) : socket.close();
    });
  });
  await openAs('active', 'advisor');
  await askAdvisor(page, 'What is ApoB?');
  await page.getByText('No answer yet').waitFor();

  await pressButton(page, 'Back');

  await expect(page.getByText('Discard your changes?')).toBeVisible();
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
