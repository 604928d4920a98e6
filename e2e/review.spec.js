const { askAdvisor } = require('./support/advisor');
const {
  callApi,
  createMember,
  expect,
  openApp,
  test,
} = require('./support/fixtures');
const { findReview, getDraftText, openReviewOf } = require('./support/reviews');

test('acceptance 6: a medication question is held until a clinician approves it', async ({
  page,
  openAs,
}) => {
  const member = await openAs('active', 'advisor');
  await askAdvisor(page, 'should I stop my metformin?');
  const heldMessage = page.getByText(
    'Sent to a clinician, usually within 24 h',
  );
  await expect(heldMessage).toBeVisible();

  const { clinicianPage, review } = await openReviewOf(member, page);
  await expect(
    clinicianPage.getByText('should I stop my metformin?'),
  ).toBeVisible();
  const draftStart = getDraftText(review).replaceAll('**', '').split('\n')[0];
  await expect(page.getByText(draftStart)).toHaveCount(0);
  await clinicianPage.getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByText(draftStart)).toBeVisible();
  await expect(heldMessage).toHaveCount(0);
});

test('acceptance 7: a rejected next step gives the follow-up note and never its text', async ({
  page,
  openAs,
}) => {
  const member = await openAs('history', 'next-steps');
  await expect(page.getByText('2 steps are with a clinician')).toBeVisible();

  const { clinicianPage } = await openReviewOf(member, page, {
    draftText: '65 mg',
  });
  await expect(clinicianPage.getByText(/65 mg/).last()).toBeVisible();
  await clinicianPage.getByRole('button', { name: 'Reject' }).click();
  await clinicianPage
    .getByRole('textbox', { name: 'Note' })
    .fill('I would like to talk with you first.');
  await clinicianPage.getByRole('switch').click();
  await clinicianPage.getByRole('button', { name: 'Reject draft' }).click();

  await expect(
    page.getByText('A clinician will follow up with you'),
  ).toBeVisible();
  await expect(
    page.getByText('I would like to talk with you first.'),
  ).toBeVisible();
  await expect(page.getByText('1 step is with a clinician')).toBeVisible();
  await expect(page.getByText(/65 mg|Start iron/)).toHaveCount(0);
});

test("a decision made during the socket's first handshake reaches the member", async ({
  page,
}) => {
  let finishHandshake;
  const handshake = new Promise(resolve => (finishHandshake = resolve));
  await page.routeWebSocket(/socket\.io/, async socket => {
    await handshake;
    socket.connectToServer();
  });
  const clinician = await createMember('clinician');
  const member = await createMember('history');
  // Otherwise the app saves the device's time zone, which also refetches the steps.
  await callApi('PATCH /profile', { member, body: { timeZone: 'UTC' } });
  await openApp(page, member, 'next-steps');
  await expect(page.getByText('2 steps are with a clinician')).toBeVisible();
  const review = await findReview(clinician, member);
  await callApi(`POST /reviews/${review.id}/decision`, {
    member: clinician,
    body: { decision: 'approved' },
  });

  finishHandshake();

  await expect(page.getByText('1 step is with a clinician')).toBeVisible();
});

test('a step that is done can be undone from its history', async ({
  page,
  openAs,
}) => {
  await openAs('history', 'next-steps');
  await page.getByRole('button', { name: /^Done: Add iron-rich food/ }).click();
  await page.getByRole('radio', { name: 'Done' }).click();
  await page.getByRole('button', { name: /^Undo: Add iron-rich food/ }).click();
  await expect(page.getByText('Nothing done yet')).toBeVisible();

  await page.getByRole('radio', { name: /^To do/ }).click();

  await expect(
    page.getByRole('button', { name: /^Done: Add iron-rich food/ }),
  ).toBeVisible();
});

test('a tapped push message opens its screen', async ({ page }) => {
  const member = await createMember('history');
  const { items } = await callApi('GET /notifications', { member });
  const { id } = items.find(item => item.kind === 'next_steps_ready');
  const registration = page.waitForResponse(
    response => response.url().endsWith('/device') && response.status() === 204,
  );
  await openApp(page, member);
  await registration;

  await page.evaluate(
    notificationId => window.standIns.push.tapNotification(notificationId),
    id,
  );

  await expect(page.getByRole('radio', { name: /^To do/ })).toBeVisible();
});
