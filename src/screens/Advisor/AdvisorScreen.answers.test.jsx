import { screen, userEvent } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import {
  answer,
  heldAnswer,
  question,
} from '../../../dev/api-stub/data/advisor';
import {
  receiveEvent,
  renderNewChat,
  renderStoredChat,
  sendQuestion,
  URGENT_ANSWER,
} from '../../../test/advisorChat';
import * as answerMarkdown from './components/AnswerMarkdown';

const HELD_TEXT = 'Sent to a clinician, usually within 24 h';

afterEach(() => jest.restoreAllMocks());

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
