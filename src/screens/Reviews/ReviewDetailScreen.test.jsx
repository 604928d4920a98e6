import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { responses, review } from '../../../dev/api-stub/data/reviews';
import { pressButton } from '../../../test/interactions';
import { renderScreen, replyWithError } from '../../../test/renderScreen';
import { ReviewDetailScreen } from './ReviewDetailScreen';

const DETAIL_ROUTE = `GET /reviews/${review.id}`;
const DECISION_ROUTE = `POST /reviews/${review.id}/decision`;
const FOLLOW_UP_ROUTE = `POST /reviews/${review.id}/follow-up`;

function renderDetail(overrides) {
  return renderScreen(ReviewDetailScreen, {
    params: { reviewId: review.id },
    responses: { ...responses, ...overrides },
  });
}

function renderDraft(text) {
  const draft = { ...review.draft, text: [{ text, isHighlighted: false }] };
  return renderDetail({ [DETAIL_ROUTE]: { ...review, draft } });
}

async function fillField(label, text) {
  await userEvent.paste(screen.getByLabelText(label), text);
}

async function approveDraft() {
  await userEvent.press(
    await screen.findByRole('button', { name: 'Approve', disabled: false }),
  );
}

/** Renders an item that another clinician decides after it has loaded. */
async function renderOutdatedDetail() {
  const conflict = replyWithError(409, 'already_decided');
  const { api } = await renderDetail({ [DECISION_ROUTE]: conflict });
  await screen.findByText('Member asked');
  api.responses[DETAIL_ROUTE] = conflict;
}

test('a draft cannot be approved at the moment that it appears', async () => {
  await renderDetail();

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('approval opens the next item', async () => {
  const { onNavigate } = await renderDetail({
    [DECISION_ROUTE]: { nextReviewId: 'next' },
  });

  await approveDraft();

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('ReviewDetail', {
      reviewId: 'next',
    }),
  );
});

test('deciding the last item returns to the queue', async () => {
  const { onGoBack } = await renderDetail();

  await approveDraft();

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
});

test('an edit sends the changed text', async () => {
  const { api } = await renderDetail();
  await pressButton('Edit');
  await fillField('Text for the member', 'See your doctor first.');

  await pressButton('Approve with edits');

  expect(api.getRequests(DECISION_ROUTE)[0].body).toEqual({
    decision: 'edited',
    text: 'See your doctor first.',
    note: null,
    isNoteForMember: false,
  });
});

test.each([
  ['Your **ferritin** is _low_.', 'Your ferritin is low.'],
  ['## Options\n\n- *Iron*\n1. Retest', 'Options\n\n- Iron\n1. Retest'],
  ['Take 2 * 65 mg\n\nor 1 * 130 mg', 'Take 2 * 65 mg\n\nor 1 * 130 mg'],
  ['Take 2*65 mg or 1*130 mg', 'Take 2*65 mg or 1*130 mg'],
])('the answer %j is edited as %j', async (text, expectedText) => {
  await renderDraft(text);

  await pressButton('Edit');

  expect(screen.getByLabelText('Text for the member').props.value).toBe(
    expectedText,
  );
});

test('the preview formats an edited answer as the member gets it', async () => {
  await renderDetail();
  await pressButton('Edit');
  await fillField('Text for the member', 'Ask about:\n- Iron tablets');

  await userEvent.press(screen.getByRole('radio', { name: 'Preview' }));

  expect(screen.getByText('Iron tablets')).toBeOnTheScreen();
});

test('approval from the preview sends the edited answer', async () => {
  const { api } = await renderDetail();
  await pressButton('Edit');
  await fillField('Text for the member', 'See your doctor first.');
  await userEvent.press(screen.getByRole('radio', { name: 'Preview' }));

  await pressButton('Approve with edits');

  expect(api.getRequests(DECISION_ROUTE)[0].body.text).toBe(
    'See your doctor first.',
  );
});

test('a blank answer is refused from the preview', async () => {
  await renderDetail();
  await pressButton('Edit');
  await fillField('Text for the member', ' ');
  await userEvent.press(screen.getByRole('radio', { name: 'Preview' }));

  await pressButton('Approve with edits');

  expect(screen.getByText('This is needed to continue.')).toBeOnTheScreen();
});

test('a rejection needs a note', async () => {
  const { api } = await renderDetail();
  await pressButton('Reject');

  await pressButton('Reject draft');

  expect(await screen.findByText('This is needed to continue.')).toBeVisible();
  expect(api.getRequests(DECISION_ROUTE)).toEqual([]);
});

test('a note can be marked for the member', async () => {
  const { api } = await renderDetail();
  await pressButton('Reject');
  await fillField('Note', 'Call me.');
  fireEvent(screen.getByRole('switch'), 'valueChange', true);

  await pressButton('Reject draft');

  expect(api.getRequests(DECISION_ROUTE)[0].body).toEqual({
    decision: 'rejected',
    note: 'Call me.',
    isNoteForMember: true,
  });
});

test('a failed decision shows the reason and keeps the note', async () => {
  await renderDetail({
    [DECISION_ROUTE]: replyWithError(409, 'already_decided'),
  });
  await pressButton('Reject');
  await fillField('Note', 'Call me.');

  await pressButton('Reject draft');

  expect(await screen.findByText(/already left the queue/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Call me.')).toBeOnTheScreen();
});

test("an approval after another clinician's decision closes the item", async () => {
  await renderOutdatedDetail();

  await approveDraft();

  expect(await screen.findByText('This item has left the queue')).toBeVisible();
});

test("a rejection after another clinician's decision closes the item with its sheet", async () => {
  await renderOutdatedDetail();
  await pressButton('Reject');
  await fillField('Note', 'Call me.');
  await pressButton('Reject draft');
  await screen.findByText(/already left the queue/);

  await pressButton('Close');

  expect(await screen.findByText('This item has left the queue')).toBeVisible();
});

test('a follow-up takes a reply', async () => {
  const { api } = await renderDetail({
    [DETAIL_ROUTE]: { ...review, section: 'follow_up', note: 'Needs a call.' },
  });
  await pressButton('Reply');
  await fillField('Your reply', 'Book a visit.');

  await pressButton('Send reply');

  expect(api.getRequests(FOLLOW_UP_ROUTE)[0].body).toEqual({
    reply: 'Book a visit.',
  });
});

test("a meal plan's days are shown", async () => {
  const sections = [{ title: 'Monday', lines: ['Breakfast: oats'] }];
  await renderDetail({
    [DETAIL_ROUTE]: {
      ...review,
      itemType: 'mealplan',
      draft: { ...review.draft, sections },
    },
  });

  expect(await screen.findByText('Breakfast: oats')).toBeVisible();
});

test('a skipped allergy question does not read as none', async () => {
  await renderDetail();

  await userEvent.press(await screen.findByText('Medications · 1'));

  expect(screen.getByText('Not answered')).toBeVisible();
});

test('a logged dose is shown with the medications', async () => {
  await renderDetail();

  await userEvent.press(await screen.findByText('Medications · 1'));

  expect(screen.getByText('BPC-157 0.25 mg')).toBeVisible();
});

test('recent check-ins are shown with their symptoms', async () => {
  await renderDetail();

  await userEvent.press(await screen.findByText('Check-ins and logs'));

  expect(screen.getByText(/^Energy 2\/5.*Dizziness$/s)).toBeVisible();
});

test('an item that another clinician decided says so', async () => {
  await renderDetail({
    [DETAIL_ROUTE]: replyWithError(409, 'already_decided'),
  });

  expect(await screen.findByText('This item has left the queue')).toBeVisible();
});

test('decisions are disabled offline', async () => {
  const { setOnline } = await renderDetail();
  const approveButton = await screen.findByRole('button', {
    name: 'Approve',
    disabled: false,
  });

  await setOnline(false);

  expect(approveButton).toBeDisabled();
});

test('an urgent alert shows how to reach the member', async () => {
  await renderDetail({
    [DETAIL_ROUTE]: {
      ...review,
      section: 'urgent',
      itemType: 'urgent_message',
    },
  });

  expect(await screen.findByText('Maya · maya@example.com')).toBeVisible();
});
