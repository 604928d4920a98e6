import { screen, userEvent } from '@testing-library/react-native';
import { counts, queueItem } from '../../../dev/api-stub/data/reviews';
import {
  renderScreen,
  replyNever,
  replyWithError,
} from '../../../test/renderScreen';
import { ReviewQueueScreen } from './ReviewQueueScreen';

function renderQueue(items) {
  const listSection = ({ params }) => ({
    items: items.filter(item => item.section === params.section),
    nextCursor: null,
    counts,
  });
  return renderScreen(ReviewQueueScreen, {
    responses: { 'GET /reviews': listSection },
  });
}

test('an item opens its detail', async () => {
  const { onNavigate } = await renderQueue([queueItem]);

  await userEvent.press(await screen.findByText('Waiting 19 h'));

  expect(onNavigate).toHaveBeenCalledWith('ReviewDetail', {
    reviewId: queueItem.id,
  });
});

test('an urgent alert is listed above the held items', async () => {
  const alert = {
    ...queueItem,
    id: 'alert',
    section: 'urgent',
    itemType: 'critical_result',
  };
  await renderQueue([queueItem, alert]);
  await screen.findByText('Critical result');

  const [firstType] = screen.getAllByText(/^(Critical result|Advisor answer)$/);

  expect(firstType).toHaveTextContent('Critical result');
});

test('an overdue item is marked', async () => {
  await renderQueue([
    { ...queueItem, waitingMinutes: 27 * 60, isOverdue: true },
  ]);

  expect(await screen.findByText('Overdue 27 h')).toBeVisible();
});

test('an empty follow-up section says so', async () => {
  await renderQueue([queueItem]);

  await userEvent.press(await screen.findByText('Follow-ups'));

  expect(await screen.findByText('No open follow-ups')).toBeVisible();
});

test('a skeleton shows while the queue loads', async () => {
  await renderScreen(ReviewQueueScreen, {
    responses: { 'GET /reviews': replyNever() },
  });

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test('a failed load offers a retry', async () => {
  await renderScreen(ReviewQueueScreen, {
    responses: { 'GET /reviews': replyWithError(500) },
  });

  expect(await screen.findByText('Try again')).toBeVisible();
});
