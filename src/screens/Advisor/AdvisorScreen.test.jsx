import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  answer,
  conversationId,
  question,
} from '../../../dev/api-stub/data/advisor';
import {
  getInput,
  getLastSend,
  MESSAGES_ROUTE,
  receiveEvent,
  renderNewChat,
  renderStoredChat,
  sendQuestion,
  URGENT_ANSWER,
} from '../../../test/advisorChat';
import { replyNever, replyWithError } from '../../../test/renderScreen';

const LAPSED_ACCOUNT = {
  membership: { status: 'expired', periodEnd: '2026-12-01', hasAccess: false },
};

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
