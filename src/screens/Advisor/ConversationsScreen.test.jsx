import { screen, userEvent } from '@testing-library/react-native';
import {
  conversationId,
  question,
  responses,
} from '../../../dev/api-stub/data/advisor';
import { renderScreen, replyWithError } from '../../../test/renderScreen';
import { ConversationsScreen } from './ConversationsScreen';

function renderConversations(response) {
  return renderScreen(ConversationsScreen, {
    responses: { 'GET /advisor/conversations': response },
  });
}

test('pressing a conversation opens it', async () => {
  const { onNavigate } = await renderScreen(ConversationsScreen, { responses });

  await userEvent.press(await screen.findByText(question.text));

  expect(onNavigate).toHaveBeenCalledWith('Advisor', { conversationId });
});

test('without conversations, the member is invited to ask', async () => {
  await renderConversations({ items: [], nextCursor: null });

  expect(
    await screen.findByRole('button', { name: 'Ask a question' }),
  ).toBeVisible();
});

test('a failed load offers a retry', async () => {
  await renderConversations(replyWithError(500));

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeVisible();
});
