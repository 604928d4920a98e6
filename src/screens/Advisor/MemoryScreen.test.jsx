import { screen, userEvent } from '@testing-library/react-native';
import { memoryFact, responses } from '../../../dev/api-stub/data/advisor';
import {
  renderScreen,
  replyWithNetworkError,
} from '../../../test/renderScreen';
import { MemoryScreen } from './MemoryScreen';

const DELETE_ROUTE = `DELETE /advisor/memory/${memoryFact.id}`;

async function deleteFact() {
  await userEvent.press(
    await screen.findByLabelText(`Delete “${memoryFact.fact}”`),
  );
  await userEvent.press(await screen.findByRole('button', { name: 'Delete' }));
}

test('deleting the last fact shows the empty state', async () => {
  const { api } = await renderScreen(MemoryScreen, { responses });
  api.responses[DELETE_ROUTE] = () => {
    api.responses['GET /advisor/memory'] = { items: [] };
    return '';
  };

  await deleteFact();

  expect(await screen.findByText('Nothing remembered yet')).toBeVisible();
});

test('a failed deletion is reported and keeps the fact', async () => {
  await renderScreen(MemoryScreen, {
    responses: { ...responses, [DELETE_ROUTE]: replyWithNetworkError() },
  });

  await deleteFact();

  expect(await screen.findByText(/We can't reach Markwell/)).toBeOnTheScreen();
  expect(screen.getByText(memoryFact.fact)).toBeVisible();
});
