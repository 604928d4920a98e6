import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {
  answer,
  conversationId,
  question,
  responses,
} from '../dev/api-stub/data/advisor';
import { AdvisorScreen } from '../src/screens/Advisor/AdvisorScreen';
import { renderScreen } from './renderScreen';

export const MESSAGES_ROUTE = `GET /advisor/conversations/${conversationId}/messages`;
export const URGENT_ANSWER = { ...answer, status: 'urgent', text: 'Call 911.' };

export const getInput = () => screen.getByLabelText('Ask about your health');

export function renderNewChat(options) {
  return renderScreen(AdvisorScreen, { responses, ...options });
}

export function renderStoredChat(storedAnswer = answer, options = {}) {
  return renderScreen(AdvisorScreen, {
    params: { conversationId },
    responses: {
      [MESSAGES_ROUTE]: { items: [storedAnswer, question], nextCursor: null },
    },
    ...options,
  });
}

export function getLastSend(socket) {
  const [, payload, acknowledge] = socket.emit.mock.lastCall;
  return {
    payload,
    acknowledge: (...values) => act(async () => acknowledge(...values)),
  };
}

export async function sendQuestion(socket, text) {
  fireEvent.changeText(getInput(), text);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
  return getLastSend(socket);
}

export function receiveEvent(socket, event, payload) {
  return act(async () => socket.receive(event, payload));
}
