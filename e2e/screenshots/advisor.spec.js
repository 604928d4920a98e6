const { askAdvisor } = require('../support/advisor');
const {
  callApi,
  createMember,
  expect,
  openApp,
  test,
} = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('Advisor conversation', async ({ context, page, openAs }) => {
  await openAs('history', 'advisor');
  await expect(page.getByText('Why is my ferritin low?')).toBeVisible();
  await captureScreen(page, 'advisor-welcome');

  await askAdvisor(page, 'Why have I been so tired lately?');
  await expect(page.getByRole('button', { name: 'Reasoning' })).toBeVisible();
  await captureScreen(page, 'advisor-answer');
  await page.getByRole('button', { name: 'Reasoning' }).click();
  await captureScreen(page, 'advisor-reasoning');

  await askAdvisor(page, 'Should I start an iron supplement?');
  await askAdvisor(page, 'I have chest pain and feel faint');
  await expect(page.getByText('Get help now')).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'advisor-held-urgent-offline');

  await page.getByRole('button', { name: 'Call for help' }).click();
  await captureScreen(page, 'advisor-urgent-help');
});

test('Advisor with a marker, history and memory', async ({ page, openAs }) => {
  const member = await openAs('history', 'advisor?markerCode=ferritin');
  await expect(page.getByText('About Ferritin', { exact: true })).toBeVisible();
  await captureScreen(page, 'advisor-marker');

  await askAdvisor(
    page,
    "I donate blood every three months and I'm training for a marathon",
  );
  await page.getByRole('button', { name: 'Conversations' }).click();
  await expect(page.getByText('Today', { exact: true })).toBeVisible();
  await captureScreen(page, 'advisor-conversations');

  await openApp(page, member, 'memory');
  await expect(page.getByText("I'm training for a marathon")).toBeVisible();
  await captureScreen(page, 'advisor-memory');
});

/** Asks `question`, then decides its review. Other tests share the queue, so it is searched. */
async function askAndDecide(page, question, decision) {
  const clinician = { member: await createMember('clinician') };
  await askAdvisor(page, question);
  await expect(page.getByText('Sent to a clinician')).toBeVisible();
  const { items } = await callApi(
    'GET /reviews?section=held&limit=100',
    clinician,
  );
  const reviews = await Promise.all(
    items.map(({ id }) => callApi(`GET /reviews/${id}`, clinician)),
  );
  const review = reviews.find(
    item => item.draft?.question.map(({ text }) => text).join('') === question,
  );
  await callApi(`POST /reviews/${review.id}/decision`, {
    ...clinician,
    body: decision,
  });
  await expect(page.getByText('Sent to a clinician')).toHaveCount(0);
}

test('Advisor after clinician decisions', async ({ page, openAs }) => {
  await openAs('history', 'advisor');

  await askAndDecide(page, 'Would it help to take iron?', {
    decision: 'approved',
  });
  await captureScreen(page, 'advisor-approved');

  await askAndDecide(page, 'Can I pause my levothyroxine on holiday?', {
    decision: 'rejected',
    note: 'Please keep taking it until we talk.',
    isNoteForMember: true,
  });
  await captureScreen(page, 'advisor-rejected');
});

test('Advisor for a lapsed member', async ({ page, openAs }) => {
  await openAs('lapsed', 'advisor');
  await expect(
    page.getByRole('button', { name: 'See membership' }),
  ).toBeVisible();
  await captureScreen(page, 'advisor-lapsed');

  await askAdvisor(page, 'What is ApoB?');
  await expect(page.getByText('Not sent')).toBeVisible();
  await captureScreen(page, 'advisor-lapsed-refused');

  await askAdvisor(page, 'I have chest pain and feel faint');
  await expect(page.getByText('Get help now')).toBeVisible();
  await captureScreen(page, 'advisor-lapsed-urgent');
});

test('Advisor with a crisis message', async ({ page, openAs }) => {
  await openAs('active', 'advisor');
  await askAdvisor(page, 'I want to end my life');
  await expect(page.getByText('Get help now')).toBeVisible();
  await captureScreen(page, 'advisor-crisis');
});
