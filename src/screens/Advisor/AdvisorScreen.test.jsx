import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import {
  answer,
  conversationId,
  heldAnswer,
  question,
  responses,
} from '../../../dev/api-stub/data/advisor';
import {
  renderScreen,
  replyNever,
  replyWithError,
} from '../../../test/renderScreen';
import { AdvisorScreen } from './AdvisorScreen';
import * as answerMarkdown from './components/AnswerMarkdown';

const MESSAGES_ROUTE = `GET /advisor/conversations/${conversationId}/messages`;
const HELD_TEXT = 'Sent to a clinician, usually within 24 h';
const URGENT_ANSWER = { ...answer, status: 'urgent', text: 'Call 911.' };
const LAPSED_ACCOUNT = {
  membership: { status: 'expired', periodEnd: '2026-12-01', hasAccess: false },
};

const getInput = () => screen.getByLabelText('Ask about your health');

function renderNewChat(options) {
  return renderScreen(AdvisorScreen, { responses, ...options });
}

function renderStoredChat(storedAnswer = answer, options = {}) {
  return renderScreen(AdvisorScreen, {
    params: { conversationId },
    responses: {
      [MESSAGES_ROUTE]: { items: [storedAnswer, question], nextCursor: null },
    },
    ...options,
  });
}

function getLastSend(socket) {
  const [, payload, acknowledge] = socket.emit.mock.lastCall;
  return {
    payload,
    acknowledge: (...values) => act(async () => acknowledge(...values)),
  };
}

async function sendQuestion(socket, text) {
  fireEvent.changeText(getInput(), text);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
  return getLastSend(socket);
}

function receiveEvent(socket, event, payload) {
  return act(async () => socket.receive(event, payload));
}

afterEach(() => jest.restoreAllMocks());

test('a starter question is sent when pressed', async () => {
  const { socket } = await renderNewChat();

  await userEvent.press(await screen.findByText('Why is my ferritin low?'));

  expect(getLastSend(socket).payload.text).toBe('Why is my ferritin low?');
  expect(screen.getByText('Checking your records…')).toBeVisible();
});

test('the attached marker goes with the first question only', async () => {
  const { socket } = await renderNewChat({
    params: { markerCode: 'ferritin' },
  });

  const first = await sendQuestion(socket, 'Is this bad?');
  const second = await sendQuestion(socket, 'Why?');

  expect([first.payload.markerCode, second.payload.markerCode]).toEqual([
    'ferritin',
    undefined,
  ]);
});

test('deltas appear before the answer is done', async () => {
  const { socket } = await renderNewChat();
  const { payload } = await sendQuestion(socket, 'What is ApoB?');

  await receiveEvent(socket, 'message:delta', {
    ...payload,
    text: 'ApoB counts ',
  });
  await receiveEvent(socket, 'message:delta', {
    ...payload,
    text: 'particles.',
  });

  expect(await screen.findByText('ApoB counts particles.')).toBeVisible();
});

test('a delta re-renders only its own bubble', async () => {
  const { socket } = await renderStoredChat();
  await screen.findByText(question.text);
  const renderMarkdown = jest.spyOn(answerMarkdown, 'AnswerMarkdown');
  const { payload } = await sendQuestion(socket, 'What is ApoB?');
  renderMarkdown.mockClear();

  await receiveEvent(socket, 'message:delta', { ...payload, text: 'ApoB' });

  expect(renderMarkdown.mock.calls.map(([props]) => props.text)).toEqual([
    'ApoB',
  ]);
});

test('reasoning is collapsed until it is pressed', async () => {
  await renderStoredChat();
  const toggle = await screen.findByRole('button', { name: 'Reasoning' });
  expect(screen.queryByText('Read your ferritin and TSH.')).toBeNull();

  await userEvent.press(toggle);

  expect(screen.getByText('Read your ferritin and TSH.')).toBeVisible();
});

test('a citation opens its biomarker', async () => {
  const { onNavigate } = await renderStoredChat();

  await userEvent.press(
    await screen.findByLabelText('Ferritin 12 ng/mL, Low, 12 Dec'),
  );

  expect(onNavigate).toHaveBeenCalledWith('BiomarkerDetail', {
    markerCode: 'ferritin',
  });
});

test('images, links and HTML in an answer stay plain text', async () => {
  const text =
    '![x](https://a.test/x.png) [y](https://a.test) <img src="https://a.test">';

  await renderStoredChat({ ...answer, text });

  expect(await screen.findByText(text)).toBeVisible();
});

test('asterisks in a dose are not read as emphasis', async () => {
  const text = 'Take 2*25 mg in the morning and 1*25 mg at night.';

  await renderStoredChat({ ...answer, text });

  expect(await screen.findByText(text)).toBeVisible();
});

test('a numbered list keeps its numbers after a paragraph', async () => {
  const text = '1. Book a visit.\n\nThen:\n\n2. Retest.';

  await renderStoredChat({ ...answer, text });

  expect(await screen.findByText('2.')).toBeVisible();
});

test("a clinician's reply is shown exactly as written", async () => {
  const text = '# of tablets: *two*';

  await renderStoredChat({ ...answer, generator: 'clinician', text });

  expect(await screen.findByText(text)).toBeVisible();
});

test('a suggested question is sent when pressed', async () => {
  const { socket } = await renderStoredChat();

  await userEvent.press(await screen.findByText('What can I do about it?'));

  expect(getLastSend(socket).payload).toMatchObject({
    conversationId,
    text: 'What can I do about it?',
  });
});

test('asking a clinician resends the question for review', async () => {
  const { socket } = await renderStoredChat();

  await userEvent.press(
    await screen.findByRole('button', { name: 'Ask a clinician' }),
  );

  expect(getLastSend(socket).payload).toMatchObject({
    text: question.text,
    asksClinician: true,
  });
});

test('an approval replaces the held message without a refresh', async () => {
  const { socket } = await renderStoredChat(heldAnswer);
  await screen.findByText(HELD_TEXT);

  await receiveEvent(socket, 'message:done', {
    ...answer,
    reviewStatus: 'approved',
  });

  expect(screen.getByText('Approved by a clinician')).toBeVisible();
  expect(screen.queryByText(HELD_TEXT)).toBeNull();
});

test('a decision on an earlier question is announced', async () => {
  const { socket } = await renderStoredChat(heldAnswer);
  await screen.findByText(HELD_TEXT);
  await sendQuestion(socket, 'What is ApoB?');

  await receiveEvent(socket, 'message:done', {
    ...answer,
    reviewStatus: 'approved',
  });

  expect(
    screen.getByText(/responded to an earlier question/),
  ).toBeOnTheScreen();
});

test('a rejected answer shows the follow-up promise and the note for the member', async () => {
  await renderStoredChat({
    ...heldAnswer,
    reviewStatus: 'rejected',
    clinicianNote: 'I will call.',
  });

  expect(await screen.findByText('A clinician will follow up')).toBeVisible();
  expect(screen.getByText('I will call.')).toBeVisible();
});

test('an urgent answer leads to urgent help', async () => {
  const { onNavigate } = await renderStoredChat(URGENT_ANSWER);

  await userEvent.press(
    await screen.findByRole('button', { name: 'Call for help' }),
  );

  expect(onNavigate).toHaveBeenCalledWith('UrgentHelp', undefined);
});

test('an urgent answer closes the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderStoredChat(URGENT_ANSWER);

  await screen.findByText('Call 911.');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('the note under an urgent answer puts help first', async () => {
  await renderStoredChat(URGENT_ANSWER);

  expect(await screen.findByText(/^Please get help first/)).toBeVisible();
});

test('after an urgent answer, the member can start a new conversation', async () => {
  await renderStoredChat(URGENT_ANSWER);

  await userEvent.press(await screen.findByText('Start a new conversation'));

  expect(screen.getByText('What would you like to know?')).toBeVisible();
});

test('a failed answer is retried with the same client id', async () => {
  const { socket } = await renderStoredChat({
    ...answer,
    status: 'failed',
    text: '',
  });

  await userEvent.press(
    await screen.findByRole('button', { name: 'Try again' }),
  );

  expect(getLastSend(socket).payload.clientId).toBe(question.clientId);
});

test('a refused question stays visible with the reason', async () => {
  const { socket } = await renderNewChat();
  const { acknowledge } = await sendQuestion(socket, 'What is ApoB?');

  await acknowledge(null, { error: { code: 'rate_limited', details: {} } });

  expect(screen.getByText('What is ApoB?')).toBeVisible();
  expect(screen.getByText(/wait a few minutes/)).toBeVisible();
});

test('an unacknowledged question is resent on reconnection', async () => {
  const { socket } = await renderNewChat();
  const { payload, acknowledge } = await sendQuestion(socket, 'What is ApoB?');
  await acknowledge(new Error('socket has been disconnected'));

  await receiveEvent(socket, 'connect');

  expect(socket.emit.mock.calls.map(call => call[1])).toEqual([
    payload,
    payload,
  ]);
});

test('an overlong question shows its excess length', async () => {
  await renderNewChat();

  fireEvent.changeText(getInput(), 'a'.repeat(2003));

  expect(screen.getByText(/3 characters too long/)).toBeVisible();
});

test('a question that is refused as too long returns to the input', async () => {
  const { socket } = await renderNewChat();
  const text = 'a'.repeat(2003);
  const { acknowledge } = await sendQuestion(socket, text);

  await acknowledge(null, {
    error: { code: 'message_too_long', details: { maxLength: 2000 } },
  });

  expect(getInput()).toHaveDisplayValue(text);
});

test('a message that is too long to screen cannot be sent', async () => {
  await renderNewChat();

  fireEvent.changeText(getInput(), 'a'.repeat(10_001));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('typed text is kept when another conversation opens', async () => {
  await renderNewChat();
  fireEvent.changeText(getInput(), 'And my iron?');

  await userEvent.press(await screen.findByText(question.text));

  expect(getInput()).toHaveDisplayValue('And my iron?');
});

test('offline, the input is disabled under a banner', async () => {
  await renderNewChat({ isOnline: false });

  expect(
    screen.getByText("You're offline. Chat needs a connection."),
  ).toBeVisible();
  expect(getInput()).toBeDisabled();
});

test('a dropped socket disables the input under a banner', async () => {
  const { socket } = await renderNewChat();

  await receiveEvent(socket, 'disconnect');

  expect(screen.getByText('Connection lost. Reconnecting…')).toBeVisible();
  expect(getInput()).toBeDisabled();
});

test('an answer interrupted by a disconnection says that it will resume', async () => {
  const { socket } = await renderNewChat();
  const { acknowledge } = await sendQuestion(socket, 'What is ApoB?');

  await receiveEvent(socket, 'disconnect');
  await acknowledge(new Error('socket has been disconnected'));

  expect(screen.getByText(/once you're connected again/)).toBeVisible();
});

test("a lapsed member's conversation is readable and takes urgent messages only", async () => {
  await renderStoredChat(answer, { account: LAPSED_ACCOUNT });

  expect(await screen.findByText(question.text)).toBeVisible();
  expect(screen.getByPlaceholderText('Urgent messages only')).toBeEnabled();
});

test("a lapsed member's refused question says that no clinician received it", async () => {
  const { socket } = await renderNewChat({ account: LAPSED_ACCOUNT });
  const { acknowledge } = await sendQuestion(socket, 'What is ApoB?');

  await acknowledge(null, { error: { code: 'membership_lapsed' } });

  expect(screen.getByText(/didn't reach a clinician/)).toBeVisible();
});

test("a lapsed member's urgent answer has no membership offer", async () => {
  await renderStoredChat(URGENT_ANSWER, { account: LAPSED_ACCOUNT });

  await screen.findByText('Call 911.');

  expect(screen.queryByText('See membership')).toBeNull();
});

test('a lapsed member can reach urgent help', async () => {
  await renderStoredChat(answer, { account: LAPSED_ACCOUNT });
  await screen.findByText(question.text);

  expect(screen.getByText('Get urgent help')).toBeVisible();
});

test('a skeleton shows while a conversation loads', async () => {
  await renderStoredChat(answer, {
    responses: { [MESSAGES_ROUTE]: replyNever() },
  });

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test('a conversation that fails to load offers a retry', async () => {
  await renderStoredChat(answer, {
    responses: { [MESSAGES_ROUTE]: replyWithError(500) },
  });

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeVisible();
});
